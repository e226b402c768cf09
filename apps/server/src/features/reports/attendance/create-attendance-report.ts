import {
  CONTENT_TYPE_BY_REPORT_FORMAT,
  formatDayRange,
  OPTIONS_BY_REPORT_TYPE,
  type ReportQuery,
} from '@logbook/domain';
import { readSnapshot } from '../../../database/connection';
import type { FileDownload } from '../../../http/send-download';
import type { Services } from '../../../services';
import { listProjectFacts } from '../list-project-facts';
import type { PageFrame } from '../pdf/page-frame';
import { renderReport } from '../pdf/render-report';
import { readLogo } from '../read-logo';
import { formatSingleLine, NO_VALUE } from '../report-texts';
import { renderWorkbook } from '../xlsx/render-workbook';
import { createAttendanceSheets } from './attendance-sheets';
import type { TextContext } from './attendance-texts';
import { loadAttendanceReport } from './load-attendance-report';
import { createTimesheetSections } from './timesheet-sections';

export async function createAttendanceReport(
  services: Pick<Services, 'database' | 'clock' | 'fileStorage' | 'errorReporter'>,
  companyId: string,
  query: ReportQuery,
): Promise<FileDownload> {
  const { format = OPTIONS_BY_REPORT_TYPE.attendance.formats[0] } = query;
  const report = await readSnapshot(services.database, (snapshot) => loadAttendanceReport(snapshot, companyId, query));
  const { company, project, members, timesheets } = report;

  const frame: PageFrame = {
    companyName: company.name,
    logo: await readLogo(services, company.logoUrl),
    title: 'Výkaz dochádzky',
    period: formatDayRange(query, 'sk'),
    facts: listProjectFacts(project),
    createdAt: services.clock.getNow(),
  };
  const nameByUid = new Map<string | null, string>(
    members.map((member) => [member.uid, formatSingleLine(member.displayName)]),
  );
  const context: TextContext = { now: frame.createdAt, getMemberName: (uid) => nameByUid.get(uid) ?? NO_VALUE };

  const file =
    format === 'pdf'
      ? await renderReport(frame, createTimesheetSections(report, context))
      : { content: await renderWorkbook(frame, createAttendanceSheets(timesheets, context)) };
  return {
    ...file,
    contentType: CONTENT_TYPE_BY_REPORT_FORMAT[format],
    fileName: `${frame.title} ${(project ?? company).name} ${query.from} ${query.to}.${format}`,
  };
}
