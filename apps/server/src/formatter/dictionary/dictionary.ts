import { type Lexeme, listLexemes } from './list-lexemes';
import { normalizeWord } from './normalize-word';
import type { Reading } from './reading';

/** The lexemes that have a form with the same normalized prefix. */
interface Page {
  lexemes: Lexeme[];
  /** Set at the page's first look-up, because inflecting the whole lexicon would slow the start-up. */
  index?: PageIndex;
}

interface PageIndex {
  readingsByKey: Map<string, Reading[]>;
  /** The first words of the terms of several words. */
  termStarts: Set<string>;
}

const PREFIX_LENGTH = 3;
/** Inflection can change the prefix of a shorter word: "deň" and "dni", "vedieť" and "vie". */
const MIN_STABLE_PREFIX_WORD_LENGTH = 7;

function listPrefixes({ lemma, createReadings }: Lexeme): Set<string> {
  const forms = lemma.length >= MIN_STABLE_PREFIX_WORD_LENGTH ? [lemma] : createReadings().map(({ text }) => text);
  return new Set([...new Set(forms.map((form) => form.slice(0, PREFIX_LENGTH)))].map(normalizeWord));
}

function createPages(): Map<string, Page> {
  const pages = new Map<string, Page>();
  for (const lexeme of listLexemes()) {
    for (const prefix of listPrefixes(lexeme)) {
      const page = pages.get(prefix);
      if (page) page.lexemes.push(lexeme);
      else pages.set(prefix, { lexemes: [lexeme] });
    }
  }

  return pages;
}

function createPageIndex(lexemes: Lexeme[]): PageIndex {
  const readings = lexemes.flatMap((lexeme) => lexeme.createReadings());
  // Normalizing all forms in one call is faster than a call for each.
  const keys = normalizeWord(readings.map(({ text }) => text).join('|')).split('|');
  const readingsByKey = new Map<string, Reading[]>();
  readings.forEach((reading, index) => {
    const key = keys[index] ?? '';
    readingsByKey.set(key, [...(readingsByKey.get(key) ?? []), reading]);
  });

  const termStarts = new Set(keys.filter((key) => key.includes(' ')).map((key) => key.slice(0, key.indexOf(' '))));
  return { readingsByKey, termStarts };
}

const PAGES = createPages();

function findPageIndex(key: string): PageIndex | undefined {
  const page = PAGES.get(key.slice(0, PREFIX_LENGTH));
  if (page) page.index ??= createPageIndex(page.lexemes);
  return page?.index;
}

/** Returns whether the normalized word `key` is the first of a term of several words. */
export function isTermStart(key: string): boolean {
  return findPageIndex(`${key} `)?.termStarts.has(key) ?? false;
}

/** Returns the readings of the normalized word or term `key`, in lexicon order. */
export function listReadings(key: string): readonly Reading[] {
  return findPageIndex(key)?.readingsByKey.get(key) ?? [];
}
