import { listReadings } from '../dictionary/dictionary';
import { guessAdjective } from '../dictionary/guess-reading';
import { normalizeWord } from '../dictionary/normalize-word';
import { INFLECTED_NUMERALS, SIZE_STEMS } from '../lexicon/numerals';
import { parseCardinal } from './match-number';
import type { TokenMatch } from './replace-matches';
import { createToken, type Token } from './token';

export const INFLECTED_NUMERALS_BY_KEY = new Map(
  Object.entries(INFLECTED_NUMERALS).map(([text, value]) => [normalizeWord(text), { text, value }]),
);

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

/** Matches a numeral that stays a word: "traja", "dvoch", "dvanástka". */
export function matchInflectedNumeral(token: Token | undefined, previous?: Token): TokenMatch | undefined {
  if (!token) return undefined;
  const count = INFLECTED_NUMERALS_BY_KEY.get(token.key);
  if (count) return { tokens: [{ ...token, role: 'number', ...count }], length: 1 };

  const [, numeral = '', unitAdjective = ''] = /^(.+?)((?:kilov|litrov).+)$/.exec(token.text) ?? [];
  const packageSize = parseCardinal(normalizeWord(numeral));
  if (packageSize) {
    const text = `${packageSize}-${unitAdjective}`;
    return { tokens: [{ ...createToken(text), ...guessAdjective(text) }], length: 1 };
  }

  const lengthNumeral = /^(.*)metrov(?:k(?:[auye]|ou|ami)|iek)$/.exec(token.key)?.[1];
  const lengthM = lengthNumeral === '' ? 1 : lengthNumeral && parseSizeStem(lengthNumeral);
  if (lengthM) return { tokens: [createToken(`(${lengthM} m)`, 'code')], length: 1 };

  const stem = /^(?!stok|trik)(.+?)(?:k(?:[auye]|ou|ami|ach|ov(?:[yaeu]|eho|ej|ych))|ok|iek)$/.exec(token.key)?.[1];
  if (!stem) return undefined;
  // Without diacritics, "päťka" differs from the noun "pätka" only by the material before it.
  const followsMaterial = listReadings(previous?.key ?? '').some(({ noun }) => noun?.category === 'product');
  const isNumeral = token.text.includes('ť') || (token.text === token.key && followsMaterial);
  const isLexiconWord = !isNumeral && listReadings(token.key).length > 0;
  const size = !isLexiconWord && parseSizeStem(stem);
  return size ? { tokens: [{ ...token, role: 'size', value: size }], length: 1 } : undefined;
}
