import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sqlite, { type Database } from 'node-sqlite3-wasm';
import type { SqliteConnection, SqliteDriver } from '../../src/platform/storage';

/** Real SQLite on files in a temporary directory, so that a database survives closing and reopening. */
export class FakeSqliteDriver implements SqliteDriver {
  private directory: string | undefined;
  private readonly openDatabases = new Map<string, Database>();

  /** Closes an earlier connection to `fileName` first, which rolls back its transaction as a killed process does. */
  openDatabase(fileName: string): Promise<SqliteConnection> {
    closeDatabase(this.openDatabases.get(fileName));
    const database = new sqlite.Database(this.getDatabasePath(fileName));
    // This build has no shared memory, so `journal_mode = WAL` works only under an exclusive lock.
    database.exec('PRAGMA locking_mode = EXCLUSIVE; PRAGMA synchronous = OFF');
    this.openDatabases.set(fileName, database);

    return Promise.resolve({
      executeSql: (sql, parameters) =>
        Promise.resolve().then(() => database.all(disableDiskSync(sql), [...parameters])),
      close: () => Promise.resolve(database).then(closeDatabase),
    });
  }

  getDatabasePath(fileName: string): string {
    this.directory ??= mkdtempSync(join(tmpdir(), 'logbook-sqlite-'));
    return join(this.directory, fileName);
  }

  /** Returns the bytes of every database and write-ahead log, decoded as UTF-8. */
  readFiles(): string {
    const { directory } = this;
    if (!directory) return '';
    const files = readdirSync(directory, { withFileTypes: true }).filter((entry) => entry.isFile());
    return files.map(({ name }) => readFileSync(join(directory, name), 'utf8')).join('');
  }

  deleteDatabases(): void {
    this.openDatabases.forEach(closeDatabase);
    if (this.directory) rmSync(this.directory, { recursive: true });
    this.directory = undefined;
  }
}

/** No test simulates a power loss, so a commit need not wait for the disk. */
function disableDiskSync(sql: string): string {
  return sql.startsWith('PRAGMA synchronous') ? 'PRAGMA synchronous = OFF' : sql;
}

function closeDatabase(database: Database | undefined): void {
  if (database?.isOpen) database.close();
}
