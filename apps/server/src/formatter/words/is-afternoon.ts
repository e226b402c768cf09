import { splitWords } from '../lexicon/split-text';
import { hasPrefix } from '../morphology/affixes';
import { hasKey, hasRole } from '../phrases/constituent';
import { joinKeys } from './nearby-words';
import type { Token } from './token';

const LOOKBEHIND_COUNT = 4;
const LOOKAHEAD_COUNT = 3;
const FIRST_MORNING_HOUR = 4;
const LAST_AFTERNOON_HOUR = 5;
const LAST_WORKING_HOUR = 7;

/** A range that ends between 9.00 and 15.00 h starts in the morning: "od piatej do jednej". */
const EARLY_SHIFT_ENDS = splitWords('obeda deviatej desiatej jedenastej dvanastej jednej druhej tretej');
/** "od piatej", "začali sme už o piatej" */
const START_OF_WORK = /\bod$|(?:zaca|nastup)\w* (?:sme )?(?:uz )?o$/;
/** "do šiestej", "skončili sme o šiestej" */
const END_OF_WORK = /\bdo$|konc|odis/;
const PART_OF_DAY = /^(?:v noci|nadranom|rano|popoludni)\b/;

function isEarlyStart(wordsAfter: string): boolean {
  const rangeEnd = /^do (?:pol )?(\w+)/.exec(wordsAfter)?.[1];
  return /^rano\b/.test(wordsAfter) || hasPrefix(rangeEnd, EARLY_SHIFT_ENDS);
}

function isPhraseBoundary(token: Token | undefined): boolean {
  return !token || hasRole(token, 'comma', 'terminator') || hasKey(token, 'a', 'ale', 'lebo', 'pretoze');
}

/** Returns the part of the day after the hour, unless it can open the next clause: "do šiestej | ráno príde betón". */
function findOwnPartOfDay(tokens: Token[], start: number, end: number): string | undefined {
  const partOfDay = PART_OF_DAY.exec(joinKeys(tokens, end, end + LOOKAHEAD_COUNT))?.[0];
  if (!partOfDay) return undefined;
  const [wordBeforePreposition, wordAfter] = [tokens[start - 2], tokens[end + splitWords(partOfDay).length]];
  return isPhraseBoundary(wordBeforePreposition) || isPhraseBoundary(wordAfter) ? partOfDay : undefined;
}

/**
 * Returns whether `hour`, spoken in the tokens from `start` up to `end`, is after noon. The adjacent words decide, and
 * otherwise usual working hours.
 */
export function isAfternoon(hour: number, tokens: Token[], start: number, end: number): boolean {
  const wordsBefore = joinKeys(tokens, start - LOOKBEHIND_COUNT, start);
  const wordsAfter = joinKeys(tokens, end, end + LOOKAHEAD_COUNT);
  const wordBeforePreposition = /\b(\w+) \w+$/.exec(wordsBefore)?.[1] ?? '';
  const canBeMorning = hour >= FIRST_MORNING_HOUR;
  const partOfDay = findOwnPartOfDay(tokens, start, end);

  if (partOfDay === 'v noci' || wordBeforePreposition === 'noci') return hour > LAST_WORKING_HOUR && hour <= 12;
  if (hour >= 12) return false;
  if (partOfDay) return partOfDay === 'popoludni';
  if (canBeMorning && wordBeforePreposition === 'rano') return false;
  if (['vecer', 'popoludni'].includes(wordBeforePreposition) || /^vecer\b/.test(wordsAfter)) return true;

  if (END_OF_WORK.test(wordsBefore)) return hour <= LAST_WORKING_HOUR;
  if (hour === LAST_AFTERNOON_HOUR && START_OF_WORK.test(wordsBefore)) return false;
  if (canBeMorning && isEarlyStart(wordsAfter)) return false;
  return hour <= LAST_AFTERNOON_HOUR;
}
