import type { memberCommands, MemberInput } from '@logbook/domain';
import type { CommandHandlers } from '../../database/command-handler';
import type { WriteContext } from '../../database/write-context';
import { insertMember } from './member-queries';
import { createMemberChange } from './member-records';

async function createMember({ database, caller, recordChange }: WriteContext, input: MemberInput): Promise<void> {
  const member = { ...input, companyId: caller.companyId };
  await insertMember(database, { ...member, role: 'worker', accountId: null });
  recordChange(createMemberChange(member));
}

export const memberCommandHandlers: CommandHandlers<typeof memberCommands> = { createMember };
