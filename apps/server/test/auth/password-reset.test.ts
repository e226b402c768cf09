import { expect } from 'vitest';
import { findAccount } from '../../src/features/auth/account-queries';
import { createApiClient, getBody } from '../support/api-client';
import { generateEmail, TEST_PASSWORD } from '../support/create-test-account';
import type { TestMember } from '../support/create-test-company';
import { requestCode } from '../support/request-code';
import { runConcurrently } from '../support/run-concurrently';
import { test } from '../support/server-test';
import type { TestServer } from '../support/start-test-server';

const NEW_PASSWORD = 'new-password';

/** Requests a code for the account of `member`, and returns the input that completes the reset. */
async function startPasswordReset(server: TestServer, member: TestMember) {
  const { email } = member.session.account;
  return { email, code: await requestCode(server, email, 'password_reset'), password: NEW_PASSWORD };
}

test('replaces the password', async ({ server, anonymous, worker }) => {
  const input = await startPasswordReset(server, worker);

  await anonymous.resetPassword(input);

  expect(await anonymous.createSession({ email: input.email, password: NEW_PASSWORD })).toMatchObject({ status: 200 });
  expect(await anonymous.createSession({ email: input.email, password: TEST_PASSWORD })).toMatchObject({ status: 401 });
});

test('leaves only the new session valid', async ({ server, anonymous, worker }) => {
  const input = await startPasswordReset(server, worker);

  const session = await getBody(anonymous.resetPassword(input));

  expect(await worker.getIdentity({})).toMatchObject({ status: 401 });
  expect(await createApiClient(server.url, session).getIdentity({})).toMatchObject({ status: 200 });
});

test('accepts a code once among concurrent requests', async ({ server, anonymous, worker }) => {
  const input = await startPasswordReset(server, worker);

  const responses = await runConcurrently(3, () => anonymous.resetPassword(input));

  expect(responses.map((response) => response.status).sort()).toEqual([200, 400, 400]);
});

test('refuses a code that a newer one has replaced', async ({ server, anonymous, worker }) => {
  const input = await startPasswordReset(server, worker);
  await startPasswordReset(server, worker);

  const response = await anonymous.resetPassword(input);

  expect(response).toMatchObject({ status: 400, body: { code: 'invalid_code' } });
});

test('refuses a registration code', async ({ server, anonymous }) => {
  const email = generateEmail();
  const code = await requestCode(server, email, 'registration');

  const response = await anonymous.resetPassword({ email, code, password: NEW_PASSWORD });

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
