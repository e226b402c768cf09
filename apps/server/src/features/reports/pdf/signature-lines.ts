import type { PdfDocument } from './create-document';
import { drawHorizontalRule } from './rule';
import { drawText } from './text';
import { COLORS, PAGE, TEXT_STYLES } from './theme';

const LINE_Y = 748;
const COLUMN_GAP = 36;

/** Every page has room for these lines below its content, so a signature never stands on an otherwise empty page. */
export function drawSignatureLines(document: PdfDocument, signerLabels: string[]): void {
  const width = (PAGE.width - COLUMN_GAP * (signerLabels.length - 1)) / signerLabels.length;
  for (const [index, label] of signerLabels.entries()) {
    const x = PAGE.left + index * (width + COLUMN_GAP);
    drawHorizontalRule(document, COLORS.text, { x, y: LINE_Y, width });
    drawText(document, label, TEXT_STYLES.strong, { x, y: LINE_Y + 6, width });
    drawText(document, 'Meno, dátum a podpis', TEXT_STYLES.note, { x, y: document.y + 1, width });
  }
}
