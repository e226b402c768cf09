import { randomUUID } from 'node:crypto';
import { type BatchEntry, type Command, IDEMPOTENCY_KEY_HEADER, SENT_AT_HEADER } from '@logbook/domain';
import { expect } from 'vitest';
import { createApiClient, getBody } from '../support/api-client';
import { pullEntities } from '../support/pull-records';
import { test } from '../support/server-test';
import { createCheckInInput, createLogEntryInput, createProjectInput, getInstant } from '../support/test-inputs';
import { closeProjectRow } from '../support/test-records';

function createEntry(command: Command): BatchEntry {
  return { ...command, idempotencyKey: randomUUID(), recordedAt: getInstant('16:30') };
}

test('runs dependent commands in order', async ({ manager }) => {
  const project = createProjectInput(manager.companyId);
  const checkIn = createCheckInInput(project.id);
  const entries = [
    createEntry({ name: 'createProject', input: project }),
    createEntry({ name: 'checkIn', input: checkIn }),
    createEntry({
      name: 'checkOut',
      input: { projectId: project.id, id: checkIn.id, outAt: getInstant('16:30'), fix: null },
    }),
  ];

  const { results } = await getBody(manager.runBatch({ entries }));

  expect(results).toEqual(entries.map(({ idempotencyKey }) => ({ idempotencyKey, error: null })));
  expect(await pullEntities(manager, 'shift')).toMatchObject([{ workedMin: 540 }]);
});

test('looks up the weather of a site that the same batch creates and moves', async ({ server, manager }) => {
  const project = createProjectInput(manager.companyId);
  const entries = [
    createEntry({ name: 'createProject', input: project }),
    createEntry({ name: 'updateProject', input: { companyId: project.companyId, id: project.id, lat: 49 } }),
    createEntry({ name: 'createLogEntry', input: createLogEntryInput(project.id) }),
  ];

  await manager.runBatch({ entries });

  expect(server.weatherSource.queries).toMatchObject([{ lat: 49, lng: 17.5872 }]);
  expect(await pullEntities(manager, 'logEntry')).toMatchObject([{ weather: { tempC: 4 }, address: 'Trnava' }]);
});

test('rolls back only the refused entry', async ({ manager }) => {
  const refusedProject = createProjectInput(manager.companyId, { memberUids: [randomUUID()] });
  const validProject = createProjectInput(manager.companyId);
  const entries = [refusedProject, validProject].map((input) => createEntry({ name: 'createProject', input }));

  const { results } = await getBody(manager.runBatch({ entries }));

  expect(results).toMatchObject([{ error: { code: 'not_found' } }, { error: null }]);
  expect(await pullEntities(manager, 'project')).toMatchObject([{ id: validProject.id }]);
});

test.for([
  { name: 'constructor', code: 'invalid_input' },
  { name: 'checkIn', code: 'invalid_input' },
  { name: 'createProject', code: 'forbidden' },
])("answers $code to a worker's empty $name entry and continues", async ({ name, code }, { worker, projectId }) => {
  const validEntry = createEntry({ name: 'checkIn', input: createCheckInInput(projectId) });
  const invalidEntry = { ...validEntry, idempotencyKey: randomUUID(), name, input: {} };

  const { results } = await getBody(worker.runBatch({ entries: [invalidEntry, validEntry] }));

  expect(results).toMatchObject([{ error: { code } }, { error: null }]);
});

test('runs an entry that occurs twice only once', async ({ manager }) => {
  const entry = createEntry({ name: 'createProject', input: createProjectInput(manager.companyId) });

  const { results } = await getBody(manager.runBatch({ entries: [entry, entry] }));

  expect(results).toMatchObject([{ error: null }, { error: null }]);
});

test('accepts a batch that races with its own retry in another process', async ({ secondServer, manager }) => {
  const input = createProjectInput(manager.companyId);
  const entry = createEntry({ name: 'createProject', input });
  const headers = { [IDEMPOTENCY_KEY_HEADER]: entry.idempotencyKey };

  const responses = await Promise.all([
    manager.runBatch({ entries: [entry] }),
    createApiClient(secondServer.url, manager.session).createProject(input, { headers }),
  ]);

  expect(responses).toMatchObject([{ body: { results: [{ error: null }] } }, { status: 200 }]);
});

test('accepts an entry whose recordedAt precedes the closing of its project', async ({ server, worker, projectId }) => {
  await closeProjectRow(server, projectId, getInstant('17:00'));
  const entries = [createEntry({ name: 'checkIn', input: createCheckInInput(projectId) })];

  expect(await getBody(worker.runBatch({ entries }))).toMatchObject({ results: [{ error: null }] });
});

test('applies the clock skew of the request to its entries', async ({ worker, projectId }) => {
  const entries = [createEntry({ name: 'checkIn', input: createCheckInInput(projectId) })];

  await worker.runBatch({ entries }, { headers: { [SENT_AT_HEADER]: getInstant('19:00') } });

  expect(await pullEntities(worker, 'shift')).toMatchObject([{ flags: ['clock_skew'] }]);
});

test('accepts 100 log entries of the maximum length', async ({ manager, projectId }) => {
  const formalText = 'ž'.repeat(30_000);
  const entries = Array.from({ length: 100 }, () =>
    createEntry({ name: 'createLogEntry', input: createLogEntryInput(projectId, { formalText }) }),
  );

  await manager.runBatch({ entries });

  expect(await pullEntities(manager, 'logEntry')).toHaveLength(100);
});
