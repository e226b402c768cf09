import { openChat, sendChatMessage } from '../../browser/chat-steps';
import { fillField, getControl, pressButton, waitForText, waitUntilToastCloses } from '../../browser/phone-steps';
import { closeProject } from '../../browser/project-steps';
import type { Scene } from '../scene';

const LONG_PRESS_DURATION_MS = 1000;

export const chatScenes: Record<string, Scene> = {
  async 'chat-manager'(demo, captureScreen) {
    const phone = await demo.openPhone('manager');
    const firstChatRow = phone.getByText('Nové správy').locator('xpath=following::*[@role="button"][1]');
    await captureScreen(phone, 'home--new-messages', firstChatRow);
    await openChat(phone, 'Skladová hala Zavar');
    await captureScreen(phone, 'chat--empty');
    await pressButton(phone, 'Späť');
    await openChat(phone);
    await captureScreen(phone, 'chat--history');

    await getControl(phone, /7:56: Stačí/).click({ delay: LONG_PRESS_DURATION_MS });
    await waitForText(phone, 'Správa je skopírovaná');
    await captureScreen(phone, 'chat--copied');
    await fillField(phone, 'Napíšte správu', 'Treba objednať maltu. '.repeat(100));
    await waitUntilToastCloses(phone);
    await captureScreen(phone, 'chat--too-long');

    await sendChatMessage(phone, 'Malta je objednaná.');
    await getControl(phone, 'Malta je objednaná.')
      .getByText(/^12:5\d$/)
      .waitFor();

    await phone.updateSettings({ isAirplaneMode: true });
    await sendChatMessage(phone, 'V pondelok dovezú 40 vriec, treba ich zložiť pod strechu a prikryť fóliou.');
    await waitForText(phone, 'Čaká na odoslanie');
    await captureScreen(phone, 'chat--pending');
    await pressButton(phone, 'Z galérie');
    await fillField(phone, 'Napíšte správu', 'Takto to vyzerá od vjazdu, zajtra pokračujeme.');
    await getControl(phone, 'Odobrať fotku').waitFor();
    await captureScreen(phone, 'chat--composing');
    await fillField(phone, 'Napíšte správu', 'Od vjazdu.');
    await pressButton(phone, /^Odoslať$/);
    await getControl(phone, 'Od vjazdu.').waitFor();
    await captureScreen(phone, 'chat--photo-pending');
    await phone.mouse.move(100, 300);
    await phone.mouse.wheel(0, -2000);
    await getControl(phone, 'Najnovšie').waitFor();
    await captureScreen(phone, 'chat--scrolled');
  },

  async 'chat-rejected'(demo, captureScreen) {
    const phone = await demo.openPhone('manager');
    await openChat(phone);
    const ownerPhone = await demo.openPhone('owner');
    await phone.updateSettings({ isAirplaneMode: true });

    await closeProject(ownerPhone);

    // The server accepts a message that was recorded before the project closed.
    await sendChatMessage(phone, 'Malta je objednaná.');
    await phone.updateSettings({ isAirplaneMode: false });
    await waitForText(phone, 'Znova otvoriť zákazku');
    await waitForText(phone, 'iba na čítanie');
    await captureScreen(phone, 'chat--rejected');
  },

  async 'chat-worker'(demo, captureScreen) {
    const phone = await demo.openPhone('worker');
    await waitForText(phone, 'Nové správy');
    for (const preview of ['Martin: ', 'Peter: ']) {
      await pressButton(phone, preview);
      await phone.getByRole('heading', { name: 'Dnes', exact: true }).waitFor();
      await pressButton(phone, 'Späť');
    }
    await getControl(phone, 'Vymurovať priečky', 'checkbox').click();
    await getControl(phone, 'Zakryť čerstvý betón', 'checkbox').click();
    await waitForText(phone, /Hotové 3 z\s3/);
    await demo.setTime('2027-01-08T23:10:00.000Z');
    await phone.getByText('Úloha je hotová').waitFor({ state: 'hidden' });
    await captureScreen(phone, 'home--worker-empty');
  },
};
