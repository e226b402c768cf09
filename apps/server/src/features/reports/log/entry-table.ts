import { capitalizeText, getRevisionTime, listEntryVersions, type LogEntry } from '@logbook/domain';
import type { MemberNameLookup } from '../member-name-lookup';
import type { Table } from '../pdf/table';
import type { CellContent } from '../pdf/table-row';
import { PAGE, TEXT_STYLES } from '../pdf/theme';
import { formatDateTime } from '../report-texts';
import {
  formatAuthorName,
  formatEntryReference,
  formatEntryTime,
  formatRevisionAuthor,
  listOriginNotes,
  listRevisionFacts,
} from './entry-texts';
import type { LogReportDay } from './load-log-report';

const TIME_WIDTH = 42;
const DATE_TIME_WIDTH = 98;
const AUTHOR_WIDTH = 88;
const DELETED_TEXT = 'Záznam bol vymazaný.';

function createColumns(timeWidth: number): Table['columns'] {
  return [
    { width: timeWidth, style: TEXT_STYLES.strong },
    { width: PAGE.width - timeWidth - AUTHOR_WIDTH },
    { width: AUTHOR_WIDTH, align: 'right', style: TEXT_STYLES.secondary },
  ];
}

/** A correction leaves the original legible, so each change is followed by the content that it replaced. */
function listHistoryLines(entry: LogEntry, getMemberName: MemberNameLookup): string[] {
  return listEntryVersions(entry).flatMap((version) => {
    const replacedRevision = version.earlierRevisions.at(-1);
    if (!replacedRevision) return [];

    const action = version.isDeleted ? 'Vymazané' : 'Upravené';
    const change = `${action} ${formatDateTime(getRevisionTime(version))} (${formatRevisionAuthor(version, getMemberName)})`;
    if (replacedRevision.isDeleted) return change;
    const content = [`„${replacedRevision.formalText}“`, ...listRevisionFacts(replacedRevision)].join(' · ');
    return `${change}. Predchádzajúce znenie: ${content}`;
  });
}

function createTextCell(entry: LogEntry, noteLines: string[]): CellContent {
  const originNote = capitalizeText(listOriginNotes(entry).join(' · '));
  return {
    text: entry.isDeleted ? DELETED_TEXT : entry.formalText,
    note: [originNote, ...noteLines].filter(Boolean).join('\n'),
  };
}

export function createEntryTable(entries: LogEntry[], getMemberName: MemberNameLookup): Table {
  return {
    title: 'Vykonané práce',
    columns: createColumns(TIME_WIDTH),
    rows: entries.map((entry) => [
      formatEntryTime(entry),
      createTextCell(entry, listHistoryLines(entry, getMemberName)),
      { text: formatAuthorName(entry, getMemberName), signature: entry.visitor?.strokes },
    ]),
  };
}

export function createAddendumTable({ entries, addenda }: LogReportDay, getMemberName: MemberNameLookup): Table {
  function listNoteLines(version: LogEntry): string[] {
    const facts = version.isDeleted || version.visitor ? '' : listRevisionFacts(version).join(' · ');
    const isOfSignedEntry = entries.some((entry) => entry.id === version.id);
    if (!isOfSignedEntry) return [facts, ...listHistoryLines(version, getMemberName)];

    const action = version.isDeleted ? 'Vymazanie' : 'Úprava';
    return [`${action} podpísaného záznamu ${formatEntryReference(version)}`, facts];
  }

  return {
    title: 'Dodatky',
    subtitle: 'neboli súčasťou dňa pri jeho podpise',
    columns: createColumns(DATE_TIME_WIDTH),
    rows: addenda.entries.map((version) => [
      formatDateTime(getRevisionTime(version)),
      createTextCell(version, listNoteLines(version)),
      { text: formatRevisionAuthor(version, getMemberName), signature: version.visitor?.strokes },
    ]),
  };
}
