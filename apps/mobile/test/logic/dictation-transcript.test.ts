import { describe, expect, test, vi } from 'vitest';
import {
  findRecording,
  finishRecording,
  listStoredDrafts,
  ONLINE_SETTINGS,
  recordSpeech,
  startScriptedRecording,
} from './support/dictation-steps';
import { startTestApp } from './support/start-test-app';

describe('the transcript', () => {
  test('joins the speech around a pause that ends the recogniser, when released before a final result', async () => {
    const { app, recognizer } = await startScriptedRecording();

    recognizer.reportFinalResult('ráno sme liali betón');
    await vi.advanceTimersByTimeAsync(8000);
    await recognizer.endRun('completed');
    recognizer.reportPartialResult('3 kubíky');
    await finishRecording(app);

    expect(app.api.listInputs('formatTranscript')).toEqual([{ transcript: 'ráno sme liali betón 3 kubíky' }]);
  });

  test('replaces partial results and appends final ones', async () => {
    const { app, recognizer } = await startScriptedRecording();

    recognizer.reportPartialResult('lial');
    recognizer.reportFinalResult('liali sme');
    recognizer.reportFinalResult('betón');
    recognizer.reportPartialResult('tri');

    expect(findRecording(app)).toMatchObject({ finalText: 'liali sme betón', partialText: 'tri' });
  });

  test('keeps a partial result that an empty final result follows', async () => {
    const { app, recognizer } = await startScriptedRecording();

    recognizer.reportPartialResult('liali sme');
    recognizer.reportFinalResult('');
    await finishRecording(app);

    expect(await listStoredDrafts(app)).toMatchObject([{ transcript: 'liali sme' }]);
  });

  test('is complete when Android answers stop with an error', async () => {
    const { app, recognizer } = await startScriptedRecording();
    recognizer.reasonAfterStop = 'failed';
    recognizer.reportPartialResult('liali sme');

    await finishRecording(app);

    expect(await listStoredDrafts(app)).toMatchObject([{ status: 'draft', transcript: 'liali sme' }]);
  });

  test('drops and duplicates no word when 55 s of speech cross the segment limit', async () => {
    const sentence = Array.from({ length: 440 }, (_, index) => `slovo${index}`).join(' ');
    const app = await startTestApp({ settings: { sentence } });

    await recordSpeech(app, 56_000);
    await finishRecording(app);

    expect(await listStoredDrafts(app)).toMatchObject([{ transcript: sentence, segments: { length: 2 } }]);
  });

  test('starts a new segment at a pause after 40 s', async () => {
    const app = await startTestApp({ settings: ONLINE_SETTINGS });

    await recordSpeech(app, 41_000);

    expect(await listStoredDrafts(app)).toMatchObject([
      { segments: [{ transcript: 'liali sme betón' }, { transcript: '' }] },
    ]);
  });

  test('of silence fails with noSpeech', async () => {
    const app = await startTestApp({ settings: { sentence: '' } });

    await recordSpeech(app, 2000);
    await finishRecording(app);

    expect(await listStoredDrafts(app)).toMatchObject([{ status: 'failed', failure: 'noSpeech' }]);
  });
});
