import { listReadings } from '../dictionary/dictionary';
import { hasNounCategory, isMaterial } from '../dictionary/noun-predicates';
import type { Reading } from '../dictionary/reading';
import type { Token } from './token';

/** Returns whether the lexicon has a matching reading for `token`, which need not be tagged yet. */
export function hasReading(token: Token | undefined, isMatch: (reading: Reading) => boolean): boolean {
  return listReadings(token?.key ?? '').some(isMatch);
}

/** Returns whether `token` can be a stock unit, another measure or a unit of time. */
export function isUnitWord(token: Token | undefined): boolean {
  return hasReading(token, ({ noun }) => hasNounCategory(noun, 'unit', 'measure', 'time'));
}

/** Returns whether `token` can be the noun that a number from 5 up counts: "desať vriec". */
export function canBeGenitivePlural(token: Token | undefined): boolean {
  return hasReading(token, ({ slots = [] }) => slots.includes('gen.pl'));
}

export function isStockUnitWord(token: Token | undefined): boolean {
  return hasReading(token, ({ noun }) => noun?.unit !== undefined);
}

export function isCountedMaterialWord(token: Token | undefined): boolean {
  return hasReading(token, ({ noun, slots = [] }) => isMaterial(noun) && slots.includes('gen.pl'));
}
