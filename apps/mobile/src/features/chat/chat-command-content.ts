import type { chatCommands } from '@logbook/domain';
import type { ContentFormatters } from '../../sync/command-content';

export const chatContentFormatters: ContentFormatters<typeof chatCommands> = {
  sendMessage: ({ text }) => text,
};
