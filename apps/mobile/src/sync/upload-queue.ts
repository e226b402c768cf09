import { addMinutes, ApiError } from '@logbook/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ApiClient } from '../api/api-client';
import { NetworkError } from '../api/network-error';
import type { LocalStore } from '../database/local-store';
import type { DeviceServices } from '../platform/app-platform';
import { createRetryLoop } from './retry-loop';
import type { SyncEngine } from './sync-engine';
import { listUploads, requeueServerFailures, updateUpload, type Upload } from './uploads';

interface UploadQueueState {
  /** The running transfer. `fraction` runs from 0 to 1. */
  transfer: { id: string; fraction: number } | null;
}

export interface UploadQueue {
  state: StoreApi<UploadQueueState>;
  /** Tries each queued upload once. Never rejects: what stays queued is tried again with backoff. */
  requestUploads: () => Promise<void>;
  stop: () => Promise<void>;
}

interface UploadDependencies {
  services: DeviceServices;
  api: ApiClient;
  store: LocalStore;
  sync: SyncEngine;
}

const MAX_RETRY_COUNT = 3;

/** The interval between automatic attempts of an upload that has used up its retries. */
const RECOVERY_INTERVAL_MIN = 5;

/** These use no retry. A 403 also answers an upload that precedes its project, when that was created offline. */
const DEFERRING_STATUSES = [401, 403, 429];

/** Uploads files one at a time and apart from the outbox, so that a photo never delays a check-in. */
export function startUploadQueue({ services, api, store, sync }: UploadDependencies): UploadQueue {
  const state = createStore<UploadQueueState>(() => ({ transfer: null }));
  let nextRecoveryAt = addMinutes(services.clock.getNow(), RECOVERY_INTERVAL_MIN);

  /** `api.uploadFile` reports the server's errors itself. */
  async function transferFile({ id, url, filePath, mimeType }: Upload, signal: AbortSignal): Promise<void> {
    if (!(await services.files.hasFile(filePath))) {
      const error = new ApiError('invalid_image', `file ${filePath} is missing`);
      services.errorReporter.reportError('upload', error);
      throw error;
    }
    const onProgress = (fraction: number): void => state.setState({ transfer: { id, fraction } });
    onProgress(0);
    await api.uploadFile({ url, filePath, mimeType, signal, onProgress });
  }

  /** Counts `error` against the retries of `upload`. Only a server error is worth a retry. */
  async function storeFailure(upload: Upload, error: ApiError): Promise<void> {
    const failureCount = upload.failureCount + 1;
    const status = error.status >= 500 && failureCount <= MAX_RETRY_COUNT ? 'queued' : 'failed';
    const changes = { status, failureCount, errorCode: error.code } as const;
    await store.runWrite((write) => updateUpload(write, upload.id, changes, 'queued'));
  }

  async function attemptUpload(upload: Upload, signal: AbortSignal): Promise<void> {
    try {
      await transferFile(upload, signal);
      await store.runWrite((write) => updateUpload(write, upload.id, { status: 'uploaded' }, 'queued'));
      void sync.requestSync();
    } catch (error) {
      if (error instanceof NetworkError) return;
      if (!(error instanceof ApiError)) throw error;
      if (!DEFERRING_STATUSES.includes(error.status)) await storeFailure(upload, error);
    } finally {
      state.setState({ transfer: null });
    }
  }

  /** The file of a rejected record waits until the user retries or discards that record. */
  async function listSendableUploads(): Promise<Upload[]> {
    const uploads = await listUploads(store.database);
    return uploads.filter((upload) => upload.status === 'queued' && upload.creationStatus !== 'rejected');
  }

  async function recoverFailedUploads(): Promise<void> {
    const now = services.clock.getNow();
    if (now < nextRecoveryAt) return;

    nextRecoveryAt = addMinutes(now, RECOVERY_INTERVAL_MIN);
    await store.runWrite(requeueServerFailures);
  }

  async function runPass(signal: AbortSignal): Promise<void> {
    await recoverFailedUploads();
    const attemptedIds = new Set<string>();
    while (!signal.aborted && sync.state.getState().status !== 'offline') {
      // The queue is read before each transfer, because the user can delete a photo during the previous one.
      const uploads = await listSendableUploads();
      if (uploads.length === 0) return;
      const upload = uploads.find(({ id }) => !attemptedIds.has(id));
      if (!upload) throw new NetworkError(`${uploads.length} uploads are still queued`);
      attemptedIds.add(upload.id);
      await attemptUpload(upload, signal);
    }
  }

  const loop = createRetryLoop({
    runPass,
    onError(error) {
      if (!(error instanceof NetworkError)) services.errorReporter.reportError('upload', error);
    },
  });
  const unsubscribeFromSync = sync.state.subscribe(({ status, lastSyncedAt }, previousState) => {
    const isRecoveryDue = lastSyncedAt !== null && lastSyncedAt >= nextRecoveryAt;
    if (status !== previousState.status || isRecoveryDue) void loop.requestPass();
  });

  return {
    state,
    requestUploads: loop.requestPass,
    stop() {
      unsubscribeFromSync();
      return loop.stop();
    },
  };
}
