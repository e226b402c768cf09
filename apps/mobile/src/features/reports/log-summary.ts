import { type DayRange, hasProjectDetails, sumBy } from '@logbook/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalQuery } from '../../data/use-local-query';
import type { Database } from '../../database/tables';
import { countRecordsByDay } from '../log/calendar/day-activity-queries';
import { getProjectDetails } from '../projects/details/details-queries';

interface LogSummary {
  dayCount: number;
  unsignedDayCount: number;
  entryCount: number;
  photoCount: number;
  hasTitlePage: boolean;
}

export async function getLogSummary(database: Database, projectId: string, days: DayRange): Promise<LogSummary> {
  const entryCounts = await countRecordsByDay(database, 'logEntry', { projectId, days });
  const photoCounts = await countRecordsByDay(database, 'photo', { projectId, days });
  const signatureCounts = await countRecordsByDay(database, 'daySignature', { projectId, days });
  const reportDays = [...new Set([...entryCounts.keys(), ...photoCounts.keys()])];
  return {
    dayCount: reportDays.length,
    unsignedDayCount: reportDays.filter((day) => !signatureCounts.has(day)).length,
    entryCount: sumBy(reportDays, (day) => entryCounts.get(day) ?? 0),
    photoCount: sumBy(reportDays, (day) => photoCounts.get(day) ?? 0),
    hasTitlePage: hasProjectDetails(await getProjectDetails(database, projectId)),
  };
}

/** Returns what the log report of `range` will hold. */
export function useLogSummary(projectId: string, range: DayRange): UseQueryResult<LogSummary> {
  return useLocalQuery({
    key: ['logSummary', projectId, range],
    topics: ['logEntry', 'photo', 'daySignature', 'projectDetails'],
    read: (database) => getLogSummary(database, projectId, range),
    keepsPreviousResult: true,
  });
}
