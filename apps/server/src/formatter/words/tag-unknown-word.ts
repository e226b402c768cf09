import { capitalizeText } from '@logbook/domain';
import { listSpellings } from '../dictionary/affix-rules';
import { listGeneralReadings } from '../dictionary/general-vocabulary';
import { guessNoun } from '../dictionary/guess-noun';
import { guessAdjective, guessReading } from '../dictionary/guess-reading';
import { listColloquialReadings } from '../dictionary/list-colloquial-readings';
import { normalizeWord } from '../dictionary/normalize-word';
import { isMaterial } from '../dictionary/noun-predicates';
import type { Reading } from '../dictionary/reading';
import { restoreDiacritics } from '../dictionary/restore-diacritics';
import { isLinkingVerb } from '../dictionary/verb-predicates';
import { ACRONYM_KEYS, NAMES_BY_KEY, TITLES } from '../lexicon/names';
import { hasRole } from '../phrases/constituent';
import { listAgreeingSlots } from '../phrases/resolve-cases';
import { chooseReading } from './choose-reading';
import type { Token } from './token';

const MAX_LOOKBEHIND_COUNT = 5;
const MIN_DIALECT_LENGTH = 4;

/** A longer word is not guessed, because suffix patterns take quadratic time in its length. */
const MAX_WORD_LENGTH = 40;

/** Returns whether a nearby "sme" or "som" has no other verb. */
function isVerbExpected(precedingTokens: Token[], followingTokens: Token[]): boolean {
  if (followingTokens[0]?.role === 'auxiliary') return !followingTokens.some((token) => token.verb);
  const auxiliaryIndex = precedingTokens.findLastIndex((token) => token.role === 'auxiliary');
  return auxiliaryIndex >= 0 && !precedingTokens.slice(Math.max(auxiliaryIndex - 1, 0)).some((token) => token.verb);
}

/** Returns whether a unit, a preposition or a number that governs the genitive stands before the word and its adjectives. */
function isGenitiveExpected(precedingTokens: Token[]): boolean {
  const governor = precedingTokens.findLast(({ adjective }) => !adjective);
  if (governor?.cases?.join() === 'gen') return true;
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
    listAgreeingSlots([{ ...adjective, key: normalizeWord(word) }], followingTokens[0]).length > 0;
  const guess = isModifier
    ? adjective
    : guessReading(word, !isNominal && isVerbExpected(precedingTokens, followingTokens));
  return isNominal && guess?.role !== 'adjective' && !/l[io]$|ť$/.test(word)
    ? (guessNoun(word, isGenitive) ?? guess)
    : guess;
}

function findGeneralReading(token: Token, tokens: Token[], index: number, hasDiacritics: boolean): Reading | undefined {
  // An adverb in "-ne" looks like an adjective: "intenzívne", and without diacritics "dokladne".
  const isAdverb =
    token.text.endsWith('ne') &&
    !isLinkingVerb(tokens[index - 1]?.verb) &&
    !hasRole(tokens[index + 1], 'noun', 'adjective', 'unknown');
  const candidates = listGeneralReadings(token.key).filter(
    ({ text, adjective }) => (!hasDiacritics || text === token.text.toLowerCase()) && !(adjective && isAdverb),
  );
  const isStandardWord =
    candidates.length > 0 || token.key.length < MIN_DIALECT_LENGTH || listSpellings(token.key).length > 0;
  const reading = chooseReading(isStandardWord ? candidates : listColloquialReadings(token.key), tokens, index);
  return reading?.verb && tokens[index - 1]?.role === 'preposition' ? undefined : reading;
}

/** Returns the capitalised text of a first name, or of the word after a title. */
function findName({ text, key }: Token, previous: Token | undefined, next: Token | undefined): string | undefined {
  const name = NAMES_BY_KEY.get(key);
  if (name && text.toLowerCase() === key) return name;
  const followsTitle = TITLES.includes(previous?.noun?.spoken.head ?? '') && !/^\p{Lu}/u.test(next?.text ?? '');
  const isSurname = followsTitle && !listGeneralReadings(key).some(({ verb }) => verb);
  return name || isSurname ? capitalizeText(text) : undefined;
}

/** Tags a word that no dictionary lists as the brand of the material beside it: "lepidlo flexis", "spiro potrubie". */
function findBrandReading(
  { text, key }: Token,
  precedingTokens: Token[],
  next: Token | undefined,
): Reading | undefined {
  const isUninflected = !/(?:[aeiouy]|[oyi]m|ov|ch|ej|[aie]l|at|iek)$/.test(key) && !text.endsWith('ť');
  if (isUninflected && isMaterial(precedingTokens.at(-1)?.noun)) return { role: 'name', text: capitalizeText(text) };
  const isModifier =
    isMaterial(next?.noun) && ((isUninflected && isGenitiveExpected(precedingTokens)) || /(?<!l|ar)[io]$/.test(key));
  return isModifier ? { role: 'code', text } : undefined;
}

/** Tags the word at `index`, which the lexicon lacks, as a code, a name, a general word or by its suffix. */
export function tagUnknownWord(token: Token, tokens: Token[], index: number, hasDiacritics: boolean): Token {
  const { text, key } = token;
  if (text.length > MAX_WORD_LENGTH) return token;
  if (ACRONYM_KEYS.has(key) || /^(?:\p{Lu}+|[b-df-hjkmnp-qstv-xz]{2,4})$/u.test(text))
    return { ...token, role: 'code', text: text.toUpperCase() };

  const precedingTokens = tokens.slice(Math.max(index - MAX_LOOKBEHIND_COUNT, 0), index);
  const followingTokens = tokens.slice(index + 1, index + 4);
  const [previous, next] = [precedingTokens.at(-1), followingTokens[0]];
  const name = findName(token, previous, next);
  if (name) return { ...token, role: 'name', text: name };

  const word = text.toLowerCase();
  const generalReading = findGeneralReading(token, tokens, index, hasDiacritics);
  const spelling = hasDiacritics || generalReading ? word : restoreDiacritics(key);
  const reading =
    generalReading ??
    findBrandReading(token, precedingTokens, next) ??
    guessInContext(spelling, precedingTokens, followingTokens);
  if (word === text) return { ...token, text: spelling, ...reading };
  const isProduct = previous?.noun?.category === 'unit' || (previous?.verb !== undefined && key.endsWith('om'));
  if (isProduct) return { ...token, ...reading, text };

  const startsSentence = !previous || previous.role === 'terminator';
  const isCommonWord = generalReading !== undefined || reading?.role !== 'noun' || next?.role === 'auxiliary';
  return startsSentence && isCommonWord ? { ...token, ...reading } : { ...token, role: 'name' };
}
