import type { VerbClass } from '../dictionary/reading';
import { isPastForm } from '../morphology/conjugate-verb';
import { type Constituent, hasKey, isNounPhrase } from '../phrases/noun-phrase';
import type { Token } from '../words/token';
import { type Clause, hasWord } from './clause';

/** `earlier` is an event of a previous day, and `state` is a description with "byť". */
type ClauseStatus = 'done' | 'delivered' | 'planned' | 'negated' | 'remaining' | 'earlier' | 'state';

export interface ClassifiedClause extends Clause {
  status: ClauseStatus;
  /** The class of the word that names the action: a verb, its infinitive, a participle or a verbal noun. */
  action?: VerbClass;
}

const IMPERFECTIVE_SUFFIX = /(?:[áa]va|ádza|áša|áža|ieva|iera|klada|ája|íja|[íý]va|úšťa|ína|ňova|kračova)ť$/;
const PERFECTIVE_START = /^(?:roz|pre|pr[ií]|od|ob|d[oô]|na|vy|za|p[oô]|[uoz]|s[pkt]|dať|kúpiť|minúť|hodiť|pustiť)/;

const STATUS_BY_ACTION: Partial<Record<VerbClass, ClauseStatus>> = {
  deliver: 'delivered',
  arrive: 'delivered',
  remain: 'remaining',
  have: 'remaining',
  plan: 'planned',
  modal: 'planned',
  be: 'state',
};

export function isFutureExpression(part: Constituent | undefined): boolean {
  const words = isNounPhrase(part) ? [...part.modifiers, ...part.details] : [part];
  return words.some((word) => /^(?:(?:po)?zajtra|buduc)/.test(word?.key ?? ''));
}

function isPastExpression(part: Constituent): boolean {
  if (!isNounPhrase(part)) return hasKey(part, 'vcera', 'predvcerom', 'minule');
  return (
    !part.preposition &&
    part.head?.noun?.category === 'time' &&
    part.modifiers.some(({ key }) => key.startsWith('minul'))
  );
}

/** Returns the class of the action that a participle, a verbal noun or a noun with the `action` option names. */
function findNamedAction(word: Token | undefined): VerbClass | undefined {
  return word?.sourceVerbClass ?? (word?.noun?.standard.options.action as VerbClass | undefined);
}

/** Returns the action of a clause without a full verb: "bolo dodaných", "dovoz tehál", "na sklade". */
function findNominalAction({ parts, finiteVerb }: Clause): VerbClass | undefined {
  const words = parts.flatMap((part) => {
    if (!isNounPhrase(part)) return [part];
    if (part.preposition) return findNamedAction(part.head) === 'remain' ? [part.head] : [];
    return [...(part.count ? part.qualifiers : part.modifiers), finiteVerb ? undefined : part.head];
  });
  return words.map(findNamedAction).find(Boolean);
}

function findAction(clause: Clause): VerbClass | undefined {
  const verbClass = clause.finiteVerb?.verb.verbClass;
  if (verbClass === 'plan') return verbClass;
  // When unnamed people tip a load, it is a delivery: "vysypali nám štrk pred bránu".
  if (clause.voice === 'indefinite' && clause.finiteVerb?.verb.spokenInfinitive === 'vysypať') return 'deliver';
  if (clause.infinitive && verbClass !== 'install' && verbClass !== 'consume') return clause.infinitive.verb.verbClass;
  return !verbClass || verbClass === 'be' || verbClass === 'have'
    ? (findNominalAction(clause) ?? verbClass)
    : verbClass;
}

function isPlanned(clause: Clause): boolean {
  const verb = clause.finiteVerb?.verb;
  if (hasWord(clause, 'by', 'aby', 'keby', 'ak', 'potrebne')) return true;
  if (verb && isPastForm(verb.form)) return clause.infinitive !== undefined && verb.verbClass === 'have';
  if (clause.infinitive !== undefined || clause.parts.some(isFutureExpression)) return true;
  if (!verb || verb.verbClass === 'be') return clause.finiteVerb?.key.startsWith('bud') ?? false;
  // The present form of a perfective verb is its future.
  return PERFECTIVE_START.test(verb.spokenInfinitive) && !IMPERFECTIVE_SUFFIX.test(verb.spokenInfinitive);
}

/** Returns whether the clause says that a material ran out: "došiel nám cement", "minulo sa lepidlo". */
function isShortage(clause: Clause): boolean {
  const infinitive = clause.finiteVerb?.verb.spokenInfinitive;
  if (clause.parts.some((part) => isNounPhrase(part) && part.count)) return false;
  const isSupply = ['product', 'compound', 'general'].includes(clause.subject?.head?.noun?.category ?? '');
  return isSupply && (infinitive === 'dôjsť' || (infinitive === 'minúť' && hasWord(clause, 'sa')));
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

  const continuesEarlierDay =
    previous?.status === 'earlier' &&
    hasKey(clause.parts[0], 'a') &&
    clause.parts[1] === clause.finiteVerb &&
    previous.parts[0]?.role !== 'subordinator';
  if (!hasWord(clause, 'dnes', 'ako') && (continuesEarlierDay || clause.parts.some(isPastExpression))) return 'earlier';
  return (action && STATUS_BY_ACTION[action]) ?? 'done';
}

/** Decides what each clause reports: work, a delivery, a plan, a negation or remaining stock. */
export function classifyClauses(clauses: Clause[]): ClassifiedClause[] {
  const classifiedClauses: ClassifiedClause[] = [];
  for (const clause of clauses) {
    const action = findAction(clause);
    classifiedClauses.push({ ...clause, action, status: getStatus(clause, action, classifiedClauses.at(-1)) });
  }
  return classifiedClauses;
}
