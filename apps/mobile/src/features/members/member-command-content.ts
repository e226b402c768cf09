import type { memberCommands } from '@logbook/domain';
import type { ContentFormatters } from '../../sync/command-content';

export const memberContentFormatters: ContentFormatters<typeof memberCommands> = {
  createMember: ({ displayName, trade }) => [displayName, trade].filter(Boolean).join(', '),
};
