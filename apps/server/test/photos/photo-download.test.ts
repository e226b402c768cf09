import sharp from 'sharp';
import { expect } from 'vitest';
import { createTestImage } from '../support/create-test-image';
import { test } from '../support/server-test';
import { createArrow, createTestPhoto, GEOTAGGED_JPEG, isPixelRed, pullPhoto } from '../support/test-photos';
import { createTestProject } from '../support/test-records';
import { downloadUrl } from './support/download-url';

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
    const photo = await createTestPhoto(worker, projectId, { file: GEOTAGGED_JPEG, shapes: [createArrow([9, 9])] });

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
