import type { UseQueryResult } from '@tanstack/react-query';
import type { Database } from '../database/tables';
import { hasEntryFailed, listOutboxEntries, type OutboxEntry } from '../sync/outbox';
import { isUploadUnsent, listUploads, type Upload } from '../sync/uploads';
import { useLocalQuery } from './use-local-query';

export type UnsentItem = { key: string; hasFailed: boolean } & (
  { type: 'command'; entry: OutboxEntry } | { type: 'upload'; upload: Upload }
);

/** A new photo is one item: its command until the server accepts that, and then its upload. */
async function listUnsentItems(database: Database): Promise<UnsentItem[]> {
  const entries = await listOutboxEntries(database, ['pending', 'rejected']);
  const uploads = (await listUploads(database)).filter(
    (upload) => isUploadUnsent(upload) && (upload.creationStatus === null || upload.creationStatus === 'accepted'),
  );
  return [
    ...entries.map((entry): UnsentItem => ({
      type: 'command',
      key: entry.idempotencyKey,
      hasFailed: hasEntryFailed(entry),
      entry,
    })),
    ...uploads.map((upload): UnsentItem => ({
      type: 'upload',
      key: upload.id,
      hasFailed: upload.status === 'failed',
      upload,
    })),
  ];
}

/** Returns the pending and the rejected outbox entries in sending order, and then the files that wait for upload. */
export function useUnsentItems(): UseQueryResult<UnsentItem[]> {
  return useLocalQuery({ key: ['unsentItems'], topics: ['outbox', 'upload'], read: listUnsentItems });
}

export function useHasFailedItems(): boolean {
  return useUnsentItems().data?.some((item) => item.hasFailed) ?? false;
}
