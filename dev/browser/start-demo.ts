import type { Clock, Instant, Role } from '@logbook/domain';
import type { Browser } from 'playwright-core';
import { DEMO_ACCOUNTS } from '../../apps/server/dev/demo-accounts';
import type { Faults } from '../../apps/server/dev/faults';
import { startDevServer } from '../../apps/server/dev/start-dev-server';
import { servePreviewBundle } from '../start-preview';
import { copyDemoData, deleteDemoData, DEMO_START_TIME, type DemoData } from './demo-data';
import { openPhone, type Phone, type PhoneOptions } from './open-phone';

/** A server with its own freshly seeded database, and the phones connected to it. */
export interface Demo {
  apiUrl: string;
  databaseUrl: string;
  /** Opens a phone signed in to the demo account of `role`, or signed out for `null`. */
  openPhone: (role: Role | null, options?: Partial<PhoneOptions>) => Promise<Phone>;
  /** Moves the clocks of the server and of every open phone. */
  setTime: (now: Instant) => Promise<void>;
  setFaults: (faults: Faults) => Promise<void>;
  /** Returns the code in the newest e-mail. */
  fetchLatestCode: () => Promise<string>;
  close: () => Promise<void>;
}

async function waitUntilSynced(phone: Phone): Promise<void> {
  await phone.getByRole('tablist').waitFor();
  // The tab bar precedes the content of Home, whose heading appears together with the download banner.
  await phone.getByRole('heading').first().waitFor();
  await phone.getByText(/Sťahujeme údaje|Downloading data/).waitFor({ state: 'hidden' });
}

/** Runs on a copy of `template`. */
export async function startDemo(
  browser: Browser,
  bundleDirectory: string,
  defaultSettings: PhoneOptions['settings'],
  template: DemoData,
): Promise<Demo> {
  const data = await copyDemoData(template);
  let clockOffsetMs = Date.parse(DEMO_START_TIME) - Date.now();
  const clock: Clock = { getNow: () => new Date(Date.now() + clockOffsetMs).toISOString() };
  const server = await startDevServer({ ...data, port: 0, clock });
  const preview = await servePreviewBundle(bundleDirectory, { apiUrl: server.url, port: 0 });
  const phones: Phone[] = [];

  return {
    apiUrl: server.url,
    databaseUrl: data.databaseUrl,
    async openPhone(role, options) {
      const account = role ? DEMO_ACCOUNTS[role] : undefined;
      const phone = await openPhone(browser, {
        ...options,
        previewUrl: preview.url,
        account,
        settings: { clockOffsetMs, ...defaultSettings, ...options?.settings },
      });
      phones.push(phone);
      if (role) await waitUntilSynced(phone);
      return phone;
    },
    async setTime(now) {
      clockOffsetMs = Date.parse(now) - Date.now();
      for (const phone of phones) await phone.updateSettings({ clockOffsetMs });
    },
    async setFaults(faults) {
      await fetch(`${server.url}/dev/faults`, {
        method: 'PUT',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(faults),
      });
    },
    async fetchLatestCode() {
      const { messages } = (await (await fetch(`${server.url}/dev/mailbox`)).json()) as {
        messages: { code: string | null }[];
      };
      if (!messages[0]?.code) throw new Error('the newest e-mail has no code');
      return messages[0].code;
    },
    async close() {
      for (const phone of phones) await phone.close();
      await preview.close();
      await server.close();
      await deleteDemoData(data);
    },
  };
}
