import type { MemberRuntime } from '../../sync/member-runtime';
import { deleteOutboxEntry, type OutboxEntry, updateOutboxStatus } from '../../sync/outbox';
import { updateUpload } from '../../sync/uploads';

export function retryOutboxEntry(runtime: MemberRuntime, entry: OutboxEntry): Promise<void> {
  return runtime.runAction(async (write) => {
    await updateOutboxStatus(write, entry.idempotencyKey, 'pending');
    if (entry.name === 'createPhoto') await updateUpload(write, entry.input.id, { status: 'queued' });
  });
}

export function discardOutboxEntry(runtime: MemberRuntime, entry: OutboxEntry): Promise<void> {
  return runtime.runAction(async (write) => {
    await deleteOutboxEntry(write, entry.idempotencyKey);
    if (entry.name === 'createPhoto') await updateUpload(write, entry.input.id, { status: 'cancelled' });
  });
}
