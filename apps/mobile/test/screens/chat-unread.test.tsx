import { describe, expect, test } from '@jest/globals';
import { screen, within } from '@testing-library/react-native';
import { MEMBERSHIP } from '../support/test-entities';
import { buildMessage, buildMessages } from '../support/test-messages';
import { openChat, renderAppWithMessages } from './support/chat-steps';
import { openTab } from './support/navigation-steps';
import { goBack } from './support/system-steps';
import { sendEvent } from './support/user-steps';

function getHomeRow() {
  return screen.getByRole('button', { name: /^Bytový dom Lipová, Jozef: / });
}

describe('unread messages', () => {
  test("Home counts neither the member's own messages nor old history", async () => {
    await renderAppWithMessages([
      buildMessage(1, { sentAt: '2027-01-05T09:00:00.000Z' }),
      buildMessage(2),
      buildMessage(3),
      buildMessage(4, { uid: MEMBERSHIP.uid }),
    ]);

    expect(getHomeRow()).toHaveAccessibleName('Bytový dom Lipová, Jozef: Správa 3');
    expect(within(getHomeRow()).getByText('2')).toBeOnTheScreen();
  });

  test('Home caps a count at 99+', async () => {
    await renderAppWithMessages(buildMessages(150));

    expect(within(getHomeRow()).getByText('99+')).toBeOnTheScreen();
  });

  test("a worker's Home shows its empty state after the chat is read", async () => {
    await renderAppWithMessages(buildMessages(2));

    await sendEvent(getHomeRow(), 'press');
    await goBack();

    expect(screen.getByText('No tasks for today')).toBeOnTheScreen();
  });

  test('the project list shows the count', async () => {
    await renderAppWithMessages(buildMessages(3));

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
