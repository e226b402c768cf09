import { isPerfective } from '../dictionary/is-perfective';
import type { VerbClass } from '../dictionary/reading';
import { splitWords } from '../lexicon/split-text';
import { hasPrefix } from '../morphology/affixes';
import { isPastForm } from '../morphology/conjugate-verb';
import { type Constituent, hasKey, hasRole, isListSeparator } from '../phrases/constituent';
import {
  hasCategory,
  hasHead,
  hasOption,
  hasPreposition,
  isNounPhrase,
  isPerson,
  isPrepositional,
} from '../phrases/noun-phrase';
import { hasCount } from '../phrases/quantity-predicates';
import { type Clause, hasWord, isFiniteVerb } from './clause';
import { findAction } from './find-action';

/** `earlier` is an event of a previous day, and `state` is a description with "byť". */
type ClauseStatus = 'done' | 'delivered' | 'planned' | 'negated' | 'remaining' | 'earlier' | 'state';

export interface ClassifiedClause extends Clause {
  status: ClauseStatus;
  /** The class of the word that names the action: a verb, its infinitive, a participle or a verbal noun. */
  action?: VerbClass;
}

const STATUS_BY_ACTION: Partial<Record<VerbClass, ClauseStatus>> = {
  deliver: 'delivered',
  arrive: 'delivered',
  remain: 'remaining',
  have: 'remaining',
  plan: 'planned',
  modal: 'planned',
  be: 'state',
};

const ACCUSATIVE_WEEKDAY_KEYS = splitWords('pondelok utorok stredu stvrtok piatok sobotu nedelu');

export function isFutureExpression(part: Constituent | undefined): boolean {
  const words = isNounPhrase(part) ? [...part.modifiers, ...part.details] : [part];
  return words.some((word) => hasPrefix(word?.key, ['zajtra', 'pozajtra', 'buduc']));
}

export function isPastExpression(part: Constituent): boolean {
  if (!isNounPhrase(part)) return hasKey(part, 'vcera', 'predvcerom', 'minule');
  return (
    !part.preposition &&
    part.head?.noun?.category === 'time' &&
    part.modifiers.some(({ key }) => key.startsWith('minul'))
  );
}

/** Returns whether `part` names the weekday of an event: "v pondelok". */
export function isWeekdayExpression(part: Constituent): boolean {
  return hasPreposition(part, 'v', 'vo') && hasHead(part, ...ACCUSATIVE_WEEKDAY_KEYS);
}

/** Returns whether `part` names the day for which something is arranged: "na štvrtok". */
function isAppointment(part: Constituent): boolean {
  return hasPreposition(part, 'na', 'v', 'vo') && hasHead(part, ...ACCUSATIVE_WEEKDAY_KEYS);
}

function isPlanned(clause: Clause): boolean {
  const verb = clause.finiteVerb?.verb;
  const opening = { parts: clause.parts.slice(0, clause.parts.findIndex(isFiniteVerb)) };
  if (hasWord(clause, 'by', 'potrebne') || hasWord(opening, 'aby', 'keby', 'ak', 'nech')) return true;
  if (verb && isPastForm(verb.form)) return clause.infinitive !== undefined && verb.verbClass === 'have';
  if (clause.infinitive !== undefined || clause.parts.some(isFutureExpression)) return true;
  if (verb && clause.parts.some(isAppointment)) return true;
  if (!verb || verb.verbClass === 'be') return clause.finiteVerb?.key.startsWith('bud') ?? false;
  return isPerfective(verb) || (verb.verbClass === 'deliver' && isPerson(clause.subject));
}

/** Returns whether the clause says that a material ran out: "došiel nám cement", "minulo sa lepidlo". */
function isShortage(clause: Clause): boolean {
  const infinitive = clause.finiteVerb?.verb.spokenInfinitive;
  if (clause.parts.some(hasCount)) return false;
  const isSupply = hasCategory(clause.subject, 'product', 'compound', 'general') && !hasOption(clause.subject, 'event');
  return isSupply && (infinitive === 'dôjsť' || (infinitive === 'minúť' && hasWord(clause, 'sa')));
}

/** Returns whether `parts[index]` stands between two quantities, and so dates only the second: "5 vriec, včera 8". */
function separatesQuantities(parts: Constituent[], index: number): boolean {
  const previous = parts[index - (isListSeparator(parts[index - 1]) ? 2 : 1)];
  return hasCount(previous) && hasCount(parts[index + 1]) && !isPrepositional(parts[index + 1]);
}

/** Returns whether a weekday dates the verb: "v pondelok doviezli", unlike "doviezli časť, zvyšok v pondelok". */
function hasLeadingWeekday({ parts }: Clause): boolean {
  const weekdayIndex = parts.findIndex(isWeekdayExpression);
  return weekdayIndex >= 0 && weekdayIndex < parts.findIndex(isFiniteVerb);
}

/** Returns whether `clause` names a previous day, or adds a verb to one that does: "včera doviezli a zložili". */
function isEarlierEvent(clause: Clause, previous: ClassifiedClause | undefined): boolean {
  if (hasWord(clause, 'dnes', 'ako')) return false;
  const namesEarlierDay = clause.parts.some(
    (part, index, parts) => isPastExpression(part) && !separatesQuantities(parts, index),
  );
  if (namesEarlierDay || hasLeadingWeekday(clause)) return true;

  const [conjunction, verb] = clause.parts;
  const followsEarlierEvent = previous?.status === 'earlier' && !hasRole(previous.parts[0], 'subordinator');
  return followsEarlierEvent && hasKey(conjunction, 'a') && verb === clause.finiteVerb;
}

function getStatus(
  clause: Clause,
  action: VerbClass | undefined,
  previous: ClassifiedClause | undefined,
): ClauseStatus {
  const verbIndex = clause.parts.findIndex((part) => part === clause.finiteVerb);
  if (clause.finiteVerb?.verb.isNegated === true || hasKey(clause.parts[verbIndex - 1], 'nie')) return 'negated';
  if (isPlanned(clause)) return 'planned';
  if (isShortage(clause)) return 'remaining';

  if (isEarlierEvent(clause, previous)) return 'earlier';
  return (action && STATUS_BY_ACTION[action]) ?? 'done';
}

/** Decides what each clause reports: work, a delivery, a plan, a negation or remaining stock. */
export function classifyClauses(clauses: Clause[]): ClassifiedClause[] {
  const classifiedClauses: ClassifiedClause[] = [];
  for (const clause of clauses) {
    const previous = classifiedClauses.at(-1);
    const action = findAction(clause, previous?.status === 'done' ? previous.action : undefined);
    classifiedClauses.push({ action, status: getStatus(clause, action, previous), ...clause });
  }
  return classifiedClauses;
}
