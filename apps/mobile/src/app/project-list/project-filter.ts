import { matchesQuery, type Project } from '@logbook/domain';

export interface ProjectFilter {
  query: string;
  status: Project['status'];
}

export function listMatchingProjects<Item extends Project>(projects: Item[], { query, status }: ProjectFilter): Item[] {
  return projects.filter(
    (project) => project.status === status && matchesQuery(query, [project.name, project.client, project.address]),
  );
}
