import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { buildAbsence, buildClosedShift, YESTERDAY } from '../support/test-attendance';
import { MEMBERSHIP, NOW } from '../support/test-entities';
import { openTab } from './support/navigation-steps';
import { renderWorkerApp } from './support/render-worker-app';
import { pressButton, pressControl } from './support/user-steps';

describe('month', () => {
  const correction = { kind: 'added', byUid: MEMBERSHIP.uid, at: NOW, reason: 'No phone' } as const;
  const records = {
    shift: [buildClosedShift('2027-01-05'), buildClosedShift(YESTERDAY, { corrections: [correction] })],
    absence: [buildAbsence({ from: '2026-12-31', to: '2027-01-04' })],
  };

  async function openMonth(width = 390): Promise<void> {
    await renderWorkerApp({ records, window: { width } });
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

    expect(screen.getByRole('radio', { name: /31 December, Annual leave/ })).toBeOnTheScreen();
  });

  test('lists the days with entries on a narrow phone', async () => {
    await openMonth(360);

    expect(screen.getAllByRole('heading', { name: /\d January/ })).toHaveLength(3);
  });
});

describe('the month list', () => {
  const leave = buildAbsence({ from: '2027-01-07', to: '2027-01-12' });

  test.each([
    {
      name: 'a leave over a weekend as one card',
      records: { absence: [leave] },
      expected: ['7 – 12\u00a0January 2027'],
    },
    {
      name: 'a worked day of a leave as its own card',
      records: { absence: [leave], shift: [buildClosedShift('2027-01-07')] },
      expected: ['8 – 12\u00a0January 2027', 'Thursday 7\u00a0January'],
    },
    {
      name: 'two adjacent absences as two cards',
      records: { absence: [leave, buildAbsence({ kind: 'sickness', from: '2027-01-13', to: '2027-01-14' })] },
      expected: ['13 – 14\u00a0January 2027', '7 – 12\u00a0January 2027'],
    },
  ])('shows $name', async ({ records, expected }) => {
    await renderWorkerApp({ records, window: { width: 360 } });

    await openTab('Attendance');

    expect(screen.getAllByRole('heading', { name: /\d January/ }).flatMap(({ children }) => children)).toEqual(
      expected,
    );
  });
});
