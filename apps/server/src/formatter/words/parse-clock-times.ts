import { listReadings } from '../dictionary/dictionary';
import { HOUR_ORDINALS } from '../lexicon/numerals';
import { joinKeys } from './nearby-words';
import { isUnitWord } from './possible-readings';
import { applyMatchers, type TokenMatch } from './replace-matches';
import { createToken, type Token } from './token';

const TIME_PREPOSITION = /^(?:o|od|do|okolo|po|pred|k|ku|medzi)$/;
const CORRECTED_HOUR = /\b(o|od|do|okolo) (?:pol )?\w+ej (?:, )?(?:teda|vlastne|pardon|nie)(?: ,)?$/;
const QUARTER_MINUTES = new Map(Object.entries({ 'stvrt na': 15, 'tristvrte na': 45 }));
const FIRST_MORNING_HOUR = 4;
const LAST_AFTERNOON_HOUR = 5;
/** A range that ends between 9.00 and 15.00 h starts in the morning: "od piatej do jednej". */
const EARLY_SHIFT_END = /^do (?:pol )?(?:obeda|deviatej|desiatej|jedenastej|dvanastej|jednej|druhej|tretej)/;

/** Decides between morning and afternoon from the adjacent words and from usual working hours. */
function isAfternoon(hour: number, wordsBefore: string, wordsAfter: string): boolean {
  const isMorning = /\bnoci \w+$/.test(wordsBefore) || (hour >= FIRST_MORNING_HOUR && /\brano \w+$/.test(wordsBefore));
  if (hour >= 12 || isMorning) return false;
  if (/^vecer\b/.test(wordsAfter) || /\b(?:vecer|popoludni) \w+$/.test(wordsBefore)) return true;
  const isEndOfWork = /\bdo$|konc|odis/.test(wordsBefore);
  if (isEndOfWork) return hour <= LAST_AFTERNOON_HOUR + 2;
  const isEarlyStart = hour >= FIRST_MORNING_HOUR && (/^rano\b/.test(wordsAfter) || EARLY_SHIFT_END.test(wordsAfter));
  if (hour === LAST_AFTERNOON_HOUR && /\bod$|(?:zaca|nastup)\w* (?:sme )?(?:uz )?o$/.test(wordsBefore)) return false;
  return hour <= LAST_AFTERNOON_HOUR && !isEarlyStart;
}

/** Returns whether the ordinal modifies `token`, as in "do druhej izby". */
function isModifiedNoun(preposition: string, token: Token | undefined): boolean {
  const cases = listReadings(preposition)[0]?.cases ?? [];
  return listReadings(token?.key ?? '').some(
    ({ noun, slots }) =>
      noun?.spoken.gender === 'feminine' &&
      ['general', 'part', 'parameter', 'unit'].includes(noun.category) &&
      cases.some(
        (grammaticalCase) =>
          (grammaticalCase === 'acc') === (preposition === 'na') && slots?.includes(`${grammaticalCase}.sg`),
      ),
  );
}

function findMinutes(tokens: Token[], index: number): number | undefined {
  const { role, value = 0 } = tokens[index] ?? {};
  const countsNoun = listReadings(tokens[index + 1]?.key ?? '').some(({ slots }) => slots?.includes('gen.pl'));
  return role === 'number' && value >= 10 && value < 60 && value % 5 === 0 && !countsNoun ? value : undefined;
}

function matchClockTime(tokens: Token[], start: number): TokenMatch | undefined {
  if (!/(?:ej|u|^pol)$/.test(tokens[start]?.key ?? '')) return undefined;
  // A corrected hour can omit its preposition: "o ôsmej, teda deviatej".
  const preposition = CORRECTED_HOUR.exec(joinKeys(tokens, start - 6, start))?.[1] ?? tokens[start - 1]?.key ?? '';
  const isAppointment = preposition === 'na' && /(?:u|pol)$/.test(tokens[start]?.key ?? '');
  const endsRange = preposition === 'a' && tokens[start - 3]?.key === 'medzi';
  if (!TIME_PREPOSITION.test(preposition) && !isAppointment && !endsRange) return undefined;

  const isHalf = tokens[start]?.key === 'pol';
  let end = start + (isHalf ? 2 : 1);
  const ordinal =
    HOUR_ORDINALS.indexOf(tokens[end - 1]?.key.replace(isAppointment ? /(?<!jedn)i?u$/ : /ou$/, 'ej') ?? '') + 1;
  if (ordinal === 0 || (!isHalf && isModifiedNoun(preposition, tokens[end]))) return undefined;

  const minutes = isHalf ? undefined : findMinutes(tokens, end);
  if (minutes !== undefined || /^hodin(?:e|y|ou)$/.test(tokens[end]?.key ?? '')) end++;

  const hour = isHalf ? ordinal - 1 : ordinal;
  const offset = isAfternoon(ordinal, joinKeys(tokens, start - 4, start), joinKeys(tokens, end, end + 3)) ? 12 : 0;
  const text = `${hour + offset}.${isHalf ? 30 : (minutes ?? '00')} h`;
  return { tokens: [createToken(text, 'clockTime')], length: end - start };
}

/** Matches an hour that is spoken as a cardinal at one end of a range: "od siedmej do dvoch". */
function matchCardinalHour(tokens: Token[], index: number): TokenMatch | undefined {
  const { key = '', value: hour } = tokens[index] ?? {};
  if (!hour || hour > 12 || !key.endsWith('ch')) return undefined;

  const [wordsBefore, wordsAfter] = [joinKeys(tokens, index - 4, index), joinKeys(tokens, index + 1, index + 4)];
  const endsRange = /\bod (?:pol )?(?:\w+(?:ej|ch)|rana|obeda) do$/.test(wordsBefore);
  const startsRange = /\bod$/.test(wordsBefore) && /^do \w+(?:ej|ch)\b/.test(wordsAfter);
  const countsNoun = listReadings(tokens[index + (startsRange ? 3 : 1)]?.key ?? '').some(({ slots }) =>
    slots?.includes('gen.pl'),
  );
  if (!(endsRange || startsRange) || countsNoun) return undefined;

  const offset = isAfternoon(hour, wordsBefore, wordsAfter) ? 12 : 0;
  return { tokens: [createToken(`${hour + offset}.00 h`, 'clockTime')], length: 1 };
}

/** Matches "štvrť na osem" and "trištvrte na osem". */
function matchQuarterHour(tokens: Token[], index: number): TokenMatch | undefined {
  const nextHour = tokens[index + 2]?.value;
  const minutes = nextHour && QUARTER_MINUTES.get(joinKeys(tokens, index, index + 2));
  if (!nextHour || !minutes) return undefined;
  const wordsBefore = joinKeys(tokens, index - 4, index);
  const wordsAfter = joinKeys(tokens, index + 3, index + 6);
  const offset = isAfternoon(nextHour, wordsBefore, wordsAfter) ? 12 : 0;
  return { tokens: [createToken(`${nextHour - 1 + offset}.${minutes} h`, 'clockTime')], length: 3 };
}

function matchDigitalTime(tokens: Token[], index: number): TokenMatch | undefined {
  const { role, text = '' } = tokens[index] ?? {};
  const hasHourWord = /^(?:h|hod\.?|hodine)$/.test(tokens[index + 1]?.key ?? '');
  const followsPreposition = TIME_PREPOSITION.test(tokens[index - 1]?.key ?? '');
  const hasTimeFormat = role === 'clockTime' || (/^[012]?\d\.[0-5]\d$/.test(text) && !isUnitWord(tokens[index + 1]));
  const isInRange =
    role === 'clockTime' && [tokens[index - 2], tokens[index + 2]].some((token) => token?.role === role);
  if (!hasTimeFormat || !(followsPreposition || hasHourWord || isInRange)) return undefined;
  return { tokens: [createToken(`${text.replace(':', '.')} h`, 'clockTime')], length: hasHourWord ? 2 : 1 };
}

/** Joins two times into one range with one symbol: "7.00 do 15.30 h", "12.00 a 14.00 h". */
function matchTimeRange(tokens: Token[], index: number): TokenMatch | undefined {
  const [start, separator, end] = tokens.slice(index, index + 3);
  if (start?.role !== 'clockTime' || end?.role !== 'clockTime' || !separator) return undefined;
  if (!/^(?:do|az?|[-–])$/.test(separator.key)) return undefined;

  const text = [start.text.replace(' h', ''), separator.text, end.text].join(separator.isAttached ? '' : ' ');
  return { tokens: [createToken(text, 'clockTime')], length: 3 };
}

/** Converts clock times to the form "8.30 h". */
export function parseClockTimes(spokenTokens: Token[]): Token[] {
  const tokens = applyMatchers(spokenTokens, [matchDigitalTime, matchClockTime, matchQuarterHour, matchCardinalHour]);
  return applyMatchers(tokens, [matchTimeRange]);
}
