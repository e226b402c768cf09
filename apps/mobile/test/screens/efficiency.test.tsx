import { expect, jest, test } from '@jest/globals';
import { MINUTE_MS } from '@logbook/domain';
import { buildShift } from '../support/test-entities';
import { buildMessage, buildMessages, SENDER } from '../support/test-messages';
import { listRenderedTexts } from './support/list-rendered-texts';
import { openProject, openTab } from './support/navigation-steps';
import { renderApp } from './support/render-app';
import { advanceTime } from './support/user-steps';

test('a new message renders only its own row', async () => {
  const messages = buildMessages(5);
  const { syncRecords } = await renderApp({ records: { member: [SENDER], message: messages } });
  await openProject();
  await openTab('Chat');

  const texts = await listRenderedTexts(() => syncRecords({ message: [...messages, buildMessage(6)] }));

  expect(texts.filter((text) => text.startsWith('Správa'))).toEqual(['Správa 6']);
});

test.each(['worker', 'manager'] as const)(
  'a minute of a shift renders only the timer on the Home of a %s',
  async (role) => {
    await renderApp({ role, records: { shift: [buildShift()] } });

    const texts = await listRenderedTexts(() => advanceTime(MINUTE_MS));

    expect(texts).toEqual([]);
  },
);

test('an idle app makes one request a minute', async () => {
  const { platform } = await renderApp();
  const sendRequest = jest.spyOn(platform.network, 'sendRequest');

  await advanceTime(10 * MINUTE_MS);

  expect(sendRequest).toHaveBeenCalledTimes(10);
});
