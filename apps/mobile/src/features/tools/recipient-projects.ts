import type { Project, Tool } from '@logbook/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalQuery } from '../../data/use-local-query';
import type { Database } from '../../database/tables';
import { findLatestShift } from '../attendance/shift-queries';
import { listMembers } from '../members/member-queries';
import { listProjects } from '../projects/project-queries';

/**
 * Returns the active project to which `tool` goes with member `uid`: that of their latest shift, else the tool's own
 * if it lists them, else the only one that lists them.
 */
export async function findRecipientProject(
  database: Database,
  { tool, uid, projects }: { tool: Tool; uid: string; projects: Project[] },
): Promise<Project | undefined> {
  const latestShift = await findLatestShift(database, { companyId: tool.companyId, uid });
  const activeProjects = projects.filter((project) => project.status === 'active');
  const memberProjects = activeProjects.filter((project) => project.memberUids.includes(uid));
  return (
    activeProjects.find(({ id }) => id === latestShift?.projectId) ??
    memberProjects.find(({ id }) => id === tool.projectId || memberProjects.length === 1)
  );
}

async function getProjectByUid(database: Database, tool: Tool): Promise<Map<string, Project | undefined>> {
  const projects = await listProjects(database);
  const projectByUid = new Map<string, Project | undefined>();
  for (const { uid } of await listMembers(database)) {
    projectByUid.set(uid, await findRecipientProject(database, { tool, uid, projects }));
  }
  return projectByUid;
}

export function useRecipientProjects(tool: Tool): UseQueryResult<Map<string, Project | undefined>> {
  return useLocalQuery({
    key: ['recipientProjects', tool.projectId],
    topics: ['member', 'project', 'shift'],
    read: (database) => getProjectByUid(database, tool),
  });
}
