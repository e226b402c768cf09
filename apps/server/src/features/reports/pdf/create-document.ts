import { createRequire } from 'node:module';
import type { Instant } from '@logbook/domain';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import PDFDocument from 'pdfkit';

export type PdfDocument = PDFKit.PDFDocument;

const require = createRequire(import.meta.url);

/** Roboto covers Slovak and Cyrillic. The standard PDF fonts cover neither, and pdfkit has no font fallback. */
const FONT_PATHS = {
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

/** The first use of a font parses its tables. This gives each font its own turn of the event loop. */
export async function loadFonts(document: PdfDocument): Promise<void> {
  for (const name of Object.keys(FONT_PATHS)) {
    await yieldToEventLoop();
    document.font(name).widthOfString('Av');
  }
}
