import { ENDPOINTS, type Instant, type Membership, type Shift } from '@logbook/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRuntime } from '../../../data/runtime-context';
import { useLocalQuery } from '../../../data/use-local-query';
import { listMemberOpenShifts } from '../../attendance/shift-queries';

export function useMemberOpenShifts({ companyId, uid }: Membership): UseQueryResult<Shift[]> {
  return useLocalQuery({
    key: ['memberOpenShifts', uid],
    topics: ['shift'],
    read: (database) => listMemberOpenShifts(database, { companyId, uid }),
  });
}

/** Asks the server on every mount, because the time of the last sync is not part of the change feed. */
export function useLastSync({ companyId, uid }: Membership): UseQueryResult<{ lastSyncedAt: Instant | null }> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: ['lastSync', uid],
    queryFn: ({ signal }) => api.fetchEndpoint(ENDPOINTS.getLastSync, { companyId, uid }, { signal }),
    gcTime: 0,
  });
}
