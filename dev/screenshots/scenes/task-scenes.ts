import {
  fillField,
  getControl,
  openProject,
  openTab,
  pressButton,
  waitForText,
  waitUntilSent,
  waitUntilToastCloses,
} from '../../browser/phone-steps';
import { rejectRequests } from '../network-faults';
import type { Scene } from '../scene';

export const taskScenes: Record<string, Scene> = {
  async 'tasks-manager'(demo, captureScreen) {
    const phone = await demo.openPhone('manager');
    await openProject(phone);
    await openTab(phone, 'Úlohy');
    await waitForText(phone, 'Po termíne');
    await captureScreen(phone, 'tasks--open');
    await pressButton(phone, 'Opraviť uloženie prekladu');
    await waitForText(phone, 'Kto to urobí');
    await captureScreen(phone, 'task--photo', getControl(phone, /^Fotka \d/));
    await pressButton(phone, 'Dokončiť');
    await pressButton(phone, /^Späť$/);
    await getControl(phone, 'Hotové', 'radio').click();
    await waitForText(phone, /hotová o\s12:5\d/);
    await waitUntilSent(phone);
    await captureScreen(phone, 'tasks--done');
    await pressButton(phone, 'Nová úloha');
    await pressButton(phone, 'Uložiť úlohu');
    await phone.getByText('Úloha je hotová').waitFor({ state: 'hidden' });
    await captureScreen(phone, 'task-editor--invalid');
    await fillField(phone, 'Čo treba urobiť', 'Podložiť preklad');
    await fillField(phone, 'Popis (nepovinný)', 'Okno v byte č. 3. Preklad je vľavo o 2 cm nižšie, treba ho podložiť.');
    await pressButton(phone, /^Ďalší$/);
    await captureScreen(phone, 'task-editor--assignee');
    await getControl(phone, 'Milan Šimko', 'radio').click();
    await getControl(phone, 'Pondelok', 'radio').click();
    await pressButton(phone, 'Odfotiť');
    await waitForText(phone, 'Odfotiť znova');
    await captureScreen(phone, 'task-editor--filled');
    await phone.updateSettings({ isAirplaneMode: true });
    await getControl(phone, 'Dnes', 'radio').click();
    await pressButton(phone, 'Prideliť úlohu');
    await captureScreen(phone, 'tasks--pending', getControl(phone, 'Podložiť preklad'));
    await pressButton(phone, 'Podložiť preklad');
    await waitForText(phone, 'Zadané dnes');
    await captureScreen(phone, 'task--pending');
  },

  async 'tasks-deletion'(demo, captureScreen) {
    const workerPhone = await demo.openPhone('worker');
    await pressButton(workerPhone, 'Zakryť čerstvý betón');
    const managerPhone = await demo.openPhone('manager');
    await openProject(managerPhone);
    await openTab(managerPhone, 'Úlohy');
    await pressButton(managerPhone, 'Zakryť čerstvý betón');
    await waitForText(managerPhone, 'Kto to urobí');
    await pressButton(managerPhone, 'Ďalšie možnosti');
    await captureScreen(managerPhone, 'task--menu');
    await pressButton(managerPhone, 'Vymazať úlohu');
    await waitForText(managerPhone, 'Vymazať úlohu?');
    await captureScreen(managerPhone, 'task--delete');
    await pressButton(managerPhone, 'Vymazať úlohu');
    await waitForText(workerPhone, 'Táto úloha už neexistuje');
    await captureScreen(workerPhone, 'task--missing');
  },

  async 'tasks-rejected'(demo, captureScreen) {
    const phone = await demo.openPhone('manager');
    await openProject(phone);
    await openTab(phone, 'Úlohy');
    await phone.updateSettings({ isAirplaneMode: true });
    await pressButton(phone, 'Nová úloha');
    await fillField(phone, 'Čo treba urobiť', 'Podložiť preklad');
    await getControl(phone, 'Dnes', 'radio').click();
    await pressButton(phone, 'Uložiť úlohu');
    await pressButton(phone, 'Podložiť preklad');
    await rejectRequests(phone, '**/tasks/**', 'forbidden');
    await phone.updateSettings({ isAirplaneMode: false });
    await waitForText(phone, 'Úloha sa neuložila');
    await captureScreen(phone, 'task--rejected');
  },

  async 'tasks-worker'(demo, captureScreen) {
    const phone = await demo.openPhone('worker');
    await pressButton(phone, 'Skontrolovať debnenie venca');
    await waitForText(phone, 'Dokončené dnes');
    await captureScreen(phone, 'task--done');
    await pressButton(phone, 'Späť');
    await openProject(phone);
    await waitForText(phone, 'Po termíne');
    await captureScreen(phone, 'tasks--worker');
    await pressButton(phone, 'Doplniť zábradlie');
    await waitForText(phone, 'Stav úlohy mení');
    await captureScreen(phone, 'task--read-only');
    await pressButton(phone, 'Späť');
    await rejectRequests(phone, '**/tasks/**', 'project_closed');
    await pressButton(phone, /^Začať$/);
    await pressButton(phone, '1 položka sa neodoslala');
    await waitUntilToastCloses(phone);
    await captureScreen(phone, 'sync--rejected-task', getControl(phone, 'Zahodiť'));
  },

  async 'tasks-empty'(demo, captureScreen) {
    const phone = await demo.openPhone('worker');
    await openProject(phone, 'Rodinný dom Modranka');
    // `click` would first scroll the tab pager to reveal a segment that is off screen at a large font size.
    await getControl(phone, 'Hotové', 'radio').dispatchEvent('click');
    await waitForText(phone, 'Zatiaľ nič hotové');
    await captureScreen(phone, 'tasks--empty-filter');
  },
};
