import { normalizeText } from './search';

const NUMBER_WIDTH = 12;

/**
 * Returns a key whose binary order is the Slovak order of letters and numbers. SQLite has no Slovak collation, and
 * `compareText` is too slow to sort thousands of rows on every read.
 */
export function getCollationKey(text: string): string {
  // `~` follows `z`, so it puts ä, č, ô, š and ž after their base letters, and ch after h.
  const markedText = text
    .toLowerCase()
    .replace(/ch/g, 'h~')
    .replace(/[äčôšž]/g, '$&~');
  return normalizeText(markedText).replace(/\d+/g, (digits) => digits.padStart(NUMBER_WIDTH, '0'));
}
