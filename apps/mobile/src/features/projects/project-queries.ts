import { ApiError, compareText, type Project } from '@logbook/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalQuery } from '../../data/use-local-query';
import { useRecord } from '../../data/use-record';
import { findRecord, listRecords, type Local } from '../../database/record-queries';
import type { Database } from '../../database/tables';

export async function listProjects(database: Database): Promise<Local<Project>[]> {
  const projects = await listRecords(database, 'project');
  return projects.sort((left, right) => compareText(left.name, right.name));
}

export async function getProject(database: Database, projectId: string): Promise<Project> {
  const project = await findRecord(database, 'project', projectId);
  if (!project) throw new ApiError('forbidden', `project ${projectId} is not in the member's database`);
  return project;
}

export function useProjects(): UseQueryResult<Local<Project>[]> {
  return useLocalQuery({ key: ['projects'], topics: ['project'], read: listProjects });
}

/** The data is `null` when the member has no access to the project. */
export function useProject(projectId: string): UseQueryResult<Local<Project> | null> {
  return useRecord('project', projectId);
}
