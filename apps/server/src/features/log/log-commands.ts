import { convertToEntryInput, type logCommands } from '@logbook/domain';
import type { CommandHandlers } from '../../database/command-handler';
import { appendRevision } from './append-revision';
import { prepareLogEntry } from './create-log-entry';
import { signDay } from './sign-day';

export const logCommandHandlers: CommandHandlers<typeof logCommands> = {
  createLogEntry: { prepare: prepareLogEntry },
  updateLogEntry: (context, { formalText, materials, machines, weather, ...key }) =>
    appendRevision(context, key, { formalText, materials, machines, weather }),
  deleteLogEntry: (context, key) => appendRevision(context, key, null),
  createVisitorEntry: { prepare: (preparation, input) => prepareLogEntry(preparation, convertToEntryInput(input)) },
  signDay,
};
