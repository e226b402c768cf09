import { buffer } from 'node:stream/consumers';
import type { Membership } from '@logbook/domain';
import sharp from 'sharp';
import type { FileStorage } from '../../../adapters/file-storage';
import type { Services } from '../../../services';
import { getOriginalStorageKey } from '../../photos/photo-paths';

const JPEG_QUALITY = 95;

/** Re-encoding a JPEG is lossy, so a file without metadata is left unchanged. */
async function stripFileMetadata(fileStorage: FileStorage, storageKey: string): Promise<void> {
  const file = await fileStorage.openFile(storageKey);
  if (!file) return;

  const image = sharp(await buffer(file));
  const { exif, xmp, iptc, comments } = await image.metadata();
  if (!exif && !xmp && !iptc && !comments) return;

  const strippedImage = image.autoOrient().jpeg({ quality: JPEG_QUALITY, force: false });
  await fileStorage.writeFile(storageKey, await strippedImage.toBuffer());
}

/** Removes the metadata, which can hold a position, from every original that the member uploaded. */
export async function stripPhotoMetadata(
  { database, fileStorage }: Services,
  { companyId, uid }: Membership,
): Promise<void> {
  const fileKeys = await database
    .selectFrom('photoFiles')
    .select(['companyId', 'projectId', 'id'])
    .where((builder) => builder.and({ companyId, uid }))
    .execute();
  for (const fileKey of fileKeys) await stripFileMetadata(fileStorage, getOriginalStorageKey(fileKey));
}
