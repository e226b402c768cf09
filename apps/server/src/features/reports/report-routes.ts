import type { reportEndpoints } from '@logbook/domain';
import { getCaller } from '../../http/authentication';
import type { RouteHandlers } from '../../http/register-route';
import { createAttendanceReport } from './attendance/create-attendance-report';
import { createLogPdf } from './log/create-log-pdf';

export const reportRoutes: RouteHandlers<typeof reportEndpoints> = {
  downloadLogReport: (services, query, request) => createLogPdf(services, getCaller(request).companyId, query),
  downloadAttendanceReport: (services, query, request) =>
    createAttendanceReport(services, getCaller(request).companyId, query),
};
