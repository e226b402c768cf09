import { randomUUID } from 'node:crypto';
import { describe, expect, test } from '@jest/globals';
import { ApiError } from '@logbook/domain';
import { screen } from '@testing-library/react-native';
import { SESSION_KEY } from '../../src/features/auth/session-manager';
import { queueCheckIn } from '../support/queue-check-in';
import { buildDraft } from '../support/test-drafts';
import { SESSION } from '../support/test-entities';
import { openTab } from './support/navigation-steps';
import { renderApp, type RenderOptions } from './support/render-app';
import { fillField, pressButton, pressControl } from './support/user-steps';

async function openProfileItem(name: string | RegExp, options?: RenderOptions) {
  const app = await renderApp(options);
  await openTab('Profile');
  await pressButton(name);
  return app;
}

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
    await openProfileItem('Data sources and licences');

    expect(screen.getByText(/OpenStreetMap contributors/)).toBeOnTheScreen();
  });
});

describe('permissions', () => {
  test('are requested from their screen', async () => {
    await openProfileItem('Permissions', { settings: { cameraPermission: 'undetermined' } });

    await pressButton('Allow the camera');

    expect(screen.getAllByText('Allowed')).toHaveLength(3);
  });

  test('are checked again on return from the system settings', async () => {
    const { updateSettings } = await openProfileItem('Permissions, No microphone', {
      settings: { microphonePermission: 'denied' },
    });

    await updateSettings({ isInForeground: false });
    await updateSettings({ microphonePermission: 'granted', isInForeground: true });

    expect(screen.getAllByText('Allowed')).toHaveLength(3);
  });

  test("omit a worker's microphone", async () => {
    await openProfileItem('Permissions', { role: 'worker', settings: { microphonePermission: 'denied' } });

    expect(screen.queryByText('Microphone')).toBeNull();
  });
});

test.each<{ options: RenderOptions; expected: RegExp }>([
  { options: { responses: { changePassword: {} } }, expected: /^Your password is changed/ },
  {
    options: { responses: { changePassword: new ApiError('invalid_credentials', 'wrong password') } },
    expected: /^The password is wrong/,
  },
  { options: { settings: { isAirplaneMode: true } }, expected: /^This needs a connection/ },
])('a password change ends in $expected', async ({ options, expected }) => {
  await openProfileItem('Change password', options);
  await fillField('Current password', 'old-password');
  await fillField('New password', 'new-password');

  await pressButton('Save new password');

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test.each(['reports/Dochadzka_2026-12-01_2026-12-31.xlsx', 'shared-photos/2027-01-08_0a1b2c3d.jpg'])(
  'signing out deletes the shared file %s',
  async (filePath) => {
    const { platform } = await openProfileItem('Sign out');
    await platform.files.writeFile(filePath, new Uint8Array([1]));

    await pressButton('Sign out');

    expect(await platform.files.hasFile(filePath)).toBe(false);
  },
);

describe('account deletion', () => {
  test('says first that the name stays', async () => {
    await openProfileItem('Delete account');

    expect(screen.getByText('Your name stays')).toBeOnTheScreen();
  });

  test('warns about unsent work', async () => {
    await openProfileItem('Delete account', { queueActions: queueCheckIn, drafts: [buildDraft()] });

    expect(screen.getByText('You will lose 2 unsent items.')).toBeOnTheScreen();
  });

  test('sends the last owner to hand over or close the company', async () => {
    await openProfileItem('Delete account', { role: 'owner' });

    expect(screen.getByText(/^You are its only owner/)).toBeOnTheScreen();
  });

  test('signs out an account without a company', async () => {
    await renderApp({ session: { ...SESSION, membership: null }, responses: { deleteAccount: {} } });
    await pressButton('Delete account');
    await fillField('Confirm with your password', 'old-password');

    await pressButton('Delete permanently');

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});

describe('a deactivated member', () => {
  const deactivatedResponses = { listScopes: new ApiError('no_membership', 'member is deactivated') };
  const newMembership = { companyId: randomUUID(), uid: randomUUID() };
  const staleResponses = {
    listScopes: new ApiError('stale_membership', 'another membership is active'),
    getIdentity: { account: SESSION.account, membership: newMembership },
  };

  test("still reads a draft's text without a signal", async () => {
    const { updateSettings } = await renderApp({ drafts: [buildDraft()], responses: deactivatedResponses });

    await updateSettings({ isAirplaneMode: true });

    expect(screen.getByText('Prebehla betonáž.')).toBeOnTheScreen();
  });

  test('can create another company', async () => {
    const { api } = await renderApp({ responses: deactivatedResponses });
    await pressButton('Start in another company');
    await fillField('Company name', 'Hudák stav');

    await pressButton('Create a company');

    expect(api.listInputs('createCompany')).toMatchObject([{ name: 'Hudák stav' }]);
  });

  test('switches to the company that they joined on another phone', async () => {
    const { platform } = await renderApp({ responses: staleResponses });

    expect(await platform.keystore.getItem(SESSION_KEY)).toContain(newMembership.uid);
  });

  test('has errors reported with their new uid after that switch', async () => {
    const { platform } = await renderApp({ responses: staleResponses });

    platform.errorReporter.reportError('render', new Error('render failed'));

    expect(platform.errorReporter.reports.at(-1)?.uid).toBe(newMembership.uid);
  });

  test('sees their remaining work before that switch', async () => {
    await renderApp({ drafts: [buildDraft()], responses: staleResponses });

    expect(screen.getByText('Prebehla betonáž.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open the new company' })).toBeOnTheScreen();
  });
});
