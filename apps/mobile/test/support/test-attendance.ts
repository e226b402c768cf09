import { randomUUID } from 'node:crypto';
import {
  type Absence,
  calculateShiftHours,
  type Day,
  DEFAULT_WORK_RULES,
  type Instant,
  type Shift,
} from '@logbook/domain';
import { buildShift, MEMBERSHIP, TODAY } from './test-entities';

export const YESTERDAY = '2027-01-07';

/** Returns the instant of a Bratislava winter `time` such as `07:00`. */
export function getInstant(time: string, day: Day = TODAY): Instant {
  return new Date(`${day}T${time}+01:00`).toISOString();
}

/** The default is the signed-in member's shift from 7:00 to 16:30 on `day`. */
export function buildClosedShift(day: Day, overrides: Partial<Shift> = {}): Shift {
  const times = { inAt: getInstant('07:00', day), outAt: getInstant('16:30', day) };
  return buildShift({ ...times, ...calculateShiftHours(times, DEFAULT_WORK_RULES), status: 'closed', ...overrides });
}

/** The default is the signed-in member's leave today. */
export function buildAbsence(overrides: Partial<Absence> = {}): Absence {
  const { uid } = MEMBERSHIP;
  return { id: randomUUID(), uid, kind: 'leave', from: TODAY, to: TODAY, note: null, createdBy: uid, ...overrides };
}
