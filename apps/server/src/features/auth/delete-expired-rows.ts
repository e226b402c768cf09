import { deleteExpiredRateLimits } from '../../http/rate-limits';
import type { Services } from '../../services';
import { deleteExpiredCodes } from './verification-code-queries';

/** Deletes expired verification codes and rate limit counters. */
export async function deleteExpiredRows({ database, clock }: Services): Promise<void> {
  await deleteExpiredCodes(database, clock.getNow());
  await deleteExpiredRateLimits(database, clock.getNow());
}
