import { ApiError, type Member, type Membership } from '@logbook/domain';
import { type Insertable, sql } from 'kysely';
import { matchAny } from '../../database/match-any';
import type { Database, Tables } from '../../database/tables';

/** Returns the members of `companyId`, inactive ones included; with `uids`, only those. */
export function listMembers(database: Database, companyId: string, uids?: string[]): Promise<Member[]> {
  const query = database
    .selectFrom('members')
    .select(['uid', 'companyId', 'displayName', 'role', 'trade', 'hourlyRate', 'active'])
    .select(sql<boolean>`account_id is not null`.as('hasAccount'))
    .select(sql<string | null>`case when account_id is null then invite_code end`.as('inviteCode'))
    .where('companyId', '=', companyId);
  return (uids ? query.where('uid', '=', matchAny(uids)) : query).execute();
}

/** Throws `not_found` also for a member of another company. */
export async function getMember(database: Database, companyId: string, uid: string): Promise<Member> {
  const [member] = await listMembers(database, companyId, [uid]);
  if (!member) throw new ApiError('not_found', `member ${uid} does not exist`);
  return member;
}

export function findMembership(database: Database, accountId: string): Promise<Membership | undefined> {
  return database
    .selectFrom('members')
    .select(['companyId', 'uid'])
    .where('accountId', '=', accountId)
    .where('active', '=', true)
    .executeTakeFirst();
}

/** Throws `already_member` when `member.accountId` has an active membership. */
export async function insertMember(database: Database, member: Insertable<Tables['members']>): Promise<void> {
  await database
    .insertInto('members')
    .values(member)
    .onConflict((conflict) =>
      conflict
        .column('accountId')
        .where(sql<boolean>`active`)
        .doNothing(),
    )
    .returning('uid')
    .executeTakeFirstOrThrow(
      () => new ApiError('already_member', 'the account is an active member of another company'),
    );
}
