import type { reportEndpoints } from '@logbook/domain';
import { getCaller } from '../../http/authentication';
import type { RouteHandlers } from '../../http/register-route';
import { createAttendanceReport } from './attendance/create-attendance-report';
import { createLogReport } from './log/create-log-report';

export const reportRoutes: RouteHandlers<typeof reportEndpoints> = {
  downloadLogReport: (services, query, request) =>
    createLogReport(services, getCaller(request).companyId, query, request.signal),
  downloadAttendanceReport: (services, query, request) =>
    createAttendanceReport(services, getCaller(request).companyId, query),
};
