import {
  dictateSentence,
  fillField,
  getControl,
  holdRecordButton,
  openProject,
  pressButton,
  waitForText,
} from '../../browser/phone-steps';
import { closeProject } from '../../browser/project-steps';
import type { Scene } from '../scene';

const SENTENCE =
  'ráno sme liali betón do venca, tri a pol kubíka, bager tu bol do obeda a doviezli nám osem paliet tehál';
const LIMIT_WARNING_MS = 270_000;

export const logScenes: Record<string, Scene> = {
  async 'log-dictation'(demo, captureScreen) {
    const phone = await demo.openPhone('manager', { settings: { sentence: SENTENCE } });
    await openProject(phone);
    await waitForText(phone, 'Peter Hudák');
    await captureScreen(phone, 'log-day--filled');
    await holdRecordButton(phone);
    await waitForText(phone, 'paliet tehál |');
    await captureScreen(phone, 'recording--held');
    await phone.mouse.move(195, 600, { steps: 5 });
    await phone.mouse.up();
    await captureScreen(phone, 'recording--locked');
    await pressButton(phone, 'Zrušiť nahrávanie');
    await captureScreen(phone, 'recording--discard');
    await pressButton(phone, 'Nahrávať ďalej');

    // The formatter answers only after the processing state is captured.
    await phone.route('**/formatter', async (route) => {
      await waitForText(phone, 'Spracúvame záznam');
      await captureScreen(phone, 'log-draft--processing', phone.getByRole('progressbar').visible().last());
      await route.continue();
    });
    await pressButton(phone, 'Ukončiť a spracovať');
    await waitForText(phone, 'Zostane');
    await captureScreen(phone, 'log-draft--filled');
    await pressButton(phone, 'Počasie');
    await getControl(phone, 'Polooblačno', 'radio').click();
    await captureScreen(phone, 'log-draft--weather');
    await pressButton(phone, 'Zapísať počasie');
    await pressButton(phone, 'Stroje');
    await captureScreen(phone, 'log-draft--machines');
    await pressButton(phone, 'Hotovo');
    await pressButton(phone, /^Pridať$/);
    await captureScreen(phone, 'log-draft--add-material');
  },

  async 'log-offline'(demo, captureScreen) {
    const phone = await demo.openPhone('manager', {
      settings: { sentence: 'bol tu dozor, pozrel veniec, máme ho na noc prikryť' },
    });
    await demo.setFaults({ isFormatterFailing: true, isWeatherFailing: true });
    await openProject(phone);
    await phone.updateSettings({ microphonePermission: 'denied' });
    await pressButton(phone, 'Podržte a diktujte');
    await waitForText(phone, 'povoliť mikrofón');
    await captureScreen(phone, 'recording--permission-denied');
    await pressButton(phone, 'Teraz nie');
    await phone.getByRole('dialog').waitFor({ state: 'detached' });
    await phone.updateSettings({ microphonePermission: 'granted' });
    await dictateSentence(phone);
    await getControl(phone, 'Prehrať nahrávku').waitFor();
    await captureScreen(phone, 'log-draft--error');
    await pressButton(phone, 'Späť');
    await phone.updateSettings({ isAirplaneMode: true });
    await pressButton(phone, /^Písať$/);
    await fillField(phone, 'Čo sa na stavbe dialo', 'chalani domurovali priečky v byte štyri, minuli dve palety tehál');
    await captureScreen(phone, 'typed-entry--filled');
    await pressButton(phone, 'Upraviť spisovne');
    await waitForText(phone, 'Záznam čaká na signál');
    await captureScreen(phone, 'log-draft--offline');
    await pressButton(phone, 'Späť do denníka');
    await captureScreen(phone, 'log-day--offline', phone.getByText('Čaká na signál', { exact: true }));
    await captureScreen(phone, 'log-day--failed-draft', getControl(phone, 'Upraviť ručne'));
    await pressButton(phone, 'Podržte a diktujte');
    await waitForText(phone, 'Nahrávame zvuk');
    await captureScreen(phone, 'recording--offline');
  },

  async 'log-time-limit'(demo, captureScreen) {
    const phone = await demo.openPhone('manager', { settings: { sentence: SENTENCE } });
    await openProject(phone);
    await pressButton(phone, 'Podržte a diktujte');
    await waitForText(phone, 'paliet tehál |');
    await phone.evaluate((offsetMs) => {
      const getRealNow = performance.now.bind(performance);
      performance.now = () => getRealNow() + offsetMs;
    }, LIMIT_WARNING_MS);
    await waitForText(phone, /^4:3\d$/);
    await captureScreen(phone, 'recording--near-limit');
  },

  async 'log-closed-project'(demo, captureScreen) {
    const ownerPhone = await demo.openPhone('owner');
    const phone = await demo.openPhone('manager');
    await openProject(phone);
    await dictateSentence(phone);
    await waitForText(phone, 'Zostane');
    await closeProject(ownerPhone);
    await waitForText(phone, 'Zákazka je uzavretá. Znova');
    await captureScreen(phone, 'log-draft--closed-project');
  },
};
