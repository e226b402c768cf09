import type { Language } from '@logbook/domain';
import type { StoreApi } from 'zustand/vanilla';
import type { PermissionStatus } from '../../src/platform/permissions';
import type { ColorScheme } from '../../src/platform/system-services';

/** The state of the simulated phone and its surroundings. Every fake reads it at the time of a call. */
export interface FakeSettings {
  /** `on_site` is 50 m from the first demo project and `far` is 2 km from it. */
  position: 'on_site' | 'far' | 'no_fix' | 'services_off';
  isAirplaneMode: boolean;
  isInForeground: boolean;
  /** Only the preview applies it: every SQLite write fails. */
  isStorageFull: boolean;
  /** A request changes `undetermined` to `granted`, here and in the next three fields. */
  locationPermission: PermissionStatus;
  microphonePermission: Exclude<PermissionStatus, 'approximate'>;
  cameraPermission: Exclude<PermissionStatus, 'approximate'>;
  notificationPermission: Exclude<PermissionStatus, 'approximate'>;
  /** The speech input of each dictation. `…` or `...` marks a pause. */
  sentence: string;
  colorScheme: ColorScheme;
  language: Language;
  /** Only the preview applies it, when the app starts. */
  fontScale: number;
  clockOffsetMs: number;
}

export type FakeSettingsStore = StoreApi<FakeSettings>;

export const DEFAULT_FAKE_SETTINGS: FakeSettings = {
  position: 'on_site',
  isAirplaneMode: false,
  isInForeground: true,
  isStorageFull: false,
  locationPermission: 'granted',
  microphonePermission: 'granted',
  cameraPermission: 'granted',
  notificationPermission: 'granted',
  sentence: 'ráno sme liali betón, 3 kubíky, bager tu bol do obeda',
  colorScheme: 'light',
  language: 'sk',
  fontScale: 1,
  clockOffsetMs: 0,
};

/** Calls `listener` at each change of the setting `key`. */
export function subscribeToSetting<Key extends keyof FakeSettings>(
  settings: FakeSettingsStore,
  key: Key,
  listener: (value: FakeSettings[Key]) => void,
): () => void {
  return settings.subscribe((current, previous) => {
    if (current[key] !== previous[key]) listener(current[key]);
  });
}
