import Joi from 'joi';
import { createTextSchema, idSchema, instantSchema } from '../api/field-schemas';
import type { Shift } from '../attendance/shift';
import { isShiftUnresolved } from '../attendance/shift-flags';
import { groupBy } from '../collections/group-by';
import { sumBy } from '../collections/sum-by';
import { displayNameSchema, type Member, ROLES } from '../members/member';
import { formatTime } from '../text/format-date';
import type { Language } from '../text/language';
import { compareText, normalizeText } from '../text/search';
import type { Instant } from '../time/local-time';
import type { LogEntry } from './log-entry';
import { omitDeletedEntries } from './log-revision';
import { type Weather, weatherSchema } from './weather';

export interface CrewMember extends Pick<Member, 'uid' | 'displayName' | 'role' | 'trade'> {
  workedMin: number;
  /** Why one of the member's shifts is missing from `workedMin`. */
  exclusionReason: 'unresolved' | 'open' | null;
}

export interface DayAttendance {
  firstInAt: Instant | null;
  /** `null` while a shift is open. */
  lastOutAt: Instant | null;
  crew: CrewMember[];
}

/** It holds names as well as ids, because a signature stores it and must outlive a renaming. */
export interface DaySummary extends DayAttendance {
  /** Oldest first. */
  weatherReadings: Weather[];
}

export const MAX_DAY_ITEM_COUNT = 2000;

const SINCE_BY_LANGUAGE: Record<Language, string> = { sk: 'od', en: 'since' };

const crewMemberSchema = Joi.object<CrewMember, true>({
  uid: idSchema,
  displayName: displayNameSchema,
  role: Joi.string().valid(...ROLES),
  trade: createTextSchema(120).allow(null),
  workedMin: Joi.number().integer().min(0),
  exclusionReason: Joi.string().valid('unresolved', 'open', null),
});

export const daySummarySchema = Joi.object<DaySummary, true>({
  firstInAt: instantSchema.allow(null),
  lastOutAt: instantSchema.allow(null),
  crew: Joi.array().items(crewMemberSchema.optional()).max(MAX_DAY_ITEM_COUNT),
  weatherReadings: Joi.array().items(weatherSchema.optional()).max(MAX_DAY_ITEM_COUNT),
});

function findExclusionReason(shifts: Shift[]): CrewMember['exclusionReason'] {
  if (shifts.some(isShiftUnresolved)) return 'unresolved';
  return shifts.some((shift) => shift.status === 'open') ? 'open' : null;
}

/** Returns the members who have one of `shifts`, by descending role and then by name. */
function listCrew(members: Member[], shifts: Shift[]): CrewMember[] {
  const shiftsByUid = groupBy(shifts, (shift) => shift.uid);
  const crew = members.flatMap(({ uid, displayName, role, trade }) => {
    const memberShifts = shiftsByUid.get(uid);
    if (!memberShifts) return [];
    const workedMin = sumBy(memberShifts, (shift) => shift.workedMin);
    return { uid, displayName, role, trade, workedMin, exclusionReason: findExclusionReason(memberShifts) };
  });
  return crew.sort(
    (left, right) =>
      ROLES.indexOf(right.role) - ROLES.indexOf(left.role) || compareText(left.displayName, right.displayName),
  );
}

/** `entries` and `shifts` are those of one project and day. */
export function calculateDaySummary(entries: LogEntry[], shifts: Shift[], members: Member[]): DaySummary {
  const keptShifts = shifts.filter((shift) => shift.status !== 'discarded');
  const validShifts = keptShifts.filter((shift) => !isShiftUnresolved(shift));
  const inTimes = validShifts.map((shift) => shift.inAt).sort();
  const outTimes = validShifts.flatMap((shift) => shift.outAt ?? []).sort();
  return {
    firstInAt: inTimes[0] ?? null,
    lastOutAt: outTimes.length === inTimes.length ? (outTimes.at(-1) ?? null) : null,
    crew: listCrew(members, keptShifts),
    weatherReadings: omitDeletedEntries(entries).flatMap((entry) => entry.weather ?? []),
  };
}

/** Returns the largest trade first and the members without a trade last. Case and diacritics are ignored. */
export function countCrewByTrade(crew: CrewMember[]): { trade: string | null; memberCount: number }[] {
  return [...groupBy(crew, (member) => normalizeText(member.trade ?? '')).values()]
    .map((group) => ({ trade: group[0].trade, memberCount: group.length }))
    .sort((left, right) => Number(!left.trade) - Number(!right.trade) || right.memberCount - left.memberCount);
}

export function sumCrewMinutes(crew: CrewMember[]): number {
  return sumBy(crew, (member) => member.workedMin);
}

/** Formats `6:45 – 15:45`, or `od 6:45` while a shift is open. Returns `null` without a shift. */
export function formatWorkingHours({ firstInAt, lastOutAt }: DayAttendance, language: Language): string | null {
  if (firstInAt === null) return null;
  if (lastOutAt === null) return `${SINCE_BY_LANGUAGE[language]} ${formatTime(firstInAt)}`;
  return `${formatTime(firstInAt)} – ${formatTime(lastOutAt)}`;
}
