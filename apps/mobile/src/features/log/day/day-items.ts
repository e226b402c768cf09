import { type Instant, listUnlinkedPhotos, type LogEntry, type Photo } from '@logbook/domain';
import type { Local } from '../../../database/record-queries';
import type { LogDraft } from '../drafts/log-draft';
import type { DayLog } from '../log-queries';

export type DayItem = { key: string; at: Instant } & (
  | { type: 'entry'; entry: Local<LogEntry>; photos: Local<Photo>[] }
  | { type: 'draft'; draft: LogDraft }
  | { type: 'photos'; photos: Local<Photo>[] }
);

/** Returns the items of a day, newest first. The photos without an entry form one item, at the time of the latest. */
export function listDayItems({ entries, drafts, photos }: DayLog): DayItem[] {
  const items: DayItem[] = drafts.map((draft) => ({ type: 'draft', key: draft.id, at: draft.createdAt, draft }));
  for (const entry of entries) {
    const linkedPhotos = photos.filter((photo) => photo.logEntryId === entry.id);
    items.push({ type: 'entry', key: entry.id, at: entry.createdAt, entry, photos: linkedPhotos });
  }

  const otherPhotos = listUnlinkedPhotos(photos, entries).reverse();
  const [latestPhoto] = otherPhotos;
  if (latestPhoto) items.push({ type: 'photos', key: 'photos', at: latestPhoto.takenAt, photos: otherPhotos });
  return items.sort((left, right) => Date.parse(right.at) - Date.parse(left.at));
}
