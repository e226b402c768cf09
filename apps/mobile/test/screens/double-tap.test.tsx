import { expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { buildShift } from '../support/test-entities';
import { renderWorkerApp } from './support/render-worker-app';
import { pressButton } from './support/user-steps';

test.each([
  { delayMs: 0, expected: 'Check in' },
  { delayMs: 1000, expected: 'Check out' },
])(
  'a second tap $delayMs ms after a check-out has settled leaves the button "$expected"',
  async ({ delayMs, expected }) => {
    await renderWorkerApp({ records: { shift: [buildShift()] } });
    await pressButton('Check out');
    await act(() => jest.advanceTimersByTimeAsync(delayMs));

    await pressButton('Check in');

    expect(screen.getByRole('button', { name: expected })).toBeOnTheScreen();
  },
);
