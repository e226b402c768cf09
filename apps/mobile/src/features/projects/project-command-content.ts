import type { projectCommands, ProjectFields } from '@logbook/domain';
import type { ContentFormatters } from '../../sync/command-content';

function formatProjectFields({ name, client, address }: Partial<ProjectFields>): string {
  return [name, client, address].filter(Boolean).join(', ');
}

export const projectContentFormatters: ContentFormatters<typeof projectCommands> = {
  createProject: formatProjectFields,
  updateProject: formatProjectFields,
  closeProject: () => '',
  reopenProject: () => '',
  deleteProject: () => '',
};
