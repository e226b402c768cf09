import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import { DEFAULT_FAKE_SETTINGS, type FakeSettingsStore } from '../fakes/fake-settings';

/** Keeps the settings of `phoneName` in `localStorage`, through which the dashboard and the phone share them. */
export function createPersistentSettings(phoneName: string): FakeSettingsStore {
  const storageKey = `${phoneName}:settings`;
  const settings = createStore(persist(() => DEFAULT_FAKE_SETTINGS, { name: storageKey }));
  window.addEventListener('storage', (event) => {
    if (event.key === storageKey) void settings.persist.rehydrate();
  });
  return settings;
}
