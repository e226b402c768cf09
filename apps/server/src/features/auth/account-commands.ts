import type { accountCommands, ProfileChanges } from '@logbook/domain';
import type { CommandHandlers } from '../../database/command-handler';
import type { WriteContext } from '../../database/write-context';
import { createMemberChange } from '../members/member-records';
import { updateMemberFields } from '../members/membership-queries';
import { updateMemberAccount } from './account-queries';

async function updateProfile(context: WriteContext, changes: ProfileChanges): Promise<void> {
  const { database, caller } = context;
  await updateMemberAccount(database, caller.uid, changes);
  if (changes.displayName === undefined) return;

  await updateMemberFields(database, caller, { displayName: changes.displayName });
  context.recordChange(createMemberChange(caller));
}

export const accountCommandHandlers: CommandHandlers<typeof accountCommands> = { updateProfile };
