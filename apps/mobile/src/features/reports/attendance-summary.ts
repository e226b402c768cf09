import { filterProjectAbsences, getAttendanceScopeId, listAbsenceDays, sumBy } from '@logbook/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRuntime } from '../../data/runtime-context';
import { useLocalQuery } from '../../data/use-local-query';
import { selectField, selectRecords } from '../../database/record-queries';
import type { Database } from '../../database/tables';
import { listAbsences } from '../attendance/absences/absence-queries';
import type { ReportRequest } from './share-report';

interface AttendanceSummary {
  memberCount: number;
  workedMin: number;
}

/** Sums in SQL, because a year of a large company has tens of thousands of shifts. */
async function getAttendanceSummary(
  database: Database,
  companyId: string,
  { project, range }: Pick<ReportRequest, 'project' | 'range'>,
): Promise<AttendanceSummary> {
  const filter = { scopeId: getAttendanceScopeId(companyId), days: range, fields: { projectId: project?.id } };
  const memberTotals = await selectRecords(database, 'shift', filter)
    .select(({ fn }) => [selectField('uid').as('uid'), fn.sum<number>(selectField('workedMin')).as('workedMin')])
    .groupBy('uid')
    .execute();
  const companyAbsences = await listAbsences(database, companyId, range);
  const absences = project ? filterProjectAbsences(companyAbsences, project, memberTotals) : companyAbsences;
  const countedAbsences = absences.filter((absence) => listAbsenceDays(absence, range).length > 0);

  return {
    memberCount: new Set([...memberTotals, ...countedAbsences].map(({ uid }) => uid)).size,
    workedMin: sumBy(memberTotals, (total) => total.workedMin),
  };
}

export function useAttendanceSummary({
  project,
  range,
}: Pick<ReportRequest, 'project' | 'range'>): UseQueryResult<AttendanceSummary> {
  const { companyId } = useRuntime();
  return useLocalQuery({
    key: ['attendanceSummary', project, range],
    topics: ['shift', 'absence'],
    read: (database) => getAttendanceSummary(database, companyId, { project, range }),
    keepsPreviousResult: true,
  });
}
