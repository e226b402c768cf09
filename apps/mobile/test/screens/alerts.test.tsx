import { describe, expect, test } from '@jest/globals';
import { ApiError } from '@logbook/domain';
import { screen } from '@testing-library/react-native';
import { buildProject, PROJECT_ID } from '../support/test-entities';
import { buildMessages, SENDER } from '../support/test-messages';
import { buildTask } from '../support/test-tasks';
import { openProject, openTab } from './support/navigation-steps';
import { renderApp, type RenderOptions } from './support/render-app';
import { goBack } from './support/system-steps';
import { advanceTime, pressButton, pressControl, runStep } from './support/user-steps';

const CHAT_TARGET = { kind: 'chat', projectId: PROJECT_ID } as const;
const TASK = buildTask();
const TASK_TARGET = { kind: 'task', projectId: PROJECT_ID, taskId: TASK.id } as const;

async function renderWorkerApp(options: RenderOptions = {}) {
  const app = await renderApp({
    role: 'worker',
    responses: { registerPushToken: {}, deletePushToken: {} },
    ...options,
    records: { member: [SENDER], ...options.records },
  });
  return { ...app, notifications: app.platform.notifications };
}

describe('the push token', () => {
  test("is registered with the app's language", async () => {
    const { api, notifications } = await renderWorkerApp();

    expect(api.listInputs('registerPushToken')).toEqual([{ ...notifications.pushToken, language: 'en' }]);
  });

  test('is registered again after a language change', async () => {
    const { api } = await renderWorkerApp();
    await openTab('Profile');

    await pressButton(/^Language/);
    await pressControl('radio', 'Slovenčina');

    expect(api.listInputs('registerPushToken').at(-1)).toMatchObject({ language: 'sk' });
  });

  test('is registered again when the system replaces it', async () => {
    const { api, notifications } = await renderWorkerApp();

    await runStep(() => notifications.issuePushToken('replaced'));

    expect(api.listInputs('registerPushToken').at(-1)).toMatchObject({ token: 'replaced' });
  });

  test('is sent again after a server error', async () => {
    const { api } = await renderWorkerApp({
      responses: { registerPushToken: new ApiError('internal_error', 'failed') },
    });
    api.responses.registerPushToken = {};

    await advanceTime(10_000);

    expect(api.listInputs('registerPushToken')).toHaveLength(2);
  });

  test('is unregistered by an offline sign-out', async () => {
    const { notifications, updateSettings } = await renderWorkerApp();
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
    const { notifications } = await renderWorkerApp({ settings });

    expect(await notifications.hasPermission()).toBe(false);
  });

  test('is requested when the tasks first open', async () => {
    const { notifications } = await renderWorkerApp({ settings });

    await openProject();

    expect(await notifications.hasPermission()).toBe(true);
  });

  test('is explained when the switch is turned on after a denial', async () => {
    await renderWorkerApp({ settings: { notificationPermission: 'denied' } });
    await openTab('Profile');

    await pressControl('switch', 'Alerts');

    expect(screen.getByText('Notifications are off on this phone')).toBeOnTheScreen();
  });
});

describe('muting', () => {
  test('deletes the token on reconnection when the switch was turned off offline', async () => {
    const { api, updateSettings } = await renderWorkerApp({ settings: { isAirplaneMode: true } });
    await openTab('Profile');
    await pressControl('switch', 'Alerts');

    await updateSettings({ isAirplaneMode: false });

    expect(api.listInputs('deletePushToken')).toHaveLength(1);
  });

  test.each([
    { tab: 'Chat', alertCount: 0 },
    { tab: 'Photos', alertCount: 1 },
  ])('shows $alertCount chat alerts while the $tab tab is open', async ({ tab, alertCount }) => {
    const { notifications } = await renderWorkerApp();
    await openProject();
    await openTab('Chat');
    await openTab(tab);

    notifications.receiveAlert({ title: 'Lipová', body: 'Správa', target: CHAT_TARGET });

    expect(notifications.presentedAlerts.getState().alerts).toHaveLength(alertCount);
  });
});

describe('a tap on an alert', () => {
  test('opens the task when it precedes the first sync', async () => {
    const { notifications, updateSettings } = await renderWorkerApp({
      records: { task: [TASK] },
      hasSynced: false,
      settings: { isAirplaneMode: true },
    });
    notifications.tapAlert(TASK_TARGET);

    await updateSettings({ isAirplaneMode: false });

    expect(screen.getByRole('heading', { name: 'Zakryť betón' })).toBeOnTheScreen();
  });

  test('switches the open project to its chat', async () => {
    const { notifications } = await renderWorkerApp({ records: { message: buildMessages(1) } });
    await openProject();

    await runStep(() => notifications.tapAlert(CHAT_TARGET));

    expect(screen.getByRole('tab', { name: 'Chat' })).toBeSelected();
  });

  test('does not open the same project twice', async () => {
    const { notifications } = await renderWorkerApp();
    await openProject();
    await runStep(() => notifications.tapAlert(CHAT_TARGET));

    await goBack();

    expect(screen.getByRole('heading', { name: 'Projects' })).toBeOnTheScreen();
  });

  test('offers a retry while its project cannot be synced', async () => {
    const { notifications } = await renderWorkerApp({ records: { project: [] }, settings: { isAirplaneMode: true } });

    await runStep(() => notifications.tapAlert(CHAT_TARGET));

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  test('opens the chat once its project has synced', async () => {
    const { api, notifications, updateSettings } = await renderWorkerApp({
      records: { project: [] },
      settings: { isAirplaneMode: true },
    });
    api.replaceRecords({ project: [buildProject()], message: buildMessages(1) });
    await runStep(() => notifications.tapAlert(CHAT_TARGET));

    await updateSettings({ isAirplaneMode: false });

    expect(screen.getByText('Správa 1')).toBeOnTheScreen();
  });

  test('says that its task was deleted', async () => {
    const { notifications } = await renderWorkerApp();

    await runStep(() => notifications.tapAlert(TASK_TARGET));

    expect(screen.getByText('This task no longer exists')).toBeOnTheScreen();
  });
});
