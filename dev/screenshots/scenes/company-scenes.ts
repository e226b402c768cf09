import { checkIn } from '../../browser/attendance-steps';
import { openCompanySettings, openMember } from '../../browser/company-steps';
import { fillField, getControl, openTab, pressButton, waitForText } from '../../browser/phone-steps';
import type { Scene } from '../scene';

export const companyScenes: Record<string, Scene> = {
  async 'company-settings'(demo, captureScreen) {
    const phone = await demo.openPhone('owner');
    await openCompanySettings(phone);
    await captureScreen(phone, 'company-settings--filled');
    await pressButton(phone, 'Prestávka, ');
    await captureScreen(phone, 'company-settings--break');
    await pressButton(phone, 'Zavrieť');
    await pressButton(phone, 'Dĺžka zmeny, ');
    await pressButton(phone, 'Predĺžiť');
    await pressButton(phone, /^Zavrieť$/);
    await captureScreen(phone, 'company-settings--discard');
    await pressButton(phone, 'Zahodiť úpravy');
    await pressButton(phone, 'IČO');
    await fillField(phone, 'IČO', '12 345');
    await pressButton(phone, 'Uložiť úpravy');
    await captureScreen(phone, 'company-editor--error');
    await phone.updateSettings({ isAirplaneMode: true });
    await fillField(phone, 'IČO', '87 654 321');
    await pressButton(phone, 'Uložiť úpravy');
    await waitForText(phone, 'Čaká na odoslanie');
    await pressButton(phone, /^Zmeniť$/);
    await captureScreen(phone, 'company-settings--offline-renewal');
  },

  async 'company-members'(demo, captureScreen) {
    const phone = await demo.openPhone('owner');
    await openMember(phone, 'Milan Šimko');
    await pressButton(phone, 'Pozvať do aplikácie');
    await getControl(phone, /^Pozvať$/).waitFor();
    await captureScreen(phone, 'member--invited');
    await pressButton(phone, 'Rola, ');
    await getControl(phone, 'Vedúci', 'radio').click();
    await captureScreen(phone, 'member--role');
    await pressButton(phone, 'Zavrieť');
    await pressButton(phone, 'Upraviť člena');
    await captureScreen(phone, 'member-editor--filled');
    await pressButton(phone, 'Zavrieť');
    await pressButton(phone, 'Späť');
    await captureScreen(phone, 'member-list--filled', phone.getByRole('textbox', { name: 'Hľadať meno' }));

    await pressButton(phone, 'Pridať pracovníka');
    await fillField(phone, 'Meno a priezvisko', 'Štefan Novák');
    await pressButton(phone, 'Pridať pracovníka');
    await getControl(phone, 'Upraviť člena').waitFor();
    await phone.restartApp();
    await waitForText(phone, 'Nový člen nemá zákazku');
    await captureScreen(phone, 'home--new-member', getControl(phone, 'Nový člen'));
    await pressButton(phone, 'Nový člen nemá zákazku');
    await getControl(phone, 'Bytový dom Lipová', 'checkbox').click();
    await phone.getByRole('checkbox', { name: 'Bytový dom Lipová', checked: true }).waitFor();
    await captureScreen(phone, 'member-projects--filled');
  },

  async 'company-deactivation'(demo, captureScreen) {
    const workerPhone = await demo.openPhone('worker');
    await checkIn(workerPhone);
    const ownerPhone = await demo.openPhone('owner');
    await workerPhone.updateSettings({ isAirplaneMode: true });
    await pressButton(workerPhone, 'Zapísať odchod');
    await openMember(ownerPhone, 'Jozef Baláž');
    await pressButton(ownerPhone, 'Ukončiť prístup');
    await waitForText(ownerPhone, 'Telefón sa synchronizoval');
    await waitForText(ownerPhone, 'Nevrátené náradie');
    await captureScreen(ownerPhone, 'member--deactivation');
    await pressButton(ownerPhone, 'Ukončiť prístup');
    await waitForText(ownerPhone, 'Prístup je ukončený');
    await captureScreen(
      ownerPhone,
      'member--deactivated',
      ownerPhone.getByRole('heading', { name: 'Jozef Baláž' }).last(),
    );
    await workerPhone.updateSettings({ isAirplaneMode: false });
    await waitForText(workerPhone, 'Nemáte prístup');
    await captureScreen(workerPhone, 'member-access--ended');
  },

  async 'company-ownership'(demo, captureScreen) {
    const phone = await demo.openPhone('owner');
    await openTab(phone, 'Profil');
    await pressButton(phone, 'Vymazať účet');
    await captureScreen(phone, 'company-ownership--last-owner');
    await pressButton(phone, 'Odovzdať firmu');
    await getControl(phone, 'Peter Hudák', 'radio').click();
    await captureScreen(phone, 'company-ownership--transfer');
    await pressButton(phone, /^Zavrieť$/);
    await pressButton(phone, /^Uzavrieť firmu/);
    await captureScreen(phone, 'company-closing--empty');
  },
};
