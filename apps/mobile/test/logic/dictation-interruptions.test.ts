import { describe, expect, test } from 'vitest';
import {
  listStoredDrafts,
  ONLINE_SETTINGS,
  recordSpeech,
  runProcessing,
  startScriptedRecording,
} from './support/dictation-steps';
import { relaunchApp, startTestApp } from './support/start-test-app';

describe('an interruption leaves a draft', () => {
  test('after a call', async () => {
    const { app, recognizer } = await startScriptedRecording();
    recognizer.reportPartialResult('liali sme');

    await recognizer.endRun('interrupted');
    await runProcessing();

    expect(await listStoredDrafts(app)).toMatchObject([{ status: 'draft', transcript: 'liali sme' }]);
  });

  test('after the app moves to the background', async () => {
    const app = await startTestApp({ settings: ONLINE_SETTINGS });
    await recordSpeech(app, 1000);

    app.services.updateSettings({ isInForeground: false });
    await runProcessing();

    expect(await listStoredDrafts(app)).toMatchObject([{ status: 'draft', transcript: 'liali sme betón' }]);
  });

  test('after the app is killed', async () => {
    const app = await startTestApp({ settings: ONLINE_SETTINGS });
    await recordSpeech(app, 1000);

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
