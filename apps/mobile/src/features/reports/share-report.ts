import { buildRequest, type DayRange, ENDPOINTS, normalizeText, type Project } from '@logbook/domain';
import type { MemberRuntime } from '../../sync/member-runtime';

const REPORT_DIRECTORY = 'reports';

/** Returns an ASCII name such as `Stavebny-dennik_bytovy-dom-lipova_2027-01-04_2027-01-08.pdf`. */
function getReportFileName(project: Project, { from, to }: DayRange): string {
  const projectSlug = normalizeText(project.name)
    .match(/[a-z0-9]+/g)
    ?.join('-');
  return `${['Stavebny-dennik', projectSlug, from, from !== to && to].filter(Boolean).join('_')}.pdf`;
}

/** Downloads the report and opens the share sheet. The previous report is deleted only now, when no app reads it. */
export async function shareLogReport(
  { api, services, sync }: MemberRuntime,
  { project, range }: { project: Project; range: DayRange },
  signal: AbortSignal,
): Promise<void> {
  const { url } = buildRequest(ENDPOINTS.downloadLogReport, { projectId: project.id, ...range });
  const file = { filePath: `${REPORT_DIRECTORY}/${getReportFileName(project, range)}`, mimeType: 'application/pdf' };
  // The server builds the report, so entries that are still in the outbox must reach it first.
  await Promise.race([sync.requestSync(), new Promise((resolve) => signal.addEventListener('abort', resolve))]);
  await services.files.deletePath(REPORT_DIRECTORY);
  await api.downloadFile({ ...file, url, signal });
  await services.shareSheet.shareFile(file);
}
