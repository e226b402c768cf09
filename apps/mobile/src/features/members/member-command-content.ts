import { formatHourlyRate, type memberCommands } from '@logbook/domain';
import type { ContentFormatters } from '../../sync/command-content';

export const memberContentFormatters: ContentFormatters<typeof memberCommands> = {
  createMember: ({ displayName, trade }) => [displayName, trade].filter(Boolean).join(', '),
  updateMember({ displayName, trade, hourlyRate }, language) {
    const rateText = typeof hourlyRate === 'number' ? formatHourlyRate(hourlyRate, language) : null;
    return [displayName, trade, rateText].filter(Boolean).join(', ');
  },
};
