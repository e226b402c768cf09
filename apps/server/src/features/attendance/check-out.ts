import {
  ApiError,
  assertNotDiscarded,
  type CheckOutInput,
  createClosedShift,
  listOverlappingShifts,
  type MemberCheckOutInput,
  type MemberShiftKey,
  type Shift,
} from '@logbook/domain';
import type { WriteContext } from '../../database/write-context';
import { getProjectIncludingDeleted } from '../projects/project-queries';
import { listRelatedShifts, saveShift } from './save-shift';
import { getShift } from './shift-queries';
import { flagClockSkew } from './write-timing';

/** An offline phone can check out of a duplicate that a manager has discarded. That closes the shift that was kept. */
async function getShiftToClose(context: WriteContext, key: MemberShiftKey): Promise<Shift> {
  const shift = await getShift(context.database, context.caller.companyId, key);
  if (shift.status === 'open') return shift;

  if (shift.status === 'discarded' && shift.outAt === null) {
    const overlappingShifts = listOverlappingShifts(shift, await listRelatedShifts(context, shift));
    const keptShift = overlappingShifts.find((other) => other.status === 'open');
    if (keptShift) return keptShift;
  }
  assertNotDiscarded(shift);
  throw new ApiError('shift_already_closed', `shift ${shift.id} ended at ${shift.outAt}`);
}

/** Needs no access to the project, because a check-out is never blocked. */
async function closeShift(
  context: WriteContext,
  input: CheckOutInput & MemberShiftKey,
  enteredBy?: string,
): Promise<void> {
  const { database, caller, recordedAt } = context;
  const openShift = await getShiftToClose(context, input);
  const site = await getProjectIncludingDeleted(database, caller.companyId, openShift.projectId);
  const closedShift = createClosedShift(openShift, input, { site, recordedAt, enteredBy });
  await saveShift(context, flagClockSkew(closedShift, context, input.outAt));
}

export function checkOut(context: WriteContext, input: CheckOutInput): Promise<void> {
  return closeShift(context, { ...input, uid: context.caller.uid });
}

export function checkOutMember(context: WriteContext, input: MemberCheckOutInput): Promise<void> {
  return closeShift(context, { ...input, fix: null }, context.caller.uid);
}
