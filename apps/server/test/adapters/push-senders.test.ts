import { generateKeyPairSync, verify } from 'node:crypto';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import { createSecureServer } from 'node:http2';
import type { AddressInfo, Server } from 'node:net';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { json } from 'node:stream/consumers';
import { generate as generateCertificate } from 'selfsigned';
import { describe, expect, onTestFinished } from 'vitest';
import { createApnsPushSender } from '../../src/adapters/apns-push-sender';
import { createPushSenders, formatPushWarning } from '../../src/adapters/create-push-senders';
import { createFcmPushSender } from '../../src/adapters/fcm-push-sender';
import type { PushMessage } from '../../src/adapters/push-sender';
import { parseEnvironment } from '../../src/environment';
import { FakeClock } from '../support/fake-clock';
import { test } from '../support/server-test';

const MESSAGE: PushMessage = {
  token: 'a1b2',
  title: 'Lipová',
  body: 'Peter: Betón',
  target: { kind: 'chat', projectId: 'p1' },
};

const SIGNING_KEYS = generateKeyPairSync('ec', {
  namedCurve: 'P-256',
  privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  publicKeyEncoding: { type: 'spki', format: 'pem' },
});

const TLS_CERTIFICATE = await generateCertificate([{ name: 'commonName', value: 'localhost' }], {
  algorithm: 'sha256',
  extensions: [{ name: 'subjectAltName', altNames: [{ type: 2, value: 'localhost' }] }],
});

interface RequestHead {
  method: string;
  url: string;
  headers: IncomingHttpHeaders;
}

/** Makes an HTTP/1 or HTTP/2 `server` record each request and answer it with `status` and `body`. */
async function serveResponse(server: Server, status: number, body: string) {
  const requests: (RequestHead & { body: unknown })[] = [];
  server.on(
    'request',
    (request: Readable & RequestHead, response: { statusCode: number; end: (body: string) => void }) => {
      void json(request).then((requestBody) => {
        requests.push({ method: request.method, url: request.url, headers: request.headers, body: requestBody });
        response.statusCode = status;
        response.end(body);
      });
    },
  );
  await once(server.listen(0, 'localhost'), 'listening');
  onTestFinished(() => void server.close());
  return { requests, port: (server.address() as AddressInfo).port };
}

describe('APNs', () => {
  async function startApns(status: number, reason?: string) {
    const server = createSecureServer({ key: TLS_CERTIFICATE.private, cert: TLS_CERTIFICATE.cert });
    const { requests, port } = await serveResponse(server, status, reason ? JSON.stringify({ reason }) : '');
    const sender = createApnsPushSender({
      token: { key: SIGNING_KEYS.privateKey, keyId: 'KEY1', teamId: 'TEAM1' },
      topic: 'sk.stavebnydennik.app',
      clock: new FakeClock('2027-01-08T00:00:00.000Z'),
      address: `localhost:${port}`,
      port,
      ca: [TLS_CERTIFICATE.cert],
    });
    onTestFinished(() => sender.close());
    return { sender, requests };
  }

  test('posts an alert with its target under "body"', async () => {
    const { sender, requests } = await startApns(200);

    expect(await sender.sendPush(MESSAGE)).toBe('sent');
    expect(requests).toMatchObject([
      {
        method: 'POST',
        url: '/3/device/a1b2',
        headers: { 'apns-topic': 'sk.stavebnydennik.app', 'apns-push-type': 'alert', 'apns-expiration': '1799452800' },
        body: {
          aps: { alert: { title: 'Lipová', body: 'Peter: Betón' }, sound: 'default', 'thread-id': 'chat-p1' },
          body: { kind: 'chat', projectId: 'p1' },
        },
      },
    ]);
  });

  test("signs the provider token with the team's key", async () => {
    const { sender, requests } = await startApns(200);

    await sender.sendPush(MESSAGE);

    const [, signedPart = '', signature = ''] =
      /^bearer (.+)\.(.+)$/.exec(requests[0]?.headers.authorization ?? '') ?? [];
    const publicKey = { key: SIGNING_KEYS.publicKey, dsaEncoding: 'ieee-p1363' } as const;
    expect(verify('sha256', Buffer.from(signedPart), publicKey, Buffer.from(signature, 'base64url'))).toBe(true);
  });

  test.for([
    { status: 410, reason: 'Unregistered' },
    { status: 400, reason: 'BadDeviceToken' },
  ])('reports the token as invalid for $reason', async ({ status, reason }) => {
    const { sender } = await startApns(status, reason);

    expect(await sender.sendPush(MESSAGE)).toBe('invalid_token');
  });

  test('throws for a refused provider token', async () => {
    const { sender } = await startApns(403, 'InvalidProviderToken');

    await expect(sender.sendPush(MESSAGE)).rejects.toMatchObject({ code: 'InvalidProviderToken' });
  });
});

describe('FCM', () => {
  function formatFcmError(errorCode: string): string {
    const details = [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }];
    return JSON.stringify({ error: { details } });
  }

  async function startFcm(status: number, body: string) {
    const { requests, port } = await serveResponse(createServer(), status, body);
    const sender = createFcmPushSender({
      origin: `http://localhost:${port}`,
      firebaseProjectId: 'dennik',
      fetchAccessToken: () => Promise.resolve('access-token'),
    });
    return { sender, requests };
  }

  test('posts a notification with its target as flat data', async () => {
    const { sender, requests } = await startFcm(200, '{"name":"projects/dennik/messages/1"}');

    expect(await sender.sendPush(MESSAGE)).toBe('sent');
    expect(requests).toMatchObject([
      {
        method: 'POST',
        url: '/v1/projects/dennik/messages:send',
        headers: { authorization: 'Bearer access-token' },
        body: {
          message: {
            token: 'a1b2',
            notification: { title: 'Lipová', body: 'Peter: Betón' },
            data: { kind: 'chat', projectId: 'p1' },
            android: { priority: 'HIGH', ttl: '86400s', notification: { tag: 'chat-p1' } },
          },
        },
      },
    ]);
  });

  test('reports the token as invalid for UNREGISTERED', async () => {
    const { sender } = await startFcm(404, formatFcmError('UNREGISTERED'));

    expect(await sender.sendPush(MESSAGE)).toBe('invalid_token');
  });

  test.for([
    { status: 403, body: formatFcmError('SENDER_ID_MISMATCH'), code: 'SENDER_ID_MISMATCH' },
    { status: 502, body: '<html>Bad Gateway</html>', code: 'status 502' },
  ])('throws $code', async ({ status, body, code }) => {
    const { sender } = await startFcm(status, body);

    await expect(sender.sendPush(MESSAGE)).rejects.toMatchObject({ code });
  });
});

describe('the settings', () => {
  function createSenders(variables: NodeJS.ProcessEnv) {
    const requiredVariables = {
      DATABASE_URL: 'postgres://',
      SMTP_URL: 'smtp://mail.invalid',
      MAIL_FROM: 'a@b',
      MEDIA_DIRECTORY: 'media',
    };
    return createPushSenders(parseEnvironment({ ...requiredVariables, ...variables }));
  }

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
