import { expect } from 'vitest';
import { getBody } from '../support/api-client';
import { createTestAccount, TEST_PASSWORD } from '../support/create-test-account';
import { runConcurrently } from '../support/run-concurrently';
import { test } from '../support/server-test';
import { getMemberKey, pullMember } from '../support/test-members';

const CONFIRMATION = { password: TEST_PASSWORD };

test('removes the credentials and the sessions', async ({ anonymous, worker }) => {
  await worker.deleteAccount(CONFIRMATION);

  expect(await worker.getIdentity({})).toMatchObject({ status: 401 });
  expect(await anonymous.createSession({ email: worker.session.account.email, ...CONFIRMATION })).toMatchObject({
    status: 401,
  });
});

test("keeps the name on the employer's records", async ({ owner, worker }) => {
  await worker.deleteAccount(CONFIRMATION);

  expect(await pullMember(owner, worker.uid)).toMatchObject({
    displayName: 'Jozef Baláž',
    active: false,
    hasAccount: false,
  });
});

test('works without a membership', async ({ server }) => {
  const account = await createTestAccount(server);

  expect(await account.deleteAccount(CONFIRMATION)).toMatchObject({ status: 200 });
});

test('needs the password', async ({ worker }) => {
  expect(await worker.deleteAccount({ password: 'wrong' })).toMatchObject({ body: { code: 'invalid_credentials' } });
});

test('shares the rate limit of sign-in', async ({ anonymous, worker }) => {
  await runConcurrently(10, () => anonymous.createSession({ email: worker.session.account.email, password: 'wrong' }));

  expect(await worker.deleteAccount(CONFIRMATION)).toMatchObject({ status: 429 });
});

test('is refused to the last owner', async ({ owner }) => {
  expect(await owner.deleteAccount(CONFIRMATION)).toMatchObject({ status: 409, body: { code: 'last_owner' } });
});

test('is allowed to the last owner of a closed company', async ({ owner }) => {
  await owner.closeCompany({ companyId: owner.companyId, ...CONFIRMATION });

  expect(await owner.deleteAccount(CONFIRMATION)).toMatchObject({ status: 200 });
});

test('is allowed to only one of two concurrent owners', async ({ owner, manager }) => {
  await getBody(owner.changeMemberRole({ ...getMemberKey(manager), role: 'owner' }));

  const responses = await Promise.all([owner.deleteAccount(CONFIRMATION), manager.deleteAccount(CONFIRMATION)]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('removes the push tokens', async ({ server, worker }) => {
  const token = `push-${worker.uid}`;
  await getBody(worker.registerPushToken({ service: 'fcm', token, language: 'sk' }));

  await getBody(worker.deleteAccount(CONFIRMATION));

  expect(await server.database.selectFrom('pushTokens').selectAll().where('token', '=', token).execute()).toEqual([]);
});
