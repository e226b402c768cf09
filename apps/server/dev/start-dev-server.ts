import { type Clock, systemClock } from '@logbook/domain';
import { createRegisterGeocoder } from '../src/adapters/address-register/register-geocoder';
import { createClimateWeatherSource } from '../src/adapters/climate-weather-source';
import { createDiskFileStorage } from '../src/adapters/disk-file-storage';
import type { ErrorReporter } from '../src/adapters/error-reporter';
import { extractSlovakTowns } from '../src/adapters/extract-slovak-towns';
import { createTownGeocoder } from '../src/adapters/town-geocoder';
import { createServer } from '../src/create-server';
import { AlertDispatcher } from '../src/features/alerts/alert-dispatcher';
import { writeReport } from '../src/features/reports/write-report';
import { createRuleBasedFormatter } from '../src/formatter/rule-based-formatter';
import { listenOnPort } from '../src/http/listen-on-port';
import type { ServerDependencies } from '../src/services';
import { prepareDatabase } from './database-administration';
import { FakePushSender } from './fake-push-sender';
import { type Faults, InjectedFaultError, injectFormatterFault, injectWeatherFault } from './faults';
import { generateResponseSchemas } from './generate-response-schemas';
import { registerDevRoutes } from './register-dev-routes';
import { seedDemoCompany } from './seed/seed-demo-company';
import { startMailbox } from './start-mailbox';

export { DEFAULT_DATABASE_URL } from './database-administration';

interface DevServerOptions {
  databaseUrl: string;
  /** 0 selects any free port. */
  port: number;
  mediaDirectory: string;
  clock?: Clock;
}

export interface DevServer {
  url: string;
  /** Does nothing when the demo company exists. */
  seedDemoCompany(): Promise<void>;
  close(): Promise<void>;
}

const POOL_SIZE = 4;

const townGeocoder = createTownGeocoder(await extractSlovakTowns());

/** Prints nothing after `closeSignal`, because closing interrupts the requests in progress. */
function createConsoleErrorReporter(closeSignal: AbortSignal): ErrorReporter {
  return {
    reportError(error, { operation }) {
      if (closeSignal.aborted || error instanceof InjectedFaultError) return;
      console.error(`${operation} failed:`, error);
    },
  };
}

/** Starts the API on loopback with the production adapters, a local mailbox and the `/dev` routes. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { databaseUrl, port, mediaDirectory, clock = systemClock } = options;
  const database = await prepareDatabase(databaseUrl, POOL_SIZE);
  const mailbox = await startMailbox(clock);
  const faults: Faults = { isFormatterFailing: false, isWeatherFailing: false };
  const closeController = new AbortController();
  const pushSender = new FakePushSender();
  const dependencies: ServerDependencies = {
    database,
    databaseUrl,
    alertDispatcher: new AlertDispatcher({ fcm: pushSender }),
    clock,
    errorReporter: createConsoleErrorReporter(closeController.signal),
    fileStorage: createDiskFileStorage(mediaDirectory),
    geocoder: createRegisterGeocoder(database, townGeocoder),
    logFormatter: injectFormatterFault(createRuleBasedFormatter(), faults),
    mailer: mailbox.mailer,
    reportWriter: { writeReport: (job) => writeReport(dependencies, job) },
    weatherSource: injectWeatherFault(createClimateWeatherSource(), faults),
  };
  const app = await createServer(dependencies, {
    forceCloseConnections: true,
    loadResponseSchemas: generateResponseSchemas,
  });
  registerDevRoutes(app, mailbox, faults, pushSender);

  async function closeServer(): Promise<void> {
    closeController.abort();
    await app.close();
    await dependencies.alertDispatcher.close();
    await mailbox.close();
    await database.destroy();
  }

  try {
    const url = await listenOnPort(app, '127.0.0.1', port);
    return { url, seedDemoCompany: () => seedDemoCompany(dependencies), close: closeServer };
  } catch (error) {
    await closeServer();
    throw error;
  }
}
