import { ApiError, buildRequest, getOriginalUrl, type Photo, photoEndpoints, type PhotoFileKey } from '@logbook/domain';
import type { Database } from '../../database/tables';
import type { Caller } from '../../database/write-context';
import { getCaller } from '../../http/authentication';
import type { RouteHandlers } from '../../http/register-route';
import type { FileDownload } from '../../http/send-download';
import { parseWriteHeaders } from '../../http/write-headers';
import { assertProjectAccess } from './assert-project-access';
import { getStoredParts } from './get-stored-parts';
import { getOriginalStorageKey, getRenditionUrl } from './photo-paths';
import { findPhoto } from './photo-queries';
import { readPhotoRendition, readUnannotatedCopy } from './photo-renditions';
import { uploadPhoto } from './upload-photo';

async function getReadablePhoto(database: Database, caller: Caller, key: PhotoFileKey): Promise<Photo> {
  await assertProjectAccess(database, caller, key.projectId);
  const photo = await findPhoto(database, key);
  if (!photo) throw new ApiError('not_found', `photo ${key.id} does not exist`);
  return photo;
}

function createDownload(content: FileDownload['content'] | undefined, contentType = 'image/jpeg'): FileDownload {
  if (!content) throw new ApiError('not_found', 'the file of the photo is not uploaded');
  return { content, contentType, isImmutable: true };
}

export const photoRoutes: RouteHandlers<typeof photoEndpoints> = {
  async uploadPhoto(services, key, request) {
    const { timing } = parseWriteHeaders(request);
    await uploadPhoto(services, getCaller(request), { key, body: request.raw, timing });
    return { url: getOriginalUrl(key) };
  },

  async downloadPhoto({ database, fileStorage }, key, request) {
    const caller = getCaller(request);
    const photo = await getReadablePhoto(database, caller, key);
    // The uploaded bytes can contain a position, so only their author receives them.
    if (photo.uid !== caller.uid) return createDownload(await readUnannotatedCopy(fileStorage, key.companyId, photo));

    const { file } = await getStoredParts(database, caller.uid, key);
    return createDownload(file && (await fileStorage.openFile(getOriginalStorageKey(key))), file?.contentType);
  },

  async downloadPhotoRendition({ database, fileStorage }, key, request) {
    const photo = await getReadablePhoto(database, getCaller(request), key);
    const requestedUrl = buildRequest(photoEndpoints.downloadPhotoRendition, key).url;
    if (requestedUrl !== getRenditionUrl(key.companyId, photo, key.rendition)) {
      throw new ApiError('not_found', `"shapesHash" ${key.shapesHash} is not the current hash of photo ${key.id}`);
    }
    return createDownload(await readPhotoRendition(fileStorage, key.companyId, photo, key.rendition));
  },
};
