import { HOUR_MS } from '@logbook/domain';
import type { FastifyInstance } from 'fastify';
import { deleteExpiredRows } from './features/auth/delete-expired-rows';
import { purgeDeletedPhotoFiles } from './features/photos/purge-deleted-photo-files';
import type { Services } from './services';

const CLEANUP_JOBS = { deleteExpiredRows, purgeDeletedPhotoFiles };

/** Runs `CLEANUP_JOBS` every hour, until `app` closes. */
export function scheduleCleanup(app: FastifyInstance, services: Services): void {
  const timer = setInterval(() => {
    for (const [operation, runJob] of Object.entries(CLEANUP_JOBS)) {
      runJob(services).catch((error: unknown) => services.errorReporter.reportError(error, { operation }));
    }
  }, HOUR_MS).unref();
  app.addHook('onClose', () => clearInterval(timer));
}
