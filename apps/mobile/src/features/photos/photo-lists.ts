import { type Day, getProjectScopeId, type Photo } from '@logbook/domain';
import { listRecords, type Local, readEntities, selectRecords } from '../../database/record-queries';
import { ATTACHMENT_KEY_PREFIX, getSortKey } from '../../database/sort-keys';
import type { Database } from '../../database/tables';
import { countRecordsByDay } from '../log/calendar/day-activity-queries';

export interface PhotoPage {
  photos: Local<Photo>[];
  /** The total of each day of `photos`, including the photos on other pages. */
  dayCounts: [Day, number][];
  nextCursor: string | null;
}

export const FIRST_PAGE_CURSOR = ATTACHMENT_KEY_PREFIX;
export const PAGE_SIZE = 90;

/** Lists the site photos that follow `cursor`, newest first. */
export function listSitePhotos(
  database: Database,
  projectId: string,
  limit: number,
  cursor: string = FIRST_PAGE_CURSOR,
): Promise<Local<Photo>[]> {
  const query = selectRecords(database, 'photo', { scopeId: getProjectScopeId(projectId) });
  return readEntities(query.where('sortKey', '<', cursor).orderBy('sortKey', 'desc').limit(limit));
}

/** Lists the site photos of one log day, oldest first. */
export function listDayPhotos(database: Database, projectId: string, day: Day): Promise<Local<Photo>[]> {
  return listRecords(database, 'photo', { scopeId: getProjectScopeId(projectId), days: { from: day, to: day } });
}

/** Lists the photos of tasks and messages, newest first. */
export function listAttachmentPhotos(database: Database, projectId: string, limit: number): Promise<Local<Photo>[]> {
  const query = selectRecords(database, 'photo', { scopeId: getProjectScopeId(projectId) });
  return readEntities(query.where('sortKey', '>=', ATTACHMENT_KEY_PREFIX).orderBy('sortKey', 'desc').limit(limit));
}

/** Reads one page of the grid. Its cost does not depend on the number of photos in the project. */
export async function getPhotoPage(database: Database, projectId: string, cursor: string): Promise<PhotoPage> {
  const photos = await listSitePhotos(database, projectId, PAGE_SIZE, cursor);
  const [newestPhoto] = photos;
  const oldestPhoto = photos.at(-1);
  if (!newestPhoto || !oldestPhoto) return { photos, dayCounts: [], nextCursor: null };

  const days = { from: oldestPhoto.day, to: newestPhoto.day };
  const countByDay = await countRecordsByDay(database, 'photo', { projectId, days });
  return {
    photos,
    dayCounts: [...countByDay],
    nextCursor: photos.length === PAGE_SIZE ? getSortKey('photo', oldestPhoto) : null,
  };
}
