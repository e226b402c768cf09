import type { Member } from '@logbook/domain';
import { formatSingleLine, NO_VALUE } from './report-texts';

/** Returns `NO_VALUE` for `null` and for an unknown `uid`. */
export type MemberNameLookup = (uid: string | null) => string;

export function createMemberNameLookup(members: Member[]): MemberNameLookup {
  const nameByUid = new Map<string | null, string>(
    members.map((member) => [member.uid, formatSingleLine(member.displayName)]),
  );
  return (uid) => nameByUid.get(uid) ?? NO_VALUE;
}
