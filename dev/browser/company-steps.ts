import type { Phone } from './open-phone';
import { getControl, openTab, pressButton, waitForText } from './phone-steps';

export async function openCompanySettings(phone: Phone): Promise<void> {
  await openTab(phone, 'Profil');
  await pressButton(phone, 'nastavenia firmy');
  await waitForText(phone, 'Pozývací kód');
  await phone.getByText('Sťahujeme údaje').last().waitFor({ state: 'hidden' });
}

export async function openMember(phone: Phone, name: string): Promise<void> {
  await openCompanySettings(phone);
  await pressButton(phone, 'Všetci členovia');
  await getControl(phone, 'Pridať pracovníka').waitFor();
  await pressButton(phone, name);
  await getControl(phone, 'Upraviť člena').waitFor();
}
