import { randomUUID } from 'node:crypto';
import type { Member, Membership } from '@logbook/domain';
import { type ApiClient, getBody } from './api-client';
import type { TestCompany, TestMember } from './create-test-company';
import { pullEntities } from './pull-records';
import type { TestServer } from './start-test-server';

export function getMemberKey({ companyId, uid }: Membership): Membership {
  return { companyId, uid };
}

export async function pullMember(client: ApiClient, uid: string): Promise<Member | undefined> {
  return (await pullEntities(client, 'member')).find((member) => member.uid === uid);
}

/** Turns `member` into a member without an account, who keeps their history. */
export async function detachAccountRow(server: TestServer, { uid }: Membership): Promise<void> {
  await server.database.updateTable('members').set({ accountId: null }).where('uid', '=', uid).execute();
}

/** Deactivates `member`, lets their account join `newCompany`, and returns its new membership. */
export async function moveToCompany(
  owner: TestMember,
  member: TestMember,
  newCompany: TestCompany,
): Promise<Membership> {
  await getBody(owner.deactivateMember(getMemberKey(member)));
  return getBody(member.joinCompany({ inviteCode: newCompany.inviteCode, uid: randomUUID() }));
}
