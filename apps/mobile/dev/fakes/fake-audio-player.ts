import type { AudioPlayer } from '../../src/platform/audio';
import type { Unsubscribe } from '../../src/platform/unsubscribe';

const PLAYBACK_DURATION_MS = 2000;

export class FakeAudioPlayer implements AudioPlayer {
  readonly playedPaths: string[] = [];

  playFile(audioPath: string, onEnd: () => void): Unsubscribe {
    this.playedPaths.push(audioPath);
    const timer = setTimeout(onEnd, PLAYBACK_DURATION_MS);
    return () => clearTimeout(timer);
  }
}
