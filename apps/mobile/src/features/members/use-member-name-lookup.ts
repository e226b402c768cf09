import { useMembers } from './member-queries';

/** Returns a function that gives the display name of a member, or an empty text while the members load. */
export function useMemberNameLookup(): (uid: string) => string {
  const { data: members } = useMembers();
  return (uid) => members?.find((member) => member.uid === uid)?.displayName ?? '';
}
