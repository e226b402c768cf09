import { describe, expect, jest, test } from '@jest/globals';
import { ApiError, HOUR_MS } from '@logbook/domain';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderApp } from './support/render-app';
import { renderWorkerApp } from './support/render-worker-app';
import { advanceTime, pressButton } from './support/user-steps';

describe('location notice', () => {
  test('precedes the permission prompt of the first check-in', async () => {
    const { platform } = await renderApp({ role: 'worker' });

    await pressButton('Check in');

    expect(screen.getByText('Who sees it')).toBeOnTheScreen();
    expect(platform.permissions.requestedNames).toEqual([]);
  });

  test('does not backdate a check-in when it is acknowledged an hour later', async () => {
    const { api } = await renderApp({ role: 'worker' });
    await pressButton('Check in');
    jest.setSystemTime(Date.parse('2027-01-08T10:00:00.000Z'));

    await pressButton('I understand');

    expect(api.listInputs('checkIn')).toMatchObject([{ inAt: expect.stringContaining('T10:00:') }]);
  });

  test('is shown only once', async () => {
    await renderApp({ role: 'worker' });
    await pressButton('Check in');
    await pressButton('I understand');
    await advanceTime(1000);
    await pressButton('Check out');
    await advanceTime(1000);

    await pressButton('Check in');

    expect(screen.getByRole('timer')).toBeOnTheScreen();
  });
});

describe('check-in', () => {
  test('starts the timer of an on-site shift with one tap from Home', async () => {
    await renderWorkerApp();

    await pressButton('Check in');

    expect(screen.getByText('On site')).toBeOnTheScreen();
    expect(screen.getByRole('timer', { name: '0 min' })).toBeOnTheScreen();
  });

  test('explains an off-site check-in with its distance', async () => {
    await renderWorkerApp({ settings: { position: 'far' } });

    await pressButton('Check in');

    expect(screen.getByText('You are checked in, but off site')).toBeOnTheScreen();
    expect(screen.getByLabelText('Distance: 2 km')).toBeOnTheScreen();
  });

  test('marks an offline check-in as waiting', async () => {
    await renderWorkerApp({ settings: { isAirplaneMode: true } });

    await pressButton('Check in');

    expect(screen.getByText('Waiting to send')).toBeOnTheScreen();
  });

  test('rolls a rejected check-in back and says so', async () => {
    await renderWorkerApp({ responses: { checkIn: new ApiError('project_closed', 'project is closed') } });

    await pressButton('Check in');

    expect(screen.getByRole('button', { name: '1 item was not sent' })).toBeOnTheScreen();
    expect(screen.queryByRole('timer')).toBeNull();
  });
});

describe('check-in without the location permission', () => {
  test('creates no shift', async () => {
    const { api } = await renderWorkerApp({ settings: { locationPermission: 'denied' } });

    await pressButton('Check in');
    await pressButton('Open settings');

    expect(api.listInputs('checkIn')).toEqual([]);
  });

  test('opens the system settings on request', async () => {
    const { platform } = await renderWorkerApp({ settings: { locationPermission: 'denied' } });
    await pressButton('Check in');

    await pressButton('Open settings');

    expect(platform.permissions.openSettingsCount).toBe(1);
  });

  test("lists the steps in this platform's settings", async () => {
    await renderWorkerApp({ settings: { locationPermission: 'denied' } });

    await pressButton('Check in');

    const expectedStep = Platform.select({ android: 'Tap Permissions › Location', default: 'Tap Location' });
    expect(screen.getByText(expectedStep)).toBeOnTheScreen();
  });

  test('asks for precise location when only an approximate one is allowed', async () => {
    await renderWorkerApp({ settings: { locationPermission: 'approximate' } });

    await pressButton('Check in');

    expect(screen.getByText(/^Turn on .*precise location$/i)).toBeOnTheScreen();
  });
});

describe('check-in without a fix', () => {
  test('shows a busy button while it waits', async () => {
    await renderWorkerApp({ settings: { position: 'no_fix' } });

    await pressButton('Check in');

    expect(screen.getByRole('button', { name: 'Finding location…' })).toBeBusy();
  });

  test('shortens the locating label at font scale 1.15', async () => {
    await renderWorkerApp({ settings: { position: 'no_fix' }, window: { fontScale: 1.15 } });

    await pressButton('Check in');

    expect(screen.getByText('Locating…')).toBeOnTheScreen();
  });

  test('offers an unverified check-in after 20 s', async () => {
    await renderWorkerApp({ settings: { position: 'no_fix' } });
    await pressButton('Check in');
    await advanceTime(20_000);

    await pressButton('Check in without location');

    expect(screen.getByText('Location unverified')).toBeOnTheScreen();
  });

  test('says at once that location is switched off', async () => {
    await renderWorkerApp({ settings: { position: 'services_off' } });

    await pressButton('Check in');

    expect(screen.getByText('Location is off')).toBeOnTheScreen();
  });

  test('saves nothing while the worker switches location on in the system settings', async () => {
    const { updateSettings } = await renderWorkerApp({ settings: { position: 'services_off' } });
    await pressButton('Check in');

    await updateSettings({ isInForeground: false });

    expect(screen.queryByRole('timer')).toBeNull();
  });

  test('does not backdate an unverified check-in after a long prompt', async () => {
    const { api, updateSettings } = await renderWorkerApp({ settings: { position: 'services_off' } });
    await pressButton('Check in');
    await updateSettings({ clockOffsetMs: HOUR_MS });

    await pressButton('Check in without location');

    expect(api.listInputs('checkIn')).toMatchObject([{ inAt: expect.stringMatching(/^2027-01-08T10:00/) }]);
  });

  test('checks in on a retry that gets a fix', async () => {
    const { updateSettings } = await renderWorkerApp({ settings: { position: 'services_off' } });
    await pressButton('Check in');
    await updateSettings({ position: 'on_site' });

    await pressButton('Try again');

    expect(screen.getByText('On site')).toBeOnTheScreen();
  });
});

describe('locking the phone during a check-in', () => {
  test.each([
    { name: 'before the first fix', elapsedMs: 1000 },
    { name: 'while the no-fix sheet is open', elapsedMs: 20_000 },
  ])('saves it unverified $name', async ({ elapsedMs }) => {
    const { updateSettings } = await renderWorkerApp({ settings: { position: 'no_fix' } });
    await pressButton('Check in');
    await advanceTime(elapsedMs);

    await updateSettings({ isInForeground: false });

    expect(screen.getByText('Location unverified')).toBeOnTheScreen();
  });
});
