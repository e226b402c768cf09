import { splitWords } from '../dictionary/parse-entries';
import { isUnitWord, matchNumber, parseCardinal } from './match-number';
import { createToken, type Token, type TokenMatch } from './token';

/** The sieve sizes, in millimetres, that bound the standard fractions of aggregate. */
const AGGREGATE_FRACTIONS = new Set(splitWords('0/2 0/4 0/8 0/16 0/22 0/32 0/63 4/8 8/16 11/22 16/22 16/32 32/63'));

/** The cross-sections of a cable's cores, in square millimetres. */
const CABLE_CROSS_SECTIONS = [0.75, 1.5, 2.5, 4, 6, 10, 16, 25];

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

/** Matches a fraction of aggregate: "štyri osem". */
function matchFraction(tokens: Token[], index: number): TokenMatch | undefined {
  const text = tokens
    .slice(index, index + 2)
    .map(({ key, value }) => value ?? parseCardinal(key))
    .join('/');
  const isFraction = AGGREGATE_FRACTIONS.has(text) && !isUnitWord(tokens[index + 2]);
  return isFraction ? { tokens: [createToken(text, 'code')], length: 2 } : undefined;
}

/** Matches a cable whose core count is one word with "krát": "trikrát dva a pol". */
function matchCable(tokens: Token[], index: number): TokenMatch | undefined {
  const numeral = /^(.+)krat$/.exec(tokens[index]?.key ?? '')?.[1];
  const coreCount = numeral && parseCardinal(numeral);
  const section = coreCount ? matchNumber(tokens, index + 1) : undefined;
  if (!section || !CABLE_CROSS_SECTIONS.includes(section.value)) return undefined;
  const length = 1 + section.length;
  const text = `${coreCount}x${String(section.value).replace('.', ',')}`;
  return isUnitWord(tokens[index + length]) ? undefined : { tokens: [createToken(text, 'code')], length };
}

/** Matches the numbers that specify a product instead of counting it. */
export function matchProductCode(tokens: Token[], index: number): TokenMatch | undefined {
  return matchGrade(tokens, index) ?? matchFraction(tokens, index) ?? matchCable(tokens, index);
}
