import { describe, expect, test, vi } from 'vitest';
import {
  dictateSentence,
  findRecording,
  finishRecording,
  listStoredDrafts,
  OFFLINE_SETTINGS,
  ONLINE_SETTINGS,
  reconnectAndProcess,
  recordSpeech,
} from './support/dictation-steps';
import { relaunchApp, startTestApp } from './support/start-test-app';

test('records audio and leaves the draft queued', async () => {
  const app = await startTestApp({ settings: OFFLINE_SETTINGS });

  await dictateSentence(app);

  expect(await listStoredDrafts(app)).toMatchObject([{ status: 'processing', segments: [{ isTranscribed: false }] }]);
});

test('splits 110 s of audio into three segments, and loses no word', async () => {
  const sentence = Array.from({ length: 880 }, (_, index) => `slovo${index}`).join(' ');
  const app = await startTestApp({ settings: { ...OFFLINE_SETTINGS, sentence } });
  await recordSpeech(app, 111_000);
  await finishRecording(app);

  await reconnectAndProcess(app);

  expect(await listStoredDrafts(app)).toMatchObject([{ transcript: sentence, segments: { length: 3 } }]);
});

test('continues as audio when the network is lost mid-run, and loses no word', async () => {
  const app = await startTestApp({ settings: { sentence: 'ráno sme liali betón 3 kubíky' } });
  await recordSpeech(app, 300);

  app.services.updateSettings({ isAirplaneMode: true });
  await vi.advanceTimersByTimeAsync(2000);
  await finishRecording(app);
  await reconnectAndProcess(app);

  expect(await listStoredDrafts(app)).toMatchObject([{ transcript: 'ráno sme liali betón 3 kubíky' }]);
});

test('ends the recording when a call stops the microphone levels', async () => {
  const app = await startTestApp({ settings: OFFLINE_SETTINGS });
  const { audioRecorder } = app.services;
  const startRecording = audioRecorder.startRecording.bind(audioRecorder);
  audioRecorder.startRecording = (options) => startRecording({ ...options, onLevel: vi.fn() });

  await recordSpeech(app, 4000);

  expect(findRecording(app)).toBeNull();
  expect(await listStoredDrafts(app)).toMatchObject([{ status: 'processing' }]);
});

test('recovers the audio of a killed app', async () => {
  const app = await startTestApp({ settings: OFFLINE_SETTINGS });
  await recordSpeech(app, 1000);

  const relaunchedApp = await relaunchApp(app);
  await reconnectAndProcess(relaunchedApp);

  expect(await listStoredDrafts(relaunchedApp)).toMatchObject([{ status: 'draft', transcript: 'liali sme betón' }]);
});

describe('Android 12', () => {
  test('fails an offline dictation and keeps its audio for playback', async () => {
    const app = await startTestApp({ settings: OFFLINE_SETTINGS });
    app.services.speechRecognizer.supportsAudioFiles = false;

    await dictateSentence(app);

    expect(await listStoredDrafts(app)).toMatchObject([{ status: 'failed', failure: 'transcription' }]);
    expect(await app.services.files.listFilePaths()).toHaveLength(1);
  });

  test('formats an online dictation', async () => {
    const app = await startTestApp({ settings: ONLINE_SETTINGS });
    app.services.speechRecognizer.supportsAudioFiles = false;

    await dictateSentence(app);

    expect(await listStoredDrafts(app)).toMatchObject([{ status: 'draft', transcript: 'liali sme betón' }]);
  });
});
