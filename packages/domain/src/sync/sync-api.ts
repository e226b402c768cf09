import Joi from 'joi';
import { type CommandReceipt, defineEndpoint } from '../api/endpoint';
import type { ErrorBody } from '../api/errors';
import { createTextSchema, idSchema, instantSchema } from '../api/field-schemas';
import type { Instant } from '../time/local-time';
import type { SyncRecord } from './record';

export interface ScopeState {
  id: string;
  /** Opaque. It equals the `cursor` of the scope's last page for as long as the caller has nothing new to pull. */
  cursor: string;
  /** The page that a request without a cursor would return. Present when `includeResetPages` is set. */
  resetPage?: SyncPage;
}

export interface ScopeListQuery {
  /** Saves a phone with an empty database one request per scope. */
  includeResetPages?: boolean;
}

export interface SyncPageQuery {
  scopeId: string;
  cursor?: string;
}

export interface SyncPage {
  records: SyncRecord[];
  cursor: string;
  hasMore: boolean;
  /** The number of changes after this page. Present exactly when `hasMore` is set. */
  remainingCount?: number;
  /**
   * Set when the request's cursor was absent, or was issued for another role or change history. The phone then
   * replaces its copy of the scope. A reset page holds only what check-in needs (the company and its members,
   * the project, or the caller's open shifts), and the history follows in later pages.
   */
  isReset: boolean;
}

/** `name` and `input` are validated per entry, so that one invalid entry does not reject the batch. */
export interface BatchEntry {
  idempotencyKey: string;
  recordedAt: Instant;
  name: string;
  input: object;
}

export interface BatchResult extends CommandReceipt {
  /** `null` when the command was committed. */
  error: ErrorBody | null;
}

export const MAX_BATCH_SIZE = 100;

/** The server's limit for the JSON body of a batch. */
export const MAX_BATCH_BYTES = 32 * 1024 * 1024;

const batchEntrySchema = Joi.object<BatchEntry, true>({
  idempotencyKey: idSchema,
  recordedAt: instantSchema,
  name: createTextSchema(100),
  input: Joi.object(),
});

export const syncEndpoints = {
  listScopes: defineEndpoint<ScopeListQuery, { scopes: ScopeState[] }>({
    method: 'GET',
    path: '/sync',
    summary: 'List the scopes that the caller may read, with their latest cursors.',
    access: 'worker',
    inputSchema: Joi.object<ScopeListQuery, true>({ includeResetPages: Joi.boolean().optional() }),
  }),

  getSyncPage: defineEndpoint<SyncPageQuery, SyncPage>({
    method: 'GET',
    path: '/sync/:scopeId',
    summary: 'Get the records and tombstones of a scope that changed after the cursor.',
    access: 'worker',
    inputSchema: Joi.object<SyncPageQuery, true>({
      scopeId: createTextSchema(100),
      cursor: createTextSchema(200).empty('').optional(),
    }),
  }),

  runBatch: defineEndpoint<{ entries: BatchEntry[] }, { results: BatchResult[] }>({
    method: 'POST',
    path: '/sync/batch',
    summary: 'Run queued commands in order. A 4xx error skips its entry; the results end at the first 5xx error.',
    access: 'worker',
    inputSchema: Joi.object({ entries: Joi.array().items(batchEntrySchema).min(1).max(MAX_BATCH_SIZE) }),
  }),
};
