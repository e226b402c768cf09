import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { FORMATTED_LOG } from '../support/test-drafts';
import { WEATHER } from '../support/test-entities';
import { openLog } from './support/log-steps';
import { goBack } from './support/system-steps';
import { fillField, pressButton } from './support/user-steps';

async function typeEntry(text: string): Promise<void> {
  await pressButton('Type');
  await fillField('What happened on site', text);
}

describe('a typed entry', () => {
  test('needs a text', async () => {
    await openLog();
    await typeEntry('  ');

    await pressButton('Make it formal');

    expect(screen.getByText('Fill in this field.')).toBeOnTheScreen();
  });

  test('is formatted into a draft', async () => {
    await openLog({}, { responses: { getWeather: WEATHER, formatTranscript: FORMATTED_LOG } });
    await typeEntry('liali sme betón');

    await pressButton('Make it formal');

    expect(screen.getByLabelText('Entry text')).toHaveDisplayValue('Prebehla betonáž.');
  });

  test('waits in the log after it is confirmed offline as typed', async () => {
    await openLog({}, { settings: { isAirplaneMode: true } });
    await typeEntry('liali sme betón');

    await pressButton('Use as is');
    await pressButton('Confirm entry');

    expect(screen.getByText('liali sme betón')).toBeOnTheScreen();
    expect(screen.getByText('Waiting to send')).toBeOnTheScreen();
  });

  test('can be left after its project is gone', async () => {
    const { syncRecords } = await openLog();
    await typeEntry('liali sme betón');
    await syncRecords({ project: [] });

    await goBack();

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('asks before its text is discarded', async () => {
    await openLog();
    await typeEntry('liali sme betón');

    await goBack();

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});
