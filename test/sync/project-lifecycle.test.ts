import { expect } from 'vitest';
import { closeProject, deleteProject } from '../../apps/mobile/src/features/projects/lifecycle/lifecycle-actions';
import { getBody } from '../../apps/server/test/support/api-client';
import { checkInAt, checkOutAt } from './support/phone-actions';
import { test } from './support/sync-test';

test('removes a deleted project from a connected phone automatically', async ({
  openPhone,
  manager,
  worker,
  projectId,
}) => {
  const key = { companyId: manager.companyId, id: projectId };
  const phone = await openPhone(worker, { hasSocket: true });
  await getBody(manager.closeProject(key));
  await expect.poll(() => phone.listRecords('project')).toMatchObject([{ status: 'closed' }]);

  await getBody(manager.deleteProject(key));

  await expect.poll(() => phone.listRecords('project')).toEqual([]);
});

test('keeps a shift that was recorded offline before its project was deleted', async ({
  openPhone,
  manager,
  worker,
  projectId,
}) => {
  const [managerPhone, workerPhone] = [await openPhone(manager), await openPhone(worker)];
  workerPhone.setAirplaneMode(true);
  await checkInAt(workerPhone, projectId, '7:00');
  await checkOutAt(workerPhone, '16:30');
  await closeProject(managerPhone.runtime, projectId);
  await deleteProject(managerPhone.runtime, projectId);
  await managerPhone.runSync();

  await workerPhone.reconnectAndSync();

  expect(await workerPhone.listRecords('project')).toEqual([]);
  expect(await workerPhone.listRecords('shift')).toMatchObject([{ workedMin: 540, isPending: false }]);
});

test('restores a project that a colleague reopened before its offline deletion arrived', async ({
  openPhone,
  owner,
  manager,
  projectId,
}) => {
  const key = { companyId: owner.companyId, id: projectId };
  await getBody(owner.closeProject(key));
  const phone = await openPhone(manager);
  phone.setAirplaneMode(true);
  await deleteProject(phone.runtime, projectId);
  await getBody(owner.reopenProject(key));

  await phone.reconnectAndSync();

  expect(await phone.listRecords('project')).toMatchObject([{ status: 'active' }]);
});
