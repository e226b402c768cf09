import {
  type DayAttendance,
  getRevisionTime,
  type Instant,
  listUnlinkedPhotos,
  type LogEntry,
  omitDeletedEntries,
  type Photo,
  type Weather,
} from '@logbook/domain';
import type { Local } from '../../../database/record-queries';
import type { LogDraft } from '../drafts/log-draft';
import type { DayLog } from '../log-queries';

export type DayItem = { key: string } & (
  | { type: 'entry'; entry: Local<LogEntry>; photos: Local<Photo>[]; isAddendum: boolean }
  | { type: 'draft'; draft: LogDraft }
  | { type: 'photos'; photos: Local<Photo>[] }
  | { type: 'heading'; section: 'addenda' | 'signed' }
  | { type: 'laterSummary'; attendance: DayAttendance | null; weather: Weather | undefined }
);

/** Returns the items newest first. The photos without an entry form one item, at the time of the latest. */
function listSectionItems(
  { entries, photos, drafts }: Pick<DayLog, 'entries' | 'photos' | 'drafts'>,
  isAddendum: boolean,
): DayItem[] {
  const items: (DayItem & { at: Instant })[] = drafts.map((draft) => ({
    type: 'draft',
    key: draft.id,
    at: draft.createdAt,
    draft,
  }));
  for (const entry of entries) {
    const linkedPhotos = entry.isDeleted ? [] : photos.filter((photo) => photo.logEntryId === entry.id);
    const at = isAddendum ? getRevisionTime(entry) : entry.createdAt;
    items.push({ type: 'entry', key: entry.revisionId, at, entry, photos: linkedPhotos, isAddendum });
  }

  const otherPhotos = listUnlinkedPhotos(photos, omitDeletedEntries(entries));
  const latestPhoto = otherPhotos.at(-1);
  if (latestPhoto) {
    items.push({
      type: 'photos',
      key: isAddendum ? 'addendumPhotos' : 'photos',
      at: latestPhoto.takenAt,
      photos: otherPhotos,
    });
  }
  return items.sort((left, right) => Date.parse(right.at) - Date.parse(left.at));
}

/** On a signed day the addenda come first, and each part has a heading. */
export function listDayItems(dayLog: DayLog): DayItem[] {
  const { signatures, addenda, drafts } = dayLog;
  if (signatures.length === 0) return listSectionItems(dayLog, false);

  const items = listSectionItems({ ...addenda, drafts }, true);
  if (items.length > 0) {
    items.unshift({ type: 'heading', key: 'addenda', section: 'addenda' });
    items.push({ type: 'heading', key: 'signed', section: 'signed' });
  }
  items.push(...listSectionItems({ ...dayLog, drafts: [] }, false));

  const { attendance } = addenda;
  const weather = addenda.weatherReadings.at(-1);
  if (attendance || weather) items.push({ type: 'laterSummary', key: 'laterSummary', attendance, weather });
  return items;
}
