import { expect, test, vi } from 'vitest';
import { capturePhotos } from '../../src/features/photos/drafts/capture-photos';
import { listPhotoDrafts } from '../../src/features/photos/drafts/photo-draft-table';
import { PROJECT_ID } from '../support/test-entities';
import { startTestApp } from './support/start-test-app';

test('dates a photo to the new day when the camera was opened before midnight', async () => {
  const { runtime, services } = await startTestApp();
  const image = await services.imagePicker.takePhoto();
  vi.setSystemTime('2027-01-08T22:59:00.000Z');
  services.imagePicker.takePhoto = () => {
    vi.setSystemTime('2027-01-08T23:00:00.000Z');
    return Promise.resolve(image);
  };

  await capturePhotos(runtime, { projectId: PROJECT_ID, kind: 'site' }, 'camera');

  expect(await listPhotoDrafts(runtime.store.database)).toMatchObject([{ day: '2027-01-09' }]);
});

test('gives gallery photos without a capture time ascending times in selection order', async () => {
  const { runtime, services } = await startTestApp();
  const images = await services.imagePicker.pickImages({ selectionLimit: 2, format: 'jpeg' });
  services.imagePicker.pickImages = () => Promise.resolve(images.map((image) => ({ ...image, takenAt: undefined })));
  vi.setSystemTime('2027-01-08T10:00:00.500Z');

  const [firstId, secondId] = await capturePhotos(runtime, { projectId: PROJECT_ID, kind: 'site' }, 'gallery');

  expect(await listPhotoDrafts(runtime.store.database)).toMatchObject([
    { id: firstId, takenAt: '2027-01-08T10:00:00.499Z' },
    { id: secondId, takenAt: '2027-01-08T10:00:00.500Z' },
  ]);
});
