import type { Phone } from './open-phone';
import { openProject, pressButton, waitForText } from './phone-steps';

/** Closes the demo project from a manager's or the owner's `phone`, and waits until the server has the closing. */
export async function closeProject(phone: Phone): Promise<void> {
  await openProject(phone);
  await pressButton(phone, 'Ďalšie možnosti');
  await pressButton(phone, 'Uzavrieť zákazku');
  await waitForText(phone, 'Uzavrieť zákazku?');
  await Promise.all([phone.waitForResponse('**/close'), pressButton(phone, 'Uzavrieť zákazku')]);
}
