import { ApiError } from '../api/errors';
import { calculateMinutesBetween, getLocalDay, type Instant } from '../time/local-time';
import type { ShiftAdditionInput } from './attendance-api';
import {
  createOpenShift,
  setShiftFlags,
  type Shift,
  type ShiftCorrection,
  type ShiftOrigin,
  type ShiftTimes,
} from './shift';
import { listOverlappingShifts } from './shift-flags';

export type CorrectionAuthor = Pick<ShiftCorrection, 'byUid' | 'at'>;

export type ShiftTimesError = 'shift_ends_before_start' | 'shift_in_future' | 'shift_too_long' | 'shift_overlap';

/** The longest shift that a manager can enter or confirm. `getRecalculationRange` relies on this limit. */
const MAX_CORRECTED_SHIFT_MIN = 24 * 60;

/** Returns why a person may not enter `times`, regardless of other shifts. */
export function findTimesError({ inAt, outAt }: ShiftTimes, now: Instant): ShiftTimesError | undefined {
  const grossMin = calculateMinutesBetween(inAt, outAt ?? inAt);
  if (grossMin < 0) return 'shift_ends_before_start';
  if (calculateMinutesBetween(now, outAt ?? inAt) > 0) return 'shift_in_future';
  return grossMin > MAX_CORRECTED_SHIFT_MIN ? 'shift_too_long' : undefined;
}

/** Returns why a manager may not save `shift` beside the member's other shifts. */
export function findShiftError(shift: Shift, memberShifts: Shift[], now: Instant): ShiftTimesError | undefined {
  const hasOverlap = listOverlappingShifts(shift, memberShifts).length > 0;
  return findTimesError(shift, now) ?? (hasOverlap ? 'shift_overlap' : undefined);
}

export function assertValidShift(shift: Shift, memberShifts: Shift[], now: Instant): void {
  const errorCode = findShiftError(shift, memberShifts, now);
  if (errorCode)
    throw new ApiError(errorCode, `shift ${shift.id} cannot have inAt ${shift.inAt} and outAt ${shift.outAt}`);
}

export function assertNotDiscarded(shift: Shift): void {
  if (shift.status === 'discarded') throw new ApiError('shift_discarded', `shift ${shift.id} is discarded`);
}

function appendCorrection(shift: Shift, correction: ShiftCorrection): Shift {
  assertNotDiscarded(shift);
  return { ...shift, corrections: [...shift.corrections, correction] };
}

export function createAddedShift(input: ShiftAdditionInput, origin: ShiftOrigin, author: CorrectionAuthor): Shift {
  const openShift = createOpenShift({ ...input, fix: null }, { ...origin, enteredBy: author.byUid });
  return appendCorrection(
    { ...openShift, status: 'closed', outAt: input.outAt, outEnteredBy: author.byUid },
    { ...author, kind: 'added', reason: input.reason },
  );
}

/** Returns `shift` with the times that a manager entered. An `outAt` of `null` keeps the check-out and its flag. */
export function setCorrectedTimes(shift: Shift, times: ShiftTimes): Shift {
  const outAt = times.outAt ?? shift.outAt;
  return setShiftFlags(
    { ...shift, inAt: times.inAt, outAt, status: outAt === null ? 'open' : 'corrected' },
    { out_before_in: false, too_long: times.outAt === null && shift.flags.includes('too_long') },
  );
}

/** Throws when `input.inAt` would move `shift` to another day. */
export function createCorrectedShift(
  shift: Shift,
  input: ShiftTimes & { reason: string },
  author: CorrectionAuthor,
): Shift {
  if (getLocalDay(input.inAt) !== shift.day) throw new ApiError('invalid_input', `"inAt" must lie on ${shift.day}`);

  const times = {
    before: { inAt: shift.inAt, outAt: shift.outAt },
    after: { inAt: input.inAt, outAt: input.outAt ?? shift.outAt },
  };
  return setCorrectedTimes(
    appendCorrection(shift, { ...author, kind: 'corrected', reason: input.reason, times }),
    input,
  );
}

/** Returns whether confirming `shift` makes its hours count, in which case its times must be valid. */
export function canConfirmationResolve(shift: Shift, confirmedOutAt: Instant | null): boolean {
  return shift.flags.includes('too_long') && confirmedOutAt !== null && confirmedOutAt === shift.outAt;
}

export function createConfirmedShift(shift: Shift, confirmedOutAt: Instant | null, author: CorrectionAuthor): Shift {
  const confirmedShift = appendCorrection(shift, { ...author, kind: 'confirmed', reason: null });
  return canConfirmationResolve(shift, confirmedOutAt)
    ? setShiftFlags(confirmedShift, { too_long: false })
    : confirmedShift;
}

/** A `reason` of `null` discards `shift` as a duplicate. */
export function createDiscardedShift(shift: Shift, reason: string | null, author: CorrectionAuthor): Shift {
  const kind = reason === null ? 'duplicate' : 'discarded';
  return setShiftFlags(
    { ...appendCorrection(shift, { ...author, kind, reason }), status: 'discarded' },
    { overlap: false, too_long: false, out_before_in: false },
  );
}
