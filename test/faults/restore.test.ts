import { expect } from 'vitest';
import { changeTaskStatus } from '../../apps/mobile/src/features/tasks/task-actions';
import { listUploads } from '../../apps/mobile/src/sync/uploads';
import { getBody } from '../../apps/server/test/support/api-client';
import { pullEntities } from '../../apps/server/test/support/pull-records';
import { createMessageInput } from '../../apps/server/test/support/test-messages';
import { addTask, checkInAt, checkOutAt, sendMessages } from '../sync/support/phone-actions';
import { savePhoto } from '../sync/support/photo-actions';
import { assertPhoneConverged } from './support/assert-phone-converged';
import { createBackup } from './support/database-faults';
import { test } from './support/fault-test';

test('sends the lost commands again, and repeats none that the backup has', async ({
  server,
  openPhone,
  worker,
  projectId,
}) => {
  const phone = await openPhone(worker);
  await sendMessages(phone, projectId, ['pred zálohou']);
  await phone.runSync();
  const restoreBackup = await createBackup(server.databaseUrl);
  await sendMessages(phone, projectId, ['po zálohe']);
  await phone.runSync();
  await restoreBackup();

  await phone.runSync();

  expect(await pullEntities(worker, 'message')).toMatchObject([{ text: 'pred zálohou' }, { text: 'po zálohe' }]);
  await assertPhoneConverged(server, phone, worker);
});

test('sends a lost check-in ahead of its unsent check-out', async ({ server, openPhone, worker, projectId }) => {
  const restoreBackup = await createBackup(server.databaseUrl);
  const phone = await openPhone(worker);
  await checkInAt(phone, projectId, '7:00');
  await phone.runSync();
  phone.setAirplaneMode(true);
  await checkOutAt(phone, '16:30');
  await restoreBackup();

  await phone.reconnectAndSync();

  expect(await pullEntities(worker, 'shift')).toMatchObject([{ status: 'closed', workedMin: 540 }]);
  expect(await phone.listOutbox()).toEqual([]);
});

test("converges after new writes have passed the phone's cursor", async ({
  server,
  openPhone,
  manager,
  worker,
  projectId,
}) => {
  const restoreBackup = await createBackup(server.databaseUrl);
  await getBody(manager.sendMessage(createMessageInput(projectId, { text: 'stratená' })));
  const phone = await openPhone(worker);
  await restoreBackup();
  await getBody(manager.sendMessage(createMessageInput(projectId, { text: 'prvá' })));
  await getBody(manager.sendMessage(createMessageInput(projectId, { text: 'druhá' })));

  await phone.runSync();

  expect(await phone.listRecords('message')).toMatchObject([{ text: 'prvá' }, { text: 'druhá' }]);
  await assertPhoneConverged(server, phone, worker);
});

test('recovers a lost photo whose only file is on the server', async ({ server, openPhone, worker, projectId }) => {
  const restoreBackup = await createBackup(server.databaseUrl);
  const phone = await openPhone(worker);
  await savePhoto(phone, projectId);
  await expect.poll(() => listUploads(phone.runtime.store.database)).toEqual([]);
  await restoreBackup();

  await phone.runSync();

  expect(await pullEntities(worker, 'photo')).toMatchObject([{ uploadState: 'done' }]);
});

test('retries a command once another phone has restored its record', async ({
  server,
  openPhone,
  manager,
  worker,
  projectId,
}) => {
  const restoreBackup = await createBackup(server.databaseUrl);
  const managerPhone = await openPhone(manager);
  const task = await addTask(managerPhone, projectId, worker.uid);
  await managerPhone.runSync();
  const workerPhone = await openPhone(worker);
  await changeTaskStatus(workerPhone.runtime, task, 'done');
  await workerPhone.runSync();
  await restoreBackup();
  await workerPhone.runSync();
  await managerPhone.runSync();

  workerPhone.clock.advanceMinutes(5);
  await workerPhone.runSync();

  expect(await pullEntities(manager, 'task')).toMatchObject([{ status: 'done', doneBy: worker.uid }]);
});
