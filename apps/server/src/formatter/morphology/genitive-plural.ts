import { appendEnding, hasLongLastSyllable } from './syllables';

const LONG_VOWELS: Record<string, string> = { a: 'á', ä: 'ia', e: 'ie', i: 'í', o: 'ô', u: 'ú', y: 'ý' };
/** Splits a stem between its two final consonants, where a vowel is inserted: "dos", "k". */
const FINAL_CLUSTER = /^(.*[^aäeiouyáéíóúýôĺŕ])([klrnňľvbm])$/;
/** Splits a stem around its last vowel, if that is short: "l", "a", "t". */
const LAST_SHORT_VOWEL = /^(.*[^i]|)([aäeiouy])([^aäeiouyáéíóúýô]+)$/;
/** Final syllables that stay short: "budov", "konzol". */
const UNLENGTHENED_ENDING = /(?:ov|[^k]ol|ent)$/;

/** Returns the endingless genitive plural of a feminine or neuter `stem`: dosiek, drážok, lát. */
export function createGenitivePlural(stem: string): string {
  if (stem.endsWith('isk')) return stem.replace(/isk$/, 'ísk');

  const [, clusterStart, lastConsonant] = FINAL_CLUSTER.exec(stem) ?? [];
  if (clusterStart && lastConsonant) {
    const needsShortVowel = hasLongLastSyllable(clusterStart) || clusterStart.endsWith('j');
    const shortVowel = lastConsonant === 'k' ? 'o' : 'e';
    return appendEnding(clusterStart, (needsShortVowel ? shortVowel : 'ie') + lastConsonant);
  }

  const [, start = '', vowel, consonants = ''] = LAST_SHORT_VOWEL.exec(stem) ?? [];
  if (!vowel || hasLongLastSyllable(start) || UNLENGTHENED_ENDING.test(stem)) return stem;
  const longVowel = vowel === 'a' && /[čšžľťďň]$/.test(start) ? 'ia' : (LONG_VOWELS[vowel] ?? vowel);
  return appendEnding(start, longVowel + consonants);
}
