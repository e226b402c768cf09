import { calculateMinutesBetween, type Instant } from '../time/local-time';

export interface WorkRules {
  standardDayMinutes: number;
  breakAfterMinutes: number;
  breakMinutes: number;
}

export interface ShiftInterval {
  inAt: Instant;
  outAt: Instant;
}

export interface ShiftHours {
  breakMin: number;
  workedMin: number;
  overtimeMin: number;
}

export const DEFAULT_WORK_RULES: WorkRules = { standardDayMinutes: 480, breakAfterMinutes: 360, breakMinutes: 30 };

export const ZERO_HOURS: ShiftHours = { breakMin: 0, workedMin: 0, overtimeMin: 0 };

/** Returns 0 when `outAt` precedes `inAt`, which happens after a phone's clock is set back. */
function calculateGrossMin(shift: ShiftInterval): number {
  return Math.max(0, calculateMinutesBetween(shift.inAt, shift.outAt));
}

/** Groups `sortedShifts` that are less than `breakMinutes` apart. */
function groupIntoPeriods(sortedShifts: ShiftInterval[], breakMinutes: number): ShiftInterval[][] {
  const periods: ShiftInterval[][] = [];
  for (const shift of sortedShifts) {
    const period = periods.at(-1) ?? [];
    const previousShift = period.at(-1);
    if (previousShift && calculateMinutesBetween(previousShift.outAt, shift.inAt) < breakMinutes) {
      period.push(shift);
    } else {
      periods.push([shift]);
    }
  }
  return periods;
}

/** Returns the longest shift of `period`, or `undefined` when the period is too short for a break. */
function findShiftWithBreak(period: ShiftInterval[], breakAfterMinutes: number): ShiftInterval | undefined {
  const grossMinutes = period.map(calculateGrossMin);
  const periodGrossMin = grossMinutes.reduce((sum, grossMin) => sum + grossMin, 0);
  return periodGrossMin > breakAfterMinutes ? period[grossMinutes.indexOf(Math.max(...grossMinutes))] : undefined;
}

/**
 * Returns each shift's share of one member's day, in the order of `shifts`. A period's break is deducted once,
 * from its longest shift, and overtime belongs to the last minutes of the day.
 */
export function calculateDayHours(shifts: readonly ShiftInterval[], rules: WorkRules): ShiftHours[] {
  const sortedShifts = shifts
    .filter((shift) => calculateGrossMin(shift) > 0)
    .sort((left, right) => Date.parse(left.inAt) - Date.parse(right.inAt));
  const hoursByShift = new Map<ShiftInterval, ShiftHours>();
  let dayWorkedMin = 0;

  for (const period of groupIntoPeriods(sortedShifts, rules.breakMinutes)) {
    const shiftWithBreak = findShiftWithBreak(period, rules.breakAfterMinutes);
    for (const shift of period) {
      const grossMin = calculateGrossMin(shift);
      const breakMin = shift === shiftWithBreak ? Math.min(rules.breakMinutes, grossMin) : 0;
      const workedMin = grossMin - breakMin;
      dayWorkedMin += workedMin;
      const overtimeMin = Math.min(workedMin, Math.max(0, dayWorkedMin - rules.standardDayMinutes));
      hoursByShift.set(shift, { breakMin, workedMin, overtimeMin });
    }
  }
  return shifts.map((shift) => hoursByShift.get(shift) ?? ZERO_HOURS);
}

/** Returns the hours of a day's only shift. */
export function calculateShiftHours(shift: ShiftInterval, rules: WorkRules): ShiftHours {
  return calculateDayHours([shift], rules)[0] ?? ZERO_HOURS;
}
