import type { RecordType } from '@logbook/domain';
import { CamelCasePlugin, Kysely, sql } from 'kysely';
import type { SqliteDriver } from '../platform/storage';
import type { Unsubscribe } from '../platform/unsubscribe';
import { migrateDatabase } from './migrations';
import { createSqliteDialect } from './sqlite-dialect';
import type { Database, Tables } from './tables';

/** What a write changed, and what a query depends on. */
export type ChangeTopic = RecordType | 'outbox' | 'upload' | 'photoDraft' | 'logDraft' | 'chat' | 'localValue';

export interface LocalWrite {
  transaction: Database;
  changedTopics: Set<ChangeTopic>;
}

export interface LocalStore {
  /** For reads. Using it inside `runWrite` deadlocks; use `transaction` there. */
  database: Database;
  /** Runs `write` in one transaction and, after the commit, notifies subscribers of its `changedTopics`. */
  runWrite<Result>(write: (localWrite: LocalWrite) => Promise<Result>): Promise<Result>;
  subscribeToChanges(listener: (topics: ReadonlySet<ChangeTopic>) => void): Unsubscribe;
  close(): Promise<void>;
}

/** Until this has run, the log and the database file still hold the pages of deleted records. */
export async function truncateWriteAheadLog(database: Database): Promise<void> {
  await sql`PRAGMA wal_checkpoint(TRUNCATE)`.execute(database);
}

/** Opens the database of member `uid`. Each member has their own file, so no one's work is sent as someone else. */
export async function openLocalStore(sqlite: SqliteDriver, uid: string): Promise<LocalStore> {
  const database = new Kysely<Tables>({
    dialect: createSqliteDialect(await sqlite.openDatabase(`member-${uid}.sqlite`)),
    plugins: [new CamelCasePlugin()],
  });
  // When Android recreates the activity, the previous connection can still be closing.
  await sql`PRAGMA busy_timeout = 5000`.execute(database);
  // Records of about 1 kB fill larger pages with fewer splits. The size cannot change once the file is in WAL mode.
  await sql`PRAGMA page_size = 16384`.execute(database);
  await sql`PRAGMA journal_mode = WAL`.execute(database);
  await sql`PRAGMA synchronous = FULL`.execute(database);
  await sql`PRAGMA foreign_keys = ON`.execute(database);
  // Records that a role change or a purge removes must not stay readable in free pages.
  await sql`PRAGMA secure_delete = ON`.execute(database);
  // Makes `REPLACE` fire the delete trigger that maintains `stock_totals`.
  await sql`PRAGMA recursive_triggers = ON`.execute(database);
  await migrateDatabase(database);

  const listeners = new Set<(topics: ReadonlySet<ChangeTopic>) => void>();

  return {
    database,
    async runWrite(write) {
      const changedTopics = new Set<ChangeTopic>();
      const result = await database.transaction().execute((transaction) => write({ transaction, changedTopics }));
      if (changedTopics.size > 0) listeners.forEach((listener) => listener(changedTopics));
      return result;
    },
    subscribeToChanges(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async close() {
      // Queries run in order, so this one completes after every write that was already queued.
      await truncateWriteAheadLog(database);
      await database.destroy();
    },
  };
}
