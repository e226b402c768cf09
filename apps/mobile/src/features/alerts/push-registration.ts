import { ENDPOINTS, type Language, type PushToken } from '@logbook/domain';
import { NetworkError } from '../../api/network-error';
import type { Unsubscribe } from '../../platform/unsubscribe';
import type { MemberRuntime } from '../../sync/member-runtime';
import { createRetryLoop, type RetryLoop } from '../../sync/retry-loop';

function createRequestLoop({ services }: MemberRuntime, runPass: (signal: AbortSignal) => Promise<void>): RetryLoop {
  return createRetryLoop({
    runPass,
    onError(error) {
      if (!(error instanceof NetworkError)) services.errorReporter.reportError('sync', error);
    },
  });
}

/** Sends the phone's push token to the server, now and whenever it changes, until the result is called. */
export function startPushRegistration(runtime: MemberRuntime, language: Language): Unsubscribe {
  let latestToken: PushToken | undefined;
  const loop = createRequestLoop(runtime, async (signal) => {
    if (latestToken)
      await runtime.api.fetchEndpoint(ENDPOINTS.registerPushToken, { ...latestToken, language }, { signal });
  });
  const unsubscribe = runtime.services.notifications.subscribeToPushToken((pushToken) => {
    latestToken = pushToken;
    void loop.requestPass();
  });

  return () => {
    unsubscribe();
    void loop.stop();
  };
}

/** Deletes the session's push token on the server, with retries until the result is called. */
export function startPushUnregistration(runtime: MemberRuntime): Unsubscribe {
  const loop = createRequestLoop(runtime, async (signal) => {
    await runtime.api.fetchEndpoint(ENDPOINTS.deletePushToken, {}, { signal });
  });
  void loop.requestPass();
  return () => void loop.stop();
}
