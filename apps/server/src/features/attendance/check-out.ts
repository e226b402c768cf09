import {
  ApiError,
  calculateMinutesBetween,
  type CheckOutInput,
  createCheckOutFields,
  type Geofence,
  MAX_SHIFT_MIN,
  type Shift,
} from '@logbook/domain';
import type { WriteContext, WriteTiming } from '../../database/write-context';
import { getProjectIncludingDeleted } from '../projects/project-queries';
import { getRecalculationRange, recalculateShifts } from './recalculate-shifts';
import { saveRecalculatedShifts } from './save-recalculated-shifts';
import { hasClockSkew, setFlags } from './shift-flags';
import { listMemberShifts, listShiftsByIds } from './shift-queries';

function createClosedShift(shift: Shift, input: CheckOutInput, site: Geofence, timing: WriteTiming): Shift {
  const grossMin = calculateMinutesBetween(shift.inAt, input.outAt);
  // After a forgotten check-out the worker states `outAt` from memory, so only `recordedAt` shows the delay.
  const openMin = calculateMinutesBetween(shift.inAt, timing.recordedAt);

  return setFlags(
    { ...shift, ...createCheckOutFields(input, site), status: 'closed' },
    {
      too_long: grossMin > MAX_SHIFT_MIN || openMin > MAX_SHIFT_MIN,
      out_before_in: grossMin < 0,
      mocked_location: shift.flags.includes('mocked_location') || input.fix?.isMocked === true,
      clock_skew: shift.flags.includes('clock_skew') || hasClockSkew(timing, input.outAt),
    },
  );
}

/** Needs no access to the project, because a check-out is never blocked. */
export async function checkOut(context: WriteContext, input: CheckOutInput): Promise<void> {
  const { database, caller } = context;
  const [openShift] = await listShiftsByIds(database, caller.companyId, [input.id]);
  if (openShift?.uid !== caller.uid || openShift.projectId !== input.projectId) {
    throw new ApiError('not_found', `the caller has no shift ${input.id} in project ${input.projectId}`);
  }
  if (openShift.status !== 'open') {
    throw new ApiError('shift_already_closed', `shift ${input.id} ended at ${openShift.outAt}`);
  }

  const project = await getProjectIncludingDeleted(database, caller.companyId, input.projectId);
  const closedShift = createClosedShift(openShift, input, project, context);
  const storedShifts = await listMemberShifts(database, caller, getRecalculationRange(closedShift.day));
  const shifts = storedShifts.map((shift) => (shift.id === closedShift.id ? closedShift : shift));
  await saveRecalculatedShifts(context, storedShifts, recalculateShifts(shifts, closedShift.day));
}
