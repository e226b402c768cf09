import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { editEntry, openEntryEditor, openLog, SIGNED_DAY, UNSIGNED_DAY } from './support/log-steps';
import { openTab } from './support/navigation-steps';
import { goBack } from './support/system-steps';
import { pressButton } from './support/user-steps';

describe('an entry', () => {
  test('shows its earlier text after an edit', async () => {
    await openLog(UNSIGNED_DAY);

    await editEntry('Opravený text.');

    expect(screen.getByText('Opravený text.')).toBeOnTheScreen();
    expect(screen.getByText('Prebehla betonáž.')).toBeOnTheScreen();
  });

  test('counts its own usage once in the editor', async () => {
    await openLog(UNSIGNED_DAY);

    await openEntryEditor();

    expect(screen.getByText('Stock after: 7 m³')).toBeOnTheScreen();
  });

  test('shows its address with the town in the editor', async () => {
    await openLog(UNSIGNED_DAY);

    await openEntryEditor();

    expect(screen.getByText('Lipová 14, Trnava')).toBeOnTheScreen();
  });

  test('gets no revision when it is saved unchanged', async () => {
    const { api } = await openLog(UNSIGNED_DAY);

    await editEntry('Prebehla betonáž. ');

    expect(api.listInputs('updateLogEntry')).toEqual([]);
  });

  test('stays in the day after its deletion', async () => {
    await openLog(UNSIGNED_DAY);
    await pressButton(/Prebehla betonáž/);
    await pressButton('Delete');

    await pressButton('Delete entry');
    await goBack();

    expect(screen.getByRole('button', { name: /deleted entry, Prebehla betonáž/ })).toBeOnTheScreen();
  });

  test('cannot be edited once it is signed', async () => {
    await openLog(SIGNED_DAY);

    await pressButton(/Prebehla betonáž/);

    expect(screen.getByText(/^The day is signed/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Edit entry' })).toBeNull();
  });

  test("opens from its material's history", async () => {
    await openLog(UNSIGNED_DAY);
    await openTab('Materials');
    await pressButton(/^Betón/);

    await pressButton(/−3/);

    expect(screen.getByRole('button', { name: 'Edit entry' })).toBeOnTheScreen();
  });
});
