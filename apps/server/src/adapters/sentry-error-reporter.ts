import * as Sentry from '@sentry/node';
import { redactError } from '../errors/redact-error';
import type { ErrorReporter } from './error-reporter';

const FLUSH_TIMEOUT_MS = 2000;

/** Sends nothing when `dsn` is undefined. */
export function createSentryErrorReporter(dsn: string | undefined): ErrorReporter & { close(): Promise<void> } {
  // The default integrations attach request URLs, bodies and console output to events.
  Sentry.initWithoutDefaultIntegrations({ dsn });
  return {
    reportError(error, tags) {
      Sentry.captureException(redactError(error), { tags: { ...tags } });
    },
    async close() {
      await Sentry.close(FLUSH_TIMEOUT_MS);
    },
  };
}
