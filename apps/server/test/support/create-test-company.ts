import { randomUUID } from 'node:crypto';
import type { Member, Membership, Role, Session } from '@logbook/domain';
import { getCompany } from '../../src/features/company/company-queries';
import { type ApiClient, getBody } from './api-client';
import { createTestAccount, type TestAccount } from './create-test-account';
import type { TestServer } from './start-test-server';

export type TestMember = ApiClient & Membership & { session: Session & { membership: Membership } };

export interface TestCompany extends Record<Role, TestMember> {
  companyId: string;
  inviteCode: string;
}

export function attachMembership(account: TestAccount, membership: Membership): TestMember {
  return { ...account, ...membership, session: { ...account.session, membership } };
}

/** Sets `fields` without the API's checks. It writes no change, so phones are not notified. */
export async function updateMemberRow(
  server: TestServer,
  uid: string,
  fields: Partial<Pick<Member, 'role' | 'active' | 'hourlyRate' | 'trade' | 'displayName'>>,
): Promise<void> {
  await server.database.updateTable('members').set(fields).where('uid', '=', uid).execute();
}

async function joinTestCompany(server: TestServer, inviteCode: string, displayName: string): Promise<TestMember> {
  const account = await createTestAccount(server, displayName);
  return attachMembership(account, await getBody(account.joinCompany({ inviteCode, uid: randomUUID() })));
}

/** Creates a company without projects, with one signed-in member of each role. */
export async function createTestCompany(server: TestServer, name = 'Stavby Kováč s.r.o.'): Promise<TestCompany> {
  const account = await createTestAccount(server, 'Martin Kováč');
  const membership = await getBody(account.createCompany({ id: randomUUID(), name, ownerUid: randomUUID() }));
  const { id: companyId, inviteCode } = await getCompany(server.database, membership.companyId);

  const manager = await joinTestCompany(server, inviteCode, 'Peter Hudák');
  await updateMemberRow(server, manager.uid, { role: 'manager' });
  const worker = await joinTestCompany(server, inviteCode, 'Jozef Baláž');
  return { companyId, inviteCode, owner: attachMembership(account, membership), manager, worker };
}
