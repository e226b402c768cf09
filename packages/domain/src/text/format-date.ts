import type { Day, DayRange } from '../time/day';
import { getLocalMinuteOfDay, type Instant } from '../time/local-time';
import { type Language, LOCALE_BY_LANGUAGE } from './language';

const DAY_STYLES = {
  /** 8. 1. 2027 */
  numeric: { day: 'numeric', month: 'numeric', year: 'numeric' },
  /** 8. 1. */
  numericDayMonth: { day: 'numeric', month: 'numeric' },
  /** 8. */
  dayOfMonth: { day: 'numeric' },
  /** 8. januára */
  dayMonth: { day: 'numeric', month: 'long' },
  /** 8. januára 2027 */
  dayMonthYear: { day: 'numeric', month: 'long', year: 'numeric' },
  /** piatok 8. januára */
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  /** pi 8. januára */
  shortWeekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'long' },
  /** piatok 8. januára 2027 */
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  /** piatok */
  weekday: { weekday: 'long' },
  /** pi */
  shortWeekday: { weekday: 'short' },
  /** január */
  month: { month: 'long' },
  /** január 2027 */
  monthYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DayStyle = keyof typeof DAY_STYLES;

/** Matches a day's number and the space between it and the month's name. */
const DAY_NUMBER_PATTERN = /(\d\.?) (?=\D)/;

const dayFormatCache = new Map<string, Intl.DateTimeFormat>();

/** Formats `day` in `style`, with a no-break space between the day's number and the month's name. */
export function formatDay(day: Day, style: DayStyle, language: Language): string {
  const cacheKey = `${language}:${style}`;
  let dayFormat = dayFormatCache.get(cacheKey);
  if (!dayFormat) {
    dayFormat = new Intl.DateTimeFormat(LOCALE_BY_LANGUAGE[language], { ...DAY_STYLES[style], timeZone: 'UTC' });
    dayFormatCache.set(cacheKey, dayFormat);
  }
  return dayFormat.format(new Date(day)).replace(DAY_NUMBER_PATTERN, '$1\u00a0');
}

/** Formats a range without repeating its month or year, such as `4. – 8. januára 2027`. */
export function formatDayRange({ from, to }: DayRange, language: Language): string {
  const end = formatDay(to, 'dayMonthYear', language);
  if (from === to) return end;

  const [fromYear, fromMonth] = from.split('-');
  const [toYear, toMonth] = to.split('-');
  if (fromYear !== toYear) return `${formatDay(from, 'dayMonthYear', language)} – ${end}`;
  return `${formatDay(from, fromMonth === toMonth ? 'dayOfMonth' : 'dayMonth', language)} – ${end}`;
}

export function splitDuration(durationMin: number): { hours: number; minutes: number } {
  return { hours: Math.floor(durationMin / 60), minutes: durationMin % 60 };
}

/** Formats minutes as `h:mm`, or seconds as `m:ss`. */
export function formatSexagesimal(count: number): string {
  return `${Math.floor(count / 60)}:${String(count % 60).padStart(2, '0')}`;
}

/** Formats the Europe/Bratislava time of `instant`, such as `7:00`. */
export function formatTime(instant: Instant): string {
  return formatSexagesimal(getLocalMinuteOfDay(instant));
}

/** Formats `durationMin` as `8 h 30 min`, `8 h` or `30 min`, with no-break spaces before the units. */
export function formatDuration(durationMin: number): string {
  const { hours, minutes } = splitDuration(durationMin);
  const hoursText = `${hours}\u00a0h`;
  const minutesText = `${minutes}\u00a0min`;
  if (durationMin < 60) return minutesText;
  return minutes === 0 ? hoursText : `${hoursText} ${minutesText}`;
}

/** Like `formatDuration`, with a no-break space after the hours, which at a line's end would read as the total. */
export function formatUnbrokenDuration(durationMin: number): string {
  return formatDuration(durationMin).replace(' ', '\u00a0');
}

/** Like `formatDuration`, with a dash for zero. */
export function formatOptionalDuration(durationMin: number): string {
  return durationMin > 0 ? formatDuration(durationMin) : '–';
}
