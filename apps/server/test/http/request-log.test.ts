import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { expect } from 'vitest';
import { WebSocket } from 'ws';
import { createApiClient, getBody } from '../support/api-client';
import { generateEmail, TEST_PASSWORD } from '../support/create-test-account';
import { requestCode } from '../support/request-code';
import { test } from '../support/server-test';

test('logs a request as JSON under the id in its response', async ({ server }) => {
  const { headers } = await fetch(`${server.url}/health`);

  expect(server.logLines.map((line): unknown => JSON.parse(line))).toContainEqual(
    expect.objectContaining({ reqId: headers.get('x-request-id'), req: { method: 'GET', route: '/health' } }),
  );
});

test('logs no address, code or password of a registration', async ({ server, anonymous, company: { inviteCode } }) => {
  const email = generateEmail();
  const code = await requestCode(server, email, 'registration');

  const session = await getBody(
    anonymous.registerAccount({ email, code, password: TEST_PASSWORD, displayName: 'Ján', language: 'sk' }),
  );
  await getBody(createApiClient(server.url, session).joinCompany({ inviteCode, uid: randomUUID() }));

  const secrets = [email, code, TEST_PASSWORD, session.token, inviteCode];
  expect(server.logLines.join('')).not.toMatch(new RegExp(`(?<!\\w)(${secrets.join('|')})(?!\\w)`));
});

test('logs no URL of a WebSocket request to another route', async ({ server }) => {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/health?lat=48.987654321`);

  await once(socket, 'close');

  expect(server.logLines.join('')).not.toContain('48.987654321');
});

test('logs routes and failures without tokens, coordinates or content', async ({ server, manager }) => {
  server.logFormatter.isFailing = true;

  await manager.findAddress({ lat: 48.987654321, lng: 17.5 });
  await manager.formatTranscript({ transcript: 'dôverný text\n    at dôverný riadok' });
  await fetch(`${server.url}/unknown?lat=48.987654321`);

  const log = server.logLines.join('');
  expect(log).toContain('"route":"/addresses/reverse"');
  expect(log).toContain('"operation":"POST /formatter"');
  expect(log).not.toContain(manager.session.token);
  expect(log).not.toMatch(/48\.987654321|dôverný/);
});
