import { ApiError, canReadProject } from '@logbook/domain';
import type { Database } from '../../database/tables';
import type { Caller } from '../../database/write-context';
import { listProjects } from '../projects/project-queries';

/** Throws `forbidden` also for an unknown project, so that a phone keeps the uploads of a project created offline. */
export async function assertProjectAccess(database: Database, caller: Caller, projectId: string): Promise<void> {
  const [project] = await listProjects(database, caller.companyId, [projectId]);
  if (!project || !canReadProject(caller, project)) {
    throw new ApiError('forbidden', `project ${projectId} is not readable by member ${caller.uid}`);
  }
}
