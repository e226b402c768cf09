import { randomUUID } from 'node:crypto';
import { ROLES } from '@logbook/domain';
import { describe, expect } from 'vitest';
import { getBody } from '../support/api-client';
import { connectSocket } from '../support/connect-socket';
import { createTestAccount, TEST_PASSWORD } from '../support/create-test-account';
import type { TestMember } from '../support/create-test-company';
import { test } from '../support/server-test';
import { createTestLogEntry } from '../support/test-records';

function closeTestCompany(owner: TestMember, password = TEST_PASSWORD) {
  return owner.closeCompany({ companyId: owner.companyId, password });
}

describe('closeCompany', () => {
  test.for(ROLES)('ends the access of the %s', async (role, { company }) => {
    await closeTestCompany(company.owner);

    expect(await company[role].listScopes({})).toMatchObject({ status: 403, body: { code: 'no_membership' } });
  });

  test("closes the members' sockets", async ({ server, owner, worker }) => {
    const { closeCode } = await connectSocket(server.url, worker.session);

    await closeTestCompany(owner);

    expect(await closeCode).toBe(1008);
  });

  test('invalidates the invite code', async ({ server, company }) => {
    const account = await createTestAccount(server);
    await closeTestCompany(company.owner);

    const response = await account.joinCompany({ inviteCode: company.inviteCode, uid: randomUUID() });

    expect(response.body).toMatchObject({ code: 'invalid_invite_code' });
  });

  test('retains the records', async ({ server, owner, projectId }) => {
    const { id } = await createTestLogEntry(owner, projectId);

    await getBody(closeTestCompany(owner));

    const query = server.database.selectFrom('logEntries').select('id').where('projectId', '=', projectId);
    expect(await query.execute()).toEqual([{ id }]);
  });

  test('changes nothing with a wrong password', async ({ owner }) => {
    const response = await closeTestCompany(owner, 'wrong-password');

    expect(response.body).toMatchObject({ code: 'invalid_credentials' });
    expect(await owner.listScopes({})).toMatchObject({ status: 200 });
  });
});
