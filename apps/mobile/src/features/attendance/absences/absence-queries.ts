import {
  type Absence,
  addDays,
  type Day,
  type DayRange,
  getAttendanceScopeId,
  listAbsenceDays,
  MAX_ABSENCE_DAY_COUNT,
} from '@logbook/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRuntime } from '../../../data/runtime-context';
import { useLocalQuery } from '../../../data/use-local-query';
import { listRecords, type Local } from '../../../database/record-queries';
import type { Database } from '../../../database/tables';

/** Returns the absences that have a day in common with `range`; with `uid`, only those of that member. */
export async function listAbsences(
  database: Database,
  companyId: string,
  range: DayRange,
  uid?: string,
): Promise<Local<Absence>[]> {
  // The sort key of an absence is its last day.
  const absences = await listRecords(database, 'absence', {
    scopeId: getAttendanceScopeId(companyId),
    days: { from: range.from, to: addDays(range.to, MAX_ABSENCE_DAY_COUNT) },
    fields: { uid },
  });
  return absences.filter((absence) => absence.from <= range.to);
}

/** Returns the absences that count on `day`. */
export async function listDayAbsences(database: Database, companyId: string, day: Day): Promise<Local<Absence>[]> {
  const range = { from: day, to: day };
  const absences = await listAbsences(database, companyId, range);
  return absences.filter((absence) => listAbsenceDays(absence, range).length > 0);
}

export function useDayAbsences(day: Day): UseQueryResult<Absence[]> {
  const { companyId } = useRuntime();
  return useLocalQuery({
    key: ['dayAbsences', day],
    topics: ['absence'],
    read: (database) => listDayAbsences(database, companyId, day),
  });
}
