import type {
  RecognitionEndReason,
  RecognitionOptions,
  RecognitionRun,
  SpeechRecognizer,
} from '../../src/platform/speech-recognizer';
import { readAudioFile, writeAudioFile } from './fake-audio-file';
import type { FakeFileStore } from './fake-file-store';
import type { FakeMicrophone } from './fake-microphone';
import type { FakeSettingsStore } from './fake-settings';

const RESPONSE_DELAY_MS = 50;

/** The app replaces a long run within one dictation, so a `stop` after this duration does not restart the sentence. */
const LONG_RUN_MS = 30_000;

export class FakeSpeechRecognizer implements SpeechRecognizer {
  /** Set to `false` to simulate Android 12 and older. */
  supportsAudioFiles = true;
  audioSessionReleaseCount = 0;
  private isRunning = false;

  constructor(
    private readonly settings: FakeSettingsStore,
    private readonly microphone: FakeMicrophone,
    private readonly files: FakeFileStore,
  ) {}

  releaseAudioSession(): void {
    this.audioSessionReleaseCount += 1;
  }

  startRecognition(options: RecognitionOptions): RecognitionRun {
    if (this.isRunning) throw new Error('startRecognition was called before onEnd of the previous run');
    this.isRunning = true;
    const onEnd = (reason: RecognitionEndReason): void => {
      this.isRunning = false;
      options.onEnd(reason);
    };

    if (this.settings.getState().isAirplaneMode) return startFailingRun(() => onEnd('network'));
    if (options.source.kind === 'file') return this.startFileRun({ ...options, onEnd });
    if (!this.microphone.isAvailable()) return startFailingRun(() => onEnd('failed'));
    return this.startMicrophoneRun({ ...options, onEnd });
  }

  private startMicrophoneRun({ source, onResult, onLevel, onEnd }: RecognitionOptions): RecognitionRun {
    const startedAtMs = Date.now();
    const words: string[] = [];
    let isListening = true;

    const finishRun = async (reason: RecognitionEndReason, input: { canResume: boolean }): Promise<void> => {
      if (!isListening) return;
      isListening = false;
      this.microphone.closeInput(input);
      await this.writeAudioCopy(source.audioPath, words);
      if (reason === 'completed' && words.length > 0) onResult({ transcript: words.join(' '), isFinal: true });
      onEnd(reason);
    };

    this.microphone.openInput((frame) => {
      if (frame.kind === 'word') words.push(frame.word);

      if (this.settings.getState().isAirplaneMode) {
        void finishRun('network', { canResume: true });
      } else if (frame.kind === 'pause') {
        void finishRun('completed', { canResume: true });
      } else if (frame.kind === 'word') {
        onResult({ transcript: words.join(' '), isFinal: false });
      }
      onLevel(frame.level);
    });

    return {
      stop: () => void finishRun('completed', { canResume: Date.now() - startedAtMs >= LONG_RUN_MS }),
      abort: () => void finishRun('aborted', { canResume: false }),
    };
  }

  private startFileRun({ source, onResult, onEnd }: RecognitionOptions): RecognitionRun {
    let isAborted = false;

    const transcribeFile = async (): Promise<RecognitionEndReason> => {
      const words = await readAudioFile(this.files, source.audioPath).catch(() => null);
      if (isAborted) return 'aborted';
      if (!words || !this.supportsAudioFiles) return 'failed';
      if (this.settings.getState().isAirplaneMode) return 'network';
      if (words.length > 0) onResult({ transcript: words.join(' '), isFinal: true });
      return 'completed';
    };

    setTimeout(() => void transcribeFile().then(onEnd), RESPONSE_DELAY_MS);
    return {
      stop: () => undefined,
      abort: () => {
        isAborted = true;
      },
    };
  }

  private async writeAudioCopy(audioPath: string, words: readonly string[]): Promise<void> {
    if (this.supportsAudioFiles) await writeAudioFile(this.files, audioPath, words);
  }
}

function startFailingRun(reportFailure: () => void): RecognitionRun {
  setTimeout(reportFailure, RESPONSE_DELAY_MS);
  return { stop: () => undefined, abort: () => undefined };
}
