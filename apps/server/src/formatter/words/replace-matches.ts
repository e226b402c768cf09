import type { Token } from './token';

/** The tokens that replace the next `length` tokens. */
export interface TokenMatch {
  tokens: Token[];
  length: number;
}

/** Scans `tokens` once and replaces every sequence for which `findMatch` returns a match. */
export function replaceMatches(tokens: Token[], findMatch: (index: number) => TokenMatch | undefined): Token[] {
  const result: Token[] = [];
  let matchEnd = 0;
  tokens.forEach((token, index) => {
    if (index < matchEnd) return;
    const match = findMatch(index);
    if (match) result.push(...match.tokens);
    else result.push(token);
    matchEnd = index + (match?.length ?? 1);
  });
  return result;
}

/** Replaces at each index of `tokens` the match of the first of `matchers` that has one. */
export function applyMatchers(
  tokens: Token[],
  matchers: ((tokens: Token[], index: number) => TokenMatch | undefined)[],
): Token[] {
  return replaceMatches(tokens, (index) => {
    for (const findMatch of matchers) {
      const match = findMatch(tokens, index);
      if (match) return match;
    }

    return undefined;
  });
}
