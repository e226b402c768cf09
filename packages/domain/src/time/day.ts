/** A calendar day in Europe/Bratislava, as `YYYY-MM-DD`. */
export type Day = string;

/** An inclusive range of days. */
export interface DayRange {
  from: Day;
  to: Day;
}

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Returns the UTC calendar day of `timestampMs`. */
export function getUtcDay(timestampMs: number): Day {
  return new Date(timestampMs).toISOString().slice(0, 10);
}

/** Returns whether `text` is an existing `YYYY-MM-DD` date in the years 1900 to 2199. */
export function isValidDay(text: string): boolean {
  const timestampMs = Date.parse(text);
  return /^(19|20|21)\d\d-/.test(text) && !Number.isNaN(timestampMs) && getUtcDay(timestampMs) === text;
}

export function addDays(day: Day, dayCount: number): Day {
  return getUtcDay(Date.parse(day) + dayCount * DAY_MS);
}

export function countDays(range: DayRange): number {
  return (Date.parse(range.to) - Date.parse(range.from)) / DAY_MS + 1;
}

export function findDayRangeError(range: DayRange, maxDayCount: number): 'reversed' | 'tooLong' | undefined {
  if (range.to < range.from) return 'reversed';
  return countDays(range) > maxDayCount ? 'tooLong' : undefined;
}

/** Returns the days that both ranges contain. Without any, the result is reversed and `listDays` lists nothing. */
export function intersectDayRanges(left: DayRange, right: DayRange): DayRange {
  return { from: left.from > right.from ? left.from : right.from, to: left.to < right.to ? left.to : right.to };
}

export function listDays(range: DayRange): Day[] {
  return Array.from({ length: countDays(range) }, (_, index) => addDays(range.from, index));
}

/** Returns the ISO 8601 weekday: 1 is Monday and 7 is Sunday. */
export function getWeekday(day: Day): number {
  return new Date(day).getUTCDay() || 7;
}

/** Returns Monday to Sunday of the week that contains `day`. */
export function getWeekRange(day: Day): DayRange {
  const monday = addDays(day, 1 - getWeekday(day));
  return { from: monday, to: addDays(monday, 6) };
}

/** Returns the month that lies `monthOffset` months after the month of `day`. */
export function getMonthRange(day: Day, monthOffset = 0): DayRange {
  const date = new Date(day);
  const year = date.getUTCFullYear();
  const monthIndex = date.getUTCMonth() + monthOffset;
  return { from: getUtcDay(Date.UTC(year, monthIndex, 1)), to: getUtcDay(Date.UTC(year, monthIndex + 1, 0)) };
}

export function isSameYear(day: Day, otherDay: Day): boolean {
  return day.slice(0, 4) === otherDay.slice(0, 4);
}
