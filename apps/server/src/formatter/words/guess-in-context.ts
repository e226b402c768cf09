import { capitalizeText } from '@logbook/domain';
import { guessNoun } from '../dictionary/guess-noun';
import { guessAdjective, guessReading } from '../dictionary/guess-reading';
import { normalizeWord } from '../dictionary/normalize-word';
import { isMaterial, isPieceNoun } from '../dictionary/noun-predicates';
import type { Reading } from '../dictionary/reading';
import { splitWords } from '../lexicon/split-text';
import { hasSuffix } from '../morphology/affixes';
import { listAgreeingSlots } from '../phrases/resolve-cases';
import type { Token } from './token';

/** "nos-ne", "čadičo-vom", "búr-aci" */
const SHORT_ADJECTIVE_SUFFIX = /(?:[nv]|[sc]k|ac|aci)(?:[aeiuy]|om|ou)$/;

const INFLECTIONAL_ENDINGS = splitWords('a e i o u y om ym im ov ch ej al il el at iek');

/** The end of "spir-o" or "flex-i", but not of "schl-o" or "murár-i". */
const COMBINING_VOWEL = /(?<!l|ar)[io]$/;

/** Returns whether a nearby "sme" or "som" has no other verb. */
function isVerbExpected(precedingTokens: Token[], followingTokens: Token[]): boolean {
  if (followingTokens[0]?.role === 'auxiliary') return !followingTokens.some((token) => token.verb);
  const auxiliaryIndex = precedingTokens.findLastIndex((token) => token.role === 'auxiliary');
  return auxiliaryIndex >= 0 && !precedingTokens.slice(Math.max(auxiliaryIndex - 1, 0)).some((token) => token.verb);
}

/** Returns whether a unit, a preposition or a number that governs the genitive precedes the word and its adjectives. */
function isGenitiveExpected(precedingTokens: Token[]): boolean {
  const governor = precedingTokens.findLast(({ adjective }) => !adjective);
  if (governor?.cases?.join() === 'gen') return true;
  const isHighNumber = governor?.role === 'number' && (governor.value ?? 0) > 4;
  return governor?.noun?.category === 'unit' || isPieceNoun(governor?.noun) || isHighNumber;
}

/** Returns `word` as an adjective when it has a short ending, which nouns have too, and agrees with `next`. */
function findAgreeingAdjective(word: string, next: Token | undefined): Reading | undefined {
  if (!SHORT_ADJECTIVE_SUFFIX.test(word)) return undefined;
  const adjective = guessAdjective(word);
  return listAgreeingSlots([{ ...adjective, key: normalizeWord(word) }], next).length > 0 ? adjective : undefined;
}

/** Guesses the reading of `word` from its suffix and from what its neighbours govern. */
export function guessInContext(word: string, precedingTokens: Token[], followingTokens: Token[]): Reading | undefined {
  const isGenitive = isGenitiveExpected(precedingTokens);
  const isNominal = isGenitive || precedingTokens.at(-1)?.role === 'preposition';
  const guess =
    findAgreeingAdjective(word, followingTokens[0]) ??
    guessReading(word, !isNominal && isVerbExpected(precedingTokens, followingTokens));

  const isNounExpected = isNominal && guess?.role !== 'adjective' && !hasSuffix(word, ['li', 'lo', 'ť']);
  return isNounExpected ? (guessNoun(word, isGenitive) ?? guess) : guess;
}

/** Tags a word that no dictionary lists as the brand of the material beside it: "lepidlo flexis", "spiro potrubie". */
export function findBrandReading(
  { text, key }: Token,
  precedingTokens: Token[],
  next: Token | undefined,
): Reading | undefined {
  const isUninflected = !hasSuffix(key, INFLECTIONAL_ENDINGS) && !text.endsWith('ť');
  if (isUninflected && isMaterial(precedingTokens.at(-1)?.noun)) return { role: 'name', text: capitalizeText(text) };
  const canModifyNoun = (isUninflected && isGenitiveExpected(precedingTokens)) || COMBINING_VOWEL.test(key);
  return canModifyNoun && isMaterial(next?.noun) ? { role: 'code', text } : undefined;
}
