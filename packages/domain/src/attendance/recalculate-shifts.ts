import { addDays, type Day, type DayRange } from '../time/day';
import { calculateMinutesBetween } from '../time/local-time';
import { calculateDayHours, type ShiftHours, ZERO_HOURS } from './hours';
import { MAX_SHIFT_MIN, setShiftFlags, type Shift } from './shift';
import { isShiftCounted, listOverlappingShifts } from './shift-flags';

/**
 * Returns the days whose shifts `recalculateShifts` needs. A shift of `changedDay` can overlap shifts of the adjacent
 * days, whose flags in turn depend on their own adjacent days.
 */
export function getRecalculationRange(changedDay: Day): DayRange {
  return { from: addDays(changedDay, -2), to: addDays(changedDay, 2) };
}

/** One formula covers a member's whole day, so a new shift takes the rules of that day's stored shifts. */
function upsertShift(storedShifts: readonly Shift[], changedShift: Shift): Shift[] {
  if (storedShifts.some((shift) => shift.id === changedShift.id)) {
    return storedShifts.map((shift) => (shift.id === changedShift.id ? changedShift : shift));
  }
  const { rules } = storedShifts.find((shift) => shift.day === changedShift.day) ?? changedShift;
  return [...storedShifts, { ...changedShift, rules }];
}

/** Returns whether `shift` is still open although one of `memberShifts` started `MAX_SHIFT_MIN` or more after it. */
function isAbandoned(shift: Shift, memberShifts: Shift[]): boolean {
  return (
    shift.status === 'open' &&
    memberShifts.some(
      (other) => other.status !== 'discarded' && calculateMinutesBetween(shift.inAt, other.inAt) >= MAX_SHIFT_MIN,
    )
  );
}

function calculateShareOfDay(shift: Shift, memberShifts: Shift[]): ShiftHours {
  if (!isShiftCounted(shift)) return ZERO_HOURS;
  const dayShifts = memberShifts.filter(isShiftCounted).filter((other) => other.day === shift.day);
  return calculateDayHours(dayShifts, shift.rules)[dayShifts.indexOf(shift)] ?? ZERO_HOURS;
}

/**
 * Returns one member's `storedShifts` with `changedShift` added or replaced, and with the flags and hours that follow.
 * `storedShifts` must be in order of receipt: of two overlapping shifts the one received later is flagged, so a late
 * sync never removes counted hours.
 */
export function recalculateShifts(storedShifts: readonly Shift[], changedShift: Shift): Shift[] {
  const memberShifts = upsertShift(storedShifts, changedShift);
  const affectedDays = [-1, 0, 1].map((dayOffset) => addDays(changedShift.day, dayOffset));

  const flaggedShifts = memberShifts
    .map((shift) => (isAbandoned(shift, memberShifts) ? setShiftFlags(shift, { too_long: true }) : shift))
    .map((shift, index) => {
      if (!affectedDays.includes(shift.day) || shift.status === 'discarded') return shift;
      const earlierShifts = memberShifts.slice(0, index);
      return setShiftFlags(shift, { overlap: listOverlappingShifts(shift, earlierShifts).length > 0 });
    });

  return flaggedShifts.map((shift) =>
    affectedDays.includes(shift.day) ? { ...shift, ...calculateShareOfDay(shift, flaggedShifts) } : shift,
  );
}
