import { listReadings } from '../dictionary/dictionary';
import { hasNounCategory, isCountableProduct, isMaterial } from '../dictionary/noun-predicates';
import { METRE_SYMBOLS } from '../lexicon/units';
import { findStem } from '../morphology/affixes';
import { hasKey } from '../phrases/constituent';
import { matchPackageSize, matchSizeAdjective } from './counted-sizes';
import { matchDeliveryHour } from './match-delivery-hour';
import { matchGroupedNumber } from './match-grouped-number';
import { matchMultiplier } from './match-multiplier';
import { matchNumber } from './match-number';
import { MULTIPLICATION_KEYS } from './parse-multiplier';
import { hasReading } from './possible-readings';
import { applyMatchers, replaceMatches, type TokenMatch } from './replace-matches';
import { createToken, type Token } from './token';

/** A quick test that spares most transcripts `matchMultiplier`. */
const MULTIPLICATION_SIGN = /(?:^|\d)[x×]|krat/;

/** Returns whether the 2 or 3 at `index` counts the next word: "20 m, 2 kusy", "kábla 20 m, 3 zásuvky". */
function countsNextWord(tokens: Token[], index: number): boolean {
  const next = tokens[index + 1];
  const plural = listReadings(next?.key ?? '').find(({ slots }) => slots?.includes('nom.pl'));
  if (!plural?.noun) return hasKey(next, ...MULTIPLICATION_KEYS);
  if (hasNounCategory(plural.noun, 'unit', 'measure', 'time', 'person', 'machine')) return true;

  // A feminine plural is also the genitive that an area takes: "20 m 2 dlažby".
  const wordBeforeLength = tokens[index - 3];
  const followsMaterial = hasReading(wordBeforeLength, ({ noun }) => isMaterial(noun));
  return !plural.slots?.includes('gen.sg') || (followsMaterial && isCountableProduct(plural.noun));
}

/** Matches a unit whose exponent is a word of its own: "3 m 3". */
function matchSplitExponent(tokens: Token[], index: number): TokenMatch | undefined {
  const exponent = tokens[index + 1];
  if (tokens[index]?.key !== 'm' || !exponent || !hasKey(exponent, '2', '3', '²', '³')) return undefined;
  if (!matchNumber(tokens, index - 1) || countsNextWord(tokens, index + 1)) return undefined;
  return { tokens: [createToken(`m${exponent.key}`)], length: 2 };
}

/** Returns `undefined` also when `adjective` agrees with a later noun: "metrov štvorcového profilu". */
function findMetreSymbol(noun: Token | undefined, adjective: Token | undefined): string | undefined {
  if (!adjective || !hasKey(noun, 'meter', 'metra', 'metre', 'metrov', 'metroch')) return undefined;
  const endings = hasKey(noun, 'metra') ? ['eho', 'e', 'ych'] : ['y', 'e', 'ych'];
  return METRE_SYMBOLS.get(findStem(adjective.key, endings) ?? '');
}

/** Matches a unit of two words in either order: "metrov kubických", "kubických metrov". */
function matchTwoWordUnit(tokens: Token[], index: number): TokenMatch | undefined {
  const [first, second] = [tokens[index], tokens[index + 1]];
  const symbol = findMetreSymbol(first, second) ?? findMetreSymbol(second, first);
  return symbol ? { tokens: [createToken(symbol)], length: 2 } : undefined;
}

/** Joins the parts of a quantity that typists and speech recognisers split: "2 450", "m 3", "dva krát", "2 x 25 kg". */
export function joinQuantityWords(tokens: Token[]): Token[] {
  const tokensWithUnits = applyMatchers(tokens, [matchSplitExponent, matchTwoWordUnit]);
  const tokensWithSizes = applyMatchers(tokensWithUnits, [matchPackageSize, matchSizeAdjective]);
  const words = applyMatchers(tokensWithSizes, [matchDeliveryHour, matchGroupedNumber]);
  if (!words.some(({ key }) => MULTIPLICATION_SIGN.test(key))) return words;
  return replaceMatches(words, (index) => matchMultiplier(words, index));
}
