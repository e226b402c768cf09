import { beforeEach, jest } from '@jest/globals';
import { FakeEventEmitter } from './fake-event-emitter';

class FakeSpeechModule extends FakeEventEmitter {
  start = jest.fn(() => this.emit('audiostart'));
  setAudioSessionActiveIOS = jest.fn();
  stop = jest.fn();
  abort = jest.fn(() => this.emitFailure('aborted'));
  supportsRecording = jest.fn<() => boolean>();
  getSpeechRecognitionServices = () => ['com.google.android.as', 'com.google.android.googlequicksearchbox'];

  emitFailure(error: string) {
    this.emit('error', { error });
    this.emit('end');
  }
}

export const fakeSpeechModule = new FakeSpeechModule();

jest.doMock('expo-speech-recognition', () => ({ ExpoSpeechRecognitionModule: fakeSpeechModule }));

beforeEach(() => {
  fakeSpeechModule.supportsRecording.mockReturnValue(true);
});
