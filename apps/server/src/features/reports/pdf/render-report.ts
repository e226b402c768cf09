import { buffer } from 'node:stream/consumers';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { createDocument, type PdfDocument } from './create-document';
import { drawPageFooter, drawPageHeader, type PageFrame } from './page-frame';
import { drawText } from './text';
import { BLOCK_GAP, PAGE, TEXT_STYLES, type TextStyle } from './theme';

/** A part of a report that starts on a new page, such as one day of the log. */
export interface ReportSection {
  title: string;
  /** Short text at the right of `title`. */
  detail?: string;
  /** Draws the content from `document.y` downwards. */
  draw: (document: PdfDocument) => void;
}

const TITLE_GAP = 9;
const DETAIL_WIDTH = 150;

/** Returns a PDF with `frame` on every page. A page that continues a section repeats its title. */
export async function renderReport(frame: PageFrame, sections: ReportSection[]): Promise<Buffer> {
  const document = createDocument({
    title: `${frame.title}, ${frame.period}`,
    author: frame.companyName,
    createdAt: frame.createdAt,
  });
  const logo = frame.logo && document.openImage(frame.logo);

  function drawPageTop(title: string, style: TextStyle, detail: string | undefined): void {
    drawPageHeader(document, frame, logo);
    const box = { x: PAGE.left, y: document.y + BLOCK_GAP, width: PAGE.width };
    if (detail) {
      const y = box.y + style.size - TEXT_STYLES.titleDetail.size;
      drawText(document, detail, TEXT_STYLES.titleDetail, { ...box, y, align: 'right' });
    }
    drawText(document, title, style, { ...box, width: PAGE.width - (detail ? DETAIL_WIDTH : 0) });
    document.y += TITLE_GAP;
  }

  for (const { title, detail, draw } of sections) {
    document.addPage();
    document.outline.addItem(title);
    drawPageTop(title, TEXT_STYLES.title, detail);

    const handlePageAdded = (): void => drawPageTop(`${title} · pokračovanie`, TEXT_STYLES.figure, detail);
    document.on('pageAdded', handlePageAdded);
    draw(document);
    document.off('pageAdded', handlePageAdded);
    // Lets other requests run during a long report.
    await yieldToEventLoop();
  }

  const { count: pageCount } = document.bufferedPageRange();
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    document.switchToPage(pageIndex);
    drawPageFooter(document, frame, pageIndex + 1, pageCount);
  }
  document.end();
  return buffer(document);
}
