import { ApiError } from '@logbook/domain';
import { describe, expect, test, vi } from 'vitest';
import { queueCheckIn } from '../support/queue-check-in';
import {
  dictateSentence,
  findRecording,
  finishRecording,
  listStoredDrafts,
  OFFLINE_SETTINGS,
  reconnectAndProcess,
  recordSpeech,
} from './support/dictation-steps';
import { startTestApp, type TestApp } from './support/start-test-app';

test('transcribes and formats the audio on reconnection', async () => {
  const app = await startTestApp({ settings: OFFLINE_SETTINGS });
  await dictateSentence(app);

  await reconnectAndProcess(app);

  expect(await listStoredDrafts(app)).toMatchObject([{ status: 'draft', transcript: 'liali sme betón' }]);
});

test('transcribes every segment while a server error blocks the outbox', async () => {
  const app = await startTestApp({ settings: OFFLINE_SETTINGS });
  app.api.responses.checkIn = new ApiError('internal_error', 'injected error');
  await queueCheckIn(app.runtime);
  await recordSpeech(app, 90_000);
  await finishRecording(app);

  await reconnectAndProcess(app);

  expect(await listStoredDrafts(app)).toMatchObject([{ status: 'draft' }]);
});

describe('a new press during a transcription', () => {
  async function interruptTranscription(): Promise<TestApp> {
    const app = await startTestApp({ settings: OFFLINE_SETTINGS });
    await dictateSentence(app);
    app.services.updateSettings({ isAirplaneMode: false, sentence: 'prišiel bager' });
    await vi.advanceTimersByTimeAsync(10);
    await recordSpeech(app, 1000);
    return app;
  }

  test('takes over the recogniser', async () => {
    const app = await interruptTranscription();

    expect(findRecording(app)).toMatchObject({ partialText: 'prišiel bager' });
    expect(await listStoredDrafts(app)).toMatchObject([{ status: 'processing' }, { status: 'recording' }]);
  });

  test('lets the transcription resume afterwards', async () => {
    const app = await interruptTranscription();

    await finishRecording(app);

    expect(await listStoredDrafts(app)).toMatchObject([
      { status: 'draft', transcript: 'liali sme betón' },
      { status: 'draft', transcript: 'prišiel bager' },
    ]);
  });
});
