import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { buildProject, PROJECT_ID } from '../support/test-entities';
import { buildMessages } from '../support/test-messages';
import { buildTask } from '../support/test-tasks';
import { CHAT_TARGET, renderAppWithAlerts } from './support/alert-steps';
import { openProject } from './support/navigation-steps';
import { goBack } from './support/system-steps';
import { runStep } from './support/user-steps';

const TASK = buildTask();
const TASK_TARGET = { kind: 'task', projectId: PROJECT_ID, taskId: TASK.id } as const;

describe('a tap on an alert', () => {
  test('opens the task when it precedes the first sync', async () => {
    const { notifications, updateSettings } = await renderAppWithAlerts({
      records: { task: [TASK] },
      hasSynced: false,
      settings: { isAirplaneMode: true },
    });
    notifications.tapAlert(TASK_TARGET);

    await updateSettings({ isAirplaneMode: false });

    expect(screen.getByRole('heading', { name: 'Zakryť betón' })).toBeOnTheScreen();
  });

  test('switches the open project to its chat', async () => {
    const { notifications } = await renderAppWithAlerts({ records: { message: buildMessages(1) } });
    await openProject();

    await runStep(() => notifications.tapAlert(CHAT_TARGET));

    expect(screen.getByRole('tab', { name: 'Chat' })).toBeSelected();
  });

  test('does not open the same project twice', async () => {
    const { notifications } = await renderAppWithAlerts();
    await openProject();
    await runStep(() => notifications.tapAlert(CHAT_TARGET));

    await goBack();

    expect(screen.getByRole('heading', { name: 'Projects' })).toBeOnTheScreen();
  });

  test('offers a retry while its project cannot be synced', async () => {
    const { notifications } = await renderAppWithAlerts({
      records: { project: [] },
      settings: { isAirplaneMode: true },
    });

    await runStep(() => notifications.tapAlert(CHAT_TARGET));

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  test('opens the chat once its project has synced', async () => {
    const { api, notifications, updateSettings } = await renderAppWithAlerts({
      records: { project: [] },
      settings: { isAirplaneMode: true },
    });
    api.replaceRecords({ project: [buildProject()], message: buildMessages(1) });
    await runStep(() => notifications.tapAlert(CHAT_TARGET));

    await updateSettings({ isAirplaneMode: false });

    expect(screen.getByText('Správa 1')).toBeOnTheScreen();
  });

  test('says that its task was deleted', async () => {
    const { notifications } = await renderAppWithAlerts();

    await runStep(() => notifications.tapAlert(TASK_TARGET));

    expect(screen.getByText('This task no longer exists')).toBeOnTheScreen();
  });
});
