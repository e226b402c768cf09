import type { PasswordResetInput, Session } from '@logbook/domain';
import { publishNotification } from '../../database/notifications';
import type { Services } from '../../services';
import { updatePasswordHash } from './account-queries';
import { redeemCode } from './redeem-code';
import { deleteAccountSessions } from './session-queries';

export async function resetPassword(
  services: Services,
  input: PasswordResetInput,
  ipAddress: string,
): Promise<Session> {
  const redemption = { ...input, purpose: 'password_reset', ipAddress } as const;
  const session = await redeemCode(services, redemption, async (transaction, passwordHash) => {
    const account = await updatePasswordHash(transaction, input.email, passwordHash);
    if (account) await deleteAccountSessions(transaction, account.accountId);
    return account;
  });

  if (session.membership) {
    await publishNotification(services, { type: 'sessions_revoked', companyId: session.membership.companyId });
  }
  return session;
}
