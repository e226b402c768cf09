import { addDays, type Day, getProjectScopeId } from '@logbook/domain';
import { useLocalQuery } from '../../../data/use-local-query';
import { listRecords } from '../../../database/record-queries';
import type { DayKey } from '../day-key';

const MIN_DAY = '0000-01-01';

/** Returns the latest day before `day` on which the project has an entry. */
export function usePreviousEntryDay({ projectId, day }: DayKey): Day | undefined {
  const days = { from: MIN_DAY, to: addDays(day, -1) };
  const { data: entries } = useLocalQuery({
    key: ['previousLogEntry', projectId, day],
    topics: ['logEntry'],
    read: (database) =>
      listRecords(database, 'logEntry', { scopeId: getProjectScopeId(projectId), days, order: 'desc', limit: 1 }),
  });
  return entries?.[0]?.day;
}
