import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ChangeTopic } from '../database/local-store';
import type { Database } from '../database/tables';
import { useRuntime } from './runtime-context';

interface LocalQueryOptions<Result> {
  /** The query's name, followed by every value that `read` uses. */
  key: readonly unknown[];
  /** The query runs again after a write to one of these. */
  topics: readonly ChangeTopic[];
  read: (database: Database) => Promise<Result>;
  /** Shows the previous result while a changed `key` loads, as when paging through days. */
  keepsPreviousResult?: boolean;
}

/** Reads the phone's database, and keeps the result current. */
export function useLocalQuery<Result extends object | string | number | boolean | null>(
  options: LocalQueryOptions<Result>,
): UseQueryResult<Result> {
  const { store, uid } = useRuntime();
  return useQuery({
    queryKey: [uid, ...options.key],
    queryFn: () => options.read(store.database),
    meta: { topics: options.topics },
    placeholderData: options.keepsPreviousResult ? keepPreviousData : undefined,
  });
}
