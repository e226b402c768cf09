import { describe, expect } from 'vitest';
import { findAccount } from '../../src/features/auth/account-queries';
import { startSession } from '../../src/features/auth/session-lifecycle';
import { createApiClient, getBody } from '../support/api-client';
import { generateEmail, TEST_PASSWORD } from '../support/create-test-account';
import { updateMemberRow } from '../support/create-test-company';
import { requestCode } from '../support/request-code';
import { runConcurrently } from '../support/run-concurrently';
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

describe('password reset', () => {
  const password = 'new-password';

  test('replaces the password', async ({ server, anonymous, worker }) => {
    const { email } = worker.session.account;
    const code = await requestCode(server, email, 'password_reset');

    await anonymous.resetPassword({ email, code, password });

    expect(await anonymous.createSession({ email, password })).toMatchObject({ status: 200 });
    expect(await anonymous.createSession({ email, password: TEST_PASSWORD })).toMatchObject({ status: 401 });
  });

  test('leaves only the new session valid', async ({ server, anonymous, worker }) => {
    const { email } = worker.session.account;
    const code = await requestCode(server, email, 'password_reset');

    const session = await getBody(anonymous.resetPassword({ email, code, password }));

    expect(await worker.getIdentity({})).toMatchObject({ status: 401 });
    expect(await createApiClient(server.url, session).getIdentity({})).toMatchObject({ status: 200 });
  });

  test('accepts a code once among concurrent requests', async ({ server, anonymous, worker }) => {
    const { email } = worker.session.account;
    const code = await requestCode(server, email, 'password_reset');

    const responses = await runConcurrently(3, () => anonymous.resetPassword({ email, code, password }));

    expect(responses.map((response) => response.status).sort()).toEqual([200, 400, 400]);
  });

  test('refuses a code that a newer one has replaced', async ({ server, anonymous, worker }) => {
    const { email } = worker.session.account;
    const code = await requestCode(server, email, 'password_reset');
    await requestCode(server, email, 'password_reset');

    const response = await anonymous.resetPassword({ email, code, password });

    expect(response).toMatchObject({ status: 400, body: { code: 'invalid_code' } });
  });

  test('refuses a registration code', async ({ server, anonymous }) => {
    const email = generateEmail();
    const code = await requestCode(server, email, 'registration');

    const response = await anonymous.resetPassword({ email, code, password });

    expect(response).toMatchObject({ status: 400, body: { code: 'invalid_code' } });
    expect(await findAccount(server.database, email)).toBeUndefined();
  });

  test('mails a notice instead of a code to an unknown address', async ({ server, anonymous }) => {
    const response = await anonymous.sendVerificationCode({
      email: generateEmail(),
      purpose: 'password_reset',
      language: 'sk',
    });

    expect([response.status, response.body]).toEqual([200, {}]);
    expect(server.mailbox.messages).toMatchObject([{ subject: 'Stavebný denník: účet sme nenašli', code: null }]);
  });
});
