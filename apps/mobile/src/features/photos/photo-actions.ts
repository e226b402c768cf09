import { type Day, getPhotoChanges, type Photo, type PhotoEdit, type PhotoKey } from '@logbook/domain';
import { upsertLocalValue } from '../../database/local-values';
import { findRecord } from '../../database/record-queries';
import type { ActionWrite, MemberRuntime } from '../../sync/member-runtime';
import { getProjectRecordKey, type RecordPatch } from '../../sync/rebuild-record';
import { updateUpload } from '../../sync/uploads';
import { listDayPhotos } from './photo-lists';

function createUpdatePatch(photo: PhotoKey, data: Partial<Photo>): RecordPatch {
  return { ...getProjectRecordKey('photo', photo), operation: 'update', data };
}

export function updatePhoto(runtime: MemberRuntime, photo: Photo, edit: PhotoEdit): Promise<void> {
  return runtime.runAction(({ enqueueCommand }) =>
    enqueueCommand({
      name: 'updatePhoto',
      input: { projectId: photo.projectId, id: photo.id, ...edit },
      patches: [createUpdatePatch(photo, getPhotoChanges(photo, edit))],
    }),
  );
}

/** Stores the shapes that are being drawn on a saved photo, or deletes them for `null`. */
export function storeUnsavedAnnotation(
  { store }: MemberRuntime,
  annotation: Pick<Photo, 'id' | 'shapes'> | null,
): Promise<void> {
  return store.runWrite((write) => upsertLocalValue(write, 'unsavedAnnotation', annotation));
}

/** Also cancels the upload, even of a photo whose project has left the phone. */
export function deletePhoto(runtime: MemberRuntime, id: string): Promise<void> {
  return runtime.runAction(async (write) => {
    await updateUpload(write, id, { status: 'cancelled' });
    const photo = await findRecord(write.transaction, 'photo', id);
    if (!photo) return;
    await write.enqueueCommand({
      name: 'deletePhoto',
      input: { projectId: photo.projectId, id },
      patches: [{ ...getProjectRecordKey('photo', photo), operation: 'delete', data: null }],
    });
  });
}

export function retryUpload(runtime: MemberRuntime, id: string): Promise<void> {
  return runtime.runAction((write) => updateUpload(write, id, { status: 'queued' }, 'failed'));
}

/** Makes `photoIds` the photos of `entry`, inside the caller's action. Call it after enqueueing the entry's command. */
export async function linkEntryPhotos(
  write: ActionWrite,
  entry: { id: string; projectId: string; day: Day },
  photoIds: string[],
): Promise<void> {
  const { id: logEntryId, projectId, day } = entry;
  const photos = (await listDayPhotos(write.transaction, projectId, day)).filter((photo) => !photo.isSigned);
  const linkedIds = photos
    .filter((photo) => photo.logEntryId !== logEntryId && photoIds.includes(photo.id))
    .map(({ id }) => id);
  const unlinkedIds = photos
    .filter((photo) => photo.logEntryId === logEntryId && !photoIds.includes(photo.id))
    .map(({ id }) => id);
  if (linkedIds.length + unlinkedIds.length === 0) return;

  await write.enqueueCommand({
    name: 'linkPhotos',
    input: { projectId, logEntryId, linkedIds, unlinkedIds },
    patches: [
      ...linkedIds.map((id) => createUpdatePatch({ projectId, id }, { logEntryId })),
      ...unlinkedIds.map((id) => createUpdatePatch({ projectId, id }, { logEntryId: null })),
    ],
  });
}
