import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { insertMember } from '../../src/features/members/member-queries';
import { getBody } from '../support/api-client';
import { updateMemberRow } from '../support/create-test-company';
import { pullEntities } from '../support/pull-records';
import { test as serverTest } from '../support/server-test';
import { createTestTool, createToolInput, createToolMoveInput, takeTestTool } from '../support/test-tools';

const test = serverTest.extend<{ toolId: string }>({
  toolId: async ({ manager }, use) => use(await createTestTool(manager, { rented: true, rentalEnd: '2027-01-15' })),
});

describe('editing', () => {
  test('sends a new tool to workers', async ({ manager, worker }) => {
    const input = createToolInput(manager.companyId, { serial: `BK-1'); --`, rented: true, rentalEnd: '2027-01-15' });

    await manager.createTool(input);

    expect(await pullEntities(worker, 'tool')).toEqual([
      { ...input, holderUid: null, status: 'in_store', archived: false, moveCount: 0 },
    ]);
  });

  test('keeps concurrent edits of different fields', async ({ owner, manager, toolId }) => {
    const key = { companyId: owner.companyId, id: toolId };

    await Promise.all([
      owner.updateTool({ ...key, name: 'Píla' }),
      manager.updateTool({ ...key, rentalEnd: '2027-02-01' }),
    ]);

    expect(await pullEntities(owner, 'tool')).toMatchObject([{ name: 'Píla', rentalEnd: '2027-02-01' }]);
  });

  test('clears the rental end of a tool that is no longer rented', async ({ manager, toolId }) => {
    await manager.updateTool({ companyId: manager.companyId, id: toolId, rented: false });

    expect(await pullEntities(manager, 'tool')).toMatchObject([{ rented: false, rentalEnd: null }]);
  });
});

describe('moves', () => {
  test('issues a tool to the worker who takes it', async ({ worker, toolId, projectId }) => {
    await worker.moveTool(createToolMoveInput(worker, toolId, { projectId }));

    expect(await pullEntities(worker, 'tool')).toMatchObject([{ status: 'issued', holderUid: worker.uid, projectId }]);
  });

  test('records who made each move', async ({ owner, manager, worker, toolId }) => {
    await takeTestTool(worker, toolId);

    await manager.moveTool(
      createToolMoveInput(manager, toolId, { kind: 'handover', fromUid: worker.uid, toUid: owner.uid }),
    );

    expect(await pullEntities(worker, 'toolMove')).toMatchObject([
      { sequence: 1, fromUid: null, toUid: worker.uid, byUid: worker.uid },
      { sequence: 2, fromUid: worker.uid, toUid: owner.uid, byUid: manager.uid },
    ]);
  });

  test('accepts one of two concurrent takes', async ({ manager, worker, toolId }) => {
    const responses = await Promise.all(
      [manager, worker].map((member) => member.moveTool(createToolMoveInput(member, toolId))),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test('hands a tool to a member without an account', async ({ server, manager, toolId }) => {
    const uid = randomUUID();
    await insertMember(server.database, { uid, companyId: manager.companyId, displayName: 'Milan', role: 'worker' });

    await manager.moveTool(createToolMoveInput(manager, toolId, { kind: 'handover', toUid: uid }));

    expect(await pullEntities(manager, 'tool')).toMatchObject([{ holderUid: uid }]);
  });

  test('rejects a handover to a deactivated member', async ({ server, manager, worker, toolId }) => {
    await updateMemberRow(server, worker.uid, { active: false });

    const response = await manager.moveTool(
      createToolMoveInput(manager, toolId, { kind: 'handover', toUid: worker.uid }),
    );

    expect(response).toMatchObject({ status: 409, body: { code: 'tool_recipient_inactive' } });
  });

  test('lets a manager return the tool of a deactivated member', async ({ server, manager, worker, toolId }) => {
    await takeTestTool(worker, toolId);
    await updateMemberRow(server, worker.uid, { active: false });

    await manager.moveTool(createToolMoveInput(manager, toolId, { kind: 'return', fromUid: worker.uid, toUid: null }));

    expect(await pullEntities(manager, 'tool')).toMatchObject([{ status: 'in_store', holderUid: null }]);
  });

  test("forbids a worker to take a colleague's tool", async ({ manager, worker, toolId }) => {
    await takeTestTool(manager, toolId);

    const response = await worker.moveTool(createToolMoveInput(worker, toolId, { fromUid: manager.uid }));

    expect(response).toMatchObject({ status: 403, body: { code: 'forbidden' } });
  });

  test.for(['lost', 'archive'] as const)(
    'rejects a take after a move of kind %s',
    async (kind, { manager, worker, toolId }) => {
      await getBody(manager.moveTool(createToolMoveInput(manager, toolId, { kind, toUid: null })));

      const response = await worker.moveTool(createToolMoveInput(worker, toolId));

      expect(response).toMatchObject({ status: 409, body: { code: 'tool_status_changed' } });
    },
  );
});
