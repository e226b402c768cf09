import Joi from 'joi';
import { defineCommand } from '../api/endpoint';
import { createNullableTextSchema, createTextSchema, daySchema, idSchema, instantSchema } from '../api/field-schemas';
import type { ToolFields } from './tool';
import { TOOL_MOVE_KINDS, type ToolMoveInput } from './tool-move';

export interface ToolKey {
  companyId: string;
  id: string;
}

export interface ToolInput extends ToolKey, ToolFields {}

/** Holds only what the user changed, so that concurrent edits of different fields all survive. */
export interface ToolUpdateInput extends ToolKey, Partial<ToolFields> {}

export const toolFieldSchemas = {
  name: createTextSchema(120),
  serial: createNullableTextSchema(60),
  rented: Joi.boolean(),
  rentalEnd: daySchema.allow(null),
  projectId: idSchema.allow(null),
};

const TOOL_PATH = '/tools/:companyId/:id';
const keySchemas = { companyId: idSchema, id: idSchema };

export const toolCommands = {
  createTool: defineCommand<ToolInput>({
    method: 'PUT',
    path: TOOL_PATH,
    summary: 'Add a tool to the store.',
    access: 'manager',
    inputSchema: Joi.object<ToolInput, true>({ ...keySchemas, ...toolFieldSchemas }),
  }),
  updateTool: defineCommand<ToolUpdateInput>({
    method: 'PATCH',
    path: TOOL_PATH,
    summary: 'Change fields of a tool. A tool that is not rented loses its rental end.',
    access: 'manager',
    inputSchema: Joi.object<ToolUpdateInput, true>({ ...keySchemas, ...toolFieldSchemas }).fork(
      Object.keys(toolFieldSchemas),
      (schema) => schema.optional(),
    ),
  }),
  moveTool: defineCommand<ToolMoveInput>({
    method: 'PUT',
    path: '/toolMoves/:companyId/:id',
    summary: 'Change the holder or the status of a tool. `fromUid` must be its current holder.',
    access: 'worker',
    inputSchema: Joi.object<ToolMoveInput>({
      ...keySchemas,
      toolId: idSchema,
      kind: Joi.string().valid(...TOOL_MOVE_KINDS),
      fromUid: idSchema.allow(null),
      toUid: idSchema.allow(null).when('kind', {
        is: Joi.valid('take', 'handover'),
        then: Joi.invalid(null, Joi.ref('fromUid')),
        otherwise: Joi.valid(null),
      }),
      projectId: idSchema.allow(null),
      at: instantSchema,
    }),
  }),
};
