import { afterEach, expect, jest, test } from '@jest/globals';
import { Platform } from 'react-native';
import {
  checkLocationAccuracy,
  checkMultiple,
  type PermissionStatus,
  requestLocationAccuracy,
  requestMultiple,
} from 'react-native-permissions';
import { createPermissions } from '../../src/platform/native/permissions';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

afterEach(() => {
  jest.restoreAllMocks();
});

/** `statuses` are the system's answers, in the order of the requested permissions. */
function setUpSystem(os: 'ios' | 'android', statuses: readonly PermissionStatus[]) {
  jest.replaceProperty(Platform, 'OS', os);
  function getStatuses<Name extends string>(names: Name[]) {
    return Promise.resolve(
      Object.fromEntries(names.map((name, index) => [name, statuses[index]])) as Record<Name, PermissionStatus>,
    );
  }
  jest.mocked(checkMultiple).mockImplementation(getStatuses);
  jest.mocked(requestMultiple).mockImplementation(getStatuses);
}

test.each([
  { os: 'ios', name: 'microphone', statuses: ['granted', 'granted'], expected: 'granted' },
  { os: 'ios', name: 'microphone', statuses: ['granted', 'denied'], expected: 'undetermined' },
  { os: 'ios', name: 'microphone', statuses: ['granted', 'blocked'], expected: 'denied' },
  { os: 'ios', name: 'camera', statuses: ['unavailable'], expected: 'denied' },
  { os: 'android', name: 'microphone', statuses: ['denied'], expected: 'undetermined' },
  { os: 'android', name: 'location', statuses: ['granted', 'granted'], expected: 'granted' },
  { os: 'android', name: 'location', statuses: ['denied', 'granted'], expected: 'approximate' },
] as const)('checkPermission maps $name $statuses on $os to $expected', async ({ os, name, statuses, expected }) => {
  setUpSystem(os, statuses);

  expect(await createPermissions().checkPermission(name)).toBe(expected);
});

test.each([
  { name: 'microphone', statuses: ['granted'], expected: 'granted' },
  { name: 'microphone', statuses: ['denied'], expected: 'denied' },
  { name: 'microphone', statuses: ['blocked'], expected: 'denied' },
  { name: 'location', statuses: ['blocked', 'granted'], expected: 'approximate' },
] as const)('requestPermission maps $name $statuses on android to $expected', async ({ name, statuses, expected }) => {
  setUpSystem('android', statuses);

  expect(await createPermissions().requestPermission(name)).toBe(expected);
});

test('reports reduced accuracy on iOS as approximate without a prompt', async () => {
  setUpSystem('ios', ['granted']);
  jest.mocked(checkLocationAccuracy).mockResolvedValue('reduced');

  expect(await createPermissions().checkPermission('location')).toBe('approximate');
  expect(requestLocationAccuracy).not.toHaveBeenCalled();
});

test.each([
  { accuracy: 'full', expected: 'granted' },
  { accuracy: 'reduced', expected: 'approximate' },
] as const)('maps the iOS accuracy answer $accuracy to $expected', async ({ accuracy, expected }) => {
  setUpSystem('ios', ['granted']);
  jest.mocked(requestLocationAccuracy).mockResolvedValue(accuracy);

  expect(await createPermissions().requestPermission('location')).toBe(expected);
});

test.each([
  { apiLevel: 28, expected: ['android.permission.CAMERA', 'android.permission.WRITE_EXTERNAL_STORAGE'] },
  { apiLevel: 29, expected: ['android.permission.CAMERA'] },
])('requests $expected for the camera at API level $apiLevel', async ({ apiLevel, expected }) => {
  setUpSystem('android', ['granted', 'granted']);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);

  await createPermissions().requestPermission('camera');

  expect(jest.mocked(requestMultiple).mock.calls).toEqual([[expected]]);
});

test('reports a visible prompt only while a request is pending', async () => {
  setUpSystem('android', ['granted']);
  const permissions = createPermissions();

  const request = permissions.requestPermission('microphone');
  const wasVisible = permissions.isPromptVisible();
  await request;

  expect([wasVisible, permissions.isPromptVisible()]).toEqual([true, false]);
});
