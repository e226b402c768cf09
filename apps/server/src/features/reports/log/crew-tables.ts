import {
  compareText,
  formatDuration,
  groupBy,
  isShiftUnresolved,
  type Member,
  ROLES,
  type Shift,
} from '@logbook/domain';
import { type Table, TABLE_GAP } from '../pdf/table';
import type { CellContent } from '../pdf/table-row';
import { PAGE, TEXT_STYLES } from '../pdf/theme';
import { formatPersonCount, formatSingleLine } from '../report-texts';

const TABLE_COUNT = 3;
const TABLE_WIDTH = (PAGE.width - TABLE_GAP * (TABLE_COUNT - 1)) / TABLE_COUNT;
const HOURS_WIDTH = 56;

function sumWorkedMin(shifts: Shift[]): number {
  return shifts.reduce((sum, shift) => sum + shift.workedMin, 0);
}

/** Returns why some of `shifts` are missing from the total. */
function findExclusionNote(shifts: Shift[]): string | undefined {
  if (shifts.some(isShiftUnresolved)) return 'na overenie';
  return shifts.some((shift) => shift.status === 'open') ? 'bez odchodu' : undefined;
}

function createHoursCell(shifts: Shift[]): CellContent {
  const workedMin = sumWorkedMin(shifts);
  const note = findExclusionNote(shifts);
  return note && workedMin === 0 ? { text: note } : { text: formatDuration(workedMin), note };
}

function compareMembers(left: Member, right: Member): number {
  return ROLES.indexOf(right.role) - ROLES.indexOf(left.role) || compareText(left.displayName, right.displayName);
}

/** Lists the members who have one of `shifts`, filling three tables from left to right. */
export function createCrewTables(members: Member[], shifts: Shift[]): Table[] {
  const shiftsByUid = groupBy(shifts, (shift) => shift.uid);
  const crew = members.filter((member) => shiftsByUid.has(member.uid)).sort(compareMembers);
  const rows = crew.map(({ uid, displayName, role }) => [
    formatSingleLine(role === 'manager' ? `${displayName}, vedúci` : displayName),
    createHoursCell(shiftsByUid.get(uid) ?? []),
  ]);
  const subtitle = `${formatPersonCount(crew.length)}, spolu ${formatDuration(sumWorkedMin(shifts))}`;

  return Array.from({ length: TABLE_COUNT }, (_, tableIndex) => ({
    ...(tableIndex === 0 && { title: 'Pracovníci', subtitle }),
    columns: [
      { width: TABLE_WIDTH - HOURS_WIDTH },
      { width: HOURS_WIDTH, align: 'right', style: TEXT_STYLES.secondary },
    ],
    rows: rows.filter((_row, rowIndex) => rowIndex % TABLE_COUNT === tableIndex),
  }));
}
