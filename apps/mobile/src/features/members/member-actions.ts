import { getCompanyScopeId, type Member, type MemberDetails, type MemberFields } from '@logbook/domain';
import type { MemberRuntime } from '../../sync/member-runtime';
import { pickChangedFields } from '../../sync/pick-changed-fields';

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

/** Sends only the differences from `original`, the version that the editor opened with. */
export async function updateMember(runtime: MemberRuntime, original: Member, details: MemberDetails): Promise<void> {
  const { companyId, uid } = original;
  const changes = pickChangedFields({ ...original, hourlyRate: original.hourlyRate ?? null }, details);
  if (Object.keys(changes).length === 0) return;

  await runtime.runAction(({ enqueueCommand }) =>
    enqueueCommand({
      name: 'updateMember',
      input: { companyId, uid, ...changes },
      patches: [{ type: 'member', id: uid, scopeId: getCompanyScopeId(companyId), operation: 'update', data: changes }],
    }),
  );
}
