import { verify } from 'node:crypto';
import { createSecureServer } from 'node:http2';
import { generate as generateCertificate } from 'selfsigned';
import { expect, onTestFinished } from 'vitest';
import { createApnsPushSender } from '../../src/adapters/apns-push-sender';
import { FakeClock } from '../support/fake-clock';
import { test } from '../support/server-test';
import { serveResponse } from './support/serve-response';
import { PUSH_MESSAGE, SIGNING_KEYS } from './support/test-push';

const TLS_CERTIFICATE = await generateCertificate([{ name: 'commonName', value: 'localhost' }], {
  algorithm: 'sha256',
  extensions: [{ name: 'subjectAltName', altNames: [{ type: 2, value: 'localhost' }] }],
});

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

  expect(await sender.sendPush(PUSH_MESSAGE)).toBe('sent');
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

  await sender.sendPush(PUSH_MESSAGE);

  const [, signedPart = '', signature = ''] =
    /^bearer (.+)\.(.+)$/.exec(requests[0]?.headers.authorization ?? '') ?? [];
  const publicKey = { key: SIGNING_KEYS.publicKey, dsaEncoding: 'ieee-p1363' } as const;
  expect(verify('sha256', Buffer.from(signedPart), publicKey, Buffer.from(signature, 'base64url'))).toBe(true);
});

test.for([
  { status: 410, reason: 'Unregistered' },
  { status: 410, reason: 'ExpiredToken' },
])('reports the token as invalid for $reason', async ({ status, reason }) => {
  const { sender } = await startApns(status, reason);

  expect(await sender.sendPush(PUSH_MESSAGE)).toBe('invalid_token');
});

test.for([
  { status: 403, reason: 'InvalidProviderToken' },
  { status: 400, reason: 'BadDeviceToken' },
])('throws for $reason', async ({ status, reason }) => {
  const { sender } = await startApns(status, reason);

  await expect(sender.sendPush(PUSH_MESSAGE)).rejects.toMatchObject({ code: reason });
});
