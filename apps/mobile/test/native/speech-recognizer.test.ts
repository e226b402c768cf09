import { expect, jest, test } from '@jest/globals';
import { Platform } from 'react-native';
import { fakeDirectories } from './fakes/fake-file-system';
import { fakeNetInfo } from './fakes/fake-net-info';
import { fakeSpeechModule } from './fakes/fake-speech-module';
import { createSpeechRecognizer } from '../../src/platform/native/speech-recognizer';
import type { RecognitionSource } from '../../src/platform/speech-recognizer';

jest.useFakeTimers();

const FILE_SOURCE: RecognitionSource = { kind: 'file', audioPath: 'audio/1.wav', sampleRateHz: 44_100 };

function startRun(source: RecognitionSource = { kind: 'microphone', audioPath: 'audio/1.wav' }) {
  const listeners = { onResult: jest.fn(), onLevel: jest.fn(), onEnd: jest.fn() };
  return {
    run: createSpeechRecognizer().startRecognition({ source, contextualStrings: ['betón'], ...listeners }),
    ...listeners,
  };
}

test('recognises Slovak with an installed network service', () => {
  startRun();

  expect(fakeSpeechModule.start.mock.lastCall).toMatchObject([
    {
      lang: 'sk-SK',
      contextualStrings: ['betón'],
      androidRecognitionServicePackage: 'com.google.android.googlequicksearchbox',
    },
  ]);
});

test('persists a microphone run to audioPath in an existing directory', () => {
  startRun();

  expect(fakeDirectories).toContain('/documents/audio');
  expect(fakeSpeechModule.start.mock.lastCall).toMatchObject([
    { recordingOptions: { persist: true, outputDirectory: 'file:///documents/audio/', outputFileName: '1.wav' } },
  ]);
});

test('passes a file source with its sample rate', () => {
  startRun(FILE_SOURCE);

  expect(fakeSpeechModule.start.mock.lastCall).toMatchObject([
    { audioSource: { uri: 'file:///documents/audio/1.wav', sampleRate: 44_100 } },
  ]);
});

test('fails a file run without opening the microphone when files are unsupported', async () => {
  fakeSpeechModule.supportsRecording.mockReturnValue(false);

  const { onEnd } = startRun(FILE_SOURCE);
  await jest.runAllTimersAsync();

  expect(onEnd.mock.calls).toEqual([['failed']]);
  expect(fakeSpeechModule.start).not.toHaveBeenCalled();
});

test('reports trimmed transcripts and skips empty results', () => {
  const { onResult } = startRun();

  fakeSpeechModule.emit('result', { isFinal: false, results: [{ transcript: ' 3 kubíky' }] });
  fakeSpeechModule.emit('result', { isFinal: true, results: [] });

  expect(onResult.mock.calls).toEqual([[{ transcript: '3 kubíky', isFinal: false }]]);
});

test.each([
  { value: -2, level: 0 },
  { value: 5, level: 0.5 },
  { value: 11, level: 1 },
])('maps volume $value to level $level', ({ value, level }) => {
  const { onLevel } = startRun();

  fakeSpeechModule.emit('volumechange', { value });

  expect(onLevel).toHaveBeenCalledWith(level);
});

test.each([
  { error: 'no-speech', reason: 'completed' },
  { error: 'speech-timeout', reason: 'completed' },
  { error: 'interrupted', reason: 'interrupted' },
  { error: 'network', reason: 'network' },
  { error: 'client', reason: 'failed' },
  { error: 'service-not-allowed', reason: 'failed' },
])('ends once with $reason after the error $error', async ({ error, reason }) => {
  const { onEnd } = startRun();

  fakeSpeechModule.emitFailure(error);
  await jest.runAllTimersAsync();

  expect(onEnd.mock.calls).toEqual([[reason]]);
});

test('ends with network when the recogniser is unavailable offline', async () => {
  fakeNetInfo.setState({ isConnected: false });
  const { onEnd } = startRun();

  fakeSpeechModule.emitFailure('service-not-allowed');
  await jest.runAllTimersAsync();

  expect(onEnd.mock.calls).toEqual([['network']]);
});

test('ends with completed when stop is answered with a client error', async () => {
  const { run, onEnd } = startRun();

  run.stop();
  fakeSpeechModule.emitFailure('client');
  await jest.runAllTimersAsync();

  expect(onEnd.mock.calls).toEqual([['completed']]);
});

test('ends with aborted after abort', async () => {
  const { run, onEnd } = startRun();

  run.abort();
  await jest.runAllTimersAsync();

  expect(onEnd.mock.calls).toEqual([['aborted']]);
});

test('ends after a timeout when an error has no end event', async () => {
  const { onEnd } = startRun();
  fakeSpeechModule.abort.mockReturnValueOnce(undefined);

  fakeSpeechModule.emit('error', { error: 'audio-capture' });
  await jest.runAllTimersAsync();

  expect(onEnd.mock.calls).toEqual([['failed']]);
});

test('aborts a recogniser that ignores stop, and ends with network', async () => {
  const { run, onEnd } = startRun();

  run.stop();
  await jest.runAllTimersAsync();

  expect(fakeSpeechModule.abort).toHaveBeenCalledTimes(1);
  expect(onEnd.mock.calls).toEqual([['network']]);
});

test('ignores stop and abort of an ended run', () => {
  const { run } = startRun();
  fakeSpeechModule.emit('end');

  run.stop();
  run.abort();

  expect(fakeSpeechModule.stop).not.toHaveBeenCalled();
  expect(fakeSpeechModule.abort).not.toHaveBeenCalled();
});

test('ignores an end event of the previous run', async () => {
  fakeSpeechModule.start.mockReturnValueOnce(undefined);
  const { onEnd } = startRun();

  fakeSpeechModule.emit('end');
  await jest.runAllTimersAsync();

  expect(onEnd).not.toHaveBeenCalled();
});

test('deactivates the audio session on iOS only', () => {
  createSpeechRecognizer().releaseAudioSession();

  expect(fakeSpeechModule.setAudioSessionActiveIOS.mock.calls).toEqual(
    Platform.select({ ios: [[false, { notifyOthersOnDeactivation: true }]], default: [] }),
  );
});
