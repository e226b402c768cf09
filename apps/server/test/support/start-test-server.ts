import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { inject } from 'vitest';
import { FakePushSender } from '../../dev/fake-push-sender';
import { type Mailbox, startMailbox } from '../../dev/start-mailbox';
import { createDiskFileStorage } from '../../src/adapters/disk-file-storage';
import { createServer } from '../../src/create-server';
import { connectDatabase } from '../../src/database/connection';
import type { Database } from '../../src/database/tables';
import { AlertDispatcher } from '../../src/features/alerts/alert-dispatcher';
import { writeReport } from '../../src/features/reports/write-report';
import { listenOnPort } from '../../src/http/listen-on-port';
import type { ServerDependencies } from '../../src/services';
import { FakeClock } from './fake-clock';
import { FakeErrorReporter } from './fake-error-reporter';
import { FakeGeocoder } from './fake-geocoder';
import { FakeLogFormatter } from './fake-log-formatter';
import { FakeWeatherSource } from './fake-weather-source';
import type {} from './provided-context';

export interface TestServer extends ServerDependencies {
  url: string;
  mediaDirectory: string;
  mailbox: Mailbox;
  logLines: string[];
  clock: FakeClock;
  errorReporter: FakeErrorReporter;
  geocoder: FakeGeocoder;
  logFormatter: FakeLogFormatter;
  pushSender: FakePushSender;
  weatherSource: FakeWeatherSource;
  close(): Promise<void>;
}

interface TestServerOptions {
  databaseUrl?: string;
  /** A pool for `databaseUrl` that the caller closes. Without it, the server has its own. */
  database?: Database;
  clock?: FakeClock;
}

/** Small, because test files run in parallel and PostgreSQL allows 100 connections by default. */
const POOL_SIZE = 2;

export function connectTestDatabase(databaseUrl = inject('databaseUrl')): Promise<Database> {
  return connectDatabase(databaseUrl, POOL_SIZE);
}

/** Starts the API on a free loopback port, with real PostgreSQL, SMTP and disk storage, and fakes for the rest. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const { databaseUrl = inject('databaseUrl'), clock = new FakeClock() } = options;
  const fakes = {
    clock,
    errorReporter: new FakeErrorReporter(),
    geocoder: new FakeGeocoder(),
    logFormatter: new FakeLogFormatter(),
    pushSender: new FakePushSender(),
    weatherSource: new FakeWeatherSource(),
  };
  const database = options.database ?? (await connectTestDatabase(databaseUrl));
  const mailbox = await startMailbox(clock);
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'logbook-media-'));
  const logLines: string[] = [];
  const dependencies: ServerDependencies & typeof fakes = {
    ...fakes,
    database,
    databaseUrl,
    alertDispatcher: new AlertDispatcher({ apns: fakes.pushSender, fcm: fakes.pushSender }),
    fileStorage: createDiskFileStorage(mediaDirectory),
    mailer: mailbox.mailer,
    reportWriter: { writeReport: (job) => writeReport(dependencies, job) },
  };
  const app = await createServer(dependencies, {
    logStream: { write: (line) => logLines.push(line) },
    trustedProxies: '127.0.0.1',
    forceCloseConnections: true,
  });

  return {
    ...dependencies,
    url: await listenOnPort(app, '127.0.0.1', 0),
    mediaDirectory,
    mailbox,
    logLines,
    async close() {
      await app.close();
      await dependencies.alertDispatcher.close();
      await mailbox.close();
      if (!options.database) await database.destroy();
      // The handler of an aborted upload can still be writing.
      await rm(mediaDirectory, { recursive: true, force: true, maxRetries: 5 });
    },
  };
}
