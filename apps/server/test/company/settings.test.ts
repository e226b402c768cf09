import { randomUUID } from 'node:crypto';
import { ROLES } from '@logbook/domain';
import { describe, expect } from 'vitest';
import { getBody } from '../support/api-client';
import { connectSocket } from '../support/connect-socket';
import { createTestAccount, TEST_PASSWORD } from '../support/create-test-account';
import type { TestMember } from '../support/create-test-company';
import { pullEntities } from '../support/pull-records';
import { test } from '../support/server-test';
import { getInstant } from '../support/test-inputs';
import { createTestLogEntry, createTestShift } from '../support/test-records';

describe('updateCompany', () => {
  test('sends the new details to every member', async ({ owner, worker }) => {
    await owner.updateCompany({ companyId: owner.companyId, ico: '12 345 678', address: ' Hlavná 1, Trnava ' });

    expect(await pullEntities(worker, 'company')).toMatchObject([
      { name: 'Stavby Kováč s.r.o.', ico: '12345678', address: 'Hlavná 1, Trnava' },
    ]);
  });

  test('applies new work rules to later days only', async ({ owner, worker, projectId }) => {
    await createTestShift(worker, projectId, getInstant('7:00', '2027-01-07'), getInstant('16:30', '2027-01-07'));

    await owner.updateCompany({ companyId: owner.companyId, standardDayMinutes: 450, breakMinutes: 45 });
    await createTestShift(worker, projectId, getInstant('7:00'), getInstant('16:30'));

    expect(await pullEntities(worker, 'shift')).toMatchObject([
      { breakMin: 30, workedMin: 540, overtimeMin: 60 },
      { breakMin: 45, workedMin: 525, overtimeMin: 75 },
    ]);
  });

  test.for([
    { name: ' ' },
    { ico: '123' },
    { standardDayMinutes: 0 },
    { breakMinutes: 121 },
    { breakAfterMinutes: 119 },
  ])('rejects %o', async (changes, { owner }) => {
    const response = await owner.updateCompany({ companyId: owner.companyId, ...changes });

    expect(response).toMatchObject({ status: 400, body: { code: 'invalid_input' } });
  });
});

describe('closeCompany', () => {
  function closeTestCompany(owner: TestMember, password = TEST_PASSWORD) {
    return owner.closeCompany({ companyId: owner.companyId, password });
  }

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
