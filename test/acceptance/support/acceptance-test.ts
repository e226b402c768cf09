import { test as baseTest, inject } from 'vitest';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from '../../../apps/server/dev/demo-accounts';
import { type ApiClient, createApiClient, getBody } from '../../../apps/server/test/support/api-client';
import { launchChromium } from '../../../dev/browser/launch-chromium';
import { type Demo, startDemo } from '../../../dev/browser/start-demo';

/** A `test` with its own browser, server and seeded database. `ownerApi` reads what the server has stored. */
export const test = baseTest.extend<{ demo: Demo; ownerApi: ApiClient }>({
  async demo({ onTestFinished }, use) {
    const browser = await launchChromium();
    onTestFinished(() => browser.close());
    const demo = await startDemo(browser, inject('previewBundleDirectory'), {}, inject('demoTemplate'));
    onTestFinished(() => demo.close());
    await use(demo);
  },
  async ownerApi({ demo }, use) {
    const credentials = { email: DEMO_ACCOUNTS.owner, password: DEMO_PASSWORD };
    await use(createApiClient(demo.apiUrl, await getBody(createApiClient(demo.apiUrl).createSession(credentials))));
  },
});
