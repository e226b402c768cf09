import { formatNumber, normalizeText } from '@logbook/domain';
import { listReadings } from '../dictionary/dictionary';
import { INFLECTED_NUMERALS, SIZE_STEMS } from '../lexicon/numerals';
import { matchNumber, parseCardinal } from './match-number';
import { createToken, joinKeys, replaceMatches, type Token, type TokenMatch } from './token';

const QUARTER_HOUR = /^(?:stvrt|tristvrte) na$/;
const DIMENSION_SEPARATORS = new Map(Object.entries({ krat: 'x', x: 'x', na: 'x', '×': ' × ', lomeno: '/' }));
const INFLECTED_NUMERALS_BY_KEY = new Map(
  Object.entries(INFLECTED_NUMERALS).map(([text, value]) => [normalizeText(text), { text, value }]),
);

function createNumberToken(value: number, key = String(value)): Token {
  return { role: 'number', text: formatNumber(value, 'sk').replace(/\s/g, ''), key, value };
}

export function isUnitWord(token: Token | undefined): boolean {
  return listReadings(token?.key ?? '').some(({ noun }) => noun && ['unit', 'measure', 'time'].includes(noun.category));
}

/** Matches a unit that precedes its number: "kubík a pol", "meter dvadsať". */
function matchLeadingUnit(tokens: Token[], index: number, count = 1): TokenMatch | undefined {
  const unit = tokens[index];
  if (!unit || !isUnitWord(unit)) return undefined;
  if (joinKeys(tokens, index + 1, index + 3) === 'a pol' && !isUnitWord(tokens[index + 3])) {
    return { tokens: [createNumberToken(count + 0.5), unit], length: 3 };
  }

  const centimetres = /^met(?:er|re)$/.test(unit.key) ? parseCardinal(tokens[index + 1]?.key ?? '') : undefined;
  if (!centimetres || centimetres < 10 || centimetres > 99 || isUnitWord(tokens[index + 2])) return undefined;
  return { tokens: [createNumberToken(count + centimetres / 100), unit], length: 2 };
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
    return { tokens: [createToken(text, 'code')], length: first.length + 1 + second.length };
  }

  const [size] = matchInflectedNumeral(tokens[end])?.tokens ?? [];
  if (first.value === 100 && size?.role === 'size' && size.value && !isWrittenInDigits) {
    return {
      tokens: [{ ...size, text: firstToken.text + size.text, value: first.value + size.value }],
      length: first.length + 1,
    };
  }

  const upperBound = !isWrittenInDigits && first.value < 10 ? matchNumber(tokens, end) : undefined;
  if (upperBound?.value === first.value + 1) return { tokens: [number, createToken('až')], length: first.length };

  const unitMatch = matchLeadingUnit(tokens, end, first.value);
  return { tokens: unitMatch?.tokens ?? [number], length: first.length + (unitMatch?.length ?? 0) };
}

/** Matches a numeral that stays a word: "traja", "dvoch", "dvanástka". */
function matchInflectedNumeral(token: Token | undefined): TokenMatch | undefined {
  if (!token) return undefined;
  const count = INFLECTED_NUMERALS_BY_KEY.get(token.key);
  if (count) return { tokens: [{ ...token, role: 'number', ...count }], length: 1 };

  const [, numeral = '', unitAdjective = ''] = /^(.+?)((?:kilov|litrov).+)$/.exec(token.text) ?? [];
  const packageSize = parseCardinal(normalizeText(numeral));
  if (packageSize) return { tokens: [createToken(`${packageSize}-${unitAdjective}`, 'code')], length: 1 };

  const stem = /^(.+)k(?:[auye]|ou|ami)$/.exec(token.key)?.[1];
  const isLexiconWord = listReadings(token.key).length > 0 && !token.text.includes('ť'); // "pätka", unlike "päťka"
  const size =
    stem && !isLexiconWord && parseCardinal(SIZE_STEMS.reduce((text, rewrite) => text.replace(...rewrite), stem));
  return size ? { tokens: [{ ...token, role: 'size', value: size }], length: 1 } : undefined;
}

/** Matches a concrete grade that was spoken in parts: "cé dvadsaťpäť tridsať", "c 25/30", "bé dvadsať". */
function matchGrade(tokens: Token[], index: number): TokenMatch | undefined {
  const key = tokens[index]?.key ?? '';
  if (/^[bc]\d\d?(?:\/\d\d)?$/.test(key)) return { tokens: [createToken(key.toUpperCase(), 'code')], length: 1 };
  if (!/^[bc]e?$/.test(key)) return undefined;

  const [strength, cubeStrength] = tokens
    .slice(index + 1, index + 3)
    .map((token) => String(parseCardinal(token.key) ?? token.text));
  if (!/^\d/.test(strength ?? '')) return undefined;
  const strengthGap = Number(cubeStrength) - Number(strength);
  const strengths =
    key.startsWith('c') && strengthGap >= 2 && strengthGap <= 10 ? [strength, cubeStrength] : [strength];
  return {
    tokens: [createToken(key.charAt(0).toUpperCase() + strengths.join('/'), 'code')],
    length: 1 + strengths.length,
  };
}

/** Converts number words to `number`, `size` and dimension tokens. */
export function parseNumbers(tokens: Token[]): Token[] {
  return replaceMatches(
    tokens,
    (index) =>
      matchGrade(tokens, index) ??
      matchNumeral(tokens, index) ??
      matchLeadingUnit(tokens, index) ??
      matchInflectedNumeral(tokens[index]),
  );
}
