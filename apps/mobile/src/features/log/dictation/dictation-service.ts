import type { MemberRuntime } from '../../../sync/member-runtime';
import { isServerReachable } from '../../../sync/sync-engine';
import { type DraftQueue, startDraftQueue } from '../drafts/start-draft-queue';
import { createDictationRecorder, type DictationRecorder } from './dictation-recorder';
import { createDeviceTranscriber } from './transcriber';

export interface DictationService extends DraftQueue {
  recorder: DictationRecorder;
}

/** Resolves once the last words of a running recording are stored, so that the database can close. */
async function finishRecordingAndWait({ state, finishRecording }: DictationRecorder): Promise<void> {
  if (!state.getState().recording) return;

  finishRecording();
  await new Promise<void>((resolve) => {
    state.subscribe(({ recording }) => {
      if (!recording) resolve();
    });
  });
}

/** Shares the phone's single speech recogniser: a new recording interrupts the transcription of an earlier one. */
export async function startDictationService(runtime: MemberRuntime): Promise<DictationService> {
  let isInForeground = true;

  // Offline, iOS reports an unavailable recogniser rather than a network error, which would mark the draft failed.
  function canTranscribe(): boolean {
    return isInForeground && isServerReachable(runtime.sync.state.getState()) && !recorder.state.getState().recording;
  }

  const transcriber = createDeviceTranscriber(runtime.services, canTranscribe);
  const recorder = createDictationRecorder(runtime, () => transcriber.abortTranscription());
  const queue = await startDraftQueue(runtime, transcriber);

  const unsubscribeFromRecorder = recorder.state.subscribe(({ recording }) => {
    if (!recording) void queue.requestProcessing();
  });
  const unsubscribeFromForeground = runtime.services.lifecycle.subscribeToForeground((isNowInForeground) => {
    isInForeground = isNowInForeground;
    void (isInForeground ? queue.requestProcessing() : transcriber.abortTranscription());
  });

  return {
    recorder,
    requestProcessing: queue.requestProcessing,
    async stop() {
      unsubscribeFromRecorder();
      unsubscribeFromForeground();
      await Promise.all([finishRecordingAndWait(recorder), queue.stop(), transcriber.abortTranscription()]);
    },
  };
}
