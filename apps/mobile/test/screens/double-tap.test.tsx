import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { buildShift } from '../support/test-entities';
import { openTab } from './support/navigation-steps';
import { renderWorkerApp } from './support/render-worker-app';
import { advanceTimers, pressButton } from './support/user-steps';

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
    /** `extraDelayMs` adds to the 400 ms in which the first press settles. */
    async function pressBothButtons(extraDelayMs: number) {
      await renderWorkerApp({ role, records: { shift } });
      await openTab(tab);
      await pressButton(firstButton);
      await advanceTimers(extraDelayMs);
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
