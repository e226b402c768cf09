import { expect, jest, test } from '@jest/globals';
import { fakeAudio } from './fakes/fake-expo-audio';
import { audioPlayer } from '../../src/platform/native/audio-player';

jest.useFakeTimers();

const onEnd = jest.fn();

test('plays after leaving the record-only audio mode', async () => {
  audioPlayer.playFile('audio/1.wav', onEnd);
  await jest.runAllTimersAsync();

  expect(fakeAudio.setAudioMode.mock.calls).toEqual([[{ allowsRecording: false, playsInSilentMode: true }]]);
  expect(fakeAudio.player.play).toHaveBeenCalledTimes(1);
});

test.each([
  { name: 'finishes', status: { didJustFinish: true, error: null } },
  { name: 'fails', status: { didJustFinish: false, error: 'Source error' } },
])('calls onEnd and releases the player when playback $name', ({ status }) => {
  audioPlayer.playFile('audio/1.wav', onEnd);

  fakeAudio.player.emit('playbackStatusUpdate', status);

  expect(onEnd).toHaveBeenCalledTimes(1);
  expect(fakeAudio.player.release).toHaveBeenCalledTimes(1);
});

test('neither plays nor calls onEnd after an immediate stop', async () => {
  const stopPlayback = audioPlayer.playFile('audio/1.wav', onEnd);

  stopPlayback();
  await jest.runAllTimersAsync();

  expect(fakeAudio.player.play).not.toHaveBeenCalled();
  expect(onEnd).not.toHaveBeenCalled();
});
