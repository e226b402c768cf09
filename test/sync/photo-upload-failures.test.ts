import { describe, expect } from 'vitest';
import { savePhotoDrafts } from '../../apps/mobile/src/features/photos/drafts/photo-draft-actions';
import { retryUpload } from '../../apps/mobile/src/features/photos/photo-actions';
import { discardOutboxEntry, retryOutboxEntry } from '../../apps/mobile/src/sync/outbox-actions';
import { pullEntities } from '../../apps/server/test/support/pull-records';
import { dropResponse, respondAsCaptivePortal, respondWithError } from './support/interceptors';
import { getFirstOutboxEntry } from './support/phone-actions';
import { countLocalOriginals, listPhoneUploads, runUploadPasses, savePhoto, takePhoto } from './support/photo-actions';
import { test } from './support/sync-test';
import type { TestPhone } from './support/test-phone';

describe('an upload', () => {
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

  test('is sent when the user retries it after a failure', async ({ openPhone, worker, projectId }) => {
    const phone = await openPhone(worker);
    phone.proxy.interceptRequests('uploadPhoto', respondWithError('internal_error'), { count: 4 });
    const id = await savePhoto(phone, projectId);
    await runUploadPasses(phone);

    await retryUpload(phone.runtime, id);

    await expect.poll(() => pullEntities(worker, 'photo')).toMatchObject([{ uploadState: 'done' }]);
  });

  test.for([
    { name: 'a 403', interceptor: respondWithError('forbidden') },
    { name: 'a response that never arrives', interceptor: dropResponse },
    { name: 'a captive portal', interceptor: respondAsCaptivePortal },
  ])('does not increment failureCount for $name', async ({ interceptor }, { openPhone, worker, projectId }) => {
    const phone = await openPhone(worker);
    phone.proxy.interceptRequests('uploadPhoto', interceptor);
    await savePhoto(phone, projectId);

    await runUploadPasses(phone);

    expect(await listPhoneUploads(phone)).toMatchObject([{ status: 'queued', failureCount: 0 }]);
  });

  test('fails with an error report when its local file is missing', async ({ openPhone, worker, projectId }) => {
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

    await expect.poll(() => pullEntities(worker, 'photo')).toMatchObject([{ uploadState: 'done' }]);
  });

  test('has its file deleted when the user discards it', async ({ openPhone, worker, projectId }) => {
    const phone = await openPhone(worker);

    await discardOutboxEntry(phone.runtime, await saveRejectedPhoto(phone, projectId));

    await expect.poll(() => countLocalOriginals(phone)).toBe(0);
  });
});
