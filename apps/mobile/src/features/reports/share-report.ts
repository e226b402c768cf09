import {
  buildRequest,
  CONTENT_TYPE_BY_REPORT_FORMAT,
  type DayRange,
  ENDPOINTS,
  normalizeText,
  type Project,
  type ReportFormat,
  type ReportType,
} from '@logbook/domain';
import { SHARE_DIRECTORIES } from '../../platform/file-store';
import type { MemberRuntime } from '../../sync/member-runtime';

export interface ReportRequest {
  type: ReportType;
  format: ReportFormat;
  /** `undefined` stands for the whole company. */
  project: Project | undefined;
  range: DayRange;
}

const SOURCE_BY_REPORT_TYPE = {
  log: { endpoint: ENDPOINTS.downloadLogReport, fileNamePrefix: 'Stavebny-dennik' },
  attendance: { endpoint: ENDPOINTS.downloadAttendanceReport, fileNamePrefix: 'Dochadzka' },
};

/** Returns an ASCII name such as `Stavebny-dennik_bytovy-dom-lipova_2027-01-04_2027-01-08.pdf`. */
function getReportFileName({ type, format, project, range: { from, to } }: ReportRequest): string {
  const projectSlug = normalizeText(project?.name ?? '')
    .match(/[a-z0-9]+/g)
    ?.join('-');
  const parts = [SOURCE_BY_REPORT_TYPE[type].fileNamePrefix, projectSlug, from, from !== to && to];
  return `${parts.filter(Boolean).join('_')}.${format}`;
}

/** Downloads the report and opens the share sheet. The previous report is deleted only now, when no app reads it. */
export async function shareReport(
  { api, services, sync }: MemberRuntime,
  request: ReportRequest,
  signal: AbortSignal,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  const { type, format, project, range } = request;
  const { url } = buildRequest(SOURCE_BY_REPORT_TYPE[type].endpoint, { projectId: project?.id, ...range, format });
  const file = {
    filePath: `${SHARE_DIRECTORIES.report}/${getReportFileName(request)}`,
    mimeType: CONTENT_TYPE_BY_REPORT_FORMAT[format],
  };
  // The server builds the report, so entries that are still in the outbox must reach it first.
  await Promise.race([sync.requestSync(), new Promise((resolve) => signal.addEventListener('abort', resolve))]);
  await services.files.deletePath(SHARE_DIRECTORIES.report);
  await api.downloadFile({ ...file, url, signal, onProgress });
  await services.shareSheet.shareFile(file);
}
