import type { Clock } from '@logbook/domain';
import type { AudioPlayer, AudioRecorder } from './audio';
import type { ErrorReporter } from './error-reporter';
import type { FileStore } from './file-store';
import type { ImageCache } from './image-cache';
import type { ImagePicker } from './image-picker';
import type { LocationService } from './location-service';
import type { NativeViews } from './native-views';
import type { Network } from './network';
import type { Notifications } from './notifications';
import type { Permissions } from './permissions';
import type { SpeechRecognizer } from './speech-recognizer';
import type { Keystore, SqliteDriver } from './storage';
import type { Appearance, AppLifecycle, Clipboard, Haptics, ShareSheet, WebBrowser } from './system-services';

/** Every outside service of the app that is not a view. */
export interface DeviceServices {
  /** The origin of the API, without a trailing slash. */
  apiUrl: string;
  clock: Clock;
  /** Returns a random lowercase UUID. */
  createId: () => string;
  network: Network;
  sqlite: SqliteDriver;
  keystore: Keystore;
  files: FileStore;
  permissions: Permissions;
  location: LocationService;
  speechRecognizer: SpeechRecognizer;
  audioRecorder: AudioRecorder;
  audioPlayer: AudioPlayer;
  imageCache: ImageCache;
  imagePicker: ImagePicker;
  shareSheet: ShareSheet;
  clipboard: Clipboard;
  webBrowser: WebBrowser;
  notifications: Notifications;
  haptics: Haptics;
  lifecycle: AppLifecycle;
  appearance: Appearance;
  errorReporter: ErrorReporter;
}

/** What an entry point passes to `<App>`: native adapters on a phone, fakes in the preview and in tests. */
export interface AppPlatform extends DeviceServices {
  views: NativeViews;
}
