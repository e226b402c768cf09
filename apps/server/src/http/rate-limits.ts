import { createHash } from 'node:crypto';
import { addMinutes, ApiError, type Instant } from '@logbook/domain';
import { sql } from 'kysely';
import type { Database } from '../database/tables';
import type { Services } from '../services';

/** The limits per IP address are high, because a whole crew can share one address. */
const RATE_LIMITS = {
  signInPerIp: { maxAttemptCount: 300, windowMin: 15 },
  signInPerEmailAndIp: { maxAttemptCount: 10, windowMin: 15 },
  signInPerEmail: { maxAttemptCount: 100, windowMin: 60 },
  codeRequestPerIp: { maxAttemptCount: 300, windowMin: 60 },
  codeRequestPerEmail: { maxAttemptCount: 5, windowMin: 15 },
  dailyCodeRequestPerEmail: { maxAttemptCount: 20, windowMin: 24 * 60 },
  codeCheckPerIp: { maxAttemptCount: 300, windowMin: 15 },
  inviteCodePerIp: { maxAttemptCount: 300, windowMin: 15 },
  inviteCodePerAccount: { maxAttemptCount: 10, windowMin: 15 },
};

/**
 * A limit and the value whose attempts it counts. Callers list the narrowest counter first: an attempt that it refuses
 * does not reach the later counters, so one blocked person cannot use up a limit that is shared with others.
 */
type Counter = [limitName: keyof typeof RATE_LIMITS, subject: string];

type CounterServices = Pick<Services, 'database' | 'clock'>;

function hashCounterKey(counter: Counter): string {
  return createHash('sha256').update(JSON.stringify(counter)).digest('base64url');
}

/** Returns the number of attempts in the current window of `counter`, including this one. */
async function incrementCounter({ database, clock }: CounterServices, counter: Counter): Promise<number> {
  const [limitName] = counter;
  const now = clock.getNow();
  const expiresAt = addMinutes(now, RATE_LIMITS[limitName].windowMin);
  const isExpired = sql`rate_limits.expires_at <= ${now}`;
  const { attemptCount } = await database
    .insertInto('rateLimits')
    .values({ keyHash: hashCounterKey(counter), attemptCount: 1, expiresAt })
    .onConflict((conflict) =>
      conflict.column('keyHash').doUpdateSet({
        attemptCount: sql`case when ${isExpired} then 1 else rate_limits.attempt_count + 1 end`,
        expiresAt: sql`case when ${isExpired} then excluded.expires_at else rate_limits.expires_at end`,
      }),
    )
    .returning('attemptCount')
    .executeTakeFirstOrThrow();
  return attemptCount;
}

async function decrementCounter(database: Database, counter: Counter): Promise<void> {
  await database
    .updateTable('rateLimits')
    .set({ attemptCount: sql`greatest(attempt_count - 1, 0)` })
    .where('keyHash', '=', hashCounterKey(counter))
    .execute();
}

/** Counts one attempt on each of `counters`, and throws `rate_limited` at the first that exceeds its limit. */
export async function countAttempt(services: CounterServices, counters: Counter[]): Promise<void> {
  for (const counter of counters) {
    const [limitName] = counter;
    const { maxAttemptCount, windowMin } = RATE_LIMITS[limitName];
    if ((await incrementCounter(services, counter)) > maxAttemptCount) {
      throw new ApiError('rate_limited', `${limitName} allows ${maxAttemptCount} attempts in ${windowMin} minutes`);
    }
  }
}

/** Limits only the failures of `attempt`. It is counted in advance, so that concurrent guesses cannot exceed a limit. */
export async function limitFailedAttempts<Result>(
  services: CounterServices,
  counters: Counter[],
  attempt: () => Promise<Result>,
): Promise<Result> {
  await countAttempt(services, counters);
  const result = await attempt();
  for (const counter of counters) await decrementCounter(services.database, counter);
  return result;
}

export async function deleteExpiredRateLimits(database: Database, now: Instant): Promise<void> {
  await database.deleteFrom('rateLimits').where('expiresAt', '<=', now).execute();
}
