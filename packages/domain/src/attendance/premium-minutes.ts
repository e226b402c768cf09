import { sumBy } from '../collections/sum-by';
import { type Day, getWeekday, listDays } from '../time/day';
import { calculateMinutesBetween, getInstantAtLocalTime, getLocalDay } from '../time/local-time';
import { isHoliday, SATURDAY, SUNDAY } from './holidays';
import type { ShiftInterval } from './hours';

/** One minute can count in several fields, such as a Sunday night that is also a holiday. */
export interface PremiumMinutes {
  nightMin: number;
  saturdayMin: number;
  sundayMin: number;
  holidayMin: number;
}

const NIGHT_END_HOUR = 6;
const NIGHT_START_HOUR = 22;

export function sumPremiumMinutes(items: readonly PremiumMinutes[]): PremiumMinutes {
  return {
    nightMin: sumBy(items, (item) => item.nightMin),
    saturdayMin: sumBy(items, (item) => item.saturdayMin),
    sundayMin: sumBy(items, (item) => item.sundayMin),
    holidayMin: sumBy(items, (item) => item.holidayMin),
  };
}

export const ZERO_PREMIUM_MINUTES: PremiumMinutes = { nightMin: 0, saturdayMin: 0, sundayMin: 0, holidayMin: 0 };

/** Returns the worked minutes that carry a premium. The break lies in the middle of the shift, rounded down. */
export function calculatePremiumMinutes({
  inAt,
  outAt,
  breakMin,
}: ShiftInterval & { breakMin: number }): PremiumMinutes {
  const grossMin = calculateMinutesBetween(inAt, outAt);
  if (grossMin <= breakMin) return ZERO_PREMIUM_MINUTES;

  // All offsets are minutes since `inAt`.
  const breakOffset = Math.floor((grossMin - breakMin) / 2);
  const workIntervals = [
    { start: 0, end: breakOffset },
    { start: breakOffset + breakMin, end: grossMin },
  ];

  function countWorkedMin(day: Day, startHour: number, endHour: number): number {
    const startOffset = calculateMinutesBetween(inAt, getInstantAtLocalTime(day, startHour * 60));
    const endOffset = calculateMinutesBetween(inAt, getInstantAtLocalTime(day, endHour * 60));
    return sumBy(workIntervals, ({ start, end }) =>
      Math.max(0, Math.min(end, endOffset) - Math.max(start, startOffset)),
    );
  }

  return sumPremiumMinutes(
    listDays({ from: getLocalDay(inAt), to: getLocalDay(outAt) }).map((day) => ({
      nightMin: countWorkedMin(day, 0, NIGHT_END_HOUR) + countWorkedMin(day, NIGHT_START_HOUR, 24),
      saturdayMin: getWeekday(day) === SATURDAY ? countWorkedMin(day, 0, 24) : 0,
      sundayMin: getWeekday(day) === SUNDAY ? countWorkedMin(day, 0, 24) : 0,
      holidayMin: isHoliday(day) ? countWorkedMin(day, 0, 24) : 0,
    })),
  );
}
