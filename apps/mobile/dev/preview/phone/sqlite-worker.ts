import initializeSqlite, { type SAHPoolUtil } from '@sqlite.org/sqlite-wasm';
import { expose, proxy, type ProxyMarked } from 'comlink';
import type { SqlValue } from '../../../src/platform/storage';

const POOL_LOCK_TIMEOUT_MS = 5000;
const POOL_RETRY_DELAY_MS = 100;

/** A database, its journal, its WAL and a temporary file. */
const FILES_PER_DATABASE = 4;

interface WorkerConnection extends ProxyMarked {
  executeSql(sql: string, parameters: readonly SqlValue[]): Record<string, unknown>[];
  close(): void;
}

let pool: SAHPoolUtil | undefined;

/** Retries, because after a reload the previous worker holds the pool's file handles until it has terminated. */
async function openPool(phoneName: string): Promise<void> {
  const sqlite = await initializeSqlite();
  const options = {
    name: `phone-${phoneName}`,
    preserveOnInitFailure: true,
    forceReinitIfPreviouslyFailed: true,
    verbosity: 0,
  };
  const deadlineMs = Date.now() + POOL_LOCK_TIMEOUT_MS;

  while (!pool) {
    try {
      pool = await sqlite.installOpfsSAHPoolVfs(options);
    } catch (cause) {
      if (Date.now() > deadlineMs) {
        throw new Error(`cannot open the storage of phone "${phoneName}"; close other tabs that show it`, { cause });
      }
      await new Promise((resolve) => setTimeout(resolve, POOL_RETRY_DELAY_MS));
    }
  }
}

async function openDatabase(fileName: string): Promise<WorkerConnection> {
  if (!pool) throw new Error(`openDatabase("${fileName}") was called before openPool`);
  await pool.reserveMinimumCapacity(pool.getFileCount() + FILES_PER_DATABASE);
  const database = new pool.OpfsSAHPoolDb(`/${fileName}`);

  return proxy({
    executeSql: (sql: string, parameters: readonly SqlValue[]) =>
      database.exec({ sql, bind: [...parameters], rowMode: 'object', returnValue: 'resultRows' }),
    close: () => database.close(),
  });
}

const sqliteWorkerApi = { openPool, openDatabase };

export type SqliteWorkerApi = typeof sqliteWorkerApi;

expose(sqliteWorkerApi);
