import { splitWords } from '../lexicon/split-text';
import { matchNumber, parseCardinal } from './match-number';
import { isUnitWord } from './possible-readings';
import type { TokenMatch } from './replace-matches';
import { createToken, type Token } from './token';

/** The sieve sizes, in millimetres, that bound the standard fractions of aggregate. */
const AGGREGATE_FRACTIONS = new Set(splitWords('0/2 0/4 0/8 0/16 0/22 0/32 0/63 4/8 8/16 11/22 16/22 16/32 32/63'));

/** The cross-sections of a cable's cores, in square millimetres. */
const CABLE_CROSS_SECTIONS = [0.75, 1.5, 2.5, 4, 6, 10, 16, 25];

/** Captures the letter of a grade and any strength that is written with it: "cé", "b20", "c20/25". */
const GRADE_START = /^([bc])(?:e|(\d\d?(?:\/\d\d)?))?$/;

function formatNumeral(token: Token | undefined): string {
  return token ? String(parseCardinal(token.key) ?? token.text) : '';
}

/** Matches a concrete grade that was spoken in parts: "cé dvadsaťpäť tridsať", "c20 lomeno 25", "bé dvadsať". */
function matchGrade(tokens: Token[], index: number): TokenMatch | undefined {
  const [, letter, attachedStrength] = GRADE_START.exec(tokens[index]?.key ?? '') ?? [];
  if (!letter) return undefined;
  const strength = attachedStrength ?? formatNumeral(tokens[index + 1]);
  if (!/^\d/.test(strength)) return undefined;

  const grade = letter.toUpperCase() + strength;
  const length = attachedStrength ? 1 : 2;
  const cubeOffset = tokens[index + length]?.key === 'lomeno' ? length + 1 : length;
  const cubeStrength = formatNumeral(tokens[index + cubeOffset]);
  const strengthGap = Number(cubeStrength) - Number(strength);
  const hasCubeStrength =
    letter === 'c' && strengthGap >= 2 && strengthGap <= 10 && !isUnitWord(tokens[index + cubeOffset + 1]);
  return hasCubeStrength
    ? { tokens: [createToken(`${grade}/${cubeStrength}`, 'code')], length: cubeOffset + 1 }
    : { tokens: [createToken(grade, 'code')], length };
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
