import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { calculateBackoffMs } from '../../src/sync/backoff';
import { createRetryLoop } from '../../src/sync/retry-loop';
import { rejectOnAbort } from '../support/reject-on-abort';

beforeEach(() => {
  vi.useFakeTimers();
  vi.spyOn(Math, 'random').mockReturnValue(0);
});

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

function createTestLoop(pollIntervalMs?: number) {
  const runPass = vi.fn<(signal: AbortSignal) => Promise<void>>();
  const onError = vi.fn();
  return { runPass, onError, loop: createRetryLoop({ runPass, onError, pollIntervalMs }) };
}

test('merges the requests made during a pass into one later pass', async () => {
  const { loop, runPass } = createTestLoop();
  runPass.mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 100)));
  void loop.requestPass();
  await vi.advanceTimersByTimeAsync(50);

  await Promise.all([loop.requestPass(), loop.requestPass(), vi.advanceTimersByTimeAsync(50)]);

  expect(runPass).toHaveBeenCalledTimes(2);
});

test('starts no pass while another one runs', async () => {
  const { loop, runPass } = createTestLoop();
  runPass.mockImplementation(rejectOnAbort);
  void loop.requestPass();
  await vi.advanceTimersByTimeAsync(50);

  void loop.requestPass();
  await vi.advanceTimersByTimeAsync(50);

  expect(runPass).toHaveBeenCalledTimes(1);
});

test('retries a failing pass after 1, 2 and 4 s', async () => {
  const { loop, runPass } = createTestLoop();
  runPass.mockRejectedValue(new Error('pass failed'));

  await loop.requestPass();
  await vi.advanceTimersByTimeAsync(7000);

  expect(runPass).toHaveBeenCalledTimes(4);
});

test('stops retrying after a success', async () => {
  const { loop, runPass } = createTestLoop();
  runPass.mockRejectedValueOnce(new Error('pass failed'));

  await loop.requestPass();
  await vi.advanceTimersByTimeAsync(600_000);

  expect(runPass).toHaveBeenCalledTimes(2);
});

test('repeats a successful pass every pollIntervalMs', async () => {
  const { loop, runPass } = createTestLoop(60_000);

  await loop.requestPass();
  await vi.advanceTimersByTimeAsync(120_000);

  expect(runPass).toHaveBeenCalledTimes(3);
});

test('aborts the current pass on stop, without an error or a retry', async () => {
  const { loop, runPass, onError } = createTestLoop(60_000);
  runPass.mockImplementation(rejectOnAbort);
  void loop.requestPass();
  await vi.advanceTimersByTimeAsync(0);

  await loop.stop();

  expect(onError).not.toHaveBeenCalled();
  expect(vi.getTimerCount()).toBe(0);
});

test('limits the backoff to 60 s', () => {
  expect(calculateBackoffMs(2000)).toBe(60_000);
});

test('adds up to 25 % of jitter to the backoff', () => {
  vi.spyOn(Math, 'random').mockReturnValue(1);

  expect(calculateBackoffMs(1)).toBe(1250);
});
