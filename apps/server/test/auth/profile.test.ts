import { describe, expect } from 'vitest';
import { createApiClient, getBody } from '../support/api-client';
import { connectSocket } from '../support/connect-socket';
import { TEST_PASSWORD } from '../support/create-test-account';
import { test } from '../support/server-test';
import { pullMember } from '../support/test-members';

describe('updateProfile', () => {
  test('saves the name and the language to the account', async ({ worker }) => {
    await worker.updateProfile({ displayName: 'Jožo Baláž', language: 'en' });

    expect((await getBody(worker.getIdentity({}))).account).toMatchObject({
      displayName: 'Jožo Baláž',
      language: 'en',
    });
  });

  test('renames the member for colleagues', async ({ manager, worker }) => {
    await worker.updateProfile({ displayName: 'Jožo Baláž' });

    expect(await pullMember(manager, worker.uid)).toMatchObject({ displayName: 'Jožo Baláž' });
  });

  test('rejects an empty change', async ({ worker }) => {
    expect(await worker.updateProfile({})).toMatchObject({ status: 400 });
  });
});

describe('changePassword', () => {
  const input = { password: TEST_PASSWORD, newPassword: 'another-password' };

  test.for([
    { password: input.newPassword, expectedStatus: 200 },
    { password: TEST_PASSWORD, expectedStatus: 401 },
  ])(
    'makes a sign-in with $password return $expectedStatus',
    async ({ password, expectedStatus }, { anonymous, worker }) => {
      await worker.changePassword(input);

      const response = await anonymous.createSession({ email: worker.session.account.email, password });

      expect(response.status).toBe(expectedStatus);
    },
  );

  test("keeps the caller's session", async ({ worker }) => {
    await getBody(worker.changePassword(input));

    expect(await worker.getIdentity({})).toMatchObject({ status: 200 });
  });

  test('ends another session and its socket', async ({ server, anonymous, worker }) => {
    const otherSession = await getBody(
      anonymous.createSession({ email: worker.session.account.email, password: TEST_PASSWORD }),
    );
    const { closeCode } = await connectSocket(server.url, otherSession);

    await worker.changePassword(input);

    expect(await closeCode).toBe(1008);
    expect(await createApiClient(server.url, otherSession).getIdentity({})).toMatchObject({ status: 401 });
  });

  test.for([
    { overrides: { password: 'wrong-password' }, expectedCode: 'invalid_credentials' },
    { overrides: { newPassword: 'short' }, expectedCode: 'invalid_input' },
  ])('rejects $overrides', async ({ overrides, expectedCode }, { worker }) => {
    expect(await worker.changePassword({ ...input, ...overrides })).toMatchObject({ body: { code: expectedCode } });
  });
});
