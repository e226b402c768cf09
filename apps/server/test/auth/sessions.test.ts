import { describe, expect } from 'vitest';
import { startSession } from '../../src/features/auth/session-lifecycle';
import { createApiClient, getBody } from '../support/api-client';
import { generateEmail, TEST_PASSWORD } from '../support/create-test-account';
import { updateMemberRow } from '../support/create-test-company';
import { test } from '../support/server-test';

describe('sign-in', () => {
  test('returns the account and its membership', async ({ anonymous, worker }) => {
    const { account, membership } = worker.session;

    const response = await anonymous.createSession({ email: account.email, password: TEST_PASSWORD });

    expect(response.body).toEqual({ token: expect.any(String), account, membership });
  });

  test('answers a wrong password and an unknown address identically', async ({ anonymous, worker }) => {
    const wrongPassword = await anonymous.createSession({ email: worker.session.account.email, password: 'wrong' });
    const unknownAddress = await anonymous.createSession({ email: generateEmail(), password: 'wrong' });

    expect(wrongPassword).toMatchObject({ status: 401, body: { code: 'invalid_credentials' } });
    expect(unknownAddress).toMatchObject({ status: 401, body: wrongPassword.body });
  });

  test('stores only a hash of the token', async ({ server, worker }) => {
    const { account, token } = worker.session;

    const row = await server.database
      .selectFrom('sessions')
      .selectAll()
      .where('accountId', '=', account.accountId)
      .executeTakeFirstOrThrow();

    expect(JSON.stringify(row)).not.toContain(token);
  });

  test('starts no session when the password changed after it was verified', async ({ server, worker }) => {
    const account = { ...worker.session.account, passwordHash: 'outdated', createdAt: server.clock.getNow() };

    await expect(startSession(server.database, account, server.clock.getNow())).rejects.toMatchObject({
      code: 'invalid_credentials',
    });
  });

  test('reports no membership for a deactivated member', async ({ server, worker }) => {
    await updateMemberRow(server, worker.uid, { active: false });

    expect(await getBody(worker.getIdentity({}))).toEqual({ account: worker.session.account, membership: null });
  });
});

test('sign-out revokes only the current session', async ({ server, anonymous, worker }) => {
  const otherSession = await getBody(
    anonymous.createSession({ email: worker.session.account.email, password: TEST_PASSWORD }),
  );

  await worker.deleteSession({});

  expect(await worker.getIdentity({})).toMatchObject({ status: 401, body: { code: 'unauthenticated' } });
  expect(await createApiClient(server.url, otherSession).getIdentity({})).toMatchObject({ status: 200 });
});
