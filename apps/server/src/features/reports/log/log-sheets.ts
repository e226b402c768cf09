import {
  calculateStock,
  capitalizeText,
  compareText,
  type DayRange,
  getRevisionKind,
  isRevisionSigned,
  listEntryVersions,
  type LogEntry,
  WEATHER_ATTRIBUTION,
} from '@logbook/domain';
import {
  createDateTimeColumn,
  createDayColumn,
  createLinkColumn,
  createNumberColumn,
  createTextColumn,
  createWrappedTextColumn,
} from '../xlsx/columns';
import { createSheet, type ReportSheet } from '../xlsx/create-sheet';
import {
  DIRECTION_NAMES,
  findSkyName,
  formatMachines,
  formatMaterials,
  formatRevisionAuthor,
  listOriginNotes,
  WEATHER_SOURCE_NAMES,
} from './entry-texts';
import type { LogReport, LogReportDay } from './load-log-report';

type EntryRow = LogEntry & { state: string; signerNames: string };

const REVISION_NOTES = { created: [], edited: ['upravené'], deleted: ['vymazané'] };

function createEntryRow(version: LogEntry, state: string, { signatures }: LogReportDay): EntryRow {
  const signers = signatures.filter((signature) => isRevisionSigned(version, signature));
  return { ...version, state, signerNames: signers.map((signature) => signature.signerName).join(', ') };
}

function listEntryRows(day: LogReportDay): EntryRow[] {
  const state = day.signatures.length > 0 ? 'Podpísané' : 'Nepodpísané';
  return [
    ...day.entries.map((entry) => createEntryRow(entry, state, day)),
    ...day.addenda.entries.map((entry) => createEntryRow(entry, 'Dodatok', day)),
  ];
}

/** Lists the revisions that `listEntryRows` leaves out. */
function listReplacedRows(day: LogReportDay): EntryRow[] {
  const shownVersions = [...day.entries, ...day.addenda.entries];
  const versionById = new Map(shownVersions.flatMap(listEntryVersions).map((version) => [version.revisionId, version]));
  for (const { revisionId } of shownVersions) versionById.delete(revisionId);
  return [...versionById.values()].map((version) => createEntryRow(version, 'Nahradené', day));
}

function createEntrySheet(name: string, rows: EntryRow[], { getMemberName }: LogReport): ReportSheet {
  return createSheet(name, rows, [
    createDayColumn('Deň', (row) => row.day),
    createDateTimeColumn('Zapísané', (row) => row.createdAt),
    createDateTimeColumn('Zmenené', (row) => row.editedAt),
    createTextColumn('Autor znenia', 22, (row) => formatRevisionAuthor(row, getMemberName)),
    createTextColumn('Stav', 13, (row) => row.state),
    createWrappedTextColumn('Poznámka', 24, (row) =>
      capitalizeText([...REVISION_NOTES[getRevisionKind(row)], ...listOriginNotes(row)].join(' · ')),
    ),
    createWrappedTextColumn('Text', 80, (row) => row.formalText),
    createWrappedTextColumn('Materiál', 36, formatMaterials),
    createWrappedTextColumn('Stroje', 24, formatMachines),
    createNumberColumn('Teplota (°C)', ({ weather }) => weather?.tempC ?? null),
    createTextColumn('Počasie', 14, ({ weather }) => (weather && findSkyName(weather)) ?? null),
    createTextColumn('Zdroj počasia', 24, ({ weather }) => weather && WEATHER_SOURCE_NAMES[weather.source]),
    createLinkColumn('Poskytovateľ', 32, ({ weather }) =>
      weather?.source === 'provider' ? WEATHER_ATTRIBUTION : null,
    ),
    createTextColumn('Podpísali', 30, (row) => row.signerNames),
  ]);
}

function createMoveSheet({ moves, getMemberName }: LogReport, range: DayRange): ReportSheet {
  const rangeMoves = moves.filter((move) => move.day >= range.from);
  return createSheet('Pohyby materiálu', rangeMoves, [
    createDayColumn('Deň', (move) => move.day),
    createTextColumn('Materiál', 32, (move) => move.name),
    createTextColumn('Pohyb', 12, (move) => capitalizeText(DIRECTION_NAMES[move.direction])),
    createNumberColumn('Množstvo', (move) => move.qty),
    createTextColumn('Jednotka', 12, (move) => move.unit),
    createTextColumn('Zdroj', 14, (move) => (move.source === 'log' ? 'Denník' : 'Ručný zápis')),
    createTextColumn('Autor', 22, (move) => getMemberName(move.createdBy)),
  ]);
}

function createStockSheet({ moves }: LogReport, range: DayRange): ReportSheet {
  const stock = calculateStock(moves).sort((left, right) => compareText(left.name, right.name));
  return createSheet('Zásoby', stock, [
    createDayColumn('Stav k', () => range.to),
    createTextColumn('Materiál', 32, (item) => item.name),
    createNumberColumn('Dodané od začiatku', (item) => item.inQty),
    createNumberColumn('Spotrebované od začiatku', (item) => item.usedQty),
    createNumberColumn('Zostatok', (item) => item.remainingQty),
    createTextColumn('Jednotka', 12, (item) => item.unit),
  ]);
}

export function createLogSheets(report: LogReport, range: DayRange): ReportSheet[] {
  const replacedRows = report.days.flatMap(listReplacedRows);
  return [
    createEntrySheet('Záznamy', report.days.flatMap(listEntryRows), report),
    createMoveSheet(report, range),
    createStockSheet(report, range),
    ...(replacedRows.length > 0 ? [createEntrySheet('Staršie znenia', replacedRows, report)] : []),
  ];
}
