import { PROJECT_DETAIL_NAMES, type projectCommands, type ProjectFields } from '@logbook/domain';
import { type ContentFormatters, joinContentParts } from '../../sync/command-content';

function formatProjectFields({ name, client, address }: Partial<ProjectFields>): string {
  return joinContentParts([name, client, address]);
}

export const projectContentFormatters: ContentFormatters<typeof projectCommands> = {
  createProject: formatProjectFields,
  updateProject: formatProjectFields,
  updateProjectDetails: (details) => PROJECT_DETAIL_NAMES.flatMap((name) => details[name] ?? []).join('\n'),
  closeProject: () => '',
  reopenProject: () => '',
  deleteProject: () => '',
};
