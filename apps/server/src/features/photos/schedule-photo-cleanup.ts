import { addMinutes, HOUR_MS } from '@logbook/domain';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../services';
import { getPhotoDirectory } from './photo-paths';

/** A signature from a phone that was offline for up to this long can still restore a deleted photo with its file. */
const FILE_RETENTION_MIN = 30 * 24 * 60;

/** Removes the files of deleted photos. A command cannot do it, because its transaction can still roll back. */
export async function purgeDeletedPhotoFiles({ database, fileStorage, clock }: ServerDependencies): Promise<void> {
  const keys = await database
    .selectFrom('photos')
    .innerJoin('photoFiles', 'photoFiles.id', 'photos.id')
    .select(['photos.companyId', 'photos.projectId', 'photos.id'])
    .where('deletedAt', '<=', addMinutes(clock.getNow(), -FILE_RETENTION_MIN))
    .execute();
  for (const key of keys) {
    await fileStorage.deleteDirectory(getPhotoDirectory(key));
    await database.deleteFrom('photoFiles').where('id', '=', key.id).execute();
  }
}

/** Runs `purgeDeletedPhotoFiles` every hour, until `app` closes. */
export function schedulePhotoCleanup(app: FastifyInstance, services: ServerDependencies): void {
  const timer = setInterval(() => {
    purgeDeletedPhotoFiles(services).catch((error: unknown) =>
      services.errorReporter.reportError(error, { operation: 'purgeDeletedPhotoFiles' }),
    );
  }, HOUR_MS).unref();
  app.addHook('onClose', () => clearInterval(timer));
}
