import type { memberCommands, MemberInput } from '@logbook/domain';
import type { CommandHandlers } from '../../database/command-handler';
import type { WriteContext } from '../../database/write-context';
import { insertMember } from './member-queries';
import { createMemberChange } from './member-records';
import { type MemberRowChanges, updateMemberFields } from './membership-queries';

async function createMember({ database, caller, recordChange }: WriteContext, input: MemberInput): Promise<void> {
  const member = { ...input, companyId: caller.companyId };
  await insertMember(database, { ...member, role: 'worker', accountId: null });
  recordChange(createMemberChange(member));
}

/** Applies `changes` to member `uid` of the caller's company and records the change. */
export async function changeMember(context: WriteContext, uid: string, changes: MemberRowChanges): Promise<void> {
  if (Object.keys(changes).length === 0) return;
  const membership = { companyId: context.caller.companyId, uid };
  await updateMemberFields(context.database, membership, changes);
  context.recordChange(createMemberChange(membership));
}

export const memberCommandHandlers: CommandHandlers<typeof memberCommands> = {
  createMember,
  updateMember: (context, { companyId, uid, ...changes }) => changeMember(context, uid, changes),
};
