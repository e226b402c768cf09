import Joi from 'joi';
import { defineCommand } from '../api/endpoint';
import { createDayRangeValidator, createNullableTextSchema, daySchema, idSchema } from '../api/field-schemas';
import { type Absence, ABSENCE_KINDS, MAX_ABSENCE_DAY_COUNT } from './absence';

export type AbsenceKey = Pick<Absence, 'uid' | 'id'>;

export type AbsenceInput = Omit<Absence, 'createdBy'>;

export const MAX_ABSENCE_NOTE_LENGTH = 200;

const ABSENCE_PATH = '/absences/:uid/:id';
const absenceKeySchemas = { uid: idSchema, id: idSchema };

export const absenceCommands = {
  createAbsence: defineCommand<AbsenceInput>({
    method: 'PUT',
    path: ABSENCE_PATH,
    summary: 'Mark a member as absent for a range of days.',
    access: 'manager',
    inputSchema: Joi.object<AbsenceInput, true>({
      ...absenceKeySchemas,
      kind: Joi.string().valid(...ABSENCE_KINDS),
      from: daySchema,
      to: daySchema,
      note: createNullableTextSchema(MAX_ABSENCE_NOTE_LENGTH),
    }).custom(createDayRangeValidator(MAX_ABSENCE_DAY_COUNT)),
  }),

  deleteAbsence: defineCommand<AbsenceKey>({
    method: 'DELETE',
    path: ABSENCE_PATH,
    summary: 'Delete an absence.',
    access: 'manager',
    inputSchema: Joi.object<AbsenceKey, true>(absenceKeySchemas),
  }),
};
