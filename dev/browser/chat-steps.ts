import type { Phone } from './open-phone';
import { fillField, getField, openProject, openTab, pressButton } from './phone-steps';

export async function openChat(phone: Phone, projectName?: string): Promise<void> {
  await openProject(phone, projectName);
  await openTab(phone, 'Chat');
  await getField(phone, 'Napíšte správu').waitFor();
}

export async function sendChatMessage(phone: Phone, text: string): Promise<void> {
  await fillField(phone, 'Napíšte správu', text);
  await pressButton(phone, /^Odoslať$/);
}
