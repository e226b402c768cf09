import { afterEach, jest } from '@jest/globals';
import type { Role, Session } from '@logbook/domain';
import { cleanup, render } from '@testing-library/react-native';
import { Dimensions, type DisplayMetrics } from 'react-native';
import type { FakeSettings } from '../../../dev/fakes/fake-settings';
import { App } from '../../../src/app/App';
import { SESSION_KEY } from '../../../src/features/auth/session-manager';
import { createTestPlatform } from '../../setup/create-test-platform';
import { FakeApi, type FakeResponses } from '../../support/fake-api';
import { buildCompany, buildCurrentMember, buildProject, NOW, SESSION } from '../../support/test-entities';
import type { TestRecords } from '../../support/test-records';
import { type LocalSeed, seedDatabase } from './seed-database';
import { runStep, settleApp } from './user-steps';

export interface RenderOptions extends LocalSeed {
  /** The signed-in member's role. The default is `manager`. */
  role?: Role;
  /** Each type replaces its default: one company and one project. The signed-in member is always added. */
  records?: TestRecords;
  settings?: Partial<FakeSettings>;
  responses?: FakeResponses;
  /** `null` starts signed out. */
  session?: Session | null;
  /** `false` starts with an empty database, so that the records must come from the first sync. */
  hasSynced?: boolean;
  window?: Partial<DisplayMetrics>;
}

type TestPlatform = ReturnType<typeof createTestPlatform>;

interface RenderedApp {
  platform: TestPlatform;
  api: FakeApi;
  updateSettings: (changes: Partial<FakeSettings>) => Promise<void>;
  /** Replaces the server's entities of each given type, and lets the phone pull them. */
  syncRecords: (records: TestRecords) => Promise<void>;
}

const DEFAULT_WINDOW: DisplayMetrics = { width: 390, height: 844, scale: 3, fontScale: 1 };
const openPlatforms: TestPlatform[] = [];

afterEach(async () => {
  await cleanup();
  await jest.advanceTimersByTimeAsync(1000);
  jest.clearAllTimers();
  for (const platform of openPlatforms.splice(0)) platform.dispose();
});

/** Renders the whole app in English, under fake timers that start at `NOW`. */
export async function renderApp(options: RenderOptions = {}): Promise<RenderedApp> {
  const { role = 'manager', records = {}, settings = {}, responses, session = SESSION, hasSynced = true } = options;
  // A fake microtask can run between choosing an interval and calling it, which throws if React clears it there.
  jest.useFakeTimers({ now: Date.parse(NOW), doNotFake: ['queueMicrotask'] });
  Dimensions.set({ window: { ...DEFAULT_WINDOW, ...options.window } });

  const member = [buildCurrentMember(role), ...(records.member ?? [])];
  const api = new FakeApi({ company: [buildCompany()], project: [buildProject()], ...records, member });
  const platform = createTestPlatform({ fetchResponse: api.fetchResponse });
  openPlatforms.push(platform);

  if (session) await platform.keystore.setItem(SESSION_KEY, JSON.stringify(session));
  if (session?.membership && hasSynced) await seedDatabase(platform, options);
  api.responses = { ...responses };
  platform.updateSettings({ language: 'en', ...settings });

  await render(<App platform={platform} />);
  await settleApp();

  function updateSettings(changes: Partial<FakeSettings>): Promise<void> {
    return runStep(() => platform.updateSettings(changes));
  }

  async function syncRecords(changedRecords: TestRecords): Promise<void> {
    api.replaceRecords(changedRecords);
    await updateSettings({ isInForeground: false });
    await updateSettings({ isInForeground: true });
  }

  return { platform, api, updateSettings, syncRecords };
}
