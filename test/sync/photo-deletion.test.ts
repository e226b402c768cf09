import { expect } from 'vitest';
import { deletePhoto } from '../../apps/mobile/src/features/photos/photo-actions';
import { pullEntities } from '../../apps/server/test/support/pull-records';
import { respondWithError } from './support/interceptors';
import { countLocalOriginals, runUploadPasses, savePhoto } from './support/photo-actions';
import { test } from './support/sync-test';

test('never uploads a photo that was deleted offline', async ({ openPhone, worker, projectId }) => {
  const phone = await openPhone(worker);
  phone.setAirplaneMode(true);
  await deletePhoto(phone.runtime, await savePhoto(phone, projectId));

  await phone.reconnectAndSync();

  await expect.poll(() => countLocalOriginals(phone)).toBe(0);
  expect(phone.proxy.requestNames).not.toContain('uploadPhoto');
});

test('resumes the upload when the server refuses the deletion', async ({ openPhone, worker, projectId }) => {
  const phone = await openPhone(worker);
  phone.proxy.interceptRequests('uploadPhoto', respondWithError('invalid_image'), { count: 1 });
  phone.proxy.interceptRequests('deletePhoto', respondWithError('forbidden'));
  const id = await savePhoto(phone, projectId);
  await runUploadPasses(phone);
  await phone.runSync();

  await deletePhoto(phone.runtime, id);

  await expect.poll(() => pullEntities(worker, 'photo')).toMatchObject([{ uploadState: 'done' }]);
});
