import {
  ApiError,
  getPhotoChanges,
  type photoCommands,
  type PhotoKey,
  type PhotoLinkInput,
  type PhotoUpdateInput,
} from '@logbook/domain';
import type { CommandHandlers } from '../../database/command-handler';
import type { WriteContext } from '../../database/write-context';
import { assertNoForeignIds } from '../../errors/assert-no-foreign-ids';
import { assertRole } from '../../errors/access-assertions';
import { assertDayHasStarted } from '../../errors/assert-day-has-started';
import { listLogEntriesByIds } from '../log/log-entry-queries';
import { getWritableProject } from '../projects/get-writable-project';
import { changePhoto } from './change-photo';
import { preparePhoto } from './create-photo';
import { findPhoto, listPhotosByIds } from './photo-queries';

async function updatePhoto(context: WriteContext, { projectId, id, ...edit }: PhotoUpdateInput): Promise<void> {
  const { companyId } = await getWritableProject(context, projectId);
  const photo = await findPhoto(context.database, { companyId, projectId, id });
  if (!photo) throw new ApiError('not_found', `photo ${id} does not exist`);
  if (edit.day !== undefined) {
    assertRole(context.caller, 'manager');
    assertDayHasStarted(context, edit.day);
  }

  await changePhoto(context, photo, getPhotoChanges(photo, edit));
}

/** Succeeds for a photo that is already deleted, because two offline phones can delete the same one. */
async function deletePhoto(context: WriteContext, key: PhotoKey): Promise<void> {
  const { companyId } = await getWritableProject(context, key.projectId);
  await assertNoForeignIds(context, 'photos', [key.id]);
  const photo = await findPhoto(context.database, { companyId, ...key });
  if (photo) await changePhoto(context, photo, { deletedAt: context.receivedAt, logEntryId: null });
}

/** Skips a photo that another phone has deleted, moved or signed in the meantime. */
async function linkPhotos(context: WriteContext, input: PhotoLinkInput): Promise<void> {
  const { projectId, logEntryId, linkedIds, unlinkedIds } = input;
  const { companyId } = await getWritableProject(context, projectId);
  await assertNoForeignIds(context, 'photos', [...linkedIds, ...unlinkedIds]);
  const [entry] = await listLogEntriesByIds(context.database, companyId, [logEntryId]);
  if (entry?.projectId !== projectId) throw new ApiError('not_found', `log entry ${logEntryId} does not exist`);

  for (const photo of await listPhotosByIds(context.database, companyId, unlinkedIds)) {
    if (photo.logEntryId === logEntryId && !photo.isSigned) await changePhoto(context, photo, { logEntryId: null });
  }
  for (const photo of await listPhotosByIds(context.database, companyId, linkedIds)) {
    const isOfEntryDay = photo.kind === 'site' && photo.projectId === projectId && photo.day === entry.day;
    if (isOfEntryDay && !photo.isSigned) await changePhoto(context, photo, { logEntryId });
  }
}

export const photoCommandHandlers: CommandHandlers<typeof photoCommands> = {
  createPhoto: { prepare: preparePhoto },
  updatePhoto,
  deletePhoto,
  linkPhotos,
};
