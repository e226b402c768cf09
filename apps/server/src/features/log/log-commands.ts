import type { logCommands } from '@logbook/domain';
import type { CommandHandlers } from '../../database/command-handler';
import { prepareLogEntry } from './create-log-entry';

export const logCommandHandlers: CommandHandlers<typeof logCommands> = {
  createLogEntry: { prepare: prepareLogEntry },
};
