import { createRequire } from 'node:module';
import type { Instant } from '@logbook/domain';
import PDFDocument from 'pdfkit';

export type PdfDocument = PDFKit.PDFDocument;

const require = createRequire(import.meta.url);

/** Roboto covers Slovak and Cyrillic. The standard PDF fonts cover neither, and pdfkit has no font fallback. */
export const FONT_PATHS = {
  regular: require.resolve('@expo-google-fonts/roboto/400Regular/Roboto_400Regular.ttf'),
  medium: require.resolve('@expo-google-fonts/roboto/500Medium/Roboto_500Medium.ttf'),
  bold: require.resolve('@expo-google-fonts/roboto/700Bold/Roboto_700Bold.ttf'),
};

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
