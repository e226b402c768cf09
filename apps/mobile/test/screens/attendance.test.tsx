import { randomUUID } from 'node:crypto';
import { describe, expect, test } from '@jest/globals';
import { ApiError } from '@logbook/domain';
import { screen } from '@testing-library/react-native';
import { Dimensions, Platform } from 'react-native';
import { acknowledgeLocationNotice } from '../../src/features/attendance/shift-actions';
import { buildAbsence, buildClosedShift, getInstant, YESTERDAY } from '../support/test-attendance';
import { buildProject, buildShift, MEMBERSHIP, NOW, PROJECT_ID, TODAY } from '../support/test-entities';
import { openTab } from './support/navigation-steps';
import { renderApp, type RenderOptions } from './support/render-app';
import { pickTime } from './support/system-steps';
import { advanceTime, pressButton, pressControl } from './support/user-steps';

/** Sorts before the default project and lies far from the fake position. */
const distantProject = buildProject({ id: randomUUID(), name: 'Apartmány Donovaly', lat: 48.88, lng: 19.22 });

/** Renders the app of a worker who has already read the location notice. */
function renderWorkerApp(options: RenderOptions = {}) {
  return renderApp({ role: 'worker', queueActions: acknowledgeLocationNotice, ...options });
}

describe('location notice', () => {
  test('precedes the permission prompt of the first check-in', async () => {
    const { platform } = await renderApp({ role: 'worker' });

    await pressButton('Check in');

    expect(screen.getByText('Who sees it')).toBeOnTheScreen();
    expect(platform.permissions.requestedNames).toEqual([]);
  });

  test('is shown only once', async () => {
    await renderApp({ role: 'worker' });
    await pressButton('Check in');
    await pressButton('I acknowledge');
    await pressButton('Check out');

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
  test('creates no shift and opens the settings', async () => {
    const { api, platform } = await renderWorkerApp({ settings: { locationPermission: 'denied' } });

    await pressButton('Check in');
    await pressButton('Open settings');

    expect(api.listInputs('checkIn')).toEqual([]);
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

    expect(screen.getByText('Location is switched off')).toBeOnTheScreen();
  });

  test('checks in on a retry that gets a fix', async () => {
    const { updateSettings } = await renderWorkerApp({ settings: { position: 'services_off' } });
    await pressButton('Check in');
    await updateSettings({ position: 'on_site' });

    await pressButton('Try again');

    expect(screen.getByText('On site')).toBeOnTheScreen();
  });
});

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

describe('several sites', () => {
  const project = [distantProject, buildProject()];
  const distantShift = buildShift({ projectId: distantProject.id, projectName: distantProject.name });

  test('offers the site that contains the fix', async () => {
    const { api } = await renderWorkerApp({ records: { project } });
    await pressButton('Check in');

    await pressButton('Bytový dom Lipová');

    expect(api.listInputs('checkIn')).toMatchObject([{ projectId: PROJECT_ID }]);
  });

  test("switches site in one step and keeps the day's overtime start", async () => {
    await renderWorkerApp({ records: { project, shift: [distantShift] } });
    await pressButton('Other site');

    await pressButton('Check out and check in');

    expect(screen.getByRole('button', { name: 'Bytový dom Lipová, On site' })).toBeOnTheScreen();
    expect(screen.getByText('Overtime from 15:30')).toBeOnTheScreen();
  });

  test('lets a sole trader switch site from Home', async () => {
    const records = {
      project: [distantProject, buildProject()],
      shift: [buildShift({ projectId: distantProject.id, projectName: distantProject.name })],
    };
    await renderApp({ role: 'owner', records, queueActions: acknowledgeLocationNotice });

    await pressButton('Other site');
    await pressButton('Check out and check in');

    expect(screen.getByRole('button', { name: 'Bytový dom Lipová, On site' })).toBeOnTheScreen();
  });

  test('asks to check out first when a shift syncs during the check-in', async () => {
    const { syncRecords } = await renderWorkerApp({ records: { project }, settings: { position: 'services_off' } });
    await pressButton('Check in');
    await syncRecords({ shift: [buildShift()] });

    await pressButton('Check in without location');

    expect(screen.getByRole('button', { name: 'Check out and check in' })).toBeOnTheScreen();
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
