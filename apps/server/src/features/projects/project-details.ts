import { PROJECT_DETAIL_NAMES, type ProjectDetails, type ProjectDetailsInput } from '@logbook/domain';
import { matchAny } from '../../database/match-any';
import type { RecordSource } from '../../database/record-source';
import type { Database } from '../../database/tables';
import type { WriteContext } from '../../database/write-context';
import { getProject } from './project-queries';
import { createProjectContentChange } from './project-records';

export function listProjectDetails(database: Database, companyId: string, ids: string[]): Promise<ProjectDetails[]> {
  return database
    .selectFrom('projectDetails')
    .select(['id', ...PROJECT_DETAIL_NAMES])
    .where('companyId', '=', companyId)
    .where('id', '=', matchAny(ids))
    .execute();
}

export const projectDetailsRecordSource: RecordSource<'projectDetails'> = {
  minimumRole: 'manager',
  listByIds: listProjectDetails,
  getId: (details) => details.id,
};

/** Also accepts a closed project, because the title page is often completed only for the handover. */
export async function updateProjectDetails(context: WriteContext, input: ProjectDetailsInput): Promise<void> {
  const { id, companyId } = await getProject(context.database, context.caller.companyId, input.id);
  const row = { ...input, companyId };
  await context.database
    .insertInto('projectDetails')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
  context.recordChange(createProjectContentChange('projectDetails', { id, projectId: id }));
}
