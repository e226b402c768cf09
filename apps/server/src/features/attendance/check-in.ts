import {
  ApiError,
  type CheckInInput,
  createAddedShift,
  createOpenShift,
  type MemberCheckInInput,
  type MemberShiftKey,
  type ShiftAdditionInput,
  type ShiftOrigin,
} from '@logbook/domain';
import type { WriteContext } from '../../database/write-context';
import { getCompany } from '../company/company-queries';
import { getMember } from '../members/member-queries';
import { getProjectForNewShift } from '../projects/get-writable-project';
import { saveShift, validateAndSaveShift } from './save-shift';
import { listShiftsByIds } from './shift-queries';
import { flagClockSkew, getCorrectionAuthor } from './write-timing';

async function getShiftOrigin(context: WriteContext, { uid, projectId }: MemberShiftKey): Promise<ShiftOrigin> {
  const project = await getProjectForNewShift(context, projectId);
  return { uid, project, rules: await getCompany(context.database, context.caller.companyId) };
}

/** Returns whether the check-in `input` is already stored. Throws when `input.id` belongs to another shift. */
async function isRepeated({ database, caller }: WriteContext, input: MemberCheckInInput): Promise<boolean> {
  const [shift] = await listShiftsByIds(database, caller.companyId, [input.id]);
  if (!shift) return false;
  if (shift.uid === input.uid && shift.projectId === input.projectId && shift.inAt === input.inAt) return true;
  throw new ApiError('id_conflict', `shift ${input.id} exists with another uid, projectId or inAt`);
}

/** Stores the shift even when the member has an open one, because refusing it would lose work recorded offline. */
async function openShift(
  context: WriteContext,
  input: CheckInInput & MemberShiftKey,
  enteredBy?: string,
): Promise<void> {
  // The client states `recordedAt`, so an earlier value must not admit a shift that starts after a removal or closure.
  const recordedAt = input.inAt > context.recordedAt ? input.inAt : context.recordedAt;
  const origin = await getShiftOrigin({ ...context, recordedAt }, input);
  if (await isRepeated(context, input)) return;
  await saveShift(context, flagClockSkew(createOpenShift(input, { ...origin, enteredBy }), context, input.inAt));
}

export function checkIn(context: WriteContext, input: CheckInInput): Promise<void> {
  return openShift(context, { ...input, uid: context.caller.uid });
}

export async function checkInMember(context: WriteContext, input: MemberCheckInInput): Promise<void> {
  await getMember(context.database, context.caller.companyId, input.uid);
  await openShift(context, { ...input, fix: null }, context.caller.uid);
}

export async function addShift(context: WriteContext, input: ShiftAdditionInput): Promise<void> {
  await getMember(context.database, context.caller.companyId, input.uid);
  // A closed project accepts a shift that started before it closed.
  const origin = await getShiftOrigin({ ...context, recordedAt: input.inAt }, input);
  if (await isRepeated(context, input)) return;
  await validateAndSaveShift(context, createAddedShift(input, origin, getCorrectionAuthor(context)));
}
