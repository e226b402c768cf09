import { beforeEach, expect, jest, test } from '@jest/globals';
import { watchPositionAsync } from 'expo-location';
import { locationService } from '../../src/platform/native/location-service';

jest.mock('expo-location', () => ({ Accuracy: { Highest: 5 }, watchPositionAsync: jest.fn() }));
jest.useFakeTimers({ now: 100_000 });

const listener = jest.fn();
const subscription = { remove: jest.fn() };

beforeEach(() => {
  jest.mocked(watchPositionAsync).mockResolvedValue(subscription);
});

function emitPosition(accuracy: number | null) {
  const coords = {
    latitude: 48.3,
    longitude: 17.5,
    accuracy,
    altitude: null,
    altitudeAccuracy: null,
    heading: null,
    speed: null,
  };
  jest.mocked(watchPositionAsync).mock.lastCall?.[1]({ coords, timestamp: 40_000, mocked: true });
}

test('reports the fix with its age and mock flag', () => {
  locationService.watchPosition(listener);

  emitPosition(12);

  expect(listener).toHaveBeenCalledWith({
    fix: { lat: 48.3, lng: 17.5, accuracyM: 12, isMocked: true },
    ageMs: 60_000,
  });
});

test.each([{ accuracy: null }, { accuracy: -1 }])('skips a position with accuracy $accuracy', ({ accuracy }) => {
  locationService.watchPosition(listener);

  emitPosition(accuracy);

  expect(listener).not.toHaveBeenCalled();
});

test('removes a subscription that arrives after unsubscribing', async () => {
  const unsubscribe = locationService.watchPosition(listener);

  unsubscribe();
  emitPosition(12);
  await jest.runAllTimersAsync();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
  expect(listener).not.toHaveBeenCalled();
});
