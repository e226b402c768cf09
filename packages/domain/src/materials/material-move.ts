import Joi from 'joi';
import { createTextSchema } from '../api/field-schemas';
import type { Day } from '../time/day';
import type { Instant } from '../time/local-time';
import { MAX_QUANTITY } from './quantity';
import { MATERIAL_UNITS, type MaterialUnit } from './unit';

const MATERIAL_DIRECTIONS = ['used', 'in'] as const;

export type MaterialDirection = (typeof MATERIAL_DIRECTIONS)[number];

export interface MaterialMove {
  id: string;
  projectId: string;
  name: string;
  unit: MaterialUnit;
  qty: number;
  direction: MaterialDirection;
  source: 'manual' | 'log';
  logEntryId: string | null;
  createdBy: string;
  day: Day;
  at: Instant;
}

export const MAX_ITEM_NAME_LENGTH = 120;

export const materialFieldSchemas = {
  name: createTextSchema(MAX_ITEM_NAME_LENGTH),
  qty: Joi.number().precision(3).positive().max(MAX_QUANTITY),
  unit: Joi.string().valid(...MATERIAL_UNITS),
  direction: Joi.string().valid(...MATERIAL_DIRECTIONS),
};
