import dictionary from 'dictionary-sk';
import { normalizeWord } from './normalize-word';

/** A word with its Hunspell affix flags, which name its paradigm. An irregular form has no flags. */
export interface SpellingEntry {
  lemma: string;
  flags: string;
}

/** The lines whose normalized words have the same prefix. A line has the same offset in both texts. */
interface Page {
  text: string;
  /** Set at the page's first look-up, because normalizing all 265,000 lines would slow the start-up. */
  normalizedText?: string;
}

const PREFIX_LENGTH = 3;
const LINES_WITH_SAME_PREFIX = new RegExp(String.raw`\n([a-záčďéíľňóôšťúž].{${PREFIX_LENGTH - 1}}).*(?:\n\1.*)*`, 'g');

function indexPages(): Map<string, Page> {
  const pages = new Map<string, Page>();
  for (const [lines, prefix = ''] of new TextDecoder().decode(dictionary.dic).matchAll(LINES_WITH_SAME_PREFIX)) {
    const key = normalizeWord(prefix);
    pages.set(key, { text: (pages.get(key)?.text ?? '') + lines });
  }

  return pages;
}

const PAGES = indexPages();

/** Returns the lower-case entries of `dictionary-sk` whose normalized word is `key`. */
export function listSpellingEntries(key: string): SpellingEntry[] {
  const page = PAGES.get(key.slice(0, PREFIX_LENGTH));
  if (!page) return [];
  page.normalizedText ??= normalizeWord(page.text);

  const entries: SpellingEntry[] = [];
  const lineStart = `\n${key}`;
  let offset = page.normalizedText.indexOf(lineStart);
  while (offset >= 0) {
    const wordEnd = offset + lineStart.length;
    const match = /^(?:\/(\S+)|\n|$)/.exec(page.text.slice(wordEnd));
    if (match) entries.push({ lemma: page.text.slice(offset + 1, wordEnd), flags: match[1] ?? '' });
    offset = page.normalizedText.indexOf(lineStart, wordEnd);
  }
  return entries;
}
