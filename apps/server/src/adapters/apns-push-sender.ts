import { type Clock, getAlertThreadId } from '@logbook/domain';
import apn, { type ProviderOptions } from '@parse/node-apn';
import { PUSH_TIME_TO_LIVE_S, PushError, type PushSender } from './push-sender';

/** `BadDeviceToken` is an error instead, because a wrong `APNS_ENVIRONMENT` causes it for every valid token. */
const INVALID_TOKEN_REASONS = ['ExpiredToken', 'Unregistered'];

interface ApnsOptions extends ProviderOptions {
  /** The app's bundle identifier. */
  topic: string;
  clock: Clock;
}

export function createApnsPushSender({ topic, clock, ...providerOptions }: ApnsOptions): Required<PushSender> {
  const provider = new apn.Provider(providerOptions);

  return {
    async sendPush({ token, title, body, target }) {
      const notification = new apn.Notification({
        topic,
        pushType: 'alert',
        expiry: Math.floor(Date.parse(clock.getNow()) / 1000) + PUSH_TIME_TO_LIVE_S,
        alert: { title, body },
        sound: 'default',
        threadId: getAlertThreadId(target),
        // expo-notifications reads the data of an APNs message from the top-level key `body`.
        payload: { body: target },
      });
      const [failure] = (await provider.send(notification, token)).failed;
      if (!failure) return 'sent';

      if (failure.error) throw failure.error;

      const reason = failure.response?.reason ?? `status ${failure.status ?? 'unknown'}`;
      if (INVALID_TOKEN_REASONS.includes(reason)) return 'invalid_token';
      throw new PushError('apns', reason);
    },
    close: () => provider.shutdown(),
  };
}
