import { normalizeText } from '@logbook/domain';
import type { Reading, Role } from '../dictionary/reading';
import { PRODUCT_ADJECTIVES } from '../lexicon/adjectives';

export interface Token extends Reading {
  /** The spoken word in lower case, without diacritics. */
  key: string;
  /** The value of a `number` or a `size`. */
  value?: number;
  /** Whether no space precedes the token. */
  isAttached?: boolean;
}

/** The tokens that replace the next `length` tokens. */
export interface TokenMatch {
  tokens: Token[];
  length: number;
}

export function createToken(text: string, role: Role = 'unknown'): Token {
  return { role, text, key: normalizeText(text) };
}

export const COMMA = createToken(',', 'comma');
export const FULL_STOP = createToken('.', 'terminator');

/** Scans `tokens` once and replaces every sequence for which `findMatch` returns a match. */
export function replaceMatches(tokens: Token[], findMatch: (index: number) => TokenMatch | undefined): Token[] {
  const result: Token[] = [];
  for (let index = 0; index < tokens.length;) {
    const match = findMatch(index) ?? { tokens: tokens.slice(index, index + 1), length: 1 };
    result.push(...match.tokens);
    index += match.length;
  }
  return result;
}

/** Joins the keys of the tokens from `start` up to, but not including, `end`. */
export function joinKeys(tokens: readonly Token[], start: number, end: number): string {
  return tokens
    .slice(Math.max(start, 0), Math.max(end, 0))
    .map((token) => token.key)
    .join(' ');
}

/** Returns whether `count` is a numeral that only counts persons: "traja", "piati". */
export function isPersonCount(count: Token | undefined): boolean {
  return count?.role === 'number' && /^\D+(?:[ij]a|[^m]i|[ds]mi)$/.test(count.text);
}

/** Returns whether `count` is written in digits, unlike "traja", "dvoch" or "pár". */
export function isDigits(count: Token | undefined): boolean {
  return /\d/.test(count?.text ?? '');
}

/** Returns whether `token` is a passive participle or "hotový". */
export function isResultAdjective({ adjective: [lemma = ''] = [], sourceVerbClass }: Token): boolean {
  if (lemma === '' || PRODUCT_ADJECTIVES.has(lemma)) return false;
  return sourceVerbClass !== undefined || /(?:an|en|ut|hotov)[ýy]$/.test(lemma);
}
