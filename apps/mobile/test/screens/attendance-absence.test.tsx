import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { buildAbsence } from '../support/test-attendance';
import type { TestRecords } from '../support/test-records';
import { JOZEF, openDayGrid } from './support/attendance-steps';
import { goBack, pickDay } from './support/system-steps';
import { pressButton, pressControl } from './support/user-steps';

async function openAbsenceForm(records?: TestRecords) {
  const app = await openDayGrid(records);
  await pressButton('Add absence');
  await pressButton(/^Who is absent/);
  await pressControl('checkbox', /^Jozef/);
  await pressButton('Done');
  return app;
}

describe('absence', () => {
  test('marks a range of days', async () => {
    await openAbsenceForm();
    await pressControl('radio', 'Sick leave');
    await pressButton(/^To,/);
    await pickDay('2027-01-12');

    await pressButton('Save absence');
    await pressButton('Next day');

    expect(screen.getByRole('button', { name: 'Jozef Baláž, Sick leave' })).toBeOnTheScreen();
  });

  test("saves a sole trader's absence without a member selection", async () => {
    await openDayGrid({ member: [] });
    await pressButton('Add absence');

    await pressButton('Save absence');

    expect(screen.getByRole('button', { name: 'Peter Hudák, Annual leave' })).toBeOnTheScreen();
  });

  test("closes a sole trader's untouched form without a confirmation", async () => {
    await openDayGrid({ member: [] });
    await pressButton('Add absence');

    await goBack();

    expect(screen.queryByRole('button', { name: 'Save absence' })).toBeNull();
    expect(screen.getByText('No attendance yet')).toBeOnTheScreen();
  });

  test('names a member who is already absent', async () => {
    await openAbsenceForm({ absence: [buildAbsence({ uid: JOZEF.uid })] });

    await pressButton('Save absence');

    expect(screen.getByText('Already absent in this period: Jozef Baláž.')).toBeOnTheScreen();
  });

  test('keeps an absence after a double tap on the last button, which starts its deletion', async () => {
    await openDayGrid({ absence: [buildAbsence({ uid: JOZEF.uid })] });
    await pressButton('Jozef Baláž, Annual leave');

    await pressButton(/^(Delete absence|Keep)$/);
    await pressButton(/^(Delete absence|Keep)$/);

    expect(screen.getByRole('button', { name: 'Jozef Baláž, Annual leave' })).toBeOnTheScreen();
  });

  test.each([
    { choice: 'Delete absence', expected: 'No attendance yet' },
    { choice: 'Keep', expected: 'Annual leave' },
  ])('asks before deleting an absence, and "$choice" leads to "$expected"', async ({ choice, expected }) => {
    await openDayGrid({ absence: [buildAbsence({ uid: JOZEF.uid })] });
    await pressButton('Jozef Baláž, Annual leave');
    await pressButton('Delete absence');

    await pressButton(choice);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});
