import type { CommandName, ErrorCode, Instant, RecordType } from '@logbook/domain';
import type { Generated, Kysely } from 'kysely';

type JsonText = string;

interface RecordsTable {
  type: RecordType;
  id: string;
  scopeId: string;
  sortKey: string;
  /** The visible version; `null` while a deletion is pending. */
  data: JsonText | null;
  /** The server's version while `patchState` is set. Otherwise `data` is the server's version. */
  serverData: JsonText | null;
  /** The status of the outbox entries whose patches `data` includes. */
  patchState: 'pending' | 'accepted' | null;
}

interface ScopesTable {
  id: string;
  cursor: string;
}

export interface OutboxTable {
  /** The sending order. */
  position: Generated<number>;
  idempotencyKey: string;
  name: CommandName;
  input: JsonText;
  recordedAt: Instant;
  status: 'pending' | 'accepted' | 'rejected';
  /** The reason of a rejection, or the last server error of a pending entry. */
  errorCode: ErrorCode | null;
  failureCount: Generated<number>;
}

interface OutboxPatchesTable {
  position: Generated<number>;
  idempotencyKey: string;
  type: RecordType;
  id: string;
  scopeId: string;
  operation: 'create' | 'update' | 'delete';
  data: JsonText;
}

interface KeyValueTable {
  key: string;
  value: JsonText;
}

export interface Tables {
  records: RecordsTable;
  scopes: ScopesTable;
  outbox: OutboxTable;
  outboxPatches: OutboxPatchesTable;
  logDrafts: { id: string; data: JsonText };
  localValues: KeyValueTable;
}

export type Database = Kysely<Tables>;
