import { type Day, type DayRange, getProjectScopeId, type LogEntry, type Photo } from '@logbook/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { sql } from 'kysely';
import { useLocalQuery } from '../../data/use-local-query';
import { listRecords, type Local, selectRecords } from '../../database/record-queries';
import type { Database } from '../../database/tables';
import { listDayPhotos } from '../photos/photo-lists';
import { listDrafts } from './drafts/draft-table';
import type { LogDraft } from './drafts/log-draft';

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

export interface DayLog {
  /** Oldest first. */
  entries: Local<LogEntry>[];
  drafts: LogDraft[];
  /** Oldest first. */
  photos: Local<Photo>[];
}

async function getDayLog(database: Database, projectId: string, day: Day): Promise<DayLog> {
  const drafts = await listDrafts(database);
  return {
    entries: await listRecords(database, 'logEntry', {
      scopeId: getProjectScopeId(projectId),
      days: { from: day, to: day },
    }),
    photos: await listDayPhotos(database, projectId, day),
    drafts: drafts.filter(
      (draft) => draft.projectId === projectId && draft.day === day && draft.status !== 'recording',
    ),
  };
}

/** One query reads all lists, so that a confirmed draft turns into its entry in a single render. */
export function useDayLog(projectId: string, day: Day): UseQueryResult<DayLog> {
  return useLocalQuery({
    key: ['dayLog', projectId, day],
    topics: ['logEntry', 'logDraft', 'photo'],
    read: (database) => getDayLog(database, projectId, day),
    keepsPreviousResult: true,
  });
}
