import { absenceCommands } from '../attendance/absence-api';
import { attendanceCommands } from '../attendance/attendance-api';
import { accountCommands } from '../auth/account-api';
import { companyCommands } from '../company/company-api';
import { chatCommands } from '../chat/chat-api';
import { logCommands } from '../log/log-api';
import { materialCommands } from '../materials/material-api';
import type { Member } from '../members/member';
import { memberCommands } from '../members/member-api';
import { hasRole } from '../members/permissions';
import { photoCommands } from '../photos/photo-api';
import { projectCommands } from '../projects/project-api';
import { taskCommands } from '../tasks/task-api';
import { toolCommands } from '../tools/tool-api';
import type { InputOf } from './endpoint';

/** Every write that a phone can queue in its outbox. Outboxes store these keys, so a released key is never renamed. */
export const COMMANDS = {
  ...memberCommands,
  ...accountCommands,
  ...companyCommands,
  ...projectCommands,
  ...attendanceCommands,
  ...photoCommands,
  ...absenceCommands,
  ...taskCommands,
  ...chatCommands,
  ...logCommands,
  ...materialCommands,
  ...toolCommands,
};

export type CommandName = keyof typeof COMMANDS;

export type CommandInput<Name extends CommandName> = InputOf<(typeof COMMANDS)[Name]>;

/** The discriminated union of every command name with its input. */
export type Command = { [Name in CommandName]: { name: Name; input: CommandInput<Name> } }[CommandName];

export function listPermittedCommands(member: Pick<Member, 'role'>): CommandName[] {
  return (Object.keys(COMMANDS) as CommandName[]).filter((name) => hasRole(member, COMMANDS[name].access));
}
