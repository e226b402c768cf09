import { vi } from 'vitest';
import { listDrafts } from '../../../src/features/log/drafts/draft-table';
import { getRawTranscript } from '../../../src/features/log/drafts/log-draft';
import { PROJECT_ID, TODAY } from '../../support/test-entities';
import type { TestApp } from './start-test-app';

/** Starts a recording and lets it run. The fake microphone speaks eight words a second. */
export async function recordFor({ dictation }: TestApp, durationMs: number): Promise<void> {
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
