import { calculateMinutesBetween, type Shift } from '@logbook/domain';
import { useCurrentMinute } from '../../data/use-now';

/** Derives the elapsed time from `inAt`, so that it is right after a restart or a night in the background. */
export function useElapsedMin(shift: Shift): number {
  return Math.max(0, calculateMinutesBetween(shift.inAt, useCurrentMinute()));
}
