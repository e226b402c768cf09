import { expect, test, vi } from 'vitest';
import { capturePhotos } from '../../src/features/photos/drafts/capture-photos';
import { savePhotoDrafts } from '../../src/features/photos/drafts/photo-draft-actions';
import { listPhotoDrafts } from '../../src/features/photos/drafts/photo-draft-table';
import { listGridRows } from '../../src/features/photos/grid/grid-rows';
import { FIRST_PAGE_CURSOR, getPhotoPage } from '../../src/features/photos/photo-lists';
import { listUploads } from '../../src/sync/uploads';
import { PROJECT_ID } from '../support/test-entities';
import { buildPhoto } from '../support/test-photos';
import { startTestApp } from './support/start-test-app';

async function createDatabaseWithPhotos(photoCount: number) {
  const { api, runtime } = await startTestApp();
  api.replaceRecords({ photo: Array.from({ length: photoCount }, () => buildPhoto()) });
  await runtime.sync.requestSync();
  return runtime.store.database;
}

test('pages through photos of the same instant without a gap or a repeat', async () => {
  const database = await createDatabaseWithPhotos(100);

  const firstPage = await getPhotoPage(database, PROJECT_ID, FIRST_PAGE_CURSOR);
  const secondPage = await getPhotoPage(database, PROJECT_ID, firstPage.nextCursor ?? '');

  expect(secondPage).toMatchObject({ photos: { length: 10 }, nextCursor: null });
  expect(new Set([...firstPage.photos, ...secondPage.photos].map(({ id }) => id)).size).toBe(100);
});

test('counts a whole day in its header when only its first page is loaded', async () => {
  const database = await createDatabaseWithPhotos(100);

  const [header] = listGridRows([await getPhotoPage(database, PROJECT_ID, FIRST_PAGE_CURSOR)]);

  expect(header).toMatchObject({ type: 'header', photoCount: 100 });
});

test('keeps an upload queued after five timeouts', async () => {
  const { api, runtime } = await startTestApp();
  await runtime.sync.stop();
  await savePhotoDrafts(runtime, await capturePhotos(runtime, { projectId: PROJECT_ID, kind: 'site' }, 'camera'));

  await vi.advanceTimersByTimeAsync(27 * 60_000);

  expect(api.listInputs('uploadPhoto')).toHaveLength(6);
  expect(await listUploads(runtime.store.database)).toMatchObject([{ status: 'queued', failureCount: 0 }]);
});

test('dates a photo to the new day when the camera was opened before midnight', async () => {
  const { runtime, services } = await startTestApp();
  const image = await services.imagePicker.takePhoto();
  vi.setSystemTime('2027-01-08T22:59:00.000Z');
  services.imagePicker.takePhoto = () => {
    vi.setSystemTime('2027-01-08T23:00:00.000Z');
    return Promise.resolve(image);
  };

  await capturePhotos(runtime, { projectId: PROJECT_ID, kind: 'site' }, 'camera');

  expect(await listPhotoDrafts(runtime.store.database)).toMatchObject([{ day: '2027-01-09' }]);
});
