import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { LANGUAGES } from '@logbook/domain';
import { assertEmpty } from './assert-empty';
import { scanNativeModules } from './check-native-modules';
import { APP_DIRECTORY } from './run-tool';

const IOS_DIRECTORY = join(APP_DIRECTORY, 'ios/Stavebnydennik');

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'RECORD_AUDIO',
  'VIBRATE',
  'WAKE_LOCK',
  'WRITE_EXTERNAL_STORAGE',
].map((name) => `android.permission.${name}`);

const EXPECTED_PURPOSE_KEYS = [
  'ExpoLocationFullAccuracy',
  'NSCameraUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
  'NSSpeechRecognitionUsageDescription',
];

/** Merges the manifests of the app and its npm libraries as Gradle does, honouring `tools:node="remove"`. */
function listAndroidPermissions(): string[] {
  const manifestPaths = [
    join(APP_DIRECTORY, 'android/app/src/main/AndroidManifest.xml'),
    ...scanNativeModules().dependencies.map(({ path }) => join(path, 'android/src/main/AndroidManifest.xml')),
  ];
  const elements = manifestPaths
    .filter(existsSync)
    .flatMap((path) => readFileSync(path, 'utf8').match(/<uses-permission[^>]*>/g) ?? []);
  const removedNames = elements.filter((element) => element.includes('tools:node="remove"')).map(getPermissionName);
  return elements.map(getPermissionName).filter((name) => !removedNames.includes(name));
}

function getPermissionName(element: string): string {
  return /android:name="([^"]+)"/.exec(element)?.[1] ?? element;
}

/** Includes `UIBackgroundModes`, which grants capabilities without a prompt. */
function listPurposeKeys(filePath: string): string[] {
  return (
    readFileSync(join(IOS_DIRECTORY, filePath), 'utf8').match(
      /\b(\w+UsageDescription|ExpoLocationFullAccuracy|UIBackgroundModes)\b/g,
    ) ?? []
  );
}

function assertSameNames(actual: string[], expected: string[], sourceName: string): void {
  assertEmpty(
    actual.filter((name) => !expected.includes(name)),
    `unexpected in ${sourceName}`,
  );
  assertEmpty(
    expected.filter((name) => !actual.includes(name)),
    `missing from ${sourceName}`,
  );
}

export function checkPermissions(): void {
  assertSameNames(listAndroidPermissions(), EXPECTED_ANDROID_PERMISSIONS, 'the merged AndroidManifest.xml');
  for (const filePath of [
    'Info.plist',
    ...LANGUAGES.map((language) => `Supporting/${language}.lproj/InfoPlist.strings`),
  ]) {
    assertSameNames(listPurposeKeys(filePath), EXPECTED_PURPOSE_KEYS, filePath);
  }
}
