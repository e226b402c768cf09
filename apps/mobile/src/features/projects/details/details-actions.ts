import { getProjectScopeId, type ProjectDetailFields } from '@logbook/domain';
import type { MemberRuntime } from '../../../sync/member-runtime';
import { pickChangedFields } from '../../../sync/pick-changed-fields';
import type { RecordKey } from '../../../sync/rebuild-record';

export async function updateProjectDetails(
  runtime: MemberRuntime,
  id: string,
  original: ProjectDetailFields,
  fields: ProjectDetailFields,
): Promise<void> {
  const changes = pickChangedFields(original, fields);
  if (Object.keys(changes).length === 0) return;

  const key: RecordKey<'projectDetails'> = { type: 'projectDetails', id, scopeId: getProjectScopeId(id) };
  await runtime.runAction(({ enqueueCommand }) =>
    enqueueCommand({
      name: 'updateProjectDetails',
      input: { companyId: runtime.companyId, id, ...changes },
      // The `create` patch has no effect when the project already has details.
      patches: [
        { ...key, operation: 'create', data: { id, ...fields } },
        { ...key, operation: 'update', data: changes },
      ],
    }),
  );
}
