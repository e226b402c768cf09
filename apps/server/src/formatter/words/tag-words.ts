import { listSpellings } from '../dictionary/affix-rules';
import { deriveReadings } from '../dictionary/derive-readings';
import { isTermStart, listReadings } from '../dictionary/dictionary';
import { isMaterial } from '../dictionary/noun-predicates';
import type { Reading } from '../dictionary/reading';
import { ACRONYM_KEYS } from '../lexicon/names';
import { hasKey } from '../phrases/constituent';
import { chooseReading } from './choose-reading';
import { joinKeys } from './nearby-words';
import { replaceMatches, type TokenMatch } from './replace-matches';
import { tagUnknownWord } from './tag-unknown-word';
import type { Token } from './token';

const MAX_TERM_LENGTH = 4;

/** The shortest word that may lack diacritics in a text that has them. Shorter words collide: "ma" and "má". */
const MIN_MISSPELLED_LENGTH = 3;
/** About half of all Slovak words have a diacritic. A far lower share comes from a keyboard's corrections. */
const MIN_ACCENTED_SHARE = 0.15;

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

function isAccented({ text, key }: Token): boolean {
  return text.toLowerCase() !== key;
}

function filterBySpelling(readings: readonly Reading[], word: string): Reading[] {
  return readings.filter(({ text }) => text === word || text.toLowerCase() === word);
}

function listCandidates({ key, text }: Token, hasDiacritics: boolean): readonly Reading[] {
  const listedReadings = listReadings(key);
  if (!hasDiacritics || key.includes(' ')) return listedReadings.length > 0 ? listedReadings : deriveReadings(key);

  const word = text.toLowerCase();
  const exactListedReadings = filterBySpelling(listedReadings, word);
  if (exactListedReadings.length > 0) return exactListedReadings;
  const readings = [...listedReadings, ...deriveReadings(key)];
  const exactReadings = filterBySpelling(readings, word);
  if (exactReadings.length > 0 || key.length < MIN_MISSPELLED_LENGTH) return exactReadings;

  const respellings = readings.filter(({ noun }) => key === word || noun !== undefined);
  // "látka" is a word of its own, not a misspelled "latka".
  return respellings.length > 0 && listSpellings(key).includes(word) ? [] : respellings;
}

/** Returns whether a capitalised word names a material or a machine: "Ytong", "DT-čka". */
function isProductName({ noun }: Reading, previous: Token | undefined): boolean {
  // A standard term without the brand would drop it from "vložky Miako".
  if (isMaterial(previous?.noun) && previous?.noun?.standard === noun?.standard) return false;
  return (isMaterial(noun) || noun?.category === 'machine') && noun?.spoken !== noun?.standard;
}

/** Returns whether a capitalised word at `index` is a name: "pán Hruška", "u Hrušku", "technik z Baumitu". */
function isNameExpected(tokens: Token[], index: number): boolean {
  const previous = tokens[index - 1];
  const owner = hasKey(previous, 'z', 'zo', 'od') ? tokens[index - 2] : previous;
  return (
    owner?.noun?.category === 'person' ||
    previous?.noun?.category === 'compound' ||
    hasKey(previous, 'u', 'firma', 'firmy')
  );
}

function tagKnownWord(token: Token, tokens: Token[], index: number, hasDiacritics: boolean): Token {
  const previous = tokens[index - 1];
  const startsSentence = !previous || ['terminator', 'symbol'].includes(previous.role) || previous.text === ':';
  const isProperName = !startsSentence && /^\p{Lu}/u.test(token.text);
  if (isProperName && (isNameExpected(tokens, index) || ACRONYM_KEYS.has(token.key))) return token;

  const candidates = listCandidates(token, hasDiacritics).filter(
    (reading) => !isProperName || isProductName(reading, previous),
  );
  return { ...token, ...chooseReading(candidates, tokens, index) };
}

/** Gives every word one reading, and restores the diacritics of lexicon words. */
export function tagWords(tokens: Token[], spokenTokens: Token[]): Token[] {
  const words = spokenTokens.filter(({ role }) => role === 'unknown');
  const isAccentedText = words.filter(isAccented).length >= words.length * MIN_ACCENTED_SHARE;
  const taggedTokens = replaceMatches(tokens, (index) => matchTerm(tokens, index));

  // Each word is chosen with the readings of the words before it, and an unlisted word with those around it.
  for (const tagWord of [tagKnownWord, tagUnknownWord]) {
    taggedTokens.forEach((token, index) => {
      if (token.role === 'unknown') {
        taggedTokens[index] = tagWord(token, taggedTokens, index, isAccentedText || isAccented(token));
      }
    });
  }
  return taggedTokens;
}
