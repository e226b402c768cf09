import type { Endpoint } from '@logbook/domain';
import type { MemberRuntime } from './member-runtime';

/**
 * Sends a write that cannot be queued. It syncs first, because `input` can refer to a queued record, and afterwards
 * to show the result.
 */
export async function sendOnlineRequest<Input extends object>(
  { api, sync }: MemberRuntime,
  endpoint: Endpoint<Input>,
  input: NoInfer<Input>,
): Promise<void> {
  await sync.requestSync();
  await api.fetchEndpoint(endpoint, input);
  await sync.requestSync();
}
