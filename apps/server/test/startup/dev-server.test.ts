import { calculateStock, getLocalDay, type Role } from '@logbook/domain';
import { expect, inject, onTestFinished } from 'vitest';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from '../../dev/demo-accounts';
import { type DevServer, startDevServer } from '../../dev/start-dev-server';
import { createApiClient, getBody } from '../support/api-client';
import { generateEmail } from '../support/create-test-account';
import { FakeClock } from '../support/fake-clock';
import { pullEntities } from '../support/pull-records';
import { test } from '../support/server-test';

async function startServer(mediaDirectory: string, databaseUrl = inject('databaseUrl'), clock = new FakeClock()) {
  const server = await startDevServer({ databaseUrl, port: 0, mediaDirectory, clock });
  onTestFinished(() => server.close());
  return server;
}

async function signIn(server: DevServer, role: Role) {
  const credentials = { email: DEMO_ACCOUNTS[role], password: DEMO_PASSWORD };
  return createApiClient(server.url, await getBody(createApiClient(server.url).createSession(credentials)));
}

test('creates a missing database and seeds the demo company once', async ({
  temporaryDirectory,
  unusedDatabaseUrl,
}) => {
  const server = await startServer(temporaryDirectory, unusedDatabaseUrl);

  await Promise.all([server.seedDemoCompany(), server.seedDemoCompany()]);

  const owner = await signIn(server, 'owner');
  const stock = calculateStock(await pullEntities(owner, 'materialMove'));
  expect(await pullEntities(owner, 'company')).toMatchObject([
    { name: 'Stavby Kováč s.r.o.', logoUrl: expect.any(String) },
  ]);
  expect(await pullEntities(owner, 'member')).toHaveLength(9);
  expect(await pullEntities(owner, 'project')).toHaveLength(3);
  expect(stock).toContainEqual(expect.objectContaining({ name: 'Betón', unit: 'm³', remainingQty: 11 }));
});

test.for([
  { name: 'just after midnight on a Sunday', now: '2027-03-27T23:01:00.000Z' },
  { name: 'just before midnight on a Wednesday', now: '2027-07-14T21:59:00.000Z' },
])('seeds a working day in progress $name', async ({ now }, { temporaryDirectory, unusedDatabaseUrl }) => {
  const server = await startServer(temporaryDirectory, unusedDatabaseUrl, new FakeClock(now));

  await server.seedDemoCompany();

  const manager = await signIn(server, 'manager');
  const shifts = await pullEntities(manager, 'shift');
  const entries = await pullEntities(manager, 'logEntry');
  const today = getLocalDay(now);
  expect(shifts.filter((shift) => shift.day === today && shift.inAt <= now)).toHaveLength(5);
  expect(entries.filter((entry) => entry.day === today && entry.createdAt <= now)).toHaveLength(2);
  expect(shifts.filter((shift) => shift.day < today && shift.status === 'open')).toHaveLength(1);
  expect(shifts.flatMap((shift) => shift.flags)).toEqual(['overlap']);
});

test('lists mails newest first at /dev/mailbox', async ({ temporaryDirectory }) => {
  const server = await startServer(temporaryDirectory);
  const client = createApiClient(server.url);
  const email = generateEmail();
  await client.sendVerificationCode({ email, purpose: 'password_reset', language: 'sk' });
  await client.sendVerificationCode({ email, purpose: 'registration', language: 'sk' });

  const response = await fetch(`${server.url}/dev/mailbox`);

  expect(await response.json()).toMatchObject({
    messages: [
      { to: email, code: expect.stringMatching(/^\d{6}$/), receivedAt: '2027-01-08T19:00:00.000Z' },
      { to: email, code: null },
    ],
  });
});

test('fails only the formatter after isFormatterFailing is set', async ({ temporaryDirectory, manager }) => {
  const server = await startServer(temporaryDirectory);
  const client = createApiClient(server.url, manager.session);

  await fetch(`${server.url}/dev/faults`, {
    method: 'PUT',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ isFormatterFailing: true, isWeatherFailing: false }),
  });

  expect(await client.formatTranscript({ transcript: 'betón' })).toMatchObject({ status: 502 });
  expect(await client.getWeather({ lat: 48.4, lng: 17.6, recordedAt: '2027-01-08T14:00Z' })).toMatchObject({
    status: 200,
  });
});
