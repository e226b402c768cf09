import { isConjunction, isInfinitive } from '../clauses/clause';
import { type Constituent, hasKey, hasRole, isClitic, isWeakPronoun, type NounPhrase } from '../phrases/constituent';
import { hasPronounComplement, isNounPhrase, isPerson, isPrepositional } from '../phrases/noun-phrase';
import { hasCount } from '../phrases/quantity-predicates';
import { removeNoun, removeQuantity } from '../phrases/transform-noun-phrase';
import { createToken } from '../words/token';
import { placeCommas } from './place-commas';
import { isConsumptionVerb, isCopula } from './predicate';

function swapWithNext(parts: Constituent[], index: number): Constituent[] {
  return parts.toSpliced(index, 2, ...parts.slice(index, index + 2).reverse());
}

/** Replaces "tu" by "na stavbe": "bol tu dozor" becomes "na stavbe bol dozor", and "tu bol" becomes "bol na stavbe". */
function rewriteSiteAdverb(parts: Constituent[]): Constituent[] {
  const index = parts.findIndex((part) => part.role === 'adverb' && part.key === 'tu');
  if (index < 0) return parts;
  const followsOpeningVerb = hasRole(parts[index - 1], 'verb') && parts.slice(0, index - 1).every(isConjunction);
  const precedesCopula = isCopula(parts[index + 1]) && !parts.slice(0, index).every(isConjunction);
  const newIndex = index - Number(followsOpeningVerb) + Number(precedesCopula);
  return parts.toSpliced(index, 1).toSpliced(newIndex, 0, createToken('na stavbe'));
}

/** Moves an unstressed "to" after the copula: "zajtra to je potrebné" becomes "zajtra je to potrebné". */
function movePronoun(parts: Constituent[]): Constituent[] {
  const index = parts.findIndex(
    (part, partIndex) => partIndex > 0 && hasKey(part, 'to') && hasKey(parts[partIndex + 1], 'je', 'nie je'),
  );
  if (index < 0 || hasRole(parts[index - 1], 'coordinator', 'adversative')) return parts;
  return swapWithNext(parts, index);
}

/** Keeps an unstressed "to" next to "sa": "preto sa snáď to stihne" becomes "preto sa to snáď stihne". */
function joinPronounToClitic(parts: Constituent[]): Constituent[] {
  const index = parts.findIndex((part) => part.key === 'sa') + 1;
  const isSeparated = index > 0 && hasRole(parts[index], 'adverb', 'timeAdverb') && hasKey(parts[index + 1], 'to');
  return isSeparated ? swapWithNext(parts, index) : parts;
}

function isUnstressed(part: Constituent | undefined): boolean {
  return hasKey(part, 'by', 'to', 'tam', 'don', 'nan', 'mu', 'im') || hasPronounComplement(part);
}

/** Returns whether `parts[index]` is a clitic pronoun, unlike that of "jej strecha" or the stressed one of "to jej". */
function isCliticPronoun(parts: Constituent[], index: number): boolean {
  const next = parts[index + 1];
  const isPossessive = isNounPhrase(next) && next.head !== undefined && !next.preposition;
  return isWeakPronoun(parts[index]) && !isPossessive && !hasKey(parts[index - 1], 'to');
}

/** Returns the consecutive unstressed words from `parts[start]` on. */
function listUnstressedWords(parts: Constituent[], start: number): Constituent[] {
  let end = start;
  while (isUnstressed(parts[end]) || isCliticPronoun(parts, end)) end++;
  return parts.slice(start, end);
}

/** Moves unstressed words between a copula and its complement: "bolo dodané to" becomes "bolo to dodané". */
function splitPredicate(parts: Constituent[]): Constituent[] {
  const index = parts.findIndex((part) => part.role === 'verb');
  const verb = parts[index];
  const words = listUnstressedWords(parts, index + 1);
  if (verb?.role !== 'verb' || words.length === 0) return parts;
  if (parts.some(isInfinitive) && !hasKey(words[0], 'by')) return parts;

  const [copula, ...complement] = verb.text.split(' ').map((word) => createToken(word, 'verb'));
  return copula && isCopula(copula) ? parts.toSpliced(index, 1 + words.length, copula, ...words, ...complement) : parts;
}

/** Moves a final "veľmi", which replaces a spoken comparison, before its word: "krivá ako hovado". */
function moveIntensifier(parts: Constituent[]): Constituent[] {
  const last = parts.at(-1);
  const index = parts.findLastIndex((part) => hasRole(part, 'adjective', 'verb', 'comma'));
  const isHost = isClitic(parts[index + 1]) || isUnstressed(parts[index + 1]);
  if (last?.key !== 'velmi' || !hasRole(parts[index], 'adjective', 'verb') || isHost) return parts;
  return parts.slice(0, -1).toSpliced(index, 0, last);
}

/** Repairs the opening of a clause whose first word, a material, has moved to its quantity: "lepidla tam išlo 5 kg". */
function repairOpening(parts: Constituent[]): Constituent[] {
  const [first, second, third, ...rest] = parts;
  const amount = parts.at(-1);
  const endsWithAmount = isNounPhrase(amount) && hasCount(amount) && amount.head !== undefined && !isPerson(amount);
  if (!first || !second || !endsWithAmount) return parts;

  if (hasKey(first, 'tam') && hasKey(second, 'sa') && third && isConsumptionVerb(third)) {
    return [third, second, first, ...rest];
  }
  if (hasKey(first, 'tam') && second.role === 'verb') return [second, first, ...parts.slice(2)];

  const isBareCopula =
    isCopula(first) && parts.slice(1, -1).every((part) => hasRole(part, 'adverb', 'particle') || isPrepositional(part));
  if (!isBareCopula || !amount.unit || amount.preposition) return parts;
  const material: NounPhrase = { ...removeQuantity(amount), cases: ['gen'] };
  return [material, ...parts.slice(0, -1), removeNoun(amount)];
}

/** Adapts the word order and the inner commas of one rewritten clause to written Slovak. */
export function normalizeWordOrder(parts: Constituent[]): Constituent[] {
  const steps = [
    rewriteSiteAdverb,
    repairOpening,
    splitPredicate,
    movePronoun,
    joinPronounToClitic,
    moveIntensifier,
    placeCommas,
  ];
  return steps.reduce((result, applyStep) => applyStep(result), parts);
}
