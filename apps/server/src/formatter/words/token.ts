import { listReadings } from '../dictionary/dictionary';
import { normalizeWord } from '../dictionary/normalize-word';
import type { Reading, Role, Verb } from '../dictionary/reading';
import { PRODUCT_ADJECTIVES } from '../lexicon/adjectives';
import { LINKING_VERBS } from '../lexicon/verb-valency';

export interface Token extends Reading {
  /** The spoken word in lower case, without diacritics. */
  key: string;
  /** The value of a `number` or a `size`. */
  value?: number;
  /** Whether no space precedes the token. */
  isAttached?: boolean;
  /** Whether an interjection was removed before the token, which suggests a pause in speech. */
  followsPause?: boolean;
}

/** The tokens that replace the next `length` tokens. */
export interface TokenMatch {
  tokens: Token[];
  length: number;
}

/** Sets the optional fields too, because V8 copies and reads objects of a single shape much faster. */
export function createToken(text: string, role: Role = 'unknown'): Token {
  return {
    role,
    text,
    key: normalizeWord(text),
    noun: undefined,
    slots: undefined,
    adjective: undefined,
    spokenAdjective: undefined,
    verb: undefined,
    sourceVerbClass: undefined,
    cases: undefined,
    value: undefined,
    isAttached: undefined,
    followsPause: undefined,
  };
}

/** Returns a token with the first reading of the lexicon word `text`. */
export function createWordToken(text: string): Token {
  const token = createToken(text);
  return { ...token, ...listReadings(token.key).find((reading) => reading.text === text) };
}

export const COMMA = createToken(',', 'comma');
export const AND = createToken('a', 'coordinator');
export const FULL_STOP = createToken('.', 'terminator');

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

/** Returns whether the adjective names a kind, unlike a state or an amount: "medený", not "mokrý" or "celý". */
export function isKindAdjective({ adjective: [lemma = ''] = [] }: Token): boolean {
  return PRODUCT_ADJECTIVES.has(lemma) || /(?:(?<!hot|^n)ový|[sc]k[ýy]|[ai]c[íi]|čn[ýy])$/.test(lemma);
}

/** Returns whether an adjective can be the predicate after `verb`: "máme strop hotový". */
export function isLinkingVerb(verb: Verb | undefined): boolean {
  return verb !== undefined && LINKING_VERBS.test(verb.spokenInfinitive);
}
