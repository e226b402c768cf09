import { formatDayRange, type ReportQuery } from '@logbook/domain';
import { readSnapshot } from '../../../database/connection';
import type { Services } from '../../../services';
import { listProjectFacts } from '../list-project-facts';
import type { PageFrame } from '../pdf/page-frame';
import { renderReport } from '../pdf/render-report';
import { readLogo } from '../read-logo';
import { formatSingleLine, NO_VALUE } from '../report-texts';
import type { ReportJob } from '../report-writer';
import { renderWorkbook } from '../xlsx/render-workbook';
import { createAttendanceSheets } from './attendance-sheets';
import type { TextContext } from './attendance-texts';
import { loadAttendanceReport } from './load-attendance-report';
import { createTimesheetSections } from './timesheet-sections';

/** Returns the report's name. */
export async function writeAttendanceReport(
  services: Pick<Services, 'database' | 'fileStorage' | 'errorReporter'>,
  { companyId, query, format, createdAt, outputPath }: ReportJob<ReportQuery>,
): Promise<string> {
  const report = await readSnapshot(services.database, (snapshot) => loadAttendanceReport(snapshot, companyId, query));
  const { company, project, members, timesheets } = report;

  const frame: PageFrame = {
    companyName: company.name,
    logo: await readLogo(services, company.logoUrl),
    title: 'Výkaz dochádzky',
    period: formatDayRange(query, 'sk'),
    facts: listProjectFacts(project),
    createdAt,
  };
  const nameByUid = new Map<string | null, string>(
    members.map((member) => [member.uid, formatSingleLine(member.displayName)]),
  );
  const context: TextContext = { now: createdAt, getMemberName: (uid) => nameByUid.get(uid) ?? NO_VALUE };

  if (format === 'pdf') await renderReport(frame, createTimesheetSections(report, context), outputPath);
  else await renderWorkbook(frame, createAttendanceSheets(timesheets, context), outputPath);
  return `${frame.title} ${(project ?? company).name}`;
}
