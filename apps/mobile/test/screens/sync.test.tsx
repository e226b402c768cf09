import { describe, expect, test } from '@jest/globals';
import { ApiError, type ErrorCode, type Role } from '@logbook/domain';
import { screen } from '@testing-library/react-native';
import { queueCheckIn } from '../support/queue-check-in';
import { openTab } from './support/navigation-steps';
import { renderApp } from './support/render-app';
import { pressButton } from './support/user-steps';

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

    expect(screen.getByText('Everything is sent')).toBeOnTheScreen();
    expect(screen.getByText('Last synced at 10:00')).toBeOnTheScreen();
  });

  test('lists a pending item, which cannot be discarded', async () => {
    await renderApp({ queueActions: queueCheckIn });

    await openSyncScreen();

    expect(screen.getByText('Waiting to send')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Discard' })).toBeNull();
  });
});

describe('a rejected item', () => {
  async function openRejectedItem(errorCode: ErrorCode = 'forbidden', role: Role = 'manager') {
    const responses = { checkIn: new ApiError(errorCode, 'injected') };
    const app = await renderApp({ role, queueActions: queueCheckIn, responses });
    await pressButton('1 item was not sent');
    return app;
  }

  test('shows its content, and a 403 as "You don\'t have access"', async () => {
    await openRejectedItem();

    expect(screen.getByText('Bytový dom Lipová, without location')).toBeOnTheScreen();
    expect(screen.getByText("You don't have access")).toBeOnTheScreen();
  });

  test.each([
    { errorCode: 'project_closed', expectedCount: 1 },
    { errorCode: 'forbidden', expectedCount: 0 },
  ] as const)('has $expectedCount hint to reopen the project for $errorCode', async ({ errorCode, expectedCount }) => {
    await openRejectedItem(errorCode);

    expect(screen.queryAllByText('Choose “Reopen project” in its menu, then try again.')).toHaveLength(expectedCount);
  });

  test('tells a worker to ask a manager to reopen the project', async () => {
    await openRejectedItem('project_closed', 'worker');

    expect(screen.getByText('Ask a manager to reopen it, then try again.')).toBeOnTheScreen();
  });

  test('is sent again on a retry', async () => {
    const { api } = await openRejectedItem();

    await pressButton('Try again');

    expect(api.listInputs('checkIn')).toHaveLength(2);
  });

  test.each([
    { choice: 'Discard item', expected: 'Everything is sent' },
    { choice: 'Keep', expected: '1 item was not sent' },
  ])('asks before it is discarded, and "$choice" leads to "$expected"', async ({ choice, expected }) => {
    await openRejectedItem();
    await pressButton('Discard');

    await pressButton(choice);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});
