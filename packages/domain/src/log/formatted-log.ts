import Joi from 'joi';
import { createTextSchema } from '../api/field-schemas';
import { type MaterialDirection, materialFieldSchemas, MAX_ITEM_NAME_LENGTH } from '../materials/material-move';
import type { MaterialUnit } from '../materials/unit';

/** `qty` and `unit` are both `null` when no quantity was spoken. */
export interface DetectedMaterial {
  name: string;
  qty: number | null;
  unit: MaterialUnit | null;
  direction: MaterialDirection;
}

/** The result of formatting a transcript. */
export interface FormattedLog {
  formalText: string;
  materials: DetectedMaterial[];
  machines: string[];
}

export const MAX_TRANSCRIPT_LENGTH = 10_000;

/** Standard terms are longer than the slang that they replace. */
export const MAX_FORMAL_TEXT_LENGTH = 30_000;

export const MAX_ITEM_COUNT = 500;

export const detectedMaterialSchemas = {
  ...materialFieldSchemas,
  qty: materialFieldSchemas.qty.allow(null),
  unit: materialFieldSchemas.unit.when('qty', { is: null, then: Joi.allow(null) }),
};

export const formattedLogSchemas = {
  formalText: createTextSchema(MAX_FORMAL_TEXT_LENGTH),
  materials: Joi.array()
    .items(Joi.object<DetectedMaterial, true>(detectedMaterialSchemas).optional())
    .max(MAX_ITEM_COUNT),
  machines: Joi.array().items(createTextSchema(MAX_ITEM_NAME_LENGTH).optional()).max(MAX_ITEM_COUNT),
};

export const formattedLogSchema = Joi.object<FormattedLog, true>(formattedLogSchemas);
