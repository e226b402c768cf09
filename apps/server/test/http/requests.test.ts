import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { describe, expect } from 'vitest';
import { WebSocket } from 'ws';
import { createApiClient, getBody } from '../support/api-client';
import { generateEmail, TEST_PASSWORD } from '../support/create-test-account';
import { pullEntities } from '../support/pull-records';
import { requestCode } from '../support/request-code';
import { test } from '../support/server-test';
import { createProjectInput } from '../support/test-inputs';

const JSON_TYPE = 'application/json';

describe('invalid input', () => {
  test.for([
    { field: 'radiusM', value: 49 },
    { field: 'lat', value: 1e308 },
    { field: 'name', value: 'Dom\0' },
    { field: 'name', value: undefined },
    { field: 'startDate', value: '2027-02-30' },
    { field: 'id', value: 'not-a-uuid' },
    { field: 'status', value: 'closed' },
  ])('gets 400 naming $field for $value', async ({ field, value }, { manager }) => {
    const response = await manager.createProject(createProjectInput(manager.companyId, { [field]: value }));

    expect(response).toMatchObject({
      status: 400,
      body: { code: 'invalid_input', message: expect.stringContaining(`"${field}"`) },
    });
  });

  test.for(['idempotency-key', 'x-recorded-at', 'x-sent-at'])(
    'gets 400 naming the header %s',
    async (name, { manager }) => {
      const response = await manager.createProject(createProjectInput(manager.companyId), { headers: { [name]: 'x' } });

      expect(response).toMatchObject({ status: 400, body: { message: expect.stringContaining(`"${name}"`) } });
    },
  );

  test.for([
    { name: 'malformed JSON', body: '{', contentType: JSON_TYPE, code: 'invalid_input' },
    { name: 'a JSON string', body: '"text"', contentType: JSON_TYPE, code: 'invalid_input' },
    {
      name: 'deep nesting',
      body: `{"email":${'['.repeat(50_000)}${']'.repeat(50_000)}}`,
      contentType: JSON_TYPE,
      code: 'invalid_input',
    },
    { name: 'XML', body: '<a/>', contentType: 'application/xml', code: 'invalid_input' },
    { name: 'more than 1 MB', body: ' '.repeat(1024 * 1024 + 1), contentType: JSON_TYPE, code: 'payload_too_large' },
  ])('gets $code for $name', async ({ body, contentType, code }, { server }) => {
    const response = await fetch(`${server.url}/sessions`, {
      method: 'POST',
      headers: { 'content-type': contentType },
      body,
    });

    expect(await response.json()).toEqual({ code, message: expect.any(String) });
  });

  test.for([
    { path: '/unknown', code: 'not_found' },
    { path: '/dev/mailbox', code: 'not_found' },
    { path: '/sync/%E0%A4%A', code: 'invalid_input' },
  ])('gets $code for the path $path', async ({ path, code }, { server }) => {
    const response = await fetch(server.url + path);

    expect(await response.json()).toEqual({ code, message: expect.any(String) });
  });
});

test('prefers a path parameter to a body field of the same name', async ({ server, manager }) => {
  const id = randomUUID();

  await fetch(`${server.url}/projects/${manager.companyId}/${id}`, {
    method: 'PUT',
    headers: { authorization: `Bearer ${manager.session.token}`, 'content-type': JSON_TYPE },
    body: JSON.stringify(createProjectInput(randomUUID())),
  });

  expect(await pullEntities(manager, 'project')).toMatchObject([{ id, companyId: manager.companyId }]);
});

test.for(['/health', '/sync', '/unknown', '/sync/%E0%A4%A'])(
  'sends the security headers for %s',
  async (path, { server }) => {
    const { headers } = await fetch(server.url + path);

    expect(Object.fromEntries(headers)).toMatchObject({
      'cache-control': 'no-store',
      'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
      'referrer-policy': 'no-referrer',
      'strict-transport-security': 'max-age=31536000',
      'x-content-type-options': 'nosniff',
    });
  },
);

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

describe('/health', () => {
  test.for(['GET', 'HEAD'])('answers 200 to %s', async (method, { server }) => {
    expect(await fetch(`${server.url}/health`, { method })).toMatchObject({ status: 200 });
  });

  test('answers 500 without a database', async ({ server }) => {
    await server.database.destroy();

    expect(await fetch(`${server.url}/health`)).toMatchObject({ status: 500 });
  });
});
