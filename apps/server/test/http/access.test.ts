import { randomUUID } from 'node:crypto';
import { COMMANDS, type Endpoint, ENDPOINTS } from '@logbook/domain';
import { expect } from 'vitest';
import type { ApiResponse } from '../support/api-client';
import { type TestCompany, updateMemberRow } from '../support/create-test-company';
import { test } from '../support/server-test';
import { createLogEntryInput, createProjectInput, TODAY } from '../support/test-inputs';

/** Requests every operation with invalid input, and returns the names of those that do not answer `refusalStatus`. */
async function listUnrefusedOperations(serverUrl: string, token: string, refusalStatus: number) {
  const results = await Promise.all(
    Object.entries<Endpoint>({ ...ENDPOINTS, ...COMMANDS }).map(async ([name, { method, path }]) => {
      const url = serverUrl + path.replace(/:\w+/g, randomUUID());
      const body = method === 'GET' ? undefined : 'invalid';
      const { status } = await fetch(url, { method, body, headers: { authorization: `Bearer ${token}` } });
      return { name, status };
    }),
  );
  return results.filter(({ status }) => status !== refusalStatus).map(({ name }) => name);
}

const ANONYMOUS_OPERATIONS = ['sendVerificationCode', 'registerAccount', 'resetPassword', 'createSession'];

test.for(['', 'unknown'])('admits the token "%s" only to the sign-in operations', async (token, { server }) => {
  expect(await listUnrefusedOperations(server.url, token, 401)).toEqual(ANONYMOUS_OPERATIONS);
});

test('admits a deactivated member only to the account operations', async ({ server, manager }) => {
  await updateMemberRow(server, manager.uid, { active: false });

  const operationNames = await listUnrefusedOperations(server.url, manager.session.token, 403);

  expect(operationNames).toEqual([
    ...ANONYMOUS_OPERATIONS,
    'getIdentity',
    'deleteSession',
    'createCompany',
    'joinCompany',
    'changePassword',
    'deleteAccount',
  ]);
});

test.for<{ name: string; send: (company: TestCompany, projectId: string) => Promise<ApiResponse<unknown>> }>([
  {
    name: 'createProject by a worker',
    send: ({ worker, companyId }) => worker.createProject(createProjectInput(companyId)),
  },
  {
    name: 'updateProject by a worker',
    send: ({ worker, companyId }, id) => worker.updateProject({ companyId, id, radiusM: 999 }),
  },
  {
    name: 'createLogEntry by a worker',
    send: ({ worker }, projectId) => worker.createLogEntry(createLogEntryInput(projectId)),
  },
  { name: 'formatTranscript by a worker', send: ({ worker }) => worker.formatTranscript({ transcript: 'betón' }) },
  {
    name: 'downloadLogReport by a worker',
    send: ({ worker }, projectId) => worker.downloadLogReport({ projectId, from: TODAY, to: TODAY }),
  },
  {
    name: 'uploadLogo by a manager',
    send: ({ manager, companyId }) => manager.uploadLogo({ companyId, logoId: randomUUID() }),
  },
])('forbids $name', async ({ send }, { company, projectId }) => {
  expect(await send(company, projectId)).toMatchObject({ status: 403, body: { code: 'forbidden' } });
});
