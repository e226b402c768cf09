import { describe, expect, test } from 'vitest';
import {
  findRecording,
  finishRecording,
  listStoredDrafts,
  ONLINE_SETTINGS,
  recordSpeech,
  runProcessing,
  startScriptedRecording,
} from './support/dictation-steps';
import { startTestApp } from './support/start-test-app';

describe('the time limit', () => {
  test.for([
    { name: 'no warning haptic by 4:29', durationMs: 269_000, hasWarned: false },
    { name: 'a warning haptic at 4:30', durationMs: 270_000, hasWarned: true },
  ])('plays $name', async ({ durationMs, hasWarned }) => {
    const app = await startTestApp({ settings: ONLINE_SETTINGS });

    await recordSpeech(app, durationMs);

    expect(app.services.haptics.playedKinds.includes('warning')).toBe(hasWarned);
  });

  test('stops the recording at 5:00 and processes it', async () => {
    const app = await startTestApp({ settings: ONLINE_SETTINGS });

    await recordSpeech(app, 310_000);

    expect(await listStoredDrafts(app)).toMatchObject([{ status: 'draft', durationSeconds: 300 }]);
  });
});

test('deletes the draft and the audio of a cancelled recording', async () => {
  const app = await startTestApp({ settings: ONLINE_SETTINGS });
  await recordSpeech(app, 1000);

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
  const app = await startTestApp({ settings: ONLINE_SETTINGS });
  await recordSpeech(app, 1000);

  await recordSpeech(app, 1000);

  expect(await listStoredDrafts(app)).toHaveLength(1);
});

test('keeps the screen awake during a recording', async () => {
  const app = await startTestApp({ settings: ONLINE_SETTINGS });

  await recordSpeech(app, 1000);

  expect(app.services.lifecycle.isScreenKeptAwake).toBe(true);
});

test('releases the wake lock after a recording', async () => {
  const app = await startTestApp({ settings: ONLINE_SETTINGS });
  await recordSpeech(app, 1000);

  await finishRecording(app);

  expect(app.services.lifecycle.isScreenKeptAwake).toBe(false);
});

test('releases the audio session after a recording', async () => {
  const app = await startTestApp({ settings: ONLINE_SETTINGS });
  await recordSpeech(app, 1000);

  await finishRecording(app);

  expect(app.services.speechRecognizer).toMatchObject({ audioSessionReleaseCount: 1 });
});
