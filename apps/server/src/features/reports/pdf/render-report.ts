import { once } from 'node:events';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { ApiError } from '@logbook/domain';
import { createDocument, type PdfDocument } from './create-document';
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

/** Returns a PDF with `frame` on every page. A page that continues a section repeats its title. */
export async function renderReport(frame: PageFrame, sections: ReportSection[], signal?: AbortSignal): Promise<Buffer> {
  const document = createDocument({
    title: `${frame.title}, ${frame.period}`,
    author: frame.companyName,
    createdAt: frame.createdAt,
  });
  // Collecting the chunks as they are written keeps one copy of each photo. `stream/consumers` would make three.
  const chunks: Buffer[] = [];
  document.on('data', (chunk: Buffer) => chunks.push(chunk));
  const logo = frame.logo && document.openImage(frame.logo);

  function drawPageTop(title: string, style: TextStyle, { detail, status }: Partial<ReportSection>): void {
    drawPageHeader(document, frame, logo);
    const box = { x: PAGE.left, y: document.y + BLOCK_GAP, width: PAGE.width };
    if (detail) {
      const y = box.y + style.size - TEXT_STYLES.titleDetail.size;
      drawText(document, detail, TEXT_STYLES.titleDetail, { ...box, y, align: 'right' });
    }
    if (status) drawSectionStatus(document, status, box.y + style.size);
    drawText(document, title, style, { ...box, width: PAGE.width - (detail || status ? DETAIL_WIDTH : 0) });
    document.y += TITLE_GAP;
  }

  for (const section of sections) {
    if (signal?.aborted) throw new ApiError('invalid_input', 'the client closed the connection');
    const { title, detail, draw } = section;
    document.addPage();
    document.outline.addItem(title);
    drawPageTop(title, TEXT_STYLES.title, section);

    const handlePageAdded = (): void => drawPageTop(`${title} · pokračovanie`, TEXT_STYLES.figure, { detail });
    document.on('pageAdded', handlePageAdded);
    await draw(document);
    document.off('pageAdded', handlePageAdded);
    // Lets other requests run during a long report.
    await yieldToEventLoop();
  }

  const { count: pageCount } = document.bufferedPageRange();
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    document.switchToPage(pageIndex);
    drawPageFooter(document, frame, pageIndex + 1, pageCount);
    await yieldToEventLoop();
  }
  const ended = once(document, 'end');
  document.end();
  await ended;
  return Buffer.concat(chunks);
}
