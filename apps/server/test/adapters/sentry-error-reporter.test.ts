import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { createSentryErrorReporter } from '../../src/adapters/sentry-error-reporter';

test('sends the uid and the stack frames of an error, but not its message', async ({ onTestFinished }) => {
  const envelopes: Promise<string>[] = [];
  const collector = createServer((request, response) => {
    envelopes.push(text(request).finally(() => response.end()));
  }).listen(0, '127.0.0.1');
  onTestFinished(() => void collector.close());
  await once(collector, 'listening');
  const errorReporter = createSentryErrorReporter(
    `http://key@127.0.0.1:${(collector.address() as AddressInfo).port}/1`,
  );

  errorReporter.reportError(new Error('confidential transcript'), { operation: 'POST /formatter', uid: 'member-1' });
  await errorReporter.close();

  const payload = (await Promise.all(envelopes)).join('');
  expect(payload).toContain('"uid":"member-1"');
  expect(payload).toContain('sentry-error-reporter.test.ts');
  expect(payload).not.toContain('confidential');
});
