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
  MAX_BATCH_SIZE,
  RECORDED_AT_HEADER,
} from '@logbook/domain';
import { NetworkError } from '../api/network-error';
import type { LocalWrite } from '../database/local-store';
import { incrementFailureCount, listOutboxEntries, type OutboxEntry, updateOutboxStatus } from './outbox';
import type { SyncContext } from './sync-context';

/** Returns whether the server refused the command itself, so that sending it again would not help. */
function isRejection(code: ErrorCode): boolean {
  const status = ERROR_STATUSES[code];
  return status < 500 && status !== 401 && status !== 429;
}

/** Returns whether `error` concerns the request. The excluded codes concern the caller, and pause the whole outbox. */
function isRequestError(error: unknown): error is ApiError {
  return error instanceof ApiError && error.code !== 'unauthenticated' && !isMembershipError(error);
}

async function sendEntry({ api, signal }: SyncContext, entry: OutboxEntry): Promise<BatchResult> {
  const command: Endpoint<object, CommandReceipt> = COMMANDS[entry.name];
  const headers = { [IDEMPOTENCY_KEY_HEADER]: entry.idempotencyKey, [RECORDED_AT_HEADER]: entry.recordedAt };
  try {
    return { ...(await api.fetchEndpoint(command, entry.input, { headers, signal })), error: null };
  } catch (error) {
    if (!isRequestError(error)) throw error;
    return { idempotencyKey: entry.idempotencyKey, error };
  }
}

async function sendBatch({ api, signal }: SyncContext, outboxEntries: OutboxEntry[]): Promise<BatchResult[]> {
  const entries = outboxEntries.map(({ idempotencyKey, recordedAt, name, input }) => ({
    idempotencyKey,
    recordedAt,
    name,
    input,
  }));
  const { results } = await api.fetchEndpoint(ENDPOINTS.runBatch, { entries }, { signal });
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
    if (!isRequestError(error) || !isRejection(error.code)) throw error;
    // A batch that is refused as a whole names no entry, and would block the outbox forever.
    return [await sendEntry(context, firstEntry)];
  }
}

function storeResult(write: LocalWrite, { idempotencyKey, error }: BatchResult): Promise<void> {
  if (!error) return updateOutboxStatus(write, idempotencyKey, 'accepted');
  if (isRejection(error.code)) return updateOutboxStatus(write, idempotencyKey, 'rejected', error.code);
  return incrementFailureCount(write, idempotencyKey, error.code);
}

/**
 * Sends the pending entries in order. Returns the server error that stopped the queue, if any; that entry and
 * the later ones stay pending.
 */
export async function pushOutbox(context: SyncContext): Promise<ApiError | undefined> {
  const [firstEntry, ...laterEntries] = await listOutboxEntries(context.store.database, ['pending'], MAX_BATCH_SIZE);
  if (!firstEntry) return undefined;

  const results = await sendEntries(context, firstEntry, laterEntries);
  if (results[0]?.idempotencyKey !== firstEntry.idempotencyKey) {
    throw new NetworkError('response has no receipt for the first outbox entry');
  }
  await context.store.runWrite(async (write) => {
    for (const result of results) await storeResult(write, result);
  });

  const serverError = results.find(({ error }) => error && !isRejection(error.code))?.error;
  return serverError ? new ApiError(serverError.code, serverError.message) : pushOutbox(context);
}
