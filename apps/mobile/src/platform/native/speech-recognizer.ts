import NetInfo from '@react-native-community/netinfo';
import {
  type ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionModule as recognizer,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';
import type { RecognitionEndReason, RecognitionOptions, RecognitionRun, SpeechRecognizer } from '../speech-recognizer';
import { normalizeLevel } from './normalize-level';
import { createRecognitionOptions } from './recognition-options';

const END_TIMEOUT_MS = 4000;
const ABORT_TIMEOUT_MS = 1000;
const VOLUME_RANGE = { minimum: 0, maximum: 10 };

const END_REASON_BY_ERROR: Partial<Record<ExpoSpeechRecognitionErrorCode, RecognitionEndReason>> = {
  'no-speech': 'completed',
  'speech-timeout': 'completed',
  aborted: 'aborted',
  interrupted: 'interrupted',
  network: 'network',
};

/** iOS reports a missing connection with the same codes as a disabled or broken recogniser. */
async function resolveEndReason(reason: RecognitionEndReason): Promise<RecognitionEndReason> {
  if (reason !== 'failed') return reason;
  const connectivity = await NetInfo.fetch().catch(() => null);
  return connectivity?.isConnected === false ? 'network' : 'failed';
}

function startRecognition(options: RecognitionOptions): RecognitionRun {
  let state: 'starting' | 'listening' | 'stopping' | 'ended' = 'starting';
  let endReason: RecognitionEndReason | undefined;
  let endTimer: ReturnType<typeof setTimeout> | undefined;

  const subscriptions = [
    recognizer.addListener('audiostart', () => {
      if (state === 'starting') state = 'listening';
    }),
    recognizer.addListener('result', ({ results: [result], isFinal }) => {
      const transcript = result?.transcript.trim();
      if (transcript) options.onResult({ transcript, isFinal });
    }),
    recognizer.addListener('volumechange', ({ value }) => options.onLevel(normalizeLevel(value, VOLUME_RANGE))),
    recognizer.addListener('error', ({ error }) => {
      const isAndroidStopReply = error === 'client' && state === 'stopping';
      endReason ??= isAndroidStopReply ? 'completed' : (END_REASON_BY_ERROR[error] ?? 'failed');
      startEndTimeout();
    }),
    recognizer.addListener('end', () => {
      // Android can emit `end` twice, and the second one then reaches the run that follows.
      if (state !== 'starting' || endReason) finishRun();
    }),
  ];

  function finishRun(): void {
    state = 'ended';
    clearTimeout(endTimer);
    subscriptions.forEach((subscription) => subscription.remove());
    void resolveEndReason(endReason ?? 'completed').then(options.onEnd);
  }

  /** Some failure paths of the library emit no `end`. Aborting releases the microphone in that case. */
  function startEndTimeout(): void {
    endTimer ??= setTimeout(() => {
      // The service has not returned the last words, so the run must not count as completely transcribed.
      endReason ??= 'network';
      endTimer = setTimeout(finishRun, ABORT_TIMEOUT_MS);
      recognizer.abort();
    }, END_TIMEOUT_MS);
  }

  try {
    recognizer.start(createRecognitionOptions(options));
  } catch {
    endReason = 'failed';
    finishRun();
  }

  return {
    stop() {
      if (state === 'stopping' || state === 'ended') return;
      state = 'stopping';
      startEndTimeout();
      recognizer.stop();
    },
    abort() {
      // A run with an `endReason` is already ending; a second `end` event would reach the next run.
      if (state === 'ended' || endReason) return;
      endReason = 'aborted';
      startEndTimeout();
      recognizer.abort();
    },
  };
}

function releaseAudioSession(): void {
  if (Platform.OS !== 'ios') return;
  try {
    recognizer.setAudioSessionActiveIOS(false, { notifyOthersOnDeactivation: true });
  } catch {
    // iOS refuses while a call holds the session, and then resumes other apps by itself.
  }
}

export function createSpeechRecognizer(): SpeechRecognizer {
  return { supportsAudioFiles: recognizer.supportsRecording(), startRecognition, releaseAudioSession };
}
