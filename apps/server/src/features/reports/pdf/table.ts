import { sumBy } from '@logbook/domain';
import type { PdfDocument } from './create-document';
import { reserveHeight } from './reserve-height';
import { drawHorizontalRule } from './rule';
import { type CellContent, drawRow, measureRow, type PositionedCell } from './table-row';
import { drawMultiPageText, drawText, measureTextWidth, type TextBox } from './text';
import { BLOCK_GAP, COLORS, PAGE, TEXT_STYLES, type TextStyle } from './theme';

interface Column extends Pick<TextBox, 'width' | 'align'> {
  header?: string;
  style?: TextStyle;
}

type Row = (string | CellContent)[];

export interface Table {
  title?: string;
  /** Follows `title` on the same line. */
  subtitle?: string;
  columns: Column[];
  rows: Row[];
  /** Small text under the last row, across the whole page. */
  footnote?: string;
}

type PositionedTable = Table & Pick<TextBox, 'x' | 'width'>;

export const TABLE_GAP = 22;

/** The height of a title with column headers. */
const MAX_HEAD_HEIGHT = 42;

/** A taller row is split across pages instead of leaving a large gap. */
const MAX_UNSPLIT_ROW_HEIGHT = 150;

function positionTables(tables: Table[]): PositionedTable[] {
  const positionedTables: PositionedTable[] = [];
  let x = PAGE.left;
  for (const table of tables) {
    const width = sumBy(table.columns, (column) => column.width);
    positionedTables.push({ ...table, x, width });
    x += width + TABLE_GAP;
  }
  return positionedTables;
}

function positionCells(table: PositionedTable, row: Row, rowStyle?: TextStyle): PositionedCell[] {
  const cells: PositionedCell[] = [];
  let { x } = table;
  for (const [index, { width, align, style = TEXT_STYLES.body }] of table.columns.entries()) {
    const value = row[index] ?? '';
    const content = typeof value === 'string' ? { text: value } : value;
    cells.push({ ...content, x, width, align, style: rowStyle ?? style });
    x += width;
  }
  return cells;
}

function drawTitle(document: PdfDocument, { title, subtitle, x }: PositionedTable, y: number): void {
  if (!title) return;
  drawText(document, title, TEXT_STYLES.heading, { x, y, width: PAGE.right - x });
  if (!subtitle) return;

  const subtitleX = x + measureTextWidth(document, `${title} `, TEXT_STYLES.heading);
  const subtitleY = y + TEXT_STYLES.heading.size - TEXT_STYLES.note.size;
  drawText(document, `· ${subtitle}`, TEXT_STYLES.note, { x: subtitleX, y: subtitleY, width: PAGE.right - subtitleX });
}

function drawHead(document: PdfDocument, tables: PositionedTable[]): void {
  const top = document.y;
  for (const table of tables) drawTitle(document, table, top);

  const headerCells = tables.flatMap((table) => {
    const headers = table.columns.map((column) => column.header ?? '');
    return positionCells(table, headers, TEXT_STYLES.label);
  });
  if (headerCells.some((cell) => cell.text !== '')) drawRow(document, measureRow(document, headerCells));
  else document.y += 3;

  for (const { title, x, width } of tables) {
    // A table without a title continues the one on its left, so one rule spans both.
    const leftExtension = !title && x > PAGE.left ? TABLE_GAP : 0;
    drawHorizontalRule(document, COLORS.text, { x: x - leftExtension, y: document.y, width: width + leftExtension });
  }
}

/** Draws the non-empty `tables` side by side with aligned rows, repeating their heads on each page. */
export function drawTables(document: PdfDocument, tables: Table[]): void {
  const positionedTables = positionTables(tables.filter((table) => table.rows.length > 0));
  if (positionedTables.length === 0) return;

  const rowCount = Math.max(...tables.map((table) => table.rows.length));
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
    const activeTables = positionedTables.filter((table) => rowIndex < table.rows.length);
    const cells = activeTables.flatMap((table) => positionCells(table, table.rows[rowIndex] ?? []));
    const row = measureRow(document, cells);

    const headHeight = rowIndex === 0 ? MAX_HEAD_HEIGHT : 0;
    const isNewPage = reserveHeight(document, headHeight + Math.min(row.height, MAX_UNSPLIT_ROW_HEIGHT));
    if (rowIndex === 0 || isNewPage) drawHead(document, activeTables);

    drawRow(document, row);
    for (const table of activeTables) drawHorizontalRule(document, COLORS.separator, { ...table, y: document.y });
  }
  for (const { footnote } of positionedTables) {
    if (footnote)
      drawMultiPageText(document, footnote, TEXT_STYLES.note, { x: PAGE.left, y: document.y + 5, width: PAGE.width });
  }
  document.y += BLOCK_GAP;
}
