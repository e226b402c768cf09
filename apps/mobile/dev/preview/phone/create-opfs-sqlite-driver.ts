import { wrap } from 'comlink';
import type { SqliteDriver } from '../../../src/platform/storage';
import type { SqliteWorkerApi } from './sqlite-worker';

export async function createOpfsSqliteDriver(phoneName: string): Promise<SqliteDriver> {
  const worker = wrap<SqliteWorkerApi>(new Worker(new URL('./sqlite-worker.ts', import.meta.url), { type: 'module' }));
  await worker.openPool(phoneName);

  return {
    async openDatabase(fileName) {
      const connection = await worker.openDatabase(fileName);
      return {
        executeSql: (sql, parameters) => connection.executeSql(sql, parameters),
        close: () => connection.close(),
      };
    },
  };
}
