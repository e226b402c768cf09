import type { Browser } from 'playwright-core';
import { test as baseTest, inject } from 'vitest';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from '../../../apps/server/dev/demo-accounts';
import { type ApiClient, createApiClient, getBody } from '../../../apps/server/test/support/api-client';
import { launchChromium } from '../../../dev/browser/launch-chromium';
import { type Demo, startDemo } from '../../../dev/browser/start-demo';

/** The tests share one browser, in which each phone has its own context. */
// eslint-disable-next-line no-empty-pattern -- Vitest reads the dependencies of a fixture from this pattern.
const browserTest = baseTest.extend('browser', { scope: 'worker' }, async ({}, { onCleanup }): Promise<Browser> => {
  const browser = await launchChromium();
  onCleanup(() => browser.close());
  return browser;
});

/** A `test` with its own server and seeded database. `ownerApi` reads what the server has stored. */
export const test = browserTest.extend<{ demo: Demo; ownerApi: ApiClient }>({
  async demo({ browser, onTestFinished }, use) {
    const demo = await startDemo(browser, inject('previewBundleDirectory'), {}, inject('demoTemplate'));
    onTestFinished(() => demo.close());
    await use(demo);
  },
  async ownerApi({ demo }, use) {
    const credentials = { email: DEMO_ACCOUNTS.owner, password: DEMO_PASSWORD };
    await use(createApiClient(demo.apiUrl, await getBody(createApiClient(demo.apiUrl).createSession(credentials))));
  },
});
