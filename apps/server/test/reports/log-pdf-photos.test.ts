import { rm, truncate } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { extractImages } from 'unpdf';
import { expect } from 'vitest';
import { getOriginalStorageKey } from '../../src/features/photos/photo-paths';
import { getBody } from '../support/api-client';
import { createTestImage } from '../support/create-test-image';
import { downloadLogPages, downloadLogPdf } from '../support/download-report';
import { test } from '../support/server-test';
import { prepareSignature, signToday } from '../support/test-log';
import {
  createArrow,
  createPhotoInput,
  createTestPhoto,
  getFileKey,
  HEIC_BYTES,
  isPixelRed,
} from '../support/test-photos';
import { createTestLogEntry } from '../support/test-records';

const PLACEHOLDER_PAGES = [expect.stringContaining('Súbor fotky nie je dostupný')];

async function extractFirstImage(pdf: Uint8Array): Promise<Buffer> {
  const [image] = await extractImages(pdf, 1);
  if (!image) throw new Error('page 1 has no image');
  return sharp(image.data, { raw: image }).png().toBuffer();
}

test('prints a photo with EXIF orientation 6 upright, with its arrow tip at (25 %, 75 %)', async ({
  manager,
  projectId,
}) => {
  const file = await createTestImage(4032, 3024).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  await createTestPhoto(manager, projectId, {
    file,
    widthPx: 1536,
    heightPx: 2048,
    shapes: [createArrow([384, 1536])],
  });

  const image = await extractFirstImage(await downloadLogPdf(manager, projectId));

  expect(await sharp(image).metadata()).toMatchObject({ width: 600, height: 800 });
  expect([await isPixelRed(image, [150, 600]), await isPixelRed(image, [145, 620])]).toEqual([true, false]);
});

test('prints a placeholder for a photo whose HEIC upload was refused', async ({ manager, projectId }) => {
  const input = createPhotoInput(projectId);
  await manager.createPhoto(input);
  await manager.uploadPhoto(getFileKey(manager, input), { file: HEIC_BYTES });

  expect(await downloadLogPages(manager, projectId)).toEqual(PLACEHOLDER_PAGES);
});

test.for([
  { name: 'missing', damageFile: (filePath: string) => rm(filePath) },
  { name: 'corrupt', damageFile: (filePath: string) => truncate(filePath, 120) },
])('prints a placeholder for a photo whose file is $name', async ({ damageFile }, { server, manager, projectId }) => {
  const photo = await createTestPhoto(manager, projectId);
  await damageFile(path.join(server.mediaDirectory, getOriginalStorageKey(getFileKey(manager, photo))));
  await rm(path.join(server.mediaDirectory, String(photo.previewUrl)), { force: true });

  expect(await downloadLogPages(manager, projectId)).toEqual(PLACEHOLDER_PAGES);
});

test('continues the photos of a day on the next page', async ({ manager, projectId }) => {
  await Promise.all(Array.from({ length: 13 }, () => manager.createPhoto(createPhotoInput(projectId))));

  const pages = await downloadLogPages(manager, projectId);

  expect(pages[1]).toMatch(/pokračovanie Fotodokumentácia.*13\. Fotka \(9:00\)/);
});

test('prints a later photo below the signature', async ({ manager, projectId }) => {
  await createTestLogEntry(manager, projectId);
  await signToday(manager, projectId);
  await createTestPhoto(manager, projectId, { caption: 'Plachta' });

  expect(await downloadLogPages(manager, projectId)).toEqual([
    expect.stringMatching(/Za zhotoviteľa.*Fotky pridané po podpise 1\. Plachta/),
  ]);
});

test('keeps a photo on its signed day when it was moved before the signature arrived', async ({
  manager,
  owner,
  projectId,
}) => {
  await createTestLogEntry(manager, projectId);
  const { id } = await createTestPhoto(manager, projectId, { caption: 'Výstuž' });
  const signature = await prepareSignature(manager, projectId);
  await getBody(owner.updatePhoto({ projectId, id, day: '2026-12-01' }));
  await getBody(manager.signDay(signature));

  expect(await downloadLogPages(manager, projectId)).toEqual([expect.stringContaining('Fotodokumentácia 1. Výstuž')]);
});
