import {
  addMinutes,
  calculateMinutesBetween,
  type Instant,
  MAX_SHIFT_MIN,
  MINUTE_MS,
  type Shift,
  type ShiftFlag,
} from '@logbook/domain';
import type { WriteTiming } from '../../database/write-context';

const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

/** Returns `shift` with each flag of `states` added or removed. Its other flags stay. */
export function setFlags(shift: Shift, states: Partial<Record<ShiftFlag, boolean>>): Shift {
  const candidateFlags = new Set([...shift.flags, ...(Object.keys(states) as ShiftFlag[])]);
  return { ...shift, flags: [...candidateFlags].filter((flag) => states[flag] ?? shift.flags.includes(flag)) };
}

/** Returns whether the phone's clock was wrong when it sent the request, or `reportedAt` lies in the future. */
export function hasClockSkew({ clockSkewMs, receivedAt }: WriteTiming, reportedAt: Instant): boolean {
  const leadMs = Date.parse(reportedAt) - Date.parse(receivedAt);
  return Math.abs(clockSkewMs) > MAX_CLOCK_SKEW_MS || leadMs > MAX_CLOCK_SKEW_MS;
}

/** A shift occupies at most `MAX_SHIFT_MIN`, so that a forgotten check-out does not flag the following days. */
function getOccupancyEnd({ inAt, outAt }: Shift): Instant {
  const latestEnd = addMinutes(inAt, MAX_SHIFT_MIN);
  return outAt !== null && outAt < latestEnd ? outAt : latestEnd;
}

/** Returns whether the shifts have at least one minute in common. */
export function hasOverlap(left: Shift, right: Shift): boolean {
  const laterStart = left.inAt > right.inAt ? left.inAt : right.inAt;
  return [left, right].every((shift) => calculateMinutesBetween(laterStart, getOccupancyEnd(shift)) > 0);
}

/** Returns whether `shift` is still open although one of `memberShifts` started `MAX_SHIFT_MIN` or more after it. */
export function isAbandoned(shift: Shift, memberShifts: Shift[]): boolean {
  return (
    shift.status === 'open' &&
    memberShifts.some((other) => calculateMinutesBetween(shift.inAt, other.inAt) >= MAX_SHIFT_MIN)
  );
}
