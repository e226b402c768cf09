import Joi from 'joi';
import { defineCommand } from '../api/endpoint';
import { createTextSchema, idSchema, instantSchema } from '../api/field-schemas';
import { type LocationFix, locationFixSchema } from '../projects/geofence';
import type { Instant } from '../time/local-time';

export interface ShiftKey {
  projectId: string;
  id: string;
}

export interface CheckInInput extends ShiftKey {
  inAt: Instant;
  fix: LocationFix | null;
}

export interface CheckOutInput extends ShiftKey {
  outAt: Instant;
  fix: LocationFix | null;
}

/** Identifies a shift of the member `uid`, on which a manager acts. */
export interface MemberShiftKey extends ShiftKey {
  uid: string;
}

export interface MemberCheckInInput extends MemberShiftKey {
  inAt: Instant;
}

export interface MemberCheckOutInput extends MemberShiftKey {
  outAt: Instant;
}

export interface ShiftCorrectionInput extends MemberShiftKey {
  inAt: Instant;
  /** `null` leaves the check-out as it is, so that the check-in of a running shift can be corrected. */
  outAt: Instant | null;
  reason: string;
}

export interface ShiftAdditionInput extends ShiftCorrectionInput {
  outAt: Instant;
}

export interface ShiftConfirmationInput extends MemberShiftKey {
  /** The check-out that the manager saw. One that synced later is not confirmed. */
  outAt: Instant | null;
}

export interface ShiftDiscardInput extends MemberShiftKey {
  reason: string;
}

export interface DuplicateResolutionInput extends MemberShiftKey {
  duplicateId: string;
}

export const MAX_REASON_LENGTH = 300;
const reasonSchema = createTextSchema(MAX_REASON_LENGTH);

const SHIFT_PATH = '/shifts/:projectId/:id';
const shiftKeySchemas = { projectId: idSchema, id: idSchema };
const memberShiftKeySchemas = { ...shiftKeySchemas, uid: idSchema };
const correctionSchemas = { ...memberShiftKeySchemas, inAt: instantSchema, outAt: instantSchema, reason: reasonSchema };
const nullableFixSchema = locationFixSchema.allow(null);
const nullableInstantSchema = instantSchema.allow(null);

export const attendanceCommands = {
  checkIn: defineCommand<CheckInInput>({
    method: 'PUT',
    path: SHIFT_PATH,
    summary: "Open the caller's shift.",
    access: 'worker',
    inputSchema: Joi.object<CheckInInput, true>({ ...shiftKeySchemas, inAt: instantSchema, fix: nullableFixSchema }),
  }),

  checkOut: defineCommand<CheckOutInput>({
    method: 'PATCH',
    path: SHIFT_PATH,
    summary: "Close the caller's shift.",
    access: 'worker',
    inputSchema: Joi.object<CheckOutInput, true>({ ...shiftKeySchemas, outAt: instantSchema, fix: nullableFixSchema }),
  }),

  checkInMember: defineCommand<MemberCheckInInput>({
    method: 'PUT',
    path: `${SHIFT_PATH}/check-in`,
    summary: 'Open a shift on behalf of a member.',
    access: 'manager',
    inputSchema: Joi.object<MemberCheckInInput, true>({ ...memberShiftKeySchemas, inAt: instantSchema }),
  }),

  checkOutMember: defineCommand<MemberCheckOutInput>({
    method: 'PUT',
    path: `${SHIFT_PATH}/check-out`,
    summary: 'Close a shift on behalf of a member.',
    access: 'manager',
    inputSchema: Joi.object<MemberCheckOutInput, true>({ ...memberShiftKeySchemas, outAt: instantSchema }),
  }),

  addShift: defineCommand<ShiftAdditionInput>({
    method: 'POST',
    path: SHIFT_PATH,
    summary: 'Add a missing shift, with a reason.',
    access: 'manager',
    inputSchema: Joi.object<ShiftAdditionInput, true>(correctionSchemas),
  }),

  correctShift: defineCommand<ShiftCorrectionInput>({
    method: 'POST',
    path: `${SHIFT_PATH}/correct`,
    summary: 'Change the times of a shift, with a reason.',
    access: 'manager',
    inputSchema: Joi.object<ShiftCorrectionInput, true>({ ...correctionSchemas, outAt: nullableInstantSchema }),
  }),

  confirmShift: defineCommand<ShiftConfirmationInput>({
    method: 'POST',
    path: `${SHIFT_PATH}/confirm`,
    summary: 'Accept a flagged shift as it was recorded.',
    access: 'manager',
    inputSchema: Joi.object<ShiftConfirmationInput, true>({ ...memberShiftKeySchemas, outAt: nullableInstantSchema }),
  }),

  discardShift: defineCommand<ShiftDiscardInput>({
    method: 'POST',
    path: `${SHIFT_PATH}/discard`,
    summary: 'Exclude a shift from all totals, with a reason. It stays on record.',
    access: 'manager',
    inputSchema: Joi.object<ShiftDiscardInput, true>({ ...memberShiftKeySchemas, reason: reasonSchema }),
  }),

  keepShift: defineCommand<DuplicateResolutionInput>({
    method: 'POST',
    path: `${SHIFT_PATH}/keep`,
    summary: 'Keep this shift and discard the duplicate that overlaps it.',
    access: 'manager',
    inputSchema: Joi.object<DuplicateResolutionInput, true>({ ...memberShiftKeySchemas, duplicateId: idSchema }),
  }),
};
