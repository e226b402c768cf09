import type { PdfDocument } from '../pdf/create-document';
import { reserveHeight } from '../pdf/reserve-height';
import { drawHorizontalRule } from '../pdf/rule';
import { drawText, measureTextHeight, type TextBox } from '../pdf/text';
import { COLORS, PAGE, TEXT_STYLES, type TextStyle } from '../pdf/theme';

type ColumnKey = 'weekday' | 'date' | 'checkIn' | 'checkOut' | 'break' | 'worked' | 'overtime' | 'week' | 'note';

export interface TimesheetRow extends Partial<Record<ColumnKey, string>> {
  /** Also makes the note bold. */
  noteColor?: string;
  isShaded?: boolean;
}

interface Column extends Omit<TextBox, 'y'> {
  key: ColumnKey;
  style: TextStyle;
}

/** Small enough for a month with its totals to fit one page. */
const CELL_STYLE: TextStyle = { font: 'regular', size: 8, color: COLORS.text };
const SECONDARY_STYLE: TextStyle = { ...CELL_STYLE, color: COLORS.textSecondary };
const BOLD_STYLE: TextStyle = { ...CELL_STYLE, font: 'bold' };

const TEXT_OFFSET = 2;
const TOTAL_ROW_HEIGHT = 20;

const NOTE_COLUMN: Column = { key: 'note', x: 392, width: 163, style: SECONDARY_STYLE };
const COLUMNS: Column[] = [
  { key: 'weekday', x: 45, width: 40, style: SECONDARY_STYLE },
  { key: 'date', x: 57, width: 30, align: 'right', style: CELL_STYLE },
  { key: 'checkIn', x: 87, width: 38, align: 'right', style: CELL_STYLE },
  { key: 'checkOut', x: 125, width: 42, align: 'right', style: CELL_STYLE },
  { key: 'break', x: 167, width: 50, align: 'right', style: CELL_STYLE },
  { key: 'worked', x: 217, width: 58, align: 'right', style: BOLD_STYLE },
  { key: 'overtime', x: 275, width: 52, align: 'right', style: CELL_STYLE },
  { key: 'week', x: 327, width: 53, align: 'right', style: BOLD_STYLE },
  NOTE_COLUMN,
];

const HEADER_ROW: TimesheetRow = {
  weekday: 'Deň',
  checkIn: 'Príchod',
  checkOut: 'Odchod',
  break: 'Prestávka',
  worked: 'Odpracované',
  overtime: 'Nadčas',
  week: 'Za týždeň',
  note: 'Poloha a poznámka',
};

function getCellStyle(row: TimesheetRow, column: Column): TextStyle {
  return column === NOTE_COLUMN && row.noteColor ? { ...BOLD_STYLE, color: row.noteColor } : column.style;
}

/** Only the note can wrap. */
function measureRowHeight(document: PdfDocument, row: TimesheetRow): number {
  return measureTextHeight(document, row.note ?? '', getCellStyle(row, NOTE_COLUMN), NOTE_COLUMN.width);
}

function drawRow(document: PdfDocument, row: TimesheetRow, rowStyle?: TextStyle): void {
  const top = document.y;
  const height = measureRowHeight(document, row);
  if (row.isShaded) document.rect(PAGE.left, top + 1, PAGE.width, height - 1).fill(COLORS.panel);
  for (const column of COLUMNS) {
    const text = row[column.key];
    if (text) drawText(document, text, rowStyle ?? getCellStyle(row, column), { ...column, y: top + TEXT_OFFSET });
  }
  document.y = top + height;
}

function drawRule(document: PdfDocument, color: string): void {
  drawHorizontalRule(document, color, { x: PAGE.left, y: document.y, width: PAGE.width });
}

function drawHeader(document: PdfDocument): void {
  drawRow(document, HEADER_ROW, TEXT_STYLES.label);
  document.y += TEXT_OFFSET;
  drawRule(document, COLORS.text);
}

/**
 * Draws `rows` and `totalRow`, repeating the header on each page, and moves `document.y` below them. The total goes on a
 * page that also has room for `trailingHeight`.
 */
export function drawTimesheetTable(
  document: PdfDocument,
  rows: TimesheetRow[],
  totalRow: TimesheetRow,
  trailingHeight: number,
): void {
  drawHeader(document);
  for (const row of rows) {
    // The last row moves to a new page together with the total.
    const followingHeight = row === rows.at(-1) ? TOTAL_ROW_HEIGHT + trailingHeight : 0;
    if (reserveHeight(document, measureRowHeight(document, row) + followingHeight)) drawHeader(document);
    drawRow(document, row);
    drawRule(document, COLORS.separator);
  }

  const top = document.y;
  drawRule(document, COLORS.text);
  document.y += TEXT_OFFSET;
  drawRow(document, totalRow, BOLD_STYLE);
  document.y = top + TOTAL_ROW_HEIGHT;
}
