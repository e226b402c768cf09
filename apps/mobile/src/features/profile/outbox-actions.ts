import type { MemberRuntime } from '../../sync/member-runtime';
import { deleteOutboxEntry, type OutboxEntry, updateOutboxStatus } from '../../sync/outbox';

export function retryOutboxEntry(runtime: MemberRuntime, entry: OutboxEntry): Promise<void> {
  return runtime.runAction((write) => updateOutboxStatus(write, entry.idempotencyKey, 'pending'));
}

export function discardOutboxEntry(runtime: MemberRuntime, entry: OutboxEntry): Promise<void> {
  return runtime.runAction((write) => deleteOutboxEntry(write, entry.idempotencyKey));
}
