import type { DeviceServices } from '../../src/platform/app-platform';
import type { SqliteDriver } from '../../src/platform/storage';
import { FakeAudioPlayer } from './fake-audio-player';
import { FakeAudioRecorder } from './fake-audio-recorder';
import { FakeClipboard } from './fake-clipboard';
import { FakeErrorReporter } from './fake-error-reporter';
import { FakeFileStore, type FileBytes } from './fake-file-store';
import { FakeImageCache } from './fake-image-cache';
import { type DemoImageReader, FakeImagePicker } from './fake-image-picker';
import { FakeKeystore } from './fake-keystore';
import { FakeLocationService } from './fake-location-service';
import { FakeMicrophone } from './fake-microphone';
import { FakeNetwork, type NetworkEnvironment } from './fake-network';
import { FakeNotifications } from './fake-notifications';
import { FakePermissions } from './fake-permissions';
import type { FakeSettings, FakeSettingsStore } from './fake-settings';
import { FakeShareSheet, type SharedItem } from './fake-share-sheet';
import { FakeSpeechRecognizer } from './fake-speech-recognizer';
import { FakeAppearance, FakeAppLifecycle, FakeClock, FakeHaptics, FakeWebBrowser } from './fake-system-services';
import type { KeyValueStorage } from './key-value-storage';

/** What differs between the browser and Node. */
interface FakeEnvironment extends NetworkEnvironment {
  apiUrl: string;
  settings: FakeSettingsStore;
  sqlite: SqliteDriver;
  fileStorage: KeyValueStorage<FileBytes>;
  keystoreStorage: KeyValueStorage<string>;
  readDemoImage: DemoImageReader;
  onShare?: (item: SharedItem) => void;
}

/** `DeviceServices` with the concrete types of the fakes that record calls. */
export interface FakeServices extends DeviceServices {
  files: FakeFileStore;
  permissions: FakePermissions;
  speechRecognizer: FakeSpeechRecognizer;
  audioPlayer: FakeAudioPlayer;
  imagePicker: FakeImagePicker;
  shareSheet: FakeShareSheet;
  clipboard: FakeClipboard;
  notifications: FakeNotifications;
  haptics: FakeHaptics;
  webBrowser: FakeWebBrowser;
  lifecycle: FakeAppLifecycle;
  errorReporter: FakeErrorReporter;
  updateSettings: (changes: Partial<FakeSettings>) => void;
  getSettings: () => FakeSettings;
}

export function createFakeServices(environment: FakeEnvironment): FakeServices {
  const { apiUrl, settings, sqlite } = environment;
  const network = new FakeNetwork(settings, environment);
  const files = new FakeFileStore(environment.fileStorage, network);
  const microphone = new FakeMicrophone(settings);

  return {
    apiUrl,
    clock: new FakeClock(settings),
    createId: () => crypto.randomUUID(),
    network,
    sqlite,
    keystore: new FakeKeystore(environment.keystoreStorage),
    files,
    permissions: new FakePermissions(settings),
    location: new FakeLocationService(settings),
    speechRecognizer: new FakeSpeechRecognizer(settings, microphone, files),
    audioRecorder: new FakeAudioRecorder(microphone, files),
    audioPlayer: new FakeAudioPlayer(),
    imageCache: new FakeImageCache(files),
    imagePicker: new FakeImagePicker(files, environment.readDemoImage),
    shareSheet: new FakeShareSheet(files, environment.onShare),
    clipboard: new FakeClipboard(),
    notifications: new FakeNotifications(settings),
    haptics: new FakeHaptics(),
    webBrowser: new FakeWebBrowser(),
    lifecycle: new FakeAppLifecycle(settings),
    appearance: new FakeAppearance(settings),
    errorReporter: new FakeErrorReporter(),
    getSettings: () => settings.getState(),
    updateSettings: (changes) => settings.setState(changes),
  };
}
