import type {
  RecognitionEndReason,
  RecognitionRun,
  RecognitionSource,
  SpeechRecognizer,
} from '../../../platform/speech-recognizer';
import { joinTranscripts } from '../drafts/log-draft';
import { CONSTRUCTION_TERMS } from './construction-terms';

export interface RecognizedText {
  finalText: string;
  /** The words that the recogniser may still revise. */
  partialText: string;
}

interface RecognitionListener {
  onText?: (text: RecognizedText) => void;
  onLevel?: (level: number) => void;
}

export interface RecognitionOutcome {
  /** Includes the last partial result, because a run can end without a final one. */
  transcript: string;
  reason: RecognitionEndReason;
}

export interface Recognition {
  run: RecognitionRun;
  outcome: Promise<RecognitionOutcome>;
}

/** Starts one run of the recogniser and accumulates its results. */
export function recognizeSpeech(
  recognizer: SpeechRecognizer,
  source: RecognitionSource,
  listener: RecognitionListener = {},
): Recognition {
  let text: RecognizedText = { finalText: '', partialText: '' };
  let resolveOutcome: (outcome: RecognitionOutcome) => void;
  const outcome = new Promise<RecognitionOutcome>((resolve) => (resolveOutcome = resolve));

  const run = recognizer.startRecognition({
    source,
    contextualStrings: CONSTRUCTION_TERMS,
    onResult({ transcript, isFinal }) {
      // An empty result must not erase the words that an earlier partial result reported.
      const latestText = transcript || text.partialText;
      text = isFinal
        ? { finalText: joinTranscripts([text.finalText, latestText]), partialText: '' }
        : { ...text, partialText: latestText };
      listener.onText?.(text);
    },
    onLevel: (level) => listener.onLevel?.(level),
    onEnd: (reason) => resolveOutcome({ transcript: joinTranscripts([text.finalText, text.partialText]), reason }),
  });
  return { run, outcome };
}
