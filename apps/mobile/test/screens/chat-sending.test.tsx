import { describe, expect, test } from '@jest/globals';
import { ApiError, type BatchEntry, MINUTE_MS } from '@logbook/domain';
import { screen } from '@testing-library/react-native';
import { buildProject } from '../support/test-entities';
import { buildMessages } from '../support/test-messages';
import { openChat } from './support/chat-steps';
import { openProject, openTab } from './support/navigation-steps';
import { goBack } from './support/system-steps';
import { advanceTime, fillField, pressButton } from './support/user-steps';

const REJECTION = { responses: { sendMessage: new ApiError('forbidden', 'rejected') } };

async function sendText(text: string): Promise<void> {
  await fillField('Write a message', text);
  await pressButton('Send');
}

describe('sending', () => {
  test('shows an offline message at once as pending', async () => {
    await openChat([], { settings: { isAirplaneMode: true } });

    await sendText(' Došla malta ');

    expect(screen.getByText('Došla malta')).toBeOnTheScreen();
    expect(screen.getByText(/^Waiting to/)).toBeOnTheScreen();
  });

  test('sends a photo without text', async () => {
    await openChat([], { settings: { isAirplaneMode: true } });

    await pressButton('Take photo');
    await pressButton('Send');

    expect(screen.getByRole('button', { name: /^Photo 10:00/ })).toBeOnTheScreen();
  });

  test('says only once that a photo message is waiting', async () => {
    await openChat([], { settings: { isAirplaneMode: true } });

    await pressButton('Take photo');
    await pressButton('Send');

    expect(screen.getAllByText(/^Waiting/)).toHaveLength(1);
  });

  test('marks the photo of an accepted message until it is uploaded', async () => {
    const { api, updateSettings } = await openChat([]);
    await pressButton('Take photo');
    await pressButton('Send');
    const entries = api.listInputs('runBatch').flatMap((input) => input.entries as BatchEntry[]);
    api.responses.runBatch = { results: entries.map(({ idempotencyKey }) => ({ idempotencyKey, error: null })) };
    // A pull would drop the accepted entries, because the fake feed lacks their records.
    api.responses.listScopes = new ApiError('internal_error', 'injected');
    await advanceTime(MINUTE_MS);

    await updateSettings({ isAirplaneMode: true });

    expect(screen.getByText('Waiting')).toBeOnTheScreen();
  });

  test.each([
    { name: 'blank text', text: '  ' },
    { name: '2,001 characters', text: 'ž'.repeat(2001) },
  ])('disables "Send" for $name', async ({ text }) => {
    await openChat([]);

    await fillField('Write a message', text);

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('says by how much a message is too long', async () => {
    await openChat([]);

    await fillField('Write a message', 'ž'.repeat(2003));

    expect(screen.getByText('Shorten the message by 3 characters.')).toBeOnTheScreen();
  });

  test('keeps the field mounted when a long text expands the composer', async () => {
    await openChat([]);
    const field = screen.getByLabelText('Write a message');

    await fillField('Write a message', 'V pondelok dovezú 40 vriec, treba ich zložiť pod strechu.');

    expect(field).toBeOnTheScreen();
  });

  test('removes an attached photo', async () => {
    await openChat([]);
    await pressButton('Take photo');

    await pressButton('Remove photo');

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('keeps the draft after leaving the project', async () => {
    await openChat([]);
    await fillField('Write a message', 'Rozpísané');

    await goBack();
    await openProject();
    await openTab('Chat');

    expect(screen.getByLabelText('Write a message')).toHaveDisplayValue('Rozpísané');
  });

  test('retries a rejected message', async () => {
    const { api } = await openChat([], REJECTION);
    await sendText('Došla malta');

    await pressButton('Try again');

    expect(api.listInputs('sendMessage')).toMatchObject([{ text: 'Došla malta' }, { text: 'Došla malta' }]);
  });

  test('discards a rejected message after a confirmation', async () => {
    await openChat([], REJECTION);
    await sendText('Došla malta');

    await pressButton('Discard message');
    await pressButton(/^Discard /);

    expect(screen.getByText('No messages yet')).toBeOnTheScreen();
  });

  test('has no composer in a closed project', async () => {
    const { syncRecords } = await openChat(buildMessages(1));

    await syncRecords({ project: [buildProject({ status: 'closed' })] });

    expect(screen.queryByLabelText('Write a message')).toBeNull();
  });
});
