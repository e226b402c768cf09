import type { CommandInput, CommandName, COMMANDS, Language } from '@logbook/domain';
import type { ContentContext, ContentFormatters } from '../../sync/command-content';
import { attendanceContentFormatters } from '../attendance/attendance-command-content';
import { companyContentFormatters } from '../company/company-command-content';
import { chatContentFormatters } from '../chat/chat-command-content';
import { logContentFormatters } from '../log/log-command-content';
import { materialContentFormatters } from '../materials/material-command-content';
import { memberContentFormatters } from '../members/member-command-content';
import { photoContentFormatters } from '../photos/photo-command-content';
import { projectContentFormatters } from '../projects/project-command-content';
import { taskContentFormatters } from '../tasks/task-command-content';
import { toolContentFormatters } from '../tools/tool-command-content';

const CONTENT_FORMATTERS: ContentFormatters<typeof COMMANDS> = {
  ...memberContentFormatters,
  ...companyContentFormatters,
  ...projectContentFormatters,
  ...attendanceContentFormatters,
  ...photoContentFormatters,
  ...taskContentFormatters,
  ...chatContentFormatters,
  ...logContentFormatters,
  ...materialContentFormatters,
  ...toolContentFormatters,
};

export function formatCommandContent<Name extends CommandName>(
  command: { name: Name; input: CommandInput<Name> },
  language: Language,
  context: ContentContext,
): string {
  return CONTENT_FORMATTERS[command.name](command.input, language, context);
}
