import { listReadings } from '../dictionary/dictionary';
import { MULTIPLICATIVE_NUMERALS } from '../lexicon/numerals';
import { BULK_UNITS, PACKAGE_SIZE_UNITS } from '../lexicon/units';
import { isPluralSlot } from '../morphology/grammar';
import { hasKey } from '../phrases/constituent';
import { matchMultipliedQuantity } from './match-multiplied-quantity';
import { createNumberToken, matchNumber } from './match-number';
import { sliceBefore } from './nearby-words';
import { type Multiplier, parseMultiplier } from './parse-multiplier';
import { hasReading } from './possible-readings';
import type { TokenMatch } from './replace-matches';
import { createToken, type Token } from './token';

const CONTEXT_WORD_COUNT = 5;

/** Reads "2 x 25 kg" as 2 pieces of 25 kg each, because their product was not spoken. */
function matchPackages({ value, length, attachedTokens }: Multiplier, nextTokens: Token[]): TokenMatch | undefined {
  const words = [...attachedTokens, ...nextTokens];
  const size = matchNumber(words, 0);
  if (!size || attachedTokens.length > size.length + 1) return undefined;

  // A unit in the nominative singular starts a quantity of its own: "hranoly 10x10, kubík a pol".
  const sizeUnit = listReadings(words[size.length]?.key ?? '').find(
    ({ noun, slots }) => noun?.unit && slots?.some((slot) => slot === 'gen.sg' || isPluralSlot(slot)),
  )?.noun?.unit;
  // A bulk unit is a size only before the word for its package: "2 x 12 t fúry".
  const isPackageNamed = hasReading(words[size.length + 1], ({ noun }) => noun?.category === 'unit');
  const sizeUnits = isPackageNamed ? [...PACKAGE_SIZE_UNITS, ...BULK_UNITS] : PACKAGE_SIZE_UNITS;
  if (!sizeUnit || !sizeUnits.includes(sizeUnit)) return undefined;

  const sizeToken = createToken(`po ${createNumberToken(size.value).text} ${sizeUnit}`, 'code');
  return {
    tokens: [createNumberToken(value), sizeToken, ...(isPackageNamed ? [] : [createToken('ks')])],
    length: length + size.length + 1 - attachedTokens.length,
  };
}

/** Writes a multiplier of several `words` as one: "4x", "4-krát" or "dvakrát". */
function joinMultiplier(value: number, words: Token[]): Token {
  if (!hasKey(words.at(-1), 'krat')) return createToken(`${value}x`, 'code');
  const numeral = words[0]?.role === 'number' ? undefined : MULTIPLICATIVE_NUMERALS[value - 1];
  return createToken(numeral ?? `${value}-krát`, 'adverb');
}

/** Matches a multiplier that is not the first number of a size such as "3 x 2,5". */
export function matchMultiplier(tokens: Token[], index: number): TokenMatch | undefined {
  const multiplier = parseMultiplier(tokens, index);
  if (!multiplier) return undefined;
  const { value, length } = multiplier;
  const nextTokens = tokens.slice(index + length, index + length + CONTEXT_WORD_COUNT);

  // In "natreli sme to dva krát, 10 litrov", the multiplier counts the coats.
  const countsCoats = sliceBefore(tokens, index, CONTEXT_WORD_COUNT).some((token) =>
    hasReading(token, ({ verb }) => verb?.verbClass === 'treat'),
  );
  const quantity = countsCoats
    ? undefined
    : (matchPackages(multiplier, nextTokens) ?? matchMultipliedQuantity(tokens, index, multiplier));
  if (quantity || length === 1) return quantity;

  const factor = matchNumber(nextTokens, 0);
  const precedesAmount =
    factor && hasReading(nextTokens[factor.length], ({ noun }) => noun?.unit !== undefined && noun.unit !== 'm');
  const isSize = factor !== undefined && !(countsCoats && precedesAmount);
  return isSize ? undefined : { tokens: [joinMultiplier(value, tokens.slice(index, index + length))], length };
}
