import { listReadings } from '../dictionary/dictionary';
import { guessAdjective } from '../dictionary/guess-reading';
import { normalizeWord } from '../dictionary/normalize-word';
import { INFLECTED_NUMERALS, SIZE_STEMS } from '../lexicon/numerals';
import { splitWords } from '../lexicon/split-text';
import { findStem, hasPrefix } from '../morphology/affixes';
import { parseCardinal } from './match-number';
import { hasReading } from './possible-readings';
import type { TokenMatch } from './replace-matches';
import { createToken, type Token } from './token';

export const INFLECTED_NUMERALS_BY_KEY = new Map(
  Object.entries(INFLECTED_NUMERALS).map(([text, value]) => [normalizeWord(text), { text, value }]),
);

const LENGTH_NOUN_SUFFIXES = splitWords('metrovka metrovku metrovky metrovke metrovkou metrovkami metroviek');
/** The normalized suffixes of a numeral noun ("dvanást-ka") and of its adjective ("dvanást-kový"). */
const SIZE_SUFFIXES = splitWords('ka ku ky ke kou kami kach ok iek kovy kova kove kovu koveho kovej kovych');
/** Nouns that start like "sto" or "tri" with such a suffix: "stoka", "triky". */
const FALSE_SIZE_STARTS = ['stok', 'trik'];

function parseSizeStem(stem: string): number | undefined {
  return parseCardinal(SIZE_STEMS.reduce((text, rewrite) => text.replace(...rewrite), stem));
}

/** Matches tens and units that are inflected separately: "dvadsiatimi šiestimi". */
export function matchInflectedCompound(tokens: Token[], index: number): TokenMatch | undefined {
  const [tens, units] = tokens.slice(index, index + 2).map(({ key }) => INFLECTED_NUMERALS_BY_KEY.get(key));
  if (!tens || !units || tens.value < 20 || units.value > 9) return undefined;
  return {
    tokens: [{ ...createToken(`${tens.text} ${units.text}`, 'number'), value: tens.value + units.value }],
    length: 2,
  };
}

/** Writes the numeral of "päťkilové" or "desaťlitrové" in digits. */
function parsePackageAdjective(token: Token): Token | undefined {
  const [, numeral = '', unitAdjective = ''] = /^(.+?)((?:kilov|litrov).+)$/.exec(token.text) ?? [];
  const packageSize = parseCardinal(normalizeWord(numeral));
  if (!packageSize) return undefined;

  const text = `${packageSize}-${unitAdjective}`;
  return { ...createToken(text), ...guessAdjective(text) };
}

/** Parses "metrovka" or "dvojmetrovka". */
function parseLengthNoun({ key }: Token): Token | undefined {
  const numeral = findStem(key, LENGTH_NOUN_SUFFIXES);
  if (numeral === undefined) return undefined;

  const lengthM = numeral === '' ? 1 : parseSizeStem(numeral);
  return lengthM ? createToken(`(${lengthM} m)`, 'code') : undefined;
}

/** Parses "dvanástka" or "dvanástkový". */
function parseSizeNoun(token: Token, previous: Token | undefined): Token | undefined {
  const stem = findStem(token.key, SIZE_SUFFIXES);
  if (!stem || hasPrefix(token.key, FALSE_SIZE_STARTS)) return undefined;

  // Without diacritics, "päťka" differs from the noun "pätka" only by the material before it.
  const followsProduct = hasReading(previous, ({ noun }) => noun?.category === 'product');
  const isNumeral = token.text.includes('ť') || (token.text === token.key && followsProduct);
  if (!isNumeral && listReadings(token.key).length > 0) return undefined;

  const value = parseSizeStem(stem);
  return value ? { ...token, role: 'size', value } : undefined;
}

/** Matches a numeral that stays a word: "traja", "dvoch", "dvanástka". */
export function matchInflectedNumeral(token: Token | undefined, previous?: Token): TokenMatch | undefined {
  if (!token) return undefined;
  const count = INFLECTED_NUMERALS_BY_KEY.get(token.key);
  if (count) return { tokens: [{ ...token, role: 'number', ...count }], length: 1 };

  const word = parsePackageAdjective(token) ?? parseLengthNoun(token) ?? parseSizeNoun(token, previous);
  return word && { tokens: [word], length: 1 };
}
