import {
  type AbsenceKind,
  calculateShiftTotals,
  type Day,
  type DayRange,
  getWeekRange,
  groupBy,
  intersectDayRanges,
  listAbsenceDays,
  type PremiumMinutes,
  type ShiftTotals,
  sumBy,
  sumPremiumMinutes,
} from '@logbook/domain';
import type { ReportShift, Timesheet } from './load-attendance-report';

export interface ReportTotals extends ShiftTotals {
  premiums: PremiumMinutes;
}

export function calculateReportTotals(shifts: ReportShift[]): ReportTotals {
  return { ...calculateShiftTotals(shifts), premiums: sumPremiumMinutes(shifts.map((shift) => shift.premiums)) };
}

/** Returns the totals of each week that has a shift. A week at an end of `range` covers only its days inside it. */
export function listWeekTotals({ shifts, range }: Timesheet): (DayRange & ReportTotals)[] {
  const shiftsByMonday = groupBy(shifts, (shift): Day => getWeekRange(shift.day).from);
  return [...shiftsByMonday].map(([monday, weekShifts]) => ({
    ...intersectDayRanges(getWeekRange(monday), range),
    ...calculateReportTotals(weekShifts),
  }));
}

export function countAbsenceDays({ absences, range }: Timesheet, kind: AbsenceKind): number {
  return sumBy(absences, (absence) => (absence.kind === kind ? listAbsenceDays(absence, range).length : 0));
}
