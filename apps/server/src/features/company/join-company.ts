import { type Account, ApiError, type JoinCompanyInput, type Membership } from '@logbook/domain';
import { runCompanyTransaction } from '../../database/run-company-transaction';
import type { Database } from '../../database/tables';
import { limitFailedAttempts } from '../../http/rate-limits';
import type { Services } from '../../services';
import { findMembership, insertMember } from '../members/member-queries';
import { createMemberChange } from '../members/member-records';
import { findCompanyIdByInviteCode } from './company-queries';

async function resolveInviteCode(database: Database, inviteCode: string): Promise<string> {
  const companyId = await findCompanyIdByInviteCode(database, inviteCode);
  if (!companyId) throw new ApiError('invalid_invite_code', '"inviteCode" belongs to no company');
  return companyId;
}

export async function joinCompany(
  services: Services,
  { accountId, displayName }: Account,
  { inviteCode, uid }: JoinCompanyInput,
  ipAddress: string,
): Promise<Membership> {
  const companyId = await limitFailedAttempts(
    services,
    [
      ['inviteCodePerAccount', accountId],
      ['inviteCodePerIp', ipAddress],
    ],
    () => resolveInviteCode(services.database, inviteCode),
  );

  let membership: Membership = { companyId, uid };
  await runCompanyTransaction(services, companyId, async (transaction) => {
    const storedMembership = await findMembership(transaction, accountId);
    if (storedMembership?.companyId === companyId) {
      membership = storedMembership;
      return { changes: [] };
    }
    await insertMember(transaction, { ...membership, accountId, displayName, role: 'worker' });
    return { changes: [createMemberChange(membership)] };
  });
  return membership;
}
