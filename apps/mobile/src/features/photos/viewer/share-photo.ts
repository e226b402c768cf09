import type { Photo } from '@logbook/domain';
import type { Local } from '../../../database/record-queries';
import { SHARE_DIRECTORIES } from '../../../platform/file-store';
import type { MemberRuntime } from '../../../sync/member-runtime';
import type { Upload } from '../../../sync/uploads';

/**
 * Opens the share sheet with `photo` and its annotation. Returns `false` when no such file exists yet, because only the
 * server draws shapes into a file. The previous file is deleted only now, when no other app reads it.
 */
export async function sharePhoto(
  { api, services }: MemberRuntime,
  photo: Local<Photo>,
  upload?: Upload,
): Promise<boolean> {
  if (upload && photo.shapes.length === 0) {
    await services.shareSheet.shareFile(upload);
    return true;
  }
  if (photo.uploadState !== 'done' || photo.isPending) return false;

  const file = {
    filePath: `${SHARE_DIRECTORIES.photo}/${photo.day}_${photo.id.slice(0, 8)}.jpg`,
    mimeType: 'image/jpeg',
  };
  await services.files.deletePath(SHARE_DIRECTORIES.photo);
  await api.downloadFile({ ...file, url: photo.annotatedUrl ?? photo.originalUrl });
  await services.shareSheet.shareFile(file);
  return true;
}
