import type { ReportQuery } from '@logbook/domain';
import { readSnapshot } from '../../../database/connection';
import type { ReportServices } from '../../../services';
import { createPageFrame } from '../create-page-frame';
import { createMemberNameLookup } from '../member-name-lookup';
import { renderReport } from '../pdf/render-report';
import type { ReportJob } from '../report-writer';
import { renderWorkbook } from '../xlsx/render-workbook';
import { createAttendanceSheets } from './attendance-sheets';
import type { TextContext } from './attendance-texts';
import { loadAttendanceReport } from './load-attendance-report';
import { createTimesheetSections } from './timesheet-sections';

/** Returns the report's name. */
export async function writeAttendanceReport(services: ReportServices, job: ReportJob<ReportQuery>): Promise<string> {
  const { companyId, query, format, createdAt, outputPath } = job;
  const report = await readSnapshot(services.database, (snapshot) => loadAttendanceReport(snapshot, companyId, query));
  const { company, project, members, timesheets } = report;

  const frame = await createPageFrame(services, job, { ...report, title: 'Výkaz dochádzky' });
  const context: TextContext = { now: createdAt, getMemberName: createMemberNameLookup(members) };

  if (format === 'pdf') await renderReport(frame, createTimesheetSections(report, context), outputPath);
  else await renderWorkbook(frame, createAttendanceSheets(timesheets, context), outputPath);
  return `${frame.title} ${(project ?? company).name}`;
}
