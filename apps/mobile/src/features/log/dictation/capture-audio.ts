import type { AudioRecording } from '../../../platform/audio';
import { type Capture, shouldEndSegment } from './capture';

const POLL_INTERVAL_MS = 100;

/** The recorder reports no interruption; its level updates just stop when a call takes the microphone. */
const LEVEL_TIMEOUT_MS = 3000;

/** Also resolves on `stopSignal`, because Android runs no timer once the app is in the background. */
function waitForNextPoll(stopSignal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    function finishWaiting(): void {
      clearTimeout(timer);
      stopSignal.removeEventListener('abort', finishWaiting);
      resolve();
    }

    const timer = setTimeout(finishWaiting, POLL_INTERVAL_MS);
    if (stopSignal.aborted) finishWaiting();
    else stopSignal.addEventListener('abort', finishWaiting);
  });
}

function savePendingSegment(capture: Capture, { sampleRateHz }: AudioRecording, audioPath: string): Promise<void> {
  return capture.saveSegment({ audioPath, sampleRateHz, transcript: '', isTranscribed: false });
}

/** Records audio for later transcription, in files short enough for the recogniser, until the dictation stops. */
export async function captureAudio(capture: Capture): Promise<void> {
  let level = 0;
  let levelUpdatedAtMs: number;
  const firstAudioPath = capture.createAudioPath();
  const recording = await capture.services.audioRecorder.startRecording({
    audioPath: firstAudioPath,
    onLevel(currentLevel) {
      level = currentLevel;
      levelUpdatedAtMs = performance.now();
      capture.onLevel(currentLevel);
    },
  });

  try {
    await savePendingSegment(capture, recording, firstAudioPath);
    let segmentStartedAtMs = performance.now();
    levelUpdatedAtMs = segmentStartedAtMs;

    while (!capture.stopSignal.aborted && performance.now() - levelUpdatedAtMs < LEVEL_TIMEOUT_MS) {
      if (shouldEndSegment(performance.now() - segmentStartedAtMs, level)) {
        const audioPath = capture.createAudioPath();
        await recording.switchFile(audioPath);
        await savePendingSegment(capture, recording, audioPath);
        segmentStartedAtMs = performance.now();
      }
      await waitForNextPoll(capture.stopSignal);
    }
  } finally {
    await recording.stop();
  }
}
