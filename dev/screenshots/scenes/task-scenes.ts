import { fillField, getControl, openProject, openTab, pressButton, waitForText } from '../../browser/phone-steps';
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
    await captureScreen(phone, 'task--photo');
    await pressButton(phone, 'Dokončiť');
    await pressButton(phone, /^Späť$/);
    await getControl(phone, 'Hotové', 'radio').click();
    await captureScreen(phone, 'tasks--done');
    await pressButton(phone, 'Nová úloha');
    await pressButton(phone, 'Uložiť úlohu');
    await phone.getByText('Úloha je hotová').waitFor({ state: 'hidden' });
    await captureScreen(phone, 'task-editor--invalid');
    await fillField(phone, 'Čo treba urobiť', 'Podložiť preklad');
    await fillField(phone, 'Popis (nepovinný)', 'Okno v byte č. 3. Preklad je vľavo o 2 cm nižšie, treba ho podložiť.');
    await getControl(phone, 'Milan Šimko', 'radio').click();
    await getControl(phone, 'Pondelok', 'radio').click();
    await pressButton(phone, 'Odfotiť');
    await waitForText(phone, 'Odfotiť znova');
    await captureScreen(phone, 'task-editor--filled');
    await phone.updateSettings({ isAirplaneMode: true });
    await getControl(phone, 'Dnes', 'radio').click();
    await pressButton(phone, 'Prideliť úlohu');
    await waitForText(phone, 'Čaká na odoslanie');
    await captureScreen(phone, 'tasks--offline');
  },

  async 'tasks-worker'(demo, captureScreen) {
    const phone = await demo.openPhone('worker');
    await captureScreen(phone, 'tasks--home');
    await pressButton(phone, 'Skontrolovať debnenie venca');
    await waitForText(phone, 'Kto to urobí');
    await captureScreen(phone, 'task--done');
    await pressButton(phone, 'Späť');
    await openProject(phone);
    await waitForText(phone, 'Po termíne');
    await captureScreen(phone, 'tasks--worker');
    await pressButton(phone, 'Späť');
    await openProject(phone, 'Rodinný dom Modranka');
    await getControl(phone, 'Hotové', 'radio').click();
    await waitForText(phone, 'Zatiaľ nič hotové');
    await captureScreen(phone, 'tasks--empty');
  },
};
