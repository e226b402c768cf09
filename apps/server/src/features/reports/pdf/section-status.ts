import type { PdfDocument } from './create-document';
import { drawText, measureTextWidth } from './text';
import { PAGE, TEXT_STYLES } from './theme';

export interface SectionStatus {
  text: string;
  color: string;
  /** SVG path data of an outline in a 24 × 24 box. */
  iconPath: string;
}

const ICON_SIZE = 11;
const ICON_GAP = 4;

/** Draws `status` at the right margin, on the line that ends at `bottom`. */
export function drawSectionStatus(
  document: PdfDocument,
  { text, color, iconPath }: SectionStatus,
  bottom: number,
): void {
  const style = { ...TEXT_STYLES.strong, color };
  const y = bottom - style.size;
  const iconX = PAGE.right - measureTextWidth(document, text, style) - ICON_GAP - ICON_SIZE;
  document
    .save()
    .translate(iconX, y - 1)
    .scale(ICON_SIZE / 24);
  document.lineWidth(2.2).lineJoin('round').lineCap('round').path(iconPath).stroke(color).restore();
  drawText(document, text, style, { x: PAGE.left, y, width: PAGE.width, align: 'right' });
}
