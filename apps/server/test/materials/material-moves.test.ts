import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { getBody } from '../support/api-client';
import { pullEntities } from '../support/pull-records';
import { test } from '../support/server-test';
import { createLogMaterial, TODAY } from '../support/test-inputs';
import { createMaterialMoveInput, createTestDelivery } from '../support/test-materials';
import { createTestLogEntry } from '../support/test-records';

test('stores a manual move with its author', async ({ manager, projectId }) => {
  const input = createMaterialMoveInput(projectId, { qty: 1250.125 });

  await manager.createMaterialMove(input);

  expect(await pullEntities(manager, 'materialMove')).toEqual([
    { ...input, source: 'manual', logEntryId: null, createdBy: manager.uid },
  ]);
});

test('corrects a manual move', async ({ owner, manager, projectId }) => {
  const move = await createTestDelivery(manager, projectId);

  await owner.updateMaterialMove({ ...move, qty: 2.5, direction: 'used' });

  expect(await pullEntities(manager, 'materialMove')).toMatchObject([{ qty: 2.5, direction: 'used' }]);
});

test('deletes a manual move', async ({ manager, projectId }) => {
  const { id } = await createTestDelivery(manager, projectId);

  await manager.deleteMaterialMove({ projectId, id });

  expect(await pullEntities(manager, 'materialMove')).toEqual([]);
});

test.for([
  { name: 'a quantity of zero', overrides: { qty: 0 } },
  { name: 'a blank name', overrides: { name: ' ' } },
  { name: 'a future day', overrides: { day: '2027-01-09' } },
])('rejects a move with $name', async ({ overrides }, { manager, projectId }) => {
  const response = await manager.createMaterialMove(createMaterialMoveInput(projectId, overrides));

  expect(response).toMatchObject({ status: 400, body: { code: 'invalid_input' } });
});

test('rejects a correction in a closed project', async ({ server, manager, projectId }) => {
  const move = await createTestDelivery(manager, projectId);
  await getBody(manager.closeProject({ companyId: manager.companyId, id: projectId }));
  server.clock.advanceMinutes(1);

  const response = await manager.updateMaterialMove({ ...move, qty: 1 });

  expect(response).toMatchObject({ status: 409, body: { code: 'project_closed' } });
});

describe('a move of a log entry', () => {
  test('cannot be corrected directly', async ({ manager, projectId }) => {
    const id = randomUUID();
    await createTestLogEntry(manager, projectId, { materials: [createLogMaterial({ id })] });

    const response = await manager.updateMaterialMove({
      projectId,
      id,
      name: 'Betón',
      qty: 1,
      unit: 'm³',
      direction: 'in',
      day: TODAY,
    });

    expect(response).toMatchObject({ status: 403 });
  });

  test('cannot be deleted directly', async ({ manager, projectId }) => {
    const material = createLogMaterial();
    await createTestLogEntry(manager, projectId, { materials: [material] });

    expect(await manager.deleteMaterialMove({ projectId, id: material.id })).toMatchObject({ status: 403 });
  });
});
