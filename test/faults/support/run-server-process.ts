import { createDiskFileStorage } from '../../../apps/server/src/adapters/disk-file-storage';
import { createServer } from '../../../apps/server/src/create-server';
import { connectDatabase } from '../../../apps/server/src/database/connection';
import { AlertDispatcher } from '../../../apps/server/src/features/alerts/alert-dispatcher';
import { listenOnPort } from '../../../apps/server/src/http/listen-on-port';
import { FakeClock } from '../../../apps/server/test/support/fake-clock';
import { FakeErrorReporter } from '../../../apps/server/test/support/fake-error-reporter';
import { FakeGeocoder } from '../../../apps/server/test/support/fake-geocoder';
import { FakeLogFormatter } from '../../../apps/server/test/support/fake-log-formatter';
import { FakeWeatherSource } from '../../../apps/server/test/support/fake-weather-source';

const POOL_SIZE = 4;

const [databaseUrl = '', mediaDirectory = ''] = process.argv.slice(2);

const app = await createServer({
  database: await connectDatabase(databaseUrl, POOL_SIZE),
  databaseUrl,
  alertDispatcher: new AlertDispatcher({}),
  clock: new FakeClock(),
  errorReporter: new FakeErrorReporter(),
  fileStorage: createDiskFileStorage(mediaDirectory),
  geocoder: new FakeGeocoder(),
  logFormatter: new FakeLogFormatter(),
  mailer: { sendMail: () => Promise.reject(new Error('this process has no mail server')) },
  reportWriter: { writeReport: () => Promise.reject(new Error('this process writes no reports')) },
  weatherSource: new FakeWeatherSource(),
});

process.once('disconnect', () => process.exit());
process.send?.(await listenOnPort(app, '127.0.0.1', 0));
