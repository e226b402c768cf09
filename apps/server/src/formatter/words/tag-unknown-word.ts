import { capitalizeText, normalizeText } from '@logbook/domain';
import { guessNoun, guessReading } from '../dictionary/guess-reading';
import { splitWords } from '../dictionary/parse-entries';
import { isMaterial } from '../dictionary/reading';
import { ACRONYMS, PROPER_NAMES, TITLES } from '../lexicon/names';
import type { Token } from './token';

const NAMES_BY_KEY = new Map(splitWords(PROPER_NAMES).map((name) => [normalizeText(name), name]));
const ACRONYM_KEYS = new Set(splitWords(normalizeText(ACRONYMS)));
const MAX_AUXILIARY_DISTANCE = 5;

/** Returns whether a nearby "sme" or "som" has no other verb. */
function isVerbExpected(tokens: Token[], index: number): boolean {
  const precedingTokens = tokens.slice(Math.max(index - MAX_AUXILIARY_DISTANCE, 0), index);
  if (tokens[index + 1]?.role === 'auxiliary') return !tokens.slice(index + 2, index + 4).some((token) => token.verb);

  const auxiliaryIndex = precedingTokens.findLastIndex((token) => token.role === 'auxiliary');
  return auxiliaryIndex >= 0 && !precedingTokens.slice(Math.max(auxiliaryIndex - 1, 0)).some((token) => token.verb);
}

/** Tags the word at `index`, which the lexicon lacks, as a code, a name or by its suffix. */
export function tagUnknownWord(token: Token, tokens: Token[], index: number): Token {
  const { text, key } = token;
  const previous = tokens[index - 1];
  if (ACRONYM_KEYS.has(key) || /^\p{Lu}+$/u.test(text)) return { ...token, role: 'code', text: text.toUpperCase() };

  const followsTitle = TITLES.includes(previous?.noun?.spoken.head ?? '');
  const name = NAMES_BY_KEY.get(key) ?? (followsTitle ? capitalizeText(text) : undefined);
  if (name) return { ...token, role: 'name', text: text === key ? name : capitalizeText(text) };

  const word = text.toLowerCase();
  const followsUnit =
    tokens.slice(Math.max(index - 3, 0), index).findLast(({ adjective }) => !adjective)?.noun?.category === 'unit';
  const isNominal = followsUnit || previous?.role === 'preposition';
  const guess = guessReading(word, !isNominal && isVerbExpected(tokens, index));
  const reading =
    isNominal && guess?.role !== 'adjective' && !/l[io]$/.test(word) ? guessNoun(word, followsUnit) : guess;
  if (word === text || followsUnit) return { ...token, ...reading, text };

  const startsSentence = !previous || previous.role === 'terminator';
  const next = tokens[index + 1];
  const isCommonWord = reading?.role !== 'noun' || next?.role === 'auxiliary' || isMaterial(next?.noun);
  return startsSentence && isCommonWord ? { ...token, ...reading } : { ...token, role: 'name' };
}
