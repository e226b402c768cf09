import { roundQuantity } from '@logbook/domain';
import { listReadings } from '../dictionary/dictionary';
import { FRACTIONS, NUMERAL_MORPHEMES } from '../lexicon/numerals';
import { INFLECTED_NUMERALS_BY_KEY, matchInflectedCompound, matchInflectedNumeral } from './match-inflected-numeral';
import { createNumberToken, findAddedFraction, matchNumber, parseCardinal } from './match-number';
import { matchProductCode } from './match-product-code';
import { matchWrittenNumber } from './match-written-number';
import { joinKeys } from './nearby-words';
import { isUnitWord } from './possible-readings';
import { replaceMatches, type TokenMatch } from './replace-matches';
import { createToken, type Token } from './token';

const QUARTER_HOUR = /^(?:stvrt|tristvrte) na$/;
const DIMENSION_SEPARATORS = new Map(Object.entries({ krat: 'x', x: 'x', na: 'x', '×': ' × ', lomeno: '/' }));
const SUBUNIT_COUNTS = new Map(Object.entries({ meter: 100, metre: 100, tona: 1000, tonu: 1000, tony: 1000 }));
const NUMERAL_PREFIXES = new Set(
  [...Object.keys(NUMERAL_MORPHEMES), ...FRACTIONS.keys(), ...INFLECTED_NUMERALS_BY_KEY.keys(), 'metrovka'].map((key) =>
    key.slice(0, 3),
  ),
);

/** A quick test that spares most words the matchers. A concrete grade starts with "b" or "c". */
function canStartNumber(token: Token | undefined): boolean {
  return token !== undefined && (NUMERAL_PREFIXES.has(token.key.slice(0, 3)) || /\d|^[bc]e?$/.test(token.key));
}

/** Matches a unit that precedes its number: "kubík a pol", "meter dvadsať", "tona dvesto". */
function matchLeadingUnit(tokens: Token[], index: number, count = 1): TokenMatch | undefined {
  const unit = tokens[index];
  const addedFraction = findAddedFraction(tokens, index + 1);
  if (!unit || !(canStartNumber(tokens[index + 1]) || addedFraction) || !isUnitWord(unit)) return undefined;
  if (addedFraction && !isUnitWord(tokens[index + 3])) {
    return { tokens: [createNumberToken(count + addedFraction), unit], length: 3 };
  }

  const fraction = (parseCardinal(tokens[index + 1]?.key ?? '') ?? 0) / (SUBUNIT_COUNTS.get(unit.key) ?? Infinity);
  const countsNoun = listReadings(tokens[index + 2]?.key ?? '').some(({ slots }) => slots?.includes('gen.pl'));
  if (fraction < 0.1 || fraction >= 1 || countsNoun) return undefined;
  return { tokens: [createNumberToken(roundQuantity(count + fraction)), unit], length: 2 };
}

/** Returns whether the number at `index` ends a spoken range: "dve tri vrecia", "dvadsať dvadsaťpäť štvorcov". */
function isRangeEnd(tokens: Token[], index: number, lowerBound: number): boolean {
  const { value = 0, length = 0 } = matchNumber(tokens, index) ?? {};
  if (lowerBound < 10) return value === lowerBound + 1;
  return value > lowerBound && value <= lowerBound * 1.5 && isUnitWord(tokens[index + length]);
}

function findLengthSymbol(token: Token | undefined): string | undefined {
  const symbols = listReadings(token?.key ?? '').map(({ noun }) => noun?.standard.options.symbol);
  return symbols.find((symbol) => symbol === 'm' || symbol === 'cm' || symbol === 'mm');
}

/** Matches "polovica" before a stock unit, where it is a number: "polovicu palety". */
function matchHalfUnit(tokens: Token[], index: number): TokenMatch | undefined {
  if (!/^pol(?:ovic|ovick|k)[au]$/.test(tokens[index]?.key ?? '')) return undefined;
  const precedesUnit = listReadings(tokens[index + 1]?.key ?? '').some(
    ({ noun, slots }) => noun?.unit && slots?.includes('gen.sg'),
  );
  return precedesUnit ? { tokens: [createNumberToken(0.5, 'pol')], length: 1 } : undefined;
}

/** Matches a number, or a dimension made of two: "tri krát dva a pol", "šesťdesiat na šesťdesiat". */
function matchNumeral(tokens: Token[], index: number): TokenMatch | undefined {
  const first = matchNumber(tokens, index);
  const firstToken = tokens[index];
  if (!first || !firstToken || QUARTER_HOUR.test(joinKeys(tokens, index, index + 2))) return undefined;

  const end = index + first.length;
  const isWrittenInDigits = first.length === 1 && firstToken.role === 'number';
  const number = isWrittenInDigits ? firstToken : createNumberToken(first.value, joinKeys(tokens, index, end));
  const operator = tokens[end]?.key ?? '';
  const second = DIMENSION_SEPARATORS.has(operator) ? matchNumber(tokens, end + 1) : undefined;
  if (second && (operator !== 'na' || second.value >= 5)) {
    const text = [number.text, createNumberToken(second.value).text].join(DIMENSION_SEPARATORS.get(operator));
    const length = first.length + 1 + second.length;
    const symbol = findLengthSymbol(tokens[index + length]);
    return { tokens: [createToken(symbol ? `${text} ${symbol}` : text, 'code')], length: length + (symbol ? 1 : 0) };
  }

  const [size] = matchInflectedNumeral(tokens[end])?.tokens ?? [];
  if (first.value === 100 && size?.role === 'size' && size.value && !isWrittenInDigits) {
    return {
      tokens: [{ ...size, text: firstToken.text + size.text, value: first.value + size.value }],
      length: first.length + 1,
    };
  }

  const followsNoun = listReadings(tokens[index - 1]?.key ?? '')[0]?.noun !== undefined;
  const commaCount = tokens[end]?.key === ',' && isUnitWord(tokens[end + 2]) && !followsNoun ? 1 : 0;
  if (!isWrittenInDigits && isRangeEnd(tokens, end + commaCount, first.value)) {
    return { tokens: [number, createToken('až')], length: first.length + commaCount };
  }

  const unitMatch = matchLeadingUnit(tokens, end, first.value);
  return { tokens: unitMatch?.tokens ?? [number], length: first.length + (unitMatch?.length ?? 0) };
}

/** Converts number words to `number`, `size` and dimension tokens. */
export function parseNumbers(tokens: Token[]): Token[] {
  return replaceMatches(tokens, (index) => {
    if (!canStartNumber(tokens[index])) return matchLeadingUnit(tokens, index);
    return (
      matchProductCode(tokens, index) ??
      matchWrittenNumber(tokens, index) ??
      matchHalfUnit(tokens, index) ??
      matchNumeral(tokens, index) ??
      matchLeadingUnit(tokens, index) ??
      matchInflectedCompound(tokens, index) ??
      matchInflectedNumeral(tokens[index], tokens[index - 1])
    );
  });
}
