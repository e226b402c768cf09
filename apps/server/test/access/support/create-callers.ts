import { updateMemberRow } from '../../support/create-test-company';
import { addTestMember, createTestOwner, type TestSite } from './access-test';

/** Returns one token per column of the permission matrix. The owner is not `site.owner`, who arranges each request. */
export async function createCallerTokens({ server, companyId, worker }: TestSite): Promise<(string | undefined)[]> {
  const [otherOwner, deactivatedOwner, outsideWorker, manager, owner] = await Promise.all([
    createTestOwner(server),
    addTestMember(server, companyId, 'owner'),
    addTestMember(server, companyId, 'worker'),
    addTestMember(server, companyId, 'manager'),
    addTestMember(server, companyId, 'owner'),
  ]);
  await updateMemberRow(server, deactivatedOwner.uid, { active: false });

  const members = [otherOwner, deactivatedOwner, outsideWorker, worker, manager, owner];
  return [undefined, ...members.map((member) => member.session.token)];
}

/** Calls `sendRequest` as each caller in turn. The owner is last, because their request can close the company. */
export async function mapCallers<Result>(
  site: TestSite,
  sendRequest: (token: string | undefined) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const token of await createCallerTokens(site)) results.push(await sendRequest(token));
  return results;
}
