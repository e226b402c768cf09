import {
  type Absence,
  calculateShiftTotals,
  compareText,
  type Day,
  filterProjectAbsences,
  getPrimaryShiftLabel,
  type Instant,
  type Project,
  SEVERITY_BY_SHIFT_LABEL,
  type Shift,
  type ShiftTotals,
} from '@logbook/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRuntime } from '../../../data/runtime-context';
import { useLocalQuery } from '../../../data/use-local-query';
import { listRecords, type Local } from '../../../database/record-queries';
import type { Database } from '../../../database/tables';
import { listDayAbsences } from '../absences/absence-queries';
import { listShifts } from '../shift-queries';

export type GridEntry<Entity> = Local<Entity> & { memberName: string };

/** The shifts and absences of one day, on all projects, each ordered by name. */
export interface DayEntries {
  shifts: GridEntry<Shift>[];
  absences: GridEntry<Absence>[];
}

export interface DayGrid extends DayEntries, ShiftTotals {
  memberCount: number;
}

const SORT_INDEX_BY_SEVERITY = { danger: 0, warning: 1, info: 2, success: 2 };
const DISCARDED_SORT_INDEX = 3;

export async function getDayEntries(database: Database, companyId: string, day: Day): Promise<DayEntries> {
  const members = await listRecords(database, 'member');
  const nameByUid = new Map(members.map((member) => [member.uid, member.displayName]));

  function createEntries<Entity extends { uid: string }>(entities: Local<Entity>[]): GridEntry<Entity>[] {
    return entities
      .map((entity) => ({ ...entity, memberName: nameByUid.get(entity.uid) ?? '' }))
      .sort((left, right) => compareText(left.memberName, right.memberName));
  }

  return {
    shifts: createEntries(await listShifts(database, companyId, { from: day, to: day })),
    absences: createEntries(await listDayAbsences(database, companyId, day)),
  };
}

function getSortIndex(shift: Shift, now: Instant): number {
  const label = getPrimaryShiftLabel(shift, now);
  return label === 'discarded' ? DISCARDED_SORT_INDEX : SORT_INDEX_BY_SEVERITY[SEVERITY_BY_SHIFT_LABEL[label]];
}

/** Narrows `entries` to `project`, if given, and puts the flagged shifts first. */
export function createDayGrid(entries: DayEntries, project: Project | undefined, now: Instant): DayGrid {
  const shifts = entries.shifts
    .filter((shift) => !project || shift.projectId === project.id)
    .sort((left, right) => getSortIndex(left, now) - getSortIndex(right, now));
  const presentUids = shifts.filter((shift) => shift.status !== 'discarded').map((shift) => shift.uid);

  return {
    ...calculateShiftTotals(shifts),
    shifts,
    absences: project ? filterProjectAbsences(entries.absences, project, shifts) : entries.absences,
    memberCount: new Set(presentUids).size,
  };
}

export function useDayEntries(day: Day): UseQueryResult<DayEntries> {
  const { companyId } = useRuntime();
  return useLocalQuery({
    key: ['dayEntries', day],
    topics: ['shift', 'absence', 'member'],
    read: (database) => getDayEntries(database, companyId, day),
    keepsPreviousResult: true,
  });
}
