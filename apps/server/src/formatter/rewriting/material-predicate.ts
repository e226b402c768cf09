import type { ClassifiedClause } from '../clauses/classify-clauses';
import { type Clause, hasWord } from '../clauses/clause';
import type { Verb } from '../dictionary/reading';
import { conjugateVerb, isPastForm } from '../morphology/conjugate-verb';
import type { Agreement } from '../morphology/grammar';
import { hasKey, type NounPhrase } from '../phrases/constituent';
import {
  hasCategory,
  hasOption,
  hasPreposition,
  isMaterialPhrase,
  isNounPhrase,
  isTimeExpression,
} from '../phrases/noun-phrase';
import { findStockUnit, isBareQuantity } from '../phrases/quantity-predicates';
import { isDigits } from '../words/token-predicates';
import { CONSUME, createPassive, DELIVER, formatComplement, formatVerb, type Predicate, USE } from './predicate';

const KEEP_USING = conjugateVerb('používať');
const RUN_OUT = conjugateVerb('minúť');

/** Returns the predicate for a material that "goes": "išlo 9 roliek" becomes "spotrebovalo sa 9 roliek". */
function findConsumptionPredicate(
  clause: ClassifiedClause,
  verb: Verb,
  subject: NounPhrase,
  agreement: Agreement,
): Predicate | undefined {
  const isRemoval = clause.action === 'remove' || hasOption(subject, 'unstocked');
  const isMeasurement = verb.spokenInfinitive === 'vyjsť' && hasWord(clause, 'mu', 'im');
  const isDeparture = verb.spokenInfinitive === 'odísť' && !subject.unit && !subject.head;
  if (verb.isNegated || isRemoval || isMeasurement || isDeparture) return undefined;

  const isWholeProduct = hasCategory(subject, 'product') && !subject.unit;
  const isOngoing = !isPastForm(verb.form) && clause.status !== 'planned';
  // In the present tense, a product "goes" along a route: "zvody idú za odkvapom".
  if (isOngoing && isWholeProduct && !subject.count) return undefined;

  const hasTarget = clause.parts.some((part) => hasPreposition(part, 'do', 'pod'));
  const perfective = hasTarget || isWholeProduct ? USE : CONSUME;
  return { text: formatVerb(verb, agreement, isOngoing ? KEEP_USING : perfective), isReflexive: true };
}

/** Returns whether a material that "comes" is the next layer instead of a delivery: "na sokel príde marmolit". */
function isNextLayer({ parts: [first] }: Clause, verb: Verb): boolean {
  if (isPastForm(verb.form) || !isNounPhrase(first) || isTimeExpression(first)) return false;
  return hasPreposition(first, 'na', 'pod', 'nad', 'medzi') && !hasKey(first.head, 'stavbu', 'sklad');
}

function isSupply(phrase: NounPhrase): boolean {
  const isQuantity = findStockUnit(phrase) !== undefined || (isBareQuantity(phrase) && isDigits(phrase.count));
  const isContainer =
    hasOption(phrase, 'piece') || (hasOption(phrase, 'portion') && isMaterialPhrase(phrase.attribute));
  return isMaterialPhrase(phrase) || isQuantity || isContainer;
}

/** Returns the predicate for a `subject` that is a material and that runs out, "goes" or "comes". */
export function findMaterialPredicate(
  clause: ClassifiedClause,
  verb: Verb,
  subject: NounPhrase,
  agreement: Agreement,
): Predicate | undefined {
  const { verbClass } = verb;
  const isExhausted = clause.status === 'remaining' && (verbClass === 'arrive' || verbClass === 'consume');
  if (isExhausted) return { text: formatVerb(verb, agreement, RUN_OUT), isReflexive: true };

  if (!isSupply(subject)) return undefined;

  if (clause.infinitive) {
    const isExpectedDelivery = verbClass === 'have' && clause.infinitive.verb.verbClass === 'arrive';
    const text = `${formatVerb(verb, agreement)} byť ${formatComplement(DELIVER.participle, agreement)}`;
    return isExpectedDelivery ? { text, includesInfinitive: true } : undefined;
  }

  if (verbClass === 'go') return findConsumptionPredicate(clause, verb, subject, agreement);
  if (verbClass !== 'arrive') return undefined;
  return isNextLayer(clause, verb)
    ? { text: formatVerb(verb, agreement, USE), isReflexive: true }
    : { text: createPassive(verb, agreement, DELIVER).text };
}
