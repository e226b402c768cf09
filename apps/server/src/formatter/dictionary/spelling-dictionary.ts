import dictionary from 'dictionary-sk';
import { normalizeWord } from './normalize-word';

/** A word with its Hunspell affix flags, which name its paradigm. An irregular form has no flags. */
export interface SpellingEntry {
  lemma: string;
  flags: string;
}

/** The lines whose normalized words have the same prefix. A line has the same offset in both texts. */
interface Bucket {
  text: string;
  /** Set at the bucket's first look-up, because normalizing all 265,000 lines would slow the start-up. */
  normalizedText?: string;
}

const PREFIX_LENGTH = 3;
/** What follows a whole word: a slash and its flags, or the end of the line. */
const WORD_END = /^(?:\/(\S+)|\n|$)/;
/** A line that starts in lower case, with all the next lines that repeat its captured prefix. */
const LINES_WITH_SAME_PREFIX = new RegExp(String.raw`\n([a-záčďéíľňóôšťúž].{${PREFIX_LENGTH - 1}}).*(?:\n\1.*)*`, 'g');

function indexBuckets(): Map<string, Bucket> {
  const buckets = new Map<string, Bucket>();
  for (const [lines, prefix = ''] of new TextDecoder().decode(dictionary.dic).matchAll(LINES_WITH_SAME_PREFIX)) {
    const key = normalizeWord(prefix);
    buckets.set(key, { text: (buckets.get(key)?.text ?? '') + lines });
  }

  return buckets;
}

const BUCKETS = indexBuckets();

/** Returns the lower-case entries of `dictionary-sk` whose normalized word is `key`. */
export function listSpellingEntries(key: string): SpellingEntry[] {
  const bucket = BUCKETS.get(key.slice(0, PREFIX_LENGTH));
  if (!bucket) return [];
  bucket.normalizedText ??= normalizeWord(bucket.text);

  const entries: SpellingEntry[] = [];
  const lineStart = `\n${key}`;
  let offset = bucket.normalizedText.indexOf(lineStart);
  while (offset >= 0) {
    const wordEnd = offset + lineStart.length;
    const match = WORD_END.exec(bucket.text.slice(wordEnd));
    if (match) entries.push({ lemma: bucket.text.slice(offset + 1, wordEnd), flags: match[1] ?? '' });
    offset = bucket.normalizedText.indexOf(lineStart, wordEnd);
  }
  return entries;
}
