import { describe, expect, jest, test } from '@jest/globals';
import type { LogEntry } from '@logbook/domain';
import { screen } from '@testing-library/react-native';
import { buildClosedShift } from '../support/test-attendance';
import { buildDraft } from '../support/test-drafts';
import { buildLogEntry, buildMember, buildProject, buildShift, TODAY, WEATHER } from '../support/test-entities';
import { openLog, UNSIGNED_DAY } from './support/log-steps';
import { markInitialSyncIncomplete } from './support/seed-database';
import { advanceTime, pressButton, pressControl } from './support/user-steps';

describe('the log day', () => {
  test('says when it has no entries', async () => {
    await openLog();

    expect(screen.getByText('No entries yet')).toBeOnTheScreen();
  });

  test.each([
    { width: 390, expected: 'Friday 8 January' },
    { width: 335, expected: 'Fri 8 January' },
  ])('has the title "$expected" at width $width', async ({ width, expected }) => {
    await openLog(UNSIGNED_DAY, { window: { width } });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('shows no empty state before the first download completes', async () => {
    await openLog({}, { queueActions: markInitialSyncIncomplete, settings: { isAirplaneMode: true } });

    expect(screen.queryByText('No entries yet')).toBeNull();
  });

  test("follows the date past midnight after it was opened from today's entry", async () => {
    await openLog({ logEntry: [buildLogEntry()] });
    await pressButton(/Prebehla betonáž/);
    await pressButton(/Open the whole day$/);

    jest.setSystemTime(Date.parse('2027-01-09T06:00:00.000Z'));
    await advanceTime(1000);

    expect(screen.getByText('No entries yet')).toBeOnTheScreen();
  });

  test('links an empty day to the previous entry', async () => {
    const logEntry = [
      buildLogEntry({ day: '2026-10-09' }),
      buildLogEntry({ day: '2026-11-20', formalText: 'Stavba bola zazimovaná.' }),
    ];
    await openLog({ logEntry });

    await pressButton(/^Previous entry/);

    expect(screen.getByText('Stavba bola zazimovaná.')).toBeOnTheScreen();
  });

  test("offers last Friday in Monday's week strip", async () => {
    await openLog({ logEntry: [buildLogEntry()] });

    jest.setSystemTime(Date.parse('2027-01-11T06:00:00.000Z'));
    await advanceTime(1000);

    expect(screen.getByRole('radio', { name: /^Friday.*1 entry/ })).toBeEnabled();
  });

  test('shows an entry with its materials and machines', async () => {
    const materials = [{ id: '1', name: 'Betón', qty: 3, unit: 'm³', direction: 'used' } as const];

    await openLog({ logEntry: [buildLogEntry({ materials, machines: ['Rýpadlo'] })] });

    expect(screen.getByText('Prebehla betonáž.')).toBeOnTheScreen();
    expect(screen.getByText('Betón −3 m³')).toBeOnTheScreen();
    expect(screen.getByText('Rýpadlo')).toBeOnTheScreen();
  });

  test.each<{ entry: Partial<LogEntry>; expected: string }>([
    { entry: {}, expected: '4 °C · Lipová 14' },
    { entry: { weather: null }, expected: 'unavailable' },
    { entry: { weather: { ...WEATHER, code: null, source: 'climate' } }, expected: 'long-term average' },
    { entry: { isOffSite: true, address: 'Senec' }, expected: '4 °C · Senec, recorded off site' },
    { entry: { address: null }, expected: '4 °C · 48.37740, 17.58720' },
  ])('shows the context "$expected"', async ({ entry, expected }) => {
    await openLog({ logEntry: [buildLogEntry(entry)] });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('counts a member with two shifts once', async () => {
    await openLog({ shift: [buildShift({ status: 'closed' }), buildShift()] });

    expect(screen.getByText('1 person')).toBeOnTheScreen();
  });

  test('shows when a backdated entry was written', async () => {
    await openLog({ logEntry: [buildLogEntry({ day: '2027-01-05' })] });

    await pressControl('radio', /5 January, 1 entry, unsigned$/);

    expect(screen.getByText('Written on 08/01/2027 at 10:00')).toBeOnTheScreen();
  });

  test('opens the day from the calendar', async () => {
    await openLog({ logEntry: [buildLogEntry({ day: '2026-12-01' })] });

    await pressButton(/^Choose a day/);
    await pressButton('Previous month');
    await pressControl('radio', / 1 December/);

    expect(screen.getByText('Prebehla betonáž.')).toBeOnTheScreen();
  });

  test.each([
    { draft: buildDraft(), expected: 'Needs confirming' },
    { draft: buildDraft({ status: 'processing' }), expected: 'Waiting for signal' },
    { draft: buildDraft({ status: 'failed', failure: 'formatter' }), expected: 'Processing failed' },
  ])('lists a draft offline as "$expected"', async ({ draft, expected }) => {
    await openLog({}, { drafts: [draft], settings: { isAirplaneMode: true } });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('stops offering new entries when the project is closed', async () => {
    const { syncRecords } = await openLog();

    await syncRecords({ project: [buildProject({ status: 'closed' })] });

    expect(screen.queryByRole('button', { name: 'Type' })).toBeNull();
  });
});

describe('the day summary', () => {
  test('shows the working hours and the headcount by trade', async () => {
    const mason = buildMember({ trade: 'Murár' });
    await openLog({ member: [mason], shift: [buildClosedShift(TODAY, { uid: mason.uid })] });

    expect(screen.getByText('7:00 – 16:30')).toBeOnTheScreen();
    expect(screen.getByText('Murár 1, total 9 h')).toBeOnTheScreen();
  });

  test('links the weather provider', async () => {
    const { platform } = await openLog(UNSIGNED_DAY);

    await pressControl('link', 'Weather data by Open-Meteo.com');

    expect(platform.webBrowser.openedUrls).toEqual(['https://open-meteo.com/']);
  });
});
