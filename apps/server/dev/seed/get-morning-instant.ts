import { getInstantAtLocalTime, type Instant } from '@logbook/domain';
import type { SeedContext } from './seed-context';

const MORNING_END_MINUTE = 8 * 60;

/** Returns today's instant for a `minuteOfDay` before 8:00. Before 8:00, the morning is compressed to end at `now`. */
export function getMorningInstant({ now, today }: SeedContext, minuteOfDay: number): Instant {
  if (now >= getInstantAtLocalTime(today, MORNING_END_MINUTE)) return getInstantAtLocalTime(today, minuteOfDay);

  const midnightMs = Date.parse(getInstantAtLocalTime(today, 0));
  const elapsedMs = Date.parse(now) - midnightMs;
  return new Date(midnightMs + (elapsedMs * minuteOfDay) / MORNING_END_MINUTE).toISOString();
}
