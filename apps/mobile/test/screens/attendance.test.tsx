import { describe, expect, test } from '@jest/globals';
import { ApiError } from '@logbook/domain';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { buildShift } from '../support/test-entities';
import { renderApp } from './support/render-app';
import { advanceTime, pressButton } from './support/user-steps';

describe('check-in', () => {
  test('starts the timer of an on-site shift', async () => {
    await renderApp({ role: 'worker' });

    await pressButton('Check in');

    expect(screen.getByText('On site')).toBeOnTheScreen();
    expect(screen.getByRole('timer', { name: '0 min' })).toBeOnTheScreen();
  });

  test('explains an off-site check-in with its distance', async () => {
    await renderApp({ role: 'worker', settings: { position: 'far' } });

    await pressButton('Check in');

    expect(screen.getByText('You are checked in, but off site')).toBeOnTheScreen();
    expect(screen.getByLabelText('Distance: 2 km')).toBeOnTheScreen();
  });

  test('marks an offline check-in as waiting', async () => {
    await renderApp({ role: 'worker', settings: { isAirplaneMode: true } });

    await pressButton('Check in');

    expect(screen.getByText('Waiting to send')).toBeOnTheScreen();
  });

  test('rolls a rejected check-in back and says so', async () => {
    await renderApp({ role: 'worker', responses: { checkIn: new ApiError('project_closed', 'project is closed') } });

    await pressButton('Check in');

    expect(screen.getByRole('button', { name: '1 item was not sent' })).toBeOnTheScreen();
    expect(screen.queryByRole('timer')).toBeNull();
  });
});

describe('check-in without the location permission', () => {
  test('creates no shift and opens the settings', async () => {
    const { api, platform } = await renderApp({ role: 'worker', settings: { locationPermission: 'denied' } });

    await pressButton('Check in');
    await pressButton('Open settings');

    expect(api.listInputs('checkIn')).toEqual([]);
    expect(platform.permissions.openSettingsCount).toBe(1);
  });

  test("lists the steps in this platform's settings", async () => {
    await renderApp({ role: 'worker', settings: { locationPermission: 'denied' } });

    await pressButton('Check in');

    const expectedStep = Platform.select({ android: 'Tap Permissions › Location', default: 'Tap Location' });
    expect(screen.getByText(expectedStep)).toBeOnTheScreen();
  });

  test('asks for precise location when only an approximate one is allowed', async () => {
    await renderApp({ role: 'worker', settings: { locationPermission: 'approximate' } });

    await pressButton('Check in');

    expect(screen.getByText(/^Turn on .*precise location$/i)).toBeOnTheScreen();
  });
});

describe('check-in without a fix', () => {
  test('shows a busy button while it waits', async () => {
    await renderApp({ role: 'worker', settings: { position: 'no_fix' } });

    await pressButton('Check in');

    expect(screen.getByRole('button', { name: 'Finding location…' })).toBeBusy();
  });

  test('offers an unverified check-in after 20 s', async () => {
    await renderApp({ role: 'worker', settings: { position: 'no_fix' } });
    await pressButton('Check in');
    await advanceTime(20_000);

    await pressButton('Check in without location');

    expect(screen.getByText('Location unverified')).toBeOnTheScreen();
  });

  test('says at once that location is switched off', async () => {
    await renderApp({ role: 'worker', settings: { position: 'services_off' } });

    await pressButton('Check in');

    expect(screen.getByText('Location is switched off')).toBeOnTheScreen();
  });

  test('checks in on a retry that gets a fix', async () => {
    const { updateSettings } = await renderApp({ role: 'worker', settings: { position: 'services_off' } });
    await pressButton('Check in');
    await updateSettings({ position: 'on_site' });

    await pressButton('Try again');

    expect(screen.getByText('On site')).toBeOnTheScreen();
  });
});

describe('open shift', () => {
  const records = { shift: [buildShift()] };

  test('derives the timer from inAt', async () => {
    await renderApp({ role: 'worker', records });

    await advanceTime(60_000);

    expect(screen.getByRole('timer', { name: '3 h 1 min' })).toBeOnTheScreen();
  });

  test('confirms a check-out with its time', async () => {
    await renderApp({ role: 'worker', records });

    await pressButton('Check out');

    expect(screen.getByText('Checked out at 10:00')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Check in' })).toBeOnTheScreen();
  });

  test('checks out although location is denied', async () => {
    const { api } = await renderApp({ role: 'worker', records, settings: { locationPermission: 'denied' } });

    await pressButton('Check out');

    expect(api.listInputs('checkOut')).toMatchObject([{ fix: null }]);
  });

  test('checks out a worker who was removed from the project', async () => {
    await renderApp({ role: 'worker', records: { ...records, project: [] } });

    await pressButton('Check out');

    expect(screen.getByText('Checked out at 10:00')).toBeOnTheScreen();
  });
});
