import { ApiError, type Project, type ProjectKey } from '@logbook/domain';
import type { WriteContext } from '../../database/write-context';
import { hasSignedDays } from '../log/day-signature-queries';
import { createMemberChange } from '../members/member-records';
import { clearToolProject } from '../tools/tool-queries';
import { createToolChange } from '../tools/tool-records';
import { getProject, updateProjectFields } from './project-queries';
import { createProjectChange } from './project-records';

/** `closedAt` is the time of receipt, because no other phone can know of the closure before it. */
export async function closeProject(context: WriteContext, { id }: ProjectKey): Promise<void> {
  const project = await getProject(context.database, context.caller.companyId, id);
  if (project.status === 'closed') return;

  await updateProjectFields(context.database, project, { status: 'closed', closedAt: context.receivedAt });
  context.recordChange(createProjectChange(id));
}

export async function reopenProject(context: WriteContext, { id }: ProjectKey): Promise<void> {
  const project = await getProject(context.database, context.caller.companyId, id);

  await updateProjectFields(context.database, project, { status: 'active', closedAt: null });
  context.recordChange(createProjectChange(id));
}

/** Holds every reason to refuse a deletion. The phone's `findDeletionError` states the same reasons. */
async function getDeletableProject({ database, caller }: WriteContext, id: string): Promise<Project> {
  const project = await getProject(database, caller.companyId, id);
  if (await hasSignedDays(database, project)) {
    throw new ApiError('project_has_signed_days', `project ${id} has a signed day`);
  }
  if (project.status !== 'closed') throw new ApiError('project_not_closed', `project ${id} is ${project.status}`);
  return project;
}

/** Only sets `deletedAt`, because the project's shifts stay and refer to its row. */
export async function deleteProject(context: WriteContext, { id }: ProjectKey): Promise<void> {
  const project = await getDeletableProject(context, id);

  await updateProjectFields(context.database, project, { deletedAt: context.receivedAt });
  const detachedTools = await clearToolProject(context.database, project);
  for (const tool of detachedTools) context.recordChange(createToolChange('tool', tool));

  // The project's scope sends no more events. This change of the company's scope makes every phone sync and purge it.
  context.recordChange(createMemberChange(context.caller));
}
