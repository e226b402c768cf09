import { HOUR_MS } from '@logbook/domain';
import type { FastifyInstance } from 'fastify';
import { deleteExpiredRateLimits } from '../../http/rate-limits';
import type { Services } from '../../services';
import { deleteExpiredCodes } from './verification-code-queries';

async function deleteExpiredRows({ database, clock, errorReporter }: Services): Promise<void> {
  try {
    await deleteExpiredCodes(database, clock.getNow());
    await deleteExpiredRateLimits(database, clock.getNow());
  } catch (error) {
    errorReporter.reportError(error, { operation: 'deleteExpiredRows' });
  }
}

/** Deletes expired verification codes and rate limit counters every hour, until `app` closes. */
export function scheduleExpiryCleanup(app: FastifyInstance, services: Services): void {
  const timer = setInterval(() => void deleteExpiredRows(services), HOUR_MS).unref();
  app.addHook('onClose', () => clearInterval(timer));
}
