import { randomBytes } from 'node:crypto';
import { ApiError, type Identity, type Instant, type Session } from '@logbook/domain';
import { publishNotification } from '../../database/notifications';
import type { Database } from '../../database/tables';
import type { Services } from '../../services';
import type { StoredAccount } from './account-queries';
import { deleteSession, findSession, insertSession, type StoredSession } from './session-queries';

const TOKEN_BYTE_COUNT = 32;

export function createIdentity({ account, caller }: StoredSession): Identity {
  return { account, membership: caller ? { companyId: caller.companyId, uid: caller.uid } : null };
}

export async function startSession(database: Database, account: StoredAccount, createdAt: Instant): Promise<Session> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await insertSession(database, { token, account, createdAt });
  const session = await findSession(database, token);
  if (!session) throw new ApiError('invalid_credentials', 'the password changed during sign-in');
  return { token, ...createIdentity(session) };
}

export async function revokeSession(services: Services, { tokenHash, caller }: StoredSession): Promise<void> {
  await deleteSession(services.database, tokenHash);
  if (caller) await publishNotification(services, { type: 'sessions_revoked', companyId: caller.companyId });
}
