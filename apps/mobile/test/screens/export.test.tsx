import { describe, expect, test } from '@jest/globals';
import { ApiError } from '@logbook/domain';
import { screen } from '@testing-library/react-native';
import { buildClosedShift, getInstant, YESTERDAY } from '../support/test-attendance';
import { buildMember, buildShift } from '../support/test-entities';
import type { TestRecords } from '../support/test-records';
import { editEntry, openLog, SIGNED_DAY, UNSIGNED_DAY } from './support/log-steps';
import { openProjectMenuItem, openTab } from './support/navigation-steps';
import { renderApp, type RenderOptions } from './support/render-app';
import { goBack } from './support/system-steps';
import { fillField, pressButton, pressControl } from './support/user-steps';

describe('the log export', () => {
  async function openExportAfterEdit(options: RenderOptions): Promise<void> {
    await openLog(UNSIGNED_DAY, options);
    await editEntry('Opravený text.');
    await goBack();
    await pressButton('More options');
    await pressButton('Export report');
  }

  test('warns about an unsent edit', async () => {
    await openExportAfterEdit({ settings: { isAirplaneMode: true } });

    expect(screen.getByText(/^A part of the log is still waiting/)).toBeOnTheScreen();
  });

  test('leads to the text of an edit that was refused because the day got signed', async () => {
    await openExportAfterEdit({ responses: { updateLogEntry: new ApiError('day_signed', 'the entry is locked') } });

    await pressButton(/^A part of the log could not be sent/);

    expect(screen.getByText('Opravený text. Betón −3 m³')).toBeOnTheScreen();
  });

  test('requests the XLSX format', async () => {
    const { api } = await renderApp({ records: SIGNED_DAY });
    await openProjectMenuItem('Export report');
    await pressControl('radio', /^Excel/);

    await pressButton('Create and share');

    expect(api.listInputs('downloadLogReport')).toMatchObject([{ format: 'xlsx' }]);
  });

  test('gets a title page from the project details', async () => {
    await renderApp({ records: SIGNED_DAY });
    await openProjectMenuItem('Export report');
    await pressButton(/^Title page/);
    await fillField('Parcels', '5671/12');

    await pressButton('Save details');

    expect(screen.getByText('Printed from the project details')).toBeOnTheScreen();
  });
});

describe('the attendance export', () => {
  async function openAttendance(records?: TestRecords) {
    const app = await renderApp({ records: { member: [buildMember()], ...records } });
    await openTab('Attendance');
    return app;
  }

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

  test('says when the period has nothing to export', async () => {
    await openAttendance();

    await pressButton('Export');

    expect(screen.getByText('Nothing to export')).toBeOnTheScreen();
  });
});
