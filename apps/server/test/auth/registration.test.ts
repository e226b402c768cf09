import type { RegistrationInput } from '@logbook/domain';
import { expect } from 'vitest';
import { findAccount } from '../../src/features/auth/account-queries';
import { generateEmail } from '../support/create-test-account';
import { requestCode } from '../support/request-code';
import { runConcurrently } from '../support/run-concurrently';
import { test } from '../support/server-test';
import type { TestServer } from '../support/start-test-server';

async function startRegistration(server: TestServer): Promise<RegistrationInput> {
  const email = generateEmail();
  const code = await requestCode(server, email, 'registration');
  return { email, code, password: 'žeriav-a-bager', displayName: 'Ľuboš Kráľ', language: 'sk' };
}

test('registers and signs in with the mailed code', async ({ server, anonymous }) => {
  const input = await startRegistration(server);

  const response = await anonymous.registerAccount(input);

  expect(response.body).toEqual({
    token: expect.stringMatching(/^[\w-]{43}$/),
    account: { accountId: expect.any(String), email: input.email, displayName: 'Ľuboš Kráľ', language: 'sk' },
    membership: null,
  });
});

test('creates no account before the code is verified', async ({ server }) => {
  const { email } = await startRegistration(server);

  expect(await findAccount(server.database, email)).toBeUndefined();
});

test('stores the code as an Argon2id hash', async ({ server }) => {
  const { email } = await startRegistration(server);

  const rows = await server.database
    .selectFrom('verificationCodes')
    .select('codeHash')
    .where('email', '=', email)
    .execute();

  expect(rows).toEqual([{ codeHash: expect.stringMatching(/^\$argon2id\$/) }]);
});

test('stores the password as an Argon2id hash', async ({ server, anonymous }) => {
  const input = await startRegistration(server);

  await anonymous.registerAccount(input);

  expect((await findAccount(server.database, input.email))?.passwordHash).toMatch(/^\$argon2id\$/);
});

test('ignores case and spaces in the address, and separators in the code', async ({ server, anonymous }) => {
  const input = await startRegistration(server);
  const code = `${input.code.slice(0, 3)} - ${input.code.slice(3)}`;

  const response = await anonymous.registerAccount({ ...input, email: ` ${input.email.toUpperCase()} `, code });

  expect(response.body.account.email).toBe(input.email);
});

test.for([
  { elapsedMin: 9, status: 200 },
  { elapsedMin: 10, status: 400 },
])('answers $status to a code after $elapsedMin minutes', async ({ elapsedMin, status }, { server, anonymous }) => {
  const input = await startRegistration(server);
  server.clock.advanceMinutes(elapsedMin);

  expect(await anonymous.registerAccount(input)).toMatchObject({ status });
});

test.for([
  { failureCount: 4, status: 200 },
  { failureCount: 5, status: 400 },
])(
  'answers $status to the correct code after $failureCount wrong ones',
  async ({ failureCount, status }, { server, anonymous }) => {
    const input = await startRegistration(server);
    await runConcurrently(failureCount, () => anonymous.registerAccount({ ...input, code: 'AAAAAA' }));

    expect(await anonymous.registerAccount(input)).toMatchObject({ status });
  },
);

test('mails a notice instead of a code to a registered address', async ({ server, anonymous, owner }) => {
  const { email } = owner.session.account;

  const response = await anonymous.sendVerificationCode({ email, purpose: 'registration', language: 'sk' });

  expect([response.status, response.body]).toEqual([200, {}]);
  expect(server.mailbox.messages).toMatchObject([{ to: email, subject: 'Stavebný denník: účet už máte', code: null }]);
});

test('writes the mail in the requested language', async ({ server, anonymous }) => {
  await anonymous.sendVerificationCode({ email: generateEmail(), purpose: 'registration', language: 'en' });

  expect(server.mailbox.messages[0]?.text).toContain('The code is valid for 10 minutes.');
});

test('answers mail_unavailable when the mail server is down', async ({ server, anonymous }) => {
  await server.mailbox.close();

  const response = await anonymous.sendVerificationCode({
    email: generateEmail(),
    purpose: 'registration',
    language: 'sk',
  });

  expect(response).toMatchObject({ status: 503, body: { code: 'mail_unavailable' } });
});
