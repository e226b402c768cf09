import {
  addMinutes,
  type Day,
  getAttendanceScopeId,
  MAX_SHIFT_MIN,
  type Membership,
  type Shift,
} from '@logbook/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRuntime } from '../../data/runtime-context';
import { useLocalQuery } from '../../data/use-local-query';
import { useCurrentMinute } from '../../data/use-now';
import { listRecords, type Local } from '../../database/record-queries';
import type { Database } from '../../database/tables';

function listOpenShifts(database: Database, companyId: string): Promise<Local<Shift>[]> {
  return listRecords(database, 'shift', { scopeId: getAttendanceScopeId(companyId), fields: { status: 'open' } });
}

export async function findOpenShift(
  database: Database,
  { companyId, uid }: Membership,
): Promise<Local<Shift> | undefined> {
  return (await listOpenShifts(database, companyId)).findLast((shift) => shift.uid === uid);
}

export async function findLatestShift(database: Database, { companyId, uid }: Membership): Promise<Shift | undefined> {
  const [shift] = await listRecords(database, 'shift', {
    scopeId: getAttendanceScopeId(companyId),
    fields: { uid },
    order: 'desc',
    limit: 1,
  });
  return shift;
}

/** Returns one open shift per member who is at work now. A shift open for over 16 h is a forgotten check-out. */
export function useRunningShifts(): Shift[] {
  const { companyId } = useRuntime();
  const earliestInAt = addMinutes(useCurrentMinute(), -MAX_SHIFT_MIN);
  const { data: openShifts = [] } = useLocalQuery({
    key: ['openShifts'],
    topics: ['shift'],
    read: (database) => listOpenShifts(database, companyId),
  });
  const runningShifts = openShifts.filter((shift) => shift.inAt >= earliestInAt);
  return [...new Map(runningShifts.map((shift) => [shift.uid, shift])).values()];
}

export function useDayShifts(day: Day): UseQueryResult<Local<Shift>[]> {
  const { companyId } = useRuntime();
  return useLocalQuery({
    key: ['dayShifts', day],
    topics: ['shift'],
    read: (database) =>
      listRecords(database, 'shift', { scopeId: getAttendanceScopeId(companyId), days: { from: day, to: day } }),
    keepsPreviousResult: true,
  });
}
