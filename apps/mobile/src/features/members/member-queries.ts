import { compareText, type Member } from '@logbook/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalQuery } from '../../data/use-local-query';
import { listRecords } from '../../database/record-queries';
import type { Database } from '../../database/tables';

/** Includes deactivated members, whose names stay on their records. */
export async function listMembers(database: Database): Promise<Member[]> {
  const members = await listRecords(database, 'member');
  return members.sort((left, right) => compareText(left.displayName, right.displayName));
}

export function useMembers(): UseQueryResult<Member[]> {
  return useLocalQuery({ key: ['members'], topics: ['member'], read: listMembers });
}

export function useMember(uid: string | null): Member | undefined {
  return useMembers().data?.find((member) => member.uid === uid);
}

export function useIsSoleTrader(): boolean {
  return useMembers().data?.filter((member) => member.active).length === 1;
}
