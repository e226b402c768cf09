import type { Day, Instant, Photo, PhotoKind } from '@logbook/domain';
import type { LocalWrite } from './local-store';
import type { Database } from './tables';

/** Where a picked photo belongs. */
export interface PhotoTarget {
  projectId: string;
  kind: PhotoKind;
  day: Day;
  /** The existing record whose form holds the photo. */
  parentId?: string;
}

/** `day` defaults to the day on which the camera or the gallery returns the photo. */
export type CaptureTarget = Omit<PhotoTarget, 'day'> & { day?: Day };

/** Small per-member values that stay on the phone. */
export interface LocalValues {
  /** When the history first finished downloading. */
  initialSyncCompletedAt: Instant;
  /** Set when the phone last noticed that the server was restored from a backup. */
  restoreRecovery: { startedAt: Instant; retriedAt: Instant };
  /** The project that the member last chose on Home. */
  projectSelection: { projectId: string; selectedAt: Instant };
  isLocationNoticeAcknowledged: boolean;
  isInviteStepDone: boolean;
  /** Absent until the notification permission is first requested for alerts. */
  alertPreference: 'on' | 'off';
  /** Set while the camera or the gallery is open. */
  pendingPhotoCapture: { target: CaptureTarget; source: 'camera' | 'gallery' } | null;
  /** The shapes in the annotator of a saved photo. */
  unsavedAnnotation: Pick<Photo, 'id' | 'shapes'> | null;
}

export async function findLocalValue<Key extends keyof LocalValues>(
  database: Database,
  key: Key,
): Promise<LocalValues[Key] | undefined> {
  const row = await database.selectFrom('localValues').select('value').where('key', '=', key).executeTakeFirst();
  return row && (JSON.parse(row.value) as LocalValues[Key]);
}

export async function upsertLocalValue<Key extends keyof LocalValues>(
  { transaction, changedTopics }: LocalWrite,
  key: Key,
  value: LocalValues[Key],
): Promise<void> {
  await transaction
    .replaceInto('localValues')
    .values({ key, value: JSON.stringify(value) })
    .execute();
  changedTopics.add('localValue');
}
