import { drawSignature, getSavedSignatures, getSignaturePad } from '../../browser/log-steps';
import {
  fillField,
  getControl,
  openProject,
  pressButton,
  waitForText,
  waitUntilSent,
  waitUntilToastCloses,
} from '../../browser/phone-steps';
import { disconnectAfterPrefetch } from '../network-faults';
import type { Scene } from '../scene';

export const logHistoryScenes: Record<string, Scene> = {
  async 'log-signing'(demo, captureScreen) {
    const phone = await demo.openPhone('manager');
    await openProject(phone);
    await waitForText(phone, 'Samostatné fotky');
    await pressButton(phone, /^Podpísať$/);
    await captureScreen(phone, 'log-sign-off--empty');
    await drawSignature(phone, 'Peter Hudák');
    await captureScreen(phone, 'log-sign-off--drawn', getSignaturePad(phone));
    await pressButton(phone, 'Podpísať a uzamknúť');
    await waitForText(phone, 'Deň je podpísaný');
    await waitUntilToastCloses(phone);
    await captureScreen(phone, 'log-day--signed', getSavedSignatures(phone).first());
    await pressButton(phone, 'Podpis dozoru');
    await waitForText(phone, 'Prečítajte si');
    await captureScreen(phone, 'log-countersign--day');
    await fillField(phone, 'Meno a priezvisko', 'Ing. Jana Horváthová');
    await drawSignature(phone, 'Ing. Jana Horváthová');
    await captureScreen(phone, 'log-countersign--drawn', getSignaturePad(phone));
    await pressButton(phone, 'Podpísať ako dozor');
    await waitForText(phone, 'Vráťte telefón');
    await captureScreen(phone, 'log-countersign--saved');
    await pressButton(phone, 'Som vedúci');
    await getControl(phone, 'utorok 5.', 'radio').click();
    await pressButton(phone, /^Dodatok$/);
    await waitForText(phone, 'Dodatky po podpise');
    await captureScreen(phone, 'log-day--addendum', phone.getByText('Po skončení prác'));
    await pressButton(phone, 'Vyberte deň');
    await pressButton(phone, 'Predchádzajúci mesiac');
    await getControl(phone, /1\. decembra, .*podpísané/, 'radio').waitFor();
    await captureScreen(phone, 'log-calendar--month', getControl(phone, 'Predchádzajúci mesiac'));
  },

  async 'log-entry'(demo, captureScreen) {
    const phone = await demo.openPhone('manager');
    await openProject(phone);
    // At a large font size, the oldest entry is rendered only once the list has scrolled.
    await getControl(phone, 'Hľadať v denníku').hover();
    await pressButton(phone, /^7:20, /);
    await pressButton(phone, 'Upraviť záznam');
    await fillField(phone, 'Text záznamu', 'Vykonala sa kontrola debnenia venca na 2. NP. Dve podpery boli doplnené.');
    await captureScreen(phone, 'log-entry--editor');
    await pressButton(phone, 'Uložiť úpravy');
    await waitForText(phone, 'Úpravy sú uložené');
    await waitUntilToastCloses(phone);
    await captureScreen(
      phone,
      'log-entry--edited',
      phone
        .getByText(/^Upravené/)
        .visible()
        .last(),
    );
    await pressButton(phone, /^Vymazať$/);
    await captureScreen(phone, 'log-entry--delete');
    await pressButton(phone, 'Vymazať záznam');
    await waitForText(phone, 'Záznam je vymazaný');
    await pressButton(phone, 'Otvoriť celý deň');
    await getControl(phone, 'vymazaný záznam').waitFor();
    await waitUntilSent(phone);
    await getControl(phone, 'Hľadať v denníku').hover();
    await captureScreen(
      phone,
      'log-day--deleted-entry',
      phone
        .getByText(/^Vymazané/)
        .visible()
        .last(),
    );
    await pressButton(phone, 'Hľadať v denníku');
    // Only in a browser, the tab pager blurs the field when its hidden screen loses its width.
    await phone.getByRole('textbox', { name: 'Text, materiál alebo stroj' }).click();
    await captureScreen(phone, 'log-search--empty');
    await fillField(phone, 'Text, materiál alebo stroj', 'azbest');
    await waitForText(phone, 'Nič sme nenašli');
    await captureScreen(phone, 'log-search--no-match');
    await fillField(phone, 'Text, materiál alebo stroj', 'vystuz');
    await waitForText(phone, 'Horváthová');
    await captureScreen(phone, 'log-search--results');
    await pressButton(phone, 'Skontrolovala som');
    await captureScreen(phone, 'log-entry--visitor', getSavedSignatures(phone).last());
  },

  async 'log-visitor'(demo, captureScreen) {
    const phone = await demo.openPhone('manager');
    await openProject(phone);
    await pressButton(phone, 'Zápis návštevy');
    await pressButton(phone, 'Podpísať a uložiť');
    await captureScreen(phone, 'log-visitor--errors');
    await getControl(phone, 'Geodet', 'radio').click();
    await fillField(phone, 'Meno a priezvisko', 'Ing. Pavol Malý');
    await fillField(phone, 'Text zápisu', 'Vytýčil som osi stien na 3. NP.');
    await drawSignature(phone, 'Ing. Pavol Malý');
    await captureScreen(phone, 'log-visitor--drawn', getSignaturePad(phone));
    await pressButton(phone, 'Zavrieť');
    await captureScreen(phone, 'log-visitor--leaving');
  },

  async 'log-export'(demo, captureScreen) {
    const phone = await demo.openPhone('manager');
    await openProject(phone);
    await disconnectAfterPrefetch(phone);
    await pressButton(phone, /^Podpísať$/);
    await drawSignature(phone, 'Peter Hudák');
    await pressButton(phone, 'Podpísať a uzamknúť');
    await waitForText(phone, 'Deň je podpísaný');
    await waitUntilToastCloses(phone);
    await captureScreen(phone, 'log-day--signed-offline', getSavedSignatures(phone).first());
    await pressButton(phone, 'Ďalšie možnosti');
    await pressButton(phone, 'Export výkazu');
    await pressButton(phone, 'Titulný list');
    await captureScreen(phone, 'project-details--filled');
  },

  async 'log-countersigned'(demo, captureScreen) {
    const phone = await demo.openPhone('manager');
    await openProject(phone);
    await getControl(phone, 'štvrtok 7.', 'radio').click();
    await waitForText(phone, /Horváthová\W+dozor/);
    await captureScreen(phone, 'log-day--countersigned', getSavedSignatures(phone).nth(1));
  },
};
