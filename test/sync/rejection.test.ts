import { describe, expect } from 'vitest';
import { hasEntryFailed } from '../../apps/mobile/src/sync/outbox';
import { discardOutboxEntry, retryOutboxEntry } from '../../apps/mobile/src/sync/outbox-actions';
import { updateMemberRow } from '../../apps/server/test/support/create-test-company';
import { pullEntities } from '../../apps/server/test/support/pull-records';
import { getInstant } from '../../apps/server/test/support/test-inputs';
import { closeProjectRow, createTestProject } from '../../apps/server/test/support/test-records';
import { respondWithBody, respondWithError } from './support/interceptors';
import { addProject, checkInAt, checkOutAt, getFirstOutboxEntry, writeLogEntries } from './support/phone-actions';
import { test as syncTest } from './support/sync-test';
import type { TestPhone } from './support/test-phone';

describe('a rejected write', () => {
  /** The phone has queued a log entry for a closed project, then a new project, and has sent both. */
  const test = syncTest.extend<{ phone: TestPhone }>({
    phone: async ({ server, openPhone, manager, projectId }, use) => {
      const phone = await openPhone(manager);
      phone.setAirplaneMode(true);
      await closeProjectRow(server, projectId, getInstant('6:00'));
      await writeLogEntries(phone, projectId, ['Prebehla betonáž.']);
      await addProject(phone, 'Hala Senec');
      await phone.reconnectAndSync();
      await use(phone);
    },
  });

  test('is rolled back alone', async ({ phone }) => {
    expect(await phone.listRecords('logEntry')).toEqual([]);
    expect(await phone.listRecords('project')).toContainEqual(
      expect.objectContaining({ name: 'Hala Senec', isPending: false }),
    );
  });

  test('keeps its content and its reason across a restart', async ({ phone }) => {
    await phone.restartApp();
    await phone.runSync();

    expect(await phone.listOutbox()).toMatchObject([
      { status: 'rejected', errorCode: 'project_closed', input: { formalText: 'Prebehla betonáž.' } },
    ]);
  });

  test('leaves the outbox when it is discarded', async ({ phone }) => {
    await discardOutboxEntry(phone.runtime, await getFirstOutboxEntry(phone));

    expect(await phone.listOutbox()).toEqual([]);
  });
});

syncTest(
  'accepts a retried write once the cause of its rejection is gone',
  async ({ server, openPhone, manager, projectId }) => {
    const phone = await openPhone(manager);
    await updateMemberRow(server, manager.uid, { role: 'worker' });
    await writeLogEntries(phone, projectId, ['Prebehla betonáž.']);
    await phone.runSync();
    await updateMemberRow(server, manager.uid, { role: 'manager' });

    await retryOutboxEntry(phone.runtime, await getFirstOutboxEntry(phone));
    await phone.runSync();

    expect(await pullEntities(manager, 'logEntry')).toMatchObject([{ formalText: 'Prebehla betonáž.' }]);
    expect(await phone.listOutbox()).toEqual([]);
  },
);

describe('a queued check-in and check-out', () => {
  const test = syncTest.extend<{ phone: TestPhone }>({
    phone: async ({ openPhone, worker, projectId }, use) => {
      const phone = await openPhone(worker);
      phone.setAirplaneMode(true);
      await checkInAt(phone, projectId, '7:00');
      await checkOutAt(phone, '16:30');
      await use(phone);
    },
  });

  /** The results of a batch end at its first 5xx error. */
  async function failFirstBatchEntry(phone: TestPhone): Promise<void> {
    const { idempotencyKey } = await getFirstOutboxEntry(phone);
    const results = [{ idempotencyKey, error: { code: 'internal_error', message: 'injected error' } }];
    phone.proxy.interceptRequests('runBatch', respondWithBody(JSON.stringify({ results })));
  }

  test('keep their order after a 5xx error of the first', async ({ phone, worker }) => {
    await failFirstBatchEntry(phone);
    await phone.reconnectAndSync();

    phone.proxy.clearInterceptors();
    await phone.runSync();

    expect(await pullEntities(worker, 'shift')).toMatchObject([{ status: 'closed', workedMin: 540 }]);
  });

  test('show only the first as failed after three 5xx errors', async ({ phone }) => {
    await failFirstBatchEntry(phone);

    await phone.reconnectAndSync();
    await phone.runSync();
    await phone.runSync();

    expect((await phone.listOutbox()).map(hasEntryFailed)).toEqual([true, false]);
  });

  test('do not stop pulls while the first gets a 5xx error', async ({ phone, manager, worker }) => {
    await failFirstBatchEntry(phone);
    await createTestProject(manager, { memberUids: [worker.uid] });

    await phone.reconnectAndSync();

    expect(await phone.listRecords('project')).toHaveLength(2);
  });

  test('are sent one by one when the server refuses the batch as a whole', async ({ phone, worker }) => {
    phone.proxy.interceptRequests('runBatch', respondWithError('payload_too_large'));

    await phone.reconnectAndSync();

    expect(await pullEntities(worker, 'shift')).toMatchObject([{ status: 'closed' }]);
  });
});
