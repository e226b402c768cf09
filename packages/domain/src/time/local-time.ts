import { addDays, type Day, getUtcDay, HOUR_MS, MINUTE_MS } from './day';

/** A point in time, as an ISO 8601 string in UTC. */
export type Instant = string;

export interface Clock {
  getNow(): Instant;
}

export const TIME_ZONE = 'Europe/Bratislava';

export const NOON_MINUTE_OF_DAY = 12 * 60;

export const systemClock: Clock = { getNow: () => new Date().toISOString() };

const localHourFormat = new Intl.DateTimeFormat('en-GB', { timeZone: TIME_ZONE, hour: 'numeric', hour12: false });

// `Intl.DateTimeFormat.format` crosses into native code on Hermes, so each UTC hour is resolved once.
const offsetMsByUtcHour = new Map<number, number>();

/** Returns the UTC offset of `TIME_ZONE` at `timestampMs`; it is always a whole number of hours. */
function getUtcOffsetMs(timestampMs: number): number {
  const utcHour = Math.floor(timestampMs / HOUR_MS);
  let offsetMs = offsetMsByUtcHour.get(utcHour);
  if (offsetMs === undefined) {
    const date = new Date(timestampMs);
    const localHour = Number.parseInt(localHourFormat.format(date), 10);
    offsetMs = ((localHour - date.getUTCHours() + 24) % 24) * HOUR_MS;
    offsetMsByUtcHour.set(utcHour, offsetMs);
  }
  return offsetMs;
}

/** Returns a `Date` whose UTC fields are the wall-clock time of `instant` in `TIME_ZONE`. */
export function getWallClockDate(instant: Instant): Date {
  const timestampMs = Date.parse(instant);
  return new Date(timestampMs + getUtcOffsetMs(timestampMs));
}

export function getLocalDay(instant: Instant): Day {
  return getUtcDay(getWallClockDate(instant).getTime());
}

/** Returns the wall-clock minutes since local midnight, from 0 to 1439. */
export function getLocalMinuteOfDay(instant: Instant): number {
  const wallClockDate = getWallClockDate(instant);
  return wallClockDate.getUTCHours() * 60 + wallClockDate.getUTCMinutes();
}

/** Returns the instant of a wall-clock time. A time that occurs twice in autumn resolves to standard time. */
export function getInstantAtLocalTime(day: Day, minuteOfDay: number): Instant {
  const wallClockMs = Date.parse(day) + minuteOfDay * MINUTE_MS;
  return new Date(wallClockMs - getUtcOffsetMs(wallClockMs - getUtcOffsetMs(wallClockMs))).toISOString();
}

/** Returns the first instant after `start` whose wall-clock time is `minuteOfDay`. */
export function getNextInstantAtLocalTime(start: Instant, minuteOfDay: number): Instant {
  const dayOffset = minuteOfDay > getLocalMinuteOfDay(start) ? 0 : 1;
  return getInstantAtLocalTime(addDays(getLocalDay(start), dayOffset), minuteOfDay);
}

export function addMinutes(instant: Instant, minuteCount: number): Instant {
  return new Date(Date.parse(instant) + minuteCount * MINUTE_MS).toISOString();
}

/** Truncates both instants to the minute before subtracting, so that printed times add up. */
export function calculateMinutesBetween(start: Instant, end: Instant): number {
  return Math.floor(Date.parse(end) / MINUTE_MS) - Math.floor(Date.parse(start) / MINUTE_MS);
}
