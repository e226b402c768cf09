import { expect, jest, test } from '@jest/globals';
import type { RecognitionSource } from '../../src/platform/speech-recognizer';
import { createTestServices, type TestServices } from './create-test-services';

jest.useFakeTimers();

const MICROPHONE: RecognitionSource = { kind: 'microphone', audioPath: '1.wav' };

/** Listens for two seconds, stops, and returns the last transcript with the end reason. */
async function runRecognition({ speechRecognizer }: TestServices, source = MICROPHONE) {
  const outcome = { transcript: '', reason: '' };
  const run = speechRecognizer.startRecognition({
    source,
    contextualStrings: [],
    onLevel: jest.fn(),
    onResult: ({ transcript }) => (outcome.transcript = transcript),
    onEnd: (reason) => (outcome.reason = reason),
  });
  await jest.advanceTimersByTimeAsync(2000);
  run.stop();
  await jest.runAllTimersAsync();
  return outcome;
}

test('ends a run at a pause and continues in the next run', async () => {
  const services = createTestServices({ settings: { sentence: 'liali sme betón … 3 kubíky' } });

  const outcomes = [await runRecognition(services), await runRecognition(services)];

  expect(outcomes).toEqual([
    { transcript: 'liali sme betón', reason: 'completed' },
    { transcript: '3 kubíky', reason: 'completed' },
  ]);
});

test('restarts the sentence in the dictation after a stop', async () => {
  const services = createTestServices({ settings: { sentence: 'liali sme betón' } });
  await runRecognition(services);

  expect(await runRecognition(services)).toEqual({ transcript: 'liali sme betón', reason: 'completed' });
});

test('ends with network in airplane mode', async () => {
  const services = createTestServices({ settings: { isAirplaneMode: true } });

  expect(await runRecognition(services)).toEqual({ transcript: '', reason: 'network' });
});

test('transcribes the words that the recorder captured', async () => {
  const services = createTestServices({ settings: { sentence: 'liali sme betón' } });
  const recording = await services.audioRecorder.startRecording({ audioPath: '1.wav', onLevel: jest.fn() });
  await jest.advanceTimersByTimeAsync(250);
  await recording.stop();

  const outcome = await runRecognition(services, { kind: 'file', audioPath: '1.wav', sampleRateHz: 16_000 });

  expect(outcome).toEqual({ transcript: 'liali sme', reason: 'completed' });
});
