import { canBeSubject, getAgreement } from '../clauses/agreement';
import type { ClassifiedClause } from '../clauses/classify-clauses';
import { hasWord } from '../clauses/clause';
import { isDisposalSite } from '../clauses/transport-actions';
import { isSlangNoun } from '../dictionary/noun-predicates';
import type { Verb } from '../dictionary/reading';
import { isSlangVerb, isSpokenAs } from '../dictionary/verb-predicates';
import { conjugateVerb, isPastForm, isPluralForm } from '../morphology/conjugate-verb';
import type { Agreement } from '../morphology/grammar';
import { type Constituent, isDimensionAdjective } from '../phrases/constituent';
import {
  hasCategory,
  hasHead,
  hasOption,
  hasPreposition,
  isAgent,
  isNounPhrase,
  isTimeExpression,
} from '../phrases/noun-phrase';
import { hasCount, isBareNumber, isBareQuantity } from '../phrases/quantity-predicates';
import { selectCase } from '../phrases/transform-noun-phrase';
import { getObjectAgreement } from './get-object-agreement';
import { findMaterialPredicate } from './material-predicate';
import { CONSUME, COPULA, formatVerb, type Predicate } from './predicate';

const REMOVE = conjugateVerb('odstrániť');
const REMOVAL_ADVERB_KEYS = ['dole', 'dolu', 'von', 'prec'];
/** The subjects that fall or escape when they "go" down or out. */
const FLOWING_NOUN_KEYS = ['voda', 'hladina', 'dym', 'para', 'cena'];
const ROUTE_PREPOSITION_KEYS = ['cez', 'do', 'k', 'ku', 'popri', 'pozdlz'];

/** Returns whether `part` says where a machine travelled: "do servisu", unlike "do obeda" or "na stavbe". */
function isDestination(part: Constituent): boolean {
  if (!isNounPhrase(part) || !hasPreposition(part, 'do', 'na', 'po', 'k')) return false;
  return !isTimeExpression(part) && !hasCategory(part, 'machine') && !part.cases.includes('loc');
}

/** Returns whether "ísť" or "bežať" says that a machine was running, not that it travelled. */
function isMachineRunning(clause: ClassifiedClause, verb: Verb): boolean {
  const isTravel = clause.parts.some(isDestination) || clause.infinitive !== undefined || hasWord(clause, 'prec');
  return isSpokenAs(verb, ['ísť', 'bežať']) && isPastForm(verb.form) && !isTravel;
}

/** Returns whether speech makes the structure consume its material: "rampa zhltla 9 kubíkov". */
function isConsumedByStructure({ subject, objects, action }: ClassifiedClause, verb: Verb): boolean {
  const isStructure = subject ? !isAgent(subject) : isSlangVerb(verb) && verb.spokenInfinitive !== 'minúť';
  return action === 'consume' && isStructure && objects.some(hasCount);
}

/** Returns whether `part` says where a pipe or a cable leads: "cez stenu", "do pivnice". */
function isRoute(part: Constituent): boolean {
  const isExtent = isTimeExpression(part) || hasCategory(part, 'parameter') || hasCount(part);
  return hasPreposition(part, ...ROUTE_PREPOSITION_KEYS) && !isExtent && !isDisposalSite(part);
}

/** Returns whether a structure "goes" down or out: "stará omietka išla dole", unlike "teplota išla dole". */
function isDemolition(clause: ClassifiedClause, verb: Verb): boolean {
  const { subject, parts } = clause;
  if (hasHead(subject, ...FLOWING_NOUN_KEYS) || parts.some(isRoute)) return false;

  const isStructure = !isAgent(subject) && !hasCategory(subject, 'parameter') && !hasOption(subject, 'event');
  return verb.verbClass === 'go' && isStructure && hasWord(clause, ...REMOVAL_ADVERB_KEYS);
}

/** Returns the agreement of the subject of `clause` as it is written, which can differ in gender from the slang. */
export function findSubjectAgreement({ subject, finiteVerb }: ClassifiedClause): Agreement | undefined {
  if (!subject || !finiteVerb || (!subject.head && !subject.count)) return undefined;
  const agreement = getAgreement(selectCase(subject, 'nom'), 'written');
  const opensList = isPluralForm(finiteVerb.verb.form) && !canBeSubject(subject, finiteVerb.verb);
  return opensList ? { ...agreement, slot: 'nom.pl' } : agreement;
}

/** Returns the predicate for a clause with a subject: "išlo 9 roliek" becomes "spotrebovalo sa 9 roliek". */
export function findThirdPersonPredicate(clause: ClassifiedClause, verb: Verb): Predicate | undefined {
  if (isConsumedByStructure(clause, verb)) {
    const text = formatVerb(verb, getObjectAgreement(clause), CONSUME);
    return { text, isReflexive: true, promotesObjects: true, demotesSubject: true };
  }
  const agreement = findSubjectAgreement(clause);
  if (!clause.subject || !agreement) return undefined;
  if (isDemolition(clause, verb)) {
    return { text: formatVerb(verb, agreement, REMOVE), isReflexive: true, includedKeys: REMOVAL_ADVERB_KEYS };
  }

  if (hasCategory(clause.subject, 'machine') && isMachineRunning(clause, verb)) {
    return { text: `${formatVerb(verb, agreement, COPULA)} v prevádzke` };
  }
  // The quantity in "dlhé sú 7 metrov" is a dimension, so the verb keeps the number of its omitted subject.
  if (isBareQuantity(clause.subject) && clause.parts.some(isDimensionAdjective)) return undefined;

  const { head, count } = clause.subject;
  // A bare "one" need not count a material, so its verb stays: "jedna vyšla nad kábel".
  if (count?.value === 1 && isBareNumber(clause.subject)) return undefined;

  const isOwnSubject = clause.parts.includes(clause.subject);
  const materialPredicate = isOwnSubject ? findMaterialPredicate(clause, verb, clause.subject, agreement) : undefined;
  const isCounted = isOwnSubject && count !== undefined;
  const canChangeAgreement = isSlangNoun(head?.noun) || isCounted;
  return materialPredicate ?? (canChangeAgreement ? { text: formatVerb(verb, agreement) } : undefined);
}
