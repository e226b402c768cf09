import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { buildClosedShift, getInstant, YESTERDAY } from '../support/test-attendance';
import { buildMember, buildShift } from '../support/test-entities';
import type { TestRecords } from '../support/test-records';
import { openTab } from './support/navigation-steps';
import { renderApp } from './support/render-app';
import { pressButton, pressControl } from './support/user-steps';

async function openAttendance(records?: TestRecords) {
  const app = await renderApp({ records: { member: [buildMember()], ...records } });
  await openTab('Attendance');
  return app;
}

describe('the attendance export', () => {
  test("requests last month's payroll file with four taps from Home", async () => {
    const { api } = await openAttendance({ shift: [buildClosedShift('2026-12-08')] });
    await pressButton('Export');
    await pressControl('radio', 'December');
    await pressButton('Create and share');

    expect(api.listInputs('downloadAttendanceReport')).toEqual([
      { from: '2026-12-01', to: '2026-12-31', format: 'xlsx' },
    ]);
  });

  test('offers the attendance report after the last project was deleted', async () => {
    await renderApp({ records: { project: [], shift: [buildClosedShift(YESTERDAY)] } });
    await openTab('Profile');
    await pressButton(/^Export/);

    await pressControl('radio', 'Attendance');

    expect(screen.getByRole('button', { name: 'Create and share' })).toBeEnabled();
  });

  test('warns of unresolved shifts in the period', async () => {
    await openAttendance({ shift: [buildShift({ inAt: getInstant('07:00', YESTERDAY) })] });

    await pressButton('Export');

    expect(screen.getByText('1 unresolved shift is not in the total')).toBeOnTheScreen();
  });

  test('opens an unresolved shift from its warning', async () => {
    await openAttendance({ shift: [buildShift({ inAt: getInstant('07:00', YESTERDAY) })] });
    await pressButton('Export');

    await pressButton('1 unresolved shift is not in the total');

    expect(screen.getByRole('button', { name: 'Save correction' })).toBeOnTheScreen();
  });

  test('keeps an open shift correction when the signal drops', async () => {
    const { updateSettings } = await openAttendance({ shift: [buildShift({ inAt: getInstant('07:00', YESTERDAY) })] });
    await pressButton('Export');
    await pressButton('1 unresolved shift is not in the total');

    await updateSettings({ isAirplaneMode: true });

    expect(screen.getByRole('button', { name: 'Save correction' })).toBeOnTheScreen();
  });

  test('says when the period has nothing to export', async () => {
    await openAttendance();

    await pressButton('Export');

    expect(screen.getByText('Nothing to export')).toBeOnTheScreen();
  });
});
