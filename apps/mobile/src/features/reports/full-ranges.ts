import {
  addDays,
  type Day,
  type DayRange,
  getProjectScopeId,
  intersectDayRanges,
  OPTIONS_BY_REPORT_TYPE,
  type ReportType,
} from '@logbook/domain';
import { listRecords } from '../../database/record-queries';
import type { Database } from '../../database/tables';

/** Returns the range from the first to the last day with an entry or a site photo, by default of all projects. */
export async function findLogRange(database: Database, projectId?: string): Promise<DayRange | undefined> {
  const scopeId = projectId && getProjectScopeId(projectId);
  const boundaryDays: Day[] = [];
  for (const order of ['asc', 'desc'] as const) {
    const entries = await listRecords(database, 'logEntry', { scopeId, order, limit: 1 });
    const photos = await listRecords(database, 'photo', { scopeId, order, limit: 1, fields: { kind: 'site' } });
    boundaryDays.push(...[...entries, ...photos].map(({ day }) => day));
  }
  const [from] = boundaryDays.sort();
  const to = boundaryDays.at(-1);
  return from && to ? { from, to } : undefined;
}

async function findFirstAttendanceDay(database: Database): Promise<Day | undefined> {
  const shifts = await listRecords(database, 'shift', { limit: 1 });
  const absences = await listRecords(database, 'absence');
  return [...shifts.map(({ day }) => day), ...absences.map(({ from }) => from)].sort()[0];
}

/** Returns the range from the company's first record to `today`, cut to the latest days that fit one report of `type`. */
export async function getCompanyRange(database: Database, type: ReportType, today: Day): Promise<DayRange> {
  const firstDay = type === 'log' ? (await findLogRange(database))?.from : await findFirstAttendanceDay(database);
  const longestRange = { from: addDays(today, 1 - OPTIONS_BY_REPORT_TYPE[type].maxDayCount), to: today };
  return intersectDayRanges({ from: firstDay ?? today, to: today }, longestRange);
}
