import { systemClock } from '@logbook/domain';
import { randomUUID } from 'expo-crypto';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Platform } from 'react-native';
import type { AppPlatform } from '../app-platform';
import { appearance } from './appearance';
import { audioPlayer } from './audio-player';
import { audioRecorder } from './audio-recorder';
import { BUILD_SETTINGS } from './build-settings';
import { clipboard } from './clipboard';
import { DateTimeDialog } from './DateTimeDialog';
import { DateTimeWheels } from './DateTimeWheels';
import { getDevelopmentApiUrl } from './development-api-url';
import { createErrorReporter } from './error-reporter';
import { excludeFilesFromBackup, fileStore } from './file-store';
import { haptics } from './haptics';
import { imageCache } from './image-cache';
import { imagePicker } from './image-picker';
import { keystore } from './keystore';
import { createLifecycle } from './lifecycle';
import { locationService } from './location-service';
import { NativeImage } from './NativeImage';
import { NativeSiteMap } from './NativeSiteMap';
import { network } from './network';
import { createNotifications } from './notifications';
import { createPermissions } from './permissions';
import { shareSheet } from './share-sheet';
import { createSpeechRecognizer } from './speech-recognizer';
import { sqliteDriver } from './sqlite-driver';
import { webBrowser } from './web-browser';

export function createNativePlatform(): AppPlatform {
  const errorReporter = createErrorReporter(BUILD_SETTINGS.sentryDsn);
  const permissions = createPermissions();
  void preventAutoHideAsync();
  excludeFilesFromBackup().catch((error: unknown) => errorReporter.reportError('storage', error));

  return {
    apiUrl: BUILD_SETTINGS.apiUrl ?? getDevelopmentApiUrl(),
    clock: systemClock,
    createId: randomUUID,
    network,
    sqlite: sqliteDriver,
    keystore,
    files: fileStore,
    permissions,
    location: locationService,
    speechRecognizer: createSpeechRecognizer(),
    audioRecorder,
    audioPlayer,
    imageCache,
    imagePicker,
    shareSheet,
    clipboard,
    webBrowser,
    notifications: createNotifications(),
    haptics,
    lifecycle: createLifecycle(permissions.isPromptVisible),
    appearance,
    errorReporter,
    views: {
      SiteMap: NativeSiteMap,
      Image: NativeImage,
      DateTimePicker: Platform.OS === 'ios' ? DateTimeWheels : DateTimeDialog,
      dateTimePickerPresentation: Platform.OS === 'ios' ? 'inline' : 'dialog',
    },
  };
}
