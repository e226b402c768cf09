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
