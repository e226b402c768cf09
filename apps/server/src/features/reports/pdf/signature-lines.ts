import type { SignatureStrokes } from '@logbook/domain';
import type { PdfDocument } from './create-document';
import { drawHorizontalRule } from './rule';
import { drawSignatureInk, INK_HEIGHT } from './signature-ink';
import { drawText } from './text';
import { COLORS, PAGE, TEXT_STYLES } from './theme';

/** Without `strokes` and `note`, the line is left to be signed on paper. */
export interface SignatureLine {
  label: string;
  note?: string;
  strokes?: SignatureStrokes;
}

/** Every page has room for lines at this position, so a signature never stands on an otherwise empty page. */
export const SIGNATURE_LINE_Y = 748;

const COLUMN_GAP = 36;
const LINE_WIDTH = (PAGE.width - COLUMN_GAP) / 2;

/** Draws one or two `lines` side by side, and moves `document.y` below them. */
export function drawSignatureLines(document: PdfDocument, lines: SignatureLine[], y = SIGNATURE_LINE_Y): void {
  let bottom = y;
  for (const [index, { label, note = 'Meno, dátum a podpis', strokes }] of lines.entries()) {
    const column = { x: PAGE.left + index * (LINE_WIDTH + COLUMN_GAP), width: LINE_WIDTH };
    if (strokes) drawSignatureInk(document, strokes, { ...column, y: y - INK_HEIGHT - 1 });
    drawHorizontalRule(document, COLORS.text, { ...column, y });
    drawText(document, label, TEXT_STYLES.strong, { ...column, y: y + 6 });
    drawText(document, note, TEXT_STYLES.note, { ...column, y: document.y + 1 });
    bottom = Math.max(bottom, document.y);
  }
  document.y = bottom;
}
