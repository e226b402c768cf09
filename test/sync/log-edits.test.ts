import { expect } from 'vitest';
import { deleteLogEntry, updateLogEntry } from '../../apps/mobile/src/features/log/entry/entry-actions';
import { listStockItems } from '../../apps/mobile/src/features/materials/stock-queries';
import { createLogMaterial } from '../../apps/server/test/support/test-inputs';
import { signToday } from '../../apps/server/test/support/test-log';
import { createTestLogEntry } from '../../apps/server/test/support/test-records';
import { test } from './support/sync-test';
import type { TestPhone } from './support/test-phone';

const EDIT = { formalText: 'Opravený text.', materials: [], machines: [], weather: null };

function editOffline(phone: TestPhone, entryId: string, formalText: string): Promise<void> {
  phone.setAirplaneMode(true);
  return updateLogEntry(phone.runtime, entryId, { edit: { ...EDIT, formalText } });
}

test('keeps both edits of two offline phones', async ({ openPhone, manager, owner, projectId }) => {
  const { id } = await createTestLogEntry(manager, projectId, { formalText: 'Prvý.' });
  const [firstPhone, secondPhone] = [await openPhone(manager), await openPhone(owner)];
  await editOffline(firstPhone, id, 'Druhý.');
  await editOffline(secondPhone, id, 'Tretí.');

  await firstPhone.reconnectAndSync();
  await secondPhone.reconnectAndSync();

  expect(await secondPhone.listRecords('logEntry')).toMatchObject([
    { formalText: 'Tretí.', earlierRevisions: [{ formalText: 'Prvý.' }, { formalText: 'Druhý.' }] },
  ]);
});

test('keeps the text of an offline edit in the outbox when the day was signed meanwhile', async ({
  openPhone,
  manager,
  owner,
  projectId,
}) => {
  const { id } = await createTestLogEntry(manager, projectId, { formalText: 'Prvý.' });
  const phone = await openPhone(manager);
  await editOffline(phone, id, 'Druhý.');
  await signToday(owner, projectId);

  await phone.reconnectAndSync();

  expect(await phone.listOutbox()).toMatchObject([{ errorCode: 'day_signed', input: { formalText: 'Druhý.' } }]);
  expect(await phone.listRecords('logEntry')).toMatchObject([{ formalText: 'Prvý.', editedAt: null }]);
});

test('adjusts the stock as soon as an entry is edited offline', async ({ openPhone, manager, projectId }) => {
  const concrete = createLogMaterial({ qty: 3 });
  const { id } = await createTestLogEntry(manager, projectId, { materials: [concrete] });
  const phone = await openPhone(manager);
  phone.setAirplaneMode(true);

  await updateLogEntry(phone.runtime, id, { edit: { ...EDIT, materials: [{ ...concrete, qty: 5 }] } });

  expect(await listStockItems(phone.runtime.store.database, projectId)).toMatchObject([{ usedQty: 5 }]);
});

test('removes the stock of a deleted entry', async ({ openPhone, manager, projectId }) => {
  const { id } = await createTestLogEntry(manager, projectId, { materials: [createLogMaterial()] });
  const phone = await openPhone(manager);

  await deleteLogEntry(phone.runtime, id);
  await phone.runSync();

  expect(await listStockItems(phone.runtime.store.database, projectId)).toEqual([]);
});
