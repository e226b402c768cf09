import { listReadings } from '../dictionary/dictionary';
import { normalizeWord } from '../dictionary/normalize-word';
import type { Reading, Role } from '../dictionary/reading';

export interface Token extends Reading {
  /** The spoken word in lower case, without diacritics. */
  key: string;
  /** The value of a `number` or a `size`. */
  value?: number;
  /** How many times a `number` is taken: the 3 of "3 x 50 m". The words after it agree with `value` alone. */
  multiplier?: number;
  /** Whether no space precedes the token. */
  isAttached?: boolean;
  /** Whether an interjection was removed before the token, which suggests a pause in speech. */
  followsPause?: boolean;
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
    multiplier: undefined,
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
