import { type QueryFilters, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

const LOCAL_QUERIES_WITHOUT_RESULT: QueryFilters = {
  predicate: ({ meta, state }) => meta?.topics !== undefined && state.status === 'pending',
};

/** Returns `false` until the local queries that had no result when the component mounted have settled. */
export function useHaveQueriesLoaded(): boolean {
  const queryClient = useQueryClient();
  const [haveQueriesLoaded, setHaveQueriesLoaded] = useState(false);

  useEffect(() => {
    // Without `cancelRefetch`, this awaits the reads in progress instead of restarting them.
    void queryClient
      .refetchQueries(LOCAL_QUERIES_WITHOUT_RESULT, { cancelRefetch: false })
      .then(() => setHaveQueriesLoaded(true));
  }, [queryClient]);

  return haveQueriesLoaded;
}
