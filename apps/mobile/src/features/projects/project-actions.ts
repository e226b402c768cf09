import { getProjectScopeId, type Project, type ProjectFields } from '@logbook/domain';
import { toggleId } from '../../data/toggle-id';
import type { MemberRuntime } from '../../sync/member-runtime';
import { pickChangedFields } from '../../sync/pick-changed-fields';

export interface ProjectValues extends ProjectFields {
  memberUids: string[];
}

/** Returns the id of the new project. */
export async function createProject(runtime: MemberRuntime, values: ProjectValues): Promise<string> {
  const input = { ...values, id: runtime.services.createId(), companyId: runtime.companyId };
  const project: Project = { ...input, status: 'active', closedAt: null };

  await runtime.runAction(({ enqueueCommand }) =>
    enqueueCommand({
      name: 'createProject',
      input,
      patches: [
        { type: 'project', id: project.id, scopeId: getProjectScopeId(project.id), operation: 'create', data: project },
      ],
    }),
  );
  return project.id;
}

/** Sends only the differences from `original`, the version that the editor opened with. */
export async function updateProject(
  runtime: MemberRuntime,
  original: Project,
  { memberUids, ...fields }: ProjectValues,
): Promise<void> {
  const { id, companyId } = original;
  const changedFields = pickChangedFields(original, fields);
  const addedMemberUids = memberUids.filter((uid) => !original.memberUids.includes(uid));
  const removedMemberUids = original.memberUids.filter((uid) => !memberUids.includes(uid));
  const hasCrewChanged = addedMemberUids.length + removedMemberUids.length > 0;
  const data: Partial<Project> = hasCrewChanged ? { ...changedFields, memberUids } : changedFields;
  if (Object.keys(data).length === 0) return;

  await runtime.runAction(({ enqueueCommand }) =>
    enqueueCommand({
      name: 'updateProject',
      input: { id, companyId, ...changedFields, addedMemberUids, removedMemberUids },
      patches: [{ type: 'project', id, scopeId: getProjectScopeId(id), operation: 'update', data }],
    }),
  );
}

/** Adds member `uid` to `project`, or removes them when it lists them. */
export function toggleProjectMember(runtime: MemberRuntime, project: Project, uid: string): Promise<void> {
  return updateProject(runtime, project, { ...project, memberUids: toggleId(project.memberUids, uid) });
}
