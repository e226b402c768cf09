import { expect, jest, test } from '@jest/globals';
import { fakeSentryModule } from './fakes/fake-sentry-module';
import { ApiError } from '@logbook/domain';
import { addBreadcrumb, flush } from '@sentry/react-native';
import { createErrorReporter } from '../../src/platform/native/error-reporter';

jest.useFakeTimers({ advanceTimers: true });

// Sentry wraps this handler at its first start. The default handler would rethrow.
ErrorUtils.setGlobalHandler(() => undefined);

const DSN = 'https://key@sentry.example.com/1';
const USER_CONTENT = 'Jozef Baláž';

function createSignedInReporter() {
  const reporter = createErrorReporter(DSN);
  reporter.setUid('uid-1');
  return reporter;
}

async function readLastEnvelope() {
  await flush();
  const text = Buffer.from(fakeSentryModule.captureEnvelope.mock.lastCall?.[0] ?? '', 'base64').toString();
  const [, , eventJson = ''] = text.split('\n');
  return { text, event: JSON.parse(eventJson) as unknown };
}

test('does not start the SDK without a DSN', () => {
  createErrorReporter(undefined);

  expect(fakeSentryModule.initNativeSdk).not.toHaveBeenCalled();
});

test('sends the uid, operation, error code, class name and stack frames', async () => {
  createSignedInReporter().reportError('formatter', new ApiError('formatter_failed', USER_CONTENT));

  const { event } = await readLastEnvelope();

  expect(event).toMatchObject({
    user: { id: 'uid-1' },
    tags: { operation: 'formatter', code: 'formatter_failed' },
    exception: {
      values: [
        {
          type: 'ApiError',
          stacktrace: { frames: expect.arrayContaining([expect.objectContaining({ lineno: expect.any(Number) })]) },
        },
      ],
    },
  });
});

test.each([
  { name: 'a message', error: new Error(USER_CONTENT) },
  { name: 'a multi-line message', error: new Error(`rejected:\n${USER_CONTENT}@https://example.com/site`) },
  { name: 'a cause', error: new Error('rejected', { cause: new Error(USER_CONTENT) }) },
  { name: 'a thrown string', error: USER_CONTENT },
  { name: 'a thrown object', error: { transcript: USER_CONTENT } },
])('omits user content in $name', async ({ error }) => {
  createSignedInReporter().reportError('sync', error);

  const { text, event } = await readLastEnvelope();

  expect(event).toMatchObject({ tags: { operation: 'sync' } });
  expect(text).not.toContain(USER_CONTENT);
});

test('sends an uncaught error with the uid and no content', async () => {
  createSignedInReporter();

  ErrorUtils.getGlobalHandler()(new TypeError(USER_CONTENT), true);
  const { text, event } = await readLastEnvelope();

  expect(event).toMatchObject({
    level: 'fatal',
    user: { id: 'uid-1' },
    exception: { values: [{ type: 'TypeError' }] },
  });
  expect(text).not.toContain(USER_CONTENT);
});

test('passes no breadcrumb to the native crash reporter', () => {
  createSignedInReporter();

  addBreadcrumb({ message: USER_CONTENT });

  expect(fakeSentryModule.addBreadcrumb).not.toHaveBeenCalled();
});

test('omits the uid after sign-out', async () => {
  const reporter = createSignedInReporter();

  reporter.setUid(null);
  reporter.reportError('upload', new Error('failed'));

  expect((await readLastEnvelope()).text).not.toContain('uid-1');
});
