import { roundQuantity } from '@logbook/domain';
import { listReadings } from '../dictionary/dictionary';
import { FRACTIONS, NUMERAL_MORPHEMES } from '../lexicon/numerals';
import { hasKey } from '../phrases/constituent';
import { matchDimension, matchWrittenDimension } from './match-dimension';
import { INFLECTED_NUMERALS_BY_KEY, matchInflectedCompound, matchInflectedNumeral } from './match-inflected-numeral';
import { createNumberToken, findAddedFraction, matchNumber, parseCardinal } from './match-number';
import { matchProductCode } from './match-product-code';
import { findQuarterMinutes } from './match-spoken-time';
import { matchWrittenNumber } from './match-written-number';
import { joinKeys } from './nearby-words';
import { canBeGenitivePlural, hasReading, isUnitWord } from './possible-readings';
import { replaceMatches, type TokenMatch } from './replace-matches';
import { createToken, type Token } from './token';

/** The centimetres in a metre and the kilograms in a tonne. */
const SUBUNIT_COUNTS = new Map(Object.entries({ meter: 100, metre: 100, tona: 1000, tonu: 1000, tony: 1000 }));
const PREFIX_LENGTH = 3;
const NUMERAL_PREFIXES = new Set(
  [...Object.keys(NUMERAL_MORPHEMES), ...FRACTIONS.keys(), ...INFLECTED_NUMERALS_BY_KEY.keys(), 'metrovka'].map((key) =>
    key.slice(0, PREFIX_LENGTH),
  ),
);

/** A quick test that spares most words the matchers. A concrete grade starts with "b" or "c". */
function canStartNumber(token: Token | undefined): boolean {
  return (
    token !== undefined && (NUMERAL_PREFIXES.has(token.key.slice(0, PREFIX_LENGTH)) || /\d|^[bc]e?$/.test(token.key))
  );
}

/** Matches a unit that precedes its number: "kubík a pol", "meter dvadsať", "tona dvesto". */
function matchLeadingUnit(tokens: Token[], index: number, count = 1): TokenMatch | undefined {
  const unit = tokens[index];
  const addedFraction = findAddedFraction(tokens, index + 1);
  if (!unit || !(canStartNumber(tokens[index + 1]) || addedFraction) || !isUnitWord(unit)) return undefined;
  if (addedFraction && !isUnitWord(tokens[index + 3])) {
    return { tokens: [createNumberToken(count + addedFraction), unit], length: 3 };
  }

  const subunitCount = SUBUNIT_COUNTS.get(unit.key);
  if (!subunitCount || canBeGenitivePlural(tokens[index + 2])) return undefined;

  const fraction = (parseCardinal(tokens[index + 1]?.key ?? '') ?? 0) / subunitCount;
  if (fraction < 0.1 || fraction >= 1) return undefined;
  return { tokens: [createNumberToken(roundQuantity(count + fraction)), unit], length: 2 };
}

/** Returns whether the number at `index` ends a spoken range: "dve tri vrecia", "dvadsať dvadsaťpäť štvorcov". */
function isRangeEnd(tokens: Token[], index: number, lowerBound: number): boolean {
  const { value = 0, length = 0 } = matchNumber(tokens, index) ?? {};
  if (lowerBound < 10) return value === lowerBound + 1;
  return value > lowerBound && value <= lowerBound * 1.5 && isUnitWord(tokens[index + length]);
}

/** Matches "polovica" before a stock unit, where it is a number: "polovicu palety". */
function matchHalfUnit(tokens: Token[], index: number): TokenMatch | undefined {
  if (!hasKey(tokens[index], 'polovica', 'polovicu', 'polovicka', 'polovicku', 'polka', 'polku')) return undefined;
  const precedesUnit = hasReading(
    tokens[index + 1],
    ({ noun, slots = [] }) => noun?.unit !== undefined && slots.includes('gen.sg'),
  );
  return precedesUnit ? { tokens: [createNumberToken(0.5, 'pol')], length: 1 } : undefined;
}

/** Matches the numeral noun at `index` that continues the word `hundred`: "sto dvadsiatka". */
function matchSizeOverHundred(tokens: Token[], index: number, hundred: Token): TokenMatch | undefined {
  const [size] = matchInflectedNumeral(tokens[index])?.tokens ?? [];
  if (size?.role !== 'size' || !size.value) return undefined;
  return { tokens: [{ ...size, text: hundred.text + size.text, value: 100 + size.value }], length: 1 };
}

/** Adds "až" after `number`, which spans the tokens from `start` up to `end`, when it opens a spoken range. */
function matchRangeStart(tokens: Token[], start: number, end: number, number: Token): TokenMatch | undefined {
  // After a noun, the comma ends a label: "byt sedem, osem vriec".
  const followsNoun = listReadings(tokens[start - 1]?.key ?? '')[0]?.noun !== undefined;
  const hasInnerComma = tokens[end]?.key === ',' && isUnitWord(tokens[end + 2]) && !followsNoun;
  const length = hasInnerComma ? 1 : 0;
  return isRangeEnd(tokens, end + length, number.value ?? 0)
    ? { tokens: [number, createToken('až')], length }
    : undefined;
}

/** Matches a number, with the words that make it a dimension, a size, a range or a fraction. */
function matchNumeral(tokens: Token[], index: number): TokenMatch | undefined {
  const first = matchNumber(tokens, index);
  const firstToken = tokens[index];
  if (!first || !firstToken || findQuarterMinutes(tokens, index)) return undefined;

  const end = index + first.length;
  const isInWords = first.length > 1 || firstToken.role !== 'number';
  const number = isInWords ? createNumberToken(first.value, joinKeys(tokens, index, end)) : firstToken;
  const continuation =
    matchDimension(tokens, end, number) ??
    (isInWords && first.value === 100 ? matchSizeOverHundred(tokens, end, firstToken) : undefined) ??
    (isInWords ? matchRangeStart(tokens, index, end, number) : undefined) ??
    matchLeadingUnit(tokens, end, first.value);
  return { tokens: continuation?.tokens ?? [number], length: first.length + (continuation?.length ?? 0) };
}

/** Converts number words to `number`, `size` and dimension tokens. */
export function parseNumbers(tokens: Token[]): Token[] {
  return replaceMatches(tokens, (index) => {
    if (!canStartNumber(tokens[index])) return matchLeadingUnit(tokens, index);
    return (
      matchProductCode(tokens, index) ??
      matchWrittenNumber(tokens, index) ??
      matchWrittenDimension(tokens, index) ??
      matchHalfUnit(tokens, index) ??
      matchNumeral(tokens, index) ??
      matchLeadingUnit(tokens, index) ??
      matchInflectedCompound(tokens, index) ??
      matchInflectedNumeral(tokens[index], tokens[index - 1])
    );
  });
}
