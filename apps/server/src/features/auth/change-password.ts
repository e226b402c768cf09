import type { PasswordChangeInput } from '@logbook/domain';
import { publishNotification } from '../../database/notifications';
import type { Services } from '../../services';
import { replacePasswordHash } from './account-queries';
import { hashSecret } from './secret-hashing';
import { deleteOtherSessions, type StoredSession } from './session-queries';
import { authenticateAccount } from './sign-in';

export async function changePassword(
  services: Services,
  session: StoredSession,
  { password, newPassword }: PasswordChangeInput,
  ipAddress: string,
): Promise<void> {
  const account = await authenticateAccount(services, { email: session.account.email, password }, ipAddress);
  const passwordHash = await hashSecret(newPassword);
  await services.database.transaction().execute(async (transaction) => {
    await replacePasswordHash(transaction, account, passwordHash);
    await deleteOtherSessions(transaction, session);
  });

  if (session.caller) {
    await publishNotification(services, { type: 'sessions_revoked', companyId: session.caller.companyId });
  }
}
