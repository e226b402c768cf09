import type { Token } from '../words/token';
import { hasRole } from './constituent';

const MAX_MODIFIER_COUNT = 6;

export function takeWhile(
  tokens: Token[],
  start: number,
  isIncluded: (token: Token, index: number) => boolean,
): Token[] {
  const candidates = tokens.slice(start, start + MAX_MODIFIER_COUNT);
  const length = candidates.findIndex((token, offset) => !isIncluded(token, start + offset));
  return length < 0 ? candidates : candidates.slice(0, length);
}

/** Returns the adjectives, codes and sizes from `start` on that can precede a noun: "biela a sivá", "OSB". */
export function takeModifiers(tokens: Token[], start: number): Token[] {
  return takeWhile(tokens, start, (token, index) => {
    if (token.role === 'code' || token.role === 'size') return hasRole(tokens[index + 1], 'noun', 'adjective');
    if (token.role !== 'coordinator') return token.role === 'adjective';
    const [previous, next] = [tokens[index - 1], tokens[index + 1]];
    return index > start && next?.role === 'adjective' && previous?.key.at(-1) === next.key.at(-1);
  });
}
