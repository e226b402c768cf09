import {
  type Absence,
  ApiError,
  calculatePremiumMinutes,
  type Company,
  compareText,
  type DayRange,
  filterProjectAbsences,
  groupBy,
  isShiftCounted,
  listAbsenceDays,
  type Member,
  type PremiumMinutes,
  type Project,
  type ReportQuery,
  ZERO_PREMIUM_MINUTES,
} from '@logbook/domain';
import type { Database } from '../../../database/tables';
import { listAbsences } from '../../attendance/absence-queries';
import { listReportShifts, type ReceivedShift } from '../../attendance/shift-queries';
import { getCompany } from '../../company/company-queries';
import { listMembers } from '../../members/member-queries';
import { getProject } from '../../projects/project-queries';

export interface ReportShift extends ReceivedShift {
  premiums: PremiumMinutes;
}

/** The attendance of one member in `range`. */
export interface Timesheet {
  member: Member;
  range: DayRange;
  /** Oldest first, including those that do not count. */
  shifts: ReportShift[];
  absences: Absence[];
}

export interface AttendanceReport {
  company: Company;
  /** Absent in a report of the whole company. */
  project: Project | undefined;
  members: Member[];
  /** One for each member who has a shift or an absence, ordered by name. */
  timesheets: Timesheet[];
}

export function hasEntries({ shifts, absences, range }: Timesheet): boolean {
  return shifts.length > 0 || absences.some((absence) => listAbsenceDays(absence, range).length > 0);
}

function createReportShift(shift: ReceivedShift): ReportShift {
  return { ...shift, premiums: isShiftCounted(shift) ? calculatePremiumMinutes(shift) : ZERO_PREMIUM_MINUTES };
}

/** A report of the whole company reads no project, so it includes the shifts of deleted ones. */
export async function loadAttendanceReport(
  snapshot: Database,
  companyId: string,
  { projectId, from, to }: ReportQuery,
): Promise<AttendanceReport> {
  const range = { from, to };
  const project = projectId === undefined ? undefined : await getProject(snapshot, companyId, projectId);
  const members = await listMembers(snapshot, companyId);
  const shifts = await listReportShifts(snapshot, companyId, { ...range, projectId });
  const companyAbsences = await listAbsences(snapshot, companyId, range);
  const absences = project ? filterProjectAbsences(companyAbsences, project, shifts) : companyAbsences;

  const shiftsByUid = groupBy(shifts.map(createReportShift), (shift) => shift.uid);
  const absencesByUid = groupBy(absences, (absence) => absence.uid);
  const timesheets = members
    .toSorted((left, right) => compareText(left.displayName, right.displayName))
    .map((member) => ({
      member,
      range,
      shifts: shiftsByUid.get(member.uid) ?? [],
      absences: absencesByUid.get(member.uid) ?? [],
    }))
    .filter(hasEntries);
  if (timesheets.length === 0) throw new ApiError('nothing_to_export', `no shift or absence from ${from} to ${to}`);

  return { company: await getCompany(snapshot, companyId), project, members, timesheets };
}
