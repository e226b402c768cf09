import { hasKey } from '../phrases/constituent';
import { matchCardinalHour, matchOrdinalHour, matchQuarterHour, TIME_PREPOSITIONS } from './match-spoken-time';
import { isUnitWord } from './possible-readings';
import { applyMatchers, type TokenMatch } from './replace-matches';
import { createToken, type Token } from './token';

/** "8.30", which the tokenizer reads as a decimal number. */
const DOTTED_TIME = /^[012]?\d\.[0-5]\d$/;

function matchDigitalTime(tokens: Token[], index: number): TokenMatch | undefined {
  const { role, text = '' } = tokens[index] ?? {};
  const hasHourWord = hasKey(tokens[index + 1], 'h', 'hod', 'hodine');
  const followsPreposition = hasKey(tokens[index - 1], ...TIME_PREPOSITIONS);
  const hasTimeFormat = role === 'clockTime' || (DOTTED_TIME.test(text) && !isUnitWord(tokens[index + 1]));
  const isInRange =
    role === 'clockTime' && [tokens[index - 2], tokens[index + 2]].some((token) => token?.role === role);
  if (!hasTimeFormat || !(followsPreposition || hasHourWord || isInRange)) return undefined;
  return { tokens: [createToken(`${text.replace(':', '.')} h`, 'clockTime')], length: hasHourWord ? 2 : 1 };
}

/** Joins two times into one range with one symbol: "7.00 do 15.30 h", "12.00 a 14.00 h". */
function matchTimeRange(tokens: Token[], index: number): TokenMatch | undefined {
  const [start, separator, end] = tokens.slice(index, index + 3);
  if (start?.role !== 'clockTime' || end?.role !== 'clockTime' || !separator) return undefined;
  if (!hasKey(separator, 'do', 'a', 'az', '-', '–')) return undefined;

  const text = [start.text.replace(' h', ''), separator.text, end.text].join(separator.isAttached ? '' : ' ');
  return { tokens: [createToken(text, 'clockTime')], length: 3 };
}

/** Converts clock times to the form "8.30 h". */
export function parseClockTimes(spokenTokens: Token[]): Token[] {
  const tokens = applyMatchers(spokenTokens, [matchDigitalTime, matchOrdinalHour, matchQuarterHour, matchCardinalHour]);
  return applyMatchers(tokens, [matchTimeRange]);
}
