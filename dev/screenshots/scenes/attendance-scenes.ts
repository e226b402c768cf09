import { pickTime } from '../../browser/attendance-steps';
import {
  fillField,
  getControl,
  openTab,
  pressButton,
  waitForText,
  waitUntilToastCloses,
} from '../../browser/phone-steps';
import type { Scene } from '../scene';

export const attendanceScenes: Record<string, Scene> = {
  async 'attendance-grid'(demo, captureScreen) {
    const phone = await demo.openPhone('manager');
    await openTab(phone, 'Dochádzka');
    await getControl(phone, 'Príchod partie').waitFor();
    await captureScreen(phone, 'attendance--today');
    await pressButton(phone, 'Predchádzajúci deň');
    await waitForText(phone, 'chýba');
    await captureScreen(phone, 'attendance--grid');
    await pressButton(phone, 'Ondrej Žiak, ');
    await pickTime(phone, /^Odchod,/, '16:30');
    await pressButton(phone, 'Uložiť opravu');
    await captureScreen(phone, 'attendance--correction');
    await pressButton(phone, 'Vyradiť zmenu');
    await captureScreen(phone, 'attendance--discard');
    await pressButton(phone, 'Ponechať');
    await getControl(phone, 'Zabudnutý odchod', 'radio').click();
    await pressButton(phone, 'Uložiť opravu');
    await getControl(phone, 'Ondrej Žiak, Opravené').evaluate((row) => row.scrollIntoView({ block: 'center' }));
    await waitUntilToastCloses(phone);
    await captureScreen(phone, 'attendance--corrected');
    await pressButton(phone, 'Ondrej Žiak, Opravené');
    await captureScreen(phone, 'attendance--correction-history', getControl(phone, 'Celý mesiac'));
    await pressButton(phone, 'Celý mesiac');
    await waitForText(phone, 'január 2027');
    await captureScreen(phone, 'attendance--member-month');
    await pressButton(phone, 'Späť');
    await openTab(phone, 'Domov');
    await pressButton(phone, 'Zmena zapísaná dvakrát');
    await waitForText(phone, 'Ktorá zmena platí?');
    await captureScreen(phone, 'attendance--duplicate');
    await pressButton(phone, 'Ponechať vybranú');
    await openTab(phone, 'Domov');
    await pressButton(phone, 'Príchod mimo stavby');
    await captureScreen(phone, 'attendance--confirmation');
  },

  async 'attendance-crew'(demo, captureScreen) {
    const phone = await demo.openPhone('manager');
    await openTab(phone, 'Dochádzka');
    await phone.updateSettings({ isAirplaneMode: true });
    await pressButton(phone, 'Odchod partie');
    await captureScreen(phone, 'attendance--crew-out');
    await pressButton(phone, 'Zapísať odchod');
    await waitForText(phone, 'Čaká na odoslanie');
    await waitUntilToastCloses(phone);
    await captureScreen(phone, 'attendance--offline', phone.getByText('Čaká na odoslanie').visible().first());
    await pressButton(phone, 'Príchod partie');
    await getControl(phone, 'Zapísať príchod (3)').waitFor();
    await waitUntilToastCloses(phone);
    await captureScreen(phone, 'attendance--crew-in');
    await pressButton(phone, 'Pridať pracovníka');
    await fillField(phone, 'Meno a priezvisko', 'Štefan Lakatoš');
    await captureScreen(phone, 'attendance--new-member');
    await pressButton(phone, 'Pridať pracovníka');
    await getControl(phone, 'Zapísať príchod (4)').waitFor();
    await waitUntilToastCloses(phone);
    await captureScreen(phone, 'attendance--member-added', getControl(phone, 'Štefan Lakatoš', 'checkbox'));
  },

  async 'attendance-entries'(demo, captureScreen) {
    const phone = await demo.openPhone('manager');
    await openTab(phone, 'Dochádzka');
    await pressButton(phone, 'Predchádzajúci deň');
    await pressButton(phone, 'Predchádzajúci deň');
    await waitForText(phone, 'Žiadna dochádzka');
    await captureScreen(phone, 'attendance--empty');
    await pressButton(phone, 'Neprítomnosť');
    await pressButton(phone, 'Kto chýba');
    await getControl(phone, 'Milan Šimko', 'checkbox').click();
    await getControl(phone, 'Jozef Baláž', 'checkbox').click();
    await pressButton(phone, 'Hotovo');
    await getControl(phone, 'Zlé počasie', 'radio').click();
    await captureScreen(phone, 'attendance--new-absence');
    await pressButton(phone, 'Zapísať neprítomnosť');
    await pressButton(phone, 'Milan Šimko, Zlé počasie');
    await captureScreen(phone, 'attendance--absence');
    await pressButton(phone, 'Vymazať neprítomnosť');
    await captureScreen(phone, 'attendance--absence-deletion');
    await pressButton(phone, 'Ponechať');
    await pressButton(phone, 'Doplniť zmenu');
    await pressButton(phone, 'Pracovník, ');
    await getControl(phone, 'Tomáš Ďurica', 'radio').click();
    await captureScreen(phone, 'attendance--new-shift');
  },

  async 'attendance-month'(demo, captureScreen) {
    const phone = await demo.openPhone('worker');
    await openTab(phone, 'Dochádzka');
    await pressButton(phone, 'Predchádzajúci mesiac');
    await waitForText(phone, '17 odpracovaných dní');
    // At a large font size the month is a list, which has no day to select.
    const dayCell = getControl(phone, '16. decembra', 'radio');
    if (await dayCell.isVisible()) await dayCell.click();
    await captureScreen(phone, 'attendance--month');
    await pressButton(phone, 'Nasledujúci mesiac');
    await pressButton(phone, 'Nasledujúci mesiac');
    await waitForText(phone, '0 odpracovaných dní');
    await captureScreen(phone, 'attendance--month-empty');
  },

  async 'attendance-export'(demo, captureScreen) {
    const phone = await demo.openPhone('manager');
    await openTab(phone, 'Dochádzka');
    await pressButton(phone, 'Export');
    await waitForText(phone, /Výkaz dochádzky/);
    await captureScreen(phone, 'export--attendance');
    await pressButton(phone, 'Zavrieť');
    await pressButton(phone, /^Deň a\szákazka, /);
    await captureScreen(phone, 'attendance--project-filter');
    await pressButton(phone, 'Zavrieť');
    await pressButton(phone, 'Ďalšie možnosti');
    await captureScreen(phone, 'attendance--menu');
    await pressButton(phone, 'Moja dochádzka');
    await waitForText(phone, 'január 2027');
    await captureScreen(phone, 'attendance--own-month');
  },
};
