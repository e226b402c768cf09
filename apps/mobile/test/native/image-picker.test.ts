import { expect, jest, test } from '@jest/globals';
import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
} from 'expo-image-picker';
import { fakeFiles } from './fakes/fake-file-system';
import './fakes/fake-image-manipulator';
import { imagePicker } from '../../src/platform/native/image-picker';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'id' }));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const HEIC_RESULT: ImagePickerResult = { canceled: false, assets: [{ uri: 'photo.heic', width: 3024, height: 4032 }] };

test('stores a HEIC photo as a JPEG of at most 2048 px under a relative path', async () => {
  jest.mocked(launchCameraAsync).mockResolvedValue(HEIC_RESULT);

  const photo = await imagePicker.takePhoto();

  expect(photo).toEqual({ filePath: 'images/id.jpeg', widthPx: 1536, heightPx: 2048 });
  expect([...fakeFiles]).toEqual([['/documents/images/id.jpeg', 'photo.heic as jpeg']]);
});

test('stores a gallery image in the requested format', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue(HEIC_RESULT);

  await imagePicker.pickImages({ selectionLimit: 1, format: 'png' });

  expect([...fakeFiles]).toEqual([['/documents/images/id.png', 'photo.heic as png']]);
});

test('returns null when the camera is cancelled', async () => {
  jest.mocked(launchCameraAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await imagePicker.takePhoto()).toBeNull();
});

test.each([
  { name: 'a photo', result: HEIC_RESULT, imageCount: 1 },
  { name: 'an error', result: { code: 'ERR_PICKER', message: 'failed' }, imageCount: 0 },
  { name: 'nothing', result: null, imageCount: 0 },
])('recovers $imageCount images when $name is pending', async ({ result, imageCount }) => {
  jest.mocked(getPendingResultAsync).mockResolvedValue(result);

  expect(await imagePicker.recoverPendingImages()).toHaveLength(imageCount);
});

test.each([
  { name: 'a local time', exif: { DateTimeOriginal: '2027:07:01 00:30:15' }, takenAt: '2027-06-30T22:30:15.000Z' },
  {
    name: 'a time with a UTC offset',
    exif: { DateTimeOriginal: '2027:07:01 00:30:15', OffsetTimeOriginal: '+03:00' },
    takenAt: '2027-06-30T21:30:15.000Z',
  },
  {
    name: 'an unsigned western position',
    exif: { GPSLatitude: 48.4, GPSLongitude: 4.5, GPSLongitudeRef: 'W' },
    position: { lat: 48.4, lng: -4.5 },
  },
  {
    name: 'nothing from zeroed tags',
    exif: { DateTimeOriginal: '0000:00:00 00:00:00', GPSLatitude: 0, GPSLongitude: 0 },
  },
])('reads $name of a gallery image', async ({ exif, takenAt, position }) => {
  const assets = [{ uri: 'photo.heic', width: 3024, height: 4032, exif }];
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });

  const images = await imagePicker.pickImages({ selectionLimit: 1, format: 'jpeg' });

  expect(images).toMatchObject([{ takenAt, position }]);
});
