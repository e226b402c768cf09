import { capitalizeText, formatDay, formatWorkingHours, omitDeletedEntries } from '@logbook/domain';
import type { MemberNameLookup } from '../member-name-lookup';
import type { PdfDocument } from '../pdf/create-document';
import type { ReportSection } from '../pdf/render-report';
import type { SectionStatus } from '../pdf/section-status';
import { drawStatBox } from '../pdf/stat-box';
import { drawTables, type Table } from '../pdf/table';
import { COLORS, PAGE } from '../pdf/theme';
import { createCrewTables } from './crew-tables';
import { createSignatureScopeTable, drawDaySignatures } from './day-signatures';
import { listDayStats } from './day-stats';
import { createAddendumTable, createEntryTable } from './entry-table';
import { formatWeatherReading } from './entry-texts';
import type { LogReportDay } from './load-log-report';
import { createMachineTable } from './machine-table';
import { createManualMoveTable, createMaterialTable } from './material-table';
import { drawPhotoGrid, type PhotoReader } from './photo-grid';
import { drawWeatherSourceNote } from './weather-source-note';

interface SectionContext {
  getMemberName: MemberNameLookup;
  readPhoto: PhotoReader;
}

const SIGNED_STATUS: SectionStatus = {
  text: 'Podpísané a uzamknuté',
  color: COLORS.success,
  iconPath: 'M4 11H20V22H4ZM7 11V7C7 0.5 17 0.5 17 7V11',
};
const UNSIGNED_STATUS: SectionStatus = {
  text: 'Nepodpísané',
  color: COLORS.warning,
  iconPath: 'M4 11H20V22H4ZM7 11V7C7 1 15.5 0.5 17 5.5',
};

/** Returns the groups of tables that follow the signatures, because the first signature does not cover them. */
function listAddendumTables(reportDay: LogReportDay, getMemberName: MemberNameLookup): Table[][] {
  const { attendance, weatherReadings } = reportDay.addenda;
  const crewTitle = ['Dochádzka po podpise', attendance && formatWorkingHours(attendance, 'sk')]
    .filter(Boolean)
    .join(', ');
  const createTextTable = (title: string, texts: string[]): Table => ({
    title,
    columns: [{ width: PAGE.width }],
    rows: texts.map((text) => [text]),
  });
  return [
    [createAddendumTable(reportDay, getMemberName)],
    attendance?.crew.length === 0
      ? [createTextTable(crewTitle, ['Všetky zmeny boli zrušené.'])]
      : createCrewTables(crewTitle, attendance?.crew ?? []),
    [createTextTable('Počasie doplnené po podpise', [...new Set(weatherReadings.map(formatWeatherReading))])],
    [createManualMoveTable(reportDay)],
    [createSignatureScopeTable(reportDay)],
  ];
}

async function drawDay(document: PdfDocument, reportDay: LogReportDay, context: SectionContext): Promise<void> {
  const { summary, entries, photos, signatures, addenda } = reportDay;
  const { getMemberName, readPhoto } = context;
  drawStatBox(document, listDayStats(summary));
  drawWeatherSourceNote(document, reportDay);
  drawTables(document, createCrewTables('Pracovníci', summary.crew));
  drawTables(document, [createEntryTable(entries, getMemberName)]);
  drawTables(document, [createMaterialTable(reportDay), createMachineTable(omitDeletedEntries(entries))]);
  await drawPhotoGrid(document, { title: 'Fotodokumentácia', photos, reportDay, readPhoto });

  const addendumTables = listAddendumTables(reportDay, getMemberName);
  const hasAddenda = addenda.photos.length > 0 || addendumTables.flat().some((table) => table.rows.length > 0);
  drawDaySignatures(document, signatures, !hasAddenda);
  for (const tables of addendumTables) drawTables(document, tables);
  await drawPhotoGrid(document, { title: 'Fotky pridané po podpise', photos: addenda.photos, reportDay, readPhoto });
}

export function createDaySection(reportDay: LogReportDay, context: SectionContext): ReportSection {
  return {
    title: capitalizeText(formatDay(reportDay.day, 'full', 'sk')),
    status: reportDay.signatures.length > 0 ? SIGNED_STATUS : UNSIGNED_STATUS,
    draw: (document) => drawDay(document, reportDay, context),
  };
}
