import { describe, expect, test } from '@jest/globals';
import { ApiError } from '@logbook/domain';
import { screen } from '@testing-library/react-native';
import { openTab } from './support/navigation-steps';
import { openProfileItem } from './support/profile-steps';
import { renderApp, type RenderOptions } from './support/render-app';
import { fillField, pressButton, pressControl } from './support/user-steps';

describe('the profile', () => {
  test('shows a name that was changed offline', async () => {
    await openProfileItem('Edit name', { settings: { isAirplaneMode: true } });
    await fillField('Full name', 'Peter Hudák ml.');

    await pressButton('Save name');

    expect(screen.getByRole('heading', { name: 'Peter Hudák ml.' })).toBeOnTheScreen();
  });

  test('saves the language to the account', async () => {
    const { api } = await openProfileItem(/^Language/);

    await pressControl('radio', 'Slovenčina');

    expect(api.listInputs('updateProfile')).toEqual([{ language: 'sk' }]);
  });

  test('credits the map data', async () => {
    await openProfileItem('Credits and licences');

    expect(screen.getByText(/OpenStreetMap contributors/)).toBeOnTheScreen();
  });

  test('switches the language', async () => {
    await openProfileItem(/^Language/);

    await pressControl('radio', 'Slovenčina');

    expect(screen.getByRole('tab', { name: 'Domov' })).toBeOnTheScreen();
  });

  test('switches to the dark theme', async () => {
    await openProfileItem(/^Appearance/);

    await pressControl('radio', 'Dark');

    expect(screen.getByText('Peter Hudák')).toHaveStyle({ color: '#F6F4EE' });
  });

  test('applies the chosen theme to system dialogs', async () => {
    const { platform } = await openProfileItem(/^Appearance/);

    await pressControl('radio', 'Dark');

    expect(platform.appearance).toMatchObject({ colorSchemeOverride: 'dark' });
  });

  test('offers a worker no export', async () => {
    await renderApp({ role: 'worker' });

    await openTab('Profile');

    expect(screen.getByText('Worker')).toBeOnTheScreen();
    expect(screen.queryByText('Export report')).toBeNull();
  });
});

test.each<{ name: string; options: RenderOptions; expected: RegExp }>([
  { name: 'its success', options: { responses: { changePassword: {} } }, expected: /^Your password is changed/ },
  {
    name: 'a wrong current password',
    options: { responses: { changePassword: new ApiError('invalid_credentials', 'wrong password') } },
    expected: /^The password is wrong/,
  },
  {
    name: 'a missing connection',
    options: { settings: { isAirplaneMode: true } },
    expected: /^This needs a connection/,
  },
])('a password change reports $name', async ({ options, expected }) => {
  await openProfileItem('Change password', options);
  await fillField('Current password', 'old-password');
  await fillField('New password', 'new-password');

  await pressButton('Save new password');

  expect(screen.getByText(expected)).toBeOnTheScreen();
});
