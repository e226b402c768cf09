import type { RecordSource } from '../../database/record-source';
import { listLogEntriesByIds } from './log-entry-queries';

export const logEntryRecordSource: RecordSource<'logEntry'> = {
  minimumRole: 'manager',
  listByIds: listLogEntriesByIds,
  getId: (entry) => entry.id,
  // An off-site position is often the author's home.
  filterFields: (entry, caller) =>
    entry.isOffSite && entry.authorUid !== caller.uid ? { ...entry, lat: null, lng: null } : entry,
};
