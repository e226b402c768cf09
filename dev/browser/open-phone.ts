import type { Browser, Page, ViewportSize } from 'playwright-core';
import type { FakeSettings } from '../../apps/mobile/dev/fakes/fake-settings';
import { formatPhonePath } from '../../apps/mobile/dev/preview/phone-protocol';

export const DEFAULT_VIEWPORT: ViewportSize = { width: 390, height: 844 };

export interface PhoneOptions {
  previewUrl: string;
  /** The e-mail address of an account with the demo password. Without it, the app starts signed out. */
  account?: string;
  settings?: Partial<FakeSettings>;
}

export interface Phone extends Page {
  updateSettings: (changes: Partial<FakeSettings>) => Promise<void>;
  /** Reloads the page. The database, files, keystore and settings are kept. */
  restartApp: () => Promise<void>;
  /** Returns the files shared since the app started, oldest first. */
  listSharedFiles: () => Promise<{ filePath: string; mimeType: string; bytes: Uint8Array }[]>;
}

async function waitUntilStarted(page: Page): Promise<void> {
  await page.waitForFunction(() => window.fakeServices !== undefined || document.querySelector('.startup-error'));
  const [startupError] = await page.locator('.startup-error').allTextContents();
  if (startupError) throw new Error(`the phone did not start: ${startupError}`);
}

/** Opens one phone with empty storage in its own browser context, which `close` disposes. */
export async function openPhone(browser: Browser, options: PhoneOptions): Promise<Phone> {
  const { previewUrl, account, settings } = options;
  // Compressing the preview's bundle takes longer than sending it over loopback.
  const extraHTTPHeaders = { 'accept-encoding': 'identity' };
  const page = await browser.newPage({ viewport: DEFAULT_VIEWPORT, extraHTTPHeaders });
  page.on('pageerror', (error) => console.error('uncaught error in phone.html:', error));
  await page.goto(previewUrl + formatPhonePath({ phone: 'automated', account, settings }));
  await waitUntilStarted(page);

  return Object.assign(page, {
    updateSettings: (changes: Partial<FakeSettings>) =>
      page.evaluate((pageChanges) => window.fakeServices?.updateSettings(pageChanges), changes),
    async restartApp() {
      await page.reload();
      await waitUntilStarted(page);
    },
    listSharedFiles: () => page.evaluate(() => window.fakeServices?.shareSheet.sharedFiles ?? []),
  });
}
