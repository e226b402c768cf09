import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { getInstant } from '../support/test-attendance';
import { buildShift } from '../support/test-entities';
import { openTab } from './support/navigation-steps';
import { renderWorkerApp } from './support/render-worker-app';
import { pressButton } from './support/user-steps';

describe('shift reminder', () => {
  const records = { shift: [buildShift()] };

  test('is due two hours after the standard day', async () => {
    const { platform } = await renderWorkerApp({ records });

    expect(platform.notifications.scheduledNotifications).toMatchObject([{ deliverAt: getInstant('17:30') }]);
  });

  test('is cancelled by the check-out', async () => {
    const { platform } = await renderWorkerApp({ records });

    await pressButton('Check out');

    expect(platform.notifications.scheduledNotifications).toEqual([]);
  });

  test('is cancelled by signing out', async () => {
    const { platform } = await renderWorkerApp({ records });
    await openTab('Profile');
    await pressButton('Sign out');

    await pressButton('Sign out');

    expect(platform.notifications.scheduledNotifications).toEqual([]);
  });

  test('is skipped without the permission, which does not block the check-in', async () => {
    const { platform } = await renderWorkerApp();
    platform.notifications.isAllowed = false;

    await pressButton('Check in');

    expect(screen.getByRole('timer')).toBeOnTheScreen();
    expect(platform.notifications.scheduledNotifications).toEqual([]);
  });
});
