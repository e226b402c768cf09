import type { companyCommands } from '@logbook/domain';
import type { CommandHandlers } from '../../database/command-handler';
import type { WriteContext } from '../../database/write-context';
import { deactivateAllMembers } from '../members/membership-queries';
import { type CompanyRowChanges, updateCompanyFields } from './company-queries';
import { createCompanyChange } from './company-records';

/** Applies `changes` to the caller's company and records the change. */
export async function changeCompany(context: WriteContext, changes: CompanyRowChanges): Promise<void> {
  if (Object.keys(changes).length === 0) return;
  await updateCompanyFields(context.database, context.caller.companyId, changes);
  context.recordChange(createCompanyChange(context.caller.companyId));
}

/** The company's change makes every server process close the sockets of the deactivated members. */
export async function closeCompany(context: WriteContext): Promise<void> {
  await deactivateAllMembers(context.database, context.caller.companyId);
  await changeCompany(context, { closedAt: context.receivedAt });
}

export const companyCommandHandlers: CommandHandlers<typeof companyCommands> = {
  updateCompany: (context, { companyId, ...changes }) => changeCompany(context, changes),
};
