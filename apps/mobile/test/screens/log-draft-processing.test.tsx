import { describe, expect, test } from '@jest/globals';
import { ApiError } from '@logbook/domain';
import { screen } from '@testing-library/react-native';
import type { LogDraft } from '../../src/features/log/drafts/log-draft';
import { buildEntryForm, buildMaterialRow, FORMATTED_LOG } from '../support/test-drafts';
import { openDraft } from './support/log-steps';
import { advanceTime, pressButton } from './support/user-steps';

describe('processing', () => {
  test('shows "Processing" with the transcript', async () => {
    await openDraft({ status: 'processing' });

    expect(screen.getByRole('heading', { name: 'Processing' })).toBeOnTheScreen();
    expect(screen.getByText('“Liali sme betón”')).toBeOnTheScreen();
  });

  test('fails after 30 s and keeps the transcript', async () => {
    await openDraft({ status: 'processing' });

    await advanceTime(30_000);

    expect(screen.getByRole('heading', { name: 'Processing failed' })).toBeOnTheScreen();
    expect(screen.getByText('“Liali sme betón”')).toBeOnTheScreen();
  });

  test('can be retried after a failure', async () => {
    await openDraft({ status: 'failed', failure: 'formatter' }, { responses: { formatTranscript: FORMATTED_LOG } });

    await pressButton('Try again');

    expect(screen.getByLabelText('Quantity of Betón')).toHaveDisplayValue('3');
  });

  test.each<{ draft: Partial<LogDraft>; label: string }>([
    { draft: { status: 'processing' }, label: 'Edit manually' },
    { draft: { status: 'failed', failure: 'formatter' }, label: 'Edit manually' },
  ])('lets the author edit the transcript of a draft with status $draft.status offline', async ({ draft, label }) => {
    await openDraft(draft, { settings: { isAirplaneMode: true } });

    await pressButton(label);

    expect(screen.getByLabelText('Entry text')).toHaveDisplayValue('liali sme betón');
  });

  test("keeps the author's row of a material that is also detected", async () => {
    const form = buildEntryForm({ materials: [buildMaterialRow({ qtyText: '2,5' })] });

    await openDraft({ status: 'processing', form }, { responses: { formatTranscript: FORMATTED_LOG } });

    expect(screen.getByLabelText('Quantity of Betón')).toHaveDisplayValue('2.5');
  });

  test('shows "unavailable" after a weather failure', async () => {
    const responses = { getWeather: new ApiError('weather_unavailable', 'no data'), formatTranscript: FORMATTED_LOG };

    await openDraft({ status: 'processing', form: buildEntryForm({ weather: null }) }, { responses });

    expect(screen.getByRole('button', { name: 'Weather, unavailable' })).toBeOnTheScreen();
  });
});
