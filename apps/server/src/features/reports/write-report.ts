import type { ReportServices } from '../../services';
import { writeAttendanceReport } from './attendance/write-attendance-report';
import { writeLogReport } from './log/write-log-report';
import type { TypedReportJob } from './report-writer';

/** Returns the report's name. It blocks the calling thread, for seconds when the report is long. */
export function writeReport(services: ReportServices, job: TypedReportJob): Promise<string> {
  return job.type === 'log' ? writeLogReport(services, job) : writeAttendanceReport(services, job);
}
