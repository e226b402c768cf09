import { getProjectScopeId, type LogEntry, normalizeText } from '@logbook/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { sql } from 'kysely';
import { useLocalQuery } from '../../../data/use-local-query';
import { readEntities, selectRecords } from '../../../database/record-queries';
import type { Database } from '../../../database/tables';

interface EntrySearch {
  projectId: string;
  query: string;
  limit: number;
}

/**
 * Returns the newest entries that contain every word of `query`. SQLite cannot remove diacritics, so the normalised
 * text is the part of `sort_key` after the first `|`. The search reads only the index until it finds a match.
 */
export async function searchLogEntries(
  database: Database,
  { projectId, query, limit }: EntrySearch,
): Promise<LogEntry[]> {
  const normalizedQuery = normalizeText(query);
  if (normalizedQuery === '') return [];

  let entries = selectRecords(database, 'logEntry', { scopeId: getProjectScopeId(projectId) });
  for (const word of new Set(normalizedQuery.split(' '))) {
    entries = entries.where(sql`instr(substr(sort_key, instr(sort_key, '|') + 1), ${word})`, '>', 0);
  }
  return readEntities<LogEntry>(entries.orderBy('sortKey', 'desc').limit(limit));
}

export function useEntrySearch(search: EntrySearch): UseQueryResult<LogEntry[]> {
  return useLocalQuery({
    key: ['entrySearch', search],
    topics: ['logEntry'],
    read: (database) => searchLogEntries(database, search),
    keepsPreviousResult: true,
  });
}
