import type { PdfDocument } from './create-document';

export const RULE_THICKNESS = 0.6;

export function drawHorizontalRule(
  document: PdfDocument,
  color: string,
  line: { x: number; y: number; width: number },
): void {
  document.rect(line.x, line.y, line.width, RULE_THICKNESS).fill(color);
}

export function drawVerticalRule(
  document: PdfDocument,
  color: string,
  line: { x: number; y: number; height: number },
): void {
  document.rect(line.x, line.y, RULE_THICKNESS, line.height).fill(color);
}
