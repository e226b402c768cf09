import { DIALECT_SOUNDS } from '../lexicon/dialect';
import { deriveReadings } from './derive-readings';
import { listReadings } from './dictionary';
import type { LemmaRule } from './find-lemma';
import type { Reading } from './reading';

/** A diminutive or augmentative suffix with its ending, and the ending of the plain noun. */
const EXPRESSIVE_SUFFIXES: LemmaRule[] = [
  [/(?:[ieo]ck|k)(a|y|e|u|ou|ami|ach)$/, '$1'], // maltičku
  [/(?:ik|[ieo]?cek|isko)$/, ''], // betónik
  [/(?:ik|[ieo]?ck|isk)(a|u|om|y|ov|mi|och)$/, '$1'], // parapetíčkom
];

const MIN_PLAIN_NOUN_LENGTH = 5;

function listSoundVariants(key: string): string[] {
  const sounds = DIALECT_SOUNDS.filter(([dialect]) => dialect.test(key));
  return [key, ...sounds.map((sound) => key.replace(...sound))];
}

/** Returns the readings of the standard words that differ from `key` by up to two dialect sounds. */
function listDialectReadings(key: string): Reading[] {
  return [...new Set(listSoundVariants(key).flatMap(listSoundVariants))].flatMap((standardKey) => [
    ...listReadings(standardKey),
    ...deriveReadings(standardKey),
  ]);
}

function listPlainNounReadings(key: string): Reading[] {
  return EXPRESSIVE_SUFFIXES.filter(([suffix]) => suffix.test(key))
    .map((rewrite) => key.replace(...rewrite))
    .filter((plainKey) => plainKey.length >= MIN_PLAIN_NOUN_LENGTH)
    .flatMap((plainKey) => listReadings(plainKey))
    .filter(({ noun }) => noun);
}

/** Returns the readings of the lexicon words of which `key` is a dialect form or a diminutive. */
export function listColloquialReadings(key: string): Reading[] {
  return [...listDialectReadings(key), ...listPlainNounReadings(key)];
}
