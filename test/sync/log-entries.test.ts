import { expect } from 'vitest';
import { confirmDraft, createTypedDraft } from '../../apps/mobile/src/features/log/drafts/draft-actions';
import { updateLogEntry } from '../../apps/mobile/src/features/log/entry/entry-actions';
import { listStockItems } from '../../apps/mobile/src/features/materials/stock-queries';
import { pullEntities } from '../../apps/server/test/support/pull-records';
import { createLogMaterial, getInstant, TODAY } from '../../apps/server/test/support/test-inputs';
import { closeProjectRow, createTestLogEntry } from '../../apps/server/test/support/test-records';
import { dropResponse } from './support/interceptors';
import {
  confirmUnchangedDraft,
  getDraft,
  processTypedDraft,
  syncUntilOutboxIsEmpty,
  writeLogEntries,
} from './support/phone-actions';
import { test } from './support/sync-test';

test('leaves 7 of 10 m³ when Confirm on 3 m³ is tapped three times and the first response is lost', async ({
  openPhone,
  manager,
  projectId,
}) => {
  const delivery = await createTestLogEntry(manager, projectId, {
    materials: [createLogMaterial({ qty: 10, direction: 'in' })],
  });
  const phone = await openPhone(manager);
  const { id, form } = await getDraft(phone, await processTypedDraft(phone, projectId));
  const tapConfirm = () => confirmDraft(phone.runtime, id, form);
  phone.proxy.interceptRequests('createLogEntry', dropResponse, { count: 1 });

  await Promise.all([tapConfirm(), tapConfirm(), tapConfirm()]);
  await syncUntilOutboxIsEmpty(phone);

  expect(await pullEntities(manager, 'logEntry')).toMatchObject([{ id: delivery.id }, { id }]);
  expect(await pullEntities(manager, 'materialMove')).toMatchObject([{ qty: 10 }, { qty: 3 }]);
  expect(await listStockItems(phone.runtime.store.database, projectId)).toMatchObject([{ remainingQty: 7 }]);
});

test('rolls back the material moves of a rejected entry', async ({ server, openPhone, manager, projectId }) => {
  const phone = await openPhone(manager);
  const draftId = await processTypedDraft(phone, projectId);
  await closeProjectRow(server, projectId, getInstant('6:00'));

  await confirmUnchangedDraft(phone, draftId);
  await phone.runSync();

  expect(await phone.listRecords('materialMove')).toEqual([]);
});

test('adds the weather and address to an entry confirmed offline without formatting', async ({
  openPhone,
  manager,
  projectId,
}) => {
  const phone = await openPhone(manager);
  phone.setAirplaneMode(true);
  await writeLogEntries(phone, projectId, ['liali sme betón']);

  await phone.reconnectAndSync();

  expect(await phone.listRecords('logEntry')).toMatchObject([
    { formalText: 'liali sme betón', weather: { tempC: 4 }, address: 'Lipová 14, 917 01 Trnava', isPending: false },
  ]);
});

test('keeps the looked-up weather of an entry that was confirmed and edited offline', async ({
  openPhone,
  manager,
  projectId,
}) => {
  const phone = await openPhone(manager);
  phone.setAirplaneMode(true);
  const entryId = await createTypedDraft(phone.runtime, {
    projectId,
    day: TODAY,
    typedText: 'betón',
    shouldFormat: false,
  });
  await confirmUnchangedDraft(phone, entryId);
  const edit = { formalText: 'Prebehla betonáž.', materials: [], machines: [], weather: null };
  await updateLogEntry(phone.runtime, entryId, { edit });

  await phone.reconnectAndSync();

  expect(await pullEntities(manager, 'logEntry')).toMatchObject([
    { formalText: 'Prebehla betonáž.', weather: { tempC: 4 }, address: 'Lipová 14, 917 01 Trnava' },
  ]);
});

test('saves an entry without weather when the weather source fails', async ({
  server,
  openPhone,
  manager,
  projectId,
}) => {
  server.weatherSource.isFailing = true;
  const phone = await openPhone(manager);

  await confirmUnchangedDraft(phone, await processTypedDraft(phone, projectId));
  await phone.runSync();

  expect(await pullEntities(manager, 'logEntry')).toMatchObject([{ weather: null }]);
});

test('saves a backdated entry under its day, with the time of writing', async ({ openPhone, manager, projectId }) => {
  const phone = await openPhone(manager);

  await confirmUnchangedDraft(phone, await processTypedDraft(phone, projectId, '2027-01-05'));
  await phone.runSync();

  expect(await pullEntities(manager, 'logEntry')).toMatchObject([
    { day: '2027-01-05', createdAt: '2027-01-08T19:00:00.000Z' },
  ]);
});
