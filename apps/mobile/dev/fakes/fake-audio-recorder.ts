import type { AudioRecorder, AudioRecording, AudioRecordingOptions } from '../../src/platform/audio';
import { RECOGNITION_SAMPLE_RATE_HZ } from '../../src/platform/speech-recognizer';
import { writeAudioFile } from './fake-audio-file';
import type { FakeFileStore } from './fake-file-store';
import type { FakeMicrophone } from './fake-microphone';

/** Rewrites the file after every word, so that the recording survives a reload. */
export class FakeAudioRecorder implements AudioRecorder {
  constructor(
    private readonly microphone: FakeMicrophone,
    private readonly files: FakeFileStore,
  ) {}

  async startRecording({ audioPath, onLevel }: AudioRecordingOptions): Promise<AudioRecording> {
    if (!this.microphone.isAvailable()) {
      throw new Error(`cannot record ${audioPath}: the microphone is in use or its permission is not granted`);
    }
    let currentFile: { audioPath: string; words: string[] } = { audioPath, words: [] };
    const saveFile = (): Promise<void> => writeAudioFile(this.files, currentFile.audioPath, currentFile.words);

    this.microphone.openInput((frame) => {
      if (frame.kind === 'word') {
        currentFile.words.push(frame.word);
        void saveFile();
      }
      onLevel(frame.level);
    });
    await saveFile();

    return {
      sampleRateHz: RECOGNITION_SAMPLE_RATE_HZ,
      switchFile: (nextAudioPath) => {
        currentFile = { audioPath: nextAudioPath, words: [] };
        return saveFile();
      },
      stop: () => {
        this.microphone.closeInput({ canResume: false });
        return saveFile();
      },
    };
  }
}
