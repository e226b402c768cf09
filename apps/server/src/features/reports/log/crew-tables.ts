import { countCrewByTrade, type CrewMember, formatDuration, sumCrewMinutes } from '@logbook/domain';
import { type Table, TABLE_GAP } from '../pdf/table';
import type { CellContent } from '../pdf/table-row';
import { PAGE, TEXT_STYLES } from '../pdf/theme';
import { formatPersonCount, formatSingleLine } from '../report-texts';

const TABLE_COUNT = 3;
const TABLE_WIDTH = (PAGE.width - (TABLE_COUNT - 1) * TABLE_GAP) / TABLE_COUNT;
const HOURS_WIDTH = 56;
const EXCLUSION_NOTES = { unresolved: 'na overenie', open: 'bez odchodu' };

function createHoursCell({ workedMin, exclusionReason }: CrewMember): CellContent {
  const note = exclusionReason ? EXCLUSION_NOTES[exclusionReason] : undefined;
  return note && workedMin === 0 ? { text: note } : { text: formatDuration(workedMin), note };
}

/** Formats `Profesie: murár 3, tesár 2`, unless nobody has a trade. */
function formatTradeCounts(crew: CrewMember[]): string | undefined {
  if (crew.every((member) => member.trade === null)) return undefined;
  const counts = countCrewByTrade(crew).map(({ trade, memberCount }) => `${trade ?? 'ostatní'}\u00a0${memberCount}`);
  return formatSingleLine(`Profesie: ${counts.join(', ').toLowerCase()}`);
}

/** Lists `crew`, filling three tables from left to right. */
export function createCrewTables(title: string, crew: CrewMember[]): Table[] {
  const rows = crew.map((member) => [
    formatSingleLine(member.role === 'manager' ? `${member.displayName}, vedúci` : member.displayName),
    createHoursCell(member),
  ]);
  const subtitle = `${formatPersonCount(crew.length)}, spolu ${formatDuration(sumCrewMinutes(crew))}`;

  return Array.from({ length: TABLE_COUNT }, (_, tableIndex) => ({
    ...(tableIndex === 0 && { title, subtitle, footnote: formatTradeCounts(crew) }),
    columns: [
      { width: TABLE_WIDTH - HOURS_WIDTH },
      { width: HOURS_WIDTH, align: 'right', style: TEXT_STYLES.secondary },
    ],
    rows: rows.filter((_row, rowIndex) => rowIndex % TABLE_COUNT === tableIndex),
  }));
}
