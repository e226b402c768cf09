import type { Credentials, Membership } from '@logbook/domain';
import { runCompanyTransaction } from '../../../database/run-company-transaction';
import type { Services } from '../../../services';
import { createMemberChange } from '../../members/member-records';
import { assertNotLastOwner } from '../../members/member-access';
import { listMemberships, updateMemberFields } from '../../members/membership-queries';
import { deleteAccountRows } from '../account-queries';
import { authenticateAccount } from '../sign-in';
import { eraseCoordinates } from './erase-coordinates';
import { stripPhotoMetadata } from './strip-photo-metadata';

/** Ends the member's access, after which they can add no coordinates or files. */
function endMembership(services: Services, membership: Membership): Promise<void> {
  return runCompanyTransaction(services, membership.companyId, async (transaction) => {
    await assertNotLastOwner(transaction, membership);
    await updateMemberFields(transaction, membership, { active: false });
    return { changes: [createMemberChange(membership)] };
  });
}

function detachAccount(services: Services, membership: Membership): Promise<void> {
  return runCompanyTransaction(services, membership.companyId, async (transaction) => {
    // An owner can have reactivated the member, and handed the company to them, since `endMembership`.
    await assertNotLastOwner(transaction, membership);
    await updateMemberFields(transaction, membership, { accountId: null, inviteCode: null, lastSyncedAt: null });
    return { changes: [createMemberChange(membership), ...(await eraseCoordinates(transaction, membership))] };
  });
}

/**
 * Deletes the account of `credentials`. Files are rewritten outside the company lock, so this takes several
 * transactions. Each link to the account is removed last, so a repeated request completes an interrupted one.
 */
export async function deleteAccount(services: Services, credentials: Credentials, ipAddress: string): Promise<void> {
  const account = await authenticateAccount(services, credentials, ipAddress);

  // The active membership comes first, so `last_owner` is thrown before anything is erased.
  for (const membership of await listMemberships(services.database, account.accountId)) {
    await endMembership(services, membership);
    await stripPhotoMetadata(services, membership);
    await detachAccount(services, membership);
  }
  await services.database.transaction().execute((transaction) => deleteAccountRows(transaction, account));
}
