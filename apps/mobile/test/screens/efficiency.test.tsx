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

test("a minute renders only the shift timer on a worker's Home", async () => {
  await renderApp({ role: 'worker', records: { shift: [buildShift()] } });

  const texts = await listRenderedTexts(() => advanceTime(MINUTE_MS));

  expect(texts.join(' ')).toBe('3 h 1 min Check-in 7:00 30 min break after 6 h Overtime from 15:30');
});

test("a minute renders only the shift timer on a manager's Home", async () => {
  const offSiteShift = buildShift({ uid: SENDER.uid, inOnSite: false, inDistanceM: 2000 });
  await renderApp({ role: 'manager', records: { member: [SENDER], shift: [buildShift(), offSiteShift] } });

  const texts = await listRenderedTexts(() => advanceTime(MINUTE_MS));

  expect(texts).toEqual(['My shift', '3', 'h', '1', 'min']);
});

test('an idle app makes one request a minute', async () => {
  const { platform } = await renderApp({ responses: { registerPushToken: {}, deletePushToken: {} } });
  const sendRequest = jest.spyOn(platform.network, 'sendRequest');

  await advanceTime(10 * MINUTE_MS);

  expect(sendRequest).toHaveBeenCalledTimes(10);
});
