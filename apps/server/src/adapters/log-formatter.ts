import type { FormattedLog } from '@logbook/domain';

export interface LogFormatter {
  formatTranscript(transcript: string): Promise<FormattedLog>;
}
