import { expect } from 'vitest';
import { listSitePhotos } from '../../src/features/photos/photo-queries';
import { getBody } from '../support/api-client';
import { pullEntities } from '../support/pull-records';
import { test } from '../support/server-test';
import { getInstant, OFF_SITE_FIX, TODAY, YESTERDAY } from '../support/test-inputs';
import { createPhotoInput, createTestPhoto, pullPhoto } from '../support/test-photos';
import { createTestLogEntry } from '../support/test-records';

test('stores a record once when it is sent twice', async ({ worker, projectId }) => {
  const input = createPhotoInput(projectId, { caption: ' Výstuž ' });
  await getBody(worker.createPhoto(input));

  const response = await worker.createPhoto(input);

  expect(response.status).toBe(200);
  expect(await pullEntities(worker, 'photo')).toMatchObject([
    { uid: worker.uid, caption: 'Výstuž', uploadState: 'queued', thumbnailUrl: null },
  ]);
});

test('sends off-site coordinates only to the author', async ({ owner, worker, projectId }) => {
  const photo = await createTestPhoto(worker, projectId, { fix: OFF_SITE_FIX });

  expect(photo).toMatchObject({ lat: OFF_SITE_FIX.lat, lng: OFF_SITE_FIX.lng });
  expect(await pullPhoto(owner, photo.id)).toMatchObject({ lat: null, lng: null, offSiteDistanceM: 2000 });
});

test.for([
  { role: 'manager', day: YESTERDAY, status: 200 },
  { role: 'worker', day: YESTERDAY, status: 403 },
  { role: 'manager', day: '2027-01-09', status: 400 },
] as const)(
  "answers $status when a $role saves today's photo to $day",
  async ({ role, day, status }, { company, projectId }) => {
    const response = await company[role].createPhoto(createPhotoInput(projectId, { day, takenAt: getInstant('9:00') }));

    expect(response.status).toBe(status);
  },
);

test('forbids a worker to move their photo to another day', async ({ worker, projectId }) => {
  const { id } = await createTestPhoto(worker, projectId);

  expect(await worker.updatePhoto({ projectId, id, day: YESTERDAY })).toMatchObject({ status: 403 });
});

test("forbids a worker to edit a colleague's photo", async ({ manager, worker, projectId }) => {
  const { id } = await createTestPhoto(manager, projectId);

  expect(await worker.updatePhoto({ projectId, id, caption: 'Iný popis' })).toMatchObject({ status: 403 });
});

test.for([
  { author: 'worker', role: 'worker', status: 200, remainingCount: 0 },
  { author: 'worker', role: 'manager', status: 200, remainingCount: 0 },
  { author: 'manager', role: 'worker', status: 403, remainingCount: 1 },
] as const)(
  'answers $status when the $role deletes a photo of the $author',
  async ({ author, role, status, remainingCount }, { company, projectId }) => {
    const { id } = await createTestPhoto(company[author], projectId);

    const response = await company[role].deletePhoto({ projectId, id });

    expect(response.status).toBe(status);
    expect(await pullEntities(company.owner, 'photo')).toHaveLength(remainingCount);
  },
);

test('does not restore a deleted photo when its record arrives again', async ({ worker, projectId }) => {
  const input = createPhotoInput(projectId);
  await getBody(worker.createPhoto(input));
  await getBody(worker.deletePhoto({ projectId, id: input.id }));

  await getBody(worker.createPhoto(input));

  expect(await pullEntities(worker, 'photo')).toEqual([]);
});

test("links only the site photos of the entry's day", async ({ manager, projectId }) => {
  const entry = await createTestLogEntry(manager, projectId);
  const photos = [
    await createTestPhoto(manager, projectId),
    await createTestPhoto(manager, projectId, { day: YESTERDAY }),
    await createTestPhoto(manager, projectId, { kind: 'task' }),
  ];

  await manager.linkPhotos({ projectId, logEntryId: entry.id, linkedIds: photos.map(({ id }) => id), unlinkedIds: [] });

  const linkedPhotos = (await pullEntities(manager, 'photo')).filter((photo) => photo.logEntryId === entry.id);
  expect(linkedPhotos).toMatchObject([{ kind: 'site', day: TODAY }]);
});

test('unlinks a photo from its entry', async ({ manager, projectId }) => {
  const { id: logEntryId } = await createTestLogEntry(manager, projectId);
  const { id } = await createTestPhoto(manager, projectId);
  await getBody(manager.linkPhotos({ projectId, logEntryId, linkedIds: [id], unlinkedIds: [] }));

  await getBody(manager.linkPhotos({ projectId, logEntryId, linkedIds: [], unlinkedIds: [id] }));

  expect(await pullPhoto(manager, id)).toMatchObject({ logEntryId: null });
});

test('unlinks a photo that moves to another day', async ({ manager, projectId }) => {
  const { id: logEntryId } = await createTestLogEntry(manager, projectId);
  const { id } = await createTestPhoto(manager, projectId);
  await getBody(manager.linkPhotos({ projectId, logEntryId, linkedIds: [id], unlinkedIds: [] }));

  await getBody(manager.updatePhoto({ projectId, id, day: YESTERDAY }));

  expect(await pullPhoto(manager, id)).toMatchObject({ day: YESTERDAY, logEntryId: null });
});

test('lists no attachment for a report', async ({ server, worker, projectId }) => {
  const sitePhoto = await createTestPhoto(worker, projectId);
  await createTestPhoto(worker, projectId, { kind: 'message' });

  const photos = await listSitePhotos(
    server.database,
    { companyId: worker.companyId, id: projectId },
    { from: TODAY, to: TODAY },
  );

  expect(photos).toEqual([sitePhoto]);
});
