import { hasKey } from '../phrases/constituent';
import { matchNumber, parseCardinal } from './match-number';
import type { Token } from './token';
import { tokenizeTranscript } from './tokenize-transcript';

export interface Multiplier {
  value: number;
  length: number;
  /** What is written without a space after the sign: the "25" and "kg" of "2x25kg". */
  attachedTokens: Token[];
}

export const MULTIPLICATION_KEYS = ['x', '×', 'krat'];

/** Parses "2 x", "dva krát", "2x" or "dvakrát" at `index`. */
export function parseMultiplier(tokens: Token[], index: number): Multiplier | undefined {
  const number = matchNumber(tokens, index);
  if (number && Number.isInteger(number.value) && hasKey(tokens[index + number.length], ...MULTIPLICATION_KEYS)) {
    return { value: number.value, length: number.length + 1, attachedTokens: [] };
  }

  const key = tokens[index]?.key ?? '';
  const [, digits, attachedText = ''] = /^(\d+)(?:[x×]|-?krat)(\d.*)?$/.exec(key) ?? [];
  if (digits) return { value: Number(digits), length: 1, attachedTokens: tokenizeTranscript(attachedText) };
  const value = key.endsWith('krat') ? parseCardinal(key.replace(/krat$/, '')) : undefined;
  return value ? { value, length: 1, attachedTokens: [] } : undefined;
}
