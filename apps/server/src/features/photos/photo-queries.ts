import {
  createQueuedPhoto,
  type DayRange,
  getOriginalUrl,
  type Instant,
  type Photo,
  type PhotoFields,
  type PhotoFileKey,
  type ProjectKey,
} from '@logbook/domain';
import { type SelectQueryBuilder, sql } from 'kysely';
import { matchAny } from '../../database/match-any';
import type { Database, Tables } from '../../database/tables';
import { getRenditionUrl } from './photo-paths';

type PhotoRow = PhotoFields & { hasFile: boolean };

export type PhotoChanges = Partial<PhotoFields> & { deletedAt?: Instant };

const hasFileExpression = sql<boolean>`exists (select from photo_files where photo_files.id = photos.id)`;

function selectPhotos(database: Database, companyId: string): SelectQueryBuilder<Tables, 'photos', PhotoRow> {
  return database
    .selectFrom('photos')
    .select(['id', 'projectId', 'uid', 'kind', 'day', 'takenAt', 'caption', 'widthPx', 'heightPx', 'shapes'])
    .select(['logEntryId', 'lat', 'lng', 'offSiteDistanceM', 'isSigned'])
    .select(hasFileExpression.as('hasFile'))
    .where('companyId', '=', companyId)
    .where('deletedAt', 'is', null);
}

function convertToPhoto(companyId: string, { hasFile, ...fields }: PhotoRow): Photo {
  const photo = createQueuedPhoto(fields, getOriginalUrl({ companyId, ...fields }));
  if (!hasFile) return photo;
  return {
    ...photo,
    uploadState: 'done',
    annotatedUrl: photo.shapes.length > 0 ? getRenditionUrl(companyId, photo, 'annotated') : null,
    previewUrl: getRenditionUrl(companyId, photo, 'preview'),
    thumbnailUrl: getRenditionUrl(companyId, photo, 'thumbnail'),
  };
}

export async function listPhotosByIds(database: Database, companyId: string, ids: string[]): Promise<Photo[]> {
  const rows = await selectPhotos(database, companyId).where('id', '=', matchAny(ids)).execute();
  return rows.map((row) => convertToPhoto(companyId, row));
}

/** Returns `undefined` also for a deleted photo, and for a photo of another project. */
export async function findPhoto(database: Database, key: PhotoFileKey): Promise<Photo | undefined> {
  const photos = await listPhotosByIds(database, key.companyId, [key.id]);
  return photos.find((photo) => photo.projectId === key.projectId);
}

/** Returns the photos of the log of `project` in `range`, oldest first. Off-site coordinates are not filtered. */
export async function listSitePhotos(database: Database, project: ProjectKey, range: DayRange): Promise<Photo[]> {
  const rows = await selectPhotos(database, project.companyId)
    .where('projectId', '=', project.id)
    .where('kind', '=', 'site')
    .where((builder) => builder.between('day', range.from, range.to))
    .orderBy('day')
    .orderBy('takenAt')
    .orderBy('id')
    .execute();
  return rows.map((row) => convertToPhoto(project.companyId, row));
}

export async function insertPhoto(database: Database, companyId: string, photo: PhotoFields): Promise<void> {
  await database
    .insertInto('photos')
    .values({ ...photo, companyId, shapes: JSON.stringify(photo.shapes) })
    .execute();
}

export async function updatePhotoRow(database: Database, key: PhotoFileKey, changes: PhotoChanges): Promise<void> {
  if (Object.keys(changes).length === 0) return;
  await database
    .updateTable('photos')
    .set({ ...changes, shapes: changes.shapes && JSON.stringify(changes.shapes) })
    .where('companyId', '=', key.companyId)
    .where('id', '=', key.id)
    .execute();
}

/** Locks the site photos among `ids` and returns their ids. It restores a deleted one whose file the server has. */
export async function markPhotosSigned(database: Database, project: ProjectKey, ids: string[]): Promise<string[]> {
  const rows = await database
    .updateTable('photos')
    .set({ isSigned: true, deletedAt: null })
    .where('companyId', '=', project.companyId)
    .where('projectId', '=', project.id)
    .where('kind', '=', 'site')
    .where('id', '=', matchAny(ids))
    .where((builder) => builder('deletedAt', 'is', null).or(hasFileExpression))
    .returning('id')
    .execute();
  return rows.map((row) => row.id);
}
