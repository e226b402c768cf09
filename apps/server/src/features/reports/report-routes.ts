import type { reportEndpoints } from '@logbook/domain';
import type { RouteHandlers } from '../../http/register-route';
import { createReportDownload } from './create-report-download';

export const reportRoutes: RouteHandlers<typeof reportEndpoints> = {
  downloadLogReport: (services, query, request) => createReportDownload(services, { type: 'log', query }, request),
  downloadAttendanceReport: (services, query, request) =>
    createReportDownload(services, { type: 'attendance', query }, request),
};
