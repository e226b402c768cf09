import { jest } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';

const SETTLE_STEP_COUNT = 16;
const SETTLE_STEP_MS = 25;

export async function advanceTimers(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Runs 400 ms of fake time, enough for local queries, answered requests, a GPS fix and a sheet's animation. React
 * commits only when an `act` scope ends, so each query that depends on an earlier render needs its own step.
 */
export async function settleApp(): Promise<void> {
  for (let stepIndex = 0; stepIndex < SETTLE_STEP_COUNT; stepIndex += 1) await advanceTimers(SETTLE_STEP_MS);
}

export async function advanceTime(durationMs: number): Promise<void> {
  await advanceTimers(durationMs);
  await settleApp();
}

/** Runs a change from outside React, such as a gesture or a system event, and lets the app settle. */
export async function runStep(step: () => void): Promise<void> {
  await act(step);
  await settleApp();
}

/** Fires the event and lets the app settle. */
export async function sendEvent(...parameters: Parameters<typeof fireEvent>): Promise<void> {
  await fireEvent(...parameters);
  await settleApp();
}

/** Of several controls with that name it presses the last one, which is the one in an open sheet. */
export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  const control = screen.getAllByRole(role, { name }).reduce((_, laterControl) => laterControl);
  await sendEvent(control, 'press');
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export function fillField(label: string, text: string): Promise<void> {
  return sendEvent(screen.getByLabelText(label), 'changeText', text);
}
