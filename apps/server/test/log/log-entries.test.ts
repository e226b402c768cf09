import { randomUUID } from 'node:crypto';
import { calculateStock } from '@logbook/domain';
import { expect } from 'vitest';
import { getBody } from '../support/api-client';
import { pullEntities } from '../support/pull-records';
import { runConcurrently } from '../support/run-concurrently';
import { test } from '../support/server-test';
import { createLogEntryInput, createLogMaterial } from '../support/test-inputs';
import { createTestLogEntry } from '../support/test-records';

test('round-trips a log entry', async ({ manager, owner, projectId }) => {
  const { fix, ...content } = await createTestLogEntry(manager, projectId, {
    materials: [createLogMaterial(), createLogMaterial({ name: 'Piesok', qty: null, unit: null })],
    machines: ['Rýpadlo', 'NULL', '{"JCB", \\3CX}'],
    weather: { tempC: -2, precipMm: null, windKmh: null, code: 71, source: 'observed' },
  });

  expect(await pullEntities(owner, 'logEntry')).toEqual([
    {
      ...content,
      authorUid: manager.uid,
      lat: 48.37785,
      lng: 17.5872,
      address: 'Lipová 14, 917 01 Trnava',
      isOffSite: false,
      status: 'saved',
      editedAt: null,
      editedBy: null,
      isDeleted: false,
      earlierRevisions: [],
      visitor: null,
    },
  ]);
});

test('round-trips one material move for each material with a quantity', async ({ manager, projectId }) => {
  const concrete = createLogMaterial({ qty: 2.125 });
  const sand = createLogMaterial({ name: 'Piesok', qty: null, unit: null });

  const entry = await createTestLogEntry(manager, projectId, { materials: [concrete, sand] });

  expect(await pullEntities(manager, 'materialMove')).toEqual([
    {
      ...concrete,
      projectId,
      source: 'log',
      logEntryId: entry.id,
      createdBy: manager.uid,
      day: '2027-01-08',
      at: '2027-01-08T11:42:00.000Z',
    },
  ]);
});

test('moves stock once when a draft is confirmed three times', async ({ manager, projectId }) => {
  await createTestLogEntry(manager, projectId, { materials: [createLogMaterial({ qty: 10, direction: 'in' })] });
  const input = createLogEntryInput(projectId, { materials: [createLogMaterial({ qty: 3 })] });

  await runConcurrently(3, () => getBody(manager.createLogEntry(input)));

  expect(calculateStock(await pullEntities(manager, 'materialMove'))).toMatchObject([
    { name: 'Betón', remainingQty: 7 },
  ]);
});

test('stores the content as the first revision', async ({ server, manager, projectId }) => {
  const { id, revisionId, formalText } = await createTestLogEntry(manager, projectId);

  const revisions = await server.database
    .selectFrom('logEntryRevisions')
    .selectAll()
    .where('logEntryId', '=', id)
    .execute();

  expect(revisions).toMatchObject([{ id: revisionId, createdBy: manager.uid, content: { formalText } }]);
});

test('refuses to overwrite a saved entry', async ({ manager, projectId }) => {
  const input = await createTestLogEntry(manager, projectId);

  const response = await manager.createLogEntry({ ...input, revisionId: randomUUID(), formalText: 'Iný text.' });

  expect(response).toMatchObject({ status: 409, body: { code: 'id_conflict' } });
});

test('stores no entry when one of its moves is refused', async ({ manager, projectId }) => {
  const { id, materials } = await createTestLogEntry(manager, projectId, { materials: [createLogMaterial()] });

  const response = await manager.createLogEntry(createLogEntryInput(projectId, { materials }));

  expect(response).toMatchObject({ status: 409, body: { code: 'id_conflict' } });
  expect(await pullEntities(manager, 'logEntry')).toMatchObject([{ id }]);
});

test('refuses an entry for a future day', async ({ manager, projectId }) => {
  const response = await manager.createLogEntry(createLogEntryInput(projectId, { day: '2027-01-09' }));

  expect(response).toMatchObject({ status: 400, body: { message: '"day" must not be after 2027-01-08' } });
});
