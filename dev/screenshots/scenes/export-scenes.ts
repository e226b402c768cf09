import { getControl, openProject, openTab, pressButton, waitForText } from '../../browser/phone-steps';
import {
  disconnectAfterPrefetch,
  rejectRequests,
  stallDownloads,
  stallRequests,
  UPLOAD_URL_PATTERN,
} from '../network-faults';
import type { Scene } from '../scene';

const REPORT_URL_PATTERN = /\/reports\//;

export const exportScenes: Record<string, Scene> = {
  async 'export-log'(demo, captureScreen) {
    const phone = await demo.openPhone('manager');
    await openTab(phone, 'Profil');
    await pressButton(phone, 'Export výkazu');
    await waitForText(phone, /^Stavebný denník,?\s\d/);
    await captureScreen(phone, 'export--filled');
    await pressButton(phone, 'Bytový dom Lipová, Lipová 14, Trnava');
    await captureScreen(phone, 'export--project-picker');
    await pressButton(phone, 'Zavrieť');
    await phone.getByText('s logom firmy').scrollIntoViewIfNeeded();
    await stallRequests(phone, REPORT_URL_PATTERN);
    await pressButton(phone, 'Vytvoriť a zdieľať');
    await waitForText(phone, 'Vytvárame výkaz');
    await captureScreen(phone, 'export--busy');
    await pressButton(phone, 'Zrušiť');
    await phone.unrouteAll();
    await stallDownloads(phone, REPORT_URL_PATTERN);
    await pressButton(phone, 'Vytvoriť a zdieľať');
    await getControl(phone, /Sťahujeme… [2-9]\d/).waitFor();
    await captureScreen(phone, 'export--downloading');
  },

  async 'export-unsent'(demo, captureScreen) {
    const phone = await demo.openPhone('manager');
    await openProject(phone);
    await stallRequests(phone, UPLOAD_URL_PATTERN);
    await pressButton(phone, 'Fotiť');
    await pressButton(phone, 'Uložiť do denníka');
    await pressButton(phone, 'Ďalšie možnosti');
    await pressButton(phone, 'Export výkazu');
    await waitForText(phone, 'Neodoslaná časť denníka');
    await waitForText(phone, 'nepodpísaný deň');
    await captureScreen(phone, 'export--unsent');
  },

  async 'export-failures'(demo, captureScreen) {
    const phone = await demo.openPhone('manager');
    await openTab(phone, 'Profil');
    await pressButton(phone, 'Export výkazu');
    await disconnectAfterPrefetch(phone);
    await waitForText(phone, 'až po pripojení');
    await captureScreen(phone, 'export--offline');
    await phone.updateSettings({ isAirplaneMode: false });
    await phone.getByText('až po pripojení').waitFor({ state: 'hidden' });
    await rejectRequests(phone, REPORT_URL_PATTERN, 'internal_error');
    await pressButton(phone, 'Vytvoriť a zdieľať');
    await waitForText(phone, 'Server má poruchu');
    await captureScreen(phone, 'export--error');
  },
};
