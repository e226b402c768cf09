import {
  addDays,
  type Day,
  type DayRange,
  getAttendanceScopeId,
  getRecalculationRange,
  isReviewNeeded,
  isShiftRunning,
  isShiftUnresolved,
  type Membership,
  type Shift,
} from '@logbook/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { sql } from 'kysely';
import { useRuntime } from '../../data/runtime-context';
import { useLocalQuery } from '../../data/use-local-query';
import { useKeyedNow, useToday } from '../../data/use-now';
import { listRecords, type Local, readEntities, selectRecords } from '../../database/record-queries';
import type { Database } from '../../database/tables';

/** Long enough for Monday to show Friday's check-ins. */
const REVIEW_DAY_COUNT = 3;

function removeRepeatedShifts(shifts: Shift[]): Shift[] {
  return [...new Map(shifts.map((shift) => [shift.id, shift])).values()];
}

function listOpenShifts(database: Database, companyId: string): Promise<Local<Shift>[]> {
  return listRecords(database, 'shift', { scopeId: getAttendanceScopeId(companyId), fields: { status: 'open' } });
}

/** A member has several open shifts after a forgotten check-out or a duplicate check-in. The oldest comes first. */
export async function listMemberOpenShifts(
  database: Database,
  { companyId, uid }: Membership,
): Promise<Local<Shift>[]> {
  return (await listOpenShifts(database, companyId)).filter((shift) => shift.uid === uid);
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

/** Returns the shifts that start in `days`, discarded ones included; with `uid`, only those of that member. */
export function listShifts(
  database: Database,
  companyId: string,
  days: DayRange,
  uid?: string,
): Promise<Local<Shift>[]> {
  return listRecords(database, 'shift', { scopeId: getAttendanceScopeId(companyId), days, fields: { uid } });
}

/** Returns the input of `recalculateShifts`. The flagged one of two overlapping shifts is the one received later. */
export async function listRelatedShifts(
  database: Database,
  companyId: string,
  { uid, day }: Pick<Shift, 'uid' | 'day'>,
): Promise<Shift[]> {
  const shifts = await listShifts(database, companyId, getRecalculationRange(day), uid);
  return shifts.sort((left, right) => Number(left.flags.includes('overlap')) - Number(right.flags.includes('overlap')));
}

/** Returns the unresolved shifts of any day, the open ones, and the recent ones that need a review. */
export async function listAttentionCandidates(database: Database, companyId: string, today: Day): Promise<Shift[]> {
  const shiftRecords = selectRecords(database, 'shift', { scopeId: getAttendanceScopeId(companyId) });
  const flaggedShifts = await readEntities<Shift>(shiftRecords.where(sql`json_array_length(data, '$.flags')`, '>', 0));
  const openShifts = await listOpenShifts(database, companyId);
  const recentShifts = await listShifts(database, companyId, { from: addDays(today, -REVIEW_DAY_COUNT), to: today });
  return removeRepeatedShifts([
    ...flaggedShifts.filter(isShiftUnresolved),
    ...openShifts,
    ...recentShifts.filter(isReviewNeeded),
  ]);
}

export function useAttentionCandidates(): Shift[] {
  const { companyId } = useRuntime();
  const today = useToday();
  const { data: shifts = [] } = useLocalQuery({
    key: ['shiftAttentionCandidates', today],
    topics: ['shift'],
    read: (database) => listAttentionCandidates(database, companyId, today),
  });
  return shifts;
}

export function useRelatedShifts({ uid, day }: Pick<Shift, 'uid' | 'day'>): UseQueryResult<Shift[]> {
  const { companyId } = useRuntime();
  return useLocalQuery({
    key: ['relatedShifts', uid, day],
    topics: ['shift'],
    read: (database) => listRelatedShifts(database, companyId, { uid, day }),
  });
}

/** Returns one open shift per member who is at work now. */
export function useRunningShifts(): Shift[] {
  const { companyId } = useRuntime();
  const { data: openShifts = [] } = useLocalQuery({
    key: ['openShifts'],
    topics: ['shift'],
    read: (database) => listOpenShifts(database, companyId),
  });
  const now = useKeyedNow((time) => openShifts.map((shift) => isShiftRunning(shift, time)).join());
  const runningShifts = openShifts.filter((shift) => isShiftRunning(shift, now));
  return [...new Map(runningShifts.map((shift) => [shift.uid, shift])).values()];
}
