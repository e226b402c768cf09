import { normalizeText } from '@logbook/domain';
import dictionary from 'dictionary-sk';

/** A word with its Hunspell affix flags, which name its paradigm. An irregular form has no flags. */
export interface SpellingEntry {
  lemma: string;
  flags: string;
}

const PREFIX_LENGTH = 4;
const LINES_WITH_SAME_PREFIX = new RegExp(String.raw`\n([^\n/]{${PREFIX_LENGTH}}).*(?:\n\1.*)*|\n([^\n/]+).*`, 'g');

/** Groups the lines by the start of their normalized word. Parsing all 265,000 lines would slow the start-up. */
function indexPages(): Map<string, string> {
  const pages = new Map<string, string>();
  for (const match of new TextDecoder().decode(dictionary.dic).matchAll(LINES_WITH_SAME_PREFIX)) {
    const prefix = normalizeText(match[1] ?? match[2] ?? '');
    pages.set(prefix, (pages.get(prefix) ?? '') + match[0]);
  }
  return pages;
}

const PAGES = indexPages();
const parsedPrefixes = new Set<string>();
const entriesByKey = new Map<string, SpellingEntry[]>();

function parsePage(page: string): void {
  for (const [, lemma = '', flags = ''] of page.matchAll(/^(\p{Ll}+)(?:\/(\S+))?$/gmu)) {
    const key = normalizeText(lemma);
    entriesByKey.set(key, [...(entriesByKey.get(key) ?? []), { lemma, flags }]);
  }
}

/** Returns the lower-case entries of `dictionary-sk` whose normalized word is `key`. */
export function listSpellingEntries(key: string): SpellingEntry[] {
  const prefix = key.slice(0, PREFIX_LENGTH);
  const page = PAGES.get(prefix);
  if (page && !parsedPrefixes.has(prefix)) {
    parsePage(page);
    parsedPrefixes.add(prefix);
  }
  return entriesByKey.get(key) ?? [];
}
