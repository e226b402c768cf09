import type { Instant, LogReportQuery, ReportFormat, ReportQuery } from '@logbook/domain';

export interface ReportJob<Query> {
  companyId: string;
  query: Query;
  format: ReportFormat;
  createdAt: Instant;
  outputPath: string;
}

export type TypedReportJob =
  ({ type: 'log' } & ReportJob<LogReportQuery>) | ({ type: 'attendance' } & ReportJob<ReportQuery>);

export interface ReportWriter {
  /** Writes the report to `job.outputPath` and returns its name. `signal` cancels the job. */
  writeReport(job: TypedReportJob, signal: AbortSignal): Promise<string>;
}
