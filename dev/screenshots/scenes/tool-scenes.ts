import {
  fillField,
  getControl,
  openTab,
  pressButton,
  registerOwner,
  waitForText,
  waitUntilSent,
} from '../../browser/phone-steps';
import type { Scene } from '../scene';
import { updateDemoDatabase } from '../update-demo-database';

export const toolScenes: Record<string, Scene> = {
  async 'tools-manager'(demo, captureScreen) {
    const phone = await demo.openPhone('manager');
    await openTab(phone, 'Náradie');
    await waitForText(phone, 'Aku vŕtačka');
    await captureScreen(phone, 'tool-list--filled');
    await pressButton(phone, /^Búracie kladivo, /);
    await captureScreen(phone, 'tool--overdue');
    await pressButton(phone, 'Odovzdať…');
    await getControl(phone, 'Ľuboš Kráľ', 'radio').click();
    await captureScreen(phone, 'tool--handover', phone.getByRole('textbox', { name: 'Hľadať meno' }));
    await pressButton(phone, 'Odovzdať náradie');
    await waitForText(phone, 'od dneška');
    await pressButton(phone, 'Ďalšie možnosti');
    await captureScreen(phone, 'tool--menu');
    await pressButton(phone, 'Predĺžiť prenájom');
    await captureScreen(phone, 'tool--extend');
    await pressButton(phone, 'Predĺžiť prenájom');
    await pressButton(phone, 'Ďalšie možnosti');
    await pressButton(phone, 'Nahlásiť stratu');
    await waitForText(phone, 'Nahlásiť stratu?');
    await captureScreen(phone, 'tool--report-loss');
    await pressButton(phone, 'Nahlásiť stratu');
    await waitForText(phone, 'Našlo sa');
    await waitUntilSent(phone);
    await captureScreen(phone, 'tool--lost');
    await pressButton(phone, 'Späť');
    await pressButton(phone, 'Hľadať');
    await fillField(phone, 'Názov, číslo, meno alebo zákazka', 'žeriav');
    await captureScreen(phone, 'tool-list--no-match');
    await pressButton(phone, 'Pridať');
    await pressButton(phone, 'Uložiť náradie');
    await captureScreen(phone, 'tool-editor--error');
    await fillField(phone, 'Názov náradia', 'Elektrocentrála');
    await getControl(phone, 'Prenajaté', 'radio').click();
    await captureScreen(phone, 'tool-editor--filled');
    await phone.updateSettings({ isAirplaneMode: true });
    await pressButton(phone, 'Uložiť náradie');
    await waitForText(phone, 'zatiaľ nikto neprevzal');
    await captureScreen(phone, 'tool--pending');
  },

  async 'tools-conflict'(demo, captureScreen) {
    const managerPhone = await demo.openPhone('manager');
    const phone = await demo.openPhone('worker');
    await phone.updateSettings({ isAirplaneMode: true });
    for (const takingPhone of [managerPhone, phone]) {
      await openTab(takingPhone, 'Náradie');
      await pressButton(takingPhone, 'Prevziať: Rotačný laser');
    }
    await getControl(managerPhone, /^Rotačný laser, Peter Hudák(?!.*Čaká)/).waitFor();
    await waitForText(phone, 'Čaká na odoslanie');
    await captureScreen(phone, 'tool-list--pending', getControl(phone, /^Rotačný laser, /));
    await pressButton(phone, /^Aku vŕtačka, /);
    await waitForText(phone, 'Toto náradie vám odovzdá');
    await captureScreen(phone, 'tool--read-only');
    await pressButton(phone, 'Späť');
    await getControl(phone, 'Moje', 'radio').click();
    await phone.updateSettings({ isAirplaneMode: false });
    await waitForText(phone, 'Toto náradie má teraz Peter Hudák.');
    await captureScreen(phone, 'tool-list--conflict');
    await openTab(phone, 'Domov');
    await pressButton(phone, '1 položka sa neodoslala');
    await captureScreen(phone, 'sync--tool-conflict', phone.getByRole('alert').last());
    await pressButton(phone, 'Späť');
    await openTab(phone, 'Náradie');
    await pressButton(phone, 'Zahodiť zápis');
    await captureScreen(phone, 'tool-list--discard-move');
  },

  async 'tools-long-word'(demo, captureScreen) {
    await updateDemoDatabase(demo, (database) => [
      database.updateTable('tools').set({ name: 'Elektropneumatické kladivo' }).where('name', '=', 'Rotačný laser'),
    ]);
    const phone = await demo.openPhone('manager');
    await openTab(phone, 'Náradie');
    await getControl(phone, 'V sklade', 'radio').click();
    await captureScreen(phone, 'tool-list--long-word', getControl(phone, /^Prevziať: Elektro/));
    await pressButton(phone, /^Elektropneumatické kladivo, /);
    await waitForText(phone, 'História');
    await captureScreen(phone, 'tool--long-word');
  },

  async 'tools-archive'(demo, captureScreen) {
    const phone = await demo.openPhone('manager');
    await openTab(phone, 'Náradie');
    await pressButton(phone, /^Rotačný laser, /);
    await pressButton(phone, 'Ďalšie možnosti');
    await pressButton(phone, 'Vyradiť do archívu');
    await waitForText(phone, 'Vyradiť náradie?');
    await pressButton(phone, 'Vyradiť do archívu');
    await getControl(phone, 'Obnoviť z archívu').waitFor();
    await waitUntilSent(phone);
    await captureScreen(phone, 'tool--archived');
    await pressButton(phone, 'Späť');
    await pressButton(phone, 'Zobraziť archív');
    await captureScreen(phone, 'tool-list--archive', getControl(phone, 'Skryť archív'));
  },

  async 'tools-empty'(demo, captureScreen) {
    const phone = await demo.openPhone(null);
    await registerOwner(demo, phone);
    await openTab(phone, 'Náradie');
    await captureScreen(phone, 'tool-list--empty');
    await pressButton(phone, 'Pridať prvé náradie');
    await fillField(phone, 'Názov náradia', 'Aku vŕtačka');
    await pressButton(phone, 'Uložiť náradie');
    await pressButton(phone, /^Prevziať$/);
    await getControl(phone, 'Vrátiť do skladu').waitFor();
    await waitUntilSent(phone);
    await captureScreen(phone, 'tool--sole-trader');
    await pressButton(phone, 'Späť');
    await captureScreen(phone, 'tool-list--sole-trader');
  },
};
