import { expect } from 'vitest';
import { getBody } from '../support/api-client';
import { pullEntities } from '../support/pull-records';
import { test } from '../support/server-test';

test('keeps concurrent edits of different details', async ({ owner, manager, projectId }) => {
  const key = { companyId: owner.companyId, id: projectId };

  await owner.updateProjectDetails({ ...key, permit: ' 4127/2026 ' });
  await manager.updateProjectDetails({ ...key, parcels: '5671/12', designer: '' });

  expect(await pullEntities(owner, 'projectDetails')).toMatchObject([
    { permit: '4127/2026', parcels: '5671/12', designer: null },
  ]);
});

test('sends a worker the project without its details', async ({ manager, worker, projectId }) => {
  await getBody(manager.updateProjectDetails({ companyId: manager.companyId, id: projectId, permit: '4127/2026' }));

  expect(await pullEntities(worker, 'projectDetails')).toEqual([]);
  expect(await pullEntities(worker, 'project')).toMatchObject([{ id: projectId }]);
});
