import { NetworkError } from '../../../api/network-error';
import type { DeviceServices } from '../../../platform/app-platform';
import type { DictationSegment } from '../drafts/log-draft';
import { type Recognition, recognizeSpeech } from './recognize-speech';

export interface Transcriber {
  /** Returns the text of a recorded segment. Throws `NetworkError` when it should be tried again later. */
  transcribeSegment(segment: DictationSegment): Promise<string>;
}

interface DeviceTranscriber extends Transcriber {
  /** Resolves once the recogniser is free. The aborted segment stays queued. */
  abortTranscription(): Promise<void>;
}

/** Segments are under a minute long; a recogniser that ignores the file and listens instead would never end. */
const TRANSCRIPTION_TIMEOUT_MS = 120_000;

/** Transcribes with the phone's recogniser, while `isRecognizerAvailable` returns true. */
export function createDeviceTranscriber(
  { speechRecognizer, files }: DeviceServices,
  isRecognizerAvailable: () => boolean,
): DeviceTranscriber {
  let currentRecognition: Recognition | undefined;

  async function transcribeSegment({
    audioPath,
    sampleRateHz,
    transcript: liveTranscript,
  }: DictationSegment): Promise<string> {
    // A live run that the app did not survive leaves its text, but no audio.
    if (!(await files.hasFile(audioPath))) return liveTranscript;
    if (!speechRecognizer.supportsAudioFiles) throw new Error('speechRecognizer.supportsAudioFiles is false');
    if (!isRecognizerAvailable()) throw new NetworkError('speech recogniser is busy, offline or in the background');

    const recognition = recognizeSpeech(speechRecognizer, { kind: 'file', audioPath, sampleRateHz });
    currentRecognition = recognition;
    // An object, because TypeScript narrows a `let` that only a callback assigns to its initial value.
    const timeout = { hasExpired: false };
    const timer = setTimeout(() => {
      timeout.hasExpired = true;
      recognition.run.abort();
    }, TRANSCRIPTION_TIMEOUT_MS);
    const { transcript, reason } = await recognition.outcome;
    clearTimeout(timer);
    currentRecognition = undefined;

    if (reason === 'failed' || timeout.hasExpired) throw new Error(`transcription ended with reason ${reason}`);
    if (reason !== 'completed') throw new NetworkError(`transcription ended with reason ${reason}`);
    return transcript.length >= liveTranscript.length ? transcript : liveTranscript;
  }

  async function abortTranscription(): Promise<void> {
    currentRecognition?.run.abort();
    await currentRecognition?.outcome;
  }

  return { transcribeSegment, abortTranscription };
}
