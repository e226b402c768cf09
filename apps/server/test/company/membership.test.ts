import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { createTestAccount } from '../support/create-test-account';
import { pullEntities } from '../support/pull-records';
import { runConcurrently } from '../support/run-concurrently';
import { test } from '../support/server-test';

function createCompanyInput() {
  return { id: randomUUID(), name: 'Murárstvo Žiak', ownerUid: randomUUID() };
}

describe('createCompany', () => {
  test('round-trips a company with the default rules', async ({ server }) => {
    const account = await createTestAccount(server);
    const input = createCompanyInput();

    await account.createCompany(input);

    expect(await pullEntities(account, 'company')).toEqual([
      {
        id: input.id,
        name: 'Murárstvo Žiak',
        ico: null,
        address: null,
        logoUrl: null,
        inviteCode: expect.stringMatching(/^[2-9A-HJKMNPR-Z]{8}$/),
        standardDayMinutes: 480,
        breakAfterMinutes: 360,
        breakMinutes: 30,
        createdAt: '2027-01-08T19:00:00.000Z',
      },
    ]);
  });

  test('round-trips the caller as its owner', async ({ server }) => {
    const account = await createTestAccount(server, 'Ondrej Žiak');
    const input = createCompanyInput();

    await account.createCompany(input);

    expect(await pullEntities(account, 'member')).toEqual([
      {
        uid: input.ownerUid,
        companyId: input.id,
        displayName: 'Ondrej Žiak',
        role: 'owner',
        trade: null,
        hourlyRate: null,
        inviteCode: null,
        active: true,
        hasAccount: true,
      },
    ]);
  });

  test('returns the same membership to a repeated request', async ({ server }) => {
    const account = await createTestAccount(server);
    const input = createCompanyInput();

    const responses = await runConcurrently(2, () => account.createCompany(input));

    const body = { companyId: input.id, uid: input.ownerUid };
    expect(responses).toMatchObject([{ body }, { body }]);
  });

  test('creates only one of two concurrent companies of an account', async ({ server }) => {
    const account = await createTestAccount(server);

    const responses = await runConcurrently(2, () => account.createCompany(createCompanyInput()));

    expect(responses.filter((response) => response.status !== 200)).toMatchObject([
      { body: { code: 'already_member' } },
    ]);
  });

  test('refuses the id of another company', async ({ server, company }) => {
    const account = await createTestAccount(server);

    const response = await account.createCompany({ ...createCompanyInput(), id: company.companyId });

    expect(response).toMatchObject({ status: 409, body: { code: 'id_conflict' } });
  });
});

describe('joinCompany', () => {
  test('adds a worker, ignoring case and separators in the code', async ({ server, company }) => {
    const account = await createTestAccount(server);
    const uid = randomUUID();
    const inviteCode = `${company.inviteCode.slice(0, 4)} - ${company.inviteCode.slice(4)}`.toLowerCase();

    await account.joinCompany({ inviteCode, uid });

    expect(await pullEntities(company.owner, 'member')).toContainEqual(
      expect.objectContaining({ uid, role: 'worker' }),
    );
  });

  test('returns the existing membership to a member', async ({ company, worker }) => {
    const response = await worker.joinCompany({ inviteCode: company.inviteCode, uid: randomUUID() });

    expect(response.body).toEqual(worker.session.membership);
  });

  test('refuses an unknown code', async ({ server }) => {
    const account = await createTestAccount(server);

    const response = await account.joinCompany({ inviteCode: '00000000', uid: randomUUID() });

    expect(response).toMatchObject({ status: 400, body: { code: 'invalid_invite_code' } });
  });

  test('refuses a member of another company', async ({ worker, otherCompany }) => {
    const response = await worker.joinCompany({ inviteCode: otherCompany.inviteCode, uid: randomUUID() });

    expect(response).toMatchObject({ status: 409, body: { code: 'already_member' } });
  });

  test('refuses the uid of an existing member', async ({ server, company }) => {
    const account = await createTestAccount(server);

    const response = await account.joinCompany({ inviteCode: company.inviteCode, uid: company.owner.uid });

    expect(response).toMatchObject({ status: 409, body: { code: 'id_conflict' } });
  });
});
