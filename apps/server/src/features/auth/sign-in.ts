import { ApiError, type Credentials, type Session } from '@logbook/domain';
import { limitFailedAttempts } from '../../http/rate-limits';
import type { Database } from '../../database/tables';
import type { Services } from '../../services';
import { findAccount, type StoredAccount } from './account-queries';
import { verifySecret } from './secret-hashing';
import { startSession } from './session-lifecycle';

async function verifyCredentials(database: Database, { email, password }: Credentials): Promise<StoredAccount> {
  const account = await findAccount(database, email);
  const isPasswordCorrect = await verifySecret(account?.passwordHash, password);
  if (!account || !isPasswordCorrect) throw new ApiError('invalid_credentials', '"email" or "password" is incorrect');
  return account;
}

/** Every password check goes through this function, so that all of them share the rate limits of sign-in. */
export function authenticateAccount(
  services: Services,
  credentials: Credentials,
  ipAddress: string,
): Promise<StoredAccount> {
  return limitFailedAttempts(
    services,
    [
      ['signInPerEmailAndIp', `${credentials.email} ${ipAddress}`],
      ['signInPerEmail', credentials.email],
      ['signInPerIp', ipAddress],
    ],
    () => verifyCredentials(services.database, credentials),
  );
}

export async function signIn(services: Services, credentials: Credentials, ipAddress: string): Promise<Session> {
  const account = await authenticateAccount(services, credentials, ipAddress);
  return startSession(services.database, account, services.clock.getNow());
}
