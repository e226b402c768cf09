import Joi from 'joi';
import { defineCommand, defineEndpoint } from '../api/endpoint';
import { createTextSchema, daySchema, idSchema, instantSchema } from '../api/field-schemas';
import { displayNameSchema } from '../members/member';
import { type Coordinates, coordinateSchemas, locationFixSchema } from '../projects/geofence';
import type { Instant } from '../time/local-time';
import type { DaySignatureInput } from './day-signature';
import { daySummarySchema, MAX_DAY_ITEM_COUNT } from './day-summary';
import {
  detectedMaterialSchemas,
  type FormattedLog,
  formattedLogSchemas,
  MAX_ITEM_COUNT,
  MAX_TRANSCRIPT_LENGTH,
} from './formatted-log';
import type { LogEntryInput, LogMaterial, VisitorEntryInput } from './log-entry';
import type { LogEntryEdit, LogRevisionKey } from './log-revision';
import { signatureStrokesSchema } from './signature-strokes';
import { visitorFieldSchemas } from './visitor';
import { type Weather, weatherSchema } from './weather';

export interface WeatherQuery extends Coordinates {
  recordedAt: Instant;
}

export const FORMATTER_TIMEOUT_MS = 30_000;

const transcriptSchema = createTextSchema(MAX_TRANSCRIPT_LENGTH);
const logMaterialSchema = Joi.object<LogMaterial, true>({ id: idSchema, ...detectedMaterialSchemas });

const ENTRY_PATH = '/logs/:projectId/:day/:id';
const dayRecordSchemas = { projectId: idSchema, day: daySchema, id: idSchema };
const revisionKeySchemas = { ...dayRecordSchemas, revisionId: idSchema };
const editSchemas = {
  ...formattedLogSchemas,
  materials: Joi.array().items(logMaterialSchema.optional()).max(MAX_ITEM_COUNT).unique('id'),
  weather: weatherSchema.allow(null),
};
const signedIdsSchema = Joi.array().items(idSchema.optional()).max(MAX_DAY_ITEM_COUNT).unique();

export const logCommands = {
  createLogEntry: defineCommand<LogEntryInput>({
    method: 'PUT',
    path: ENTRY_PATH,
    summary: 'Save a confirmed log entry and its material moves.',
    access: 'manager',
    inputSchema: Joi.object<LogEntryInput, true>({
      ...revisionKeySchemas,
      rawTranscript: transcriptSchema.allow(''),
      ...editSchemas,
      fix: locationFixSchema.allow(null),
      createdAt: instantSchema,
    }),
  }),

  updateLogEntry: defineCommand<LogRevisionKey & LogEntryEdit>({
    method: 'PATCH',
    path: ENTRY_PATH,
    summary: 'Append a revision to a log entry and replace its material moves.',
    access: 'manager',
    inputSchema: Joi.object<LogRevisionKey & LogEntryEdit, true>({ ...revisionKeySchemas, ...editSchemas }),
  }),

  deleteLogEntry: defineCommand<LogRevisionKey>({
    method: 'POST',
    path: `${ENTRY_PATH}/delete`,
    summary: 'Append a revision that marks a log entry as deleted, and remove its material moves.',
    access: 'manager',
    inputSchema: Joi.object<LogRevisionKey, true>(revisionKeySchemas),
  }),

  createVisitorEntry: defineCommand<VisitorEntryInput>({
    method: 'PUT',
    path: `${ENTRY_PATH}/visitor`,
    summary: "Save an entry that a visitor wrote and signed on the caller's phone. Nobody can change it.",
    access: 'manager',
    inputSchema: Joi.object<VisitorEntryInput, true>({
      ...revisionKeySchemas,
      formalText: formattedLogSchemas.formalText,
      createdAt: instantSchema,
      visitor: Joi.object({ ...visitorFieldSchemas, strokes: signatureStrokesSchema }),
    }),
  }),

  signDay: defineCommand<DaySignatureInput>({
    method: 'PUT',
    path: '/signatures/:projectId/:day/:id',
    summary: 'Sign or countersign a day, which locks the revisions and photos that the signer saw.',
    access: 'manager',
    inputSchema: Joi.object<DaySignatureInput, true>({
      ...dayRecordSchemas,
      strokes: signatureStrokesSchema,
      supervisorName: displayNameSchema.allow(null),
      revisionIds: signedIdsSchema.min(1),
      photoIds: signedIdsSchema,
      summary: daySummarySchema,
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
