import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import type { FakeSettings } from '../../dev/fakes/fake-settings';
import { findLocationFix } from '../../src/platform/find-location-fix';
import { createTestServices } from '../setup/create-test-services';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Starts a search in which the only positions are those that the test reports. */
async function startSearch(settings: Partial<FakeSettings> = {}) {
  const services = createTestServices({ settings: { position: 'no_fix', ...settings } });
  const watchPosition = vi.spyOn(services.location, 'watchPosition');
  const search = findLocationFix(services);
  await vi.advanceTimersByTimeAsync(0);

  function reportFix(accuracyM: number, ageMs = 0): void {
    watchPosition.mock.lastCall?.[0]({ fix: { lat: 48, lng: 17, accuracyM }, ageMs });
  }
  return { services, search, reportFix };
}

test('returns the first fix that is accurate to 50 m', async () => {
  const { search, reportFix } = await startSearch();

  reportFix(51);
  reportFix(50);

  expect(await search).toMatchObject({ accuracyM: 50 });
});

test('stops watching after a result', async () => {
  const { search, reportFix } = await startSearch();

  reportFix(10);
  await search;

  expect(vi.getTimerCount()).toBe(0);
});

test('ignores a cached position', async () => {
  const { search, reportFix } = await startSearch();

  reportFix(5, 10_001);
  reportFix(30);

  expect(await search).toMatchObject({ accuracyM: 30 });
});

test('returns the best inaccurate fix after 20 s', async () => {
  const { search, reportFix } = await startSearch();

  reportFix(300);
  await vi.advanceTimersByTimeAsync(19_999);
  reportFix(80);
  reportFix(150);
  await vi.advanceTimersByTimeAsync(1);

  expect(await search).toMatchObject({ accuracyM: 80 });
});

test('returns null after 20 s without a fix', async () => {
  const { search } = await startSearch();

  await vi.advanceTimersByTimeAsync(20_000);

  expect(await search).toBeNull();
});

test('returns the best fix so far when the app moves to the background', async () => {
  const { services, search, reportFix } = await startSearch();
  reportFix(80);

  services.updateSettings({ isInForeground: false });

  expect(await search).toMatchObject({ accuracyM: 80 });
});

test.for<{ name: string; settings: Partial<FakeSettings> }>([
  { name: 'an undetermined permission', settings: { locationPermission: 'undetermined' } },
  { name: 'an approximate location', settings: { locationPermission: 'approximate' } },
  { name: 'a denied permission', settings: { locationPermission: 'denied' } },
  { name: 'disabled location services', settings: { position: 'services_off' } },
])('returns null immediately and without a prompt for $name', async ({ settings }) => {
  const { services, search } = await startSearch(settings);

  expect(await search).toBeNull();
  expect(services.permissions.requestedNames).toEqual([]);
});
