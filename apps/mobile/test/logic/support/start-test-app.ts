import { onTestFinished, vi } from 'vitest';
import type { FakeSettings } from '../../../dev/fakes/fake-settings';
import { type MemberServices, startMemberServices } from '../../../src/app/start-member-services';
import type { DeviceServices } from '../../../src/platform/app-platform';
import { createTestServices, type TestServices } from '../../setup/create-test-services';
import { FakeApi } from '../../support/fake-api';
import { FORMATTED_LOG } from '../../support/test-drafts';
import { AUTHENTICATION, buildProject, MEMBERSHIP, NOW, WEATHER } from '../../support/test-entities';

interface TestAppOptions {
  settings?: Partial<FakeSettings>;
  serviceOverrides?: Partial<DeviceServices>;
}

export interface TestApp extends MemberServices {
  api: FakeApi;
  services: TestServices;
}

/** Starts a member's services without screens, synced once, under fake timers that start at `NOW`. */
export async function startTestApp({ settings = {}, serviceOverrides }: TestAppOptions = {}): Promise<TestApp> {
  vi.useFakeTimers({ now: Date.parse(NOW) });
  const api = new FakeApi({ project: [buildProject()] });
  api.responses = { formatTranscript: FORMATTED_LOG, getWeather: WEATHER };
  const services = createTestServices({ fetchResponse: api.fetchResponse });
  onTestFinished(() => {
    vi.useRealTimers();
    services.dispose();
  });

  const memberServices = await startMemberServices({ ...services, ...serviceOverrides }, MEMBERSHIP, AUTHENTICATION);
  await memberServices.runtime.sync.requestSync();
  services.updateSettings(settings);
  return { ...memberServices, api, services };
}

/** Starts a new process on the storage of `app`. Unless `app` was stopped first, this is a kill: no cleanup runs. */
export async function relaunchApp(app: TestApp): Promise<TestApp> {
  vi.clearAllTimers();
  return { ...app, ...(await startMemberServices(app.services, MEMBERSHIP, AUTHENTICATION)) };
}
