import { type Account, ApiError, type JoinCompanyInput, type Membership } from '@logbook/domain';
import { runCompanyTransaction } from '../../database/run-company-transaction';
import type { Database } from '../../database/tables';
import { limitFailedAttempts } from '../../http/rate-limits';
import type { Services } from '../../services';
import { findMembership, insertMember } from '../members/member-queries';
import { createMemberChange } from '../members/member-records';
import { attachAccount, findInvitedMember, listMemberships } from '../members/membership-queries';
import { findCompanyIdByInviteCode } from './company-queries';

interface Invitation {
  companyId: string;
  /** The invited member of a personal invite code. */
  uid?: string;
}

async function getInvitation(database: Database, inviteCode: string, accountId: string): Promise<Invitation> {
  const companyId = await findCompanyIdByInviteCode(database, inviteCode);
  const invitation = companyId ? { companyId } : await findInvitedMember(database, inviteCode, accountId);
  if (!invitation) throw new ApiError('invalid_invite_code', '"inviteCode" belongs to no company or member');
  return invitation;
}

async function addWorker(
  database: Database,
  { accountId, displayName }: Account,
  membership: Membership,
): Promise<void> {
  // Every former member knows the company's invite code, so it must not undo a deactivation.
  const pastMemberships = await listMemberships(database, accountId);
  if (pastMemberships.some(({ companyId }) => companyId === membership.companyId)) {
    throw new ApiError('member_deactivated', `the account was deactivated in company ${membership.companyId}`);
  }
  await insertMember(database, { ...membership, accountId, displayName, role: 'worker' });
}

export async function joinCompany(
  services: Services,
  account: Account,
  { inviteCode, uid: newUid }: JoinCompanyInput,
  ipAddress: string,
): Promise<Membership> {
  const { accountId } = account;
  const { companyId, uid: invitedUid } = await limitFailedAttempts(
    services,
    [
      ['inviteCodePerAccount', accountId],
      ['inviteCodePerIp', ipAddress],
    ],
    () => getInvitation(services.database, inviteCode, accountId),
  );

  let membership: Membership = { companyId, uid: invitedUid ?? newUid };
  await runCompanyTransaction(services, companyId, async (transaction) => {
    // The code can be renewed or redeemed, or the company closed, while this request waits for the lock.
    await getInvitation(transaction, inviteCode, accountId);

    const storedMembership = await findMembership(transaction, accountId);
    if (storedMembership?.companyId === companyId) {
      membership = storedMembership;
      return { changes: [] };
    }
    if (invitedUid) await attachAccount(transaction, invitedUid, accountId);
    else await addWorker(transaction, account, membership);
    return { changes: [createMemberChange(membership)] };
  });
  return membership;
}
