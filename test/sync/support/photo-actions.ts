import type { PhotoKind } from '@logbook/domain';
import { capturePhotos } from '../../../apps/mobile/src/features/photos/drafts/capture-photos';
import { savePhotoDrafts } from '../../../apps/mobile/src/features/photos/drafts/photo-draft-actions';
import { listUploads } from '../../../apps/mobile/src/sync/uploads';
import type { TestPhone } from './test-phone';

export async function takePhoto(phone: TestPhone, projectId: string, kind: PhotoKind = 'site') {
  const [draftId] = await capturePhotos(phone.runtime, { projectId, kind }, 'camera');
  if (!draftId) throw new Error('the camera returned no photo');
  return draftId;
}

export async function savePhoto(phone: TestPhone, projectId: string) {
  const id = await takePhoto(phone, projectId);
  await savePhotoDrafts(phone.runtime, [id]);
  return id;
}

/** Runs more upload passes than an upload has attempts, without the delays of the backoff. */
export async function runUploadPasses(phone: TestPhone) {
  for (let passIndex = 0; passIndex < 6; passIndex += 1) await phone.runtime.uploads.requestUploads();
}

export function listPhoneUploads(phone: TestPhone) {
  return listUploads(phone.runtime.store.database);
}

export async function countLocalOriginals(phone: TestPhone) {
  return (await phone.services.files.listFilePaths()).filter((filePath) => filePath.startsWith('images/')).length;
}
