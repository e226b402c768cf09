import { isDeepStrictEqual } from 'node:util';
import {
  assertValidShift,
  getRecalculationRange,
  isShiftUnresolved,
  recalculateShifts,
  type Shift,
} from '@logbook/domain';
import type { WriteContext } from '../../database/write-context';
import { insertShift, listMemberShifts, updateShift } from './shift-queries';
import { createShiftChange } from './shift-records';
import { getLatestPlausibleInstant } from './write-timing';

/** Returns the stored shifts whose flags or hours can depend on `shift`, itself included. */
export function listRelatedShifts({ database, caller }: WriteContext, { uid, day }: Shift): Promise<Shift[]> {
  return listMemberShifts(database, { companyId: caller.companyId, uid }, getRecalculationRange(day));
}

function isOpenAndUnflagged(shift: Shift): boolean {
  return shift.status === 'open' && !isShiftUnresolved(shift);
}

async function writeRecalculatedShifts(
  context: WriteContext,
  storedShifts: Shift[],
  changedShift: Shift,
): Promise<void> {
  const { database, receivedAt } = context;
  const { companyId } = context.caller;
  // The index `shifts_one_open_per_member` is checked after each statement, so the shift that it covers is written last.
  const orderedShifts = recalculateShifts(storedShifts, changedShift).sort(
    (left, right) => Number(isOpenAndUnflagged(left)) - Number(isOpenAndUnflagged(right)),
  );

  for (const shift of orderedShifts) {
    const storedShift = storedShifts.find(({ id }) => id === shift.id);
    if (isDeepStrictEqual(shift, storedShift)) continue;

    if (storedShift) {
      const isCheckOut = storedShift.outAt === null && shift.outAt !== null;
      await updateShift(database, companyId, isCheckOut ? { ...shift, outReceivedAt: receivedAt } : shift);
    } else {
      await insertShift(database, companyId, shift, receivedAt);
    }
    context.recordChange(createShiftChange(companyId, shift));
  }
}

/** Inserts or updates `shift`, and recalculates the member's related shifts. A conflict between them becomes a flag. */
export async function saveShift(context: WriteContext, shift: Shift): Promise<void> {
  await writeRecalculatedShifts(context, await listRelatedShifts(context, shift), shift);
}

/** Like `saveShift`, but throws when the times of `shift` are impossible or overlap another shift. */
export async function validateAndSaveShift(context: WriteContext, shift: Shift): Promise<void> {
  const storedShifts = await listRelatedShifts(context, shift);
  assertValidShift(shift, storedShifts, getLatestPlausibleInstant(context));
  await writeRecalculatedShifts(context, storedShifts, shift);
}
