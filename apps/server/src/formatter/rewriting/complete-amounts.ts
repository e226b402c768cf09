import { getAgreement } from '../clauses/agreement';
import type { ClassifiedClause } from '../clauses/classify-clauses';
import { hasWord, isConjunction } from '../clauses/clause';
import { isTrailingAmount } from '../clauses/merge-quantities';
import { getAgreeingForm } from '../morphology/conjugate-verb';
import {
  type Constituent,
  hasCategory,
  hasKey,
  hasRole,
  isAgent,
  isArgument,
  isBarePieceCount,
  isBareQuantity,
  isDimensionAdjective,
  isMaterialPhrase,
  isNounPhrase,
  isPrepositional,
  type NounPhrase,
} from '../phrases/noun-phrase';
import { createToken, isDigits } from '../words/token';
import { REFLEXIVE } from './apply-predicate';
import { CONSUME, USE } from './predicate';
import { tidyWordOrder } from './tidy-word-order';

const EXTENT_LABELS: Partial<Record<string, string>> = { m: 'v dĺžke', 'm²': 'v rozsahu', 'm³': 'v objeme' };

function isThing(part: Constituent): boolean {
  return isNounPhrase(part) ? isArgument(part, 'nom', 'acc') && !isAgent(part) : hasKey(part, 'to', 'vsetko');
}

/** Returns whether `amount` is another item of the list whose last item is `previous`. */
function continuesList({ parts, action }: ClassifiedClause, previous: NounPhrase, amount: NounPhrase): boolean {
  if (
    !isMaterialPhrase(previous) &&
    (!previous.unit || hasCategory(previous, 'general') || previous !== parts.find(isThing))
  )
    return false;
  const separators = parts.slice(parts.indexOf(previous), parts.indexOf(amount));
  if (separators.findLast((part) => hasRole(part, 'coordinator', 'comma'))?.role === 'coordinator') return true;
  const needsOtherVerb = action === 'install' && hasCategory(previous, 'product') && hasCategory(amount, 'compound');
  return previous.count !== undefined && !needsOtherVerb;
}

/** Returns whether `part` is a quantity that no verb, participle or list of `clause` governs. */
function isDetachedAmount(clause: ClassifiedClause, part: Constituent, index: number): part is NounPhrase {
  if (!isNounPhrase(part) || !isDigits(part.count) || !isArgument(part, 'nom', 'acc')) return false;
  const { parts, finiteVerb, action } = clause;
  const earlierParts = parts.slice(0, index);
  const previous = earlierParts.at(-1);
  if (part.qualifiers.some(({ adjective }) => adjective)) return false;
  if (isConjunction(previous) || hasKey(previous, ':', 'az', 'aj', 'ako')) return false;
  if (isDimensionAdjective(previous)) return false;
  if (!finiteVerb) return action === undefined && !earlierParts.some((word) => hasKey(word, ':'));
  if (!earlierParts.includes(finiteVerb) || action === 'go') return false;
  if (previous === finiteVerb && clause.voice === 'thirdPerson' && hasWord(clause, 'sa')) return false;

  const thing = earlierParts.findLast(isThing);
  if (!thing) return isTrailingAmount(part, previous) || (clause.antecedent !== undefined && part.head !== undefined);
  return isNounPhrase(thing) ? !continuesList(clause, thing, part) : finiteVerb.verb.verbClass !== 'be';
}

function introducesAmount(part: Constituent): boolean {
  return isNounPhrase(part) ? part.head?.key === 'spotreba' && !part.attribute : part.role === 'comma';
}

/** Returns the phrases between a comma and an amount that belong to the amount: ", na škáry 2 kartuše". */
function listOpeningPhrases(earlierParts: Constituent[]): Constituent[] {
  const phrases = earlierParts.slice(earlierParts.findLastIndex((part) => part.role === 'comma') + 1);
  return phrases.every(isPrepositional) ? phrases : [];
}

/** Separates the amounts from a machine after them, which belongs to the work: "14 roliek, horákom". */
function splitOffTool(tail: Constituent[]): [amounts: Constituent[], tools: Constituent[]] {
  const amounts = tail.slice(0, hasRole(tail.at(-2), 'comma') ? -2 : -1);
  const isTool = hasCategory(tail.at(-1), 'machine') && isArgument(tail.at(-1), 'ins') && isNounPhrase(amounts.at(-1));
  return isTool ? [amounts, tail.slice(-1)] : [tail, []];
}

function createConsumptionParts(opening: Constituent[], amount: NounPhrase, tail: Constituent[]): Constituent[] {
  const isCountable = ['ks', 'm', 'm²'].includes(amount.unit?.noun?.unit ?? 'ks');
  const verb = createToken(
    (isCountable ? USE : CONSUME)[getAgreeingForm(getAgreement(amount, 'written'), true)],
    'verb',
  );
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
  if (!isNounPhrase(amount) || !clause.finiteVerb || amount.qualifiers.some((word) => hasKey(word, 'spolu', 'celkom')))
    return clause;

  const index = parts.indexOf(amount);
  const unit = amount.head ? 'ks' : amount.unit?.noun?.unit;
  const isSupply =
    status === 'delivered' ||
    clause.action === 'consume' ||
    (isMaterialPhrase(clause.objects[0] ?? clause.subject) && status !== 'done');
  const label = isSupply ? 'v množstve' : status === 'done' && EXTENT_LABELS[unit ?? ''];
  if (!unit || !label || (parts[index + 1] && !hasRole(parts[index + 1], 'comma'))) return clause;

  const commaCount = Number(hasRole(parts[index - 1], 'comma'));
  const labelledAmount: NounPhrase = { ...amount, preposition: createToken(label, 'preposition'), cases: ['nom'] };
  return {
    ...clause,
    parts: parts.toSpliced(index - commaCount, 1 + commaCount, labelledAmount),
    objects: clause.objects.filter((object) => object !== amount),
  };
}

/**
 * Gives the quantities after a complete statement a place in a sentence. One of `usedAmounts` starts the `supplement`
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
  if (!isNounPhrase(amount) || (clause.action === 'consume' && clause.finiteVerb))
    return { statement: labelAmount(clause) };

  const opening = listOpeningPhrases(clause.parts.slice(0, index));
  const lastIndex = clause.parts.slice(0, index - opening.length).findLastIndex((part) => !introducesAmount(part));
  const [amounts, tools] = splitOffTool(clause.parts.slice(index));
  const parts = [...clause.parts.slice(0, lastIndex + 1), ...tools];
  const objects = clause.objects.filter((object) => parts.includes(object));
  return {
    statement: labelAmount({ ...clause, parts, objects }),
    supplement: tidyWordOrder(createConsumptionParts(opening, amount, amounts)),
  };
}
