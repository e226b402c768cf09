import type { LocationFix } from '@logbook/domain';
import type { Unsubscribe } from './unsubscribe';

export interface LocationUpdate {
  fix: LocationFix;
  /** Time since the position was measured; a cached position has a large value. */
  ageMs: number;
}

export interface LocationService {
  /** Returns whether location is switched on for the whole phone. */
  isServiceEnabled(): Promise<boolean>;
  /** Reports positions about once a second. After an error of the provider, it reports nothing. */
  watchPosition(listener: (update: LocationUpdate) => void): Unsubscribe;
}
