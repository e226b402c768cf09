import type { Member, PushRegistration } from '@logbook/domain';
import type { Database } from '../../database/tables';

export type PushRecipient = PushRegistration & Pick<Member, 'uid' | 'role'>;

export async function deleteSessionPushToken(database: Database, sessionTokenHash: string): Promise<void> {
  await database.deleteFrom('pushTokens').where('sessionTokenHash', '=', sessionTokenHash).execute();
}

/** Takes the token from any other session, because a phone that signed out offline has left its session behind. */
export function replaceSessionPushToken(
  database: Database,
  sessionTokenHash: string,
  registration: PushRegistration,
): Promise<void> {
  const row = { ...registration, sessionTokenHash };
  return database.transaction().execute(async (transaction) => {
    await deleteSessionPushToken(transaction, sessionTokenHash);
    await transaction
      .insertInto('pushTokens')
      .values(row)
      .onConflict((conflict) => conflict.column('token').doUpdateSet(row))
      .execute();
  });
}

export async function deletePushToken(database: Database, token: string): Promise<void> {
  await database.deleteFrom('pushTokens').where('token', '=', token).execute();
}

/** Lists one row per registered phone of each active member of `companyId`. */
export function listPushRecipients(database: Database, companyId: string): Promise<PushRecipient[]> {
  return database
    .selectFrom('members')
    .innerJoin('sessions', 'sessions.accountId', 'members.accountId')
    .innerJoin('pushTokens', 'pushTokens.sessionTokenHash', 'sessions.tokenHash')
    .select(['uid', 'role', 'service', 'token', 'language'])
    .where('companyId', '=', companyId)
    .where('active', '=', true)
    .execute();
}
