import {
  ApiError,
  assertValidShift,
  canConfirmationResolve,
  type CorrectionAuthor,
  createAddedShift,
  createConfirmedShift,
  createCorrectedShift,
  createDiscardedShift,
  type MemberShiftKey,
  type Shift,
  type ShiftInterval,
  type ShiftOrigin,
  type ShiftTimes,
} from '@logbook/domain';
import { findRecord } from '../../../database/record-queries';
import type { Database } from '../../../database/tables';
import type { MemberRuntime } from '../../../sync/member-runtime';
import { createShiftPatches } from '../shift-patches';
import { listRelatedShifts } from '../shift-queries';

function getShiftKey({ projectId, id, uid }: MemberShiftKey): MemberShiftKey {
  return { projectId, id, uid };
}

export function getCorrectionAuthor({ uid, services }: MemberRuntime): CorrectionAuthor {
  return { byUid: uid, at: services.clock.getNow() };
}

/** Reads the shift again, because a sync can change it while its sheet is open. */
async function getCurrentShift(database: Database, shiftId: string): Promise<Shift> {
  const shift = await findRecord(database, 'shift', shiftId);
  if (!shift) throw new ApiError('not_found', `shift ${shiftId} does not exist`);
  return shift;
}

/** Throws the error with which the server would refuse `shift`. */
async function validateShift({ companyId, services }: MemberRuntime, database: Database, shift: Shift): Promise<void> {
  assertValidShift(shift, await listRelatedShifts(database, companyId, shift), services.clock.getNow());
}

export function addShift(
  runtime: MemberRuntime,
  origin: ShiftOrigin,
  values: ShiftInterval & { reason: string },
): Promise<void> {
  return runtime.runAction(async ({ transaction, enqueueCommand }) => {
    const input = { ...values, id: runtime.services.createId(), projectId: origin.project.id, uid: origin.uid };
    const shift = createAddedShift(input, origin, getCorrectionAuthor(runtime));
    await validateShift(runtime, transaction, shift);
    const patches = await createShiftPatches(transaction, runtime.companyId, shift);
    await enqueueCommand({ name: 'addShift', input, patches });
  });
}

export function correctShift(
  runtime: MemberRuntime,
  shiftId: string,
  values: ShiftTimes & { reason: string },
): Promise<void> {
  return runtime.runAction(async ({ transaction, enqueueCommand }) => {
    const storedShift = await getCurrentShift(transaction, shiftId);
    const shift = createCorrectedShift(storedShift, values, getCorrectionAuthor(runtime));
    await validateShift(runtime, transaction, shift);
    const patches = await createShiftPatches(transaction, runtime.companyId, shift);
    await enqueueCommand({ name: 'correctShift', input: { ...getShiftKey(shift), ...values }, patches });
  });
}

export function confirmShift(runtime: MemberRuntime, { id, outAt }: Pick<Shift, 'id' | 'outAt'>): Promise<void> {
  return runtime.runAction(async ({ transaction, enqueueCommand }) => {
    const storedShift = await getCurrentShift(transaction, id);
    const shift = createConfirmedShift(storedShift, outAt, getCorrectionAuthor(runtime));
    if (canConfirmationResolve(storedShift, outAt)) await validateShift(runtime, transaction, shift);
    const patches = await createShiftPatches(transaction, runtime.companyId, shift);
    await enqueueCommand({ name: 'confirmShift', input: { ...getShiftKey(shift), outAt }, patches });
  });
}

export function discardShift(runtime: MemberRuntime, shiftId: string, reason: string): Promise<void> {
  return runtime.runAction(async ({ transaction, enqueueCommand }) => {
    const shift = createDiscardedShift(
      await getCurrentShift(transaction, shiftId),
      reason,
      getCorrectionAuthor(runtime),
    );
    const patches = await createShiftPatches(transaction, runtime.companyId, shift);
    await enqueueCommand({ name: 'discardShift', input: { ...getShiftKey(shift), reason }, patches });
  });
}

export function keepShift(runtime: MemberRuntime, keptShift: MemberShiftKey, duplicateId: string): Promise<void> {
  return runtime.runAction(async ({ transaction, enqueueCommand }) => {
    const storedDuplicate = await getCurrentShift(transaction, duplicateId);
    const duplicate = createDiscardedShift(storedDuplicate, null, getCorrectionAuthor(runtime));
    const patches = await createShiftPatches(transaction, runtime.companyId, duplicate);
    await enqueueCommand({ name: 'keepShift', input: { ...getShiftKey(keptShift), duplicateId }, patches });
  });
}
