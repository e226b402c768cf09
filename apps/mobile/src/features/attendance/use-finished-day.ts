import { calculateShiftTotals, getLocalDay, type Instant, isShiftCounted } from '@logbook/domain';
import { useRuntime } from '../../data/runtime-context';
import { useLocalQuery } from '../../data/use-local-query';
import { useToday } from '../../data/use-now';
import { findLatestShift, listShifts } from './shift-queries';

interface FinishedDay {
  outAt: Instant;
  workedMin: number;
}

/** Returns the signed-in member's check-out of today with the hours of that working day, until they check in again. */
export function useFinishedDay(): FinishedDay | null {
  const { companyId, uid } = useRuntime();
  const today = useToday();
  const { data: finishedDay } = useLocalQuery({
    key: ['finishedDay'],
    topics: ['shift'],
    async read(database): Promise<FinishedDay | null> {
      const latestShift = await findLatestShift(database, { companyId, uid });
      if (!latestShift || latestShift.status === 'open') return null;

      const dayShifts = await listShifts(database, companyId, { from: latestShift.day, to: latestShift.day }, uid);
      const outAt = dayShifts.findLast(isShiftCounted)?.outAt;
      return outAt ? { outAt, workedMin: calculateShiftTotals(dayShifts).workedMin } : null;
    },
  });
  return finishedDay && getLocalDay(finishedDay.outAt) === today ? finishedDay : null;
}
