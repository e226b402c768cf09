import {
  type Absence,
  calculateShiftTotals,
  type Day,
  type DayRange,
  getMonthRange,
  listAbsenceDays,
  listDays,
  type Membership,
  type Shift,
  type ShiftTotals,
} from '@logbook/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRuntime } from '../../../data/runtime-context';
import { useLocalQuery } from '../../../data/use-local-query';
import type { Local } from '../../../database/record-queries';
import type { Database } from '../../../database/tables';
import { listAbsences } from '../absences/absence-queries';
import { listShifts } from '../shift-queries';

export interface CalendarDay extends ShiftTotals {
  day: Day;
  shifts: Local<Shift>[];
  absence: Absence | undefined;
}

export interface MemberMonth extends ShiftTotals {
  days: CalendarDay[];
  shifts: Shift[];
}

export async function getMemberMonth(
  database: Database,
  { companyId, uid }: Membership,
  range: DayRange,
): Promise<MemberMonth> {
  const shifts = await listShifts(database, companyId, range, uid);
  const absences = await listAbsences(database, companyId, range, uid);
  const days = listDays(range).map((day) => {
    const dayShifts = shifts.filter((shift) => shift.day === day);
    const absence = absences.find((candidate) => listAbsenceDays(candidate, { from: day, to: day }).length > 0);
    return { ...calculateShiftTotals(dayShifts), day, shifts: dayShifts, absence };
  });
  return { ...calculateShiftTotals(shifts), days, shifts };
}

/** Returns every day of the month that contains `dayInMonth`, with the entries of the member `uid`. */
export function useMemberMonth(uid: string, dayInMonth: Day): UseQueryResult<MemberMonth> {
  const { companyId } = useRuntime();
  const range = getMonthRange(dayInMonth);

  return useLocalQuery({
    key: ['memberMonth', uid, range.from],
    topics: ['shift', 'absence'],
    read: (database) => getMemberMonth(database, { companyId, uid }, range),
    keepsPreviousResult: true,
  });
}
