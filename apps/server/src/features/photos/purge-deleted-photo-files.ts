import { addMinutes } from '@logbook/domain';
import type { ServerDependencies } from '../../services';
import { getPhotoDirectory } from './photo-paths';

/** A signature from a phone that was offline for up to this long can still restore a deleted photo with its file. */
const FILE_RETENTION_MIN = 30 * 24 * 60;

/** Removes the files of deleted photos and projects. A command cannot, because its transaction can still roll back. */
export async function purgeDeletedPhotoFiles({ database, fileStorage, clock }: ServerDependencies): Promise<void> {
  const threshold = addMinutes(clock.getNow(), -FILE_RETENTION_MIN);
  const keys = await database
    .selectFrom('photoFiles')
    .innerJoin('projects', 'projects.id', 'photoFiles.projectId')
    .leftJoin('photos', 'photos.id', 'photoFiles.id')
    .select(['photoFiles.companyId', 'photoFiles.projectId', 'photoFiles.id'])
    .where((builder) => builder('photos.deletedAt', '<=', threshold).or('projects.deletedAt', '<=', threshold))
    .execute();
  for (const key of keys) {
    await fileStorage.deleteDirectory(getPhotoDirectory(key));
    await database.deleteFrom('photoFiles').where('id', '=', key.id).execute();
  }
}
