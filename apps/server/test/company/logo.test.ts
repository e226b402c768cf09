import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { MAX_UPLOAD_BYTES } from '@logbook/domain';
import sharp from 'sharp';
import { expect } from 'vitest';
import { getBody } from '../support/api-client';
import type { TestMember } from '../support/create-test-company';
import { createTestImage } from '../support/create-test-image';
import { pullEntities } from '../support/pull-records';
import { test } from '../support/server-test';
import { HEIC_BYTES } from '../support/test-photos';

const png = await createTestImage(600, 600).png().toBuffer();
const jpeg = await createTestImage(2000, 1000).jpeg().toBuffer();
const oversizedImage = await createTestImage(7100, 7100).png({ compressionLevel: 1 }).toBuffer();

async function uploadLogo(owner: TestMember, file: Buffer) {
  const key = { companyId: owner.companyId, logoId: randomUUID() };
  await getBody(owner.uploadLogo(key, { file }));
  return key;
}

test("sets the company's logoUrl to the URL of the receipt", async ({ owner, worker }) => {
  const key = { companyId: owner.companyId, logoId: randomUUID() };

  const response = await owner.uploadLogo(key, { file: png });

  const url = `/logos/${key.companyId}/${key.logoId}.png`;
  expect(response.body).toEqual({ url });
  expect(await pullEntities(worker, 'company')).toMatchObject([{ logoUrl: url }]);
});

test('serves a rotated JPEG as an upright PNG of 512 px without metadata', async ({ owner, worker }) => {
  const key = await uploadLogo(owner, await sharp(jpeg).withMetadata({ orientation: 6 }).toBuffer());

  const logo = await getBody(worker.downloadLogo(key));

  const { format, width, height, exif } = await sharp(logo).metadata();
  expect({ format, width, height, exif }).toEqual({ format: 'png', width: 256, height: 512, exif: undefined });
});

test('lets the phone cache a logo', async ({ owner }) => {
  const response = await owner.downloadLogo(await uploadLogo(owner, png));

  expect(response.headers.get('cache-control')).toBe('private, max-age=31536000, immutable');
});

test.for([
  { name: 'an empty body', file: Buffer.alloc(0), status: 415 },
  { name: 'HEIC bytes', file: HEIC_BYTES, status: 415 },
  {
    name: 'an SVG image',
    file: Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    status: 415,
  },
  { name: 'a truncated PNG', file: png.subarray(0, png.length / 2), status: 415 },
  { name: 'a truncated JPEG', file: jpeg.subarray(0, jpeg.length - 200), status: 415 },
  { name: 'more than 10 MB', file: Buffer.concat([png], MAX_UPLOAD_BYTES + 1), status: 413 },
  { name: 'more than 50 megapixels', file: oversizedImage, status: 413 },
])('answers $status to $name and stores nothing', async ({ file, status }, { server, owner }) => {
  const response = await owner.uploadLogo({ companyId: owner.companyId, logoId: randomUUID() }, { file });

  expect(response.status).toBe(status);
  expect(await readdir(server.mediaDirectory)).toEqual([]);
});

test('answers not_found for an unknown logo', async ({ owner }) => {
  const response = await owner.downloadLogo({ companyId: owner.companyId, logoId: randomUUID() });

  expect(response).toMatchObject({ status: 404, body: { code: 'not_found' } });
});
