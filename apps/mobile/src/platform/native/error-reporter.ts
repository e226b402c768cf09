import { ApiError } from '@logbook/domain';
import { captureException, type ErrorEvent, type Exception, init, setUser } from '@sentry/react-native';
import type { ErrorReporter } from '../error-reporter';

function redactException({ type, mechanism, stacktrace }: Exception): Exception {
  // The stack parser can mistake a line of a multi-line message for a frame; such a frame has no column number.
  const frames = stacktrace?.frames?.filter((frame) => frame.colno !== undefined);
  return { type: type ?? 'Error', mechanism, stacktrace: frames && { frames } };
}

/** Copies an allowlist of fields, because messages, extra data and request details can quote user content. */
function redactEvent(event: ErrorEvent): ErrorEvent {
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    tags: event.tags,
    user: { id: event.user?.id },
    contexts: { os: event.contexts?.os, device: { model: event.contexts?.device?.model } },
    exception: { values: event.exception?.values?.map(redactException) },
  };
}

/** Starts Sentry, which also reports crashes. Without `dsn`, nothing is started or sent. */
export function createErrorReporter(dsn: string | undefined): ErrorReporter {
  if (dsn) {
    init({
      dsn,
      beforeSend: redactEvent,
      // Native crashes bypass `beforeSend`, so nothing that can hold content is collected at all.
      maxBreadcrumbs: 0,
      attachScreenshot: false,
      attachViewHierarchy: false,
      enableCaptureFailedRequests: false,
    });
  }

  return {
    setUid: (uid) => setUser(uid === null ? null : { id: uid }),
    reportError(operation, error) {
      captureException(error, { tags: { operation, ...(error instanceof ApiError && { code: error.code }) } });
    },
  };
}
