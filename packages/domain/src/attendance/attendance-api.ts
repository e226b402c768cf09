import Joi from 'joi';
import { defineCommand } from '../api/endpoint';
import { idSchema, instantSchema } from '../api/field-schemas';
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

const SHIFT_PATH = '/shifts/:projectId/:id';
const shiftKeySchemas = { projectId: idSchema, id: idSchema };
const nullableFixSchema = locationFixSchema.allow(null);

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
};
