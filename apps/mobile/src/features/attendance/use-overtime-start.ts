import { calculateOvertimeStart, type Instant, type Shift } from '@logbook/domain';
import { useRelatedShifts } from './shift-queries';

export function useOvertimeStart(openShift: Shift): Instant {
  return calculateOvertimeStart(openShift, useRelatedShifts(openShift).data ?? []);
}
