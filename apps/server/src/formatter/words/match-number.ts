import { formatNumber } from '@logbook/domain';
import { DIGIT_COUNT_BY_DENOMINATOR, FRACTIONS, NUMERAL_MORPHEMES } from '../lexicon/numerals';
import { hasKey } from '../phrases/constituent';
import { joinKeys } from './nearby-words';
import { createToken, type Token } from './token';

interface NumberMatch {
  value: number;
  length: number;
}

const MORPHEMES = Object.keys(NUMERAL_MORPHEMES).sort((left, right) => right.length - left.length);
const MORPHEME_PATTERN = new RegExp(MORPHEMES.join('|'), 'gy');
const MAX_NUMERAL_LENGTH = 50;

export function createNumberToken(value: number, key = String(value)): Token {
  return { ...createToken(formatNumber(value, 'sk').replace(/\s/g, ''), 'number'), key, value };
}

/** Returns the value of the normalized one-word numeral `key`: "dvestostyridsat". */
export function parseCardinal(key: string): number | undefined {
  const morphemes = key.match(MORPHEME_PATTERN);
  if (morphemes?.join('') !== key || key.length > MAX_NUMERAL_LENGTH) return undefined;

  return morphemes.reduce((total, morpheme) => {
    const value = NUMERAL_MORPHEMES[morpheme] ?? 0;
    const multiplier = total % 1000;
    return value < 100 ? total + value : total - multiplier + Math.max(multiplier, 1) * value;
  }, 0);
}

/** Returns whether `next` continues the numeral `value`, as in "sto päťdesiat" and "dve sto". */
function canContinueCardinal(value: number, next: number): boolean {
  if (next === 1000 || (next === 100 && value < 10)) return value < 1000;
  return value >= 20 && next > 0 && value % 10 ** String(next).length === 0;
}

function matchInteger(tokens: Token[], start: number): NumberMatch | undefined {
  const first = tokens[start];
  if (first?.value !== undefined) return { value: first.value, length: 1 };

  let match: NumberMatch | undefined;
  for (let end = start + 1; end <= tokens.length; end++) {
    const next = parseCardinal(tokens[end - 1]?.key ?? '');
    if (next === undefined || (match && !canContinueCardinal(match.value, next))) break;
    match = { value: parseCardinal(joinKeys(tokens, start, end).replaceAll(' ', '')) ?? next, length: end - start };
  }
  return match;
}

/** Returns the value of "a pol" or "a štvrť" at `tokens[start]`. */
export function findAddedFraction(tokens: Token[], start: number): number | undefined {
  const fraction = tokens[start]?.key === 'a' ? FRACTIONS.get(tokens[start + 1]?.key ?? '') : undefined;
  return fraction !== undefined && fraction < 1 ? fraction : undefined;
}

/** Matches the digits after "celé" with their leading zeros: "05", "nula päť" and "päť stotín" are all `05`. */
function matchDecimals(tokens: Token[], start: number): { digits: string; length: number } | undefined {
  const digitsAfterZero = hasKey(tokens[start], 'nula') ? matchDecimals(tokens, start + 1) : undefined;
  if (digitsAfterZero) return { digits: `0${digitsAfterZero.digits}`, length: digitsAfterZero.length + 1 };

  const integer = matchInteger(tokens, start);
  if (!integer) return undefined;

  const writtenText = tokens[start]?.text ?? '';
  const digits = /^\d+$/.test(writtenText) ? writtenText : String(integer.value);
  const digitCount = DIGIT_COUNT_BY_DENOMINATOR.get(tokens[start + integer.length]?.key ?? '');
  if (digitCount === undefined) return { digits, length: integer.length };
  return { digits: digits.padStart(digitCount, '0'), length: integer.length + 1 };
}

function matchRationalNumber(tokens: Token[], start: number): NumberMatch | undefined {
  const fraction = FRACTIONS.get(tokens[start]?.key ?? '');
  const integer = matchInteger(tokens, start);
  if (!integer) return fraction ? { value: fraction, length: 1 } : undefined;

  const end = start + integer.length;
  const addedFraction = findAddedFraction(tokens, end);
  if (addedFraction) return { value: integer.value + addedFraction, length: integer.length + 2 };

  const decimals = hasKey(tokens[end], 'cela', 'cele', 'celych') ? matchDecimals(tokens, end + 1) : undefined;
  const value = Number(`${integer.value}.${decimals?.digits}`);
  return decimals && value > 0 ? { value, length: integer.length + 1 + decimals.length } : integer;
}

/** Matches the integer, fraction or decimal number at `tokens[start]`, or its multiple: "tri a pol tisíc". */
export function matchNumber(tokens: Token[], start: number): NumberMatch | undefined {
  const match = matchRationalNumber(tokens, start);
  const isThousands = match && match.value < 1000 && hasKey(tokens[start + match.length], 'tisic', 'tisica', 'tisice');
  return isThousands ? { value: Math.round(match.value * 1000), length: match.length + 1 } : match;
}
