import { type accountCommands, type companyCommands, formatDuration, formatIco } from '@logbook/domain';
import { type ContentFormatters, joinContentParts } from '../../sync/command-content';

export const companyContentFormatters: ContentFormatters<typeof accountCommands & typeof companyCommands> = {
  updateProfile: ({ displayName, language }) => joinContentParts([displayName, language?.toUpperCase()]),

  updateCompany({ name, ico, address, standardDayMinutes, breakMinutes, breakAfterMinutes }) {
    const durationsMin = [standardDayMinutes, breakMinutes, breakAfterMinutes].filter((value) => value !== undefined);
    return joinContentParts([name, ico && formatIco(ico), address, ...durationsMin.map(formatDuration)]);
  },
};
