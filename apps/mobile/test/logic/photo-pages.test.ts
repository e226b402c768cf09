import { expect, test } from 'vitest';
import { listGridRows } from '../../src/features/photos/grid/grid-rows';
import { FIRST_PAGE_CURSOR, getPhotoPage } from '../../src/features/photos/photo-lists';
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

  const [header] = listGridRows([await getPhotoPage(database, PROJECT_ID, FIRST_PAGE_CURSOR)], 3);

  expect(header).toMatchObject({ type: 'header', photoCount: 100 });
});
