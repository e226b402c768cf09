import { type Company, hasRole, type Member, type Membership, type Role } from '@logbook/domain';
import { createContext, use } from 'react';
import { findRecord } from '../../database/record-queries';
import type { Database } from '../../database/tables';

interface CurrentMember {
  member: Member;
  company: Company & { isPending?: boolean };
}

export const CurrentMemberContext = createContext<CurrentMember | null>(null);

/** Returns `undefined` until the first sync has brought the company and its members. */
export async function findCurrentMember(
  database: Database,
  { uid, companyId }: Membership,
): Promise<CurrentMember | undefined> {
  const member = await findRecord(database, 'member', uid);
  const company = await findRecord(database, 'company', companyId);
  return member && company && { member, company };
}

export function useCurrentMember(): CurrentMember {
  const currentMember = use(CurrentMemberContext);
  if (!currentMember) throw new Error('useCurrentMember requires a CurrentMemberContext provider');
  return currentMember;
}

export function useHasRole(minimumRole: Role): boolean {
  return hasRole(useCurrentMember().member, minimumRole);
}
