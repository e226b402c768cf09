import { type attendanceCommands, formatTime } from '@logbook/domain';
import type { ContentFormatters } from '../../sync/command-content';

export const attendanceContentFormatters: ContentFormatters<typeof attendanceCommands> = {
  checkIn: ({ inAt }) => formatTime(inAt),
  checkOut: ({ outAt }) => formatTime(outAt),
};
