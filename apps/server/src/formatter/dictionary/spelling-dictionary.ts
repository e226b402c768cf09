import { normalizeText } from '@logbook/domain';
import dictionary from 'dictionary-sk';

/** A lemma with its Hunspell affix flags, which name its paradigm. */
export interface SpellingEntry {
  lemma: string;
  flags: string;
}

/** Lines, each between a space and a slash. A line has the same offset in both texts. */
interface Page {
  text: string;
  normalizedText: string;
}

/** A lower-case lemma with flags, or an infinitive without them. The other lines are inflected forms and names. */
const LEMMA_LINE = /^[a-záčďéíľňóôšťúž].{2,}(?:\/\w+|ť)$/gm;
const PREFIX_LENGTH = 3;
const LINES_WITH_SAME_PREFIX = new RegExp(String.raw` (\S{${PREFIX_LENGTH}})\S*(?: \1\S*)*`, 'g');

/** Groups the lines by their first letters. A map with a key for each lemma needs more time and memory. */
function indexPages(): Map<string, Page> {
  const lines = new TextDecoder().decode(dictionary.dic).match(LEMMA_LINE) ?? [];
  const text = ` ${lines.join('/ ')}/`;
  const pages = new Map<string, Page>();
  for (const match of ` ${normalizeText(text)}`.matchAll(LINES_WITH_SAME_PREFIX)) {
    const [normalizedLines, prefix = ''] = match;
    const page = pages.get(prefix) ?? { text: '', normalizedText: '' };
    page.text += text.slice(match.index, match.index + normalizedLines.length);
    page.normalizedText += normalizedLines;
    pages.set(prefix, page);
  }
  return pages;
}

const PAGES = indexPages();

/** Returns the entries of `dictionary-sk` whose normalized lemma is `key`. */
export function listSpellingEntries(key: string): SpellingEntry[] {
  const { text = '', normalizedText = '' } = PAGES.get(key.slice(0, PREFIX_LENGTH)) ?? {};
  const entries: SpellingEntry[] = [];
  let offset = normalizedText.indexOf(` ${key}/`);
  while (offset >= 0) {
    const [lemma = '', flags = ''] = text.slice(offset + 1).split(/[/ ]/, 2);
    entries.push({ lemma, flags });
    offset = normalizedText.indexOf(` ${key}/`, offset + 1);
  }
  return entries;
}
