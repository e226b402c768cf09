import type { WordContext } from '../lexicon/word-context';
import type { Token } from './token';

/** Returns up to `count` of the `items` directly before `index`. */
export function sliceBefore<Item>(items: readonly Item[], index: number, count: number): Item[] {
  return items.slice(Math.max(index - count, 0), index);
}

/** Returns up to `count` of the `items` directly after `index`. */
export function sliceAfter<Item>(items: readonly Item[], index: number, count: number): Item[] {
  return items.slice(index + 1, index + 1 + count);
}

/** Joins the keys of the tokens from `start` up to, but not including, `end`. */
export function joinKeys(tokens: readonly Token[], start: number, end: number): string {
  return tokens
    .slice(Math.max(start, 0), Math.max(end, 0))
    .map((token) => token.key)
    .join(' ');
}

/** Returns the word at `index` with `radius` tokens before it, and those less than `radius` after it. */
export function createWordContext(tokens: readonly Token[], index: number, radius: number): WordContext {
  return {
    textBefore: joinKeys(tokens, index - radius, index),
    key: tokens[index]?.key ?? '',
    textAfter: joinKeys(tokens, index + 1, index + radius),
  };
}
