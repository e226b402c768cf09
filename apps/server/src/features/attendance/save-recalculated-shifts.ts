import { isDeepStrictEqual } from 'node:util';
import { isShiftUnresolved, type Shift } from '@logbook/domain';
import type { WriteContext } from '../../database/write-context';
import { insertShift, updateShift } from './shift-queries';
import { createShiftChange } from './shift-records';

function isRunning(shift: Shift): boolean {
  return shift.status === 'open' && !isShiftUnresolved(shift);
}

/** Writes those of one member's `shifts` that are absent from `storedShifts` or differ from them. */
export async function saveRecalculatedShifts(
  context: WriteContext,
  storedShifts: Shift[],
  shifts: Shift[],
): Promise<void> {
  const { database, receivedAt } = context;
  const { companyId } = context.caller;
  // The index `shifts_one_open_per_member` is checked after each statement, so the running shift is written last.
  const orderedShifts = [...shifts.filter((shift) => !isRunning(shift)), ...shifts.filter(isRunning)];

  for (const shift of orderedShifts) {
    const storedShift = storedShifts.find(({ id }) => id === shift.id);
    if (isDeepStrictEqual(shift, storedShift)) continue;

    if (storedShift) {
      const isCheckOut = storedShift.outAt === null && shift.outAt !== null;
      await updateShift(database, companyId, isCheckOut ? { ...shift, outReceivedAt: receivedAt } : shift);
    } else {
      await insertShift(database, { ...shift, companyId, inReceivedAt: receivedAt });
    }
    context.recordChange(createShiftChange(companyId, shift));
  }
}
