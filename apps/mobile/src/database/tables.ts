import type { CommandName, ErrorCode, Instant, MaterialUnit, RecordType } from '@logbook/domain';
import type { Generated, GeneratedAlways, Kysely } from 'kysely';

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
  /** Set for a visible material move. */
  stockKey: GeneratedAlways<string | null>;
}

/** Written only by the triggers of `STOCK_MIGRATION`. Integer thousandths keep the sums exact. */
interface StockTotalsTable {
  scopeId: string;
  stockKey: string;
  unit: MaterialUnit;
  inThousandths: number;
  usedThousandths: number;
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

/** Accepted commands, kept so that they can be sent again to a server that was restored from a backup. */
interface SentCommandsTable extends Pick<OutboxTable, 'idempotencyKey' | 'name' | 'input' | 'recordedAt'> {
  /** The position that the command had in the outbox, which never reuses one. */
  position: number;
  /** The project scope without which the member may not read `input`. */
  scopeId: string | null;
  archivedAt: Instant;
}

export interface UploadsTable {
  /** The id of the record that the file belongs to. */
  id: string;
  kind: 'photo' | 'logo';
  url: string;
  filePath: string;
  mimeType: string;
  queuedAt: Instant;
  /** An `uploaded` or `cancelled` row keeps its file until the outbox has no entry for the record. */
  status: 'queued' | 'failed' | 'uploaded' | 'cancelled';
  errorCode: ErrorCode | null;
  failureCount: Generated<number>;
}

/** The state of one project's chat that stays on this phone. */
interface ChatsTable {
  scopeId: string;
  /** Earlier messages never count as unread. */
  unreadSince: Instant;
  /** The sort key of the newest message that the member has seen. */
  readSortKey: Generated<string>;
  draftText: Generated<string>;
}

interface KeyValueTable {
  key: string;
  value: JsonText;
}

export interface Tables {
  records: RecordsTable;
  stockTotals: StockTotalsTable;
  scopes: ScopesTable;
  outbox: OutboxTable;
  outboxPatches: OutboxPatchesTable;
  sentCommands: SentCommandsTable;
  lastReceipt: { id: 1; idempotencyKey: string };
  uploads: UploadsTable;
  photoDrafts: { position: Generated<number>; id: string; data: JsonText };
  logDrafts: { id: string; data: JsonText };
  chats: ChatsTable;
  localValues: KeyValueTable;
}

export type Database = Kysely<Tables>;
