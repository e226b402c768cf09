import { createHash } from 'node:crypto';
import { buildRequest, ENDPOINTS, type PhotoFields, type PhotoFileKey, type Rendition } from '@logbook/domain';

const SHAPES_HASH_LENGTH = 16;

/** Returns the storage directory that holds the original and every rendition of a photo. */
export function getPhotoDirectory({ companyId, projectId, id }: PhotoFileKey): string {
  return `/photos/${companyId}/${projectId}/${id}`;
}

export function getOriginalStorageKey(key: PhotoFileKey): string {
  return `${getPhotoDirectory(key)}/original`;
}

/** The URL is also the storage key. It contains a hash of `shapes`, because phones cache images by URL. */
export function getRenditionUrl(
  companyId: string,
  { projectId, id, shapes }: PhotoFields,
  rendition: Rendition,
): string {
  const shapesHash = createHash('sha256').update(JSON.stringify(shapes)).digest('hex').slice(0, SHAPES_HASH_LENGTH);
  return buildRequest(ENDPOINTS.downloadPhotoRendition, { companyId, projectId, id, shapesHash, rendition }).url;
}
