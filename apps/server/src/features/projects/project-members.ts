import { ApiError } from '@logbook/domain';
import { matchAny } from '../../database/match-any';
import type { WriteContext } from '../../database/write-context';
import { assertNoForeignIds } from '../../errors/assert-no-foreign-ids';
import { listMembers } from '../members/member-queries';
import { createMemberChange } from '../members/member-records';

export async function addProjectMembers(
  { database, caller }: WriteContext,
  projectId: string,
  uids: string[],
): Promise<void> {
  if (uids.length === 0) return;

  const { companyId } = caller;
  const members = await listMembers(database, companyId, uids);
  const unknownUid = uids.find((uid) => !members.some((member) => member.uid === uid));
  if (unknownUid) throw new ApiError('not_found', `member ${unknownUid} does not exist`);

  await database
    .insertInto('projectMembers')
    .values(uids.map((uid) => ({ companyId, projectId, uid })))
    .onConflict((conflict) => conflict.columns(['projectId', 'uid']).doUpdateSet({ removedAt: null }))
    .execute();
}

/** Keeps each row with its `removedAt`, which decides whether work recorded offline is still accepted. */
export async function removeProjectMembers(context: WriteContext, projectId: string, uids: string[]): Promise<void> {
  if (uids.length === 0) return;

  await assertNoForeignIds(context, 'members', uids);
  const removedMembers = await context.database
    .updateTable('projectMembers')
    .set({ removedAt: context.receivedAt })
    .where('companyId', '=', context.caller.companyId)
    .where('projectId', '=', projectId)
    .where('uid', '=', matchAny(uids))
    .where('removedAt', 'is', null)
    .returning(['companyId', 'uid'])
    .execute();

  // A removed worker gets no event of the project's scope. This change makes their phone sync and purge the project.
  for (const member of removedMembers) context.recordChange(createMemberChange(member));
}
