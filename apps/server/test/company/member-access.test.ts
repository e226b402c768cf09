import { MEMBER_UID_HEADER } from '@logbook/domain';
import { describe, expect } from 'vitest';
import { createApiClient, getBody } from '../support/api-client';
import { connectSocket } from '../support/connect-socket';
import { pullEntities } from '../support/pull-records';
import { test } from '../support/server-test';
import { createProjectInput, getInstant } from '../support/test-inputs';
import { detachAccountRow, getMemberKey, moveToCompany, pullMember } from '../support/test-members';
import { createTestShift } from '../support/test-records';

const LAST_OWNER_RESPONSE = { status: 409, body: { code: 'last_owner' } };

describe('updateMember', () => {
  test('stores the trade and the rate', async ({ owner, worker }) => {
    await owner.updateMember({ ...getMemberKey(worker), trade: 'Murár', hourlyRate: 12.55 });

    expect(await pullMember(owner, worker.uid)).toMatchObject({ trade: 'Murár', hourlyRate: 12.55 });
  });

  test.for(['manager', 'worker'] as const)('hides the rate from the %s', async (role, { company, owner, worker }) => {
    await owner.updateMember({ ...getMemberKey(worker), hourlyRate: 12.55 });

    expect(await pullMember(company[role], worker.uid)).not.toHaveProperty('hourlyRate');
  });
});

describe('roles', () => {
  test('a promotion applies to the next request', async ({ owner, worker }) => {
    await owner.changeMemberRole({ ...getMemberKey(worker), role: 'manager' });

    expect(await worker.createProject(createProjectInput(worker.companyId))).toMatchObject({ status: 200 });
  });

  test('the last owner cannot be demoted', async ({ owner }) => {
    expect(await owner.changeMemberRole({ ...getMemberKey(owner), role: 'manager' })).toMatchObject(
      LAST_OWNER_RESPONSE,
    );
  });

  test('an owner without an account cannot be the only one', async ({ server, owner, worker }) => {
    await detachAccountRow(server, worker);
    await getBody(owner.changeMemberRole({ ...getMemberKey(worker), role: 'owner' }));

    expect(await owner.changeMemberRole({ ...getMemberKey(owner), role: 'worker' })).toMatchObject(LAST_OWNER_RESPONSE);
  });

  test('one of two owners who resign concurrently stays', async ({ secondServer, owner, manager }) => {
    await owner.changeMemberRole({ ...getMemberKey(manager), role: 'owner' });
    const secondOwner = createApiClient(secondServer.url, manager.session);

    const responses = await Promise.all([
      owner.changeMemberRole({ ...getMemberKey(owner), role: 'worker' }),
      secondOwner.deactivateMember(getMemberKey(manager)),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test('a transfer makes the successor an owner and the caller a manager', async ({ owner, worker }) => {
    await owner.transferOwnership(getMemberKey(worker));

    expect(await pullMember(worker, worker.uid)).toMatchObject({ role: 'owner' });
    expect(await pullMember(worker, owner.uid)).toMatchObject({ role: 'manager' });
  });

  test('a transfer needs a successor with an account', async ({ server, owner, worker }) => {
    await detachAccountRow(server, worker);

    expect(await owner.transferOwnership(getMemberKey(worker))).toMatchObject({
      body: { code: 'member_state_changed' },
    });
  });

  test('a transfer to the caller is rejected', async ({ owner }) => {
    expect(await owner.transferOwnership(getMemberKey(owner))).toMatchObject({ status: 400 });
  });
});

describe('deactivation', () => {
  test("closes the member's socket on another process", async ({ secondServer, owner, worker }) => {
    const { closeCode } = await connectSocket(secondServer.url, worker.session);

    await owner.deactivateMember(getMemberKey(worker));

    expect(await closeCode).toBe(1008);
  });

  test('invents no check-out', async ({ owner, worker, projectId }) => {
    await createTestShift(worker, projectId, getInstant('7:00'));

    await getBody(owner.deactivateMember(getMemberKey(worker)));

    expect(await pullEntities(owner, 'shift')).toMatchObject([{ uid: worker.uid, status: 'open' }]);
  });

  test('is refused for the last owner', async ({ owner }) => {
    expect(await owner.deactivateMember(getMemberKey(owner))).toMatchObject(LAST_OWNER_RESPONSE);
  });

  test("is undone by reactivation, with the member's projects", async ({ owner, worker, projectId }) => {
    await getBody(owner.deactivateMember(getMemberKey(worker)));

    await owner.reactivateMember(getMemberKey(worker));

    expect(await pullEntities(worker, 'project')).toMatchObject([{ id: projectId }]);
  });

  test('cannot be undone after the account joined another company', async ({ owner, worker, otherCompany }) => {
    await moveToCompany(owner, worker, otherCompany);

    const response = await owner.reactivateMember(getMemberKey(worker));

    expect(response).toMatchObject({ status: 409, body: { code: 'member_joined_elsewhere' } });
  });

  test('makes the requests of the former membership stale', async ({ owner, worker, otherCompany }) => {
    await moveToCompany(owner, worker, otherCompany);

    const response = await worker.listScopes({}, { headers: { [MEMBER_UID_HEADER]: worker.uid } });

    expect(response).toMatchObject({ status: 403, body: { code: 'stale_membership' } });
  });
});

describe('the last sync', () => {
  test('is null before the first one', async ({ owner, worker }) => {
    expect(await getBody(owner.getLastSync(getMemberKey(worker)))).toEqual({ lastSyncedAt: null });
  });

  test('is the time of the latest one', async ({ server, owner, worker }) => {
    await worker.listScopes({});
    server.clock.advanceMinutes(5);

    await worker.listScopes({});

    expect(await getBody(owner.getLastSync(getMemberKey(worker)))).toEqual({
      lastSyncedAt: '2027-01-08T19:05:00.000Z',
    });
  });

  test("changes no colleague's cursor", async ({ owner, worker }) => {
    const scopesBefore = await getBody(owner.listScopes({}));

    await worker.listScopes({});

    expect(await getBody(owner.listScopes({}))).toEqual(scopesBefore);
  });
});
