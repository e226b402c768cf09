import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { getInstant, YESTERDAY } from '../support/test-attendance';
import { buildProject, buildShift } from '../support/test-entities';
import { CLOSED_SHIFT, FORGOTTEN_SHIFT, openDayGrid, openYesterdayGrid } from './support/attendance-steps';
import { openTab } from './support/navigation-steps';
import { renderApp } from './support/render-app';
import { markInitialSyncIncomplete } from './support/seed-database';
import { pickDay } from './support/system-steps';
import { pressButton, pressControl } from './support/user-steps';

describe('day grid', () => {
  test('lists a flagged shift first', async () => {
    await openYesterdayGrid([CLOSED_SHIFT, FORGOTTEN_SHIFT]);

    const [firstRow, secondRow] = screen.getAllByRole('button', { name: /^(Jozef|Ondrej)/ });
    expect(firstRow).toHaveAccessibleName(/^Ondrej Žiak, Over 16\sh/);
    expect(secondRow).toHaveAccessibleName(/^Jozef Baláž, On site, .*Break 30\smin, Worked 9\sh, Overtime 1\sh$/);
  });

  test('shows the empty state for a project without shifts', async () => {
    await openYesterdayGrid([CLOSED_SHIFT]);

    await pressButton(/^Day and project, .*All projects$/);
    await pressControl('radio', /^Hala/);

    expect(screen.getByText('No attendance')).toBeOnTheScreen();
  });

  test('shows the day that is chosen in the picker', async () => {
    await openDayGrid({ shift: [CLOSED_SHIFT] });
    await pressButton(/^Day and project/);
    await pressButton('Choose another day');

    await pickDay(YESTERDAY);

    expect(screen.getByRole('button', { name: /^Day and project, Thursday/ })).toBeOnTheScreen();
  });

  test('has a button to add a shift on an empty day of an active project', async () => {
    await openDayGrid({ project: [buildProject()] });

    await pressButton('Previous day');

    expect(screen.getByRole('button', { name: 'Add shift' })).toBeOnTheScreen();
  });

  test.each([
    { closingDay: YESTERDAY, expectedCount: 1 },
    { closingDay: '2027-01-06', expectedCount: 0 },
  ])(
    'has $expectedCount button to add a shift for yesterday to a project closed on $closingDay',
    async ({ closingDay, expectedCount }) => {
      await openDayGrid({ project: [buildProject({ status: 'closed', closedAt: getInstant('18:00', closingDay) })] });

      await pressButton('Previous day');

      expect(screen.queryAllByRole('button', { name: 'Add shift' })).toHaveLength(expectedCount);
    },
  );

  test('hides the buttons below the list until the first sync completes', async () => {
    await renderApp({ settings: { isAirplaneMode: true }, queueActions: markInitialSyncIncomplete });

    await openTab('Attendance');

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add absence' })).toBeNull();
  });

  test.each([
    { width: 390, fontScale: 1.15, expectedCount: 1 },
    { width: 360, fontScale: 1.15, expectedCount: 0 },
    { width: 430, fontScale: 1.2, expectedCount: 0 },
  ])(
    'shows $expectedCount empty overtime total at width $width and font scale $fontScale',
    async ({ width, fontScale, expectedCount }) => {
      await renderApp({ records: { shift: [buildShift()] }, window: { width, fontScale } });

      await openTab('Attendance');

      expect(screen.queryAllByLabelText('Overtime: –')).toHaveLength(expectedCount);
    },
  );

  test("opens a worker's month from their shift", async () => {
    await openYesterdayGrid([CLOSED_SHIFT]);
    await pressButton(/^Jozef/);

    await pressButton('Whole month');

    expect(screen.getByText('1 day worked')).toBeOnTheScreen();
  });
});
