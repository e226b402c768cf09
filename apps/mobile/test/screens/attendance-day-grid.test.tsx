import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { CLOSED_SHIFT, FORGOTTEN_SHIFT, openYesterdayGrid } from './support/attendance-steps';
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

    await pressButton('Project, All projects');
    await pressControl('radio', 'Hala');

    expect(screen.getByText('No attendance yet')).toBeOnTheScreen();
  });

  test("opens a worker's month from their shift", async () => {
    await openYesterdayGrid([CLOSED_SHIFT]);
    await pressButton(/^Jozef/);

    await pressButton('Whole month');

    expect(screen.getByText('1 day worked')).toBeOnTheScreen();
  });
});
