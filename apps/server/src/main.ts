import { access, constants, mkdir, readFile } from 'node:fs/promises';
import { systemClock } from '@logbook/domain';
import { createRegisterGeocoder } from './adapters/address-register/register-geocoder';
import { createClimateWeatherSource } from './adapters/climate-weather-source';
import { createPushSenders, formatPushWarning } from './adapters/create-push-senders';
import { createDiskFileStorage } from './adapters/disk-file-storage';
import { createOpenMeteoWeatherSource } from './adapters/open-meteo-weather-source';
import { createSentryErrorReporter } from './adapters/sentry-error-reporter';
import { createSmtpMailer } from './adapters/smtp-mailer';
import { createTownGeocoder, type Town } from './adapters/town-geocoder';
import type { WeatherSource } from './adapters/weather-source';
import { createWorkerReportWriter } from './adapters/worker-report-writer';
import { createServer } from './create-server';
import { connectDatabase } from './database/connection';
import { migrateDatabase } from './database/migrate-database';
import { type Environment, parseEnvironment } from './environment';
import { redactError } from './errors/redact-error';
import { AlertDispatcher } from './features/alerts/alert-dispatcher';
import { createRuleBasedFormatter } from './formatter/rule-based-formatter';
import { listenOnPort } from './http/listen-on-port';
import { StartupError } from './errors/startup-error';

async function prepareMediaDirectory(mediaDirectory: string): Promise<void> {
  try {
    await mkdir(mediaDirectory, { recursive: true });
    await access(mediaDirectory, constants.W_OK);
  } catch (cause) {
    throw new StartupError(`Cannot write to ${mediaDirectory}. Set MEDIA_DIRECTORY to a writable directory.`, {
      cause,
    });
  }
}

/** Reads a JSON file that `npm run build` writes beside the bundle. */
async function readBundledJson<Content>(fileName: string): Promise<Content> {
  return JSON.parse(await readFile(`${import.meta.dirname}/${fileName}`, 'utf8')) as Content;
}

function createWeatherSource(environment: Environment): WeatherSource {
  const { OPEN_METEO_URL: forecastUrl, OPEN_METEO_ARCHIVE_URL: archiveUrl, OPEN_METEO_API_KEY: apiKey } = environment;
  if (forecastUrl === undefined) return createClimateWeatherSource();
  return createOpenMeteoWeatherSource({ forecastUrl, archiveUrl, apiKey, clock: systemClock });
}

async function startServer(environment: Environment): Promise<void> {
  const errorReporter = createSentryErrorReporter(environment.SENTRY_DSN);
  process.once('uncaughtException', (error) => {
    console.error(redactError(error).stack);
    errorReporter.reportError(error, { operation: 'uncaughtException' });
    void errorReporter.close().finally(() => process.exit(1));
  });

  const pushSenders = await createPushSenders(environment);
  const alertDispatcher = new AlertDispatcher(pushSenders);
  const database = await connectDatabase(environment.DATABASE_URL, environment.DATABASE_POOL_SIZE);
  await migrateDatabase(database);
  await prepareMediaDirectory(environment.MEDIA_DIRECTORY);

  const reportWriter = createWorkerReportWriter({
    workerPath: `${import.meta.dirname}/report-worker.js`,
    databaseUrl: environment.DATABASE_URL,
    mediaDirectory: environment.MEDIA_DIRECTORY,
    errorReporter,
  });
  const app = await createServer(
    {
      database,
      databaseUrl: environment.DATABASE_URL,
      alertDispatcher,
      clock: systemClock,
      errorReporter,
      fileStorage: createDiskFileStorage(environment.MEDIA_DIRECTORY),
      geocoder: createRegisterGeocoder(database, createTownGeocoder(await readBundledJson<Town[]>('towns.json'))),
      logFormatter: createRuleBasedFormatter(),
      mailer: createSmtpMailer({ smtpUrl: environment.SMTP_URL, from: environment.MAIL_FROM }),
      reportWriter,
      weatherSource: createWeatherSource(environment),
    },
    {
      logStream: process.stdout,
      trustedProxies: environment.TRUSTED_PROXIES,
      loadResponseSchemas: () => readBundledJson('response-schemas.json'),
    },
  );

  async function stopServer(): Promise<void> {
    app.log.info('shutting down');
    await app.close();
    await alertDispatcher.close();
    await reportWriter.close();
    await database.destroy();
    await errorReporter.close();
  }
  process.once('SIGINT', () => void stopServer());
  process.once('SIGTERM', () => void stopServer());
  await listenOnPort(app, environment.HOST, environment.PORT);

  const pushWarning = formatPushWarning(pushSenders);
  if (pushWarning) app.log.warn(pushWarning);
}

try {
  await startServer(parseEnvironment(process.env));
} catch (error) {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
