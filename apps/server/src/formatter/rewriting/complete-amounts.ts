import type { ClassifiedClause } from '../clauses/classify-clauses';
import { type Constituent, hasRole, type NounPhrase } from '../phrases/constituent';
import {
  isArgument,
  isMachineInstrument,
  isMaterialPhrase,
  isNounPhrase,
  isPrepositional,
  isTimeExpression,
} from '../phrases/noun-phrase';
import {
  findStockUnit,
  hasProductUnit,
  isBarePieceCount,
  isBareQuantity,
  isTotal,
} from '../phrases/quantity-predicates';
import { createToken } from '../words/token';
import { REFLEXIVE } from './apply-predicate';
import { isDetachedAmount } from './is-detached-amount';
import { normalizeWordOrder } from './normalize-word-order';
import { CONSUME, formatPastVerb, USE } from './predicate';

const EXTENT_LABELS: Partial<Record<string, string>> = { m: 'v dĺžke', 'm²': 'v rozsahu', 'm³': 'v objeme' };

function introducesAmount(part: Constituent): boolean {
  return isNounPhrase(part) ? part.head?.key === 'spotreba' && !part.attribute : part.role === 'comma';
}

/** Returns the phrases between a comma and an amount that belong to the amount: ", na škáry 2 kartuše". */
function listOpeningPhrases(earlierParts: Constituent[]): Constituent[] {
  const phrases = earlierParts.slice(earlierParts.findLastIndex((part) => part.role === 'comma') + 1);
  return phrases.every((part) => isPrepositional(part) || isTimeExpression(part)) ? phrases : [];
}

/** Separates the amounts from a machine after them, which belongs to the work: "14 roliek, horákom". */
function separateInstrument(tail: Constituent[]): [amounts: Constituent[], instruments: Constituent[]] {
  const amounts = tail.slice(0, hasRole(tail.at(-2), 'comma') ? -2 : -1);
  const isInstrument = isMachineInstrument(tail.at(-1)) && isNounPhrase(amounts.at(-1));
  return isInstrument ? [amounts, tail.slice(-1)] : [tail, []];
}

function createConsumptionParts(opening: Constituent[], amount: NounPhrase, tail: Constituent[]): Constituent[] {
  const conjugation = hasProductUnit(amount) ? USE : CONSUME;
  const verb = createToken(formatPastVerb(conjugation, amount), 'verb');
  const subjects = tail.map((part): Constituent =>
    isNounPhrase(part) && isArgument(part, 'acc') ? { ...part, cases: ['nom'] } : part,
  );
  return opening.length > 0 ? [...opening, REFLEXIVE, verb, ...subjects] : [verb, REFLEXIVE, ...subjects];
}

/** Names a bare quantity that ends a delivery or a statement of work: "ryha v dĺžke 48 m". */
function labelAmount(clause: ClassifiedClause): ClassifiedClause {
  const { parts, status } = clause;
  const amount = parts.find(
    (part, index) => (isBareQuantity(part) || isBarePieceCount(part)) && isDetachedAmount(clause, part, index),
  );
  if (!isNounPhrase(amount) || !clause.finiteVerb || isTotal(amount)) return clause;

  const index = parts.indexOf(amount);
  const unit = amount.head ? 'ks' : findStockUnit(amount);
  const isSupply =
    status === 'delivered' ||
    clause.action === 'consume' ||
    (isMaterialPhrase(clause.objects[0] ?? clause.subject) && status !== 'done');
  const extentLabel = status === 'done' ? EXTENT_LABELS[unit ?? ''] : undefined;
  const label = isSupply ? 'v množstve' : extentLabel;
  const endsStatement = !parts[index + 1] || hasRole(parts[index + 1], 'comma');
  if (!unit || !label || !endsStatement) return clause;

  const commaCount = hasRole(parts[index - 1], 'comma') ? 1 : 0;
  const labelledAmount: NounPhrase = { ...amount, preposition: createToken(label, 'preposition'), cases: ['gen'] };
  return {
    ...clause,
    parts: parts.toSpliced(index - commaCount, 1 + commaCount, labelledAmount),
    objects: clause.objects.filter((object) => object !== amount),
  };
}

/**
 * Gives the quantities after a complete statement a syntactic role. One of `usedAmounts` starts the `supplement`
 * "Spotrebovalo sa …", and another gets a label.
 */
export function completeAmounts(
  clause: ClassifiedClause,
  usedAmounts: ReadonlySet<Constituent | undefined>,
): { statement: ClassifiedClause; supplement?: Constituent[] } {
  const index = clause.parts.findIndex(
    (part, partIndex) => usedAmounts.has(part) && isDetachedAmount(clause, part, partIndex),
  );
  const amount = clause.parts[index];
  if (!isNounPhrase(amount) || (clause.action === 'consume' && clause.finiteVerb)) {
    return { statement: labelAmount(clause) };
  }

  const opening = listOpeningPhrases(clause.parts.slice(0, index));
  const lastIndex = clause.parts.slice(0, index - opening.length).findLastIndex((part) => !introducesAmount(part));
  const [amounts, instruments] = separateInstrument(clause.parts.slice(index));
  const parts = [...clause.parts.slice(0, lastIndex + 1), ...instruments];
  const objects = clause.objects.filter((object) => parts.includes(object));
  return {
    statement: labelAmount({ ...clause, parts, objects }),
    supplement: normalizeWordOrder(createConsumptionParts(opening, amount, amounts)),
  };
}
