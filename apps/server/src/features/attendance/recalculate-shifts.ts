import {
  addDays,
  calculateDayHours,
  type Day,
  type DayRange,
  isShiftUnresolved,
  type Shift,
  type ShiftHours,
  type ShiftInterval,
  ZERO_HOURS,
} from '@logbook/domain';
import { hasOverlap, isAbandoned, setFlags } from './shift-flags';

/**
 * Returns the days whose shifts `recalculateShifts` needs. A shift of `changedDay` can overlap shifts of the adjacent
 * days, whose flags in turn depend on their own adjacent days.
 */
export function getRecalculationRange(changedDay: Day): DayRange {
  return { from: addDays(changedDay, -2), to: addDays(changedDay, 2) };
}

function isCounted(shift: Shift): shift is Shift & ShiftInterval {
  return shift.outAt !== null && !isShiftUnresolved(shift);
}

function calculateShareOfDay(shift: Shift, memberShifts: Shift[]): ShiftHours {
  if (!isCounted(shift)) return ZERO_HOURS;
  const dayShifts = memberShifts.filter(isCounted).filter((other) => other.day === shift.day);
  return calculateDayHours(dayShifts, shift.rules)[dayShifts.indexOf(shift)] ?? ZERO_HOURS;
}

/**
 * Returns `memberShifts` with the flags and hours that follow from a change on `changedDay`. They must be in order
 * of receipt: of two overlapping shifts the one received later is flagged, so a late sync never removes counted hours.
 */
export function recalculateShifts(memberShifts: Shift[], changedDay: Day): Shift[] {
  const affectedDays = [addDays(changedDay, -1), changedDay, addDays(changedDay, 1)];

  const flaggedShifts = memberShifts
    .map((shift) => (isAbandoned(shift, memberShifts) ? setFlags(shift, { too_long: true }) : shift))
    .map((shift, index) => {
      if (!affectedDays.includes(shift.day)) return shift;
      const earlierShifts = memberShifts.slice(0, index);
      return setFlags(shift, { overlap: earlierShifts.some((other) => hasOverlap(shift, other)) });
    });

  return flaggedShifts.map((shift) =>
    affectedDays.includes(shift.day) ? { ...shift, ...calculateShareOfDay(shift, flaggedShifts) } : shift,
  );
}
