import { getAlertThreadId } from '@logbook/domain';
import { awaitWithTimeout } from './await-with-timeout';
import { PUSH_TIME_TO_LIVE_S, PushError, type PushMessage, type PushSender } from './push-sender';

interface FcmOptions {
  origin: string;
  firebaseProjectId: string;
  /** Returns an OAuth access token with the `firebase.messaging` scope. */
  fetchAccessToken: () => Promise<string>;
}

interface FcmResponseBody {
  error?: { status?: string; details?: { errorCode?: string }[] };
}

const REQUEST_TIMEOUT_MS = 10_000;

function createFcmMessage({ token, title, body, target }: PushMessage): object {
  return {
    token,
    notification: { title, body },
    data: target,
    // A notification replaces the earlier one with the same tag, so each chat has one entry in the drawer.
    android: {
      priority: 'HIGH',
      ttl: `${PUSH_TIME_TO_LIVE_S}s`,
      notification: { tag: getAlertThreadId(target), sound: 'default' },
    },
  };
}

export function createFcmPushSender({ origin, firebaseProjectId, fetchAccessToken }: FcmOptions): PushSender {
  return {
    async sendPush(message) {
      const accessToken = await awaitWithTimeout(fetchAccessToken(), REQUEST_TIMEOUT_MS);
      const response = await fetch(`${origin}/v1/projects/${firebaseProjectId}/messages:send`, {
        method: 'POST',
        headers: { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' },
        body: JSON.stringify({ message: createFcmMessage(message) }),
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      // A gateway in front of FCM can answer with HTML.
      const { error } = (await response.json().catch(() => ({}))) as FcmResponseBody;
      if (response.ok) return 'sent';

      const errorCode = error?.details?.find((detail) => detail.errorCode !== undefined)?.errorCode;
      if (errorCode === 'UNREGISTERED') return 'invalid_token';
      throw new PushError('fcm', errorCode ?? error?.status ?? `status ${response.status}`);
    },
  };
}
