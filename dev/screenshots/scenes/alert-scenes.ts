import { openChat, sendChatMessage } from '../../browser/chat-steps';
import { getControl, openTab, pressButton, waitForText } from '../../browser/phone-steps';
import type { Scene } from '../scene';

export const alertScenes: Record<string, Scene> = {
  async alerts(demo, captureScreen) {
    const phone = await demo.openPhone('worker');
    const managerPhone = await demo.openPhone('manager', { settings: { notificationPermission: 'denied' } });
    await openTab(phone, 'Profil');
    await openChat(managerPhone);
    await sendChatMessage(managerPhone, 'Tehly sú zložené pri bráne.');
    await getControl(phone, 'Peter Hudák: Tehly').waitFor();
    await captureScreen(phone, 'alerts--banner');
    await pressButton(phone, 'Peter Hudák: Tehly');
    await getControl(phone, /^Peter Hudák, 12:5\d: Tehly/).waitFor();
    await getControl(phone, 'Chat', 'tab').filter({ hasNotText: /\d/ }).waitFor();
    await captureScreen(phone, 'chat--from-alert');

    await pressButton(managerPhone, 'Späť');
    await openTab(managerPhone, 'Profil');
    await captureScreen(managerPhone, 'alerts--off', managerPhone.getByRole('switch', { name: 'Upozornenia' }));
    await managerPhone.getByRole('switch', { name: 'Upozornenia' }).click();
    await waitForText(managerPhone, 'Otvoriť nastavenia');
    await captureScreen(managerPhone, 'alerts--denied');

    await phone.updateSettings({ isAirplaneMode: true });
    const unsyncedTarget = { kind: 'chat', projectId: crypto.randomUUID() } as const;
    await phone.evaluate((target) => window.fakeServices?.notifications.tapAlert(target), unsyncedTarget);
    await waitForText(phone, 'Skúsiť znova');
    await captureScreen(phone, 'alerts--not-synced');
  },
};
