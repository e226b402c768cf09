import type { AlertTarget, PushService } from '@logbook/domain';

export interface PushMessage {
  token: string;
  title: string;
  body: string;
  target: AlertTarget;
}

export interface PushSender {
  /** Resolves with `invalid_token` when `message.token` will never work again, and throws on any other failure. */
  sendPush(message: PushMessage): Promise<'sent' | 'invalid_token'>;
  close?(): Promise<void>;
}

/** A service without credentials has no sender. */
export type PushSenders = Partial<Record<PushService, PushSender>>;

/** How long a push service keeps a message for a phone without signal. */
export const PUSH_TIME_TO_LIVE_S = 24 * 60 * 60;

/** The refusal of a push service. `code` is its reason, which error reports keep. */
export class PushError extends Error {
  override name = 'PushError';

  constructor(
    service: PushService,
    readonly code: string,
  ) {
    super(`${service} refused the message: ${code}`);
  }
}
