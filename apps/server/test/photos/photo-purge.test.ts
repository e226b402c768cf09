import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { expect } from 'vitest';
import { purgeDeletedPhotoFiles } from '../../src/features/photos/purge-deleted-photo-files';
import { test } from '../support/server-test';
import { createTestPhoto } from '../support/test-photos';
import { closeAndDeleteProject } from '../support/test-records';

test('purges only the files of photos deleted 30 days ago', async ({ server, worker, projectId }) => {
  const keptPhoto = await createTestPhoto(worker, projectId);
  const { id } = await createTestPhoto(worker, projectId);
  await worker.deletePhoto({ projectId, id });
  server.clock.advanceMinutes(30 * 24 * 60);

  await purgeDeletedPhotoFiles(server);

  expect(await readdir(path.join(server.mediaDirectory, 'photos', worker.companyId, projectId))).toEqual([
    keptPhoto.id,
  ]);
});

test('purges the files of a project deleted 30 days ago', async ({ server, manager, projectId }) => {
  await createTestPhoto(manager, projectId);
  await closeAndDeleteProject(manager, projectId);
  server.clock.advanceMinutes(30 * 24 * 60);

  await purgeDeletedPhotoFiles(server);

  expect(await readdir(path.join(server.mediaDirectory, 'photos', manager.companyId, projectId))).toEqual([]);
});
