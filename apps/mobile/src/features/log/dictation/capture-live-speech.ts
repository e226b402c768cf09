import { RECOGNITION_SAMPLE_RATE_HZ, type RecognitionEndReason } from '../../../platform/speech-recognizer';
import { joinTranscripts } from '../drafts/log-draft';
import { type Capture, MAX_SEGMENT_DURATION_MS, shouldEndSegment } from './capture';
import { type RecognitionOutcome, type RecognizedText, recognizeSpeech } from './recognize-speech';

/** Runs the recogniser once, and stores the text as it arrives. */
async function captureSegment(capture: Capture, onText: (text: RecognizedText) => void): Promise<RecognitionOutcome> {
  const { services, stopSignal, saveSegment } = capture;
  const segment = {
    audioPath: capture.createAudioPath(),
    sampleRateHz: RECOGNITION_SAMPLE_RATE_HZ,
    isTranscribed: false,
  };
  const startedAtMs = performance.now();
  // An object, because TypeScript narrows a `let` that only a callback assigns to its initial value.
  const runState = { isStopping: false };

  function savePartialSegment(transcript: string): void {
    // The save at the end of the run repeats this one, and throws if storage still fails.
    saveSegment({ ...segment, transcript }).catch(() => undefined);
  }

  function stopRun(): void {
    if (!runState.isStopping) run.stop();
    runState.isStopping = true;
  }

  savePartialSegment('');
  const { run, outcome } = recognizeSpeech(
    services.speechRecognizer,
    { kind: 'microphone', audioPath: segment.audioPath },
    {
      onText(text) {
        onText(text);
        savePartialSegment(joinTranscripts([text.finalText, text.partialText]));
      },
      onLevel(level) {
        capture.onLevel(level);
        if (shouldEndSegment(performance.now() - startedAtMs, level)) stopRun();
      },
    },
  );

  const segmentTimer = setTimeout(stopRun, MAX_SEGMENT_DURATION_MS);
  stopSignal.addEventListener('abort', stopRun);
  const { transcript, reason: reportedReason } = await outcome;
  stopSignal.removeEventListener('abort', stopRun);
  clearTimeout(segmentTimer);

  // Android can answer `stop` with an error although it has reported all the speech.
  const reason = reportedReason === 'failed' && runState.isStopping && transcript !== '' ? 'completed' : reportedReason;
  await saveSegment({ ...segment, transcript, isTranscribed: reason === 'completed' });
  return { transcript, reason };
}

/**
 * Recognises speech until the dictation stops, and restarts the recogniser each time it ends at a pause or at the
 * segment limit. Returns early with the reason of a run that ends in any other way.
 */
export async function captureLiveSpeech(
  capture: Capture,
  onText: (text: RecognizedText) => void,
): Promise<RecognitionEndReason> {
  const earlierTranscripts: string[] = [];

  while (!capture.stopSignal.aborted) {
    const { transcript, reason } = await captureSegment(capture, ({ finalText, partialText }) =>
      onText({ finalText: joinTranscripts([...earlierTranscripts, finalText]), partialText }),
    );
    earlierTranscripts.push(transcript);
    if (reason !== 'completed') return reason;
  }
  return 'completed';
}
