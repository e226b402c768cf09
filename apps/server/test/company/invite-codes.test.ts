import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { getBody } from '../support/api-client';
import { createTestAccount } from '../support/create-test-account';
import type { TestCompany } from '../support/create-test-company';
import { pullEntities } from '../support/pull-records';
import { test } from '../support/server-test';
import type { TestServer } from '../support/start-test-server';
import { getInstant } from '../support/test-inputs';
import { detachAccountRow, getMemberKey, pullMember } from '../support/test-members';
import { createTestShift } from '../support/test-records';

async function joinWithNewAccount(server: TestServer, inviteCode: string) {
  const account = await createTestAccount(server);
  return { account, response: await account.joinCompany({ inviteCode, uid: randomUUID() }) };
}

describe("the company's invite code", () => {
  test('admits a worker after it is renewed', async ({ server, owner }) => {
    const { inviteCode } = await getBody(owner.renewInviteCode({ companyId: owner.companyId }));

    const { response } = await joinWithNewAccount(server, inviteCode);

    expect(response.body).toMatchObject({ companyId: owner.companyId });
  });

  test('invalidates its predecessor', async ({ server, company }) => {
    await company.owner.renewInviteCode({ companyId: company.companyId });

    const { response } = await joinWithNewAccount(server, company.inviteCode);

    expect(response.body).toMatchObject({ code: 'invalid_invite_code' });
  });

  test('does not readmit a deactivated member', async ({ company, owner, worker }) => {
    await owner.deactivateMember(getMemberKey(worker));

    const response = await worker.joinCompany({ inviteCode: company.inviteCode, uid: randomUUID() });

    expect(response).toMatchObject({ status: 403, body: { code: 'member_deactivated' } });
  });
});

describe('a personal invite code', () => {
  /** Returns the code of the company's worker, whose account is detached first. */
  async function inviteWorker(server: TestServer, { owner, worker }: TestCompany): Promise<string> {
    await detachAccountRow(server, worker);
    return (await getBody(owner.renewPersonalInviteCode(getMemberKey(worker)))).inviteCode;
  }

  test("gives the account the member's history", async ({ server, company, worker, projectId }) => {
    const { id } = await createTestShift(worker, projectId, getInstant('7:00'), getInstant('15:00'));

    const { account } = await joinWithNewAccount(server, await inviteWorker(server, company));

    expect(await pullEntities(account, 'shift')).toMatchObject([{ id, uid: worker.uid }]);
  });

  test('returns the same membership to a repeated request', async ({ server, company, worker }) => {
    const inviteCode = await inviteWorker(server, company);
    const { account } = await joinWithNewAccount(server, inviteCode);

    const response = await account.joinCompany({ inviteCode, uid: randomUUID() });

    expect(response.body).toEqual(getMemberKey(worker));
  });

  test('admits one of two concurrent accounts', async ({ server, secondServer, company }) => {
    const inviteCode = await inviteWorker(server, company);

    const results = await Promise.all([
      joinWithNewAccount(server, inviteCode),
      joinWithNewAccount(secondServer, inviteCode),
    ]);

    expect(results.map(({ response }) => response.status).sort()).toEqual([200, 400]);
  });

  test('reaches owners only', async ({ server, company, owner, manager, worker }) => {
    const inviteCode = await inviteWorker(server, company);

    expect(await pullMember(owner, worker.uid)).toMatchObject({ inviteCode });
    expect(await pullMember(manager, worker.uid)).not.toHaveProperty('inviteCode');
  });

  test('stays invalid after deactivation and reactivation', async ({ server, company, owner, worker }) => {
    const inviteCode = await inviteWorker(server, company);
    await getBody(owner.deactivateMember(getMemberKey(worker)));
    await getBody(owner.reactivateMember(getMemberKey(worker)));

    const { response } = await joinWithNewAccount(server, inviteCode);

    expect(response.body).toMatchObject({ code: 'invalid_invite_code' });
  });

  test("is refused to another company's member", async ({ server, company, otherCompany }) => {
    const inviteCode = await inviteWorker(server, company);

    const response = await otherCompany.worker.joinCompany({ inviteCode, uid: randomUUID() });

    expect(response.body).toMatchObject({ code: 'already_member' });
  });

  test('is not issued for a member with an account', async ({ owner, worker }) => {
    const response = await owner.renewPersonalInviteCode(getMemberKey(worker));

    expect(response).toMatchObject({ status: 409, body: { code: 'member_state_changed' } });
  });
});
