import { QueryClient, type QueryFilters } from '@tanstack/react-query';
import type { ChangeTopic, LocalStore } from '../database/local-store';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { topics: readonly ChangeTopic[] };
  }
}

/** Queries read SQLite, so they run offline and stay fresh until a write invalidates them. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export function invalidateQueriesOnChange(queryClient: QueryClient, store: LocalStore): void {
  store.subscribeToChanges((changedTopics) => {
    const filters: QueryFilters = {
      predicate: (query) => query.meta?.topics.some((topic) => changedTopics.has(topic)) ?? false,
    };
    // Invalidation alone lets a first fetch finish with the rows that it read before the write.
    void queryClient.cancelQueries(filters).then(() => queryClient.invalidateQueries(filters));
  });
}
