import { getCompanyScopeId, type Member, type MemberFields } from '@logbook/domain';
import type { MemberRuntime } from '../../sync/member-runtime';

/** Adds a worker without an account, and returns their `uid`. */
export async function createMember(runtime: MemberRuntime, fields: MemberFields): Promise<string> {
  const input = { ...fields, uid: runtime.services.createId(), companyId: runtime.companyId };
  const member: Member = { ...input, role: 'worker', active: true, hasAccount: false };
  const scopeId = getCompanyScopeId(member.companyId);
  await runtime.runAction(({ enqueueCommand }) =>
    enqueueCommand({
      name: 'createMember',
      input,
      patches: [{ type: 'member', id: member.uid, scopeId, operation: 'create', data: member }],
    }),
  );
  return member.uid;
}
