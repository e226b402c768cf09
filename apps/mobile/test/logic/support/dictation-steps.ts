import { vi } from 'vitest';
import { listDrafts } from '../../../src/features/log/drafts/draft-table';
import { getRawTranscript } from '../../../src/features/log/drafts/log-draft';
import { PROJECT_ID, TODAY } from '../../support/test-entities';
import { FakeScriptedRecognizer } from './fake-scripted-recognizer';
import { startTestApp, type TestApp } from './start-test-app';

export const ONLINE_SETTINGS = { sentence: 'liali sme betón' };
export const OFFLINE_SETTINGS = { ...ONLINE_SETTINGS, isAirplaneMode: true };

/** Starts a recording and advances the timers by `durationMs`. The fake microphone speaks eight words a second. */
export async function recordSpeech({ dictation }: TestApp, durationMs: number): Promise<void> {
  void dictation.recorder.startRecording({ projectId: PROJECT_ID, day: TODAY }, { isLocked: false });
  await vi.advanceTimersByTimeAsync(durationMs);
}

/** Runs enough fake time for a recording to end and for the queue to process its draft. */
export async function runProcessing(): Promise<void> {
  await vi.advanceTimersByTimeAsync(1000);
}

export async function finishRecording({ dictation }: TestApp): Promise<void> {
  dictation.recorder.finishRecording();
  await runProcessing();
}

export function findRecording({ dictation }: TestApp) {
  return dictation.recorder.state.getState().recording;
}

/** Returns the stored drafts, each with its joined transcript. */
export async function listStoredDrafts({ runtime }: TestApp) {
  const drafts = await listDrafts(runtime.store.database);
  return drafts.map((draft) => ({ ...draft, transcript: getRawTranscript(draft) }));
}

export async function startScriptedRecording() {
  const recognizer = new FakeScriptedRecognizer();
  const app = await startTestApp({ serviceOverrides: { speechRecognizer: recognizer } });
  await recordSpeech(app, 0);
  return { app, recognizer };
}

export async function dictateSentence(app: TestApp): Promise<void> {
  await recordSpeech(app, 1000);
  await finishRecording(app);
}

export async function reconnectAndProcess(app: TestApp): Promise<void> {
  app.services.updateSettings({ isAirplaneMode: false });
  await runProcessing();
}
