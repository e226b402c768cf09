import type { ApiClient } from '../api/api-client';
import type { LocalStore } from '../database/local-store';

export interface SyncContext {
  api: ApiClient;
  store: LocalStore;
  /** Aborts when the sync engine stops. */
  signal: AbortSignal;
}
