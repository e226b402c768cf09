import type { MemberRuntime } from '../../../sync/member-runtime';
import { updateDraft } from '../drafts/draft-table';
import { getAudioDirectory } from '../drafts/log-draft';
import type { Capture } from './capture';
import { captureAudio } from './capture-audio';
import { captureLiveSpeech } from './capture-live-speech';
import type { RecognizedText } from './recognize-speech';

interface RecordingListener {
  onText: (text: RecognizedText) => void;
  onLevel: (level: number) => void;
  /** Live recognition is unavailable; audio is recorded and the text will follow. */
  onAudioOnly: () => void;
}

/** Fills the segments of a draft until `stopSignal` aborts or a call takes the microphone. */
export async function recordDictation(
  { services, store, sync }: MemberRuntime,
  { draftId, stopSignal }: { draftId: string; stopSignal: AbortSignal },
  listener: RecordingListener,
): Promise<void> {
  const capture: Capture = {
    services,
    stopSignal,
    onLevel: listener.onLevel,
    createAudioPath: () => `${getAudioDirectory(draftId)}/${services.createId()}.wav`,
    saveSegment: (segment) =>
      updateDraft(store, draftId, ({ segments }) => ({
        segments: [...segments.filter(({ audioPath }) => audioPath !== segment.audioPath), segment],
      })),
  };

  // Offline, the recogniser would drop the first words before it fails. Where a recording cannot be transcribed
  // later, it is tried all the same, because it may be only our server that is unreachable.
  if (sync.state.getState().status !== 'offline' || !services.speechRecognizer.supportsAudioFiles) {
    const reason = await captureLiveSpeech(capture, listener.onText);
    if (reason === 'interrupted') return;
  }
  if (stopSignal.aborted) return;

  listener.onAudioOnly();
  await captureAudio(capture);
}
