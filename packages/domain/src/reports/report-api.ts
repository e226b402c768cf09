import Joi from 'joi';
import { defineEndpoint } from '../api/endpoint';
import { daySchema, idSchema } from '../api/field-schemas';
import { countDays, type DayRange } from '../time/day';

export interface LogReportQuery extends DayRange {
  projectId: string;
}

/** Three years, one of them a leap year. */
const MAX_REPORT_DAY_COUNT = 3 * 365 + 1;

export function findReportRangeError(range: DayRange): 'reversed' | 'tooLong' | undefined {
  if (range.to < range.from) return 'reversed';
  return countDays(range) > MAX_REPORT_DAY_COUNT ? 'tooLong' : undefined;
}

function validateReportRange(range: DayRange, helpers: Joi.CustomHelpers): DayRange | Joi.ErrorReport {
  if (!findReportRangeError(range)) return range;
  return helpers.message({ custom: `"to" must be 0 to ${MAX_REPORT_DAY_COUNT - 1} days after "from"` });
}

export const reportEndpoints = {
  downloadLogReport: defineEndpoint<LogReportQuery, never>({
    method: 'GET',
    path: '/reports/log',
    summary: "Download a project's log for a range of days as a PDF.",
    access: 'manager',
    inputSchema: Joi.object<LogReportQuery, true>({ projectId: idSchema, from: daySchema, to: daySchema }).custom(
      validateReportRange,
    ),
    fileTransfer: 'download',
  }),
};
