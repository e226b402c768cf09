import { mkdtemp, open, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  CONTENT_TYPE_BY_REPORT_FORMAT,
  type LogReportQuery,
  OPTIONS_BY_REPORT_TYPE,
  type ReportQuery,
} from '@logbook/domain';
import type { FastifyRequest } from 'fastify';
import { getCaller } from '../../http/authentication';
import type { FileDownload } from '../../http/send-download';
import type { Services } from '../../services';

type ReportSelection = { type: 'log'; query: LogReportQuery } | { type: 'attendance'; query: ReportQuery };

/**
 * The report goes to a temporary file, so that memory does not grow with its photos and a failure can still be answered
 * with an error status. The file is unlinked once it is open, and lasts until `content` closes.
 */
export async function createReportDownload(
  { reportWriter, clock }: Services,
  selection: ReportSelection,
  request: FastifyRequest,
): Promise<FileDownload> {
  const { from, to, format = OPTIONS_BY_REPORT_TYPE[selection.type].formats[0] } = selection.query;
  const { companyId } = getCaller(request);
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'logbook-report-'));
  const outputPath = path.join(outputDirectory, `report.${format}`);
  try {
    const job = { ...selection, companyId, format, createdAt: clock.getNow(), outputPath };
    const reportName = await reportWriter.writeReport(job, request.signal);
    const { size: sizeBytes } = await stat(outputPath);
    return {
      content: (await open(outputPath)).createReadStream(),
      sizeBytes,
      contentType: CONTENT_TYPE_BY_REPORT_FORMAT[format],
      fileName: `${reportName} ${from} ${to}.${format}`,
    };
  } finally {
    await rm(outputDirectory, { recursive: true, force: true });
  }
}
