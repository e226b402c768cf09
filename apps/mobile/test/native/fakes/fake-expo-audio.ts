import { beforeEach, jest } from '@jest/globals';
import { FakeEventEmitter } from './fake-event-emitter';
import { writeFakeFile } from './fake-file-system';

/** Writes `open` to a file when its recording starts and `complete` when it stops. */
class FakeAudioStream extends FakeEventEmitter {
  sampleRate = 0;
  isStreaming = false;
  release = jest.fn();
  private filePath: string | undefined;

  start() {
    this.isStreaming = true;
    this.sampleRate = 44_100;
    return Promise.resolve();
  }

  stop() {
    this.isStreaming = false;
  }

  async startFileRecordingAsync({ uri }: { uri: string }) {
    await Promise.resolve();
    if (!this.isStreaming || this.filePath) throw new Error('the stream is stopped or already records a file');
    this.filePath = uri.replace('file://', '');
    writeFakeFile(this.filePath, 'open');
  }

  async stopFileRecordingAsync() {
    await Promise.resolve();
    if (!this.filePath) throw new Error('no file recording is in progress');
    writeFakeFile(this.filePath, 'complete');
    this.filePath = undefined;
  }
}

class FakePlayer extends FakeEventEmitter {
  play = jest.fn();
  pause = jest.fn();
  release = jest.fn();
}

export const fakeAudio = {
  stream: new FakeAudioStream(),
  player: new FakePlayer(),
  setAudioMode: jest.fn(() => Promise.resolve()),
};

jest.doMock('expo-audio', () => ({
  AudioModule: { AudioStream: jest.fn(() => fakeAudio.stream) },
  createAudioPlayer: () => fakeAudio.player,
  setAudioModeAsync: fakeAudio.setAudioMode,
}));

beforeEach(() => {
  fakeAudio.stream = new FakeAudioStream();
  fakeAudio.player = new FakePlayer();
});
