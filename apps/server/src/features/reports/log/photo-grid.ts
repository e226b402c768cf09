import { formatTime, getLocalDay, type Photo } from '@logbook/domain';
import type { PdfDocument } from '../pdf/create-document';
import { reserveHeight } from '../pdf/reserve-height';
import { drawText, measureTextHeight } from '../pdf/text';
import { BLOCK_GAP, COLORS, PAGE, TEXT_STYLES } from '../pdf/theme';
import { formatDateTime, formatSingleLine } from '../report-texts';
import type { LogReportDay } from './load-log-report';

/** Returns a valid JPEG, or `undefined` when the file of `photo` is not available. */
export type PhotoReader = (photo: Photo) => Promise<Buffer | undefined>;

interface PhotoGrid {
  title: string;
  photos: Photo[];
  reportDay: LogReportDay;
  readPhoto: PhotoReader;
}

const COLUMN_COUNT = 4;
const GAP = 7;
const CELL_WIDTH = (PAGE.width - (COLUMN_COUNT - 1) * GAP) / COLUMN_COUNT;
const IMAGE_HEIGHT = { min: 60, max: 130 };
const CORNER_RADIUS = 4;
const CAPTION_GAP = 3;
const TITLE_HEIGHT = 17;

/** The numbers run through the signed photos and then through the addenda. */
export function getPhotoNumber({ photos, addenda }: LogReportDay, photoId: string): number {
  return [...photos, ...addenda.photos].findIndex((photo) => photo.id === photoId) + 1;
}

function formatCaption({ id, takenAt, caption }: Photo, reportDay: LogReportDay): string {
  const time = getLocalDay(takenAt) === reportDay.day ? formatTime(takenAt) : formatDateTime(takenAt);
  return formatSingleLine(`${getPhotoNumber(reportDay, id)}. ${caption ?? 'Fotka'} (${time})`);
}

/** The photo is never cropped, because its annotation can lie at any edge. */
function drawImage(
  document: PdfDocument,
  jpeg: Buffer | undefined,
  { x, y, height }: Record<'x' | 'y' | 'height', number>,
): void {
  if (!jpeg) {
    document.roundedRect(x, y, CELL_WIDTH, height, CORNER_RADIUS).fill(COLORS.panel);
    drawText(document, 'Súbor fotky nie je dostupný', TEXT_STYLES.note, {
      x: x + GAP,
      y: y + GAP,
      width: CELL_WIDTH - 2 * GAP,
    });
    return;
  }
  const image = document.openImage(jpeg);
  const scale = Math.min(CELL_WIDTH / image.width, height / image.height);
  document
    .save()
    .roundedRect(x, y, image.width * scale, image.height * scale, CORNER_RADIUS)
    .clip();
  document.image(image, x, y, { scale }).restore();
}

/** Draws `photos` in rows of four. */
export async function drawPhotoGrid(document: PdfDocument, grid: PhotoGrid): Promise<void> {
  const { title, photos, reportDay, readPhoto } = grid;
  if (photos.length === 0) return;

  for (let startIndex = 0; startIndex < photos.length; startIndex += COLUMN_COUNT) {
    const rowPhotos = photos.slice(startIndex, startIndex + COLUMN_COUNT);
    const jpegs = await Promise.all(rowPhotos.map(readPhoto));
    const captions = rowPhotos.map((photo) => formatCaption(photo, reportDay));
    const fittedHeights = rowPhotos.map((photo) => (CELL_WIDTH * photo.heightPx) / photo.widthPx);
    const height = Math.min(IMAGE_HEIGHT.max, Math.max(IMAGE_HEIGHT.min, ...fittedHeights));
    const captionHeights = captions.map((text) => measureTextHeight(document, text, TEXT_STYLES.note, CELL_WIDTH));
    const rowHeight = height + CAPTION_GAP + Math.max(...captionHeights);

    const isNewPage = reserveHeight(document, rowHeight + (startIndex === 0 ? TITLE_HEIGHT : 0));
    const hasTitle = startIndex === 0 || isNewPage;
    const y = document.y + (hasTitle ? TITLE_HEIGHT : 0);
    if (hasTitle) drawText(document, title, TEXT_STYLES.heading, { x: PAGE.left, y: document.y, width: PAGE.width });
    for (const [columnIndex, caption] of captions.entries()) {
      const x = PAGE.left + columnIndex * (CELL_WIDTH + GAP);
      drawImage(document, jpegs[columnIndex], { x, y, height });
      drawText(document, caption, TEXT_STYLES.note, { x, y: y + height + CAPTION_GAP, width: CELL_WIDTH });
    }
    document.y = y + rowHeight + GAP;
  }
  document.y += BLOCK_GAP - GAP;
}
