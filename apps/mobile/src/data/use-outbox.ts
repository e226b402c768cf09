import type { UseQueryResult } from '@tanstack/react-query';
import { listOutboxEntries, type OutboxEntry } from '../sync/outbox';
import { useLocalQuery } from './use-local-query';

/** Returns the pending and the rejected outbox entries, in sending order. */
export function useUnsentEntries(): UseQueryResult<OutboxEntry[]> {
  return useLocalQuery({
    key: ['unsentEntries'],
    topics: ['outbox'],
    read: (database) => listOutboxEntries(database, ['pending', 'rejected']),
  });
}
