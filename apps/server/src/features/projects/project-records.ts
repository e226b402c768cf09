import { getProjectScopeId, type RecordType } from '@logbook/domain';
import type { RecordSource } from '../../database/record-source';
import type { Change } from '../../database/write-context';
import { listProjects } from './project-queries';

export const projectRecordSource: RecordSource<'project'> = {
  minimumRole: 'worker',
  listByIds: listProjects,
  getId: (project) => project.id,
};

/** Creates the change of a record in the scope of its project. */
export function createProjectContentChange(recordType: RecordType, record: { id: string; projectId: string }): Change {
  return { scopeId: getProjectScopeId(record.projectId), recordType, recordId: record.id };
}

export function createProjectChange(projectId: string): Change {
  return createProjectContentChange('project', { id: projectId, projectId });
}
