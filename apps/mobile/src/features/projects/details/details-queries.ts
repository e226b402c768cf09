import { getProjectDetailFields, type ProjectDetailFields } from '@logbook/domain';
import { findRecord } from '../../../database/record-queries';
import type { Database } from '../../../database/tables';

export async function getProjectDetails(database: Database, projectId: string): Promise<ProjectDetailFields> {
  return getProjectDetailFields(await findRecord(database, 'projectDetails', projectId));
}
