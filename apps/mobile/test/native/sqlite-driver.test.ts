import { expect, jest, test } from '@jest/globals';
import { open } from '@op-engineering/op-sqlite';
import { fakeDirectories } from './fakes/fake-file-system';
import { sqliteDriver } from '../../src/platform/native/sqlite-driver';

jest.mock('@op-engineering/op-sqlite', () => ({
  open: jest.fn(() => ({
    execute: (_sql: string, [value]: unknown[]) => Promise.resolve({ rows: [{ value }], rowsAffected: 0 }),
  })),
}));

test('opens the database in an existing directory under the document directory', async () => {
  await sqliteDriver.openDatabase('member.db');

  expect(open).toHaveBeenCalledWith({ name: 'member.db', location: '/documents/databases/' });
  expect(fakeDirectories).toContain('/documents/databases');
});

test('binds parameters and returns the rows', async () => {
  const connection = await sqliteDriver.openDatabase('member.db');

  expect(await connection.executeSql('SELECT ? AS value', [3])).toEqual([{ value: 3 }]);
});

test('rejects when the synchronous open throws', async () => {
  jest.mocked(open).mockImplementationOnce(() => {
    throw new Error('unable to open database file');
  });

  await expect(sqliteDriver.openDatabase('member.db')).rejects.toThrow('unable to open database file');
});
