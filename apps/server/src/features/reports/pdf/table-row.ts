import type { SignatureStrokes } from '@logbook/domain';
import type { PdfDocument } from './create-document';
import { drawSignatureInk, INK_HEIGHT } from './signature-ink';
import { drawMultiPageText, measureTextHeight, type TextBox } from './text';
import { TEXT_STYLES, type TextStyle } from './theme';

export interface CellContent {
  text: string;
  /** Smaller text below `text`. */
  note?: string;
  /** Drawn below `text` and `note`. */
  signature?: SignatureStrokes;
}

export interface PositionedCell extends CellContent, Omit<TextBox, 'y'> {
  style: TextStyle;
}

const TOP_PADDING = 6.5;
const BOTTOM_PADDING = 2.5;

function measureCellHeight(document: PdfDocument, { text, note, signature, style, width }: PositionedCell): number {
  const noteHeight = note ? measureTextHeight(document, note, TEXT_STYLES.note, width) : 0;
  return measureTextHeight(document, text, style, width) + noteHeight + (signature ? INK_HEIGHT : 0);
}

export interface MeasuredRow {
  /** Ordered from the shortest to the tallest. */
  cells: PositionedCell[];
  height: number;
}

export function measureRow(document: PdfDocument, cells: PositionedCell[]): MeasuredRow {
  const sortedCells = cells
    .map((cell) => ({ ...cell, height: measureCellHeight(document, cell) }))
    .sort((left, right) => left.height - right.height);
  return { cells: sortedCells, height: TOP_PADDING + (sortedCells.at(-1)?.height ?? 0) + BOTTOM_PADDING };
}

/** Draws `row` and moves `document.y` below it. Its tallest cell is drawn last, so it can continue on further pages. */
export function drawRow(document: PdfDocument, row: MeasuredRow): void {
  const y = document.y + TOP_PADDING;
  for (const cell of row.cells) {
    drawMultiPageText(document, cell.text, cell.style, { ...cell, y });
    if (cell.note) drawMultiPageText(document, cell.note, TEXT_STYLES.note, { ...cell, y: document.y });
    if (cell.signature) {
      drawSignatureInk(document, cell.signature, { ...cell, y: document.y });
      document.y += INK_HEIGHT;
    }
  }
  document.y += BOTTOM_PADDING;
}
