import { expect } from 'vitest';
import { getCachedImagePath } from '../../apps/mobile/dev/fakes/fake-image-cache';
import { listSitePhotos } from '../../apps/server/src/features/photos/photo-queries';
import { pullEntities } from '../../apps/server/test/support/pull-records';
import { createTestPhoto } from '../../apps/server/test/support/test-photos';
import { withholdResponse } from './support/interceptors';
import { addProject, checkInAt } from './support/phone-actions';
import { countLocalOriginals, runUploadPasses, savePhoto } from './support/photo-actions';
import { test } from './support/sync-test';

test('uploads an offline photo after a restart, and then deletes the local file', async ({
  openPhone,
  worker,
  projectId,
}) => {
  const phone = await openPhone(worker);
  phone.setAirplaneMode(true);
  await savePhoto(phone, projectId);
  await phone.restartApp();

  await phone.reconnectAndSync();

  await expect.poll(() => countLocalOriginals(phone)).toBe(0);
  expect(await pullEntities(worker, 'photo')).toMatchObject([{ uploadState: 'done' }]);
});

test('puts a photo taken at 22:30Z on 30 June into the report of 1 July', async ({
  server,
  openPhone,
  worker,
  projectId,
}) => {
  server.clock.setNow('2027-06-30T22:30:00.000Z');
  const phone = await openPhone(worker);

  const id = await savePhoto(phone, projectId);
  await phone.runSync();

  const range = { from: '2027-07-01', to: '2027-07-01' };
  expect(await listSitePhotos(server.database, { companyId: worker.companyId, id: projectId }, range)).toMatchObject([
    { id },
  ]);
});

test('uploads a photo of a project that was created offline', async ({ openPhone, manager }) => {
  const phone = await openPhone(manager);
  phone.setAirplaneMode(true);
  await savePhoto(phone, await addProject(phone, 'Garáž'));

  await phone.reconnectAndSync();
  await runUploadPasses(phone);

  expect(await pullEntities(manager, 'photo')).toMatchObject([{ uploadState: 'done' }]);
});

test('sends a check-in while an upload is in flight', async ({ openPhone, worker, projectId }) => {
  const phone = await openPhone(worker);
  phone.proxy.interceptRequests('uploadPhoto', withholdResponse);
  await savePhoto(phone, projectId);

  await checkInAt(phone, projectId, '7:00');
  await phone.runSync();

  expect(await pullEntities(worker, 'shift')).toHaveLength(1);
});

test("caches the thumbnail of a colleague's photo before it is shown", async ({
  server,
  openPhone,
  manager,
  worker,
  projectId,
}) => {
  const { thumbnailUrl } = await createTestPhoto(manager, projectId);

  const phone = await openPhone(worker);

  await expect
    .poll(() => phone.services.files.listFilePaths())
    .toEqual([getCachedImagePath(`${server.url}${thumbnailUrl}`)]);
});
