import { sql } from 'kysely';
import { describe, expect } from 'vitest';
import { changeTaskStatus } from '../../apps/mobile/src/features/tasks/task-actions';
import { hasEntryFailed } from '../../apps/mobile/src/sync/outbox';
import { pullEntities } from '../../apps/server/test/support/pull-records';
import { respondWithBody, respondWithError } from '../sync/support/interceptors';
import { addTask, checkInAt, editProject, sendMessages } from '../sync/support/phone-actions';
import { test } from '../sync/support/sync-test';
import type { TestPhone } from '../sync/support/test-phone';
import { test as faultTest } from './support/fault-test';

async function runThreeSyncs(phone: TestPhone): Promise<void> {
  await phone.reconnectAndSync();
  await phone.runSync();
  await phone.runSync();
}

describe('a task that always gets 500', () => {
  /** The phone has queued the task, a change of its status and a check-in, and has synced three times. */
  const test = faultTest.extend<{ phone: TestPhone }>({
    phone: async ({ server, openPhone, manager, projectId }, use) => {
      await sql`alter table tasks add constraint injected_fault check (false)`.execute(server.database);
      const phone = await openPhone(manager);
      phone.setAirplaneMode(true);
      await changeTaskStatus(phone.runtime, await addTask(phone, projectId), 'done');
      await checkInAt(phone, projectId, '20:00');
      await runThreeSyncs(phone);
      await use(phone);
    },
  });

  test('is shown as failed, and blocks only the command that depends on it', async ({ phone }) => {
    const outbox = await phone.listOutbox();

    expect(outbox.map((entry) => [entry.name, hasEntryFailed(entry)])).toEqual([
      ['createTask', true],
      ['changeTaskStatus', false],
    ]);
    expect(await phone.listRecords('shift')).toMatchObject([{ status: 'open', isPending: false }]);
  });

  test('is committed with its dependent command once the fault is removed', async ({ server, phone, manager }) => {
    await sql`alter table tasks drop constraint injected_fault`.execute(server.database);

    await phone.runSync();

    expect(await pullEntities(manager, 'task')).toMatchObject([{ status: 'done' }]);
  });
});

test('a failing edit of a project does not block a check-in there', async ({ openPhone, manager, projectId }) => {
  const phone = await openPhone(manager);
  phone.proxy.interceptRequests('runBatch', respondWithError('internal_error'));
  phone.proxy.interceptRequests('updateProject', respondWithError('internal_error'));
  await editProject(phone, projectId, { name: 'Lipová II' });
  await checkInAt(phone, projectId, '20:00');

  await runThreeSyncs(phone);

  expect(await pullEntities(manager, 'shift')).toMatchObject([{ status: 'open' }]);
});

test('sends entries one by one when a proxy refuses their batch as too large', async ({
  openPhone,
  worker,
  projectId,
}) => {
  const phone = await openPhone(worker);
  phone.proxy.interceptRequests('runBatch', respondWithBody('<html>Request Entity Too Large</html>', { status: 413 }));
  phone.setAirplaneMode(true);
  await sendMessages(phone, projectId, ['prvá', 'druhá']);

  await phone.reconnectAndSync();

  expect(await pullEntities(worker, 'message')).toMatchObject([{ text: 'prvá' }, { text: 'druhá' }]);
});
