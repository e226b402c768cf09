import { type FakeSettingsStore, subscribeToSetting } from './fake-settings';

/** One 125 ms frame of input. `pause` is a `…` in the sentence; `silence` follows its last word. */
export type AudioFrame = { level: number } & ({ kind: 'word'; word: string } | { kind: 'pause' | 'silence' });

const FRAME_DURATION_MS = 125;
const RESUME_TIMEOUT_MS = 3000;
const NOISE_LEVEL = 0.03;
const PAUSE_TOKEN = '…';

function parseSentence(sentence: string): string[] {
  return sentence.replaceAll('...', PAUSE_TOKEN).match(/…|[^\s…]+/g) ?? [];
}

function createFrame(token: string | undefined): AudioFrame {
  if (token === undefined) return { kind: 'silence', level: NOISE_LEVEL };
  if (token === PAUSE_TOKEN) return { kind: 'pause', level: NOISE_LEVEL };
  return { kind: 'word', word: token, level: Math.min(1, 0.25 + token.length / 10) };
}

/** Plays the `sentence` setting to one consumer at a time: the fake recogniser or the fake recorder. */
export class FakeMicrophone {
  private remainingTokens: string[] = [];
  private resumeDeadlineMs = 0;
  private frameTimer: ReturnType<typeof setInterval> | undefined;

  constructor(private readonly settings: FakeSettingsStore) {
    subscribeToSetting(settings, 'sentence', () => {
      this.resumeDeadlineMs = 0;
    });
  }

  isAvailable(): boolean {
    return this.frameTimer === undefined && this.settings.getState().microphonePermission === 'granted';
  }

  openInput(listener: (frame: AudioFrame) => void): void {
    if (Date.now() > this.resumeDeadlineMs) this.remainingTokens = parseSentence(this.settings.getState().sentence);
    this.frameTimer = setInterval(() => listener(createFrame(this.remainingTokens.shift())), FRAME_DURATION_MS);
  }

  /** With `canResume`, an `openInput` within 3 s belongs to the same dictation and receives the remaining words. */
  closeInput({ canResume }: { canResume: boolean }): void {
    clearInterval(this.frameTimer);
    this.frameTimer = undefined;
    this.resumeDeadlineMs = canResume ? Date.now() + RESUME_TIMEOUT_MS : 0;
  }
}
