import { formatTime } from '../text/format-date';
import type { Language } from '../text/language';
import { countDays } from '../time/day';
import { getLocalDay } from '../time/local-time';
import type { ShiftTimes } from './shift';

const NO_CHECK_OUT_BY_LANGUAGE: Record<Language, string> = { sk: 'bez odchodu', en: 'no check-out' };

/** Formats the check-out as `15:30`, or as `6:00 +1` on the day after the check-in. Returns `undefined` without one. */
export function formatCheckOutTime({ inAt, outAt }: ShiftTimes): string | undefined {
  if (outAt === null) return undefined;
  const dayOffset = countDays({ from: getLocalDay(inAt), to: getLocalDay(outAt) }) - 1;
  return dayOffset > 0 ? `${formatTime(outAt)}\u00a0+${dayOffset}` : formatTime(outAt);
}

/** Formats `times` as `7:00 – 15:30`, or as `7:00 – bez odchodu` without a check-out. */
export function formatShiftTimes(times: ShiftTimes, language: Language): string {
  return `${formatTime(times.inAt)}\u00a0–\u00a0${formatCheckOutTime(times) ?? NO_CHECK_OUT_BY_LANGUAGE[language]}`;
}
