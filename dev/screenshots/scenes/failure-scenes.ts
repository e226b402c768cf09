import { openChat, sendChatMessage } from '../../browser/chat-steps';
import {
  fillField,
  getControl,
  openProject,
  openTab,
  pressButton,
  submitProjectForm,
  waitForText,
  waitUntilToastCloses,
} from '../../browser/phone-steps';
import { rejectRequests } from '../network-faults';
import type { Scene } from '../scene';

export const failureScenes: Record<string, Scene> = {
  async 'failure-crash'(demo, captureScreen) {
    const phone = await demo.openPhone('worker');
    await phone.evaluate(() => {
      if (!window.fakeServices) return;
      // The task screen calls `muteAlerts` in an effect, so the error reaches the error boundary.
      window.fakeServices.notifications.muteAlerts = () => {
        throw new Error('injected error');
      };
    });
    await pressButton(phone, 'Skontrolovať debnenie venca');
    await waitForText(phone, 'Niečo sa pokazilo');
    await captureScreen(phone, 'crash--error');
  },

  async 'failure-storage-full'(demo, captureScreen) {
    const managerPhone = await demo.openPhone('manager');
    const phone = await demo.openPhone('worker', { settings: { notificationPermission: 'denied' } });
    await phone.updateSettings({ isStorageFull: true });
    await openChat(managerPhone);
    await sendChatMessage(managerPhone, 'Tehly sú zložené pri bráne.');
    await waitForText(phone, 'Telefón je plný');
    await captureScreen(phone, 'home--storage-full');
    await pressButton(phone, 'Telefón je plný');
    await captureScreen(phone, 'sync--storage-full');
    await pressButton(phone, 'Späť');
    await pressButton(phone, 'Martin: ');
    await sendChatMessage(phone, 'Malta je objednaná.');
    await phone.getByRole('status').waitFor();
    await captureScreen(phone, 'chat--storage-full');
  },

  async 'failure-missing-entry'(demo, captureScreen) {
    const phone = await demo.openPhone('manager');
    await openProject(phone);
    await phone.updateSettings({ isAirplaneMode: true });
    await pressButton(phone, /^Písať$/);
    await fillField(phone, 'Čo sa na stavbe dialo', 'Geodet vytýčil prípojky.');
    await pressButton(phone, 'Použiť takto');
    await pressButton(phone, 'Potvrdiť záznam');
    await pressButton(phone, /^12:5\d, /);
    await getControl(phone, /^Upraviť/).waitFor();
    await rejectRequests(phone, '**/logs/**', 'project_closed');
    await phone.updateSettings({ isAirplaneMode: false });
    await waitForText(phone, 'Záznam sa nenašiel');
    await waitUntilToastCloses(phone);
    await captureScreen(phone, 'log-entry--missing');
  },

  async 'failure-missing-tool'(demo, captureScreen) {
    const phone = await demo.openPhone('manager');
    await phone.updateSettings({ isAirplaneMode: true });
    await openTab(phone, 'Náradie');
    await pressButton(phone, 'Pridať');
    await fillField(phone, 'Názov náradia', 'Elektrocentrála');
    await pressButton(phone, 'Uložiť náradie');
    await waitForText(phone, 'zatiaľ nikto neprevzal');
    await rejectRequests(phone, '**/api/tools/**', 'forbidden');
    await phone.updateSettings({ isAirplaneMode: false });
    await waitForText(phone, 'Náradie sa neuložilo');
    await captureScreen(phone, 'tool--rejected');
  },

  async 'failure-missing-photo'(demo, captureScreen) {
    const phone = await demo.openPhone('manager');
    await openTab(phone, 'Zákazky');
    await pressButton(phone, 'Nová zákazka');
    // An unsent project would leave in one batch with the photo, which the injected rejection does not match.
    await Promise.all([phone.waitForResponse('**/api/projects/**'), submitProjectForm(phone, 'Prístavba škôlky')]);
    await openTab(phone, 'Fotky');
    await phone.updateSettings({ isAirplaneMode: true });
    await pressButton(phone, 'Odfotiť');
    await pressButton(phone, 'Uložiť do denníka');
    await pressButton(phone, 'Čaká na odoslanie');
    await rejectRequests(phone, '**/api/photos/**', 'project_closed');
    await phone.updateSettings({ isAirplaneMode: false });
    await waitForText(phone, 'Fotka nie je dostupná');
    await waitUntilToastCloses(phone);
    await captureScreen(phone, 'photo-viewer--missing');
  },
};
