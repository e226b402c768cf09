import { describe, expect } from 'vitest';
import { SESSION_KEY } from '../../apps/mobile/src/features/auth/session-manager';
import { getBody } from '../../apps/server/test/support/api-client';
import { TEST_PASSWORD } from '../../apps/server/test/support/create-test-account';
import { updateMemberRow } from '../../apps/server/test/support/create-test-company';
import { pullEntities } from '../../apps/server/test/support/pull-records';
import { getInstant } from '../../apps/server/test/support/test-inputs';
import { createTestLogEntry, createTestShift } from '../../apps/server/test/support/test-records';
import { checkInAt, writeLogEntries } from './support/phone-actions';
import { test } from './support/sync-test';
import type { TestPhone } from './support/test-phone';

describe('a 401 with three queued writes', () => {
  const expiredSessionTest = test.extend<{ phone: TestPhone }>({
    phone: async ({ openPhone, manager, projectId }, use) => {
      const phone = await openPhone(manager);
      phone.setAirplaneMode(true);
      await writeLogEntries(phone, projectId, ['Prvý', 'Druhý', 'Tretí']);
      await getBody(manager.deleteSession({}));
      await phone.reconnectAndSync();
      await use(phone);
    },
  });

  expiredSessionTest('ends the session', async ({ phone }) => {
    expect(await phone.services.keystore.getItem(SESSION_KEY)).toBeNull();
  });

  expiredSessionTest('sends none as the next user of the phone', async ({ phone, owner }) => {
    await phone.signIn(owner.session);
    await phone.runSync();

    expect(await pullEntities(owner, 'logEntry')).toEqual([]);
    expect(await phone.listRecords('logEntry')).toEqual([]);
  });

  expiredSessionTest('sends all when their author returns', async ({ phone, anonymous, owner, manager }) => {
    await phone.signIn(owner.session);
    const credentials = { email: manager.session.account.email, password: TEST_PASSWORD };

    await phone.signIn(await getBody(anonymous.createSession(credentials)));
    await phone.runSync();

    const entries = await pullEntities(owner, 'logEntry');
    expect(entries.map((entry) => entry.authorUid)).toEqual([manager.uid, manager.uid, manager.uid]);
  });
});

describe('removal from a project', () => {
  test('purges the project', async ({ openPhone, manager, worker, projectId }) => {
    const phone = await openPhone(worker);
    await manager.updateProject({ companyId: manager.companyId, id: projectId, removedMemberUids: [worker.uid] });

    await phone.runSync();

    expect(await phone.listRecords('project')).toEqual([]);
  });

  test('keeps a shift that was recorded offline before it', async ({
    server,
    openPhone,
    manager,
    worker,
    projectId,
  }) => {
    const phone = await openPhone(worker);
    phone.setAirplaneMode(true);
    await checkInAt(phone, projectId, '20:01');
    server.clock.advanceMinutes(3);
    await manager.updateProject({ companyId: manager.companyId, id: projectId, removedMemberUids: [worker.uid] });

    await phone.reconnectAndSync();

    expect(await phone.listRecords('shift')).toMatchObject([{ projectName: 'Bytový dom Lipová', isPending: false }]);
  });
});

describe('a role change', () => {
  test("removes the projects, log entries and colleagues' shifts of a demoted manager", async ({
    server,
    openPhone,
    manager,
    worker,
    projectId,
  }) => {
    await createTestLogEntry(manager, projectId);
    await createTestShift(worker, projectId, getInstant('7:00'));
    const phone = await openPhone(manager);
    await updateMemberRow(server, manager.uid, { role: 'worker' });

    await phone.runSync();

    expect(await phone.listRecords('project')).toEqual([]);
    expect(await phone.listRecords('logEntry')).toEqual([]);
    expect(await phone.listRecords('shift')).toEqual([]);
  });

  test('brings a promoted worker the earlier log entries', async ({
    server,
    openPhone,
    manager,
    worker,
    projectId,
  }) => {
    const { id } = await createTestLogEntry(manager, projectId);
    const phone = await openPhone(worker);
    await updateMemberRow(server, worker.uid, { role: 'manager' });

    await phone.runSync();

    expect(await phone.listRecords('logEntry')).toMatchObject([{ id }]);
  });
});

describe('deactivation', () => {
  test("purges the company's records", async ({ server, openPhone, worker }) => {
    const phone = await openPhone(worker);
    await updateMemberRow(server, worker.uid, { active: false });

    await phone.runSync();

    expect(phone.syncStatus).toBe('revoked');
    expect(await phone.listRecords('member')).toEqual([]);
  });

  test('keeps a queued write, which is sent after reactivation', async ({ server, openPhone, worker, projectId }) => {
    const phone = await openPhone(worker);
    await updateMemberRow(server, worker.uid, { active: false });
    await checkInAt(phone, projectId, '7:00');
    await phone.runSync();

    await updateMemberRow(server, worker.uid, { active: true });
    await phone.runSync();

    expect(await phone.listRecords('shift')).toMatchObject([{ status: 'open', isPending: false }]);
  });
});
