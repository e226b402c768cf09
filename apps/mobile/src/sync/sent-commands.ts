import {
  addMinutes,
  attendanceCommands,
  getProjectScopeId,
  type Instant,
  LAST_RECEIPT_HEADER,
  listPermittedCommands,
  toolCommands,
} from '@logbook/domain';
import type { LocalWrite } from '../database/local-store';
import { findRecord } from '../database/record-queries';
import type { Database } from '../database/tables';
import { deleteOutboxEntry, listOutboxEntries, type OutboxEntry } from './outbox';

/** A restore from a backup of at most this age loses no command. */
const RETENTION_MIN = 14 * 24 * 60;

const COMMAND_COLUMNS = ['position', 'idempotencyKey', 'name', 'input', 'recordedAt'] as const;

/** Returns the header with which the server detects that a restore has lost this phone's latest accepted command. */
export async function getReceiptHeaders(database: Database): Promise<Record<string, string>> {
  const receipt = await database.selectFrom('lastReceipt').select('idempotencyKey').executeTakeFirst();
  return receipt ? { [LAST_RECEIPT_HEADER]: receipt.idempotencyKey } : {};
}

export async function upsertLastReceipt({ transaction }: LocalWrite, idempotencyKey: string): Promise<void> {
  await transaction.replaceInto('lastReceipt').values({ id: 1, idempotencyKey }).execute();
}

/** Returns `null` for a command whose content stays readable without access to a project. */
function findProjectScopeId({ name, input }: OutboxEntry): string | null {
  if (name in attendanceCommands || name in toolCommands) return null;
  return 'projectId' in input && input.projectId ? getProjectScopeId(input.projectId) : null;
}

/** Moves the accepted entries from the outbox to `sentCommands`, which removes their patches. */
export async function archiveAcceptedEntries(write: LocalWrite, archivedAt: Instant): Promise<void> {
  for (const entry of await listOutboxEntries(write.transaction, ['accepted'])) {
    const { position, idempotencyKey, name, recordedAt } = entry;
    const input = JSON.stringify(entry.input);
    await write.transaction
      .insertInto('sentCommands')
      .values({ position, idempotencyKey, name, input, recordedAt, archivedAt, scopeId: findProjectScopeId(entry) })
      .execute();
    await deleteOutboxEntry(write, idempotencyKey);
  }
}

/** Deletes the expired commands, and those whose content member `uid` may no longer read. */
export async function pruneSentCommands({ transaction }: LocalWrite, uid: string, now: Instant): Promise<void> {
  const member = await findRecord(transaction, 'member', uid);
  await transaction
    .deleteFrom('sentCommands')
    .where((builder) =>
      builder.or([
        builder('archivedAt', '<', addMinutes(now, -RETENTION_MIN)),
        builder('name', 'not in', member ? listPermittedCommands(member) : []),
        builder('scopeId', 'not in', builder.selectFrom('scopes').select('id')),
      ]),
    )
    .execute();
}

/**
 * Queues every acknowledged command again at its original position, ahead of the unsent work that depends on it. The
 * server skips those that its backup contains, because an idempotency key is committed together with its command.
 */
export async function requeueSentCommands({ transaction, changedTopics }: LocalWrite): Promise<void> {
  const sentCommands = transaction
    .selectFrom('sentCommands')
    .select(COMMAND_COLUMNS)
    .select((builder) => builder.val('pending').as('status'));
  await transaction
    .insertInto('outbox')
    .columns([...COMMAND_COLUMNS, 'status'])
    .expression(sentCommands)
    .execute();
  await transaction.updateTable('outbox').set({ status: 'pending' }).where('status', '=', 'accepted').execute();
  await transaction.updateTable('uploads').set({ status: 'queued' }).where('status', '=', 'uploaded').execute();
  await transaction.deleteFrom('sentCommands').execute();
  await transaction.deleteFrom('lastReceipt').execute();
  changedTopics.add('outbox').add('upload');
}
