import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { MAX_UPLOAD_BYTES } from '@logbook/domain';
import sharp from 'sharp';
import { describe, expect } from 'vitest';
import { createAnnotationSvg } from '../../src/features/photos/create-annotation-svg';
import { purgeDeletedPhotoFiles } from '../../src/features/photos/purge-deleted-photo-files';
import { getBody } from '../support/api-client';
import type { TestMember } from '../support/create-test-company';
import { createTestImage } from '../support/create-test-image';
import { test } from '../support/server-test';
import type { TestServer } from '../support/start-test-server';
import {
  createArrow,
  createPhotoInput,
  createTestPhoto,
  getFileKey,
  isPixelRed,
  pullPhoto,
  TEST_JPEG,
} from '../support/test-photos';
import { createTestLogEntry, createTestProject } from '../support/test-records';

const geotaggedJpeg = await sharp(TEST_JPEG)
  .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 23/1 43/1' } })
  .toBuffer();

async function downloadUrl(server: TestServer, member: TestMember, url: string | null) {
  const response = await fetch(`${server.url}${url}`, { headers: { authorization: `Bearer ${member.session.token}` } });
  return { status: response.status, image: Buffer.from(await response.arrayBuffer()) };
}

describe('upload', () => {
  test('accepts the file before its record', async ({ server, worker, projectId }) => {
    const input = createPhotoInput(projectId);
    await worker.uploadPhoto(getFileKey(worker, input), { file: TEST_JPEG });

    await worker.createPhoto(input);

    const { thumbnailUrl } = await pullPhoto(worker, input.id);
    expect(await downloadUrl(server, worker, thumbnailUrl)).toMatchObject({ status: 200 });
  });

  test('keeps the first file when another is uploaded', async ({ worker, projectId }) => {
    const key = getFileKey(worker, await createTestPhoto(worker, projectId, { shapes: [createArrow([9, 9])] }));

    const response = await worker.uploadPhoto(key, { file: geotaggedJpeg });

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
    await manager.updateProject({ companyId: manager.companyId, id: projectId, removedMemberUids: [worker.uid] });

    await worker.uploadPhoto(getFileKey(worker, input), { file: TEST_JPEG });

    expect(await pullPhoto(manager, input.id)).toMatchObject({ uploadState: 'done' });
  });

  test.for([
    { name: 'HEIC bytes', file: Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'), status: 415 },
    { name: 'an empty body', file: Buffer.alloc(0), status: 415 },
    { name: 'a truncated JPEG', file: TEST_JPEG.subarray(0, -200), status: 415 },
    { name: 'more than 10 MB', file: Buffer.concat([TEST_JPEG], MAX_UPLOAD_BYTES + 1), status: 413 },
  ])('answers $status to $name, and the report still works', async ({ file, status }, { manager, projectId }) => {
    const input = createPhotoInput(projectId);
    await createTestLogEntry(manager, projectId);
    await manager.createPhoto(input);

    const response = await manager.uploadPhoto(getFileKey(manager, input), { file });

    expect(response.status).toBe(status);
    expect(await pullPhoto(manager, input.id)).toMatchObject({ uploadState: 'queued' });
    expect(await manager.downloadLogReport({ projectId, from: input.day, to: input.day })).toMatchObject({
      status: 200,
    });
  });
});

describe('download', () => {
  test.for([
    { urlField: 'annotatedUrl', width: 1536, height: 2048, tipX: 384, tipY: 1536 },
    { urlField: 'previewUrl', width: 600, height: 800, tipX: 150, tipY: 600 },
    { urlField: 'thumbnailUrl', width: 360, height: 480, tipX: 90, tipY: 360 },
  ] as const)(
    'serves the $urlField of a 4032×3024 photo with orientation 6 upright, with the arrow tip at ($tipX, $tipY)',
    async ({ urlField, width, height, tipX, tipY }, { server, worker, projectId }) => {
      const file = await createTestImage(4032, 3024).withMetadata({ orientation: 6 }).jpeg().toBuffer();
      const shapes = [createArrow([384, 1536])];
      const photo = await createTestPhoto(worker, projectId, { file, widthPx: 1536, heightPx: 2048, shapes });

      const { image } = await downloadUrl(server, worker, photo[urlField]);

      expect(await sharp(image).metadata()).toMatchObject({ width, height });
      expect(await isPixelRed(image, [tipX, tipY])).toBe(true);
      expect(await isPixelRed(image, [tipX, tipY + 16])).toBe(false);
    },
  );

  test.for(['originalUrl', 'annotatedUrl', 'previewUrl', 'thumbnailUrl'] as const)(
    'serves the %s to a colleague without EXIF data',
    async (urlField, { server, manager, worker, projectId }) => {
      const photo = await createTestPhoto(worker, projectId, { file: geotaggedJpeg, shapes: [createArrow([9, 9])] });

      const { image } = await downloadUrl(server, manager, photo[urlField]);

      expect(await sharp(image).metadata()).not.toHaveProperty('exif');
    },
  );

  test.for(['originalUrl', 'thumbnailUrl'] as const)(
    'forbids the %s to a worker outside the project',
    async (urlField, { server, manager, worker }) => {
      const photo = await createTestPhoto(manager, await createTestProject(manager));

      expect(await downloadUrl(server, worker, photo[urlField])).toMatchObject({ status: 403 });
    },
  );

  test('serves changed shapes under a new URL only', async ({ server, worker, projectId }) => {
    const { id, thumbnailUrl: previousUrl } = await createTestPhoto(worker, projectId);

    await worker.updatePhoto({ projectId, id, shapes: [createArrow([450, 600])] });

    const { image } = await downloadUrl(server, worker, (await pullPhoto(worker, id)).thumbnailUrl);
    expect(await isPixelRed(image, [180, 239])).toBe(true);
    expect(await downloadUrl(server, worker, previousUrl)).toMatchObject({ status: 404 });
  });

  test('serves no file of a deleted photo', async ({ server, worker, projectId }) => {
    const { id, originalUrl } = await createTestPhoto(worker, projectId);

    await worker.deletePhoto({ projectId, id });

    expect(await downloadUrl(server, worker, originalUrl)).toMatchObject({ status: 404 });
  });
});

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
  const projectKey = { companyId: manager.companyId, id: projectId };
  await createTestPhoto(manager, projectId);
  await manager.closeProject(projectKey);
  await manager.deleteProject(projectKey);
  server.clock.advanceMinutes(30 * 24 * 60);

  await purgeDeletedPhotoFiles(server);

  expect(await readdir(path.join(server.mediaDirectory, 'photos', manager.companyId, projectId))).toEqual([]);
});

describe('annotation text', () => {
  function createLabelSvg(text: string) {
    const size = { widthPx: 400, heightPx: 400 };
    return createAnnotationSvg([{ type: 'text', color: 'white', center: [200, 200], text }], size, size);
  }

  function countDistinctOutlines(svg: string) {
    return new Set(svg.match(/ d="[^"]+"/g)).size;
  }

  test('has an outline of its own for each accented Slovak letter', () => {
    expect(countDistinctOutlines(createLabelSvg('áäčďéíĺľňóôŕšťúýžÁÄČĎÉÍĹĽŇÓÔŔŠŤÚÝŽ'))).toBe(34);
  });

  test('draws markup characters as glyphs', async () => {
    const svg = createLabelSvg('<b>&"');

    expect(countDistinctOutlines(svg)).toBe(5);
    expect(await sharp(Buffer.from(svg)).metadata()).toMatchObject({ format: 'svg' });
  });
});
