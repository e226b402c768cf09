import type { Unsubscribe } from './unsubscribe';

export interface AudioRecordingOptions {
  /** A new `.wav` file. It stays playable if the process is killed during recording. */
  audioPath: string;
  /** The microphone level, from 0 (silence) to 1. The calls stop when a phone call takes the microphone. */
  onLevel: (level: number) => void;
}

export interface AudioRecording {
  sampleRateHz: number;
  /** Completes the current file and continues in `audioPath` while the microphone stays open. */
  switchFile(audioPath: string): Promise<void>;
  stop(): Promise<void>;
}

/** Records mono 16-bit WAV without a network. It never runs together with the speech recogniser. */
export interface AudioRecorder {
  startRecording(options: AudioRecordingOptions): Promise<AudioRecording>;
}

export interface AudioPlayer {
  /** Plays `audioPath` and calls `onEnd` when it ends or fails. The result stops playback without calling `onEnd`. */
  playFile(audioPath: string, onEnd: () => void): Unsubscribe;
}
