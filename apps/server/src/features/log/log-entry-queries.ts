import type { DayRange, LogEntry, ProjectKey } from '@logbook/domain';
import type { SelectQueryBuilder } from 'kysely';
import { matchAny } from '../../database/match-any';
import type { Database, Tables } from '../../database/tables';
import type { WriteContext } from '../../database/write-context';

function selectLogEntries(database: Database, companyId: string): SelectQueryBuilder<Tables, 'logEntries', LogEntry> {
  return database
    .selectFrom('logEntries')
    .select(['id', 'revisionId', 'projectId', 'day', 'authorUid', 'status', 'createdAt', 'editedAt'])
    .select(['rawTranscript', 'formalText', 'materials', 'machines', 'weather', 'lat', 'lng', 'address', 'isOffSite'])
    .where('companyId', '=', companyId);
}

export function listLogEntriesByIds(database: Database, companyId: string, ids: string[]): Promise<LogEntry[]> {
  return selectLogEntries(database, companyId).where('id', '=', matchAny(ids)).execute();
}

/** Returns the entries of `project` in `range`, oldest first. */
export function listProjectLogEntries(database: Database, project: ProjectKey, range: DayRange): Promise<LogEntry[]> {
  return selectLogEntries(database, project.companyId)
    .where('projectId', '=', project.id)
    .where((builder) => builder.between('day', range.from, range.to))
    .orderBy('day')
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
}

export async function insertLogEntry(database: Database, companyId: string, entry: LogEntry): Promise<void> {
  await database
    .insertInto('logEntries')
    .values({ ...entry, companyId, materials: JSON.stringify(entry.materials) })
    .execute();
}

/** Appends the current content of `entry` to its history. */
export async function insertLogEntryRevision(context: WriteContext, entry: LogEntry): Promise<void> {
  const { database, caller, recordedAt, receivedAt } = context;
  const { formalText, materials, machines, weather } = entry;
  await database
    .insertInto('logEntryRevisions')
    .values({
      id: entry.revisionId,
      companyId: caller.companyId,
      logEntryId: entry.id,
      createdBy: caller.uid,
      content: { formalText, materials, machines, weather },
      recordedAt,
      receivedAt,
    })
    .execute();
}
