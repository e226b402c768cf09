import { MAX_BATCH_SIZE } from '@logbook/domain';
import type { Database } from '../database/tables';
import { listOutboxEntries, listPatchedRecords, type OutboxEntry, type PatchedRecord } from './outbox';

/** Returns the ids that the server accepts in a later command only once `entry` is committed. */
function listProvidedIds({ name, input }: OutboxEntry, patchedRecords: PatchedRecord[]): string[] {
  // Project details have the id of their project, which exists without them.
  const createdRecords = patchedRecords.filter(
    ({ operation, type }) => operation === 'create' && type !== 'projectDetails',
  );
  return [
    ...createdRecords.map(({ id }) => id),
    ...('revisionId' in input ? [input.revisionId] : []),
    ...(name === 'reopenProject' ? [input.id] : []),
  ];
}

/**
 * Lists the next batch of pending entries, without those of `skippedKeys` and their dependents. An entry depends on an
 * earlier one when both change the same record, or when it refers to an id that the earlier one provides.
 */
export async function listSendableEntries(database: Database, skippedKeys: string[]): Promise<OutboxEntry[]> {
  if (skippedKeys.length === 0) return listOutboxEntries(database, ['pending'], MAX_BATCH_SIZE);

  const sendableEntries: OutboxEntry[] = [];
  const blockedRecordKeys = new Set<string>();
  const missingIds: string[] = [];
  for (const entry of await listOutboxEntries(database, ['pending'])) {
    const patchedRecords = await listPatchedRecords(database, entry.idempotencyKey);
    const recordKeys = patchedRecords.map(({ type, id }) => `${type} ${id}`);
    const inputJson = JSON.stringify(entry.input);
    const isBlocked =
      skippedKeys.includes(entry.idempotencyKey) ||
      recordKeys.some((key) => blockedRecordKeys.has(key)) ||
      missingIds.some((id) => inputJson.includes(id));

    if (isBlocked) {
      recordKeys.forEach((key) => blockedRecordKeys.add(key));
      missingIds.push(...listProvidedIds(entry, patchedRecords));
    } else {
      sendableEntries.push(entry);
    }
    if (sendableEntries.length === MAX_BATCH_SIZE) break;
  }
  return sendableEntries;
}
