import { type Day, type DayRange, getProjectScopeId, type LogEntry } from '@logbook/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { sql } from 'kysely';
import { useLocalQuery } from '../../data/use-local-query';
import { listRecords, type Local, selectRecords } from '../../database/record-queries';
import type { Database } from '../../database/tables';

interface DayEntryCount {
  day: Day;
  entryCount: number;
}

/** Lists the days of `days` that have entries. */
function listDayEntryCounts(database: Database, projectId: string, days: DayRange): Promise<DayEntryCount[]> {
  return selectRecords(database, 'logEntry', { scopeId: getProjectScopeId(projectId), days })
    .select([sql<Day>`substr(sort_key, 1, 10)`.as('day'), sql<number>`count(*)`.as('entryCount')])
    .groupBy('day')
    .execute();
}

export function useDayEntryCounts(projectId: string, days: DayRange): UseQueryResult<DayEntryCount[]> {
  return useLocalQuery({
    key: ['dayEntryCounts', projectId, days],
    topics: ['logEntry'],
    read: (database) => listDayEntryCounts(database, projectId, days),
    keepsPreviousResult: true,
  });
}

/** Returns the entries of one day, oldest first. */
export function useDayEntries(projectId: string, day: Day): UseQueryResult<Local<LogEntry>[]> {
  return useLocalQuery({
    key: ['dayEntries', projectId, day],
    topics: ['logEntry'],
    read: (database) =>
      listRecords(database, 'logEntry', { scopeId: getProjectScopeId(projectId), days: { from: day, to: day } }),
    keepsPreviousResult: true,
  });
}
