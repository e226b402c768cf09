import { normalizeText } from '@logbook/domain';
import type { Reading } from './reading';
import { listWordFamilies, MAX_PREFIX_LENGTH } from './word-families';

// Inflecting the whole lexicon takes a quarter of a second, so a family is inflected at the first look-up of a key with
// its prefix. The result of a look-up does not depend on the look-ups before it.

const FAMILIES = listWordFamilies();
const pendingIndexesByPrefix = groupFamilyIndexes();
const inflectedIndexes = new Set<number>();
const familyIndexByReading = new Map<Reading, number>();
const readingsByKey = new Map<string, Reading[]>();
const termStarts = new Set<string>();

function groupFamilyIndexes(): Map<string, number[]> {
  const indexesByPrefix = new Map<string, number[]>();
  for (const [index, { prefixes }] of FAMILIES.entries()) {
    for (const prefix of prefixes) indexesByPrefix.set(prefix, indexesByPrefix.get(prefix)?.concat(index) ?? [index]);
  }
  return indexesByPrefix;
}

function compareLexiconOrder(left: Reading, right: Reading): number {
  return (familyIndexByReading.get(left) ?? 0) - (familyIndexByReading.get(right) ?? 0);
}

function inflectFamily(index: number): void {
  if (inflectedIndexes.has(index)) return;
  inflectedIndexes.add(index);
  for (const reading of FAMILIES[index]?.createReadings() ?? []) {
    const key = normalizeText(reading.text);
    familyIndexByReading.set(reading, index);
    readingsByKey.set(key, readingsByKey.get(key)?.concat(reading).sort(compareLexiconOrder) ?? [reading]);
    if (key.includes(' ')) termStarts.add(key.slice(0, key.indexOf(' ')));
  }
}

function inflectPendingFamilies(key: string): void {
  for (let length = 0; length <= MAX_PREFIX_LENGTH; length++) {
    const prefix = key.slice(0, length);
    const indexes = pendingIndexesByPrefix.get(prefix);
    if (!indexes) continue;
    indexes.forEach(inflectFamily);
    pendingIndexesByPrefix.delete(prefix);
  }
}

/** Returns whether the normalized word `key` is the first of a term of several words. */
export function isTermStart(key: string): boolean {
  inflectPendingFamilies(key);
  return termStarts.has(key);
}

/** Returns the readings of the normalized word or term `key`, in lexicon order. */
export function listReadings(key: string): readonly Reading[] {
  inflectPendingFamilies(key);
  return readingsByKey.get(key) ?? [];
}
