import {
  addDays,
  type Day,
  type DayActivity,
  type DayRange,
  getAttendanceScopeId,
  getDayStatus,
  getProjectScopeId,
  groupBy,
  listDays,
  type Shift,
} from '@logbook/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { sql } from 'kysely';
import { useRuntime } from '../../../data/runtime-context';
import { useLocalQuery } from '../../../data/use-local-query';
import { selectField, selectRecords } from '../../../database/record-queries';
import type { Database } from '../../../database/tables';
import type { DayKey } from '../day-key';

const RECENT_DAY_COUNT = 7;
const WORKED_SHIFT_STATUSES: Shift['status'][] = ['open', 'closed', 'corrected'];

const dayExpression = sql<Day>`substr(sort_key, 1, 10)`.as('day');

/** Counts a project's records of `type` on each day of `days` that has one. Deleted entries are not counted. */
export async function countRecordsByDay(
  database: Database,
  type: 'logEntry' | 'daySignature' | 'photo',
  { projectId, days }: { projectId: string; days: DayRange },
): Promise<Map<Day, number>> {
  const countExpression =
    type === 'logEntry' ? sql<number>`sum(NOT ${selectField('isDeleted')})` : sql<number>`count(*)`;
  const rows = await selectRecords(database, type, { scopeId: getProjectScopeId(projectId), days })
    .select([dayExpression, countExpression.as('recordCount')])
    .groupBy('day')
    .execute();
  return new Map(rows.map(({ day, recordCount }) => [day, recordCount]));
}

/** A worked day has a shift that is not discarded. */
async function getWorkedDaysByProjectId(
  database: Database,
  companyId: string,
  days: DayRange,
): Promise<Map<string, DayKey[]>> {
  // With one status per query, SQLite reads only the index `shifts_by_status` and parses no record.
  const queries = WORKED_SHIFT_STATUSES.map((status) =>
    selectRecords(database, 'shift', { scopeId: getAttendanceScopeId(companyId), days, fields: { status } })
      .select([dayExpression, selectField('projectId').as('projectId')])
      .distinct()
      .execute(),
  );
  return groupBy((await Promise.all(queries)).flat(), (row) => row.projectId);
}

async function listDayActivities(
  database: Database,
  filter: { projectId: string; days: DayRange },
  workedDays: DayKey[] = [],
): Promise<DayActivity[]> {
  const entryCounts = await countRecordsByDay(database, 'logEntry', filter);
  const signatureCounts = await countRecordsByDay(database, 'daySignature', filter);
  return listDays(filter.days).map((day) => ({
    day,
    entryCount: entryCounts.get(day) ?? 0,
    isSigned: signatureCounts.has(day),
    hasShifts: workedDays.some((workedDay) => workedDay.day === day),
  }));
}

export async function listProjectActivities(
  database: Database,
  companyId: string,
  filter: { projectId: string; days: DayRange },
): Promise<DayActivity[]> {
  const workedDays = await getWorkedDaysByProjectId(database, companyId, filter.days);
  return listDayActivities(database, filter, workedDays.get(filter.projectId));
}

/** Returns one item for each of `days` at once, without activity until the query completes. */
export function useDayActivities(projectId: string, days: DayRange): DayActivity[] {
  const { companyId } = useRuntime();
  const { data: activities } = useLocalQuery({
    key: ['dayActivities', projectId, days],
    topics: ['logEntry', 'daySignature', 'shift'],
    read: (database) => listProjectActivities(database, companyId, { projectId, days }),
  });
  return activities ?? listDays(days).map((day) => ({ day, entryCount: 0, isSigned: false, hasShifts: false }));
}

export async function listRecentMissingDays(database: Database, companyId: string, today: Day): Promise<DayKey[]> {
  const days = { from: addDays(today, -RECENT_DAY_COUNT), to: today };
  const missingDays: DayKey[] = [];
  for (const [projectId, workedDays] of await getWorkedDaysByProjectId(database, companyId, days)) {
    for (const activity of await listDayActivities(database, { projectId, days }, workedDays)) {
      if (getDayStatus(activity, today) === 'missing') missingDays.push({ projectId, day: activity.day });
    }
  }
  return missingDays;
}

/** Returns the worked days of the last week that have no entry, oldest first within each project. */
export function useRecentMissingDays(today: Day): UseQueryResult<DayKey[]> {
  const { companyId } = useRuntime();
  return useLocalQuery({
    key: ['recentMissingDays', today],
    topics: ['logEntry', 'daySignature', 'shift'],
    read: (database) => listRecentMissingDays(database, companyId, today),
  });
}
