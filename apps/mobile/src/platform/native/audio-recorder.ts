import { AudioModule } from 'expo-audio';
import type { AudioRecorder } from '../audio';
import { RECOGNITION_SAMPLE_RATE_HZ } from '../speech-recognizer';
import { prepareDocumentFile } from './document-files';
import { normalizeLevel } from './normalize-level';

const INT16_FULL_SCALE = 32_768;
const SPEECH_RANGE_DBFS = { minimum: -60, maximum: -10 };

function calculateLevel(buffer: ArrayBuffer): number {
  const samples = new Int16Array(buffer);
  if (samples.length === 0) return 0;
  const meanSquare = samples.reduce((sum, sample) => sum + (sample / INT16_FULL_SCALE) ** 2, 0) / samples.length;
  return normalizeLevel(10 * Math.log10(meanSquare), SPEECH_RANGE_DBFS);
}

export const audioRecorder: AudioRecorder = {
  async startRecording({ audioPath, onLevel }) {
    const stream = new AudioModule.AudioStream({
      sampleRate: RECOGNITION_SAMPLE_RATE_HZ,
      channels: 1,
      encoding: 'int16',
    });
    const subscription = stream.addListener('audioStreamBuffer', ({ data }) => onLevel(calculateLevel(data)));
    // The stream rejects overlapping file operations, so `switchFile` and `stop` wait for the previous switch.
    let pendingSwitch = Promise.resolve();

    async function startFile(filePath: string): Promise<void> {
      await stream.startFileRecordingAsync({ uri: prepareDocumentFile(filePath).uri, format: 'wav' });
    }

    function releaseMicrophone(): void {
      subscription.remove();
      stream.stop();
      stream.release();
    }

    try {
      await stream.start();
      await startFile(audioPath);
    } catch (error) {
      releaseMicrophone();
      throw error;
    }

    return {
      sampleRateHz: stream.sampleRate,
      switchFile(nextAudioPath) {
        pendingSwitch = pendingSwitch.then(() => stream.stopFileRecordingAsync()).then(() => startFile(nextAudioPath));
        return pendingSwitch;
      },
      async stop() {
        try {
          await pendingSwitch;
          await stream.stopFileRecordingAsync();
        } finally {
          releaseMicrophone();
        }
      },
    };
  },
};
