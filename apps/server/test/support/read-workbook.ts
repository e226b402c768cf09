import { strFromU8, unzipSync } from 'fflate';
import { readSheet } from 'read-excel-file/node';

const TITLE_ROW_COUNT = 3;

/** The day that a spreadsheet stores as 0. */
const SERIAL_EPOCH_MS = Date.parse('1899-12-30');
const EARLIEST_DATE_MS = Date.parse('2000-01-01');

/** The reader returns both dates and durations as `Date`. A duration is one near `SERIAL_EPOCH_MS`. */
function convertCell(cell: unknown): unknown {
  if (!(cell instanceof Date)) return cell;
  const timestampMs = Math.round(cell.getTime() / 1000) * 1000;
  if (timestampMs >= EARLIEST_DATE_MS) return new Date(timestampMs);
  return { durationMin: (timestampMs - SERIAL_EPOCH_MS) / 60_000 };
}

/** Returns the rows below the header of a report's sheet, keyed by header. A duration cell is `{ durationMin }`. */
export async function readSheetRows(workbook: Buffer, sheetName: string): Promise<Record<string, unknown>[]> {
  const [headers = [], ...rows] = (await readSheet(workbook, sheetName, { trim: false })).slice(TITLE_ROW_COUNT);
  return rows.map((row) =>
    Object.fromEntries(headers.map((header, index) => [header as string, convertCell(row[index])])),
  );
}

/** Returns the text of each file in the ZIP archive `workbook`, by path. */
export function readWorkbookParts(workbook: Buffer): Record<string, string> {
  return Object.fromEntries(Object.entries(unzipSync(workbook)).map(([path, bytes]) => [path, strFromU8(bytes)]));
}
