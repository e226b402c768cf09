import { capitalizeText } from '@logbook/domain';
import { listSpellings } from '../dictionary/affix-rules';
import { listGeneralReadings } from '../dictionary/general-vocabulary';
import { listColloquialReadings } from '../dictionary/list-colloquial-readings';
import type { Reading } from '../dictionary/reading';
import { restoreDiacritics } from '../dictionary/restore-diacritics';
import { isLinkingVerb } from '../dictionary/verb-predicates';
import { ACRONYM_KEYS, NAMES_BY_KEY, TITLES } from '../lexicon/names';
import { hasRole } from '../phrases/constituent';
import { chooseReading } from './choose-reading';
import { findBrandReading, guessInContext } from './guess-in-context';
import { sliceAfter, sliceBefore } from './nearby-words';
import type { Token } from './token';

const MAX_LOOKBEHIND_COUNT = 5;
const MAX_LOOKAHEAD_COUNT = 3;
const MIN_DIALECT_LENGTH = 4;
/** Two to four letters without a vowel or a syllabic "l" or "r": "xps". */
const UNPRONOUNCEABLE_WORD = /^[bcdfghjkmnpqstvwxz]{2,4}$/;

/** A longer word is not guessed, because suffix patterns take quadratic time in its length. */
const MAX_WORD_LENGTH = 40;

function isAcronym({ text, key }: Token): boolean {
  return ACRONYM_KEYS.has(key) || /^\p{Lu}+$/u.test(text) || UNPRONOUNCEABLE_WORD.test(text);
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

/** Tags the word at `index`, which the lexicon lacks, as a code, a name, a general word or by its suffix. */
export function tagUnknownWord(token: Token, tokens: Token[], index: number, hasDiacritics: boolean): Token {
  const { text, key } = token;
  if (text.length > MAX_WORD_LENGTH) return token;
  if (isAcronym(token)) return { ...token, role: 'code', text: text.toUpperCase() };

  const precedingTokens = sliceBefore(tokens, index, MAX_LOOKBEHIND_COUNT);
  const followingTokens = sliceAfter(tokens, index, MAX_LOOKAHEAD_COUNT);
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
  // A capitalised word is a brand, the first word of a sentence, or a name.
  const isProduct = previous?.noun?.category === 'unit' || (previous?.verb !== undefined && key.endsWith('om'));
  if (isProduct) return { ...token, ...reading, text };

  const startsSentence = !previous || previous.role === 'terminator';
  const isCommonWord = generalReading !== undefined || reading?.role !== 'noun' || next?.role === 'auxiliary';
  return startsSentence && isCommonWord ? { ...token, ...reading } : { ...token, role: 'name' };
}
