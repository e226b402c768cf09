import type { attendanceCommands } from '@logbook/domain';
import type { CommandHandlers } from '../../database/command-handler';
import { addShift, checkIn, checkInMember } from './check-in';
import { checkOut, checkOutMember } from './check-out';
import { confirmShift, correctShift, discardShift, keepShift } from './resolve-shift';

export const attendanceCommandHandlers: CommandHandlers<typeof attendanceCommands> = {
  checkIn,
  checkOut,
  checkInMember,
  checkOutMember,
  addShift,
  correctShift,
  confirmShift,
  discardShift,
  keepShift,
};
