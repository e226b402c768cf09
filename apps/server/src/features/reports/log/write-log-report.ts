import { hasProjectDetails, type LogReportQuery, type Photo } from '@logbook/domain';
import sharp from 'sharp';
import { readSnapshot } from '../../../database/connection';
import type { ReportServices } from '../../../services';
import { readPhotoRendition } from '../../photos/photo-renditions';
import { createPageFrame } from '../create-page-frame';
import { renderReport, type ReportSection } from '../pdf/render-report';
import type { ReportJob } from '../report-writer';
import { renderWorkbook } from '../xlsx/render-workbook';
import { createDaySection } from './day-section';
import { loadLogReport, type LogReport } from './load-log-report';
import { createLogSheets } from './log-sheets';
import { createTitleSection } from './title-section';

/** Returns `undefined` when the file is absent, unreadable or corrupt, so that it never fails a report. */
async function readReportPhoto(services: ReportServices, companyId: string, photo: Photo): Promise<Buffer | undefined> {
  try {
    const jpeg = await readPhotoRendition(services.fileStorage, companyId, photo, 'preview');
    // pdfkit parses only the header, so a valid header is enough.
    if (jpeg) await sharp(jpeg).metadata();
    return jpeg;
  } catch (error) {
    services.errorReporter.reportError(error, { operation: 'readReportPhoto' });
    return undefined;
  }
}

/** Without project details, a title page would only repeat the page header. */
function createLogSections(services: ReportServices, report: LogReport): ReportSection[] {
  const { company, details, days, getMemberName } = report;
  const readPhoto = (photo: Photo): Promise<Buffer | undefined> => readReportPhoto(services, company.id, photo);
  const daySections = days.map((reportDay) => createDaySection(reportDay, { getMemberName, readPhoto }));
  return hasProjectDetails(details) ? [createTitleSection(report), ...daySections] : daySections;
}

/** Returns the report's name. */
export async function writeLogReport(services: ReportServices, job: ReportJob<LogReportQuery>): Promise<string> {
  const { companyId, query, format, outputPath } = job;
  const report = await readSnapshot(services.database, (snapshot) => loadLogReport(snapshot, companyId, query));
  const frame = await createPageFrame(services, job, { ...report, title: 'Stavebný denník' });
  if (format === 'pdf') await renderReport(frame, createLogSections(services, report), outputPath);
  else await renderWorkbook(frame, createLogSheets(report, query), outputPath);
  return `${frame.title} ${report.project.name}`;
}
