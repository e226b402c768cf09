import { expect } from 'vitest';
import { pullEntities } from '../../apps/server/test/support/pull-records';
import { removeProjectMember } from '../../apps/server/test/support/test-records';
import { respondWithError } from './support/interceptors';
import { addProject, editProject, syncUntilOutboxIsEmpty } from './support/phone-actions';
import { test } from './support/sync-test';

test('keeps an update made while the creation is in flight, although a pull returns the old name', async ({
  openPhone,
  manager,
}) => {
  const phone = await openPhone(manager);
  phone.proxy.interceptRequests('updateProject', respondWithError('internal_error'));
  const [releaseCreation, projectId] = await Promise.all([
    phone.proxy.holdNextResponse('createProject'),
    addProject(phone, 'Hala'),
  ]);

  await editProject(phone, projectId, { name: 'Hala Senec' });
  releaseCreation();
  await phone.runSync();

  expect(await pullEntities(manager, 'project')).toMatchObject([{ name: 'Hala' }]);
  expect(await phone.listRecords('project')).toMatchObject([{ name: 'Hala Senec', isPending: true }]);
});

test('stores one updated project when it is edited while its creation is in flight', async ({ openPhone, manager }) => {
  const phone = await openPhone(manager);
  const [releaseCreation, projectId] = await Promise.all([
    phone.proxy.holdNextResponse('createProject'),
    addProject(phone, 'Hala'),
  ]);

  await editProject(phone, projectId, { name: 'Hala Senec' });
  releaseCreation();
  await syncUntilOutboxIsEmpty(phone);

  expect(await pullEntities(manager, 'project')).toMatchObject([{ name: 'Hala Senec' }]);
});

test('merges the edits of two phones to different fields', async ({ openPhone, owner, manager, projectId }) => {
  const ownerPhone = await openPhone(owner);
  const managerPhone = await openPhone(manager);
  ownerPhone.setAirplaneMode(true);

  await editProject(ownerPhone, projectId, { name: 'Hala Senec' });
  await editProject(managerPhone, projectId, { radiusM: 500 });
  await managerPhone.runSync();
  await ownerPhone.reconnectAndSync();
  await managerPhone.runSync();

  expect(await ownerPhone.listRecords('project')).toMatchObject([{ name: 'Hala Senec', radiusM: 500 }]);
  expect(await managerPhone.listRecords('project')).toMatchObject([{ name: 'Hala Senec', radiusM: 500 }]);
});

test("shows a colleague's crew change under a pending rename", async ({
  openPhone,
  owner,
  manager,
  worker,
  projectId,
}) => {
  const phone = await openPhone(manager);
  phone.proxy.interceptRequests('updateProject', respondWithError('internal_error'));
  await editProject(phone, projectId, { name: 'Hala Senec' });
  await removeProjectMember(owner, projectId, worker.uid);

  await phone.runSync();

  expect(await phone.listRecords('project')).toMatchObject([{ name: 'Hala Senec', memberUids: [] }]);
});

test('queues nothing for a project that is saved unchanged', async ({ openPhone, manager, projectId }) => {
  const phone = await openPhone(manager);
  phone.setAirplaneMode(true);

  await editProject(phone, projectId, {});

  expect(await phone.listOutbox()).toEqual([]);
});
