import type { Member } from '../members/member';
import { hasRole } from '../members/permissions';
import { calculateDistanceM, type Geofence, isOnSite, type LocationFix } from '../projects/geofence';
import type { Day } from '../time/day';
import type { Instant } from '../time/local-time';
import type { ImageSize, Shape } from './shape';

/** Only `site` photos appear in the grid, the log and reports. The other kinds are attachments. */
export const PHOTO_KINDS = ['site', 'task', 'message'] as const;

export type PhotoKind = (typeof PHOTO_KINDS)[number];

interface PhotoContent extends ImageSize {
  id: string;
  projectId: string;
  kind: PhotoKind;
  /** The log day. It can differ from the day of `takenAt`. */
  day: Day;
  takenAt: Instant;
  caption: string | null;
  shapes: Shape[];
}

export interface PhotoInput extends PhotoContent {
  fix: LocationFix | null;
}

/** The stored fields of a photo. */
export interface PhotoFields extends PhotoContent {
  uid: string;
  logEntryId: string | null;
  /** Off-site coordinates are sent only to the author. */
  lat: number | null;
  lng: number | null;
  /** The distance from the site pin; `null` for a photo taken on site or without a position. */
  offSiteDistanceM: number | null;
  /** Set once a signature of the log covers the photo. Nobody can change it afterwards. */
  isSigned: boolean;
}

/** The URLs are API paths. A rendition's URL is `null` until the upload is done, and changes with `shapes`. */
export interface Photo extends PhotoFields {
  /** The states `uploading` and `failed` exist only on the author's phone. */
  uploadState: 'queued' | 'done';
  originalUrl: string;
  /** Also `null` without shapes. */
  annotatedUrl: string | null;
  previewUrl: string | null;
  thumbnailUrl: string | null;
}

export type PhotoEdit = Partial<Pick<PhotoFields, 'caption' | 'day' | 'shapes'>>;

export function createPhotoFields({ fix, ...content }: PhotoInput, uid: string, site: Geofence): PhotoFields {
  const offSiteDistanceM = fix && !isOnSite(site, fix) ? Math.round(calculateDistanceM(site, fix)) : null;
  return {
    ...content,
    uid,
    logEntryId: null,
    lat: fix?.lat ?? null,
    lng: fix?.lng ?? null,
    offSiteDistanceM,
    isSigned: false,
  };
}

/** Creates the record of a photo whose file the server does not have yet. */
export function createQueuedPhoto(fields: PhotoFields, originalUrl: string): Photo {
  return { ...fields, uploadState: 'queued', originalUrl, annotatedUrl: null, previewUrl: null, thumbnailUrl: null };
}

/** Returns the fields that `edit` changes. A photo that moves to another day loses its link to an entry. */
export function getPhotoChanges(photo: Pick<Photo, 'day'>, edit: PhotoEdit): Partial<PhotoFields> {
  return edit.day === undefined || edit.day === photo.day ? edit : { ...edit, logEntryId: null };
}

/** Returns whether `member` may edit or delete `photo`. */
export function canChangePhoto(member: Pick<Member, 'uid' | 'role'>, photo: Pick<Photo, 'uid'>): boolean {
  return hasRole(member, 'manager') || photo.uid === member.uid;
}

/** Returns those of a day's `photos` that are linked to none of its `entries`. */
export function listUnlinkedPhotos<Item extends Photo>(photos: Item[], entries: { id: string }[]): Item[] {
  return photos.filter((photo) => !entries.some((entry) => entry.id === photo.logEntryId));
}
