import { type Day, type DayRange, intersectDayRanges, listDays } from '../time/day';
import { isWorkday } from './holidays';

export const ABSENCE_KINDS = ['leave', 'sickness', 'doctor', 'bad_weather'] as const;

export type AbsenceKind = (typeof ABSENCE_KINDS)[number];

/** Two absences of one member never share a day. An absence can share a day with a shift, as a doctor's visit does. */
export interface Absence extends DayRange {
  id: string;
  uid: string;
  kind: AbsenceKind;
  note: string | null;
  createdBy: string;
}

export const MAX_ABSENCE_DAY_COUNT = 366;

/**
 * Returns the days of `range` on which `absence` counts. Sickness counts every calendar day. The other kinds skip
 * weekends and holidays, unless the absence consists only of such days.
 */
export function listAbsenceDays(absence: DayRange & Pick<Absence, 'kind'>, range: DayRange): Day[] {
  const days = listDays(intersectDayRanges(absence, range));
  return absence.kind === 'sickness' || !listDays(absence).some(isWorkday) ? days : days.filter(isWorkday);
}

/** An absence has no project. It concerns `project` when its member is listed there or has one of `projectShifts`. */
export function filterProjectAbsences<Item extends Absence>(
  absences: Item[],
  project: { memberUids: string[] },
  projectShifts: { uid: string }[],
): Item[] {
  const uids = new Set([...project.memberUids, ...projectShifts.map((shift) => shift.uid)]);
  return absences.filter((absence) => uids.has(absence.uid));
}
