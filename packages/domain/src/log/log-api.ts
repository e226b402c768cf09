import Joi from 'joi';
import { defineCommand, defineEndpoint } from '../api/endpoint';
import { createTextSchema, daySchema, idSchema, instantSchema } from '../api/field-schemas';
import { type Coordinates, coordinateSchemas, locationFixSchema } from '../projects/geofence';
import type { Instant } from '../time/local-time';
import {
  detectedMaterialSchemas,
  type FormattedLog,
  formattedLogSchemas,
  MAX_ITEM_COUNT,
  MAX_TRANSCRIPT_LENGTH,
} from './formatted-log';
import type { LogEntryInput, LogMaterial } from './log-entry';
import { type Weather, weatherSchema } from './weather';

export interface WeatherQuery extends Coordinates {
  recordedAt: Instant;
}

export const FORMATTER_TIMEOUT_MS = 30_000;

const transcriptSchema = createTextSchema(MAX_TRANSCRIPT_LENGTH);
const logMaterialSchema = Joi.object<LogMaterial, true>({ id: idSchema, ...detectedMaterialSchemas });

export const logCommands = {
  createLogEntry: defineCommand<LogEntryInput>({
    method: 'PUT',
    path: '/logs/:projectId/:day/:id',
    summary: 'Save a confirmed log entry and its material moves.',
    access: 'manager',
    inputSchema: Joi.object<LogEntryInput, true>({
      projectId: idSchema,
      day: daySchema,
      id: idSchema,
      revisionId: idSchema,
      rawTranscript: transcriptSchema.allow(''),
      ...formattedLogSchemas,
      materials: Joi.array().items(logMaterialSchema.optional()).max(MAX_ITEM_COUNT).unique('id'),
      weather: weatherSchema.allow(null),
      fix: locationFixSchema.allow(null),
      createdAt: instantSchema,
    }),
  }),
};

export const logEndpoints = {
  formatTranscript: defineEndpoint<{ transcript: string }, FormattedLog>({
    method: 'POST',
    path: '/formatter',
    summary: 'Rewrite a transcript in formal Slovak and extract its materials and machines. Stores nothing.',
    access: 'manager',
    inputSchema: Joi.object({ transcript: transcriptSchema }),
  }),

  getWeather: defineEndpoint<WeatherQuery, Weather>({
    method: 'GET',
    path: '/weather',
    summary: 'Get the weather for a position and time.',
    access: 'worker',
    inputSchema: Joi.object<WeatherQuery, true>({ ...coordinateSchemas, recordedAt: instantSchema }),
  }),
};
