import { type Account, type CompanyInput, DEFAULT_WORK_RULES, type Membership } from '@logbook/domain';
import { runCompanyTransaction } from '../../database/run-company-transaction';
import type { Services } from '../../services';
import { findMembership, insertMember } from '../members/member-queries';
import { createMemberChange } from '../members/member-records';
import { insertCompany } from './company-queries';
import { createCompanyChange } from './company-records';
import { generateInviteCode } from './generate-invite-code';

export async function createCompany(
  services: Services,
  { accountId, displayName }: Account,
  { id, name, ownerUid }: CompanyInput,
): Promise<Membership> {
  const membership = { companyId: id, uid: ownerUid };

  await runCompanyTransaction(services, id, async (transaction) => {
    const storedMembership = await findMembership(transaction, accountId);
    if (storedMembership?.companyId === id && storedMembership.uid === ownerUid) return { changes: [] };

    await insertCompany(transaction, {
      id,
      name,
      logoUrl: null,
      inviteCode: generateInviteCode(),
      createdAt: services.clock.getNow(),
      ...DEFAULT_WORK_RULES,
    });
    await insertMember(transaction, { ...membership, accountId, displayName, role: 'owner' });
    return { changes: [createCompanyChange(id), createMemberChange(membership)] };
  });
  return membership;
}
