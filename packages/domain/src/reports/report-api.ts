import Joi from 'joi';
import { defineEndpoint } from '../api/endpoint';
import { createDayRangeValidator, daySchema, idSchema } from '../api/field-schemas';
import type { DayRange } from '../time/day';
import { OPTIONS_BY_REPORT_TYPE, type ReportFormat, type ReportType } from './report-types';

export interface ReportQuery extends DayRange {
  /** Without it, the report covers the whole company. */
  projectId?: string;
  /** Without it, the report has the default format of its type. */
  format?: ReportFormat;
}

export interface LogReportQuery extends ReportQuery {
  projectId: string;
}

function createQuerySchema<Query>(type: ReportType, projectIdSchema: Joi.Schema): Joi.ObjectSchema<Query> {
  const { formats, maxDayCount } = OPTIONS_BY_REPORT_TYPE[type];
  return Joi.object<Query, false, ReportQuery>({
    projectId: projectIdSchema,
    from: daySchema,
    to: daySchema,
    format: Joi.string()
      .valid(...formats)
      .optional(),
  }).custom(createDayRangeValidator(maxDayCount));
}

export const reportEndpoints = {
  downloadLogReport: defineEndpoint<LogReportQuery, never>({
    method: 'GET',
    path: '/reports/log',
    summary: "Download a project's log for a range of days.",
    access: 'manager',
    inputSchema: createQuerySchema('log', idSchema),
    fileTransfer: 'download',
  }),

  downloadAttendanceReport: defineEndpoint<ReportQuery, never>({
    method: 'GET',
    path: '/reports/attendance',
    summary: 'Download the attendance of a project or of the whole company for a range of days.',
    access: 'manager',
    inputSchema: createQuerySchema('attendance', idSchema.optional()),
    fileTransfer: 'download',
  }),
};
