import { addMinutes, type Instant } from '@logbook/domain';
import type { LocalStore, LocalWrite } from '../database/local-store';
import { findLocalValue, upsertLocalValue } from '../database/local-values';
import { listOutboxEntries, updateOutboxStatus } from './outbox';
import { requeueSentCommands } from './sent-commands';

const RETRY_INTERVAL_MIN = 5;

/** Covers a weekend, after which the other phones have been online. */
const RECOVERY_DURATION_MIN = 4 * 24 * 60;

/** Call it when the server has lost an accepted command. */
export async function startRestoreRecovery(write: LocalWrite, now: Instant): Promise<void> {
  await requeueSentCommands(write);
  await upsertLocalValue(write, 'restoreRecovery', { startedAt: now, retriedAt: now });
}

/**
 * Queues the commands from before the restore that found no record, because another phone can have sent that record
 * again since.
 */
export async function retryRestoreRejections(store: LocalStore, now: Instant): Promise<void> {
  const recovery = await findLocalValue(store.database, 'restoreRecovery');
  if (!recovery || now > addMinutes(recovery.startedAt, RECOVERY_DURATION_MIN)) return;
  if (now < addMinutes(recovery.retriedAt, RETRY_INTERVAL_MIN)) return;

  await store.runWrite(async (write) => {
    const entries = (await listOutboxEntries(write.transaction, ['rejected'])).filter(
      ({ errorCode, recordedAt }) => errorCode === 'not_found' && recordedAt <= recovery.startedAt,
    );
    for (const { idempotencyKey } of entries) await updateOutboxStatus(write, idempotencyKey, 'pending');
    await upsertLocalValue(write, 'restoreRecovery', { ...recovery, retriedAt: now });
  });
}
