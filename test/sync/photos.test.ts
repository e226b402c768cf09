import type { PhotoKind } from '@logbook/domain';
import { describe, expect, vi } from 'vitest';
import { getCachedImagePath } from '../../apps/mobile/dev/fakes/fake-image-cache';
import { capturePhotos } from '../../apps/mobile/src/features/photos/drafts/capture-photos';
import { savePhotoDraft, savePhotoDrafts } from '../../apps/mobile/src/features/photos/drafts/photo-draft-actions';
import { listPhotoDrafts } from '../../apps/mobile/src/features/photos/drafts/photo-draft-table';
import { deletePhoto, retryUpload } from '../../apps/mobile/src/features/photos/photo-actions';
import { discardOutboxEntry, retryOutboxEntry } from '../../apps/mobile/src/sync/outbox-actions';
import { listUploads } from '../../apps/mobile/src/sync/uploads';
import { listSitePhotos } from '../../apps/server/src/features/photos/photo-queries';
import { pullEntities } from '../../apps/server/test/support/pull-records';
import { createTestPhoto } from '../../apps/server/test/support/test-photos';
import { dropResponse, respondAsCaptivePortal, respondWithError, withholdResponse } from './support/interceptors';
import { addProject, checkInAt, getFirstOutboxEntry } from './support/phone-actions';
import { test } from './support/sync-test';
import type { TestPhone } from './support/test-phone';

const POLL_OPTIONS = { timeout: 10_000 };

async function takePhoto(phone: TestPhone, projectId: string, kind: PhotoKind = 'site') {
  const [draftId] = await capturePhotos(phone.runtime, { projectId, kind }, 'camera');
  if (!draftId) throw new Error('the camera returned no photo');
  return draftId;
}

async function savePhoto(phone: TestPhone, projectId: string) {
  const id = await takePhoto(phone, projectId);
  await savePhotoDrafts(phone.runtime, [id]);
  return id;
}

/** Runs more upload passes than an upload has attempts, without the delays of the backoff. */
async function runUploadPasses(phone: TestPhone) {
  for (let passIndex = 0; passIndex < 6; passIndex += 1) await phone.runtime.uploads.requestUploads();
}

function listPhoneUploads(phone: TestPhone) {
  return listUploads(phone.runtime.store.database);
}

async function countLocalOriginals(phone: TestPhone) {
  return (await phone.services.files.listFilePaths()).filter((filePath) => filePath.startsWith('images/')).length;
}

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

  await expect.poll(() => countLocalOriginals(phone), POLL_OPTIONS).toBe(0);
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
    .poll(() => phone.services.files.listFilePaths(), POLL_OPTIONS)
    .toEqual([getCachedImagePath(`${server.url}${thumbnailUrl}`)]);
});

describe('retries', () => {
  test('fails after a 500 on the first attempt and on three retries, and keeps the file', async ({
    openPhone,
    worker,
    projectId,
  }) => {
    const phone = await openPhone(worker);
    phone.proxy.interceptRequests('uploadPhoto', respondWithError('internal_error'));
    await savePhoto(phone, projectId);

    await runUploadPasses(phone);
    await phone.restartApp();

    expect(phone.proxy.requestNames.filter((name) => name === 'uploadPhoto')).toHaveLength(4);
    expect(await listPhoneUploads(phone)).toMatchObject([{ status: 'failed', errorCode: 'internal_error' }]);
    expect(await countLocalOriginals(phone)).toBe(1);
  });

  test('sends a failed upload when the user retries it', async ({ openPhone, worker, projectId }) => {
    const phone = await openPhone(worker);
    phone.proxy.interceptRequests('uploadPhoto', respondWithError('internal_error'), { count: 4 });
    const id = await savePhoto(phone, projectId);
    await runUploadPasses(phone);

    await retryUpload(phone.runtime, id);

    await expect.poll(() => pullEntities(worker, 'photo'), POLL_OPTIONS).toMatchObject([{ uploadState: 'done' }]);
  });

  test.for([
    { name: 'a 403', interceptor: respondWithError('forbidden') },
    { name: 'a response that never arrives', interceptor: dropResponse },
    { name: 'a captive portal', interceptor: respondAsCaptivePortal },
  ])('uses no retry for $name', async ({ interceptor }, { openPhone, worker, projectId }) => {
    const phone = await openPhone(worker);
    phone.proxy.interceptRequests('uploadPhoto', interceptor);
    await savePhoto(phone, projectId);

    await runUploadPasses(phone);

    expect(await listPhoneUploads(phone)).toMatchObject([{ status: 'queued', failureCount: 0 }]);
  });

  test('reports an upload whose local file is missing', async ({ openPhone, worker, projectId }) => {
    const phone = await openPhone(worker);
    const id = await takePhoto(phone, projectId);
    await phone.services.files.deletePath('images');

    await savePhotoDrafts(phone.runtime, [id]);
    await runUploadPasses(phone);

    expect(await listPhoneUploads(phone)).toMatchObject([{ status: 'failed' }]);
    expect(phone.services.errorReporter.reports).toMatchObject([{ operation: 'upload' }]);
  });
});

describe('a rejected record', () => {
  async function saveRejectedPhoto(phone: TestPhone, projectId: string) {
    phone.proxy.interceptRequests('createPhoto', respondWithError('project_closed'), { count: 1 });
    await savePhoto(phone, projectId);
    await runUploadPasses(phone);
    await phone.runSync();
    return getFirstOutboxEntry(phone);
  }

  test('keeps its file through a restart', async ({ openPhone, worker, projectId }) => {
    const phone = await openPhone(worker);
    await saveRejectedPhoto(phone, projectId);

    await phone.restartApp();
    await phone.runSync();
    await phone.stopApp();

    expect(await countLocalOriginals(phone)).toBe(1);
  });

  test('becomes a complete photo after a retry', async ({ openPhone, worker, projectId }) => {
    const phone = await openPhone(worker);

    await retryOutboxEntry(phone.runtime, await saveRejectedPhoto(phone, projectId));

    await expect.poll(() => pullEntities(worker, 'photo'), POLL_OPTIONS).toMatchObject([{ uploadState: 'done' }]);
  });

  test('loses its file when the user discards it', async ({ openPhone, worker, projectId }) => {
    const phone = await openPhone(worker);

    await discardOutboxEntry(phone.runtime, await saveRejectedPhoto(phone, projectId));

    await expect.poll(() => countLocalOriginals(phone), POLL_OPTIONS).toBe(0);
  });
});

describe('deletion', () => {
  test('never uploads a photo that was deleted offline', async ({ openPhone, worker, projectId }) => {
    const phone = await openPhone(worker);
    phone.setAirplaneMode(true);
    await deletePhoto(phone.runtime, await savePhoto(phone, projectId));

    await phone.reconnectAndSync();

    await expect.poll(() => countLocalOriginals(phone), POLL_OPTIONS).toBe(0);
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

    await expect.poll(() => pullEntities(worker, 'photo'), POLL_OPTIONS).toMatchObject([{ uploadState: 'done' }]);
  });
});

describe('drafts', () => {
  test('recovers the photo of a camera behind which the app was killed', async ({ openPhone, worker, projectId }) => {
    const phone = await openPhone(worker);
    const { imagePicker } = phone.services;
    const image = await imagePicker.takePhoto();
    const openCamera = vi.spyOn(imagePicker, 'takePhoto').mockReturnValue(new Promise(() => undefined));
    void takePhoto(phone, projectId);
    await vi.waitUntil(() => openCamera.mock.calls.length > 0);
    imagePicker.pendingImages = [image];

    await phone.restartApp();

    expect(await listPhotoDrafts(phone.runtime.store.database)).toMatchObject([
      { projectId, filePath: image.filePath },
    ]);
  });

  test("keeps an attachment's draft when the action that saves it fails", async ({ openPhone, worker, projectId }) => {
    const phone = await openPhone(worker);
    const id = await takePhoto(phone, projectId, 'task');

    const action = phone.runtime.runAction(async (write) => {
      await savePhotoDraft(phone.runtime, write, id);
      throw new Error('injected error');
    });

    await expect(action).rejects.toThrow('injected error');
    expect(await listPhotoDrafts(phone.runtime.store.database)).toMatchObject([{ id }]);
    expect(await listPhoneUploads(phone)).toEqual([]);
  });
});
