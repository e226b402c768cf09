import { Platform } from 'react-native';
import {
  checkLocationAccuracy,
  checkMultiple,
  openSettings,
  type Permission,
  PERMISSIONS,
  type PermissionStatus as SystemStatus,
  requestLocationAccuracy,
  requestMultiple,
} from 'react-native-permissions';
import type { PermissionName, Permissions, PermissionStatus } from '../permissions';

const { ANDROID, IOS } = PERMISSIONS;

/** The key under `NSLocationTemporaryUsageDescriptionDictionary` that the expo-location plugin writes. */
const FULL_ACCURACY_PURPOSE_KEY = 'ExpoLocationFullAccuracy';

/** Below this API level, expo-image-picker opens the camera only with the storage permission. */
const SCOPED_STORAGE_API_LEVEL = 29;

function listSystemPermissions(name: PermissionName): Permission[] {
  if (Platform.OS !== 'android') {
    return {
      location: [IOS.LOCATION_WHEN_IN_USE],
      microphone: [IOS.MICROPHONE, IOS.SPEECH_RECOGNITION],
      camera: [IOS.CAMERA],
    }[name];
  }
  const storagePermissions = Platform.Version < SCOPED_STORAGE_API_LEVEL ? [ANDROID.WRITE_EXTERNAL_STORAGE] : [];
  return {
    location: [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
    microphone: [ANDROID.RECORD_AUDIO],
    camera: [ANDROID.CAMERA, ...storagePermissions],
  }[name];
}

/** In the library's terms, `denied` can still be requested and `blocked` cannot. */
function combineStatuses(statusByPermission: Partial<Record<Permission, SystemStatus>>): PermissionStatus {
  const statuses = Object.values(statusByPermission);
  if (statuses.every((status) => status === 'granted')) return 'granted';
  if (statusByPermission['android.permission.ACCESS_COARSE_LOCATION'] === 'granted') return 'approximate';
  return statuses.includes('blocked') || statuses.includes('unavailable') ? 'denied' : 'undetermined';
}

function hasSeparateAccuracy(name: PermissionName): boolean {
  return name === 'location' && Platform.OS === 'ios';
}

async function checkPermission(name: PermissionName): Promise<PermissionStatus> {
  const status = combineStatuses(await checkMultiple(listSystemPermissions(name)));
  if (status !== 'granted' || !hasSeparateAccuracy(name)) return status;
  return (await checkLocationAccuracy()) === 'full' ? 'granted' : 'approximate';
}

async function showPrompts(name: PermissionName): ReturnType<Permissions['requestPermission']> {
  const status = combineStatuses(await requestMultiple(listSystemPermissions(name)));
  if (status === 'undetermined') return 'denied';
  if (status !== 'granted' || !hasSeparateAccuracy(name)) return status;
  const accuracy = await requestLocationAccuracy({ purposeKey: FULL_ACCURACY_PURPOSE_KEY });
  return accuracy === 'full' ? 'granted' : 'approximate';
}

export function createPermissions(): Permissions & { isPromptVisible: () => boolean } {
  let pendingRequestCount = 0;

  return {
    checkPermission,
    async requestPermission(name) {
      pendingRequestCount += 1;
      try {
        return await showPrompts(name);
      } finally {
        pendingRequestCount -= 1;
      }
    },
    openSettings: () => openSettings('application'),
    isPromptVisible: () => pendingRequestCount > 0,
  };
}
