import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect } from 'vitest';
import { createPushSenders, formatPushWarning } from '../../src/adapters/create-push-senders';
import { parseEnvironment } from '../../src/environment';
import { test } from '../support/server-test';
import { SIGNING_KEYS } from './support/test-push';

function createSenders(variables: NodeJS.ProcessEnv) {
  const requiredVariables = {
    DATABASE_URL: 'postgres://',
    SMTP_URL: 'smtp://mail.invalid',
    MAIL_FROM: 'a@b',
    MEDIA_DIRECTORY: 'media',
  };
  return createPushSenders(parseEnvironment({ ...requiredVariables, ...variables }));
}

describe('the settings', () => {
  test('turn on APNs with a key file', async ({ temporaryDirectory }) => {
    const keyFile = path.join(temporaryDirectory, 'key.p8');
    await writeFile(keyFile, SIGNING_KEYS.privateKey);

    const senders = await createSenders({ APNS_KEY_FILE: keyFile, APNS_KEY_ID: 'KEY1', APNS_TEAM_ID: 'TEAM1' });

    expect(formatPushWarning(senders)).toBe('Push is off for Android (FCM_SERVICE_ACCOUNT_FILE is not set).');
  });

  test('turn on FCM with a service account', async ({ temporaryDirectory }) => {
    const accountFile = path.join(temporaryDirectory, 'account.json');
    await writeFile(
      accountFile,
      JSON.stringify({ type: 'service_account', project_id: 'dennik', client_email: 'a@b', private_key: 'key' }),
    );

    const senders = await createSenders({ FCM_SERVICE_ACCOUNT_FILE: accountFile });

    expect(formatPushWarning(senders)).toBe('Push is off for iOS (APNS_KEY_FILE is not set).');
  });

  test.for([
    { name: 'incomplete APNs settings', variables: { APNS_KEY_ID: 'KEY1' }, expected: 'Set all of APNS_KEY_FILE' },
    {
      name: 'a missing key',
      variables: { APNS_KEY_FILE: 'missing.p8', APNS_KEY_ID: 'K', APNS_TEAM_ID: 'T' },
      expected: 'Set APNS_KEY_FILE',
    },
    {
      name: 'a missing account',
      variables: { FCM_SERVICE_ACCOUNT_FILE: 'missing.json' },
      expected: 'Set FCM_SERVICE_ACCOUNT_FILE',
    },
  ])('say what to change for $name', async ({ variables, expected }) => {
    await expect(createSenders(variables)).rejects.toThrow(expected);
  });
});
