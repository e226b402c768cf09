import type { CommandInput, CommandName } from '@logbook/domain';
import type { CommandHandler } from '../../database/command-handler';
import { absenceCommandHandlers } from '../attendance/absence-commands';
import { attendanceCommandHandlers } from '../attendance/attendance-commands';
import { accountCommandHandlers } from '../auth/account-commands';
import { companyCommandHandlers } from '../company/company-commands';
import { chatCommandHandlers } from '../chat/chat-commands';
import { logCommandHandlers } from '../log/log-commands';
import { materialCommandHandlers } from '../materials/material-commands';
import { memberCommandHandlers } from '../members/member-commands';
import { photoCommandHandlers } from '../photos/photo-commands';
import { projectCommandHandlers } from '../projects/project-commands';
import { taskCommandHandlers } from '../tasks/task-commands';
import { toolCommandHandlers } from '../tools/tool-commands';

/** Each handler serves its REST route and its entries in `POST /sync/batch`. */
export const commandHandlers: { [Name in CommandName]: CommandHandler<CommandInput<Name>> } = {
  ...memberCommandHandlers,
  ...accountCommandHandlers,
  ...companyCommandHandlers,
  ...projectCommandHandlers,
  ...attendanceCommandHandlers,
  ...photoCommandHandlers,
  ...absenceCommandHandlers,
  ...taskCommandHandlers,
  ...chatCommandHandlers,
  ...logCommandHandlers,
  ...materialCommandHandlers,
  ...toolCommandHandlers,
};
