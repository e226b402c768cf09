import { describe, expect, jest, test } from '@jest/globals';
import type { LogEntry } from '@logbook/domain';
import { screen } from '@testing-library/react-native';
import { buildDraft, FORMATTED_LOG } from '../support/test-drafts';
import { buildLogEntry, buildProject, buildShift, WEATHER } from '../support/test-entities';
import { openProject } from './support/navigation-steps';
import { renderApp, type RenderOptions } from './support/render-app';
import { goBack } from './support/system-steps';
import { advanceTime, fillField, pressButton, pressControl } from './support/user-steps';

async function openLog(options?: RenderOptions) {
  const app = await renderApp(options);
  await openProject();
  return app;
}

describe('the log day', () => {
  test('says when it has no entries', async () => {
    await openLog();

    expect(screen.getByText('No entries yet')).toBeOnTheScreen();
  });

  test("follows the date past midnight after it was opened from today's entry", async () => {
    await openLog({ records: { logEntry: [buildLogEntry()] } });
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
    await openLog({ records: { logEntry } });

    await pressButton(/^Previous entry/);

    expect(screen.getByText('Stavba bola zazimovaná.')).toBeOnTheScreen();
  });

  test("offers last Friday in Monday's week strip", async () => {
    await openLog({ records: { logEntry: [buildLogEntry()] } });

    jest.setSystemTime(Date.parse('2027-01-11T06:00:00.000Z'));
    await advanceTime(1000);

    expect(screen.getByRole('radio', { name: /^Friday.*1 entry/ })).toBeEnabled();
  });

  test('shows an entry with its materials and machines', async () => {
    const materials = [{ id: '1', name: 'Betón', qty: 3, unit: 'm³', direction: 'used' } as const];

    await openLog({ records: { logEntry: [buildLogEntry({ materials, machines: ['Rýpadlo'] })] } });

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
    await openLog({ records: { logEntry: [buildLogEntry(entry)] } });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('counts a member with two shifts once', async () => {
    await openLog({ records: { shift: [buildShift({ status: 'closed' }), buildShift()] } });

    expect(screen.getByText('1 person')).toBeOnTheScreen();
  });

  test('shows when a backdated entry was written', async () => {
    await openLog({ records: { logEntry: [buildLogEntry({ day: '2027-01-05' })] } });

    await pressControl('radio', /5 January, 1 entry, unsigned$/);

    expect(screen.getByText('Written on 08/01/2027 at 10:00')).toBeOnTheScreen();
  });

  test('opens the day from the calendar', async () => {
    await openLog({ records: { logEntry: [buildLogEntry({ day: '2026-12-01' })] } });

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
    await openLog({ drafts: [draft], settings: { isAirplaneMode: true } });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('stops offering new entries when the project is closed', async () => {
    const { syncRecords } = await openLog();

    await syncRecords({ project: [buildProject({ status: 'closed' })] });

    expect(screen.queryByRole('button', { name: 'Type' })).toBeNull();
  });
});

describe('a typed entry', () => {
  async function typeEntry(text: string): Promise<void> {
    await pressButton('Type');
    await fillField('What happened on site', text);
  }

  test('needs a text', async () => {
    await openLog();
    await typeEntry('  ');

    await pressButton('Format text');

    expect(screen.getByText('Fill in this field.')).toBeOnTheScreen();
  });

  test('is formatted into a draft', async () => {
    await openLog({ responses: { getWeather: WEATHER, formatTranscript: FORMATTED_LOG } });
    await typeEntry('liali sme betón');

    await pressButton('Format text');

    expect(screen.getByLabelText('Entry text')).toHaveDisplayValue('Prebehla betonáž.');
  });

  test('waits in the log after it is confirmed offline as typed', async () => {
    await openLog({ settings: { isAirplaneMode: true } });
    await typeEntry('liali sme betón');

    await pressButton('As typed');
    await pressButton('Confirm entry');

    expect(screen.getByText('liali sme betón')).toBeOnTheScreen();
    expect(screen.getByText('Waiting to send')).toBeOnTheScreen();
  });

  test('asks before its text is discarded', async () => {
    await openLog();
    await typeEntry('liali sme betón');

    await goBack();

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});
