import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { createDocument, type PdfDocument } from './create-document';
import { flushPageContent } from './flush-page-content';
import { drawPageFooter, drawPageHeader, type PageFrame } from './page-frame';
import { drawSectionStatus, type SectionStatus } from './section-status';
import { drawText } from './text';
import { BLOCK_GAP, PAGE, TEXT_STYLES, type TextStyle } from './theme';

/** A part of a report that starts on a new page, such as one day of the log. */
export interface ReportSection {
  title: string;
  /** Short text at the right of `title`. */
  detail?: string;
  /** Takes the position of `detail`, on the first page only. */
  status?: SectionStatus;
  /** Draws the content from `document.y` downwards. */
  draw: (document: PdfDocument) => void | Promise<void>;
}

const TITLE_GAP = 9;
const DETAIL_WIDTH = 150;
/** Larger than a day's photos, so that writing keeps up with drawing. */
const WRITE_BUFFER_BYTES = 2 ** 22;

function drawSectionTitle(
  document: PdfDocument,
  { title, detail, status }: Omit<ReportSection, 'draw'>,
  style: TextStyle,
): void {
  const box = { x: PAGE.left, y: document.y + BLOCK_GAP, width: PAGE.width };
  if (detail) {
    const y = box.y + style.size - TEXT_STYLES.titleDetail.size;
    drawText(document, detail, TEXT_STYLES.titleDetail, { ...box, y, align: 'right' });
  }
  if (status) drawSectionStatus(document, status, box.y + style.size);
  drawText(document, title, style, { ...box, width: PAGE.width - (detail || status ? DETAIL_WIDTH : 0) });
  document.y += TITLE_GAP;
}

async function drawSection(document: PdfDocument, section: ReportSection): Promise<void> {
  const { title, detail, draw } = section;
  const pages = [document.addPage().page];
  document.outline.addItem(title);
  drawSectionTitle(document, section, TEXT_STYLES.title);

  function handlePageAdded(): void {
    pages.push(document.page);
    drawSectionTitle(document, { title: `${title} · pokračovanie`, detail }, TEXT_STYLES.figure);
  }
  document.on('pageAdded', handlePageAdded);
  await draw(document);
  document.off('pageAdded', handlePageAdded);
  for (const page of pages) flushPageContent(document, page);
}

async function drawPages(document: PdfDocument, frame: PageFrame, sections: ReportSection[]): Promise<void> {
  const logo = frame.logo && document.openImage(frame.logo);
  document.on('pageAdded', () => drawPageHeader(document, frame, logo));
  for (const section of sections) {
    await drawSection(document, section);
    // Lets the output stream drain, so that finished sections leave memory.
    await yieldToEventLoop();
  }

  const { count: pageCount } = document.bufferedPageRange();
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    document.switchToPage(pageIndex);
    drawPageFooter(document, frame, pageIndex + 1, pageCount);
  }
}

/** Writes a PDF with `frame` on every page. A page that continues a section repeats its title. */
export async function renderReport(frame: PageFrame, sections: ReportSection[], outputPath: string): Promise<void> {
  const document = createDocument({
    title: `${frame.title}, ${frame.period}`,
    author: frame.companyName,
    createdAt: frame.createdAt,
  });
  await Promise.all([
    pipeline(document, createWriteStream(outputPath, { highWaterMark: WRITE_BUFFER_BYTES })),
    drawPages(document, frame, sections).finally(() => document.end()),
  ]);
}
