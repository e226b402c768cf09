import { expect } from 'vitest';
import { test } from '../support/server-test';

test.for(['/health', '/sync', '/unknown', '/sync/%E0%A4%A'])(
  'sends the security headers for %s',
  async (path, { server }) => {
    const { headers } = await fetch(server.url + path);

    expect(Object.fromEntries(headers)).toMatchObject({
      'cache-control': 'no-store',
      'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
      'referrer-policy': 'no-referrer',
      'strict-transport-security': 'max-age=31536000',
      'x-content-type-options': 'nosniff',
    });
  },
);
