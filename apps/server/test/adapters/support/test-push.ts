import { generateKeyPairSync } from 'node:crypto';
import type { PushMessage } from '../../../src/adapters/push-sender';

export const PUSH_MESSAGE: PushMessage = {
  token: 'a1b2',
  title: 'Lipová',
  body: 'Peter: Betón',
  target: { kind: 'chat', projectId: 'p1' },
};

export const SIGNING_KEYS = generateKeyPairSync('ec', {
  namedCurve: 'P-256',
  privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  publicKeyEncoding: { type: 'spki', format: 'pem' },
});
