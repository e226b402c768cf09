import { createReadStream } from 'node:fs';
import type { Readable } from 'node:stream';
import type { PhotoFileKey } from '@logbook/domain';
import sharp from 'sharp';
import { runCompanyWrite } from '../../database/run-company-write';
import type { Caller, WriteContext, WriteTiming } from '../../database/write-context';
import { receiveImage } from '../../http/receive-image';
import type { Services } from '../../services';
import { createProjectContentChange } from '../projects/project-records';
import { assertProjectAccess } from './assert-project-access';
import { getStoredParts } from './get-stored-parts';
import { getOriginalStorageKey } from './photo-paths';
import { findPhoto } from './photo-queries';
import { readPhotoRendition } from './photo-renditions';

interface PhotoUpload {
  key: PhotoFileKey;
  body: Readable;
  timing: WriteTiming;
}

/** Records that the original of `key` is in the file storage. */
export async function registerPhotoFile(context: WriteContext, key: PhotoFileKey, contentType: string): Promise<void> {
  const { database, caller } = context;
  const { record, file } = await getStoredParts(database, caller.uid, key);
  if (file) return;

  await database
    .insertInto('photoFiles')
    .values({ ...key, uid: caller.uid, contentType })
    .execute();
  if (record) context.recordChange(createProjectContentChange('photo', key));
}

/** Renders what lists and reports read. If the record has not arrived yet, the first read renders it instead. */
async function prerenderRenditions({ database, fileStorage }: Services, key: PhotoFileKey): Promise<void> {
  const photo = await findPhoto(database, key);
  if (!photo) return;
  await Promise.all([
    readPhotoRendition(fileStorage, key.companyId, photo, 'thumbnail'),
    readPhotoRendition(fileStorage, key.companyId, photo, 'preview'),
  ]);
}

export async function uploadPhoto(services: Services, caller: Caller, upload: PhotoUpload): Promise<void> {
  const { database, fileStorage } = services;
  const { key, body, timing } = upload;

  // The author of an accepted record may deliver its file even after their removal from the project.
  const { record } = await getStoredParts(database, caller.uid, key);
  if (!record) await assertProjectAccess(database, caller, key.projectId);

  await receiveImage(body, async (filePath) => {
    // This is read after the transfer, because an earlier attempt can complete during it.
    const { file } = await getStoredParts(database, caller.uid, key);
    if (file) return;

    const { format } = await sharp(filePath).metadata();
    await fileStorage.writeFile(getOriginalStorageKey(key), createReadStream(filePath));
    await runCompanyWrite(services, caller, {
      minimumRole: 'worker',
      timing,
      run: (context) => registerPhotoFile(context, key, `image/${format}`),
    });
  });
  await prerenderRenditions(services, key);
}
