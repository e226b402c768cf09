import { createPhotoFields, getLocalDay, type PhotoFileKey, type PhotoInput } from '@logbook/domain';
import type { FileStorage } from '../../adapters/file-storage';
import type { PreparationContext } from '../../database/command-handler';
import type { WriteContext, WriteStep } from '../../database/write-context';
import { assertRole } from '../../errors/access-assertions';
import { assertDayHasStarted } from '../../errors/assert-day-has-started';
import { getWritableProject } from '../projects/get-writable-project';
import { createProjectContentChange } from '../projects/project-records';
import { getStoredParts } from './get-stored-parts';
import { getOriginalStorageKey } from './photo-paths';
import { insertPhoto } from './photo-queries';
import { registerPhotoFile } from './upload-photo';

const PNG_FIRST_BYTE = 0x89;

async function createPhoto(context: WriteContext, input: PhotoInput): Promise<void> {
  const { database, caller } = context;
  const project = await getWritableProject(context, input.projectId);
  assertDayHasStarted(context, input.day);
  if (input.day < getLocalDay(input.takenAt)) assertRole(caller, 'manager');

  // Saving one photo again changes nothing, and does not restore a deleted photo.
  const { record } = await getStoredParts(database, caller.uid, input);
  if (record) return;

  await insertPhoto(database, caller.companyId, createPhotoFields(input, caller.uid, project));
  context.recordChange(createProjectContentChange('photo', input));
}

/** Returns `undefined` when the storage has no original for `key`. A stored original is a validated PNG or JPEG. */
async function findOriginalContentType(fileStorage: FileStorage, key: PhotoFileKey): Promise<string | undefined> {
  const original = await fileStorage.openFile(getOriginalStorageKey(key));
  if (!original) return undefined;

  const [firstChunk] = (await original.take(1).toArray()) as Buffer[];
  return firstChunk?.[0] === PNG_FIRST_BYTE ? 'image/png' : 'image/jpeg';
}

/** Also registers an original that outlived a database restore, because the phone has deleted its own copy. */
export async function preparePhoto({ services, caller }: PreparationContext, input: PhotoInput): Promise<WriteStep> {
  const key = { companyId: caller.companyId, projectId: input.projectId, id: input.id };
  // A failing storage must not block the record, or the task or message that refers to it.
  const contentType = await findOriginalContentType(services.fileStorage, key).catch((error: unknown) =>
    services.errorReporter.reportError(error, { operation: 'findOriginalContentType' }),
  );

  return async (context) => {
    await createPhoto(context, input);
    if (contentType) await registerPhotoFile(context, key, contentType);
  };
}
