import { capitalizeText, formatTime, isBackdated, type LogEntry, type Member } from '@logbook/domain';
import type { Table } from '../pdf/table';
import { PAGE, TEXT_STYLES } from '../pdf/theme';
import { formatDateTime, formatSingleLine, NO_VALUE } from '../report-texts';

const TIME_WIDTH = 42;
const AUTHOR_WIDTH = 88;

/** A backdated entry has no time on its own day. */
export function formatEntryTime(entry: LogEntry): string {
  return isBackdated(entry) ? NO_VALUE : formatTime(entry.createdAt);
}

function formatEntryNote(entry: LogEntry): string {
  const notes: string[] = [];
  if (isBackdated(entry)) notes.push(`zapísané dodatočne ${formatDateTime(entry.createdAt)}`);
  if (entry.isOffSite) notes.push(entry.address ? `zapísané mimo stavby (${entry.address})` : 'zapísané mimo stavby');
  if (entry.editedAt) notes.push(`upravené ${formatDateTime(entry.editedAt)}`);
  return capitalizeText(notes.join(' · '));
}

export function createEntryTable(members: Member[], entries: LogEntry[]): Table {
  return {
    title: 'Vykonané práce',
    columns: [
      { width: TIME_WIDTH, style: TEXT_STYLES.strong },
      { width: PAGE.width - TIME_WIDTH - AUTHOR_WIDTH },
      { width: AUTHOR_WIDTH, align: 'right', style: TEXT_STYLES.secondary },
    ],
    rows: entries.map((entry) => [
      formatEntryTime(entry),
      { text: entry.formalText, note: formatEntryNote(entry) },
      formatSingleLine(members.find((member) => member.uid === entry.authorUid)?.displayName ?? NO_VALUE),
    ]),
  };
}
