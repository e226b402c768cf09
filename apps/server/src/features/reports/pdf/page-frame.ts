import type { Instant } from '@logbook/domain';
import { formatDateTime, formatPageNumber, formatSingleLine } from '../report-texts';
import type { PdfDocument } from './create-document';
import { drawHorizontalRule, RULE_THICKNESS } from './rule';
import type { LabelledValue } from './stat-box';
import { drawText } from './text';
import { COLORS, PAGE, TEXT_STYLES } from './theme';

/** The content that every page of a report repeats. */
export interface PageFrame {
  companyName: string;
  /** The line below `companyName`. */
  companyDetails: string;
  /** A valid PNG image. */
  logo: Buffer | undefined;
  title: string;
  period: string;
  facts: LabelledValue[];
  createdAt: Instant;
}

const LOGO = { y: 37, height: 36, maxWidth: 110, gap: 9 };
const HEADLINE_Y = 41;
const TITLE_WIDTH = 180;
const RULER = { height: 6.5, tickGap: 7.5, ticksPerMajorTick: 5 };
const FACT_GAP = 12;
const FOOTER_Y = 794;

/** Returns the width that the logo and its gap take. */
function drawLogo(document: PdfDocument, logo: PDFKit.OpenedImage | undefined): number {
  if (!logo) return 0;
  const width = Math.min(LOGO.maxWidth, (LOGO.height * logo.width) / logo.height);
  document.image(logo, PAGE.left, LOGO.y, { fit: [width, LOGO.height], valign: 'center' });
  return width + LOGO.gap;
}

function drawRuler(document: PdfDocument, y: number): void {
  document.rect(PAGE.left, y, PAGE.width, RULER.height).fill(COLORS.accent);
  for (let index = 1; index * RULER.tickGap < PAGE.width; index++) {
    const height = index % RULER.ticksPerMajorTick === 0 ? 4.2 : 2;
    document.rect(PAGE.left + index * RULER.tickGap, y, RULE_THICKNESS, height);
  }
  document.fill(COLORS.text);
}

function drawFacts(document: PdfDocument, facts: LabelledValue[], y: number): void {
  const columnWidth = PAGE.width / facts.length;
  let bottom = y;
  for (const [index, { label, value }] of facts.entries()) {
    const column = { x: PAGE.left + index * columnWidth, width: columnWidth - FACT_GAP };
    drawText(document, label, TEXT_STYLES.label, { ...column, y });
    drawText(document, formatSingleLine(value), TEXT_STYLES.strong, { ...column, y: document.y });
    bottom = Math.max(bottom, document.y);
  }
  document.y = bottom;
}

/** Draws the header, whose height grows with long names, and moves `document.y` below it. */
export function drawPageHeader(document: PdfDocument, frame: PageFrame, logo: PDFKit.OpenedImage | undefined): void {
  const titleColumn = { x: PAGE.right - TITLE_WIDTH, width: TITLE_WIDTH, align: 'right' } as const;
  drawText(document, frame.title, TEXT_STYLES.headline, { ...titleColumn, y: HEADLINE_Y });
  drawText(document, frame.period, TEXT_STYLES.note, { ...titleColumn, y: document.y });

  const companyX = PAGE.left + drawLogo(document, logo);
  const companyColumn = { x: companyX, width: titleColumn.x - companyX };
  drawText(document, formatSingleLine(frame.companyName), TEXT_STYLES.headline, { ...companyColumn, y: HEADLINE_Y });
  drawText(document, formatSingleLine(frame.companyDetails), TEXT_STYLES.note, { ...companyColumn, y: document.y });

  const rulerY = document.y + 13;
  drawRuler(document, rulerY);
  drawFacts(document, frame.facts, rulerY + RULER.height + 11.5);
}

export function drawPageFooter(document: PdfDocument, frame: PageFrame, pageNumber: number, pageCount: number): void {
  drawHorizontalRule(document, COLORS.separator, { x: PAGE.left, y: FOOTER_Y, width: PAGE.width });
  const box = { x: PAGE.left, y: FOOTER_Y + 9, width: PAGE.width };
  drawText(
    document,
    `Vytvorené ${formatDateTime(frame.createdAt)} v aplikácii Stavebný denník`,
    TEXT_STYLES.label,
    box,
  );
  drawText(document, formatPageNumber(pageNumber, pageCount), TEXT_STYLES.pageNumber, { ...box, align: 'right' });
}
