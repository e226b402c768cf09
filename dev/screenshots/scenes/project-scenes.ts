import { fillField, getControl, openProject, openTab, pressButton, waitForText } from '../../browser/phone-steps';
import type { Scene } from '../scene';

export const projectScenes: Record<string, Scene> = {
  async 'projects-editor'(demo, captureScreen) {
    const phone = await demo.openPhone('manager', { settings: { locationPermission: 'undetermined' } });
    await openTab(phone, 'Zákazky');
    await waitForText(phone, /\d na stavbe/);
    await captureScreen(phone, 'project-list--filled');
    await fillField(phone, 'Hľadať názov, klienta alebo adresu', 'most');
    await captureScreen(phone, 'project-list--no-match');
    await pressButton(phone, 'Nová zákazka');
    await pressButton(phone, 'Uložiť zákazku');
    await captureScreen(phone, 'project-editor--error');
    await fillField(phone, 'Názov zákazky', 'Bytový dom Lipová');
    await fillField(phone, 'Klient', 'Rezidencia Lipová s.r.o.');
    await fillField(phone, 'Adresa', 'Lipová 14, 917 01 Trnava');
    await pressButton(phone, 'Hľadať adresu');
    await waitForText(phone, 'okres Trnava');
    await captureScreen(phone, 'project-editor--address-search');
    await pressButton(phone, 'okres Trnava');
    await captureScreen(phone, 'project-editor--filled');
    await pressButton(phone, 'Zväčšiť okruh');
    await captureScreen(phone, 'project-editor--radius', getControl(phone, 'Zväčšiť okruh'));
    await pressButton(phone, 'Partia');
    await getControl(phone, 'Andrej Vlček', 'checkbox').click();
    await captureScreen(phone, 'project-editor--crew', phone.getByRole('textbox', { name: 'Hľadať meno' }));
    await pressButton(phone, 'Hotovo');
    await pressButton(phone, 'Začiatok');
    await captureScreen(phone, 'project-editor--date');
    await pressButton(phone, 'Hotovo');
    await pressButton(phone, 'Zavrieť');
    await captureScreen(phone, 'project-editor--discard');
  },

  async 'projects-lifecycle'(demo, captureScreen) {
    const phone = await demo.openPhone('manager');
    await openProject(phone, 'Skladová hala Zavar');
    await pressButton(phone, 'Ďalšie možnosti');
    await captureScreen(phone, 'project--menu');
    await pressButton(phone, 'Vymazať zákazku');
    await waitForText(phone, 'Zákazka sa nedá vymazať');
    await captureScreen(phone, 'project-delete--refused');
    await pressButton(phone, 'Rozumiem');
    await pressButton(phone, 'Ďalšie možnosti');
    await pressButton(phone, 'Uzavrieť zákazku');
    await captureScreen(phone, 'project--close');
    await pressButton(phone, 'Uzavrieť zákazku');
    await waitForText(phone, /Uzavretá dnes/);
    await captureScreen(phone, 'project--closed');
    await openTab(phone, 'Úlohy');
    await captureScreen(phone, 'tasks--closed');
    await openTab(phone, 'Chat');
    await waitForText(phone, 'Žiadne správy');
    await captureScreen(phone, 'chat--closed');
    await pressButton(phone, 'Ďalšie možnosti');
    await pressButton(phone, 'Vymazať zákazku');
    await waitForText(phone, 'Najprv si uložte denník');
    await captureScreen(phone, 'project-delete--export');
    await pressButton(phone, 'Aj tak vymazať…');
    await captureScreen(phone, 'project-delete--confirm');
    await pressButton(phone, 'Vymazať zákazku');
    await waitForText(phone, 'Zákazka je vymazaná');
    await captureScreen(phone, 'project-delete--done');
  },

  async 'projects-no-access'(demo, captureScreen) {
    const workerPhone = await demo.openPhone('worker');
    await openProject(workerPhone);
    const managerPhone = await demo.openPhone('manager', { settings: { locationPermission: 'denied' } });
    await openProject(managerPhone);
    await managerPhone.updateSettings({ isAirplaneMode: true });
    await pressButton(managerPhone, 'Ďalšie možnosti');
    await pressButton(managerPhone, 'Upraviť zákazku');
    await pressButton(managerPhone, 'Použiť moju polohu');
    await captureScreen(managerPhone, 'project-editor--permission-denied');
    await pressButton(managerPhone, 'Teraz nie');
    await pressButton(managerPhone, 'Partia');
    await getControl(managerPhone, 'Jozef Baláž', 'checkbox').click();
    await pressButton(managerPhone, 'Hotovo');
    await captureScreen(managerPhone, 'project-editor--offline', managerPhone.getByText('GPS:'));
    await pressButton(managerPhone, 'Uložiť zákazku');
    await pressButton(managerPhone, 'Späť');
    await captureScreen(
      managerPhone,
      'project-list--pending',
      managerPhone.getByText('Čaká na odoslanie').visible().last(),
    );
    await managerPhone.updateSettings({ isAirplaneMode: false });
    await waitForText(workerPhone, 'Nemáte prístup');
    await captureScreen(workerPhone, 'project--no-access');
  },
};
