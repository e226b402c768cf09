import type { accountCommands, ProfileChanges } from '@logbook/domain';
import type { CommandHandlers } from '../../database/command-handler';
import type { WriteContext } from '../../database/write-context';
import { changeMember } from '../members/member-commands';
import { updateMemberAccount } from './account-queries';

async function updateProfile(context: WriteContext, changes: ProfileChanges): Promise<void> {
  const { uid } = context.caller;
  await updateMemberAccount(context.database, uid, changes);
  if (changes.displayName !== undefined) await changeMember(context, uid, { displayName: changes.displayName });
}

export const accountCommandHandlers: CommandHandlers<typeof accountCommands> = { updateProfile };
