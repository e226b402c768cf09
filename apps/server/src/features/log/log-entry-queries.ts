import { type DayRange, getCurrentRevision, type LogEntry, type LogRevision, type ProjectKey } from '@logbook/domain';
import { type SelectQueryBuilder, sql } from 'kysely';
import { matchAny } from '../../database/match-any';
import type { Database, Tables } from '../../database/tables';
import type { WriteContext } from '../../database/write-context';

const earlierRevisionsExpression = sql<LogRevision[]>`(
  select coalesce(jsonb_agg(content order by receipt_index), '[]') from log_entry_revisions
  where log_entries.edited_at is not null and log_entry_id = log_entries.id and id <> log_entries.revision_id
)`;

function selectLogEntries(database: Database, companyId: string): SelectQueryBuilder<Tables, 'logEntries', LogEntry> {
  return database
    .selectFrom('logEntries')
    .select(['id', 'revisionId', 'projectId', 'day', 'authorUid', 'status', 'createdAt', 'editedAt'])
    .select(['rawTranscript', 'formalText', 'materials', 'machines', 'weather', 'lat', 'lng', 'address', 'isOffSite'])
    .select(['visitor', 'editedBy', 'isDeleted', earlierRevisionsExpression.as('earlierRevisions')])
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

export async function insertLogEntry(
  database: Database,
  companyId: string,
  { earlierRevisions, ...entry }: LogEntry,
): Promise<void> {
  await database
    .insertInto('logEntries')
    .values({ ...entry, companyId, materials: JSON.stringify(entry.materials) })
    .execute();
}

export async function updateCurrentRevision(database: Database, companyId: string, entry: LogEntry): Promise<void> {
  await database
    .updateTable('logEntries')
    .set({ ...getCurrentRevision(entry), materials: JSON.stringify(entry.materials) })
    .where('companyId', '=', companyId)
    .where('id', '=', entry.id)
    .execute();
}

/** Appends the current content of `entry` to its history. */
export async function insertLogEntryRevision(context: WriteContext, entry: LogEntry): Promise<void> {
  const { database, caller, recordedAt, receivedAt } = context;
  await database
    .insertInto('logEntryRevisions')
    .values({
      id: entry.revisionId,
      companyId: caller.companyId,
      logEntryId: entry.id,
      createdBy: caller.uid,
      content: getCurrentRevision(entry),
      recordedAt,
      receivedAt,
    })
    .execute();
}
