import type { Clock } from '@logbook/domain';
import type { ErrorReporter } from './adapters/error-reporter';
import type { FileStorage } from './adapters/file-storage';
import type { Geocoder } from './adapters/geocoder';
import type { LogFormatter } from './adapters/log-formatter';
import type { Mailer } from './adapters/mailer';
import type { WeatherSource } from './adapters/weather-source';
import type { KeyedQueue } from './database/keyed-queue';
import type { Database } from './database/tables';
import type { AlertDispatcher } from './features/alerts/alert-dispatcher';
import type { ReportWriter } from './features/reports/report-writer';

/** The outside services. The entry point that creates them also closes them. */
export interface ServerDependencies {
  database: Database;
  /** The address of `database`, for the LISTEN connection, which cannot be pooled. */
  databaseUrl: string;
  alertDispatcher: AlertDispatcher;
  clock: Clock;
  errorReporter: ErrorReporter;
  fileStorage: FileStorage;
  geocoder: Geocoder;
  logFormatter: LogFormatter;
  mailer: Mailer;
  reportWriter: ReportWriter;
  weatherSource: WeatherSource;
}

/** What a report needs, which its worker thread creates for itself. */
export type ReportServices = Pick<ServerDependencies, 'database' | 'fileStorage' | 'errorReporter'>;

export interface Services extends ServerDependencies {
  /** Keyed by company id. */
  writeQueue: KeyedQueue;
}
