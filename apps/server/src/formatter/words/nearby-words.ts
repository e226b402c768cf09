import type { Token } from './token';

/** Joins the keys of the tokens from `start` up to, but not including, `end`. */
export function joinKeys(tokens: readonly Token[], start: number, end: number): string {
  return tokens
    .slice(Math.max(start, 0), Math.max(end, 0))
    .map((token) => token.key)
    .join(' ');
}
