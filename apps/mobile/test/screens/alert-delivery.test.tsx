import { describe, expect, test } from '@jest/globals';
import { ApiError } from '@logbook/domain';
import { screen } from '@testing-library/react-native';
import { CHAT_TARGET, renderAppWithAlerts } from './support/alert-steps';
import { openProject, openTab } from './support/navigation-steps';
import { advanceTime, pressButton, pressControl, runStep } from './support/user-steps';

describe('the push token', () => {
  test("is registered with the app's language", async () => {
    const { api, notifications } = await renderAppWithAlerts();

    expect(api.listInputs('registerPushToken')).toEqual([{ ...notifications.pushToken, language: 'en' }]);
  });

  test('is registered again after a language change', async () => {
    const { api } = await renderAppWithAlerts();
    await openTab('Profile');

    await pressButton(/^Language/);
    await pressControl('radio', 'Slovenčina');

    expect(api.listInputs('registerPushToken').at(-1)).toMatchObject({ language: 'sk' });
  });

  test('is registered again when the system replaces it', async () => {
    const { api, notifications } = await renderAppWithAlerts();

    await runStep(() => notifications.issuePushToken('replaced'));

    expect(api.listInputs('registerPushToken').at(-1)).toMatchObject({ token: 'replaced' });
  });

  test('is sent again after a server error', async () => {
    const { api } = await renderAppWithAlerts({
      responses: { registerPushToken: new ApiError('internal_error', 'failed') },
    });
    api.responses.registerPushToken = {};

    await advanceTime(10_000);

    expect(api.listInputs('registerPushToken')).toHaveLength(2);
  });

  test('is unregistered by an offline sign-out', async () => {
    const { notifications, updateSettings } = await renderAppWithAlerts();
    await updateSettings({ isAirplaneMode: true });
    await openTab('Profile');

    await pressButton('Sign out');
    await pressButton('Sign out');

    expect(notifications.pushToken).toBeUndefined();
  });
});

describe('the permission', () => {
  const settings = { notificationPermission: 'undetermined' } as const;

  test('is not requested at start', async () => {
    const { notifications } = await renderAppWithAlerts({ settings });

    expect(await notifications.hasPermission()).toBe(false);
  });

  test('is requested when the tasks first open', async () => {
    const { notifications } = await renderAppWithAlerts({ settings });

    await openProject();

    expect(await notifications.hasPermission()).toBe(true);
  });

  test('is explained when the switch is turned on after a denial', async () => {
    await renderAppWithAlerts({ settings: { notificationPermission: 'denied' } });
    await openTab('Profile');

    await pressControl('switch', 'Alerts');

    expect(screen.getByText('Alerts are off on this phone')).toBeOnTheScreen();
  });
});

describe('muting', () => {
  test('deletes the token on reconnection when the switch was turned off offline', async () => {
    const { api, updateSettings } = await renderAppWithAlerts({ settings: { isAirplaneMode: true } });
    await openTab('Profile');
    await pressControl('switch', 'Alerts');

    await updateSettings({ isAirplaneMode: false });

    expect(api.listInputs('deletePushToken')).toHaveLength(1);
  });

  test.each([
    { tab: 'Chat', alertCount: 0 },
    { tab: 'Photos', alertCount: 1 },
  ])('shows $alertCount chat alerts while the $tab tab is open', async ({ tab, alertCount }) => {
    const { notifications } = await renderAppWithAlerts();
    await openProject();
    await openTab('Chat');
    await openTab(tab);

    notifications.receiveAlert({ title: 'Lipová', body: 'Správa', target: CHAT_TARGET });

    expect(notifications.presentedAlerts.getState().alerts).toHaveLength(alertCount);
  });
});
