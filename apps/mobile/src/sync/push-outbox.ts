import {
  ApiError,
  type BatchResult,
  type CommandReceipt,
  COMMANDS,
  type Endpoint,
  ENDPOINTS,
  ERROR_STATUSES,
  type ErrorCode,
  IDEMPOTENCY_KEY_HEADER,
  isMembershipError,
  RECORDED_AT_HEADER,
} from '@logbook/domain';
import { NetworkError } from '../api/network-error';
import type { LocalWrite } from '../database/local-store';
import { listSendableEntries } from './list-sendable-entries';
import { hasEntryFailed, incrementFailureCount, type OutboxEntry, updateOutboxStatus } from './outbox';
import { getReceiptHeaders, upsertLastReceipt } from './sent-commands';
import type { SyncContext } from './sync-context';

/** Returns whether the server refused the command itself, so that sending it again would not help. */
function isRejection(code: ErrorCode): boolean {
  const status = ERROR_STATUSES[code];
  return status < 500 && status !== 401 && status !== 429;
}

/** Returns whether `error` concerns the request. The excluded codes concern the caller, and pause the whole outbox. */
function isRequestError(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.code !== 'unauthenticated' &&
    error.code !== 'receipt_unknown' &&
    !isMembershipError(error)
  );
}

async function sendEntry({ api, store, signal }: SyncContext, entry: OutboxEntry): Promise<BatchResult> {
  const command: Endpoint<object, CommandReceipt> = COMMANDS[entry.name];
  const headers = {
    ...(await getReceiptHeaders(store.database)),
    [IDEMPOTENCY_KEY_HEADER]: entry.idempotencyKey,
    [RECORDED_AT_HEADER]: entry.recordedAt,
  };
  try {
    return { ...(await api.fetchEndpoint(command, entry.input, { headers, signal })), error: null };
  } catch (error) {
    if (!isRequestError(error)) throw error;
    return { idempotencyKey: entry.idempotencyKey, error };
  }
}

async function sendBatch({ api, store, signal }: SyncContext, outboxEntries: OutboxEntry[]): Promise<BatchResult[]> {
  const entries = outboxEntries.map(({ idempotencyKey, recordedAt, name, input }) => ({
    idempotencyKey,
    recordedAt,
    name,
    input,
  }));
  const headers = await getReceiptHeaders(store.database);
  const { results } = await api.fetchEndpoint(ENDPOINTS.runBatch, { entries }, { headers, signal });
  return results;
}

/** Sends one entry as its REST call, and a backlog as a batch. */
async function sendEntries(
  context: SyncContext,
  firstEntry: OutboxEntry,
  laterEntries: OutboxEntry[],
): Promise<BatchResult[]> {
  if (laterEntries.length === 0) return [await sendEntry(context, firstEntry)];
  try {
    return await sendBatch(context, [firstEntry, ...laterEntries]);
  } catch (error) {
    if (!isRequestError(error) || error.code === 'rate_limited') throw error;
    // A batch that fails as a whole names no entry, and would block the outbox forever.
    return [await sendEntry(context, firstEntry)];
  }
}

function storeResult(write: LocalWrite, { idempotencyKey, error }: BatchResult): Promise<void> {
  if (!error) return updateOutboxStatus(write, idempotencyKey, 'accepted');
  if (isRejection(error.code)) return updateOutboxStatus(write, idempotencyKey, 'rejected', error.code);
  return incrementFailureCount(write, idempotencyKey, error.code);
}

async function storeResults(write: LocalWrite, results: BatchResult[]): Promise<void> {
  for (const result of results) await storeResult(write, result);

  const lastReceipt = results.findLast(({ error }) => !error);
  if (lastReceipt) await upsertLastReceipt(write, lastReceipt.idempotencyKey);
}

/**
 * Sends the pending entries in order, except those of `skippedKeys` and their dependents. Returns the first server
 * error, whose entry stays pending. That entry stops the queue until it is shown as failed; from then on it is tried
 * once per call and then skipped.
 */
export async function pushOutbox(context: SyncContext, skippedKeys: string[] = []): Promise<ApiError | undefined> {
  const entries = await listSendableEntries(context.store.database, skippedKeys);
  const [firstEntry, ...laterEntries] = entries;
  if (!firstEntry) return undefined;

  const results = await sendEntries(context, firstEntry, laterEntries);
  if (results[0]?.idempotencyKey !== firstEntry.idempotencyKey) {
    throw new NetworkError('response has no receipt for the first outbox entry');
  }
  await context.store.runWrite((write) => storeResults(write, results));

  const failure = results.find(({ error }) => error && !isRejection(error.code));
  const failedEntry = entries.find(({ idempotencyKey }) => idempotencyKey === failure?.idempotencyKey);
  if (!failure?.error || !failedEntry) return pushOutbox(context, skippedKeys);

  const { code, message } = failure.error;
  if (code !== 'rate_limited' && hasEntryFailed({ ...failedEntry, failureCount: failedEntry.failureCount + 1 })) {
    await pushOutbox(context, [...skippedKeys, failedEntry.idempotencyKey]);
  }
  return new ApiError(code, message);
}
