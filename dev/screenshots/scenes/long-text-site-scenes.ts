import { openCompanySettings } from '../../browser/company-steps';
import { getControl, openProject, openTab, pressButton, waitForText } from '../../browser/phone-steps';
import { lengthenDemoTexts } from '../lengthen-demo-texts';
import type { Scene } from '../scene';

export const longTextSiteScenes: Record<string, Scene> = {
  async 'long-texts-project-tabs'(demo, captureScreen) {
    await lengthenDemoTexts(demo);
    const phone = await demo.openPhone('manager');
    await openProject(phone);
    await openTab(phone, 'Úlohy');
    await waitForText(phone, 'Po termíne');
    await captureScreen(phone, 'tasks--long-texts');
    await pressButton(phone, 'Zakryť čerstvý betón');
    await waitForText(phone, 'Kto to urobí');
    await captureScreen(phone, 'task--long-texts');
    await pressButton(phone, 'Ďalšie možnosti');
    await pressButton(phone, 'Upraviť úlohu');
    await waitForText(phone, 'Čo treba urobiť');
    await captureScreen(phone, 'task-editor--long-texts');
    await pressButton(phone, 'Zavrieť');
    await pressButton(phone, 'Späť');

    await openTab(phone, 'Fotky');
    await waitForText(phone, '6 fotiek');
    await pressButton(phone, 'Preklad nad oknom');
    await waitForText(phone, 'Fotka 4 z');
    await captureScreen(phone, 'photo-viewer--long-texts');
    await pressButton(phone, /^Označiť$/);
    await waitForText(phone, 'Uložiť označenie');
    await captureScreen(phone, 'photo-annotator--long-texts');
    await pressButton(phone, 'Zavrieť');
    await pressButton(phone, 'Zavrieť');

    await openTab(phone, 'Materiál');
    await waitForText(phone, 'Materiál na stavbe');
    await captureScreen(phone, 'materials--long-texts');
    await pressButton(phone, /^Cement /);
    await waitForText(phone, 'História');
    await captureScreen(phone, 'material--long-texts');
    await pressButton(phone, 'Ručne');
    await waitForText(phone, 'Zostatok bude');
    await captureScreen(phone, 'material-editor--long-texts');
    await pressButton(phone, 'Zavrieť');
    await pressButton(phone, 'Späť');

    await openTab(phone, 'Chat');
    await getControl(phone, /7:56: Stačí/).waitFor();
    await captureScreen(phone, 'chat--long-texts');
  },

  async 'long-texts-owner'(demo, captureScreen) {
    await lengthenDemoTexts(demo);
    const phone = await demo.openPhone('owner');
    await openTab(phone, 'Náradie');
    await waitForText(phone, 'Prenajaté');
    await captureScreen(phone, 'tool-list--long-texts');
    await pressButton(phone, /^Búracie kladivo /);
    await waitForText(phone, 'Odovzdané');
    await captureScreen(phone, 'tool--long-texts');
    await captureScreen(phone, 'tool--history-long-texts', phone.getByText(/^Prevzaté /).first());
    await pressButton(phone, 'Odovzdať…');
    await waitForText(phone, 'Komu odovzdať?');
    await captureScreen(phone, 'tool--handover-long-texts');
    await pressButton(phone, 'Zavrieť');
    await pressButton(phone, 'Ďalšie možnosti');
    await pressButton(phone, 'Upraviť náradie');
    await waitForText(phone, 'Čie je to náradie');
    await captureScreen(phone, 'tool-editor--long-texts');
    await pressButton(phone, 'Zavrieť');
    await pressButton(phone, 'Späť');

    await openTab(phone, 'Profil');
    await captureScreen(phone, 'profile--long-texts');
    await openCompanySettings(phone);
    await captureScreen(phone, 'company-settings--long-texts');
    await pressButton(phone, 'Všetci členovia');
    await waitForText(phone, 'Vo firme');
    await captureScreen(phone, 'member-list--long-texts');
    await pressButton(phone, 'Andrej Vlček');
    await getControl(phone, 'Upraviť člena').waitFor();
    await captureScreen(phone, 'member--long-texts');
  },
};
