import { expect } from 'vitest';
import { deleteLogEntry, updateLogEntry } from '../../apps/mobile/src/features/log/entry/entry-actions';
import { getDayLog } from '../../apps/mobile/src/features/log/log-queries';
import { searchLogEntries } from '../../apps/mobile/src/features/log/search/search-queries';
import { signDay } from '../../apps/mobile/src/features/log/signing/sign-day';
import { listStockItems } from '../../apps/mobile/src/features/materials/stock-queries';
import { createLogMaterial, TODAY } from '../../apps/server/test/support/test-inputs';
import { signToday, STROKES } from '../../apps/server/test/support/test-log';
import { createTestLogEntry } from '../../apps/server/test/support/test-records';
import { checkInAt, writeLogEntries } from './support/phone-actions';
import { test } from './support/sync-test';
import type { TestPhone } from './support/test-phone';

const EDIT = { formalText: 'Opravený text.', materials: [], machines: [], weather: null };

function getTodayLog({ runtime }: TestPhone, projectId: string) {
  return getDayLog(runtime.store.database, runtime.companyId, { projectId, day: TODAY });
}

async function signOffline(phone: TestPhone, projectId: string): Promise<void> {
  phone.setAirplaneMode(true);
  await signDay(phone.runtime, await getTodayLog(phone, projectId), { strokes: STROKES, supervisorName: null });
}

function editOffline(phone: TestPhone, entryId: string, formalText: string): Promise<void> {
  phone.setAirplaneMode(true);
  return updateLogEntry(phone.runtime, entryId, { edit: { ...EDIT, formalText } });
}

test('syncs a day that was worked, written and signed offline without an addendum', async ({
  openPhone,
  manager,
  projectId,
}) => {
  const phone = await openPhone(manager);
  phone.setAirplaneMode(true);
  await checkInAt(phone, projectId, '7:00');
  await writeLogEntries(phone, projectId, ['Betonáž.']);
  await signOffline(phone, projectId);

  await phone.reconnectAndSync();

  expect(await getTodayLog(phone, projectId)).toMatchObject({
    entries: [{ formalText: 'Betonáž.' }],
    signatures: [{ isPending: false }],
    addenda: { entries: [], attendance: null },
  });
});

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

test('keeps both signatures of two offline phones, and the entry that only the second saw', async ({
  openPhone,
  manager,
  owner,
  projectId,
}) => {
  await createTestLogEntry(manager, projectId, { formalText: 'Spoločný.' });
  const [firstPhone, secondPhone] = [await openPhone(manager), await openPhone(owner)];
  await signOffline(firstPhone, projectId);
  await writeLogEntries(secondPhone, projectId, ['Navyše.']);
  await signOffline(secondPhone, projectId);

  await firstPhone.reconnectAndSync();
  await secondPhone.reconnectAndSync();

  expect(await getTodayLog(secondPhone, projectId)).toMatchObject({
    signatures: [{ createdBy: manager.uid }, { createdBy: owner.uid }],
    entries: [{ formalText: 'Spoločný.' }],
    addenda: { entries: [{ formalText: 'Navyše.' }] },
  });
});

test('keeps the text of an edit that a signature overtook in the outbox', async ({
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

test.for([
  { query: ' VYSTUZ  venca', matchCount: 1 },
  { query: 'žeriav', matchCount: 1 },
  { query: 'výstuž stropu', matchCount: 0 },
  { query: '%', matchCount: 0 },
  { query: '2027', matchCount: 0 },
])('finds $matchCount entries for $query', async ({ query, matchCount }, { openPhone, manager, projectId }) => {
  await createTestLogEntry(manager, projectId, { formalText: 'Kontrola výstuže venca.', machines: ['Autožeriav'] });
  const { runtime } = await openPhone(manager);

  expect(await searchLogEntries(runtime.store.database, { projectId, query, limit: 10 })).toHaveLength(matchCount);
});
