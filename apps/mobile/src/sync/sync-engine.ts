import { hasErrorCode, type Instant, isMembershipError } from '@logbook/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ApiClient } from '../api/api-client';
import { NetworkError } from '../api/network-error';
import type { LocalStore } from '../database/local-store';
import { findLocalValue, upsertLocalValue } from '../database/local-values';
import type { DeviceServices } from '../platform/app-platform';
import { isStorageFullError } from '../platform/is-storage-full-error';
import { pullHistory, pullPages, purgeScopes, type ScopeBacklog } from './pull-pages';
import { pushOutbox } from './push-outbox';
import { retryRestoreRejections, startRestoreRecovery } from './restore-recovery';
import { createRetryLoop, type RetryLoop } from './retry-loop';
import { archiveAcceptedEntries, pruneSentCommands } from './sent-commands';
import type { SyncContext } from './sync-context';

export function hasSyncFailed({ status }: SyncState): boolean {
  return status === 'offline' || status === 'error' || status === 'storageFull';
}

export interface SyncState {
  /** The outcome of the last pass. `revoked` means that the member was deactivated. */
  status: 'connecting' | 'online' | 'offline' | 'error' | 'storageFull' | 'revoked';
  /** Whether the deactivated member's account has another active membership. */
  isMembershipStale: boolean;
  /** Whether a complete pull has ever finished on this phone. */
  hasCompletedInitialSync: boolean;
  /** The progress of the latest download of history. */
  downloadPercent: number;
  /** The last complete pull since the app started. */
  lastSyncedAt: Instant | null;
}

export interface SyncEngine {
  state: StoreApi<SyncState>;
  /** Pushes, then pulls. Never rejects: a failure is reflected in `state` and retried with backoff. */
  requestSync: () => Promise<void>;
  stop: () => Promise<void>;
}

const POLL_INTERVAL_MS = 60_000;

/** Returns whether the server answered the last pass, even if only with an error. */
export function isServerReachable({ status }: SyncState): boolean {
  return status === 'online' || status === 'error';
}

function getFailureStatus(error: unknown): SyncState['status'] {
  if (error instanceof NetworkError) return 'offline';
  return isStorageFullError(error) ? 'storageFull' : 'error';
}

export async function createSyncEngine(
  services: DeviceServices,
  api: ApiClient,
  store: LocalStore,
  uid: string,
): Promise<SyncEngine> {
  const initialSyncCompletedAt = await findLocalValue(store.database, 'initialSyncCompletedAt');
  const state = createStore<SyncState>(() => ({
    status: 'connecting',
    isMembershipStale: false,
    hasCompletedInitialSync: initialSyncCompletedAt !== undefined,
    downloadPercent: 0,
    lastSyncedAt: null,
  }));
  let hasReportedFailure = false;
  let historyPushLoop: RetryLoop | undefined;

  /** A complete pull includes the result of every accepted entry, so their patches are no longer needed. */
  async function completePull(): Promise<void> {
    const now = services.clock.getNow();
    await store.runWrite(async (write) => {
      await archiveAcceptedEntries(write, now);
      await pruneSentCommands(write, uid, now);
      if (!state.getState().hasCompletedInitialSync) await upsertLocalValue(write, 'initialSyncCompletedAt', now);
    });
    state.setState({ hasCompletedInitialSync: true, lastSyncedAt: now });
  }

  /** History can take minutes on a weak signal, so `requestSync` pushes beside it. */
  async function pullHistoryWhilePushing(context: SyncContext, backlogs: ScopeBacklog[]): Promise<void> {
    historyPushLoop = createRetryLoop({
      async runPass() {
        await pushOutbox(context);
      },
      // The push that follows the history meets the same error and handles it.
      onError: () => undefined,
    });
    // Sends what was queued while the first pages were pulled.
    void historyPushLoop.requestPass();
    try {
      await pullHistory(context, backlogs, (downloadPercent) => state.setState({ downloadPercent }));
    } finally {
      await historyPushLoop.stop();
      historyPushLoop = undefined;
    }
  }

  async function pushAndPull(context: SyncContext): Promise<void> {
    const pushError = await pushOutbox(context);
    const backlogs = await pullPages(context);
    state.setState({ status: pushError ? 'error' : 'online' });
    if (backlogs.length > 0) {
      await pullHistoryWhilePushing(context, backlogs);
      return pushAndPull(context);
    }

    await completePull();
    if (pushError) throw pushError;
  }

  async function runPass(signal: AbortSignal): Promise<void> {
    try {
      await retryRestoreRejections(store, services.clock.getNow());
      await pushAndPull({ api, store, signal });
      hasReportedFailure = false;
    } catch (error) {
      if (hasErrorCode(error, 'receipt_unknown')) {
        await store.runWrite((write) => startRestoreRecovery(write, services.clock.getNow()));
        // The change of status also starts the upload queue.
        state.setState({ status: 'connecting' });
        return runPass(signal);
      }
      if (!isMembershipError(error)) throw error;
      state.setState({ status: 'revoked', isMembershipStale: hasErrorCode(error, 'stale_membership') });
      await purgeScopes(store, []);
      await store.runWrite((write) => pruneSentCommands(write, uid, services.clock.getNow()));
    }
  }

  function handleError(error: unknown): void {
    const status = getFailureStatus(error);
    state.setState({ status });
    if (hasErrorCode(error, 'unauthenticated')) {
      void loop.stop();
    } else if (status === 'error' && !hasReportedFailure) {
      hasReportedFailure = true;
      services.errorReporter.reportError('sync', error);
    }
  }

  function requestSync(): Promise<void> {
    void historyPushLoop?.requestPass();
    return loop.requestPass();
  }

  const loop = createRetryLoop({ runPass, onError: handleError, pollIntervalMs: POLL_INTERVAL_MS });
  return { state, requestSync, stop: loop.stop };
}
