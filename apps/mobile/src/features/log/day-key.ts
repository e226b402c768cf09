import type { Day } from '@logbook/domain';

export interface DayKey {
  projectId: string;
  day: Day;
}
