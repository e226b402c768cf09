import { randomUUID } from 'node:crypto';
import type { Role } from '@logbook/domain';
import { test as baseTest } from 'vitest';
import { insertMember } from '../../../src/features/members/member-queries';
import { getBody } from '../../support/api-client';
import { createTestAccount } from '../../support/create-test-account';
import { attachMembership, type TestMember } from '../../support/create-test-company';
import { FakeClock } from '../../support/fake-clock';
import { startTestServer, type TestServer } from '../../support/start-test-server';
import { createTestProject } from '../../support/test-records';

/** A company with one project, which lists `worker`. */
export interface TestSite {
  server: TestServer;
  companyId: string;
  projectId: string;
  owner: TestMember;
  worker: TestMember;
}

export async function addTestMember(server: TestServer, companyId: string, role: Role): Promise<TestMember> {
  const account = await createTestAccount(server);
  const { accountId, displayName } = account.session.account;
  const membership = { companyId, uid: randomUUID() };
  await insertMember(server.database, { ...membership, accountId, displayName, role });
  return attachMembership(account, membership);
}

export async function createTestOwner(server: TestServer): Promise<TestMember> {
  const account = await createTestAccount(server);
  const input = { id: randomUUID(), name: 'Stavby Kováč s.r.o.', ownerUid: randomUUID() };
  return attachMembership(account, await getBody(account.createCompany(input)));
}

async function createTestSite(server: TestServer): Promise<TestSite> {
  const owner = await createTestOwner(server);
  const worker = await addTestMember(server, owner.companyId, 'worker');
  const projectId = await createTestProject(owner, { memberUids: [worker.uid] });
  return { server, companyId: owner.companyId, projectId, owner, worker };
}

/** A `test` with one server per file and new companies per test, for files that have a test for every route. */
export const test = baseTest
  .extend('clock', { scope: 'file' }, () => new FakeClock())
  .extend('server', { scope: 'file' }, async ({ clock }, { onCleanup }) => {
    const server = await startTestServer({ clock });
    onCleanup(() => server.close());
    return server;
  })
  // For tests whose requests are all refused.
  .extend('sharedSite', { scope: 'file' }, ({ server }) => createTestSite(server))
  .extend('site', ({ server }) => createTestSite(server))
  .extend('otherSite', ({ server }) => createTestSite(server));
