import { ApiError, canReadProject, type Project } from '@logbook/domain';
import type { WriteContext } from '../../database/write-context';
import { findRemovalTime, getProject } from './project-queries';

/**
 * Returns the project if the caller could add work to it at `recordedAt`. Work recorded offline before the caller
 * was removed from the project, or before the project closed, is accepted.
 */
export async function getWritableProject(
  { database, caller, recordedAt }: WriteContext,
  projectId: string,
): Promise<Project> {
  const project = await getProject(database, caller.companyId, projectId);

  if (!canReadProject(caller, project)) {
    const removedAt = await findRemovalTime(database, projectId, caller.uid);
    if (removedAt === undefined || removedAt < recordedAt) {
      throw new ApiError('forbidden', `member ${caller.uid} was not in project ${projectId} at ${recordedAt}`);
    }
  }
  if (project.closedAt !== null && project.closedAt < recordedAt) {
    throw new ApiError('project_closed', `project ${projectId} closed at ${project.closedAt}`);
  }
  return project;
}
