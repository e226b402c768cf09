import type { attendanceCommands } from '@logbook/domain';
import type { CommandHandlers } from '../../database/command-handler';
import { checkIn } from './check-in';
import { checkOut } from './check-out';

export const attendanceCommandHandlers: CommandHandlers<typeof attendanceCommands> = { checkIn, checkOut };
