import type { logCommands } from '@logbook/domain';
import type { ContentFormatters } from '../../sync/command-content';

export const logContentFormatters: ContentFormatters<typeof logCommands> = {
  createLogEntry: ({ formalText }) => formalText,
};
