import { sumBy } from '@logbook/domain';
import { splitIntoFontRuns } from '../../../fonts';
import type { PdfDocument } from './create-document';
import { reserveHeight } from './reserve-height';
import type { TextStyle } from './theme';
import { wrapText } from './wrap-text';

export interface TextBox {
  x: number;
  y: number;
  width: number;
  align?: 'left' | 'right';
}

const LINE_GAP = 4.5;

function getLineHeight(style: TextStyle): number {
  return style.size + LINE_GAP;
}

export function measureTextWidth(document: PdfDocument, text: string, style: TextStyle): number {
  return sumBy(splitIntoFontRuns(text, style.font), (run) =>
    document.font(run.font, style.size).widthOfString(run.text),
  );
}

function listLines(document: PdfDocument, text: string, style: TextStyle, width: number): string[] {
  return wrapText(text, width, (piece) => measureTextWidth(document, piece, style));
}

export function measureTextHeight(document: PdfDocument, text: string, style: TextStyle, width: number): number {
  return listLines(document, text, style, width).length * getLineHeight(style);
}

function drawLine(document: PdfDocument, line: string, style: TextStyle, { x, width, align }: TextBox): void {
  const { y } = document;
  document.x = align === 'right' ? x + width - measureTextWidth(document, line, style) : x;
  document.fillColor(style.color);
  for (const run of splitIntoFontRuns(line, style.font)) {
    // Each call advances `document.x` by the width of its text.
    document.font(run.font, style.size).text(run.text, document.x, y, { lineBreak: false });
  }
  document.y = y + getLineHeight(style);
}

/** Draws wrapped text on the current page, and moves `document.y` below it. */
export function drawText(document: PdfDocument, text: string, style: TextStyle, box: TextBox): void {
  document.y = box.y;
  for (const line of listLines(document, text, style, box.width)) drawLine(document, line, style, box);
}

/** Like `drawText`, but continues on a new page at the end of the content area. */
export function drawMultiPageText(document: PdfDocument, text: string, style: TextStyle, box: TextBox): void {
  document.y = box.y;
  for (const line of listLines(document, text, style, box.width)) {
    reserveHeight(document, getLineHeight(style));
    drawLine(document, line, style, box);
  }
}
