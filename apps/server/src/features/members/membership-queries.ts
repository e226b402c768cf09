import { addMinutes, ApiError, type Instant, type Membership } from '@logbook/domain';
import type { Updateable } from 'kysely';
import pg from 'pg';
import type { Database, Tables } from '../../database/tables';

export type MemberRowChanges = Updateable<Tables['members']>;

const LAST_SYNC_RESOLUTION_MIN = 1;

/** Returns whether `error` is the refusal of a second active member for one account. */
export function isSecondMembershipError(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.constraint === 'members_one_active_per_account';
}

/** Returns the active membership of `accountId` first, and then its past ones. */
export function listMemberships(database: Database, accountId: string): Promise<Membership[]> {
  return database
    .selectFrom('members')
    .select(['companyId', 'uid'])
    .where('accountId', '=', accountId)
    .orderBy('active', 'desc')
    .execute();
}

/** Returns the member of a personal `inviteCode` that is unredeemed, or that `accountId` has redeemed. */
export function findInvitedMember(
  database: Database,
  inviteCode: string,
  accountId: string,
): Promise<Membership | undefined> {
  return database
    .selectFrom('members')
    .select(['companyId', 'uid'])
    .where('inviteCode', '=', inviteCode)
    .where('active', '=', true)
    .where((builder) => builder('accountId', 'is', null).or('accountId', '=', accountId))
    .executeTakeFirst();
}

/** Throws `already_member` when `accountId` has an active membership. */
export async function attachAccount(database: Database, uid: string, accountId: string): Promise<void> {
  try {
    await database.updateTable('members').set({ accountId }).where('uid', '=', uid).execute();
  } catch (error) {
    if (!isSecondMembershipError(error)) throw error;
    throw new ApiError('already_member', 'the account is an active member of another company');
  }
}

/** Throws `not_found` when the company has no such member. */
export async function updateMemberFields(
  database: Database,
  { companyId, uid }: Membership,
  changes: MemberRowChanges,
): Promise<void> {
  await database
    .updateTable('members')
    .set(changes)
    .where((builder) => builder.and({ companyId, uid }))
    .returning('uid')
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `member ${uid} does not exist`));
}

export async function deactivateAllMembers(database: Database, companyId: string): Promise<void> {
  await database.updateTable('members').set({ active: false }).where('companyId', '=', companyId).execute();
}

export function getLastSync(
  database: Database,
  { companyId, uid }: Membership,
): Promise<{ lastSyncedAt: Instant | null }> {
  return database
    .selectFrom('members')
    .select('lastSyncedAt')
    .where((builder) => builder.and({ companyId, uid }))
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `member ${uid} does not exist`));
}

/** Writes at most once a minute. It takes no company lock and records no change, so it notifies no phone. */
export async function updateLastSyncedAt(database: Database, uid: string, now: Instant): Promise<void> {
  const threshold = addMinutes(now, -LAST_SYNC_RESOLUTION_MIN);
  await database
    .updateTable('members')
    .set({ lastSyncedAt: now })
    .where('uid', '=', uid)
    .where((builder) => builder('lastSyncedAt', 'is', null).or('lastSyncedAt', '<=', threshold))
    .execute();
}
