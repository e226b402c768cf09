import type { SyncPage, SyncRecord } from '@logbook/domain';
import { sql } from 'kysely';
import type { LocalWrite } from '../database/local-store';
import { getSortKey } from '../database/sort-keys';
import { rebuildRecord } from './rebuild-record';

/** Deletes the records and the cursor of a scope. The outbox and the drafts are kept. */
export async function deleteScope({ transaction, changedTopics }: LocalWrite, scopeId: string): Promise<void> {
  const scope = await transaction.deleteFrom('scopes').where('id', '=', scopeId).returning('id').executeTakeFirst();
  if (!scope) return;

  const deletedRows = await transaction
    .deleteFrom('records')
    .where('scopeId', '=', scopeId)
    .returning('type')
    .execute();
  for (const row of deletedRows) changedTopics.add(row.type);
}

/** Stores `records` as the server's versions. One statement per page keeps the work off the JavaScript thread. */
async function replaceRecords(write: LocalWrite, scopeId: string, records: SyncRecord[]): Promise<void> {
  const rows = records.flatMap(({ type, id, data }) => (data ? [[type, id, getSortKey(type, data), data]] : []));
  await sql`
    REPLACE INTO records (scope_id, type, id, sort_key, data)
    SELECT ${scopeId}, value ->> 0, value ->> 1, value ->> 2, value -> 3 FROM jsonb_each(${JSON.stringify(rows)})
  `.execute(write.transaction);

  for (const { type, id, data } of records) {
    write.changedTopics.add(type);
    if (!data) await write.transaction.deleteFrom('records').where('id', '=', id).where('type', '=', type).execute();
  }
}

/** Stores a page with its cursor, and applies the outbox's patches over the new server versions. */
export async function storePage(write: LocalWrite, scopeId: string, page: SyncPage): Promise<void> {
  if (page.isReset) await deleteScope(write, scopeId);
  await replaceRecords(write, scopeId, page.records);
  await write.transaction.replaceInto('scopes').values({ id: scopeId, cursor: page.cursor }).execute();

  const patchedRecords = await write.transaction
    .selectFrom('outboxPatches')
    .select(['type', 'id', 'scopeId'])
    .distinct()
    .where('scopeId', '=', scopeId)
    .execute();
  for (const key of patchedRecords) await rebuildRecord(write, key);
}
