import { compareText, type Member } from '@logbook/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalQuery } from '../../data/use-local-query';
import { listRecords, type Local } from '../../database/record-queries';
import type { Database } from '../../database/tables';

/** Includes deactivated members, whose names stay on their records. */
export async function listMembers(database: Database): Promise<Local<Member>[]> {
  const members = await listRecords(database, 'member');
  return members.sort((left, right) => compareText(left.displayName, right.displayName));
}

export function useMembers(): UseQueryResult<Local<Member>[]> {
  return useLocalQuery({ key: ['members'], topics: ['member'], read: listMembers });
}

export function useMember(uid: string | null): Local<Member> | undefined {
  return useMembers().data?.find((member) => member.uid === uid);
}

export function useIsSoleTrader(): boolean {
  return useMembers().data?.filter((member) => member.active).length === 1;
}
