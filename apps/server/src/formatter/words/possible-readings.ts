import { listReadings } from '../dictionary/dictionary';
import type { Reading } from '../dictionary/reading';
import type { Token } from './token';

/** Returns whether the lexicon has a matching reading for `token`, which need not be tagged yet. */
export function hasReading(token: Token | undefined, isMatch: (reading: Reading) => boolean): boolean {
  return listReadings(token?.key ?? '').some(isMatch);
}

export function isUnitWord(token: Token | undefined): boolean {
  return listReadings(token?.key ?? '').some(({ noun }) => noun && ['unit', 'measure', 'time'].includes(noun.category));
}
