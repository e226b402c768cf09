import type { CodePurpose, Instant } from '@logbook/domain';
import type { Database } from '../../database/tables';

export interface CodeKey {
  email: string;
  purpose: CodePurpose;
}

export interface HashedCode extends CodeKey {
  codeHash: string;
}

const MAX_ATTEMPT_COUNT = 5;

/** Replaces the earlier code of the same address and purpose. */
export async function upsertCode(database: Database, code: HashedCode & { expiresAt: Instant }): Promise<void> {
  const row = { ...code, attemptCount: 0 };
  await database
    .insertInto('verificationCodes')
    .values(row)
    .onConflict((conflict) => conflict.columns(['email', 'purpose']).doUpdateSet(row))
    .execute();
}

/** Uses one attempt of the code. Returns `undefined` when it is absent, expired or out of attempts. */
export function claimCodeAttempt(database: Database, key: CodeKey, now: Instant): Promise<HashedCode | undefined> {
  return database
    .updateTable('verificationCodes')
    .set((builder) => ({ attemptCount: builder('attemptCount', '+', 1) }))
    .where('email', '=', key.email)
    .where('purpose', '=', key.purpose)
    .where('attemptCount', '<', MAX_ATTEMPT_COUNT)
    .where('expiresAt', '>', now)
    .returning(['email', 'purpose', 'codeHash'])
    .executeTakeFirst();
}

/** Returns whether `code` still existed. */
export async function deleteCode(database: Database, code: HashedCode): Promise<boolean> {
  const result = await database
    .deleteFrom('verificationCodes')
    .where((builder) => builder.and(code))
    .executeTakeFirst();
  return result.numDeletedRows > 0;
}

export async function deleteExpiredCodes(database: Database, now: Instant): Promise<void> {
  await database.deleteFrom('verificationCodes').where('expiresAt', '<=', now).execute();
}
