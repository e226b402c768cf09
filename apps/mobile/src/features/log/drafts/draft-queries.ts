import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalQuery } from '../../../data/use-local-query';
import { findDraft, listDrafts } from './draft-table';
import type { LogDraft } from './log-draft';

/** Returns the drafts whose recording has ended, oldest first. */
export function useDrafts(): UseQueryResult<LogDraft[]> {
  return useLocalQuery({
    key: ['drafts'],
    topics: ['logDraft'],
    read: async (database) => (await listDrafts(database)).filter((draft) => draft.status !== 'recording'),
  });
}

export function useDraft(draftId: string): UseQueryResult<LogDraft | null> {
  return useLocalQuery({
    key: ['draft', draftId],
    topics: ['logDraft'],
    read: async (database) => (await findDraft(database, draftId)) ?? null,
  });
}
