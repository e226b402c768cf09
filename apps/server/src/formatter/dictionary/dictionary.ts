import { listLexiconReadings } from './lexicon-readings';
import { normalizeWord } from './normalize-word';
import type { Reading } from './reading';

function indexReadings(readings: Reading[]): Map<string, Reading[]> {
  // Normalizing all forms in one call is faster than a call for each.
  const keys = normalizeWord(readings.map(({ text }) => text).join('|')).split('|');
  const readingsByKey = new Map<string, Reading[]>();
  readings.forEach((reading, index) => {
    const key = keys[index] ?? '';
    const homographs = readingsByKey.get(key);
    if (homographs) homographs.push(reading);
    else readingsByKey.set(key, [reading]);
  });
  return readingsByKey;
}

const READINGS_BY_KEY = indexReadings(listLexiconReadings());
const TERM_STARTS = new Set(
  [...READINGS_BY_KEY.keys()].filter((key) => key.includes(' ')).map((key) => key.slice(0, key.indexOf(' '))),
);

/** Returns whether the normalized word `key` is the first of a term of several words. */
export function isTermStart(key: string): boolean {
  return TERM_STARTS.has(key);
}

/** Returns the readings of the normalized word or term `key`, in lexicon order. */
export function listReadings(key: string): readonly Reading[] {
  return READINGS_BY_KEY.get(key) ?? [];
}
