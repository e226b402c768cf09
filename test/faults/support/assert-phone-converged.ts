import { expect } from 'vitest';
import type { TestMember } from '../../../apps/server/test/support/create-test-company';
import type { TestServer } from '../../../apps/server/test/support/start-test-server';
import { TestPhone } from '../../sync/support/test-phone';

async function readSyncedState({ runtime }: TestPhone): Promise<object> {
  const { database } = runtime.store;
  const records = await database.selectFrom('records').selectAll().orderBy('type').orderBy('id').execute();
  const stockQuery = database.selectFrom('stockTotals').selectAll();
  return {
    records: records.map((record) => ({ ...record, data: JSON.parse(record.data ?? 'null') as unknown })),
    stockTotals: await stockQuery.orderBy('scopeId').orderBy('stockKey').orderBy('unit').execute(),
    scopes: await database.selectFrom('scopes').selectAll().orderBy('id').execute(),
  };
}

/** Asserts that `phone` holds the same records, stock totals and cursors as a new phone of `member`. */
export async function assertPhoneConverged(
  server: TestServer,
  phone: TestPhone,
  { session }: Pick<TestMember, 'session'>,
): Promise<void> {
  const newPhone = new TestPhone(server);
  try {
    await newPhone.signIn(session);
    await newPhone.runSync();
    expect(newPhone.syncStatus).toBe('online');
    expect(await readSyncedState(phone)).toEqual(await readSyncedState(newPhone));
  } finally {
    await newPhone.stopApp();
    newPhone.services.dispose();
  }
}
