import type { PdfDocument } from './create-document';

/**
 * Compresses and writes what is drawn on `page`, and continues the page in a second content stream, which later takes
 * the footer. Otherwise a buffered page keeps one `Buffer` per drawing operator until the end of the document.
 */
export function flushPageContent(document: PdfDocument, page: PDFKit.PDFPage): void {
  const body = page.content;
  page.content = document.ref({});
  Object.assign(page.dictionary.data, { Contents: [body, page.content] });
  body.end(undefined);
}
