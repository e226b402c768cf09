import { addMinutes, calculateMinutesBetween, type Instant } from '../time/local-time';
import type { ShiftInterval } from './hours';
import { MAX_SHIFT_MIN, type Shift, type ShiftFlag } from './shift';

/** A shift with one of these flags has zero hours until a manager resolves it. */
const UNRESOLVED_FLAGS: ShiftFlag[] = ['overlap', 'too_long', 'out_before_in'];

export function isShiftUnresolved(shift: Pick<Shift, 'flags'>): boolean {
  return UNRESOLVED_FLAGS.some((flag) => shift.flags.includes(flag));
}

/** Returns whether the hours of `shift` are part of totals. */
export function isShiftCounted(shift: Shift): shift is Shift & ShiftInterval {
  return shift.outAt !== null && shift.status !== 'discarded' && !isShiftUnresolved(shift);
}

/** No timer flags an open shift, so every reader compares `shift.inAt` with its own clock. */
export function isCheckOutForgotten(shift: Shift, now: Instant): boolean {
  return shift.status === 'open' && calculateMinutesBetween(shift.inAt, now) > MAX_SHIFT_MIN;
}

export function isShiftRunning(shift: Shift, now: Instant): boolean {
  return shift.status === 'open' && !isCheckOutForgotten(shift, now);
}

/** Returns whether `shift` stays outside all totals until a manager acts. */
export function isResolutionNeeded(shift: Shift, now: Instant): boolean {
  return isShiftUnresolved(shift) || isCheckOutForgotten(shift, now);
}

/** An unconfirmed shift occupies at most `MAX_SHIFT_MIN`, so that a forgotten check-out flags no following day. */
function getOccupancyEnd({ inAt, outAt, flags }: Shift): Instant {
  const latestEnd = addMinutes(inAt, MAX_SHIFT_MIN);
  return outAt === null || (flags.includes('too_long') && outAt > latestEnd) ? latestEnd : outAt;
}

/** Returns those of `memberShifts` that are not discarded and have at least one minute in common with `shift`. */
export function listOverlappingShifts(shift: Shift, memberShifts: readonly Shift[]): Shift[] {
  return memberShifts.filter((other) => {
    if (other.id === shift.id || other.status === 'discarded') return false;
    const laterStart = shift.inAt > other.inAt ? shift.inAt : other.inAt;
    return [shift, other].every((candidate) => calculateMinutesBetween(laterStart, getOccupancyEnd(candidate)) > 0);
  });
}
