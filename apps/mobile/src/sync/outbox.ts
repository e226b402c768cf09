import type { Command, ErrorCode, Instant } from '@logbook/domain';
import type { Selectable } from 'kysely';
import type { LocalWrite } from '../database/local-store';
import type { Database, OutboxTable } from '../database/tables';
import { rebuildRecord, type RecordKey, type RecordPatch } from './rebuild-record';

export type OutboxEntry = Command & Omit<Selectable<OutboxTable>, 'name' | 'input'>;

export type CommandWithPatches = Command & { patches: RecordPatch[] };

export type PatchedRecord = RecordKey & Pick<RecordPatch, 'operation'>;

/** After this many server errors, a pending entry is shown as failed and independent entries overtake it. */
const VISIBLE_FAILURE_COUNT = 3;

export function hasEntryFailed(entry: Pick<OutboxEntry, 'status' | 'failureCount'>): boolean {
  return entry.status === 'rejected' || entry.failureCount >= VISIBLE_FAILURE_COUNT;
}

/** Lists the entries with one of `statuses`, in sending order. */
export async function listOutboxEntries(
  database: Database,
  statuses: OutboxEntry['status'][],
  limit = Number.MAX_SAFE_INTEGER,
): Promise<OutboxEntry[]> {
  const query = database.selectFrom('outbox').selectAll().where('status', 'in', statuses).orderBy('position');
  const rows = await query.limit(limit).execute();
  return rows.map((row) => ({ ...row, input: JSON.parse(row.input) as unknown }) as OutboxEntry);
}

export async function insertOutboxEntry(
  write: LocalWrite,
  { name, input, patches }: CommandWithPatches,
  { idempotencyKey, recordedAt }: { idempotencyKey: string; recordedAt: Instant },
): Promise<void> {
  await write.transaction
    .insertInto('outbox')
    .values({ idempotencyKey, name, input: JSON.stringify(input), recordedAt, status: 'pending' })
    .execute();
  for (const patch of patches) {
    await write.transaction
      .insertInto('outboxPatches')
      .values({ ...patch, idempotencyKey, data: JSON.stringify(patch.data) })
      .execute();
    await rebuildRecord(write, patch);
  }
  write.changedTopics.add('outbox');
}

export function listPatchedRecords(database: Database, idempotencyKey: string): Promise<PatchedRecord[]> {
  return database
    .selectFrom('outboxPatches')
    .select(['type', 'id', 'scopeId', 'operation'])
    .where('idempotencyKey', '=', idempotencyKey)
    .execute();
}

/** Setting `rejected` rolls the entry's patches back, and setting `pending` applies them again. */
export async function updateOutboxStatus(
  write: LocalWrite,
  idempotencyKey: string,
  status: OutboxEntry['status'],
  errorCode: ErrorCode | null = null,
): Promise<void> {
  await write.transaction
    .updateTable('outbox')
    .set({ status, errorCode, failureCount: 0 })
    .where('idempotencyKey', '=', idempotencyKey)
    .execute();
  for (const key of await listPatchedRecords(write.transaction, idempotencyKey)) await rebuildRecord(write, key);
  write.changedTopics.add('outbox');
}

export async function incrementFailureCount(
  write: LocalWrite,
  idempotencyKey: string,
  errorCode: ErrorCode,
): Promise<void> {
  await write.transaction
    .updateTable('outbox')
    .set((expression) => ({ errorCode, failureCount: expression('failureCount', '+', 1) }))
    .where('idempotencyKey', '=', idempotencyKey)
    .execute();
  write.changedTopics.add('outbox');
}

export async function deleteOutboxEntry(write: LocalWrite, idempotencyKey: string): Promise<void> {
  const patchedRecords = await listPatchedRecords(write.transaction, idempotencyKey);
  await write.transaction.deleteFrom('outbox').where('idempotencyKey', '=', idempotencyKey).execute();
  for (const key of patchedRecords) await rebuildRecord(write, key);
  write.changedTopics.add('outbox');
}
