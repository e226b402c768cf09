import Joi from 'joi';
import { type DayRange, findDayRangeError, isValidDay } from '../time/day';

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const INSTANT_PATTERN = /^\d{4}-\d\d-\d\dT([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d{1,9})?)?(Z|[+-][01]\d:[0-5]\d)$/;

// PostgreSQL stores neither NUL nor an unpaired surrogate.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\ud800-\udfff]/u;

export const idSchema = Joi.string().lowercase().pattern(UUID_PATTERN, 'UUID');

export const daySchema = Joi.string().custom((text: string, helpers) =>
  isValidDay(text) ? text : helpers.message({ custom: '{{#label}} must be an existing date in YYYY-MM-DD format' }),
);

/** Returns the rule for an object whose `from` and `to` must span 1 to `maxDayCount` days. */
export function createDayRangeValidator(maxDayCount: number): Joi.CustomValidator<DayRange> {
  return (range, helpers) =>
    findDayRangeError(range, maxDayCount)
      ? helpers.message({ custom: `"to" must be 0 to ${maxDayCount - 1} days after "from"` })
      : range;
}

/** Converts to UTC with milliseconds, so that instants compare correctly as strings. */
export const instantSchema = Joi.string().custom((text: string, helpers) =>
  INSTANT_PATTERN.test(text) && isValidDay(text.slice(0, 10))
    ? new Date(text).toISOString()
    : helpers.message({ custom: '{{#label}} must be an ISO 8601 instant with a UTC offset' }),
);

/** Returns a schema for trimmed, non-empty text. */
export function createTextSchema(maxLength: number): Joi.StringSchema {
  return Joi.string()
    .trim()
    .normalize('NFC')
    .max(maxLength)
    .pattern(UNSTORABLE_CHARACTER_PATTERN, { invert: true })
    .message('{{#label}} must not contain NUL or an unpaired surrogate');
}

/** Returns a schema for trimmed text that converts blank text to `null`. */
export function createNullableTextSchema(maxLength: number): Joi.StringSchema {
  return createTextSchema(maxLength)
    .min(0)
    .allow(null)
    .custom((text: string) => (text === '' ? null : text));
}
