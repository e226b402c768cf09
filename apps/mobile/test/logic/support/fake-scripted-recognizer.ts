import { vi } from 'vitest';
import type {
  RecognitionEndReason,
  RecognitionOptions,
  RecognitionRun,
  SpeechRecognizer,
} from '../../../src/platform/speech-recognizer';

/** A recogniser whose every event comes from the test. It writes no audio, and reports no result on `stop`. */
export class FakeScriptedRecognizer implements SpeechRecognizer {
  readonly supportsAudioFiles = true;
  reasonAfterStop: RecognitionEndReason = 'completed';
  private currentRun: RecognitionOptions | undefined;

  releaseAudioSession = (): void => undefined;

  startRecognition(options: RecognitionOptions): RecognitionRun {
    this.currentRun = options;
    return {
      stop: () => void setTimeout(() => options.onEnd(this.reasonAfterStop), 0),
      abort: () => void setTimeout(() => options.onEnd('aborted'), 0),
    };
  }

  reportPartialResult(transcript: string): void {
    this.currentRun?.onResult({ transcript, isFinal: false });
  }

  reportFinalResult(transcript: string): void {
    this.currentRun?.onResult({ transcript, isFinal: true });
  }

  async endRun(reason: RecognitionEndReason): Promise<void> {
    this.currentRun?.onEnd(reason);
    await vi.advanceTimersByTimeAsync(0);
  }
}
