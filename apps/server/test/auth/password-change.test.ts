import { expect } from 'vitest';
import { createApiClient, getBody } from '../support/api-client';
import { connectSocket } from '../support/connect-socket';
import { TEST_PASSWORD } from '../support/create-test-account';
import { test } from '../support/server-test';

const PASSWORD_CHANGE = { password: TEST_PASSWORD, newPassword: 'another-password' };

test.for([
  { password: PASSWORD_CHANGE.newPassword, expectedStatus: 200 },
  { password: TEST_PASSWORD, expectedStatus: 401 },
])(
  'makes a sign-in with $password return $expectedStatus',
  async ({ password, expectedStatus }, { anonymous, worker }) => {
    await worker.changePassword(PASSWORD_CHANGE);

    const response = await anonymous.createSession({ email: worker.session.account.email, password });

    expect(response.status).toBe(expectedStatus);
  },
);

test("keeps the caller's session", async ({ worker }) => {
  await getBody(worker.changePassword(PASSWORD_CHANGE));

  expect(await worker.getIdentity({})).toMatchObject({ status: 200 });
});

test('ends another session and its socket', async ({ server, anonymous, worker }) => {
  const otherSession = await getBody(
    anonymous.createSession({ email: worker.session.account.email, password: TEST_PASSWORD }),
  );
  const { closeCode } = await connectSocket(server.url, otherSession);

  await worker.changePassword(PASSWORD_CHANGE);

  expect(await closeCode).toBe(1008);
  expect(await createApiClient(server.url, otherSession).getIdentity({})).toMatchObject({ status: 401 });
});

test.for([
  { name: 'a wrong current password', overrides: { password: 'wrong-password' }, expectedCode: 'invalid_credentials' },
  { name: 'a short new password', overrides: { newPassword: 'short' }, expectedCode: 'invalid_input' },
])('rejects $name', async ({ overrides, expectedCode }, { worker }) => {
  expect(await worker.changePassword({ ...PASSWORD_CHANGE, ...overrides })).toMatchObject({
    body: { code: expectedCode },
  });
});
