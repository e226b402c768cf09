export type RecognitionSource =
  /** `audioPath` receives a WAV copy of the run when the recogniser `supportsAudioFiles`. */
  { kind: 'microphone'; audioPath: string } | { kind: 'file'; audioPath: string; sampleRateHz: number };

/**
 * - `completed`: stopped on request, at a pause, at the end of the file, or because nothing was said.
 * - `interrupted`: a call or another app took the microphone.
 * - `network`: the recognition service was unreachable.
 * - `failed`: any other error.
 */
export type RecognitionEndReason = 'completed' | 'aborted' | 'interrupted' | 'network' | 'failed';

export interface RecognitionOptions {
  source: RecognitionSource;
  /** Terms to which the recogniser should give preference. */
  contextualStrings: readonly string[];
  /** A run can report several final results. Each result covers the speech since the previous final result. */
  onResult: (result: { transcript: string; isFinal: boolean }) => void;
  /** The microphone level, from 0 (silence) to 1, about ten times a second. */
  onLevel: (level: number) => void;
  /** Called exactly once, last and asynchronously, after the WAV copy is complete. */
  onEnd: (reason: RecognitionEndReason) => void;
}

export interface RecognitionRun {
  /** Stops listening. A last result can still arrive before `onEnd`. */
  stop(): void;
  abort(): void;
}

/** The sample rate of the WAV copy of a microphone run. */
export const RECOGNITION_SAMPLE_RATE_HZ = 16_000;

/** The system's Slovak speech recogniser. A new run may start only after `onEnd` of the previous run. */
export interface SpeechRecognizer {
  /** Whether it can write and transcribe audio files; `false` on Android 12 and older. */
  supportsAudioFiles: boolean;
  startRecognition(options: RecognitionOptions): RecognitionRun;
  /** Lets the audio of other apps resume. Call it once a dictation has ended. */
  releaseAudioSession(): void;
}
