import { listReadings } from '../dictionary/dictionary';
import { createNumberToken, matchNumber } from './match-number';
import type { TokenMatch } from './replace-matches';
import { createToken, type Token } from './token';

const DIMENSION_SEPARATORS = new Map(Object.entries({ krat: 'x', x: 'x', na: 'x', '×': ' × ', lomeno: '/' }));

/** A lower number after "na" is a rate instead of a dimension: "tri na jeden". */
const MIN_SPOKEN_DIMENSION = 5;

function findLengthSymbol(token: Token | undefined): string | undefined {
  const symbols = listReadings(token?.key ?? '').map(({ noun }) => noun?.standard.options.symbol);
  return symbols.find((symbol) => symbol === 'm' || symbol === 'cm' || symbol === 'mm');
}

/** Matches the rest of a dimension whose `first` number precedes `index`: "krát dva a pol", "x 25 x 15 cm". */
export function matchDimension(tokens: Token[], index: number, first: Token): TokenMatch | undefined {
  const operator = tokens[index]?.key ?? '';
  const separator = DIMENSION_SEPARATORS.get(operator);
  const second = separator ? matchNumber(tokens, index + 1) : undefined;
  if (!second || (operator === 'na' && second.value < MIN_SPOKEN_DIMENSION)) return undefined;

  const text = `${first.text}${separator}${createNumberToken(second.value).text}`;
  const length = 1 + second.length;
  const repeatsOperator = tokens[index + length]?.key === operator;
  const rest = repeatsOperator ? matchDimension(tokens, index + length, createToken(text, 'code')) : undefined;
  if (rest) return { tokens: rest.tokens, length: length + rest.length };

  const symbol = findLengthSymbol(tokens[index + length]);
  return symbol
    ? { tokens: [createToken(`${text} ${symbol}`, 'code')], length: length + 1 }
    : { tokens: [createToken(text, 'code')], length };
}

/** Joins a dimension that a speech recogniser writes as one word with its unit: "60x60 cm". */
export function matchWrittenDimension(tokens: Token[], index: number): TokenMatch | undefined {
  const text = tokens[index]?.text ?? '';
  const symbol = /^[\d,]+(x[\d,]+)+$/.test(text) ? findLengthSymbol(tokens[index + 1]) : undefined;
  return symbol ? { tokens: [createToken(`${text} ${symbol}`, 'code')], length: 2 } : undefined;
}
