import { ApiError } from '@logbook/domain';
import { expect, test, vi } from 'vitest';
import { queueCheckIn } from '../support/queue-check-in';
import { MEMBERSHIP } from '../support/test-entities';
import { dictateSentence } from './support/dictation-steps';
import { startTestApp } from './support/start-test-app';

const SERVER_ERROR = new ApiError('internal_error', 'injected error');

test('reports a repeated sync failure once, with the uid', async () => {
  const { api, runtime, services } = await startTestApp();
  api.responses.checkIn = SERVER_ERROR;

  await queueCheckIn(runtime);
  await vi.advanceTimersByTimeAsync(60_000);

  expect(services.errorReporter.reports).toMatchObject([
    { operation: 'sync', uid: MEMBERSHIP.uid, error: { code: 'internal_error' } },
  ]);
});

test('reports a sync failure that follows an offline period', async () => {
  const { api, runtime, services } = await startTestApp({ settings: { isAirplaneMode: true } });
  api.responses.checkIn = SERVER_ERROR;
  await queueCheckIn(runtime);
  await runtime.sync.requestSync();

  services.updateSettings({ isAirplaneMode: false });
  await runtime.sync.requestSync();

  expect(services.errorReporter.reports).toMatchObject([{ operation: 'sync' }]);
});

test('reports a new sync failure after a recovery', async () => {
  const { api, runtime, services } = await startTestApp();
  api.responses = { listScopes: SERVER_ERROR };
  await runtime.sync.requestSync();
  api.responses = {};
  await runtime.sync.requestSync();

  api.responses = { listScopes: SERVER_ERROR };
  await runtime.sync.requestSync();

  expect(services.errorReporter.reports).toHaveLength(2);
});

test('reports a formatter failure', async () => {
  const app = await startTestApp();
  app.api.responses.formatTranscript = new ApiError('formatter_failed', 'injected error');

  await dictateSentence(app);

  expect(app.services.errorReporter.reports).toMatchObject([{ operation: 'formatter', uid: MEMBERSHIP.uid }]);
});

test('reports nothing while the phone is offline', async () => {
  const app = await startTestApp({ settings: { isAirplaneMode: true } });

  await queueCheckIn(app.runtime);
  await dictateSentence(app);

  expect(app.services.errorReporter.reports).toEqual([]);
});

test('reports nothing for an expired session', async () => {
  const { api, runtime, services } = await startTestApp();
  api.responses.listScopes = new ApiError('unauthenticated', 'injected error');

  await runtime.sync.requestSync();

  expect(services.errorReporter.reports).toEqual([]);
});

test('reports nothing for a draft that waits for a rate limit', async () => {
  const app = await startTestApp();
  app.api.responses.formatTranscript = new ApiError('rate_limited', 'injected error');

  await dictateSentence(app);

  expect(app.services.errorReporter.reports).toEqual([]);
});
