import { MEMBER_UID_HEADER } from '@logbook/domain';
import { describe, expect } from 'vitest';
import { getBody } from '../support/api-client';
import { connectSocket } from '../support/connect-socket';
import { pullEntities } from '../support/pull-records';
import { test } from '../support/server-test';
import { getInstant } from '../support/test-inputs';
import { getMemberKey, moveToCompany } from '../support/test-members';
import { createTestShift } from '../support/test-records';

describe('deactivation', () => {
  test("closes the member's socket on another process", async ({ secondServer, owner, worker }) => {
    const { closeCode } = await connectSocket(secondServer.url, worker.session);

    await owner.deactivateMember(getMemberKey(worker));

    expect(await closeCode).toBe(1008);
  });

  test('leaves an open shift open', async ({ owner, worker, projectId }) => {
    await createTestShift(worker, projectId, getInstant('7:00'));

    await getBody(owner.deactivateMember(getMemberKey(worker)));

    expect(await pullEntities(owner, 'shift')).toMatchObject([{ uid: worker.uid, status: 'open' }]);
  });

  test('is refused for the last owner', async ({ owner }) => {
    expect(await owner.deactivateMember(getMemberKey(owner))).toMatchObject({
      status: 409,
      body: { code: 'last_owner' },
    });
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
