import type { PdfDocument } from './create-document';
import { PAGE } from './theme';

/** Starts a new page unless `height` fits below `document.y`, and returns whether it did. */
export function reserveHeight(document: PdfDocument, height: number): boolean {
  if (document.y + height <= PAGE.contentBottom) return false;
  document.addPage();
  return true;
}
