import { expect, jest, test } from '@jest/globals';
import { fakeAudio } from './fakes/fake-expo-audio';
import { fakeFiles } from './fakes/fake-file-system';
import { audioRecorder } from '../../src/platform/native/audio-recorder';

const onLevel = jest.fn();

function startRecording() {
  return audioRecorder.startRecording({ audioPath: 'audio/1.wav', onLevel });
}

test('returns the sample rate that the stream selected', async () => {
  const recording = await startRecording();

  expect(recording.sampleRateHz).toBe(44_100);
});

test('switches files while the microphone stays open', async () => {
  const recording = await startRecording();

  await recording.switchFile('audio/2.wav');

  expect(Object.fromEntries(fakeFiles)).toEqual({
    '/documents/audio/1.wav': 'complete',
    '/documents/audio/2.wav': 'open',
  });
  expect(fakeAudio.stream.isStreaming).toBe(true);
});

test('completes both files when stop overlaps switchFile', async () => {
  const recording = await startRecording();

  await Promise.all([recording.switchFile('audio/2.wav'), recording.stop()]);

  expect([...fakeFiles.values()]).toEqual(['complete', 'complete']);
  expect(fakeAudio.stream.isStreaming).toBe(false);
});

test('releases the microphone when the file cannot be created', async () => {
  jest.spyOn(fakeAudio.stream, 'startFileRecordingAsync').mockRejectedValue(new Error('disk full'));

  await expect(startRecording()).rejects.toThrow('disk full');

  expect(fakeAudio.stream.isStreaming).toBe(false);
});

test.each([
  { name: 'an empty buffer', samples: [], level: 0 },
  { name: 'silence', samples: [0, 0], level: 0 },
  { name: '-20 dBFS', samples: [3277, -3277], level: 0.8 },
  { name: 'full scale', samples: [32_767, -32_768], level: 1 },
])('reports level $level for $name', async ({ samples, level }) => {
  await startRecording();

  fakeAudio.stream.emit('audioStreamBuffer', { data: new Int16Array(samples).buffer });

  expect(onLevel).toHaveBeenCalledWith(expect.closeTo(level));
});
