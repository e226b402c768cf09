import { convertToRadians, type Coordinates, EARTH_RADIUS_M } from '@logbook/domain';
import type { LocationService, LocationUpdate } from '../../src/platform/location-service';
import type { Unsubscribe } from '../../src/platform/unsubscribe';
import type { FakeSettingsStore } from './fake-settings';

export const DEMO_SITE: Coordinates = { lat: 48.3774, lng: 17.5872 };
export const LATITUDE_DEGREE_M = convertToRadians(1) * EARTH_RADIUS_M;

const SITE_DISTANCES_M = { on_site: 50, far: 2000 };
const ACCURACY_M = 8;
const FIRST_FIX_DELAY_MS = 200;
const UPDATE_INTERVAL_MS = 1000;

export class FakeLocationService implements LocationService {
  constructor(private readonly settings: FakeSettingsStore) {}

  isServiceEnabled(): Promise<boolean> {
    return Promise.resolve(this.settings.getState().position !== 'services_off');
  }

  watchPosition(listener: (update: LocationUpdate) => void): Unsubscribe {
    const reportPosition = (): void => {
      timer = setTimeout(reportPosition, UPDATE_INTERVAL_MS);
      const { position } = this.settings.getState();
      if (position === 'no_fix' || position === 'services_off') return;

      const lat = DEMO_SITE.lat + SITE_DISTANCES_M[position] / LATITUDE_DEGREE_M;
      listener({ fix: { lat, lng: DEMO_SITE.lng, accuracyM: ACCURACY_M, isMocked: false }, ageMs: 0 });
    };
    let timer = setTimeout(reportPosition, FIRST_FIX_DELAY_MS);
    return () => clearTimeout(timer);
  }
}
