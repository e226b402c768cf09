import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { buildAbsence, buildClosedShift, getInstant, YESTERDAY } from '../support/test-attendance';
import { buildShift, MEMBERSHIP, NOW, TODAY } from '../support/test-entities';
import { openTab } from './support/navigation-steps';
import { renderApp } from './support/render-app';
import { renderWorkerApp } from './support/render-worker-app';
import { pickTime } from './support/system-steps';
import { advanceTime, pressButton, pressControl } from './support/user-steps';

describe('open shift', () => {
  const records = { shift: [buildShift()] };

  test('derives the timer from inAt', async () => {
    await renderWorkerApp({ records });

    await advanceTime(60_000);

    expect(screen.getByRole('timer', { name: '3 h 1 min' })).toBeOnTheScreen();
  });

  test('confirms a check-out with its time', async () => {
    await renderWorkerApp({ records });

    await pressButton('Check out');

    expect(screen.getByText('Checked out at 10:00')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Check in' })).toBeOnTheScreen();
  });

  test("shows the day's hours on Home after the check-out", async () => {
    await renderWorkerApp({ records: { shift: [buildShift()] } });

    await pressButton('Check out');

    expect(screen.getByText('Left at 10:00 · worked 3 h')).toBeOnTheScreen();
  });

  test("shows the day's hours on Home although a duplicate started later", async () => {
    const duplicate = buildClosedShift(TODAY, { inAt: getInstant('07:05'), flags: ['overlap'], workedMin: 0 });

    await renderWorkerApp({ records: { shift: [buildClosedShift(TODAY), duplicate] } });

    expect(screen.getByText('Left at 16:30 · worked 9 h')).toBeOnTheScreen();
  });

  test("does not show yesterday's hours on Home", async () => {
    await renderWorkerApp({ records: { shift: [buildClosedShift(YESTERDAY)] } });

    expect(screen.queryByText(/^Left at/)).toBeNull();
  });

  test('checks out although location is denied', async () => {
    const { api } = await renderWorkerApp({ records, settings: { locationPermission: 'denied' } });

    await pressButton('Check out');

    expect(api.listInputs('checkOut')).toMatchObject([{ fix: null }]);
  });

  test('removes the check-out toast when a sheet opens', async () => {
    await renderWorkerApp({ records, settings: { locationPermission: 'denied' } });
    await pressButton('Check out');

    await pressButton('Check in');

    expect(screen.queryByText('Checked out at 10:00')).toBeNull();
  });

  test('checks out a worker who was removed from the project', async () => {
    await renderWorkerApp({ records: { ...records, project: [] } });

    await pressButton('Check out');

    expect(screen.getByText('Checked out at 10:00')).toBeOnTheScreen();
  });
});

describe('shift reminder', () => {
  const records = { shift: [buildShift()] };

  test('is due two hours after the standard day', async () => {
    const { platform } = await renderWorkerApp({ records });

    expect(platform.notifications.scheduledNotifications).toMatchObject([{ deliverAt: getInstant('17:30') }]);
  });

  test('is cancelled by the check-out', async () => {
    const { platform } = await renderWorkerApp({ records });

    await pressButton('Check out');

    expect(platform.notifications.scheduledNotifications).toEqual([]);
  });

  test('is cancelled by signing out', async () => {
    const { platform } = await renderWorkerApp({ records });
    await openTab('Profile');
    await pressButton('Sign out');

    await pressButton('Sign out');

    expect(platform.notifications.scheduledNotifications).toEqual([]);
  });

  test('is skipped without the permission, which does not block the check-in', async () => {
    const { platform } = await renderWorkerApp();
    platform.notifications.isAllowed = false;

    await pressButton('Check in');

    expect(screen.getByRole('timer')).toBeOnTheScreen();
    expect(platform.notifications.scheduledNotifications).toEqual([]);
  });
});

describe('forgotten check-out', () => {
  const records = { shift: [buildShift({ inAt: getInstant('07:00', YESTERDAY) })] };

  test('proposes no time', async () => {
    await renderWorkerApp({ records });

    expect(screen.getByRole('button', { name: 'Send for confirmation' })).toBeDisabled();
  });

  test('sends the stated time and keeps the shift out of the totals', async () => {
    const { api } = await renderWorkerApp({ records });
    await pressButton(/^Check-out ·/);
    await pickTime(getInstant('16:30'));

    await pressButton('Send for confirmation');
    await openTab('Attendance');

    expect(api.listInputs('checkOut')).toMatchObject([{ outAt: getInstant('16:30', YESTERDAY) }]);
    expect(screen.getByText('1 unresolved shift is not in the total')).toBeOnTheScreen();
  });

  test("stores a manager's own answer as a correction, which needs no confirmation", async () => {
    const { api } = await renderApp({ role: 'manager', records });
    await pressButton(/^Check-out ·/);
    await pickTime(getInstant('16:30'));

    await pressButton('Save check-out');

    expect(api.listInputs('correctShift')).toMatchObject([
      { outAt: getInstant('16:30', YESTERDAY), reason: 'Forgot to check out' },
    ]);
  });

  test('allows a new check-in at once', async () => {
    await renderWorkerApp({ records });
    await pressButton('Not now');

    await pressButton('Check in');

    expect(screen.getByRole('timer', { name: '0 min' })).toBeOnTheScreen();
  });
});

describe('month', () => {
  const correction = { kind: 'added', byUid: MEMBERSHIP.uid, at: NOW, reason: 'No phone' } as const;
  const records = {
    shift: [buildClosedShift('2027-01-05'), buildClosedShift(YESTERDAY, { corrections: [correction] })],
    absence: [buildAbsence({ from: '2026-12-31', to: '2027-01-04' })],
  };

  async function openMonth(width = 390): Promise<void> {
    Dimensions.set({ window: { width, height: 844, scale: 3, fontScale: 1 } });
    await renderWorkerApp({ records });
    await openTab('Attendance');
  }

  test('totals the shifts', async () => {
    await openMonth();

    expect(screen.getByLabelText('Worked: 18 h')).toBeOnTheScreen();
  });

  test('shows the corrections of the selected day', async () => {
    await openMonth();

    await pressControl('radio', /\b7 January, 9\sh/);

    expect(screen.getByText('Added: No phone')).toBeOnTheScreen();
  });

  test('marks an absence in the previous month', async () => {
    await openMonth();

    await pressButton('Previous month');

    expect(screen.getByRole('radio', { name: /31 December, Leave/ })).toBeOnTheScreen();
  });

  test('lists the days with entries on a narrow phone', async () => {
    await openMonth(360);

    expect(screen.getAllByRole('heading', { name: /\d January/ })).toHaveLength(3);
  });
});
