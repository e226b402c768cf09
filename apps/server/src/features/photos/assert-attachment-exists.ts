import { ApiError, type PhotoKind } from '@logbook/domain';
import type { WriteContext } from '../../database/write-context';
import { findPhoto } from './photo-queries';

/** Throws `not_found` when `photoId` is set and is not a photo of `kind` in the project. */
export async function assertAttachmentExists(
  { database, caller }: WriteContext,
  kind: PhotoKind,
  { projectId, photoId }: { projectId: string; photoId?: string | null },
): Promise<void> {
  if (!photoId) return;
  const photo = await findPhoto(database, { companyId: caller.companyId, projectId, id: photoId });
  if (photo?.kind !== kind) throw new ApiError('not_found', `project ${projectId} has no ${kind} photo ${photoId}`);
}
