import { capitalizeText, normalizeText } from '@logbook/domain';
import { guessAdjective, guessNoun, guessReading } from '../dictionary/guess-reading';
import { splitWords } from '../dictionary/parse-entries';
import { isMaterial, type Reading } from '../dictionary/reading';
import { ACRONYMS, PROPER_NAMES, TITLES } from '../lexicon/names';
import { listAgreeingSlots } from '../phrases/resolve-cases';
import type { Token } from './token';

const NAMES_BY_KEY = new Map(splitWords(PROPER_NAMES).map((name) => [normalizeText(name), name]));
const ACRONYM_KEYS = new Set(splitWords(normalizeText(ACRONYMS)));
const MAX_LOOKBEHIND_COUNT = 5;

/** A longer word is not guessed, because suffix patterns take quadratic time in its length. */
const MAX_WORD_LENGTH = 40;

/** Returns whether a nearby "sme" or "som" has no other verb. */
function isVerbExpected(precedingTokens: Token[], followingTokens: Token[]): boolean {
  if (followingTokens[0]?.role === 'auxiliary') return !followingTokens.some((token) => token.verb);
  const auxiliaryIndex = precedingTokens.findLastIndex((token) => token.role === 'auxiliary');
  return auxiliaryIndex >= 0 && !precedingTokens.slice(Math.max(auxiliaryIndex - 1, 0)).some((token) => token.verb);
}

/** Returns whether a unit, or a number that counts in the genitive, stands before the word and its adjectives. */
function isGenitiveExpected(precedingTokens: Token[]): boolean {
  const governor = precedingTokens.findLast(({ adjective }) => !adjective);
  const isCountedPart = governor?.noun?.category === 'part' && 'piece' in governor.noun.spoken.options;
  return (
    governor?.noun?.category === 'unit' || isCountedPart || (governor?.role === 'number' && (governor.value ?? 0) > 4)
  );
}

function guessInContext(word: string, precedingTokens: Token[], followingTokens: Token[]): Reading | undefined {
  const isGenitive = isGenitiveExpected(precedingTokens);
  const isNominal = isGenitive || precedingTokens.at(-1)?.role === 'preposition';
  const adjective = guessAdjective(word);
  // Short adjective endings look like those of nouns, so they count only before a noun that they agree with.
  const isModifier =
    /(?:[nv]|[sc]k|ac|aci)(?:[aeiuy]|om|ou)$/.test(word) &&
    listAgreeingSlots([{ ...adjective, key: normalizeText(word) }], followingTokens[0]).length > 0;
  const guess = isModifier
    ? adjective
    : guessReading(word, !isNominal && isVerbExpected(precedingTokens, followingTokens));
  return isNominal && guess?.role !== 'adjective' && !/l[io]$|ť$/.test(word)
    ? (guessNoun(word, isGenitive) ?? guess)
    : guess;
}

/** Tags the word at `index`, which the lexicon lacks, as a code, a name or by its suffix. */
export function tagUnknownWord(token: Token, tokens: Token[], index: number): Token {
  const { text, key } = token;
  if (text.length > MAX_WORD_LENGTH) return token;
  if (ACRONYM_KEYS.has(key) || /^(?:\p{Lu}+|[b-df-hjkmnp-qstv-xz]{3,4})$/u.test(text))
    return { ...token, role: 'code', text: text.toUpperCase() };

  const precedingTokens = tokens.slice(Math.max(index - MAX_LOOKBEHIND_COUNT, 0), index);
  const followingTokens = tokens.slice(index + 1, index + 4);
  const [previous, next] = [precedingTokens.at(-1), followingTokens[0]];
  const isUninflected = !/(?:[aeiouy]|[oyi]m|ov|ch|ej|[aie]l|at|iek)$/.test(key) && !text.endsWith('ť');
  const isName = TITLES.includes(previous?.noun?.spoken.head ?? '') || (isUninflected && isMaterial(previous?.noun));
  const name = isName ? capitalizeText(text) : NAMES_BY_KEY.get(key);
  if (name) return { ...token, role: 'name', text: text === key ? name : capitalizeText(text) };

  // An indeclinable modifier: "40 metrov spiro potrubia".
  const followsCount = isGenitiveExpected(precedingTokens);
  if (followsCount && isMaterial(next?.noun) && (isUninflected || /[io]$/.test(key))) return { ...token, role: 'code' };

  const word = text.toLowerCase();
  const reading = guessInContext(word, precedingTokens, followingTokens);
  if (word === text || previous?.noun?.category === 'unit') return { ...token, ...reading, text };

  const startsSentence = !previous || previous.role === 'terminator';
  const isCommonWord = reading?.role !== 'noun' || next?.role === 'auxiliary';
  return startsSentence && isCommonWord ? { ...token, ...reading } : { ...token, role: 'name' };
}
