import {
  capitalizeText,
  formatDay,
  formatDayRange,
  formatSiteAddress,
  type LogReportQuery,
  type Member,
} from '@logbook/domain';
import { readSnapshot } from '../../../database/connection';
import type { FileDownload } from '../../../http/send-download';
import type { Services } from '../../../services';
import type { PageFrame } from '../pdf/page-frame';
import { renderReport, type ReportSection } from '../pdf/render-report';
import { drawSignatureLines } from '../pdf/signature-lines';
import { drawStatBox } from '../pdf/stat-box';
import { drawTables } from '../pdf/table';
import { readLogo } from '../read-logo';
import { NO_VALUE } from '../report-texts';
import { createCrewTables } from './crew-tables';
import { listDayStats } from './day-stats';
import { createEntryTable } from './entry-table';
import { loadLogReport, type LogReportDay } from './load-log-report';
import { createMachineTable } from './machine-table';
import { createMaterialTable } from './material-table';

function createDaySection(members: Member[], reportDay: LogReportDay): ReportSection {
  return {
    title: capitalizeText(formatDay(reportDay.day, 'full', 'sk')),
    draw(document) {
      drawStatBox(document, listDayStats(reportDay));
      drawTables(document, createCrewTables(members, reportDay.shifts));
      drawTables(document, [createEntryTable(members, reportDay.entries)]);
      drawTables(document, [createMaterialTable(reportDay), createMachineTable(reportDay.entries)]);
      drawSignatureLines(document, ['Za zhotoviteľa', 'Za klienta alebo stavebný dozor']);
    },
  };
}

export async function createLogPdf(
  services: Services,
  companyId: string,
  query: LogReportQuery,
): Promise<FileDownload> {
  const { company, project, members, days } = await readSnapshot(services.database, (snapshot) =>
    loadLogReport(snapshot, companyId, query),
  );
  const frame: PageFrame = {
    companyName: company.name,
    logo: await readLogo(services, company.logoUrl),
    title: 'Stavebný denník',
    period: formatDayRange(query, 'sk'),
    facts: [
      { label: 'Zákazka', value: project.name },
      { label: 'Miesto stavby', value: formatSiteAddress(project) },
      { label: 'Klient', value: project.client ?? NO_VALUE },
    ],
    createdAt: services.clock.getNow(),
  };
  const sections = days.map((reportDay) => createDaySection(members, reportDay));
  return {
    content: await renderReport(frame, sections),
    contentType: 'application/pdf',
    fileName: `${frame.title} ${project.name} ${query.from} ${query.to}.pdf`,
  };
}
