import { canBeSubject, getAgreement } from '../clauses/agreement';
import type { ClassifiedClause } from '../clauses/classify-clauses';
import { hasWord } from '../clauses/clause';
import { isPerfective } from '../dictionary/is-perfective';
import { isSlangVerb, type Verb } from '../dictionary/reading';
import { OBJECTLESS_VERBS } from '../lexicon/verb-valency';
import { conjugateVerb, isPastForm, isPluralForm } from '../morphology/conjugate-verb';
import type { Agreement } from '../morphology/grammar';
import {
  hasCategory,
  hasOption,
  hasPreposition,
  isAgent,
  isBareQuantity,
  isMaterialPhrase,
  isNounPhrase,
  isTimeExpression,
  type NounPhrase,
  selectCase,
} from '../phrases/noun-phrase';
import { isDigits } from '../words/token';
import { getObjectAgreement } from './get-object-agreement';
import { CONSUME, COPULA, createPassive, formatComplement, formatVerb, type Predicate, USE } from './predicate';

const DELIVER = conjugateVerb('dodať');

const KEEP_USING = conjugateVerb('používať');
const RUN_OUT = conjugateVerb('minúť');
const REMOVE = conjugateVerb('odstrániť');
const REMOVAL_ADVERB_KEYS = ['dole', 'dolu', 'von', 'prec'];

/** Returns the passive of a subjectless plural: "doviezli nám 4 palety" becomes "boli dodané 4 palety". */
export function findIndefinitePredicate(clause: ClassifiedClause, verb: Verb): Predicate | undefined {
  const agreement = getObjectAgreement(clause);
  const hasObject =
    clause.objects.length > 0 || clause.antecedent !== undefined || hasWord(clause, 'to', 'nic', 'vsetko');
  // An unlisted verb can be intransitive, and its seeming object the subject: "zahniezdili dážďovníky".
  const isUncertain = verb.isUnlisted === true && !hasWord(clause, 'ho', 'ju', 'ich') && clause.action !== 'deliver';
  if (!hasObject || isUncertain || OBJECTLESS_VERBS.test(verb.conjugation.infinitive)) return undefined;

  const mainVerb = clause.infinitive?.verb ?? verb;
  const conjugation =
    /(?:viezť|niesť|dodať|poslať)$/.test(mainVerb.conjugation.infinitive) && mainVerb.verbClass === 'deliver'
      ? DELIVER
      : mainVerb.conjugation;
  if (verb.verbClass === 'have') {
    if (!clause.infinitive)
      return isPastForm(verb.form)
        ? { text: `${formatVerb(verb, agreement, COPULA)} k dispozícii`, promotesObjects: true }
        : undefined;
    if (conjugation.participle === '') return undefined;
    const text = `${formatVerb(verb, agreement)} byť ${formatComplement(conjugation.participle, agreement)}`;
    return { text, promotesObjects: true, includesInfinitive: true };
  }
  // The passive of an imperfective verb is stilted: "boli pozerané zmluvy".
  return clause.infinitive || !isPerfective(verb) || conjugation.participle === '' || hasWord(clause, 'si')
    ? undefined
    : createPassive(verb, agreement, conjugation);
}

/** Returns whether "ísť" or "bežať" says that a machine was running, not that it travelled. */
function isMachineRunning(clause: ClassifiedClause, verb: Verb): boolean {
  const hasDestination = clause.parts.some(
    (part) =>
      isNounPhrase(part) &&
      hasPreposition(part, 'do', 'na', 'po', 'k') &&
      !isTimeExpression(part) &&
      !hasCategory(part, 'machine') &&
      !part.cases.includes('loc'),
  );
  return (
    ['ísť', 'bežať'].includes(verb.spokenInfinitive) &&
    isPastForm(verb.form) &&
    !hasDestination &&
    !clause.infinitive &&
    !hasWord(clause, 'prec')
  );
}

function findMaterialPredicate(
  clause: ClassifiedClause,
  verb: Verb,
  subject: NounPhrase,
  agreement: Agreement,
): Predicate | undefined {
  const isQuantity = subject.unit?.noun?.unit !== undefined || (isBareQuantity(subject) && isDigits(subject.count));
  if (!isMaterialPhrase(subject) && !isQuantity) return undefined;

  const ranOut = clause.status === 'remaining' && (verb.verbClass === 'arrive' || verb.verbClass === 'consume');
  if (ranOut) return { text: formatVerb(verb, agreement, RUN_OUT), isReflexive: true };
  const isRemoval = clause.action === 'remove' || hasOption(subject, 'unstocked');
  const isMeasurement = verb.spokenInfinitive === 'vyjsť' && hasWord(clause, 'mu', 'im');
  if (verb.verbClass === 'go' && !clause.infinitive && !verb.isNegated && !isRemoval && !isMeasurement) {
    const hasTarget = clause.parts.some((part) => hasPreposition(part, 'do', 'pod'));
    const isWholeProduct = hasCategory(subject, 'product') && !subject.unit;
    const perfective = hasTarget || isWholeProduct ? USE : CONSUME;
    const isOngoing = !isPastForm(verb.form) && clause.status !== 'planned';
    // In the present tense, a product "goes" along a route: "zvody idú za odkvapom".
    if (isOngoing && isWholeProduct && !subject.count) return undefined;
    return { text: formatVerb(verb, agreement, isOngoing ? KEEP_USING : perfective), isReflexive: true };
  }
  if (verb.verbClass === 'have' && clause.infinitive?.verb.verbClass === 'arrive') {
    return {
      text: `${formatVerb(verb, agreement)} byť ${formatComplement(DELIVER.participle, agreement)}`,
      includesInfinitive: true,
    };
  }
  return verb.verbClass === 'arrive' && !clause.infinitive
    ? { text: createPassive(verb, agreement, DELIVER).text }
    : undefined;
}

/** Returns whether speech makes the structure consume its material: "rampa zhltla 9 kubíkov". */
function isConsumedByStructure({ subject, objects }: ClassifiedClause, verb: Verb): boolean {
  const isStructure = subject ? !isAgent(subject) : isSlangVerb(verb) && verb.spokenInfinitive !== 'minúť';
  return verb.verbClass === 'consume' && isStructure && objects.some(({ count }) => count);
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
  const isDemolished = verb.verbClass === 'go' && !isAgent(clause.subject) && hasWord(clause, ...REMOVAL_ADVERB_KEYS);
  if (isDemolished && !hasCategory(clause.subject, 'parameter') && !hasOption(clause.subject, 'event')) {
    return { text: formatVerb(verb, agreement, REMOVE), isReflexive: true, includedKeys: REMOVAL_ADVERB_KEYS };
  }

  if (hasCategory(clause.subject, 'machine') && isMachineRunning(clause, verb)) {
    return { text: `${formatVerb(verb, agreement, COPULA)} v prevádzke` };
  }
  const { head, count } = clause.subject;
  const isOwnSubject = clause.parts.includes(clause.subject);
  const materialPredicate = isOwnSubject ? findMaterialPredicate(clause, verb, clause.subject, agreement) : undefined;
  const canChangeAgreement = head?.noun?.written !== head?.noun?.spoken || (isOwnSubject && count !== undefined);
  return materialPredicate ?? (canChangeAgreement ? { text: formatVerb(verb, agreement) } : undefined);
}
