import { describe, expect, test, vi } from 'vitest';
import { findRecording, finishRecording, listStoredDrafts, recordFor, runProcessing } from './support/dictation-steps';
import { FakeScriptedRecognizer } from './support/fake-scripted-recognizer';
import { relaunchApp, startTestApp } from './support/start-test-app';

const settings = { sentence: 'liali sme betón' };

async function startScriptedRecording() {
  const recognizer = new FakeScriptedRecognizer();
  const app = await startTestApp({ serviceOverrides: { speechRecognizer: recognizer } });
  await recordFor(app, 0);
  return { app, recognizer };
}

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

  test('loses and doubles no word when 55 s of speech cross the segment limit', async () => {
    const sentence = Array.from({ length: 440 }, (_, index) => `slovo${index}`).join(' ');
    const app = await startTestApp({ settings: { sentence } });

    await recordFor(app, 56_000);
    await finishRecording(app);

    expect(await listStoredDrafts(app)).toMatchObject([{ transcript: sentence, segments: { length: 2 } }]);
  });

  test('starts a new segment at a quiet moment after 40 s', async () => {
    const app = await startTestApp({ settings });

    await recordFor(app, 41_000);

    expect(await listStoredDrafts(app)).toMatchObject([
      { segments: [{ transcript: 'liali sme betón' }, { transcript: '' }] },
    ]);
  });

  test('of silence fails with noSpeech', async () => {
    const app = await startTestApp({ settings: { sentence: '' } });

    await recordFor(app, 2000);
    await finishRecording(app);

    expect(await listStoredDrafts(app)).toMatchObject([{ status: 'failed', failure: 'noSpeech' }]);
  });
});

describe('an interruption leaves a draft', () => {
  test('after a call', async () => {
    const { app, recognizer } = await startScriptedRecording();
    recognizer.reportPartialResult('liali sme');

    await recognizer.endRun('interrupted');
    await runProcessing();

    expect(await listStoredDrafts(app)).toMatchObject([{ status: 'draft', transcript: 'liali sme' }]);
  });

  test('after the app moves to the background', async () => {
    const app = await startTestApp({ settings });
    await recordFor(app, 1000);

    app.services.updateSettings({ isInForeground: false });
    await runProcessing();

    expect(await listStoredDrafts(app)).toMatchObject([{ status: 'draft', transcript: 'liali sme betón' }]);
  });

  test('after the app is killed', async () => {
    const app = await startTestApp({ settings });
    await recordFor(app, 1000);

    const relaunchedApp = await relaunchApp(app);
    await runProcessing();

    expect(await listStoredDrafts(relaunchedApp)).toMatchObject([{ status: 'draft', transcript: 'liali sme betón' }]);
  });

  test("after the session ends, with the recogniser's last result", async () => {
    const { app, recognizer } = await startScriptedRecording();
    recognizer.reportPartialResult('liali');

    setTimeout(() => recognizer.reportFinalResult('liali sme betón'), 0);
    await Promise.all([app.stop(), runProcessing()]);

    expect(await listStoredDrafts(await relaunchApp(app))).toMatchObject([{ transcript: 'liali sme betón' }]);
  });
});

describe('the time limit', () => {
  test.for([
    { time: '4:29', durationMs: 269_000, hasWarned: false },
    { time: '4:30', durationMs: 270_000, hasWarned: true },
  ])('has warned at $time: $hasWarned', async ({ durationMs, hasWarned }) => {
    const app = await startTestApp({ settings });

    await recordFor(app, durationMs);

    expect(app.services.haptics.playedKinds.includes('warning')).toBe(hasWarned);
  });

  test('stops the recording at 5:00 and processes it', async () => {
    const app = await startTestApp({ settings });

    await recordFor(app, 310_000);

    expect(await listStoredDrafts(app)).toMatchObject([{ status: 'draft', durationSeconds: 300 }]);
  });
});

test('deletes the draft and the audio of a cancelled recording', async () => {
  const app = await startTestApp({ settings });
  await recordFor(app, 1000);

  app.dictation.recorder.cancelRecording();
  await runProcessing();

  expect(await listStoredDrafts(app)).toEqual([]);
  expect(await app.services.files.listFilePaths()).toEqual([]);
});

test('does not lock a recording that is already cancelled', async () => {
  const { app } = await startScriptedRecording();
  app.dictation.recorder.cancelRecording();

  app.dictation.recorder.lockRecording();

  expect(findRecording(app)).toMatchObject({ isLocked: false });
});

test('ignores a second press during a recording', async () => {
  const app = await startTestApp({ settings });
  await recordFor(app, 1000);

  await recordFor(app, 1000);

  expect(await listStoredDrafts(app)).toHaveLength(1);
});

test('keeps the screen awake during a recording', async () => {
  const app = await startTestApp({ settings });

  await recordFor(app, 1000);

  expect(app.services.lifecycle.isScreenKeptAwake).toBe(true);
});

test('lets the screen sleep after a recording', async () => {
  const app = await startTestApp({ settings });
  await recordFor(app, 1000);

  await finishRecording(app);

  expect(app.services.lifecycle.isScreenKeptAwake).toBe(false);
});

test('releases the audio session after a recording', async () => {
  const app = await startTestApp({ settings });
  await recordFor(app, 1000);

  await finishRecording(app);

  expect(app.services.speechRecognizer).toMatchObject({ audioSessionReleaseCount: 1 });
});
