import {
  assertNotDiscarded,
  canConfirmationResolve,
  createConfirmedShift,
  createCorrectedShift,
  createDiscardedShift,
  type DuplicateResolutionInput,
  listOverlappingShifts,
  type ShiftConfirmationInput,
  type ShiftCorrectionInput,
  type ShiftDiscardInput,
} from '@logbook/domain';
import type { WriteContext } from '../../database/write-context';
import { assertNoForeignIds } from '../../errors/assert-no-foreign-ids';
import { listRelatedShifts, saveShift, validateAndSaveShift } from './save-shift';
import { getShift } from './shift-queries';
import { getCorrectionAuthor } from './write-timing';

export async function correctShift(context: WriteContext, input: ShiftCorrectionInput): Promise<void> {
  const shift = await getShift(context.database, context.caller.companyId, input);
  await validateAndSaveShift(context, createCorrectedShift(shift, input, getCorrectionAuthor(context)));
}

export async function confirmShift(context: WriteContext, input: ShiftConfirmationInput): Promise<void> {
  const shift = await getShift(context.database, context.caller.companyId, input);
  const confirmedShift = createConfirmedShift(shift, input.outAt, getCorrectionAuthor(context));
  if (canConfirmationResolve(shift, input.outAt)) await validateAndSaveShift(context, confirmedShift);
  else await saveShift(context, confirmedShift);
}

export async function discardShift(context: WriteContext, input: ShiftDiscardInput): Promise<void> {
  const shift = await getShift(context.database, context.caller.companyId, input);
  if (shift.status === 'discarded') return;
  await saveShift(context, createDiscardedShift(shift, input.reason, getCorrectionAuthor(context)));
}

/** Does nothing when the two shifts no longer overlap, so that it never discards hours that count. */
export async function keepShift(context: WriteContext, input: DuplicateResolutionInput): Promise<void> {
  const keptShift = await getShift(context.database, context.caller.companyId, input);
  await assertNoForeignIds(context, 'shifts', [input.duplicateId]);
  // Two offline managers can keep opposite shifts; the first to commit wins.
  assertNotDiscarded(keptShift);

  const overlappingShifts = listOverlappingShifts(keptShift, await listRelatedShifts(context, keptShift));
  const duplicate = overlappingShifts.find((shift) => shift.id === input.duplicateId);
  if (duplicate) await saveShift(context, createDiscardedShift(duplicate, null, getCorrectionAuthor(context)));
}
