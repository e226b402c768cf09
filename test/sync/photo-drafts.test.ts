import { expect, vi } from 'vitest';
import { savePhotoDraft } from '../../apps/mobile/src/features/photos/drafts/photo-draft-actions';
import { listPhotoDrafts } from '../../apps/mobile/src/features/photos/drafts/photo-draft-table';
import { listPhoneUploads, takePhoto } from './support/photo-actions';
import { test } from './support/sync-test';

test('recovers the photo when the app was killed while the camera was open', async ({
  openPhone,
  worker,
  projectId,
}) => {
  const phone = await openPhone(worker);
  const { imagePicker } = phone.services;
  const image = await imagePicker.takePhoto();
  const openCamera = vi.spyOn(imagePicker, 'takePhoto').mockReturnValue(new Promise(() => undefined));
  void takePhoto(phone, projectId);
  await vi.waitUntil(() => openCamera.mock.calls.length > 0);
  imagePicker.pendingImages = [image];

  await phone.restartApp();

  expect(await listPhotoDrafts(phone.runtime.store.database)).toMatchObject([{ projectId, filePath: image.filePath }]);
});

test("keeps an attachment's draft when the action that saves it fails", async ({ openPhone, worker, projectId }) => {
  const phone = await openPhone(worker);
  const id = await takePhoto(phone, projectId, 'task');

  const action = phone.runtime.runAction(async (write) => {
    await savePhotoDraft(phone.runtime, write, id);
    throw new Error('injected error');
  });

  await expect(action).rejects.toThrow('injected error');
  expect(await listPhotoDrafts(phone.runtime.store.database)).toMatchObject([{ id }]);
  expect(await listPhoneUploads(phone)).toEqual([]);
});
