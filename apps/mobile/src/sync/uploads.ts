import type { RecordType } from '@logbook/domain';
import type { Selectable } from 'kysely';
import type { LocalWrite } from '../database/local-store';
import type { Database, OutboxTable, UploadsTable } from '../database/tables';

export interface Upload extends Selectable<UploadsTable> {
  /** The status of the outbox entry that creates the file's record; `null` once that entry is gone. */
  creationStatus: OutboxTable['status'] | null;
}

/** Lists all uploads, oldest first. */
export function listUploads(database: Database): Promise<Upload[]> {
  return database
    .selectFrom('uploads')
    .selectAll()
    .select((builder) =>
      builder
        .selectFrom('outboxPatches')
        .innerJoin('outbox', 'outbox.idempotencyKey', 'outboxPatches.idempotencyKey')
        .select('outbox.status')
        .whereRef('outboxPatches.id', '=', 'uploads.id')
        .where('operation', '=', 'create')
        .as('creationStatus'),
    )
    .orderBy('queuedAt')
    .execute();
}

export function isUploadUnsent({ status }: Upload): boolean {
  return status === 'queued' || status === 'failed';
}

/** Returns whether any outbox entry, even a rejected one, refers to the record. */
export async function hasOutboxPatches(database: Database, type: RecordType, id: string): Promise<boolean> {
  const query = database.selectFrom('outboxPatches').select('id').where('id', '=', id).where('type', '=', type);
  return (await query.executeTakeFirst()) !== undefined;
}

export async function insertUpload(
  { transaction, changedTopics }: LocalWrite,
  upload: Pick<Upload, 'id' | 'kind' | 'url' | 'filePath' | 'mimeType' | 'queuedAt'>,
): Promise<void> {
  await transaction
    .insertInto('uploads')
    .values({ ...upload, status: 'queued' })
    .execute();
  changedTopics.add('upload');
}

/** Sets `status` and resets the failures, unless `changes` states them. With `expectedStatus`, it changes no other. */
export async function updateUpload(
  { transaction, changedTopics }: LocalWrite,
  id: string,
  changes: Pick<Upload, 'status'> & Partial<Pick<Upload, 'errorCode' | 'failureCount'>>,
  expectedStatus?: Upload['status'],
): Promise<void> {
  const query = transaction
    .updateTable('uploads')
    .set({ errorCode: null, failureCount: 0, ...changes })
    .where('id', '=', id);
  await (expectedStatus ? query.where('status', '=', expectedStatus) : query).execute();
  changedTopics.add('upload');
}

export async function deleteUpload({ transaction, changedTopics }: LocalWrite, id: string): Promise<void> {
  await transaction.deleteFrom('uploads').where('id', '=', id).execute();
  changedTopics.add('upload');
}

/** Queues the uploads that failed through a fault of the server. They keep `failureCount`, so each gets one attempt. */
export async function requeueServerFailures({ transaction, changedTopics }: LocalWrite): Promise<void> {
  const requeuedRows = await transaction
    .updateTable('uploads')
    .set({ status: 'queued' })
    .where('status', '=', 'failed')
    .where('errorCode', '=', 'internal_error')
    .returning('id')
    .execute();
  if (requeuedRows.length > 0) changedTopics.add('upload');
}
