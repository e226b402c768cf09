import type { DayKey } from '../day-key';
import type { RecognizedText } from './recognize-speech';

const LEVEL_COUNT = 40;

/** What the recording overlay shows. */
export interface Recording extends DayKey, RecognizedText {
  /** A locked recording continues after the finger lifts. */
  isLocked: boolean;
  isAudioOnly: boolean;
  /** Set while the recogniser delivers its last result. */
  stopReason: 'finished' | 'cancelled' | null;
  elapsedSeconds: number;
  /** The latest microphone levels, oldest first. */
  levels: number[];
}

export function createRecording(target: DayKey, isLocked: boolean): Recording {
  const levels = Array.from({ length: LEVEL_COUNT }, () => 0);
  return {
    ...target,
    isLocked,
    isAudioOnly: false,
    stopReason: null,
    elapsedSeconds: 0,
    finalText: '',
    partialText: '',
    levels,
  };
}
