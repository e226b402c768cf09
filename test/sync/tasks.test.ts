import { expect } from 'vitest';
import { changeTaskStatus, createTask, updateTask } from '../../apps/mobile/src/features/tasks/task-actions';
import { TASK_FIELDS } from '../../apps/mobile/test/support/test-tasks';
import { pullEntities } from '../../apps/server/test/support/pull-records';
import { respondWithError } from './support/interceptors';
import { syncUntilOutboxIsEmpty } from './support/phone-actions';
import { test } from './support/sync-test';
import type { TestPhone } from './support/test-phone';

async function finishTaskDuringCreation(phone: TestPhone, projectId: string): Promise<void> {
  const [releaseCreation, task] = await Promise.all([
    phone.proxy.holdNextResponse('createTask'),
    createTask(phone.runtime, projectId, TASK_FIELDS),
  ]);
  await changeTaskStatus(phone.runtime, task, 'done');
  releaseCreation();
}

test('keeps showing a task as done when a pull returns it as open', async ({ openPhone, manager, projectId }) => {
  const phone = await openPhone(manager);
  phone.proxy.interceptRequests('changeTaskStatus', respondWithError('internal_error'));

  await finishTaskDuringCreation(phone, projectId);
  await phone.runSync();

  expect(await pullEntities(manager, 'task')).toMatchObject([{ status: 'open' }]);
  expect(await phone.listRecords('task')).toMatchObject([{ status: 'done', isPending: true }]);
});

test('stores one done task when it is finished while its creation is in flight', async ({
  openPhone,
  manager,
  projectId,
}) => {
  const phone = await openPhone(manager);

  await finishTaskDuringCreation(phone, projectId);
  await syncUntilOutboxIsEmpty(phone);

  expect(await pullEntities(manager, 'task')).toMatchObject([{ status: 'done', doneBy: manager.uid }]);
});

test('merges the edits of two phones to different fields of a task', async ({
  openPhone,
  owner,
  manager,
  projectId,
}) => {
  const managerPhone = await openPhone(manager);
  const task = await createTask(managerPhone.runtime, projectId, TASK_FIELDS);
  await managerPhone.runSync();
  const ownerPhone = await openPhone(owner);
  managerPhone.setAirplaneMode(true);

  await updateTask(managerPhone.runtime, task, { ...TASK_FIELDS, title: 'Zakryť veniec' });
  await updateTask(ownerPhone.runtime, task, { ...TASK_FIELDS, dueDate: '2027-01-11' });
  await ownerPhone.runSync();
  await managerPhone.reconnectAndSync();

  expect(await managerPhone.listRecords('task')).toMatchObject([
    { title: 'Zakryť veniec', dueDate: '2027-01-11', isPending: false },
  ]);
});
