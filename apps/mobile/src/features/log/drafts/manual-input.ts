import { normalizeText } from '@logbook/domain';
import type { MaterialRow } from '../editor/entry-form';

function listWords(text: string): string[] {
  return text.match(/\s*\S+/g) ?? [];
}

function normalizeWords(words: string[]): string {
  return normalizeText(words.join('').replace(/[.,;:!?]/g, ''));
}

/** Returns what follows `transcript` in `text`, ignoring case, diacritics and punctuation, or else all of `text`. */
export function getTextAfterTranscript(text: string, transcript: string): string {
  const words = listWords(text);
  const transcriptWords = listWords(transcript);
  const hasTranscript = normalizeWords(words.slice(0, transcriptWords.length)) === normalizeWords(transcriptWords);
  return hasTranscript ? words.slice(transcriptWords.length).join('') : text;
}

function listNormalizedNames({ name, originalName = name }: MaterialRow): string[] {
  return [normalizeText(name), normalizeText(originalName)];
}

function isSameMove(left: MaterialRow, right: MaterialRow): boolean {
  const rightNames = listNormalizedNames(right);
  return left.direction === right.direction && listNormalizedNames(left).some((name) => rightNames.includes(name));
}

/** Each of `manualRows` that has a quantity replaces one matching row of `detectedRows`, so that stock moves once. */
export function mergeMaterialRows(manualRows: MaterialRow[], detectedRows: MaterialRow[]): MaterialRow[] {
  const remainingRows = [...detectedRows];
  for (const manualRow of manualRows.filter((row) => row.qtyText.trim() !== '')) {
    const index = remainingRows.findIndex((row) => isSameMove(manualRow, row));
    if (index >= 0) remainingRows.splice(index, 1);
  }
  return [...manualRows, ...remainingRows];
}
