import { randomUUID } from 'node:crypto';
import type { Photo, PhotoFileKey, PhotoInput, Point, Shape } from '@logbook/domain';
import sharp from 'sharp';
import { getBody } from './api-client';
import type { TestMember } from './create-test-company';
import { createTestImage } from './create-test-image';
import { pullEntities } from './pull-records';
import { getInstant, ON_SITE_FIX, TODAY } from './test-inputs';

export const TEST_JPEG = await createTestImage(900, 1200).jpeg().toBuffer();

export const GEOTAGGED_JPEG = await sharp(TEST_JPEG)
  .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 23/1 43/1' } })
  .toBuffer();

/** The header of a HEIC file, a format that the server refuses. */
export const HEIC_BYTES = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic');

export function createArrow(tip: Point): Shape {
  return { type: 'arrow', color: 'red', points: [[800, 100], tip] };
}

/** The default describes `TEST_JPEG`. */
export function createPhotoInput(projectId: string, overrides: Partial<PhotoInput> = {}): PhotoInput {
  return {
    projectId,
    id: randomUUID(),
    kind: 'site',
    day: TODAY,
    takenAt: getInstant('9:00', overrides.day),
    caption: null,
    widthPx: 900,
    heightPx: 1200,
    shapes: [],
    fix: ON_SITE_FIX,
    ...overrides,
  };
}

export function getFileKey({ companyId }: TestMember, { projectId, id }: PhotoInput | Photo): PhotoFileKey {
  return { companyId, projectId, id };
}

export async function pullPhoto(member: TestMember, id: string): Promise<Photo> {
  const photo = (await pullEntities(member, 'photo')).find((candidate) => candidate.id === id);
  if (!photo) throw new Error(`member ${member.uid} receives no photo ${id}`);
  return photo;
}

/** Saves a photo with its file, and returns its record. */
export async function createTestPhoto(
  member: TestMember,
  projectId: string,
  { file = TEST_JPEG, ...overrides }: Partial<PhotoInput> & { file?: Buffer } = {},
): Promise<Photo> {
  const input = createPhotoInput(projectId, overrides);
  await getBody(member.createPhoto(input));
  await getBody(member.uploadPhoto(getFileKey(member, input), { file }));
  return pullPhoto(member, input.id);
}

export async function isPixelRed(image: Buffer, [left, top]: Point): Promise<boolean> {
  const [red = 0, green = 0, blue = 0] = await sharp(image)
    .extract({ left, top, width: 1, height: 1 })
    .raw()
    .toBuffer();
  return red > 190 && green < 80 && blue < 70;
}
