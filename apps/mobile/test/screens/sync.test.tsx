import { describe, expect, jest, test } from '@jest/globals';
import { ApiError, type ErrorCode, MINUTE_MS } from '@logbook/domain';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { queueCheckIn } from '../support/queue-check-in';
import { buildProject } from '../support/test-entities';
import { openTab } from './support/navigation-steps';
import { CLOSED_PROJECT } from './support/project-steps';
import { renderApp, type RenderOptions } from './support/render-app';
import { advanceTime, pressButton } from './support/user-steps';

async function openSyncScreen(): Promise<void> {
  await openTab('Profile');
  await pressButton(/^Sync,/);
}

describe('the banner', () => {
  test('says that the phone is offline', async () => {
    await renderApp({ settings: { isAirplaneMode: true } });

    expect(screen.getByText('No signal. Everything is saved on this phone.')).toBeOnTheScreen();
  });

  test('disappears on reconnection', async () => {
    const { updateSettings } = await renderApp({ settings: { isAirplaneMode: true } });

    await updateSettings({ isAirplaneMode: false });

    expect(screen.queryByText(/^No signal/)).toBeNull();
  });

  test('says that the server fails', async () => {
    await renderApp({ responses: { listScopes: new ApiError('internal_error', 'query failed') } });

    expect(screen.getByText(/^Sync is not working right now/)).toBeOnTheScreen();
  });
});

describe('the Sync screen', () => {
  test('says when everything is sent', async () => {
    await renderApp();

    await openSyncScreen();

    expect(screen.getByText('Everything has been sent')).toBeOnTheScreen();
    expect(screen.getByText('Last synced at 10:00')).toBeOnTheScreen();
  });

  test('offers "Sync now" for a pending item', async () => {
    await renderApp({ queueActions: queueCheckIn });

    await openSyncScreen();

    expect(screen.getByRole('button', { name: 'Sync now' })).toBeOnTheScreen();
  });

  test('lists a pending item, which cannot be discarded', async () => {
    await renderApp({ queueActions: queueCheckIn });

    await openSyncScreen();

    expect(screen.getByText('Waiting to send')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Discard' })).toBeNull();
  });
});

async function openRejectedItem(errorCode: ErrorCode = 'forbidden', options: RenderOptions = {}) {
  const responses = { checkIn: new ApiError(errorCode, 'injected') };
  const app = await renderApp({ queueActions: queueCheckIn, responses, ...options });
  await pressButton('1 item was not sent');
  return app;
}

describe('a rejected item', () => {
  test('shows its content, and a 403 as "You don\'t have access"', async () => {
    await openRejectedItem();

    expect(screen.getByText('No location was found')).toBeOnTheScreen();
    expect(screen.getByText("You don't have access")).toBeOnTheScreen();
  });

  test('is named in the question before it is discarded', async () => {
    await openRejectedItem();

    await pressButton('Discard');

    expect(screen.getByText(/^Check-in, today 10:00\. It will not be sent/)).toBeOnTheScreen();
  });

  test('hides "Sync now" when no other item is waiting', async () => {
    await openRejectedItem();

    expect(screen.queryByRole('button', { name: 'Sync now' })).toBeNull();
  });

  test('does not hide "Sync now" while the phone is offline', async () => {
    const { updateSettings } = await openRejectedItem();

    await updateSettings({ isAirplaneMode: true });

    expect(screen.getByRole('button', { name: 'Sync now' })).toBeOnTheScreen();
  });

  test('is sent again on a retry', async () => {
    const { api } = await openRejectedItem();

    await pressButton('Try again');

    expect(api.listInputs('checkIn')).toHaveLength(2);
  });

  test.each([
    { choice: 'Discard item', expected: 'Everything has been sent' },
    { choice: 'Keep', expected: '1 item was not sent' },
  ])('asks before it is discarded, and "$choice" leads to "$expected"', async ({ choice, expected }) => {
    await openRejectedItem();
    await pressButton('Discard');

    await pressButton(choice);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

describe('an item rejected by a closed project', () => {
  const records = { project: [CLOSED_PROJECT] };

  test('offers no retry while the project is closed', async () => {
    await openRejectedItem('project_closed', { records });

    expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
  });

  test('lets a manager reopen the project', async () => {
    const { api } = await openRejectedItem('project_closed', { records });

    await pressButton('Reopen project');

    expect(api.listInputs('reopenProject')).toMatchObject([{ id: CLOSED_PROJECT.id }]);
  });

  test('offers no retry until the server has the reopening', async () => {
    await openRejectedItem('project_closed', { records });

    await pressButton('Reopen project');

    expect(screen.getByText('Waiting to reopen the project')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
  });

  test('says that a retry must follow the reopening', async () => {
    await openRejectedItem('project_closed', { records });

    await pressButton('Reopen project');

    expect(screen.getByText(/^Once it has reopened/)).toBeOnTheScreen();
  });

  test('names what its button discards during the reopening', async () => {
    await openRejectedItem('project_closed', { records });

    await pressButton('Reopen project');

    expect(screen.getByRole('button', { name: 'Discard item' })).toBeOnTheScreen();
  });

  test('announces the pending reopening to a screen reader', async () => {
    await openRejectedItem('project_closed', { records });
    const announceText = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

    await pressButton('Reopen project');

    expect(announceText).toHaveBeenLastCalledWith('Waiting to reopen the project');
  });

  test('suggests a retry for a project that is active again', async () => {
    await openRejectedItem('project_closed');

    expect(screen.getByText('Try sending it again.')).toBeOnTheScreen();
  });

  test('names the project in both the item and the queued reopening', async () => {
    await openRejectedItem('project_closed', { records });

    await pressButton('Reopen project');

    expect(screen.getAllByText(CLOSED_PROJECT.name)).toHaveLength(2);
  });

  test('keeps waiting for a reopening that the server fails to process', async () => {
    const { api } = await openRejectedItem('project_closed', { records });
    api.responses.reopenProject = new ApiError('internal_error', 'injected');
    await pressButton('Reopen project');

    await advanceTime(5 * MINUTE_MS);

    expect(screen.getByText('Waiting to reopen the project')).toBeOnTheScreen();
  });

  test('can be retried once the project is active again', async () => {
    const { api, syncRecords } = await openRejectedItem('project_closed', { records });
    await syncRecords({ project: [buildProject()] });

    await pressButton('Try again');

    expect(api.listInputs('checkIn')).toHaveLength(2);
  });

  test('tells a worker to ask a manager to reopen the project', async () => {
    await openRejectedItem('project_closed', { records, role: 'worker' });

    expect(screen.getByText('Ask a manager to reopen it, then try again.')).toBeOnTheScreen();
  });

  test('does not let a worker reopen the project', async () => {
    await openRejectedItem('project_closed', { records, role: 'worker' });

    expect(screen.queryByRole('button', { name: 'Reopen project' })).toBeNull();
  });
});
