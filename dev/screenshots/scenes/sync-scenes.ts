import { checkIn } from '../../browser/attendance-steps';
import { getControl, openTab, pressButton, waitForText } from '../../browser/phone-steps';
import type { Scene } from '../scene';

export const syncScenes: Record<string, Scene> = {
  async 'sync-outbox'(demo, captureScreen) {
    const phone = await demo.openPhone('worker');
    await getControl(phone, 'Zapísať príchod').waitFor();
    await phone.updateSettings({ isAirplaneMode: true });
    await checkIn(phone);
    await getControl(phone, 'Zapísať odchod').waitFor();
    await captureScreen(phone, 'home--offline');
    await openTab(phone, 'Profil');
    await captureScreen(phone, 'profile--pending');
    await pressButton(phone, 'Synchronizácia');
    await captureScreen(phone, 'sync--pending');

    await phone.route(
      '**/shifts/**',
      (route) => route.fulfill({ status: 409, json: { code: 'project_closed', message: 'project is closed' } }),
      { times: 1 },
    );
    await phone.updateSettings({ isAirplaneMode: false });
    await waitForText(phone, 'Zákazka je už uzavretá');
    await captureScreen(phone, 'sync--rejected');
    await pressButton(phone, 'Skúsiť znova');
    await waitForText(phone, 'Všetko je odoslané');
    await captureScreen(phone, 'sync--empty');
  },
};
