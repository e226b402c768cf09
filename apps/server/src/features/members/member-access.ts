import { ApiError, isLastOwner, type Member, type Membership, type RoleChangeInput } from '@logbook/domain';
import type { Database } from '../../database/tables';
import type { WriteContext } from '../../database/write-context';
import { changeMember } from './member-commands';
import { getMember, listMembers } from './member-queries';
import { isSecondMembershipError } from './membership-queries';

/** Throws `last_owner` when `isLastOwner` holds for `uid`. `database` must hold the company lock. */
export async function assertNotLastOwner(database: Database, { companyId, uid }: Membership): Promise<void> {
  if (isLastOwner(await listMembers(database, companyId), uid)) {
    throw new ApiError('last_owner', `member ${uid} is the only active owner with an account`);
  }
}

async function assertActiveMember(
  database: Database,
  { companyId, uid }: Membership,
  expected: Pick<Member, 'hasAccount'>,
): Promise<void> {
  const member = await getMember(database, companyId, uid);
  if (!member.active || member.hasAccount !== expected.hasAccount) {
    throw new ApiError(
      'member_state_changed',
      `expected member ${uid} to be active with hasAccount ${expected.hasAccount}`,
    );
  }
}

export async function changeMemberRole(context: WriteContext, input: RoleChangeInput): Promise<void> {
  if (input.role !== 'owner') await assertNotLastOwner(context.database, input);
  await changeMember(context, input.uid, { role: input.role });
}

export async function transferOwnership(context: WriteContext, successor: Membership): Promise<void> {
  if (successor.uid === context.caller.uid) throw new ApiError('invalid_input', '"uid" must not be the caller');
  await assertActiveMember(context.database, successor, { hasAccount: true });
  await changeMember(context, successor.uid, { role: 'owner' });
  await changeMember(context, context.caller.uid, { role: 'manager' });
}

export async function deactivateMember(context: WriteContext, membership: Membership): Promise<void> {
  await assertNotLastOwner(context.database, membership);
  await changeMember(context, membership.uid, { active: false, inviteCode: null });
}

export async function reactivateMember(context: WriteContext, { uid }: Membership): Promise<void> {
  try {
    await changeMember(context, uid, { active: true });
  } catch (error) {
    if (!isSecondMembershipError(error)) throw error;
    throw new ApiError('member_joined_elsewhere', `the account of member ${uid} has another active membership`);
  }
}

export async function setPersonalInviteCode(
  context: WriteContext,
  membership: Membership,
  inviteCode: string,
): Promise<void> {
  await assertActiveMember(context.database, membership, { hasAccount: false });
  await changeMember(context, membership.uid, { inviteCode });
}
