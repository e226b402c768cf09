import { readFile } from 'node:fs/promises';
import { systemClock } from '@logbook/domain';
import { JWT } from 'google-auth-library';
import Joi from 'joi';
import type { Environment } from '../environment';
import { StartupError } from '../errors/startup-error';
import { createApnsPushSender } from './apns-push-sender';
import { createFcmPushSender } from './fcm-push-sender';
import { PushError, type PushSender, type PushSenders } from './push-sender';

const FCM_ORIGIN = 'https://fcm.googleapis.com';
const FCM_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';

const serviceAccountSchema = Joi.object<Record<'project_id' | 'client_email' | 'private_key', string>, true>({
  project_id: Joi.string().required(),
  client_email: Joi.string().required(),
  private_key: Joi.string().required(),
}).unknown();

async function loadApnsSender(environment: Environment): Promise<PushSender | undefined> {
  const { APNS_KEY_FILE: keyFile, APNS_KEY_ID: keyId, APNS_TEAM_ID: teamId } = environment;
  if (!keyFile && !keyId && !teamId) return undefined;
  if (!keyFile || !keyId || !teamId) {
    throw new StartupError('Set all of APNS_KEY_FILE, APNS_KEY_ID and APNS_TEAM_ID, or none of them.');
  }

  try {
    return createApnsPushSender({
      token: { key: await readFile(keyFile), keyId, teamId },
      production: environment.APNS_ENVIRONMENT === 'production',
      topic: environment.APNS_TOPIC,
      clock: systemClock,
    });
  } catch (cause) {
    throw new StartupError(`Cannot load a key from ${keyFile}. Set APNS_KEY_FILE to an APNs .p8 file.`, { cause });
  }
}

async function loadFcmSender({ FCM_SERVICE_ACCOUNT_FILE: accountFile }: Environment): Promise<PushSender | undefined> {
  if (!accountFile) return undefined;

  try {
    const account = Joi.attempt(JSON.parse(await readFile(accountFile, 'utf8')), serviceAccountSchema);
    const oauthClient = new JWT({ email: account.client_email, key: account.private_key, scopes: FCM_SCOPE });
    return createFcmPushSender({
      origin: FCM_ORIGIN,
      firebaseProjectId: account.project_id,
      async fetchAccessToken() {
        const { token } = await oauthClient.getAccessToken();
        if (!token) throw new PushError('fcm', 'no access token');
        return token;
      },
    });
  } catch (cause) {
    throw new StartupError(
      `Cannot load ${accountFile}. Set FCM_SERVICE_ACCOUNT_FILE to the JSON key of a service account.`,
      { cause },
    );
  }
}

/** Creates a sender for each service that has credentials, or throws a `StartupError` for unusable ones. */
export async function createPushSenders(environment: Environment): Promise<PushSenders> {
  return { apns: await loadApnsSender(environment), fcm: await loadFcmSender(environment) };
}

/** Returns the start-up warning that names the services without credentials, if there are any. */
export function formatPushWarning({ apns, fcm }: PushSenders): string | undefined {
  const missingParts = [
    !apns && 'iOS (APNS_KEY_FILE is not set)',
    !fcm && 'Android (FCM_SERVICE_ACCOUNT_FILE is not set)',
  ].filter(Boolean);
  return missingParts.length > 0 ? `Push is off for ${missingParts.join(' and ')}.` : undefined;
}
