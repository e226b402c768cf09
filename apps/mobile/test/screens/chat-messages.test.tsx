import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { buildMessage, buildMessages } from '../support/test-messages';
import { openChat } from './support/chat-steps';
import { sendEvent } from './support/user-steps';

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
