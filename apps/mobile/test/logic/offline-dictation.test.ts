import { ApiError } from '@logbook/domain';
import { assert, describe, expect, test, vi } from 'vitest';
import { confirmDraft, discardDraft } from '../../src/features/log/drafts/draft-actions';
import { queueCheckIn } from '../support/queue-check-in';
import { findRecording, finishRecording, listStoredDrafts, recordFor, runProcessing } from './support/dictation-steps';
import { relaunchApp, startTestApp, type TestApp } from './support/start-test-app';

const settings = { sentence: 'liali sme betón', isAirplaneMode: true };

async function dictateSentence(app: TestApp): Promise<void> {
  await recordFor(app, 1000);
  await finishRecording(app);
}

async function reconnectAndProcess(app: TestApp): Promise<void> {
  app.services.updateSettings({ isAirplaneMode: false });
  await runProcessing();
}

test('records audio and leaves the draft queued', async () => {
  const app = await startTestApp({ settings });

  await dictateSentence(app);

  expect(await listStoredDrafts(app)).toMatchObject([{ status: 'processing', segments: [{ isTranscribed: false }] }]);
});

test('transcribes and formats the audio on reconnection', async () => {
  const app = await startTestApp({ settings });
  await dictateSentence(app);

  await reconnectAndProcess(app);

  expect(await listStoredDrafts(app)).toMatchObject([{ status: 'draft', transcript: 'liali sme betón' }]);
});

test('splits 110 s of audio into three segments, and loses no word', async () => {
  const sentence = Array.from({ length: 880 }, (_, index) => `slovo${index}`).join(' ');
  const app = await startTestApp({ settings: { ...settings, sentence } });
  await recordFor(app, 111_000);
  await finishRecording(app);

  await reconnectAndProcess(app);

  expect(await listStoredDrafts(app)).toMatchObject([{ transcript: sentence, segments: { length: 3 } }]);
});

test('transcribes every segment while a server error blocks the outbox', async () => {
  const app = await startTestApp({ settings });
  app.api.responses.checkIn = new ApiError('internal_error', 'injected error');
  await queueCheckIn(app.runtime);
  await recordFor(app, 90_000);
  await finishRecording(app);

  await reconnectAndProcess(app);

  expect(await listStoredDrafts(app)).toMatchObject([{ status: 'draft' }]);
});

test('continues as audio when the network is lost mid-run, and loses no word', async () => {
  const app = await startTestApp({ settings: { sentence: 'ráno sme liali betón 3 kubíky' } });
  await recordFor(app, 300);

  app.services.updateSettings({ isAirplaneMode: true });
  await vi.advanceTimersByTimeAsync(2000);
  await finishRecording(app);
  await reconnectAndProcess(app);

  expect(await listStoredDrafts(app)).toMatchObject([{ transcript: 'ráno sme liali betón 3 kubíky' }]);
});

test('ends the recording when a call stops the microphone levels', async () => {
  const app = await startTestApp({ settings });
  const { audioRecorder } = app.services;
  const startRecording = audioRecorder.startRecording.bind(audioRecorder);
  audioRecorder.startRecording = (options) => startRecording({ ...options, onLevel: vi.fn() });

  await recordFor(app, 4000);

  expect(findRecording(app)).toBeNull();
  expect(await listStoredDrafts(app)).toMatchObject([{ status: 'processing' }]);
});

test('recovers the audio of a killed app', async () => {
  const app = await startTestApp({ settings });
  await recordFor(app, 1000);

  const relaunchedApp = await relaunchApp(app);
  await reconnectAndProcess(relaunchedApp);

  expect(await listStoredDrafts(relaunchedApp)).toMatchObject([{ status: 'draft', transcript: 'liali sme betón' }]);
});

describe('a new press during a transcription', () => {
  async function interruptTranscription(): Promise<TestApp> {
    const app = await startTestApp({ settings });
    await dictateSentence(app);
    app.services.updateSettings({ isAirplaneMode: false, sentence: 'prišiel bager' });
    await vi.advanceTimersByTimeAsync(10);
    await recordFor(app, 1000);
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

describe('Android 12', () => {
  test('fails an offline dictation and keeps its audio for playback', async () => {
    const app = await startTestApp({ settings });
    app.services.speechRecognizer.supportsAudioFiles = false;

    await dictateSentence(app);

    expect(await listStoredDrafts(app)).toMatchObject([{ status: 'failed', failure: 'transcription' }]);
    expect(await app.services.files.listFilePaths()).toHaveLength(1);
  });

  test('formats an online dictation', async () => {
    const app = await startTestApp({ settings: { ...settings, isAirplaneMode: false } });
    app.services.speechRecognizer.supportsAudioFiles = false;

    await dictateSentence(app);

    expect(await listStoredDrafts(app)).toMatchObject([{ status: 'draft', transcript: 'liali sme betón' }]);
  });
});

describe('the audio of a processed draft', () => {
  async function createProcessedDraft() {
    const app = await startTestApp({ settings });
    await dictateSentence(app);
    await reconnectAndProcess(app);
    const [draft] = await listStoredDrafts(app);
    assert(draft?.status === 'draft');
    return { ...app, draft };
  }

  test('is kept', async () => {
    const { services } = await createProcessedDraft();

    expect(await services.files.listFilePaths()).toHaveLength(1);
  });

  test('is deleted on confirmation', async () => {
    const { runtime, services, draft } = await createProcessedDraft();

    await confirmDraft(runtime, draft.id, draft.form);

    expect(await services.files.listFilePaths()).toEqual([]);
  });

  test('is kept when the confirmation fails', async () => {
    const { runtime, services, draft } = await createProcessedDraft();

    await expect(confirmDraft(runtime, draft.id, { ...draft.form, formalText: '' })).rejects.toThrow('formalText');

    expect(await services.files.listFilePaths()).toHaveLength(1);
  });

  test('is deleted on discard', async () => {
    const { runtime, services, draft } = await createProcessedDraft();

    await discardDraft(runtime, draft.id);

    expect(await services.files.listFilePaths()).toEqual([]);
  });
});
