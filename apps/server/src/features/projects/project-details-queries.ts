import { PROJECT_DETAIL_NAMES, type ProjectDetails, type ProjectDetailsInput } from '@logbook/domain';
import { matchAny } from '../../database/match-any';
import type { Database } from '../../database/tables';

export function listProjectDetails(database: Database, companyId: string, ids: string[]): Promise<ProjectDetails[]> {
  return database
    .selectFrom('projectDetails')
    .select(['id', ...PROJECT_DETAIL_NAMES])
    .where('companyId', '=', companyId)
    .where('id', '=', matchAny(ids))
    .execute();
}

export async function upsertProjectDetails(
  database: Database,
  companyId: string,
  input: ProjectDetailsInput,
): Promise<void> {
  const row = { ...input, companyId };
  await database
    .insertInto('projectDetails')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
}
