import { describe, expect, test } from '@jest/globals';
import { ApiError, type Message } from '@logbook/domain';
import { screen, within } from '@testing-library/react-native';
import { buildProject, MEMBERSHIP } from '../support/test-entities';
import { buildMessage, buildMessages, SENDER } from '../support/test-messages';
import { openProject, openTab } from './support/navigation-steps';
import { renderApp, type RenderOptions } from './support/render-app';
import { goBack } from './support/system-steps';
import { fillField, pressButton, sendEvent } from './support/user-steps';

const REJECTION = { responses: { sendMessage: new ApiError('forbidden', 'rejected') } };

function renderWithMessages(message: Message[], options: RenderOptions = {}) {
  return renderApp({ role: 'worker', ...options, records: { member: [SENDER], message, ...options.records } });
}

async function openChat(message: Message[], options?: RenderOptions) {
  const app = await renderWithMessages(message, options);
  await openProject();
  await openTab('Chat');
  return app;
}

async function sendText(text: string): Promise<void> {
  await fillField('Write a message', text);
  await pressButton('Send');
}

function scrollChat(offset: number): Promise<void> {
  return sendEvent(screen.getByTestId('message-list'), 'scroll', {
    nativeEvent: {
      contentOffset: { x: 0, y: offset },
      contentSize: { width: 400, height: 6000 },
      layoutMeasurement: { width: 400, height: 900 },
    },
  });
}

describe('the message list', () => {
  test('shows an empty state', async () => {
    await openChat([]);

    expect(screen.getByText('No messages yet')).toBeOnTheScreen();
  });

  test('divides the days', async () => {
    await openChat([buildMessage(1, { sentAt: '2027-01-07T22:59:00.000Z' }), buildMessage(2), buildMessage(3)]);

    expect(screen.getAllByRole('heading', { name: /^(Yesterday|Today)$/ })).toHaveLength(2);
  });

  test('names the sender once for consecutive messages', async () => {
    await openChat(buildMessages(3));

    expect(screen.getAllByText('Jozef Baláž', { includeHiddenElements: true })).toHaveLength(1);
  });

  test('does not re-render an earlier row for a new message', async () => {
    const messages = buildMessages(2);
    const { syncRecords } = await openChat(messages);
    const earlierProps = screen.getByText('Správa 2').props;

    await syncRecords({ message: [...messages, buildMessage(3)] });

    expect(screen.getByText('Správa 3')).toBeOnTheScreen();
    // Each render of `Text` creates a new `style` array.
    expect(screen.getByText('Správa 2').props.style).toBe(earlierProps.style);
  });

  test('loads older messages on scroll', async () => {
    await openChat(buildMessages(55));

    await scrollChat(4100);
    await scrollChat(4600);

    expect(screen.getByText('Správa 1')).toBeOnTheScreen();
  });

  test('offers a message that arrives while the user reads the history', async () => {
    const messages = buildMessages(30);
    const { syncRecords } = await openChat(messages);
    await scrollChat(1000);

    await syncRecords({ message: [...messages, buildMessage(31)] });

    expect(screen.getByRole('button', { name: 'New messages' })).toBeOnTheScreen();
  });

  test('copies a message on a long press', async () => {
    const { platform } = await openChat(buildMessages(1));

    await sendEvent(screen.getByRole('button', { name: /Správa 1$/ }), 'longPress');

    expect(platform.clipboard.text).toBe('Správa 1');
  });
});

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

  test.each([
    { name: 'blank text', text: '  ' },
    { name: '2,001 characters', text: 'ž'.repeat(2001) },
  ])('disables "Send" for $name', async ({ text }) => {
    await openChat([]);

    await fillField('Write a message', text);

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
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

    await pressButton('Discard');
    await pressButton(/^Discard /);

    expect(screen.getByText('No messages yet')).toBeOnTheScreen();
  });

  test('has no composer in a closed project', async () => {
    const { syncRecords } = await openChat(buildMessages(1));

    await syncRecords({ project: [buildProject({ status: 'closed' })] });

    expect(screen.queryByLabelText('Write a message')).toBeNull();
  });
});

describe('unread messages', () => {
  const getHomeRow = () => screen.getByRole('button', { name: /^Bytový dom Lipová, Jozef: / });

  test("Home counts neither the member's own messages nor old history", async () => {
    await renderWithMessages([
      buildMessage(1, { sentAt: '2027-01-05T09:00:00.000Z' }),
      buildMessage(2),
      buildMessage(3),
      buildMessage(4, { uid: MEMBERSHIP.uid }),
    ]);

    expect(getHomeRow()).toHaveAccessibleName('Bytový dom Lipová, Jozef: Správa 3');
    expect(within(getHomeRow()).getByText('2')).toBeOnTheScreen();
  });

  test('Home caps a count at 99+', async () => {
    await renderWithMessages(buildMessages(150));

    expect(within(getHomeRow()).getByText('99+')).toBeOnTheScreen();
  });

  test("a worker's Home shows its empty state after the chat is read", async () => {
    await renderWithMessages(buildMessages(2));

    await sendEvent(getHomeRow(), 'press');
    await goBack();

    expect(screen.getByText('No tasks for today')).toBeOnTheScreen();
  });

  test('the project list shows the count', async () => {
    await renderWithMessages(buildMessages(3));

    await openTab('Projects');

    expect(screen.getByRole('button', { name: /3 new messages$/ })).toBeOnTheScreen();
  });

  test('the Chat tab counts a message that arrives behind another tab', async () => {
    const messages = buildMessages(2);
    const { syncRecords } = await openChat(messages);
    await openTab('Tasks');

    await syncRecords({ message: [...messages, buildMessage(3)] });

    expect(within(screen.getByRole('tab', { name: 'Chat' })).getByText('1')).toBeOnTheScreen();
  });
});
