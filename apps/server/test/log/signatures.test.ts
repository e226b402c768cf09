import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { purgeDeletedPhotoFiles } from '../../src/features/photos/purge-deleted-photo-files';
import { getBody } from '../support/api-client';
import { pullEntities } from '../support/pull-records';
import { test } from '../support/server-test';
import { createEditInput, createRevisionKey, prepareSignature, signToday } from '../support/test-log';
import { createPhotoInput, createTestPhoto } from '../support/test-photos';
import { createTestLogEntry } from '../support/test-records';

const DAY_SIGNED = { status: 409, body: { code: 'day_signed' } };

test('stores what the signer saw', async ({ manager, projectId }) => {
  await createTestLogEntry(manager, projectId);
  await createTestPhoto(manager, projectId);
  const { supervisorName, ...content } = await prepareSignature(manager, projectId);

  await manager.signDay({ ...content, supervisorName });

  expect(await pullEntities(manager, 'daySignature')).toMatchObject([{ ...content, signerName: 'Peter Hudák' }]);
});

test('refuses to edit a signed entry', async ({ manager, projectId }) => {
  const entry = await createTestLogEntry(manager, projectId);
  await signToday(manager, projectId);

  expect(await manager.updateLogEntry(createEditInput(entry))).toMatchObject(DAY_SIGNED);
});

test('refuses to delete a signed entry', async ({ manager, projectId }) => {
  const entry = await createTestLogEntry(manager, projectId);
  await signToday(manager, projectId);

  expect(await manager.deleteLogEntry(createRevisionKey(entry))).toMatchObject(DAY_SIGNED);
});

test('refuses to delete a signed photo', async ({ manager, worker, projectId }) => {
  await createTestLogEntry(manager, projectId);
  const { id } = await createTestPhoto(worker, projectId);
  await signToday(manager, projectId);

  expect(await worker.deletePhoto({ projectId, id })).toMatchObject(DAY_SIGNED);
});

test('allows editing an addendum', async ({ manager, projectId }) => {
  await createTestLogEntry(manager, projectId);
  await signToday(manager, projectId);
  const addendum = await createTestLogEntry(manager, projectId);

  expect(await manager.updateLogEntry(createEditInput(addendum))).toMatchObject({ status: 200 });
});

test('restores a photo that was deleted before the signature arrived', async ({
  server,
  manager,
  worker,
  projectId,
}) => {
  await createTestLogEntry(manager, projectId);
  const { id } = await createTestPhoto(worker, projectId);
  const signature = await prepareSignature(manager, projectId);
  // A later deletion time keeps the photo out of the purge that other test files run on the same database.
  server.clock.advanceMinutes(1);
  await getBody(worker.deletePhoto({ projectId, id }));
  await purgeDeletedPhotoFiles(server);

  await getBody(manager.signDay(signature));

  expect(await pullEntities(worker, 'photo')).toMatchObject([{ id, isSigned: true, uploadState: 'done' }]);
});

test('counts a photo that was deleted before its upload instead of restoring it', async ({
  manager,
  worker,
  projectId,
}) => {
  await createTestLogEntry(manager, projectId);
  const input = createPhotoInput(projectId);
  await worker.createPhoto(input);
  const signature = await prepareSignature(manager, projectId);
  await worker.deletePhoto({ projectId, id: input.id });

  await manager.signDay(signature);

  expect(await pullEntities(manager, 'daySignature')).toMatchObject([{ photoIds: [], refusedItemCount: 1 }]);
});

test('counts an unknown revision id instead of storing it', async ({ manager, projectId }) => {
  const { revisionId } = await createTestLogEntry(manager, projectId);

  await signToday(manager, projectId, { revisionIds: [revisionId, randomUUID()] });

  expect(await pullEntities(manager, 'daySignature')).toMatchObject([
    { revisionIds: [revisionId], refusedItemCount: 1 },
  ]);
});

test.for([
  { name: 'a countersignature of an unsigned day', overrides: { supervisorName: 'Jana Malá' }, code: 'day_not_signed' },
  { name: 'a signature without strokes', overrides: { strokes: [] }, code: 'invalid_input' },
  { name: 'a signature of a future day', overrides: { day: '2027-01-09' }, code: 'invalid_input' },
  { name: "a signature of another day's entries", overrides: { day: '2027-01-07' }, code: 'not_found' },
])('refuses $name', async ({ overrides, code }, { manager, projectId }) => {
  await createTestLogEntry(manager, projectId);

  const response = await manager.signDay(await prepareSignature(manager, projectId, overrides));

  expect(response).toMatchObject({ body: { code } });
});

test('sends no signature to a worker', async ({ manager, worker, projectId }) => {
  await createTestLogEntry(manager, projectId);
  await signToday(manager, projectId);

  expect(await pullEntities(worker, 'daySignature')).toEqual([]);
});

test('refuses to delete a project with a signed day', async ({ manager, projectId }) => {
  const key = { companyId: manager.companyId, id: projectId };
  await createTestLogEntry(manager, projectId);
  await signToday(manager, projectId);
  await manager.closeProject(key);

  expect(await manager.deleteProject(key)).toMatchObject({ status: 409, body: { code: 'project_has_signed_days' } });
});
