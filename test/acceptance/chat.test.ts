import { expect } from 'vitest';
import { openChat, sendChatMessage } from '../../dev/browser/chat-steps';
import { getControl } from '../../dev/browser/phone-steps';
import { test } from './support/acceptance-test';

test('check 10: a second member sees a message within 3 s', async ({ demo }) => {
  const [managerPhone, workerPhone] = await Promise.all([demo.openPhone('manager'), demo.openPhone('worker')]);
  await openChat(managerPhone);
  await openChat(workerPhone);

  await sendChatMessage(managerPhone, 'V pondelok dovezú 40 vriec.');

  const message = getControl(workerPhone, /^Peter Hudák, 12:5\d: V pondelok dovezú 40 vriec\.$/);
  await expect.poll(() => message.isVisible(), { timeout: 3000 }).toBe(true);
});
