import { hasPrefix, hasRoot } from '../morphology/affixes';
import { splitWords } from './split-text';

/** A word with the text around it. All of it is normalized, and a space separates each token from the next. */
export interface WordContext {
  textBefore: string;
  key: string;
  textAfter: string;
}

const PUNCTUATION = /[^\w ]/;

/** Returns the last `count` words before the word, in spoken order. It stops at punctuation. */
export function listWordsBefore({ textBefore }: WordContext, count: number): string[] {
  return splitWords(textBefore.split(PUNCTUATION).at(-1) ?? '').slice(-count);
}

/** Returns the first `count` words after the word. It stops at punctuation. */
export function listWordsAfter({ textAfter }: WordContext, count: number): string[] {
  return splitWords(textAfter.split(PUNCTUATION)[0] ?? '').slice(0, count);
}

export function getLineBefore({ textBefore }: WordContext): string {
  return textBefore.split('\n').at(-1) ?? '';
}

export function getLineAfter({ textAfter }: WordContext): string {
  return textAfter.split('\n')[0] ?? '';
}

export function getNearbyText({ textBefore, key, textAfter }: WordContext): string {
  return `${textBefore} ${key} ${textAfter}`;
}

/** Returns the word directly before the word, or an empty string. */
export function getPreviousWord(context: WordContext): string {
  return listWordsBefore(context, 1)[0] ?? '';
}

export function hasNearbyRoot(context: WordContext, roots: string[]): boolean {
  return hasRoot(getNearbyText(context), roots);
}

export function followsWord(context: WordContext, words: string[]): boolean {
  return words.includes(getPreviousWord(context));
}

/** Returns whether one of the `wordCount` words before contains one of `roots`. */
export function hasRootBefore(context: WordContext, roots: string[], wordCount: number): boolean {
  return listWordsBefore(context, wordCount).some((word) => hasRoot(word, roots));
}

/** Like `hasRootBefore`, but an ending must follow the root: "pil" matches "pílili", and not "kúpil". */
export function hasInflectedRootBefore(context: WordContext, roots: string[], wordCount: number): boolean {
  return listWordsBefore(context, wordCount).some((word) => hasRoot(word.slice(0, -1), roots));
}

/** Returns whether one of the `wordCount` words after contains one of `roots`. */
export function hasRootAfter(context: WordContext, roots: string[], wordCount: number): boolean {
  return listWordsAfter(context, wordCount).some((word) => hasRoot(word, roots));
}

/** Returns whether one of the `wordCount` words after starts with one of `prefixes`. */
export function hasPrefixAfter(context: WordContext, prefixes: string[], wordCount: number): boolean {
  return listWordsAfter(context, wordCount).some((word) => hasPrefix(word, prefixes));
}
