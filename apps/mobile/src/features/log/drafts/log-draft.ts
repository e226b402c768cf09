import type { Instant, LocationFix } from '@logbook/domain';
import type { DayKey } from '../day-key';
import type { EntryForm } from '../editor/entry-form';

/** One run of the recogniser, or one file of the audio recorder. */
export interface DictationSegment {
  audioPath: string;
  sampleRateHz: number;
  /** The text heard so far. While `isTranscribed` is false it can be incomplete, and the audio is the source. */
  transcript: string;
  isTranscribed: boolean;
}

export type DraftFailure = 'transcription' | 'noSpeech' | 'formatter';

/** An entry before its author confirms it. It exists only on the author's phone, and its id becomes the entry's. */
export interface LogDraft extends DayKey {
  id: string;
  createdAt: Instant;
  status: 'recording' | 'processing' | 'failed' | 'draft';
  failure: DraftFailure | null;
  /** The text of a typed entry; a dictation has `segments` instead. */
  typedText: string;
  segments: DictationSegment[];
  /** What the author typed in the editor before they queued the audio again. */
  manualText?: string;
  durationSeconds: number;
  fix: LocationFix | null;
  form: EntryForm;
}

export function createDraft(fields: Pick<LogDraft, 'id' | 'projectId' | 'day' | 'createdAt' | 'status'>): LogDraft {
  const form = { formalText: '', materials: [], machines: [], weather: null, photoIds: [] };
  return { ...fields, failure: null, typedText: '', segments: [], durationSeconds: 0, fix: null, form };
}

export function joinTranscripts(transcripts: string[]): string {
  return transcripts
    .map((transcript) => transcript.trim())
    .filter(Boolean)
    .join(' ');
}

export function getRawTranscript(draft: LogDraft): string {
  return joinTranscripts([draft.typedText, ...draft.segments.map((segment) => segment.transcript)]);
}

export function appendManualText(text: string, { manualText = '' }: LogDraft): string {
  return joinTranscripts([text, manualText]);
}

export function isFullyTranscribed(draft: LogDraft): boolean {
  return draft.segments.every((segment) => segment.isTranscribed);
}

export function getAudioDirectory(draftId: string): string {
  return `dictations/${draftId}`;
}
