import { describe, expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { buildShift } from '../support/test-entities';
import { openTab } from './support/navigation-steps';
import { renderWorkerApp } from './support/render-worker-app';
import { pressButton } from './support/user-steps';

const CHECK_IN = /^Check in/;
const CHECK_OUT = /^Check out/;

describe.each([
  { role: 'worker', tab: 'Home' },
  { role: 'worker', tab: 'Attendance' },
  { role: 'manager', tab: 'Home' },
] as const)("on a $role's $tab tab", ({ role, tab }) => {
  describe.each([
    { action: 'check-in', shift: [], firstButton: CHECK_IN, secondButton: CHECK_OUT },
    { action: 'check-out', shift: [buildShift()], firstButton: CHECK_OUT, secondButton: CHECK_IN },
  ])('a $action', ({ shift, firstButton, secondButton }) => {
    async function pressBothButtons(delayMs: number) {
      await renderWorkerApp({ role, records: { shift } });
      await openTab(tab);
      await pressButton(firstButton);
      await act(() => jest.advanceTimersByTimeAsync(delayMs));
      await pressButton(secondButton);
    }

    test('is not reversed by a double tap', async () => {
      await pressBothButtons(0);

      expect(screen.getByRole('button', { name: secondButton })).toBeOnTheScreen();
    });

    test('can be reversed after a second', async () => {
      await pressBothButtons(1000);

      expect(screen.getByRole('button', { name: firstButton })).toBeOnTheScreen();
    });
  });
});
