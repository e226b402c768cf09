import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import type { AudioPlayer } from '../audio';
import { getDocumentFile } from './document-files';

export const audioPlayer: AudioPlayer = {
  playFile(audioPath, onEnd) {
    let isReleased = false;
    const player = createAudioPlayer(getDocumentFile(audioPath).uri);
    const subscription = player.addListener('playbackStatusUpdate', ({ didJustFinish, error }) => {
      if (didJustFinish || error) finishPlayback();
    });

    async function startPlayback(): Promise<void> {
      // A recording leaves the iOS audio session in a record-only category.
      await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
      if (!isReleased) player.play();
    }

    function releasePlayer(): void {
      if (isReleased) return;
      isReleased = true;
      subscription.remove();
      player.pause();
      player.release();
    }

    function finishPlayback(): void {
      if (isReleased) return;
      releasePlayer();
      onEnd();
    }

    startPlayback().catch(finishPlayback);
    return releasePlayer;
  },
};
