import { type Lexeme, listLexemes } from './list-lexemes';
import { normalizeWord } from './normalize-word';
import type { Reading } from './reading';

/** The lexemes that have a form with the same normalized prefix. */
interface Bucket {
  lexemes: Lexeme[];
  /** Set at the bucket's first look-up, because inflecting the whole lexicon would slow the start-up. */
  index?: BucketIndex;
}

interface BucketIndex {
  readingsByKey: Map<string, Reading[]>;
  /** The first words of the terms of several words. */
  termStarts: Set<string>;
}

const PREFIX_LENGTH = 3;
const MIN_STABLE_PREFIX_WORD_LENGTH = 7;
/** A closed syllable after the prefix, or an ending that never changes the stem. */
const STABLE_REMAINDER = /[aáeéiíoóuúy][^aáeéiíoóuúyť]|(?:iť|[ýáé])$/;
/** A diphthong can alternate ("vietor", "vetra"), and "človek" has a suppletive plural. */
const ALTERNATING_STEM = /i[ae]|^človek$/;

/** Returns whether no inflection changes the prefix of `lemma`, unlike that of "deň" ("dni") or "vedieť" ("vie"). */
function hasStablePrefix(lemma: string): boolean {
  if (lemma.length >= MIN_STABLE_PREFIX_WORD_LENGTH) return true;
  return STABLE_REMAINDER.test(lemma.slice(PREFIX_LENGTH)) && !ALTERNATING_STEM.test(lemma);
}

function listPrefixes({ lemma, createReadings }: Lexeme): string[] {
  if (hasStablePrefix(lemma)) return [normalizeWord(lemma.slice(0, PREFIX_LENGTH))];
  const prefixes = new Set(createReadings().map(({ text }) => text.slice(0, PREFIX_LENGTH)));
  return [...new Set([...prefixes].map(normalizeWord))];
}

function createBuckets(): Map<string, Bucket> {
  const buckets = new Map<string, Bucket>();
  for (const lexeme of listLexemes()) {
    for (const prefix of listPrefixes(lexeme)) {
      const bucket = buckets.get(prefix);
      if (bucket) bucket.lexemes.push(lexeme);
      else buckets.set(prefix, { lexemes: [lexeme] });
    }
  }

  return buckets;
}

function createBucketIndex(lexemes: Lexeme[]): BucketIndex {
  const readings = lexemes.flatMap((lexeme) => lexeme.createReadings());
  // Normalizing all forms in one call is faster than a call for each.
  const keys = normalizeWord(readings.map(({ text }) => text).join('|')).split('|');
  const readingsByKey = new Map<string, Reading[]>();
  readings.forEach((reading, index) => {
    const key = keys[index] ?? '';
    const homographs = readingsByKey.get(key);
    // Unlike a spread or `push`, these allocate no spare capacity for the garbage collector to copy.
    readingsByKey.set(key, homographs ? homographs.concat(reading) : [reading]);
  });

  const termStarts = new Set(keys.filter((key) => key.includes(' ')).map((key) => key.slice(0, key.indexOf(' '))));
  return { readingsByKey, termStarts };
}

const BUCKETS = createBuckets();

function findBucketIndex(key: string): BucketIndex | undefined {
  const bucket = BUCKETS.get(key.slice(0, PREFIX_LENGTH));
  if (bucket) bucket.index ??= createBucketIndex(bucket.lexemes);
  return bucket?.index;
}

/** Returns whether the normalized word `key` is the first of a term of several words. */
export function isTermStart(key: string): boolean {
  return findBucketIndex(`${key} `)?.termStarts.has(key) ?? false;
}

/** Returns the readings of the normalized word or term `key`, in lexicon order. */
export function listReadings(key: string): readonly Reading[] {
  return findBucketIndex(key)?.readingsByKey.get(key) ?? [];
}
