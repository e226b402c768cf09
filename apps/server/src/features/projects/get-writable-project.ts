import { ApiError, canReadProject, type Project } from '@logbook/domain';
import type { WriteContext } from '../../database/write-context';
import { findRemovalTime, getProject, getProjectIncludingDeleted } from './project-queries';

/**
 * Throws unless the caller could add work to `project` at `recordedAt`. Work recorded offline before the caller
 * was removed from the project, or before the project closed, is accepted.
 */
async function assertProjectWritable({ database, caller, recordedAt }: WriteContext, project: Project): Promise<void> {
  const projectId = project.id;

  if (!canReadProject(caller, project)) {
    const removedAt = await findRemovalTime(database, projectId, caller.uid);
    if (removedAt === undefined || removedAt < recordedAt) {
      throw new ApiError('forbidden', `member ${caller.uid} was not in project ${projectId} at ${recordedAt}`);
    }
  }
  if (project.closedAt !== null && project.closedAt < recordedAt) {
    throw new ApiError('project_closed', `project ${projectId} closed at ${project.closedAt}`);
  }
}

/** Returns the project if it is not deleted and the caller could add work to it at `context.recordedAt`. */
export async function getWritableProject(context: WriteContext, projectId: string): Promise<Project> {
  const project = await getProject(context.database, context.caller.companyId, projectId);
  await assertProjectWritable(context, project);
  return project;
}

/** Like `getWritableProject`, but also returns a deleted project, because a shift recorded offline must be paid. */
export async function getProjectForNewShift(context: WriteContext, projectId: string): Promise<Project> {
  const project = await getProjectIncludingDeleted(context.database, context.caller.companyId, projectId);
  await assertProjectWritable(context, project);
  return project;
}
