import { wrap } from 'comlink';
import type { SqliteDriver } from '../../../src/platform/storage';
import type { FakeSettingsStore } from '../../fakes/fake-settings';
import type { SqliteWorkerApi } from './sqlite-worker';

const WRITE_STATEMENT_PATTERN = /^\s*(insert|replace|update)\b/i;

export async function createOpfsSqliteDriver(phoneName: string, settings: FakeSettingsStore): Promise<SqliteDriver> {
  const worker = wrap<SqliteWorkerApi>(new Worker(new URL('./sqlite-worker.ts', import.meta.url), { type: 'module' }));
  await worker.openPool(phoneName);

  return {
    async openDatabase(fileName) {
      const connection = await worker.openDatabase(fileName);
      return {
        executeSql: (sql, parameters) =>
          settings.getState().isStorageFull && WRITE_STATEMENT_PATTERN.test(sql)
            ? Promise.reject(new Error('database or disk is full: isStorageFull is true'))
            : connection.executeSql(sql, parameters),
        close: () => connection.close(),
      };
    },
  };
}
