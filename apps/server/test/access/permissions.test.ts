import { buildRequest } from '@logbook/domain';
import { expect } from 'vitest';
import { OPERATIONS } from '../support/api-client';
import { listRegisteredRoutes } from '../support/list-registered-routes';
import { PERMISSION_MATRIX, PLAIN_ROUTES } from './permission-matrix';
import { test } from './support/access-test';
import { mapCallers } from './support/create-callers';
import { createValidInput } from './support/create-valid-input';
import {
  COMMAND_NAMES,
  createAuthorizationHeader,
  OPERATION_NAMES,
  sendBatchEntry,
  sendOperation,
} from './support/send-operation';

const GET_OPERATION_NAMES = OPERATION_NAMES.filter((name) => OPERATIONS[name].method === 'GET');

async function fetchStatus(url: string, method: string | undefined, token: string | undefined): Promise<number> {
  const response = await fetch(url, { method, headers: createAuthorizationHeader(token) });
  await response.arrayBuffer();
  return response.status;
}

test('the matrix has a row for every route that Fastify registers', async () => {
  const operationRoutes = OPERATION_NAMES.filter((name) => name in PERMISSION_MATRIX).map(
    (name) => `${OPERATIONS[name].method} ${OPERATIONS[name].path}`,
  );

  expect([...PLAIN_ROUTES, ...operationRoutes].sort()).toEqual(await listRegisteredRoutes());
});

test.for(PLAIN_ROUTES)('%s follows its row', async (route, { server, site }) => {
  const [method, path] = route.split(' ');

  const statuses = await mapCallers(site, (token) => fetchStatus(`${server.url}${path}`, method, token));

  expect(statuses).toEqual(PERMISSION_MATRIX[route]);
});

test.for(OPERATION_NAMES)('%s follows its row', async (name, { server, site }) => {
  const responses = await mapCallers(site, async (token) =>
    sendOperation(server, { name, token, input: await createValidInput(site, name) }),
  );

  expect(responses.map((response) => response.status)).toEqual(PERMISSION_MATRIX[name]);
});

test.for(COMMAND_NAMES)('%s follows its row in a batch', async (name, { server, site }) => {
  const statuses = await mapCallers(site, async (token) =>
    sendBatchEntry(server, { name, token, input: await createValidInput(site, name) }),
  );

  expect(statuses).toEqual(PERMISSION_MATRIX[name]);
});

test.for(GET_OPERATION_NAMES)('%s follows its row as a HEAD request', async (name, { server, site }) => {
  const { url } = buildRequest(OPERATIONS[name], await createValidInput(site, name));

  const statuses = await mapCallers(site, (token) => fetchStatus(server.url + url, 'HEAD', token));

  expect(statuses).toEqual(PERMISSION_MATRIX[name]);
});

test('an unknown token counts as no token', async ({ server }) => {
  const response = await sendOperation(server, { name: 'listScopes', input: {}, token: 'unknown' });

  expect(response).toMatchObject({ status: 401, body: { code: 'unauthenticated' } });
});
