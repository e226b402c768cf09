import type { Day } from '../time/day';

export interface DayActivity {
  day: Day;
  /** Without deleted entries. */
  entryCount: number;
  isSigned: boolean;
  hasShifts: boolean;
}

export type DayStatus = 'signed' | 'unsigned' | 'missing' | 'empty';

/** A day is `missing` when it is over, somebody worked on the project, and it has no entry. */
export function getDayStatus({ day, entryCount, isSigned, hasShifts }: DayActivity, today: Day): DayStatus {
  if (isSigned) return 'signed';
  if (entryCount > 0) return 'unsigned';
  return hasShifts && day < today ? 'missing' : 'empty';
}
