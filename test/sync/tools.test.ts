import { describe, expect } from 'vitest';
import { createTool, moveTool } from '../../apps/mobile/src/features/tools/tool-actions';
import { pullEntities } from '../../apps/server/test/support/pull-records';
import { createTestTool, createToolInput } from '../../apps/server/test/support/test-tools';
import { checkInAt } from './support/phone-actions';
import { test } from './support/sync-test';
import type { TestPhone } from './support/test-phone';

describe('two offline phones take one tool', () => {
  const conflictTest = test.extend<{ secondPhone: TestPhone }>({
    async secondPhone({ openPhone, manager, worker }, use) {
      const storedTool = { id: await createTestTool(manager), holderUid: null };
      const [firstPhone, secondPhone] = [await openPhone(manager), await openPhone(worker)];
      for (const phone of [secondPhone, firstPhone]) {
        phone.setAirplaneMode(true);
        await moveTool(phone.runtime, storedTool, { kind: 'take' });
      }
      await firstPhone.reconnectAndSync();
      await use(secondPhone);
    },
  });

  conflictTest('the first to sync is the only holder, with one move', async ({ secondPhone, manager }) => {
    await secondPhone.reconnectAndSync();

    expect(await secondPhone.listRecords('tool')).toMatchObject([{ holderUid: manager.uid }]);
    expect(await secondPhone.listRecords('toolMove')).toMatchObject([{ toUid: manager.uid }]);
  });

  conflictTest('the second phone keeps the reason', async ({ secondPhone }) => {
    await secondPhone.reconnectAndSync();

    expect(await secondPhone.listOutbox()).toMatchObject([{ status: 'rejected', errorCode: 'tool_holder_changed' }]);
  });

  conflictTest("the second phone's later writes sync", async ({ secondPhone, manager, projectId }) => {
    await checkInAt(secondPhone, projectId, '7:00');

    await secondPhone.reconnectAndSync();

    expect(await pullEntities(manager, 'shift')).toHaveLength(1);
  });
});

test("syncs a tool that was added, taken and handed on offline, with its recipient's project", async ({
  openPhone,
  manager,
  worker,
  projectId,
}) => {
  const phone = await openPhone(manager);
  phone.setAirplaneMode(true);
  const id = await createTool(phone.runtime, createToolInput(manager.companyId));
  await moveTool(phone.runtime, { id, holderUid: null }, { kind: 'take' });
  await moveTool(phone.runtime, { id, holderUid: manager.uid }, { kind: 'handover', recipientUid: worker.uid });

  await phone.reconnectAndSync();

  expect(await pullEntities(worker, 'tool')).toMatchObject([{ holderUid: worker.uid, projectId, moveCount: 2 }]);
});
