import { createPhotoFields, createQueuedPhoto, getOriginalUrl } from '@logbook/domain';
import type { ActionWrite, MemberRuntime } from '../../../sync/member-runtime';
import { getProjectRecordKey } from '../../../sync/rebuild-record';
import { insertUpload } from '../../../sync/uploads';
import { getProject } from '../../projects/project-queries';
import { deletePhotoDraft } from './photo-draft-table';

/**
 * Replaces the draft with a queued photo of the same id and its upload, inside the caller's action. Call it before
 * enqueueing a command that refers to the photo. A repeated call finds no draft and adds nothing.
 */
export async function savePhotoDraft(runtime: MemberRuntime, write: ActionWrite, draftId: string): Promise<void> {
  const draft = await deletePhotoDraft(write, draftId);
  if (!draft) return;
  const { filePath, parentId, ...input } = draft;
  const { id, projectId } = input;
  const project = await getProject(write.transaction, projectId);

  const url = getOriginalUrl({ companyId: runtime.companyId, projectId, id });
  const photo = createQueuedPhoto(createPhotoFields(input, runtime.uid, project), url);
  await write.enqueueCommand({
    name: 'createPhoto',
    input,
    patches: [{ ...getProjectRecordKey('photo', photo), operation: 'create', data: photo }],
  });
  await insertUpload(write, {
    id,
    kind: 'photo',
    url,
    filePath,
    mimeType: 'image/jpeg',
    queuedAt: runtime.services.clock.getNow(),
  });
}

export function savePhotoDrafts(runtime: MemberRuntime, draftIds: string[]): Promise<void> {
  return runtime.runAction(async (write) => {
    for (const draftId of draftIds) await savePhotoDraft(runtime, write, draftId);
  });
}

export async function discardPhotoDrafts({ store, services }: MemberRuntime, draftIds: string[]): Promise<void> {
  for (const draftId of draftIds) {
    const draft = await store.runWrite((write) => deletePhotoDraft(write, draftId));
    if (draft) await services.files.deletePath(draft.filePath);
  }
}
