import {
  Accuracy,
  hasServicesEnabledAsync,
  type LocationObject,
  type LocationOptions,
  watchPositionAsync,
} from 'expo-location';
import type { LocationService } from '../location-service';

const WATCH_OPTIONS: LocationOptions = {
  accuracy: Accuracy.Highest,
  timeInterval: 1000,
  distanceInterval: 0,
  mayShowUserSettingsDialog: false,
};

export const locationService: LocationService = {
  isServiceEnabled: hasServicesEnabledAsync,

  watchPosition(listener) {
    let isWatching = true;

    function handlePosition({ coords, mocked, timestamp }: LocationObject): void {
      if (!isWatching || coords.accuracy === null || coords.accuracy < 0) return;
      listener({
        fix: { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy, isMocked: mocked ?? false },
        ageMs: Math.max(0, Date.now() - timestamp),
      });
    }

    // A provider that cannot start reports no position, and the caller's timeout handles that.
    const pendingSubscription = watchPositionAsync(WATCH_OPTIONS, handlePosition).catch(() => null);
    return () => {
      isWatching = false;
      void pendingSubscription.then((subscription) => subscription?.remove());
    };
  },
};
