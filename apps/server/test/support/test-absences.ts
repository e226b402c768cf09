import { randomUUID } from 'node:crypto';
import type { AbsenceInput } from '@logbook/domain';

/** The default is leave from Monday 4 to Friday 8 January 2027, a week with one holiday. */
export function createAbsenceInput(uid: string, overrides: Partial<AbsenceInput> = {}): AbsenceInput {
  return { id: randomUUID(), uid, kind: 'leave', from: '2027-01-04', to: '2027-01-08', note: null, ...overrides };
}
