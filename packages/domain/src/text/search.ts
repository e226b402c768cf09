const slovakCollator = new Intl.Collator('sk', { numeric: true });

/** Lowercases `text`, removes its diacritics and collapses its whitespace. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns whether every word of `query` occurs in `fields`, ignoring case and diacritics. */
export function matchesQuery(query: string, fields: readonly (string | null)[]): boolean {
  const searchedText = normalizeText(fields.join(' '));
  return normalizeText(query)
    .split(' ')
    .every((word) => searchedText.includes(word));
}

/** Comparator for Slovak alphabetical order. */
export function compareText(left: string, right: string): number {
  return slovakCollator.compare(left, right);
}
