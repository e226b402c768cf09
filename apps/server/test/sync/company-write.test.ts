import { randomUUID } from 'node:crypto';
import { getProjectScopeId, IDEMPOTENCY_KEY_HEADER } from '@logbook/domain';
import { expect, vi } from 'vitest';
import { KeyedQueue } from '../../src/database/keyed-queue';
import { type BatchWrite, runCompanyBatch, runCompanyWrite } from '../../src/database/run-company-write';
import type { WriteStep } from '../../src/database/write-context';
import { setCompanyLogo } from '../../src/features/company/logo';
import { createApiClient, getBody } from '../support/api-client';
import { updateMemberRow } from '../support/create-test-company';
import { pullEntities } from '../support/pull-records';
import { runConcurrently } from '../support/run-concurrently';
import { test } from '../support/server-test';
import type { TestServer } from '../support/start-test-server';
import { createProjectInput, getInstant } from '../support/test-inputs';
import { createTestLogEntry } from '../support/test-records';

function createKeyOptions(idempotencyKey: string = randomUUID()) {
  return { headers: { [IDEMPOTENCY_KEY_HEADER]: idempotencyKey } };
}

function createServices(server: TestServer) {
  return { ...server, writeQueue: new KeyedQueue() };
}

function createWrite(run: WriteStep): BatchWrite {
  const timing = { receivedAt: getInstant('20:00'), recordedAt: getInstant('20:00'), clockSkewMs: 0 };
  return { idempotencyKey: randomUUID(), minimumRole: 'manager', timing, run };
}

test('answers a command with its idempotency key', async ({ manager }) => {
  const idempotencyKey = randomUUID();

  const response = await manager.createProject(createProjectInput(manager.companyId), createKeyOptions(idempotencyKey));

  expect(response.body).toEqual({ idempotencyKey });
});

test('does not let a repeated command undo a later one', async ({ manager, projectId }) => {
  const key = { companyId: manager.companyId, id: projectId };
  const options = createKeyOptions();
  await getBody(manager.updateProject({ ...key, radiusM: 300 }, options));
  await getBody(manager.updateProject({ ...key, radiusM: 400 }));

  await getBody(manager.updateProject({ ...key, radiusM: 300 }, options));

  expect(await pullEntities(manager, 'project')).toMatchObject([{ radiusM: 400 }]);
});

test('confirms a committed command to a member who was demoted since', async ({ server, manager }) => {
  const input = createProjectInput(manager.companyId);
  const options = createKeyOptions();
  await getBody(manager.createProject(input, options));
  await updateMemberRow(server, manager.uid, { role: 'worker' });

  expect(await manager.createProject(input, options)).toMatchObject({ status: 200 });
});

test('runs a refused command when it is retried with the same key', async ({ server, worker }) => {
  const input = createProjectInput(worker.companyId);
  const options = createKeyOptions();
  await worker.createProject(input, options);
  await updateMemberRow(server, worker.uid, { role: 'manager' });

  await worker.createProject(input, options);

  expect(await pullEntities(worker, 'project')).toMatchObject([{ id: input.id }]);
});

test('scopes idempotency keys by company', async ({ manager, otherCompany }) => {
  const options = createKeyOptions();
  await getBody(otherCompany.owner.createProject(createProjectInput(otherCompany.companyId), options));

  await manager.createProject(createProjectInput(manager.companyId), options);

  expect(await pullEntities(manager, 'project')).toHaveLength(1);
});

test.for([
  { name: 'demoted', fields: { role: 'worker' }, code: 'forbidden' },
  { name: 'deactivated', fields: { active: false }, code: 'no_membership' },
] as const)('refuses a member who was $name after authentication', async ({ fields, code }, { server, manager }) => {
  const authenticatedCaller = { ...manager.session.membership, role: 'manager' };
  await updateMemberRow(server, manager.uid, fields);

  const result = runCompanyWrite(createServices(server), authenticatedCaller, createWrite(vi.fn()));

  await expect(result).rejects.toMatchObject({ code });
});

test('numbers the concurrent changes of two processes without a gap', async ({
  server,
  secondServer,
  manager,
  projectId,
}) => {
  const secondClient = { ...manager, ...createApiClient(secondServer.url, manager.session) };

  await Promise.all(
    [manager, secondClient].map((client) => runConcurrently(20, () => createTestLogEntry(client, projectId))),
  );

  const changes = await server.database
    .selectFrom('changes')
    .select('sequence')
    .where('scopeId', '=', getProjectScopeId(projectId))
    .orderBy('sequence')
    .execute();
  // Sequence numbers 1 to 4 belong to the company and its members, and 5 to the project.
  expect(changes).toEqual(Array.from({ length: 41 }, (_, index) => ({ sequence: 5 + index })));
});

test('serves another company while more writes are waiting than the pool has connections', async ({
  server,
  manager,
  otherCompany,
}) => {
  const services = createServices(server);
  const waitForOtherCompany = async () => {
    await getBody(otherCompany.owner.createProject(createProjectInput(otherCompany.companyId)));
  };

  await runConcurrently(5, () => runCompanyWrite(services, manager, createWrite(waitForOtherCompany)));

  expect(await pullEntities(otherCompany.owner, 'project')).toHaveLength(5);
});

test('ends a batch at an unexpected error and commits the writes before it', async ({ server, manager }) => {
  const writes = [
    createWrite((context) => setCompanyLogo(context, '/first.png')),
    createWrite(() => Promise.reject(new Error('unexpected'))),
    createWrite((context) => setCompanyLogo(context, '/third.png')),
  ];

  const outcomes = await runCompanyBatch(createServices(server), manager, writes);

  expect(outcomes.map((outcome) => outcome.error?.code)).toEqual([undefined, 'internal_error']);
  expect(await pullEntities(manager, 'company')).toMatchObject([{ logoUrl: '/first.png' }]);
});
