import { type Day, groupBy, type Photo } from '@logbook/domain';
import type { Local } from '../../../database/record-queries';
import type { PhotoPage } from '../photo-lists';

export type GridRow =
  | { type: 'header'; key: string; day: Day; photoCount: number }
  | { type: 'photos'; key: string; photos: Local<Photo>[] };

/** Returns a header for each day of `pages`, followed by that day's photos in rows of `columnCount`. */
export function listGridRows(pages: PhotoPage[], columnCount: number): GridRow[] {
  const photos = pages.flatMap((page) => page.photos);
  const countByDay = new Map(pages.flatMap((page) => page.dayCounts));
  const rows: GridRow[] = [];
  for (const [day, dayPhotos] of groupBy(photos, (photo) => photo.day)) {
    rows.push({ type: 'header', key: day, day, photoCount: countByDay.get(day) ?? dayPhotos.length });
    for (let index = 0; index < dayPhotos.length; index += columnCount) {
      rows.push({ type: 'photos', key: `${day} ${index}`, photos: dayPhotos.slice(index, index + columnCount) });
    }
  }
  return rows;
}
