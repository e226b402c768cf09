import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { buildClosedShift, YESTERDAY } from '../support/test-attendance';
import { openLog, SIGNED_DAY, UNSIGNED_DAY } from './support/log-steps';
import { renderApp } from './support/render-app';
import { pressButton } from './support/user-steps';

describe('the calendar', () => {
  test.each([
    { name: 'a signed day', records: SIGNED_DAY, expected: /8 January, 1 entry, signed$/ },
    { name: 'an unsigned day', records: UNSIGNED_DAY, expected: /8 January, 1 entry, unsigned$/ },
    {
      name: 'a worked day without an entry',
      records: { shift: [buildClosedShift(YESTERDAY)] },
      expected: /7 January, entry missing$/,
    },
  ])('marks $name', async ({ records, expected }) => {
    await openLog(records);

    expect(screen.getByRole('radio', { name: expected })).toBeOnTheScreen();
  });

  test.each([
    { layout: 'grid with a legend', fontScale: 1, expected: 'entry missing' },
    { layout: 'list', fontScale: 2, expected: '1 entry, signed' },
  ])('is a $layout at font scale $fontScale', async ({ fontScale, expected }) => {
    await openLog(SIGNED_DAY, { window: { fontScale } });

    await pressButton(/^Choose a day/);

    expect(screen.getByText(expected, { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('opens a missing day from Home', async () => {
    await renderApp({ records: { shift: [buildClosedShift(YESTERDAY)] } });

    await pressButton(/^A log entry is missing/);

    expect(screen.getByRole('radio', { name: /7 January/ })).toBeChecked();
  });
});
