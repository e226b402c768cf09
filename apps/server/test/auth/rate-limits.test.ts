import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { countAttempt, deleteExpiredRateLimits } from '../../src/http/rate-limits';
import { createApiClient, getBody } from '../support/api-client';
import { createTestAccount, generateEmail, TEST_PASSWORD } from '../support/create-test-account';
import type { TestMember } from '../support/create-test-company';
import { runConcurrently } from '../support/run-concurrently';
import { test } from '../support/server-test';
import type { TestServer } from '../support/start-test-server';

const SITE_IP_ADDRESS = '192.0.2.1';

function signIn(
  server: TestServer,
  member: TestMember,
  { password = TEST_PASSWORD, ipAddress = SITE_IP_ADDRESS } = {},
) {
  return createApiClient(server.url, { ipAddress }).createSession({ email: member.session.account.email, password });
}

function failSignIn(server: TestServer, member: TestMember, attemptCount: number) {
  return runConcurrently(attemptCount, () => signIn(server, member, { password: 'wrong' }));
}

test('checks only 10 of 15 concurrent password guesses', async ({ server, worker }) => {
  const responses = await failSignIn(server, worker, 15);

  expect(responses.filter((response) => response.status === 429)).toHaveLength(5);
});

test('applies the sign-in limit in another server process', async ({ server, secondServer, worker }) => {
  await failSignIn(server, worker, 10);

  expect(await signIn(secondServer, worker)).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
});

test('admits a colleague behind the IP address of a blocked user', async ({ server, worker, manager }) => {
  await failSignIn(server, worker, 310);

  expect(await signIn(server, manager)).toMatchObject({ status: 200 });
});

test('admits a blocked user from another IP address', async ({ server, worker }) => {
  await failSignIn(server, worker, 11);

  expect(await signIn(server, worker, { ipAddress: '192.0.2.2' })).toMatchObject({ status: 200 });
});

test('admits a blocked user after 15 minutes', async ({ server, worker }) => {
  await failSignIn(server, worker, 11);
  server.clock.advanceMinutes(15);

  expect(await signIn(server, worker)).toMatchObject({ status: 200 });
});

test('does not count a successful sign-in', async ({ server, worker }) => {
  await failSignIn(server, worker, 9);
  await getBody(signIn(server, worker));

  expect(await signIn(server, worker)).toMatchObject({ status: 200 });
});

test('mails at most 5 codes to one address in 15 minutes', async ({ server, anonymous }) => {
  const email = generateEmail();

  await runConcurrently(7, () => anonymous.sendVerificationCode({ email, purpose: 'registration', language: 'sk' }));

  expect(server.mailbox.messages).toHaveLength(5);
});

test('refuses a correct invite code after 10 wrong ones', async ({ server, company }) => {
  const account = await createTestAccount(server);
  await runConcurrently(10, () => account.joinCompany({ inviteCode: '00000000', uid: randomUUID() }));

  const response = await account.joinCompany({ inviteCode: company.inviteCode, uid: randomUUID() });

  expect(response).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
});

test('deletes only the expired counters', async ({ server }) => {
  server.clock.setNow('2001-01-01T10:00Z');
  await countAttempt(server, [['signInPerIp', '192.0.2.3']]);
  server.clock.advanceMinutes(15);
  await countAttempt(server, [['signInPerIp', '192.0.2.4']]);

  await deleteExpiredRateLimits(server.database, server.clock.getNow());

  const rows = await server.database
    .selectFrom('rateLimits')
    .select('expiresAt')
    .where('expiresAt', '<', '2002-01-01')
    .execute();
  expect(rows).toEqual([{ expiresAt: '2001-01-01T10:30:00.000Z' }]);
});

test('applies the limit of code requests in another server process', async ({ anonymous, secondServer }) => {
  const input = { email: generateEmail(), purpose: 'registration', language: 'sk' } as const;
  await runConcurrently(5, () => anonymous.sendVerificationCode(input));

  const response = await createApiClient(secondServer.url).sendVerificationCode(input);

  expect(response).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
});

test('applies the limit of invite codes in another server process', async ({ server, secondServer }) => {
  const account = await createTestAccount(server);
  const input = { inviteCode: '00000000', uid: randomUUID() };
  await runConcurrently(10, () => account.joinCompany(input));

  const response = await createApiClient(secondServer.url, account.session).joinCompany(input);

  expect(response).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
});

test('ignores an address that the client puts before that of the trusted proxy', async ({ server, worker }) => {
  await failSignIn(server, worker, 10);

  expect(await signIn(server, worker, { ipAddress: `192.0.2.99, ${SITE_IP_ADDRESS}` })).toMatchObject({ status: 429 });
});
