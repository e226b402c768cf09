import { ApiError, type Instant, type PhotoKey } from '@logbook/domain';
import type { Database } from '../../database/tables';

interface StoredParts {
  record?: { deletedAt: Instant | null };
  file?: { contentType: string };
}

/**
 * Returns the parts of a photo that member `uid` has already sent. The first part reserves the id for its author and
 * project, so this throws `id_conflict` for any other member or project, in any company.
 */
export async function getStoredParts(database: Database, uid: string, key: PhotoKey): Promise<StoredParts> {
  const record = await database
    .selectFrom('photos')
    .select(['uid', 'projectId', 'deletedAt'])
    .where('id', '=', key.id)
    .executeTakeFirst();
  const file = await database
    .selectFrom('photoFiles')
    .select(['uid', 'projectId', 'contentType'])
    .where('id', '=', key.id)
    .executeTakeFirst();

  if ([record, file].some((part) => part && (part.uid !== uid || part.projectId !== key.projectId))) {
    throw new ApiError('id_conflict', `photo ${key.id} belongs to another member or project`);
  }
  return { record, file };
}
