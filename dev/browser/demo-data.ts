import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { copyDatabase, createTemporaryDatabaseUrl, dropDatabase } from '../../apps/server/dev/database-administration';
import { startDevServer } from '../../apps/server/dev/start-dev-server';

/** A temporary database and media directory that hold the demo company. */
export interface DemoData {
  databaseUrl: string;
  mediaDirectory: string;
}

/** Friday 8 January 2027, 12:50 in Bratislava. */
export const DEMO_START_TIME = '2027-01-08T11:50:00.000Z';

async function allocateDemoData(): Promise<DemoData> {
  return { databaseUrl: createTemporaryDatabaseUrl(), mediaDirectory: await mkdtemp(join(tmpdir(), 'logbook-media-')) };
}

export async function seedDemoData(): Promise<DemoData> {
  const data = await allocateDemoData();
  const server = await startDevServer({ ...data, port: 0, clock: { getNow: () => DEMO_START_TIME } });
  await server.seedDemoCompany().finally(() => server.close());
  return data;
}

/** No server may be connected to `template`. */
export async function copyDemoData(template: DemoData): Promise<DemoData> {
  const data = await allocateDemoData();
  await copyDatabase(template.databaseUrl, data.databaseUrl);
  await cp(template.mediaDirectory, data.mediaDirectory, { recursive: true });
  return data;
}

export async function deleteDemoData({ databaseUrl, mediaDirectory }: DemoData): Promise<void> {
  await dropDatabase(databaseUrl);
  await rm(mediaDirectory, { recursive: true });
}
