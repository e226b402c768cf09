import { expect } from 'vitest';
import { getBody } from '../support/api-client';
import { pullEntities } from '../support/pull-records';
import { test } from '../support/server-test';
import { createLogMaterial, getInstant } from '../support/test-inputs';
import { createEditInput, createRevisionKey } from '../support/test-log';
import { createRecordedAtOptions, createTestLogEntry } from '../support/test-records';

test('sets editedAt and keeps the earlier revision', async ({ manager, owner, projectId }) => {
  const entry = await createTestLogEntry(manager, projectId);

  await owner.updateLogEntry(createEditInput(entry), createRecordedAtOptions(getInstant('15:00')));

  expect(await pullEntities(manager, 'logEntry')).toMatchObject([
    {
      formalText: 'Opravený text.',
      authorUid: manager.uid,
      editedAt: getInstant('15:00'),
      editedBy: owner.uid,
      earlierRevisions: [{ formalText: entry.formalText, editedAt: null }],
    },
  ]);
});

test('replaces the moves of an edited entry', async ({ manager, projectId }) => {
  const concrete = createLogMaterial({ qty: 3 });
  const entry = await createTestLogEntry(manager, projectId, {
    materials: [concrete, createLogMaterial({ name: 'Piesok' })],
  });

  await manager.updateLogEntry(createEditInput(entry, { materials: [{ ...concrete, qty: 2.5 }] }));

  expect(await pullEntities(manager, 'materialMove')).toMatchObject([{ name: 'Betón', qty: 2.5 }]);
});

test('keeps the text of a deleted entry and removes its moves', async ({ manager, projectId }) => {
  const entry = await createTestLogEntry(manager, projectId, { materials: [createLogMaterial()] });

  await manager.deleteLogEntry(createRevisionKey(entry));

  expect(await pullEntities(manager, 'logEntry')).toMatchObject([{ isDeleted: true, formalText: entry.formalText }]);
  expect(await pullEntities(manager, 'materialMove')).toEqual([]);
});

test('restores a deleted entry when an edit arrives later', async ({ manager, owner, projectId }) => {
  const entry = await createTestLogEntry(manager, projectId);
  await owner.deleteLogEntry(createRevisionKey(entry));

  await manager.updateLogEntry(createEditInput(entry));

  expect(await pullEntities(manager, 'logEntry')).toMatchObject([
    { isDeleted: false, earlierRevisions: [{ isDeleted: false }, { isDeleted: true }] },
  ]);
});

test('stores a repeated edit once', async ({ manager, projectId }) => {
  const edit = createEditInput(await createTestLogEntry(manager, projectId));
  await getBody(manager.updateLogEntry(edit));

  await getBody(manager.updateLogEntry(edit));

  expect(await pullEntities(manager, 'logEntry')).toMatchObject([{ earlierRevisions: [{ editedAt: null }] }]);
});
