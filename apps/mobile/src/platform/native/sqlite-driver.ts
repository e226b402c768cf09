import { open } from '@op-engineering/op-sqlite';
import type { SqliteConnection, SqliteDriver } from '../storage';
import { getAbsolutePath, prepareDocumentFile } from './document-files';

function openConnection(fileName: string): SqliteConnection {
  const { parentDirectory } = prepareDocumentFile(`databases/${fileName}`);
  const database = open({ name: fileName, location: getAbsolutePath(parentDirectory) });
  return {
    executeSql: async (sql, parameters) => (await database.execute(sql, [...parameters])).rows,
    close: () => database.closeAsync(),
  };
}

export const sqliteDriver: SqliteDriver = {
  // `openConnection` is synchronous; `then` turns its exception into a rejection.
  openDatabase: (fileName) => Promise.resolve(fileName).then(openConnection),
};
