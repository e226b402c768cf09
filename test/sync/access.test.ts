import { describe, expect } from 'vitest';
import { updateMemberRow } from '../../apps/server/test/support/create-test-company';
import { getInstant } from '../../apps/server/test/support/test-inputs';
import { createTestLogEntry, createTestShift, removeProjectMember } from '../../apps/server/test/support/test-records';
import { checkInAt } from './support/phone-actions';
import { test } from './support/sync-test';

describe('removal from a project', () => {
  test('purges the project', async ({ openPhone, manager, worker, projectId }) => {
    const phone = await openPhone(worker);
    await removeProjectMember(manager, projectId, worker.uid);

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
    await removeProjectMember(manager, projectId, worker.uid);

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

  test('pulls the earlier log entries for a promoted worker', async ({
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
