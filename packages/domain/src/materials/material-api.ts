import Joi from 'joi';
import { defineCommand } from '../api/endpoint';
import { daySchema, idSchema, instantSchema } from '../api/field-schemas';
import { materialFieldSchemas, type MaterialMove } from './material-move';

export type MaterialMoveKey = Pick<MaterialMove, 'projectId' | 'id'>;

/** The fields of the form for a manual delivery or usage. */
export type MaterialMoveFields = Pick<MaterialMove, 'name' | 'unit' | 'qty' | 'direction' | 'day'>;

export type MaterialMoveUpdateInput = MaterialMoveKey & MaterialMoveFields;

export type MaterialMoveInput = MaterialMoveUpdateInput & Pick<MaterialMove, 'at'>;

export function createManualMove(input: MaterialMoveInput, createdBy: string): MaterialMove {
  return { ...input, source: 'manual', logEntryId: null, createdBy };
}

const MATERIAL_MOVE_PATH = '/materials/:projectId/:id';
const keySchemas = { projectId: idSchema, id: idSchema };
const updateSchemas = { ...keySchemas, ...materialFieldSchemas, day: daySchema };

export const materialCommands = {
  createMaterialMove: defineCommand<MaterialMoveInput>({
    method: 'PUT',
    path: MATERIAL_MOVE_PATH,
    summary: 'Record a manual delivery or usage.',
    access: 'manager',
    inputSchema: Joi.object<MaterialMoveInput, true>({ ...updateSchemas, at: instantSchema }),
  }),
  updateMaterialMove: defineCommand<MaterialMoveUpdateInput>({
    method: 'PATCH',
    path: MATERIAL_MOVE_PATH,
    summary: 'Correct a manual move. A move of a log entry changes only with its entry.',
    access: 'manager',
    inputSchema: Joi.object<MaterialMoveUpdateInput, true>(updateSchemas),
  }),
  deleteMaterialMove: defineCommand<MaterialMoveKey>({
    method: 'DELETE',
    path: MATERIAL_MOVE_PATH,
    summary: 'Delete a manual move.',
    access: 'manager',
    inputSchema: Joi.object<MaterialMoveKey, true>(keySchemas),
  }),
};
