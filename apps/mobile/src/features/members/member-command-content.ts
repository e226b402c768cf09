import { formatHourlyRate, type memberCommands } from '@logbook/domain';
import { type ContentFormatters, joinContentParts } from '../../sync/command-content';

export const memberContentFormatters: ContentFormatters<typeof memberCommands> = {
  createMember: ({ displayName, trade }) => joinContentParts([displayName, trade]),
  updateMember({ displayName, trade, hourlyRate }, language) {
    const rateText = typeof hourlyRate === 'number' ? formatHourlyRate(hourlyRate, language) : null;
    return joinContentParts([displayName, trade, rateText]);
  },
};
