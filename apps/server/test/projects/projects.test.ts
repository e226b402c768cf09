import { expect } from 'vitest';
import { getBody } from '../support/api-client';
import { pullEntities } from '../support/pull-records';
import { test } from '../support/server-test';
import { createProjectInput, getInstant } from '../support/test-inputs';
import { createTestProject, createTestShift } from '../support/test-records';

test.for([
  { name: 'all fields', overrides: { name: `Dom "U Ľuba"'); --` } },
  { name: 'no client and no address', overrides: { client: null, address: '' } },
])('round-trips a project with $name', async ({ overrides }, { manager, worker }) => {
  const input = createProjectInput(manager.companyId, { ...overrides, memberUids: [worker.uid] });

  await manager.createProject(input);

  expect(await pullEntities(worker, 'project')).toEqual([{ ...input, status: 'active', closedAt: null }]);
});

test('hides a project from a worker whom it does not list', async ({ manager, worker }) => {
  await createTestProject(manager);

  expect(await pullEntities(worker, 'project')).toEqual([]);
});

test('keeps concurrent edits of different fields', async ({ owner, manager, projectId }) => {
  const key = { companyId: owner.companyId, id: projectId };

  await Promise.all([owner.updateProject({ ...key, radiusM: 350 }), manager.updateProject({ ...key, client: null })]);

  expect(await pullEntities(owner, 'project')).toMatchObject([
    { name: 'Bytový dom Lipová', radiusM: 350, client: null },
  ]);
});

test('adds and removes members', async ({ manager, worker, projectId }) => {
  const key = { companyId: manager.companyId, id: projectId };

  await manager.updateProject({ ...key, addedMemberUids: [manager.uid], removedMemberUids: [worker.uid] });

  expect(await pullEntities(manager, 'project')).toMatchObject([{ memberUids: [manager.uid] }]);
});

test('adds a removed member again', async ({ manager, worker, projectId }) => {
  const key = { companyId: manager.companyId, id: projectId };
  await getBody(manager.updateProject({ ...key, removedMemberUids: [worker.uid] }));

  await manager.updateProject({ ...key, addedMemberUids: [worker.uid] });

  expect(await pullEntities(worker, 'project')).toMatchObject([{ id: projectId }]);
});

test("copies a new name to the project's shifts", async ({ manager, worker, projectId }) => {
  await createTestShift(worker, projectId, getInstant('7:00'));

  await manager.updateProject({ companyId: manager.companyId, id: projectId, name: 'Lipová II' });

  expect(await pullEntities(worker, 'shift')).toMatchObject([{ projectName: 'Lipová II' }]);
});

test('stores nothing when a member belongs to another company', async ({ manager, otherCompany }) => {
  const input = createProjectInput(manager.companyId, { memberUids: [otherCompany.worker.uid] });

  const response = await manager.createProject(input);

  expect(response).toMatchObject({ status: 404, body: { code: 'not_found' } });
  expect(await pullEntities(manager, 'project')).toEqual([]);
});
