import { createNumberToken } from './match-number';
import { isCountedMaterialWord, isStockUnitWord } from './possible-readings';
import type { TokenMatch } from './replace-matches';
import { createToken, type Token } from './token';

/** Parses a numeral noun that is written with digits: "80-tky". */
function parseSize({ text }: Token): Token[] | undefined {
  const digits = /^(\d+)-t?k(?:[aeuy]|ou)$/.exec(text)?.[1];
  return digits ? [{ ...createToken(text, 'size'), value: Number(digits) }] : undefined;
}

/** Parses "35-40". A wider interval is a fraction of aggregate: "16-32". */
function parseRange({ text }: Token): Token[] | undefined {
  const [lowerBound = 0, upperBound = 0] = /^\d+-\d+$/.test(text) ? text.split('-').map(Number) : [];
  const isRange = lowerBound < upperBound && upperBound <= Math.max(lowerBound * 1.5, lowerBound + 2);
  return isRange ? [createNumberToken(lowerBound), createToken('až'), createNumberToken(upperBound)] : undefined;
}

/** Parses "1/2" and "1.5". */
function parseFraction({ text, value }: Token): Token[] | undefined {
  if (value !== undefined) return text.includes('.') ? [createNumberToken(value)] : undefined;
  const [numerator, denominator] = /^[13]\/[24]$/.test(text) ? text.split('/').map(Number) : [];
  return numerator && denominator ? [createNumberToken(numerator / denominator)] : undefined;
}

/** Matches a size or a quantity that a speech recogniser writes with digits and a symbol. */
export function matchWrittenNumber(tokens: Token[], index: number): TokenMatch | undefined {
  const [token, next] = [tokens[index], tokens[index + 1]];
  if (!token || !/^\d+[-./]/.test(token.text)) return undefined;

  const precedesUnit = isStockUnitWord(next);
  const range = precedesUnit || isCountedMaterialWord(next) ? parseRange(token) : undefined;
  const replacement = parseSize(token) ?? range ?? (precedesUnit ? parseFraction(token) : undefined);
  return replacement && { tokens: replacement, length: 1 };
}
