import type { ProjectDetailsInput } from '@logbook/domain';
import type { WriteContext } from '../../database/write-context';
import { upsertProjectDetails } from './project-details-queries';
import { getProject } from './project-queries';
import { createProjectContentChange } from './project-records';

/** Also accepts a closed project, because the title page is often completed only for the handover. */
export async function updateProjectDetails(context: WriteContext, input: ProjectDetailsInput): Promise<void> {
  const { id, companyId } = await getProject(context.database, context.caller.companyId, input.id);
  await upsertProjectDetails(context.database, companyId, input);
  context.recordChange(createProjectContentChange('projectDetails', { id, projectId: id }));
}
