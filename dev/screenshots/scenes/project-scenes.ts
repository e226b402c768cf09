import { fillField, openProject, openTab, pressButton, waitForText } from '../../browser/phone-steps';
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
    await pressButton(phone, 'Partia');
    await captureScreen(phone, 'project-editor--crew');
    await pressButton(phone, 'Hotovo');
    await pressButton(phone, 'Začiatok');
    await captureScreen(phone, 'project-editor--date');
    await pressButton(phone, 'Hotovo');
    await pressButton(phone, 'Zavrieť');
    await captureScreen(phone, 'project-editor--discard');
  },

  async 'projects-export'(demo, captureScreen) {
    const phone = await demo.openPhone('manager');
    await openProject(phone);
    await pressButton(phone, 'Ďalšie možnosti');
    await captureScreen(phone, 'project--menu');
    await pressButton(phone, 'Export výkazu');
    await waitForText(phone, 'Stavebný denník,');
    await captureScreen(phone, 'export--filled');
  },

  async 'projects-lifecycle'(demo, captureScreen) {
    const phone = await demo.openPhone('manager');
    await openProject(phone, 'Skladová hala Zavar');
    await pressButton(phone, 'Ďalšie možnosti');
    await pressButton(phone, 'Vymazať zákazku');
    await captureScreen(phone, 'project-delete--refused');
    await pressButton(phone, 'Rozumiem');
    await pressButton(phone, 'Ďalšie možnosti');
    await pressButton(phone, 'Uzavrieť zákazku');
    await captureScreen(phone, 'project--close');
    await pressButton(phone, 'Uzavrieť zákazku');
    await waitForText(phone, /Uzavretá dnes/);
    await captureScreen(phone, 'project--closed');
    await pressButton(phone, 'Ďalšie možnosti');
    await pressButton(phone, 'Vymazať zákazku');
    await captureScreen(phone, 'project-delete--export');
    await pressButton(phone, 'Pokračovať vo vymazaní');
    await captureScreen(phone, 'project-delete--confirm');
    await pressButton(phone, 'Vymazať zákazku');
    await waitForText(phone, 'Zákazka je vymazaná');
    await captureScreen(phone, 'project-delete--done');
  },
};
