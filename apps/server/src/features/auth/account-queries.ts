import { ApiError, type ProfileChanges } from '@logbook/domain';
import type { Database, Tables } from '../../database/tables';

export type StoredAccount = Tables['accounts'];

export function findAccount(database: Database, email: string): Promise<StoredAccount | undefined> {
  return database.selectFrom('accounts').selectAll().where('email', '=', email).executeTakeFirst();
}

/** Returns `undefined` when `account.email` is already registered. */
export function insertAccount(database: Database, account: StoredAccount): Promise<StoredAccount | undefined> {
  return database
    .insertInto('accounts')
    .values(account)
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();
}

/** Returns `undefined` when `email` is not registered. */
export function updatePasswordHash(
  database: Database,
  email: string,
  passwordHash: string,
): Promise<StoredAccount | undefined> {
  return database
    .updateTable('accounts')
    .set({ passwordHash })
    .where('email', '=', email)
    .returningAll()
    .executeTakeFirst();
}

/** Throws `invalid_credentials` when a concurrent request has already replaced `account.passwordHash`. */
export async function replacePasswordHash(
  database: Database,
  account: StoredAccount,
  passwordHash: string,
): Promise<void> {
  await database
    .updateTable('accounts')
    .set({ passwordHash })
    .where('accountId', '=', account.accountId)
    .where('passwordHash', '=', account.passwordHash)
    .returning('accountId')
    .executeTakeFirstOrThrow(() => new ApiError('invalid_credentials', 'the password changed during the request'));
}

export async function updateMemberAccount(database: Database, uid: string, changes: ProfileChanges): Promise<void> {
  await database
    .updateTable('accounts')
    .set(changes)
    .where('accountId', '=', database.selectFrom('members').select('accountId').where('uid', '=', uid))
    .execute();
}

/**
 * Deletes `account` with its verification codes and, by cascade, its sessions. A member that still refers to it
 * violates a foreign key, so a concurrently created company cannot lose its owner.
 */
export async function deleteAccountRows(transaction: Database, { accountId, email }: StoredAccount): Promise<void> {
  await transaction.deleteFrom('verificationCodes').where('email', '=', email).execute();
  await transaction.deleteFrom('accounts').where('accountId', '=', accountId).execute();
}
