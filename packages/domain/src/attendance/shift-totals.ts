import { sumBy } from '../collections/sum-by';
import { addMinutes, type Instant } from '../time/local-time';
import { calculateDayHours, type ShiftHours } from './hours';
import type { Shift } from './shift';
import { isShiftCounted } from './shift-flags';

export interface ShiftTotals extends ShiftHours {
  workedDayCount: number;
}

/** A shift that does not count stores zero hours, so every total is a plain sum. */
export function calculateShiftTotals(shifts: readonly Shift[]): ShiftTotals {
  return {
    breakMin: sumBy(shifts, (shift) => shift.breakMin),
    workedMin: sumBy(shifts, (shift) => shift.workedMin),
    overtimeMin: sumBy(shifts, (shift) => shift.overtimeMin),
    workedDayCount: new Set(shifts.filter((shift) => shift.workedMin > 0).map((shift) => shift.day)).size,
  };
}

/** Returns when `openShift` completes the standard day, counting the break and that day's earlier `memberShifts`. */
export function calculateOvertimeStart(openShift: Shift, memberShifts: readonly Shift[]): Instant {
  const { inAt, day, rules } = openShift;
  const earlierShifts = memberShifts.filter(isShiftCounted).filter((shift) => shift.day === day && shift.inAt < inAt);
  const remainingMin = rules.standardDayMinutes - calculateShiftTotals(earlierShifts).workedMin;
  if (remainingMin <= 0) return inAt;

  // The extra minute covers a standard day that ends exactly where the break becomes due.
  const dayHours = calculateDayHours([...earlierShifts, { inAt, outAt: addMinutes(inAt, remainingMin + 1) }], rules);
  const addedBreakMin = sumBy(dayHours, (hours) => hours.breakMin) - calculateShiftTotals(earlierShifts).breakMin;
  return addMinutes(inAt, remainingMin + addedBreakMin);
}
