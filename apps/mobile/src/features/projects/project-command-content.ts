import { PROJECT_DETAIL_NAMES, type projectCommands, type ProjectFields } from '@logbook/domain';
import type { ContentFormatters } from '../../sync/command-content';

function formatProjectFields({ name, client, address }: Partial<ProjectFields>): string {
  return [name, client, address].filter(Boolean).join(', ');
}

export const projectContentFormatters: ContentFormatters<typeof projectCommands> = {
  createProject: formatProjectFields,
  updateProject: formatProjectFields,
  updateProjectDetails: (details) => PROJECT_DETAIL_NAMES.flatMap((name) => details[name] ?? []).join('\n'),
  closeProject: () => '',
  reopenProject: () => '',
  deleteProject: () => '',
};
