import { createHash } from 'node:crypto';
import type { Account, Instant } from '@logbook/domain';
import { type RawBuilder, sql } from 'kysely';
import { matchAny } from '../../database/match-any';
import type { Database } from '../../database/tables';
import type { Caller } from '../../database/write-context';
import type { StoredAccount } from './account-queries';

export interface StoredSession {
  tokenHash: string;
  account: Account;
  /** `undefined` when the account has no active membership. */
  caller: Caller | undefined;
}

/** A token has 256 random bits, so a fast hash is enough. */
function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

async function readSessions(database: Database, tokenHash: string | RawBuilder<string>): Promise<StoredSession[]> {
  const rows = await database
    .selectFrom('sessions')
    .innerJoin('accounts', 'accounts.accountId', 'sessions.accountId')
    .leftJoin('members', (join) => join.onRef('members.accountId', '=', 'accounts.accountId').on('active', '=', true))
    .select([
      'tokenHash',
      'accounts.accountId',
      'email',
      'accounts.displayName',
      'language',
      'companyId',
      'uid',
      'role',
    ])
    .where('tokenHash', '=', tokenHash)
    .execute();
  return rows.map(({ tokenHash, companyId, uid, role, ...account }) => ({
    tokenHash,
    account,
    caller: companyId && uid && role ? { companyId, uid, role } : undefined,
  }));
}

export function listSessions(database: Database, tokenHashes: string[]): Promise<StoredSession[]> {
  return readSessions(database, matchAny(tokenHashes));
}

export async function findSession(database: Database, token: string): Promise<StoredSession | undefined> {
  // Every request runs this. With a one-element array, PostgreSQL would plan the join again each time.
  const [session] = await readSessions(database, hashToken(token));
  return session;
}

/** Inserts nothing when `account.passwordHash` is outdated, so that a sign-in cannot outlast a concurrent reset. */
export async function insertSession(
  database: Database,
  { token, account, createdAt }: { token: string; account: StoredAccount; createdAt: Instant },
): Promise<void> {
  await sql`
    insert into sessions (token_hash, account_id, created_at)
    select ${hashToken(token)}, account_id, ${createdAt} from accounts
    where account_id = ${account.accountId} and password_hash = ${account.passwordHash}
    for share
  `.execute(database);
}

export async function deleteSession(database: Database, tokenHash: string): Promise<void> {
  await database.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
}

export async function deleteAccountSessions(database: Database, accountId: string): Promise<void> {
  await database.deleteFrom('sessions').where('accountId', '=', accountId).execute();
}

export async function deleteOtherSessions(database: Database, { account, tokenHash }: StoredSession): Promise<void> {
  await database
    .deleteFrom('sessions')
    .where('accountId', '=', account.accountId)
    .where('tokenHash', '!=', tokenHash)
    .execute();
}
