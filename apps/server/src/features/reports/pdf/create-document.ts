import type { Instant } from '@logbook/domain';
import PDFDocument from 'pdfkit';
import { FONT_PATHS } from '../../../fonts';

export type PdfDocument = PDFKit.PDFDocument;

/** Creates a document without pages. Pages are buffered, because each footer needs the page count. */
export function createDocument(metadata: { title: string; author: string; createdAt: Instant }): PdfDocument {
  const document = new PDFDocument({
    size: 'A4',
    margin: 0,
    autoFirstPage: false,
    bufferPages: true,
    lang: 'sk',
    info: { Title: metadata.title, Author: metadata.author, CreationDate: new Date(metadata.createdAt) },
  });
  for (const [name, fontPath] of Object.entries(FONT_PATHS)) document.registerFont(name, fontPath);
  return document;
}
