import { MAX_UPLOAD_BYTES } from '@logbook/domain';
import { describe, expect } from 'vitest';
import { getBody } from '../support/api-client';
import { test } from '../support/server-test';
import {
  createArrow,
  createPhotoInput,
  createTestPhoto,
  GEOTAGGED_JPEG,
  getFileKey,
  HEIC_BYTES,
  pullPhoto,
  TEST_JPEG,
} from '../support/test-photos';
import { createTestLogEntry, removeProjectMember } from '../support/test-records';
import { downloadUrl } from './support/download-url';

test('accepts the file before its record', async ({ server, worker, projectId }) => {
  const input = createPhotoInput(projectId);
  await worker.uploadPhoto(getFileKey(worker, input), { file: TEST_JPEG });

  await worker.createPhoto(input);

  const { thumbnailUrl } = await pullPhoto(worker, input.id);
  expect(await downloadUrl(server, worker, thumbnailUrl)).toMatchObject({ status: 200 });
});

test('keeps the first file when another is uploaded', async ({ worker, projectId }) => {
  const key = getFileKey(worker, await createTestPhoto(worker, projectId, { shapes: [createArrow([9, 9])] }));

  const response = await worker.uploadPhoto(key, { file: GEOTAGGED_JPEG });

  expect(response.status).toBe(200);
  expect((await getBody(worker.downloadPhoto(key))).equals(TEST_JPEG)).toBe(true);
});

test("refuses a file for another member's record", async ({ manager, worker, projectId }) => {
  const input = createPhotoInput(projectId);
  await worker.createPhoto(input);

  const response = await manager.uploadPhoto(getFileKey(manager, input), { file: TEST_JPEG });

  expect(response).toMatchObject({ status: 409, body: { code: 'id_conflict' } });
});

test('accepts the file of a worker who has left the project since its record', async ({
  manager,
  worker,
  projectId,
}) => {
  const input = createPhotoInput(projectId);
  await worker.createPhoto(input);
  await removeProjectMember(manager, projectId, worker.uid);

  await worker.uploadPhoto(getFileKey(worker, input), { file: TEST_JPEG });

  expect(await pullPhoto(manager, input.id)).toMatchObject({ uploadState: 'done' });
});

describe.for([
  { name: 'HEIC bytes', file: HEIC_BYTES, status: 415 },
  { name: 'an empty body', file: Buffer.alloc(0), status: 415 },
  { name: 'a truncated JPEG', file: TEST_JPEG.subarray(0, -200), status: 415 },
  { name: 'more than 10 MB', file: Buffer.concat([TEST_JPEG], MAX_UPLOAD_BYTES + 1), status: 413 },
])('an upload of $name', ({ file, status }) => {
  test('is refused, and its photo stays queued', async ({ manager, projectId }) => {
    const input = createPhotoInput(projectId);
    await getBody(manager.createPhoto(input));

    const response = await manager.uploadPhoto(getFileKey(manager, input), { file });

    expect(response.status).toBe(status);
    expect(await pullPhoto(manager, input.id)).toMatchObject({ uploadState: 'queued' });
  });

  test('does not make the log report fail', async ({ manager, projectId }) => {
    const input = createPhotoInput(projectId);
    await createTestLogEntry(manager, projectId);
    await getBody(manager.createPhoto(input));
    await manager.uploadPhoto(getFileKey(manager, input), { file });

    const response = await manager.downloadLogReport({ projectId, from: input.day, to: input.day });

    expect(response.status).toBe(200);
  });
});
