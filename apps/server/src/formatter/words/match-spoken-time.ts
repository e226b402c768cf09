import { listReadings } from '../dictionary/dictionary';
import { hasNounCategory } from '../dictionary/noun-predicates';
import { HOUR_ORDINALS } from '../lexicon/numerals';
import { splitWords } from '../lexicon/split-text';
import { hasSuffix } from '../morphology/affixes';
import type { GrammaticalCase } from '../morphology/grammar';
import { hasKey } from '../phrases/constituent';
import { isAfternoon } from './is-afternoon';
import { joinKeys } from './nearby-words';
import { canBeGenitivePlural, hasReading } from './possible-readings';
import type { TokenMatch } from './replace-matches';
import { createToken, type Token } from './token';

export const TIME_PREPOSITIONS = splitWords('o od do okolo po pred k ku medzi');

/** Captures the preposition of an hour and the word after it: "o pol ôsmej , teda". */
const RETRACTED_HOUR = /\b(o|od|do|okolo) (?:pol )?\w+ej (?:, )?(\w+)(?: ,)?$/;
const RETRACTING_KEYS = ['teda', 'vlastne', 'pardon', 'nie'];
const MAX_RETRACTION_LENGTH = 6;
/** "od pol siedmej do" */
const RANGE_START = /\bod (?:pol )?(?:\w+(?:ej|ch)|rana|obeda) do$/;
const MAX_RANGE_START_LENGTH = 4;
/** "do tretej", "do troch" */
const RANGE_END = /^do \w+(?:ej|ch)\b/;
const QUARTER_MINUTES = new Map(Object.entries({ 'stvrt na': 15, 'tristvrte na': 45 }));

function createTimeToken(hour: number, minutes: number, isPm: boolean): Token {
  return createToken(`${isPm ? hour + 12 : hour}.${String(minutes).padStart(2, '0')} h`, 'clockTime');
}

/** Returns whether the ordinal after `preposition` modifies `token`, as in "do druhej izby". */
function isModifiedNoun(preposition: string, token: Token | undefined): boolean {
  // An hour is in the accusative only after "na".
  const governedCases = listReadings(preposition)[0]?.cases ?? [];
  const cases: GrammaticalCase[] = preposition === 'na' ? ['acc'] : governedCases.filter((name) => name !== 'acc');
  return hasReading(token, ({ noun, slots = [] }) => {
    const isFeminineInanimate =
      noun?.spoken.gender === 'feminine' && hasNounCategory(noun, 'general', 'part', 'parameter', 'unit');
    return isFeminineInanimate && cases.some((grammaticalCase) => slots.includes(`${grammaticalCase}.sg`));
  });
}

function findMinutes(tokens: Token[], index: number): number | undefined {
  const { role, value = 0 } = tokens[index] ?? {};
  if (role !== 'number' || canBeGenitivePlural(tokens[index + 1])) return undefined;
  return value >= 10 && value < 60 && value % 5 === 0 ? value : undefined;
}

/** Returns the word that governs the hour at `index`. A corrected hour can omit its own: "o ôsmej, teda deviatej". */
function getGoverningKey(tokens: Token[], index: number): string {
  const [, preposition = '', marker = ''] =
    RETRACTED_HOUR.exec(joinKeys(tokens, index - MAX_RETRACTION_LENGTH, index)) ?? [];
  return RETRACTING_KEYS.includes(marker) ? preposition : (tokens[index - 1]?.key ?? '');
}

/** Returns the hour of "ôsmej" or "ôsmou", or of the accusative "ôsmu" when `isAppointment`. */
function parseOrdinal(key: string, isAppointment: boolean): number | undefined {
  const index = HOUR_ORDINALS.indexOf(key.replace(isAppointment ? /(?<!jedn)i?u$/ : /ou$/, 'ej'));
  return index < 0 ? undefined : index + 1;
}

/** Matches an hour that is spoken as an ordinal: "o ôsmej tridsať", "do pol tretej", "na siedmu". */
export function matchOrdinalHour(tokens: Token[], start: number): TokenMatch | undefined {
  const key = tokens[start]?.key ?? '';
  const isHalf = key === 'pol';
  if (!isHalf && !hasSuffix(key, ['ej', 'u'])) return undefined;

  const governor = getGoverningKey(tokens, start);
  const isAppointment = governor === 'na' && (isHalf || key.endsWith('u'));
  const endsRange = governor === 'a' && tokens[start - 3]?.key === 'medzi';
  if (!TIME_PREPOSITIONS.includes(governor) && !isAppointment && !endsRange) return undefined;

  const ordinalIndex = isHalf ? start + 1 : start;
  const ordinal = parseOrdinal(tokens[ordinalIndex]?.key ?? '', isAppointment);
  const next = tokens[ordinalIndex + 1];
  if (!ordinal || (!isHalf && isModifiedNoun(governor, next))) return undefined;

  const minutes = isHalf ? undefined : findMinutes(tokens, ordinalIndex + 1);
  const includesNext = minutes !== undefined || hasKey(next, 'hodine', 'hodiny', 'hodinou');
  const end = ordinalIndex + (includesNext ? 2 : 1);
  const isPm = isAfternoon(ordinal, tokens, start, end);
  const time = isHalf ? createTimeToken(ordinal - 1, 30, isPm) : createTimeToken(ordinal, minutes ?? 0, isPm);
  return { tokens: [time], length: end - start };
}

/** Matches an hour that is spoken as a cardinal at one end of a range: "od siedmej do dvoch". */
export function matchCardinalHour(tokens: Token[], index: number): TokenMatch | undefined {
  const { key = '', value: hour } = tokens[index] ?? {};
  if (!hour || hour > 12 || !key.endsWith('ch')) return undefined;

  const wordsBefore = joinKeys(tokens, index - MAX_RANGE_START_LENGTH, index);
  const endsRange = RANGE_START.test(wordsBefore);
  const startsRange = /\bod$/.test(wordsBefore) && RANGE_END.test(joinKeys(tokens, index + 1, index + 3));
  const wordAfterRange = tokens[index + (startsRange ? 3 : 1)];
  if (!(endsRange || startsRange) || canBeGenitivePlural(wordAfterRange)) return undefined;

  return { tokens: [createTimeToken(hour, 0, isAfternoon(hour, tokens, index, index + 1))], length: 1 };
}

/** Returns the minutes of "štvrť na" or "trištvrte na" at `index`. */
export function findQuarterMinutes(tokens: Token[], index: number): number | undefined {
  return QUARTER_MINUTES.get(joinKeys(tokens, index, index + 2));
}

/** Matches "štvrť na osem" and "trištvrte na osem". */
export function matchQuarterHour(tokens: Token[], index: number): TokenMatch | undefined {
  const nextHour = tokens[index + 2]?.value;
  const minutes = nextHour && findQuarterMinutes(tokens, index);
  if (!nextHour || !minutes) return undefined;

  const length = 3;
  return {
    tokens: [createTimeToken(nextHour - 1, minutes, isAfternoon(nextHour, tokens, index, index + length))],
    length,
  };
}
