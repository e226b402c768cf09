import { deriveReadings } from '../dictionary/derive-readings';
import { isTermStart, listReadings } from '../dictionary/dictionary';
import { listGeneralReadings } from '../dictionary/general-vocabulary';
import { isMaterial, type Reading } from '../dictionary/reading';
import { ACRONYM_KEYS } from '../lexicon/names';
import { chooseReading } from './choose-reading';
import { tagUnknownWord } from './tag-unknown-word';
import { joinKeys, replaceMatches, type Token, type TokenMatch } from './token';

const MAX_TERM_LENGTH = 4;

/** The shortest word that may lack diacritics in a text that has them. Shorter words collide: "sud" and "súd". */
const MIN_MISSPELLED_LENGTH = 5;

/** Joins the words of the longest lexicon term that starts at `index`: "vibračnou doskou". */
function matchTerm(tokens: Token[], index: number): TokenMatch | undefined {
  if (!isTermStart(tokens[index]?.key ?? '')) return undefined;
  for (let length = Math.min(MAX_TERM_LENGTH, tokens.length - index); length > 1; length--) {
    const key = joinKeys(tokens, index, index + length);
    const [reading] = listReadings(key);
    if (reading) return { tokens: [{ ...tokens[index], role: 'unknown', text: key, key }], length };
  }
  return undefined;
}

function listCandidates({ key, text }: Token, hasDiacritics: boolean): readonly Reading[] {
  const listedReadings = listReadings(key);
  if (!hasDiacritics || key.includes(' ')) return listedReadings.length > 0 ? listedReadings : deriveReadings(key);

  const isExact = (reading: Reading): boolean => reading.text.toLowerCase() === text.toLowerCase();
  const readings = listedReadings.some(isExact) ? listedReadings : [...listedReadings, ...deriveReadings(key)];
  if (readings.some(isExact) || key.length < MIN_MISSPELLED_LENGTH) return readings.filter(isExact);
  const respellings = readings.filter(({ noun }) => key === text.toLowerCase() || noun !== undefined);
  // "látka" is a word of its own, not a misspelled "latka".
  return respellings.length > 0 && listGeneralReadings(key).some(isExact) ? [] : respellings;
}

/** Returns whether a capitalised word names a material or a machine: "Ytong", "DT-čka". */
function isProductName({ noun }: Reading): boolean {
  return (isMaterial(noun) || noun?.category === 'machine') && noun?.spoken !== noun?.standard;
}

function tagKnownWord(tokens: Token[], index: number, token: Token, hasDiacritics: boolean): Token {
  const previous = tokens[index - 1];
  const startsSentence = !previous || ['terminator', 'symbol'].includes(previous.role) || previous.text === ':';
  const isProperName = !startsSentence && /^\p{Lu}/u.test(token.text);
  const candidates = listCandidates(token, hasDiacritics).filter(
    (reading) =>
      !isProperName || (isProductName(reading) && previous.noun?.category !== 'person' && !ACRONYM_KEYS.has(token.key)),
  );
  return { ...token, ...chooseReading(candidates, tokens, index) };
}

/** Gives every word one reading, and restores the diacritics of lexicon words. */
export function tagWords(tokens: Token[], transcript: string): Token[] {
  const hasDiacritics = /\p{M}/u.test(transcript.normalize('NFD'));
  const taggedTokens = replaceMatches(tokens, (index) => matchTerm(tokens, index));
  // Each word is chosen with the readings of the words before it.
  for (const [index, token] of taggedTokens.entries()) {
    if (token.role === 'unknown') taggedTokens[index] = tagKnownWord(taggedTokens, index, token, hasDiacritics);
  }
  for (const [index, token] of taggedTokens.entries()) {
    if (token.role === 'unknown') taggedTokens[index] = tagUnknownWord(token, taggedTokens, index, hasDiacritics);
  }
  return taggedTokens;
}
