import { createStore, type StoreApi } from 'zustand/vanilla';
import type { MemberRuntime } from '../../../sync/member-runtime';
import type { DayKey } from '../day-key';
import { discardDraft } from '../drafts/draft-actions';
import { attachLocation } from '../drafts/draft-location';
import { updateDraft, upsertDraft } from '../drafts/draft-table';
import { createDraft, type LogDraft } from '../drafts/log-draft';
import { recordDictation } from './record-dictation';
import { createRecording, type Recording } from './recording-state';
import { superviseRecording } from './supervise-recording';

export interface DictationRecorder {
  state: StoreApi<{ recording: Recording | null }>;
  /** Resolves when the recording ends: with the id of the queued draft, or with `null` when it was cancelled. */
  startRecording: (target: DayKey, options: { isLocked: boolean }) => Promise<string | null>;
  lockRecording: () => void;
  finishRecording: () => void;
  cancelRecording: () => void;
}

/** `releaseRecognizer` must resolve once no transcription is using the speech recogniser. */
export function createDictationRecorder(
  runtime: MemberRuntime,
  releaseRecognizer: () => Promise<void>,
): DictationRecorder {
  const { services, store } = runtime;
  const state = createStore<{ recording: Recording | null }>(() => ({ recording: null }));
  const isCancelled = (): boolean => state.getState().recording?.stopReason === 'cancelled';
  const finishRecording = (): void => stopRecording('finished');
  let stopController = new AbortController();

  function updateRecording(getChanges: (recording: Recording) => Partial<Recording>): void {
    state.setState(({ recording }) => ({ recording: recording && { ...recording, ...getChanges(recording) } }));
  }

  function stopRecording(stopReason: Recording['stopReason']): void {
    updateRecording((recording) => ({ stopReason: recording.stopReason ?? stopReason }));
    stopController.abort();
  }

  function lockRecording(): void {
    const { recording } = state.getState();
    if (!recording || recording.isLocked || recording.stopReason) return;
    services.haptics.playFeedback('medium');
    updateRecording(() => ({ isLocked: true }));
  }

  async function recordDraft(draft: LogDraft): Promise<void> {
    await store.runWrite((write) => upsertDraft(write, draft));
    attachLocation(runtime, draft.id);
    const stopSupervision = superviseRecording(services, {
      finishRecording,
      onTick: (elapsedSeconds) => updateRecording(() => ({ elapsedSeconds })),
    });
    try {
      await releaseRecognizer();
      await recordDictation(
        runtime,
        { draftId: draft.id, stopSignal: stopController.signal },
        {
          onText: (text) => updateRecording(() => text),
          onLevel: (level) => updateRecording(({ levels }) => ({ levels: [...levels.slice(1), level] })),
          onAudioOnly: () => updateRecording(() => ({ isAudioOnly: true })),
        },
      );
    } finally {
      // What was captured before an error is kept and processed too.
      stopSupervision();
      services.speechRecognizer.releaseAudioSession();
      const durationSeconds = state.getState().recording?.elapsedSeconds ?? 0;
      if (isCancelled()) await discardDraft(runtime, draft.id);
      else await updateDraft(store, draft.id, () => ({ status: 'processing', durationSeconds }));
    }
  }

  async function startRecording(target: DayKey, { isLocked }: { isLocked: boolean }): Promise<string | null> {
    if (state.getState().recording) return null;
    state.setState({ recording: createRecording(target, isLocked) });
    stopController = new AbortController();
    services.haptics.playFeedback('medium');

    const draft = createDraft({
      ...target,
      id: services.createId(),
      createdAt: services.clock.getNow(),
      status: 'recording',
    });
    try {
      await recordDraft(draft);
      return isCancelled() ? null : draft.id;
    } finally {
      services.haptics.playFeedback('medium');
      state.setState({ recording: null });
    }
  }

  return { state, startRecording, lockRecording, finishRecording, cancelRecording: () => stopRecording('cancelled') };
}
