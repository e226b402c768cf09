import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { queueCheckIn } from '../support/queue-check-in';
import { openTab } from './support/navigation-steps';
import { openProfileItem } from './support/profile-steps';
import { renderApp } from './support/render-app';
import { pressButton } from './support/user-steps';

describe('signing out', () => {
  test('warns about unsent items', async () => {
    await renderApp({ queueActions: queueCheckIn });
    await openTab('Profile');

    await pressButton('Sign out');

    expect(screen.getByText(/^1 item has not been sent/)).toBeOnTheScreen();
  });

  test('works offline', async () => {
    await openProfileItem('Sign out', { settings: { isAirplaneMode: true } });

    await pressButton('Sign out');

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  test.each([
    { name: 'report', filePath: 'reports/Dochadzka_2026-12-01_2026-12-31.xlsx' },
    { name: 'photo', filePath: 'shared-photos/2027-01-08_0a1b2c3d.jpg' },
  ])('deletes the file of a shared $name', async ({ filePath }) => {
    const { platform } = await openProfileItem('Sign out');
    await platform.files.writeFile(filePath, new Uint8Array([1]));

    await pressButton('Sign out');

    expect(await platform.files.hasFile(filePath)).toBe(false);
  });
});
