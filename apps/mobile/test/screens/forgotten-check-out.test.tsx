import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { getInstant, YESTERDAY } from '../support/test-attendance';
import { buildShift } from '../support/test-entities';
import { openTab } from './support/navigation-steps';
import { renderApp } from './support/render-app';
import { renderWorkerApp } from './support/render-worker-app';
import { pickTime } from './support/system-steps';
import { pressButton } from './support/user-steps';

async function setCheckOut(time: string): Promise<void> {
  await pressButton(/^Check-out ·/);
  await pickTime(getInstant(time));
}

describe('forgotten check-out', () => {
  const records = { shift: [buildShift({ inAt: getInstant('07:00', YESTERDAY) })] };

  test('proposes no time', async () => {
    await renderWorkerApp({ records });

    expect(screen.getByRole('button', { name: 'Send for confirmation' })).toBeDisabled();
  });

  test('sends the stated time', async () => {
    const { api } = await renderWorkerApp({ records });
    await setCheckOut('16:30');

    await pressButton('Send for confirmation');

    expect(api.listInputs('checkOut')).toMatchObject([{ outAt: getInstant('16:30', YESTERDAY) }]);
  });

  test('keeps the unconfirmed shift out of the totals', async () => {
    await renderWorkerApp({ records });
    await setCheckOut('16:30');
    await pressButton('Send for confirmation');

    await openTab('Attendance');

    expect(screen.getByText('1 unresolved shift is not in the total')).toBeOnTheScreen();
  });

  test("stores a manager's own answer as a correction, which needs no confirmation", async () => {
    const { api } = await renderApp({ role: 'manager', records });
    await setCheckOut('16:30');

    await pressButton('Save check-out');

    expect(api.listInputs('correctShift')).toMatchObject([
      { outAt: getInstant('16:30', YESTERDAY), reason: 'Forgot to check out' },
    ]);
  });

  test('allows a new check-in at once', async () => {
    await renderWorkerApp({ records });
    await pressButton('Not now');

    await pressButton('Check in');

    expect(screen.getByRole('timer', { name: '0 min' })).toBeOnTheScreen();
  });
});
