import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { buildClosedShift, YESTERDAY } from '../support/test-attendance';
import { buildMember, TODAY } from '../support/test-entities';
import { editEntry, openEditor, openLog, SIGNED_DAY, UNSIGNED_DAY } from './support/log-steps';
import { openTab } from './support/navigation-steps';
import { renderApp } from './support/render-app';
import { goBack } from './support/system-steps';
import { fillField, pressButton, pressControl } from './support/user-steps';

describe('the calendar', () => {
  test.each([
    { records: SIGNED_DAY, expected: /8 January, 1 entry, signed$/ },
    { records: UNSIGNED_DAY, expected: /8 January, 1 entry, unsigned$/ },
    { records: { shift: [buildClosedShift(YESTERDAY)] }, expected: /7 January, entry missing$/ },
  ])('marks a day as $expected', async ({ records, expected }) => {
    await openLog(records);

    expect(screen.getByRole('radio', { name: expected })).toBeOnTheScreen();
  });

  test.each([
    { layout: 'grid with a legend', fontScale: 1, expected: 'entry missing' },
    { layout: 'list', fontScale: 2, expected: '1 entry, signed' },
  ])('is a $layout at font scale $fontScale', async ({ fontScale, expected }) => {
    Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
    await openLog(SIGNED_DAY);

    await pressButton(/^Choose a day/);

    expect(screen.getByText(expected, { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('opens a missing day from Home', async () => {
    await renderApp({ records: { shift: [buildClosedShift(YESTERDAY)] } });

    await pressButton(/^A log entry is missing/);

    expect(screen.getByRole('radio', { name: /7 January/ })).toBeChecked();
  });
});

describe('the day summary', () => {
  test('shows the working hours and the headcount by trade', async () => {
    const mason = buildMember({ trade: 'Murár' });
    await openLog({ member: [mason], shift: [buildClosedShift(TODAY, { uid: mason.uid })] });

    expect(screen.getByText('7:00 – 16:30')).toBeOnTheScreen();
    expect(screen.getByText('Murár 1 · total 9 h')).toBeOnTheScreen();
  });

  test('links the weather provider', async () => {
    const { platform } = await openLog(UNSIGNED_DAY);

    await pressControl('link', 'Weather data by Open-Meteo.com');

    expect(platform.webBrowser.openedUrls).toEqual(['https://open-meteo.com/']);
  });
});

describe('an entry', () => {
  test('shows its earlier text after an edit', async () => {
    await openLog(UNSIGNED_DAY);

    await editEntry('Opravený text.');

    expect(screen.getByText('Opravený text.')).toBeOnTheScreen();
    expect(screen.getByText('Prebehla betonáž.')).toBeOnTheScreen();
  });

  test('counts its own usage once in the editor', async () => {
    await openLog(UNSIGNED_DAY);

    await openEditor();

    expect(screen.getByText('Remaining 7 m³')).toBeOnTheScreen();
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

  test.each([
    { query: 'BETONAZ', expected: 'Prebehla betonáž.' },
    { query: 'omietka', expected: 'Nothing found' },
  ])('searched for as $query gives "$expected"', async ({ query, expected }) => {
    await openLog(UNSIGNED_DAY);
    await pressButton('Search the log');

    await fillField('Text, material or machine', query);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});
