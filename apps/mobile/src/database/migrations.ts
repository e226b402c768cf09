import { sql } from 'kysely';
import { STOCK_MIGRATION } from './stock-migration';
import type { Database } from './tables';

/** `PRAGMA user_version` counts the applied migrations. A released migration is never edited. */
const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE records (
      type TEXT NOT NULL,
      id TEXT NOT NULL,
      scope_id TEXT NOT NULL,
      sort_key TEXT NOT NULL,
      data TEXT,
      server_data TEXT,
      patch_state TEXT,
      PRIMARY KEY (id, type)
    )`,
    `CREATE INDEX records_by_scope ON records (type, scope_id, sort_key)`,
    `CREATE INDEX shifts_by_member ON records (type, scope_id, data ->> 'uid', sort_key) WHERE type = 'shift'`,
    `CREATE INDEX shifts_by_flag_count ON records (type, scope_id, json_array_length(data, '$.flags')) WHERE type = 'shift'`,
    `CREATE INDEX shifts_by_status ON records (type, scope_id, data ->> 'status', sort_key, data ->> 'projectId')
      WHERE type = 'shift'`,
    `CREATE INDEX tools_by_holder ON records (type, data ->> 'holderUid') WHERE type = 'tool'`,
    `CREATE INDEX tools_by_rental_end ON records (type, data ->> 'archived', data ->> 'rentalEnd') WHERE type = 'tool'`,
    `CREATE INDEX tool_moves_by_tool ON records (type, data ->> 'toolId', data ->> 'sequence') WHERE type = 'toolMove'`,
    ...STOCK_MIGRATION,
    `CREATE INDEX tasks_by_status ON records (type, data ->> 'status', scope_id, sort_key) WHERE type = 'task'`,
    `CREATE INDEX tasks_by_assignee ON records (type, data ->> 'assigneeUid', sort_key) WHERE type = 'task'`,
    `CREATE INDEX messages_for_unread_counts ON records (type, scope_id, sort_key, data ->> 'sentAt', data ->> 'uid')
      WHERE type = 'message'`,
    `CREATE TABLE scopes (id TEXT PRIMARY KEY, cursor TEXT NOT NULL)`,
    `CREATE TABLE outbox (
      position INTEGER PRIMARY KEY AUTOINCREMENT,
      idempotency_key TEXT NOT NULL UNIQUE,
      name TEXT NOT NULL,
      input TEXT NOT NULL,
      recorded_at TEXT NOT NULL,
      status TEXT NOT NULL,
      error_code TEXT,
      failure_count INTEGER NOT NULL DEFAULT 0
    )`,
    `CREATE TABLE outbox_patches (
      position INTEGER PRIMARY KEY AUTOINCREMENT,
      idempotency_key TEXT NOT NULL REFERENCES outbox (idempotency_key) ON DELETE CASCADE,
      type TEXT NOT NULL,
      id TEXT NOT NULL,
      scope_id TEXT NOT NULL,
      operation TEXT NOT NULL,
      data TEXT NOT NULL
    )`,
    `CREATE INDEX outbox_patches_by_entry ON outbox_patches (idempotency_key)`,
    `CREATE INDEX outbox_patches_by_record ON outbox_patches (id, type)`,
    `CREATE TABLE sent_commands (
      position INTEGER PRIMARY KEY,
      idempotency_key TEXT NOT NULL,
      name TEXT NOT NULL,
      scope_id TEXT,
      recorded_at TEXT NOT NULL,
      archived_at TEXT NOT NULL,
      input TEXT NOT NULL
    )`,
    `CREATE TABLE last_receipt (id INTEGER PRIMARY KEY CHECK (id = 1), idempotency_key TEXT NOT NULL)`,
    `CREATE TABLE uploads (
      id TEXT PRIMARY KEY,
      kind TEXT NOT NULL,
      url TEXT NOT NULL,
      file_path TEXT NOT NULL,
      mime_type TEXT NOT NULL,
      queued_at TEXT NOT NULL,
      status TEXT NOT NULL,
      error_code TEXT,
      failure_count INTEGER NOT NULL DEFAULT 0
    )`,
    `CREATE TABLE photo_drafts (position INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, data TEXT NOT NULL)`,
    `CREATE TABLE log_drafts (id TEXT PRIMARY KEY, data TEXT NOT NULL)`,
    `CREATE TABLE chats (
      scope_id TEXT PRIMARY KEY,
      unread_since TEXT NOT NULL,
      read_sort_key TEXT NOT NULL DEFAULT '',
      draft_text TEXT NOT NULL DEFAULT ''
    )`,
    `CREATE TABLE local_values (key TEXT PRIMARY KEY, value TEXT NOT NULL)`,
  ],
];

export async function migrateDatabase(database: Database): Promise<void> {
  const { rows } = await sql<{ userVersion: number }>`PRAGMA user_version`.execute(database);
  const statements = MIGRATIONS.slice(rows[0]?.userVersion).flat();
  if (statements.length === 0) return;

  await database.transaction().execute(async (transaction) => {
    for (const statement of statements) await sql.raw(statement).execute(transaction);
    await sql`PRAGMA user_version = ${sql.lit(MIGRATIONS.length)}`.execute(transaction);
  });
}
