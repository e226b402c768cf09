import type { MemberRuntime } from './member-runtime';
import { deleteOutboxEntry, type OutboxEntry, updateOutboxStatus } from './outbox';
import { updateUpload } from './uploads';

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
