import { type accountCommands, type companyCommands, formatDuration, formatIco } from '@logbook/domain';
import type { ContentFormatters } from '../../sync/command-content';

function joinValues(values: (string | null | undefined)[]): string {
  return values.filter(Boolean).join(' · ');
}

export const companyContentFormatters: ContentFormatters<typeof accountCommands & typeof companyCommands> = {
  updateProfile: ({ displayName, language }) => joinValues([displayName, language?.toUpperCase()]),

  updateCompany({ name, ico, address, standardDayMinutes, breakMinutes, breakAfterMinutes }) {
    const durationsMin = [standardDayMinutes, breakMinutes, breakAfterMinutes].filter((value) => value !== undefined);
    return joinValues([name, ico && formatIco(ico), address, ...durationsMin.map(formatDuration)]);
  },
};
