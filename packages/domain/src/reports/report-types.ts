export const CONTENT_TYPE_BY_REPORT_FORMAT = {
  pdf: 'application/pdf',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

export type ReportFormat = keyof typeof CONTENT_TYPE_BY_REPORT_FORMAT;

export type ReportType = 'log' | 'attendance';

interface ReportOptions {
  /** The first one is the default. */
  formats: [ReportFormat, ...ReportFormat[]];
  maxDayCount: number;
}

/** The API accepts, and the Export screen offers, exactly these formats and ranges. */
export const OPTIONS_BY_REPORT_TYPE: Record<ReportType, ReportOptions> = {
  log: { formats: ['pdf', 'xlsx'], maxDayCount: 3 * 365 + 1 },
  attendance: { formats: ['xlsx', 'pdf'], maxDayCount: 366 },
};
