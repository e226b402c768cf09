import Joi from 'joi';
import { defineEndpoint, type EmptyObject } from '../api/endpoint';
import { type Language, LANGUAGES } from '../text/language';

const PUSH_SERVICES = ['apns', 'fcm'] as const;

export type PushService = (typeof PUSH_SERVICES)[number];

export interface PushToken {
  service: PushService;
  token: string;
}

export interface PushRegistration extends PushToken {
  /** The app's language, in which the server writes this phone's alerts. */
  language: Language;
}

const PUSH_TOKEN_PATH = '/sessions/current/push-token';

export const alertEndpoints = {
  registerPushToken: defineEndpoint<PushRegistration, EmptyObject>({
    method: 'PUT',
    path: PUSH_TOKEN_PATH,
    summary: 'Set the push token of the session. Another session that has the same token loses it.',
    access: 'worker',
    inputSchema: Joi.object<PushRegistration, true>({
      service: Joi.string().valid(...PUSH_SERVICES),
      // APNs takes the token as a path segment.
      token: Joi.string()
        .max(1000)
        .pattern(/^[\w:-]+$/, 'push token'),
      language: Joi.string().valid(...LANGUAGES),
    }),
  }),
  deletePushToken: defineEndpoint<EmptyObject, EmptyObject>({
    method: 'DELETE',
    path: PUSH_TOKEN_PATH,
    summary: 'Stop the alerts of the session.',
    access: 'worker',
    inputSchema: Joi.object({}),
  }),
};
