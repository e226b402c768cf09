import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Clock, Instant, Role } from '@logbook/domain';
import type { Browser } from 'playwright-core';
import { createTemporaryDatabaseUrl, dropDatabase } from '../../apps/server/dev/database-administration';
import { DEMO_ACCOUNTS } from '../../apps/server/dev/demo-accounts';
import type { Faults } from '../../apps/server/dev/faults';
import { startDevServer } from '../../apps/server/dev/start-dev-server';
import { servePreviewBundle } from '../start-preview';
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

/** Friday 8 January 2027, 12:50 in Bratislava. */
const START_TIME = '2027-01-08T11:50:00.000Z';

async function waitUntilSynced(phone: Phone): Promise<void> {
  await phone.getByRole('tablist').waitFor();
  // The tab bar precedes the content of Home, whose heading appears together with the download banner.
  await phone.getByRole('heading').first().waitFor();
  await phone.getByText(/Sťahujeme staršie záznamy|Downloading earlier records/).waitFor({ state: 'hidden' });
}

export async function startDemo(
  browser: Browser,
  bundleDirectory: string,
  defaultSettings?: PhoneOptions['settings'],
): Promise<Demo> {
  let clockOffsetMs = Date.parse(START_TIME) - Date.now();
  const clock: Clock = { getNow: () => new Date(Date.now() + clockOffsetMs).toISOString() };
  const databaseUrl = createTemporaryDatabaseUrl();
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'logbook-media-'));
  const server = await startDevServer({ databaseUrl, port: 0, mediaDirectory, clock });
  await server.seedDemoCompany();
  const preview = await servePreviewBundle(bundleDirectory, { apiUrl: server.url, port: 0 });
  const phones: Phone[] = [];

  return {
    apiUrl: server.url,
    databaseUrl,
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
      await dropDatabase(databaseUrl);
      await rm(mediaDirectory, { recursive: true });
    },
  };
}
