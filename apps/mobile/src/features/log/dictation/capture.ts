import type { DeviceServices } from '../../../platform/app-platform';
import type { DictationSegment } from '../drafts/log-draft';

/** What the live recogniser and the audio recorder need to capture one dictation. */
export interface Capture {
  services: DeviceServices;
  /** Aborts when the dictation ends. */
  stopSignal: AbortSignal;
  createAudioPath: () => string;
  /** Adds the segment to the stored draft, or replaces the one with the same `audioPath`. */
  saveSegment: (segment: DictationSegment) => Promise<void>;
  onLevel: (level: number) => void;
}

const MIN_SEGMENT_DURATION_MS = 40_000;
const QUIET_LEVEL = 0.15;

/** iOS ends a recognition after about a minute, of live speech and of a file alike. */
export const MAX_SEGMENT_DURATION_MS = 50_000;

/** Returns whether to start the next segment now: at a quiet moment, so that no word is cut, or at the limit. */
export function shouldEndSegment(durationMs: number, level: number): boolean {
  return durationMs >= (level < QUIET_LEVEL ? MIN_SEGMENT_DURATION_MS : MAX_SEGMENT_DURATION_MS);
}
