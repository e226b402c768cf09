import { fillField, getControl, openTab, pressButton, waitForText } from '../../browser/phone-steps';
import type { Scene } from '../scene';

export const profileScenes: Record<string, Scene> = {
  async 'profile-account'(demo, captureScreen) {
    const phone = await demo.openPhone('manager', {
      settings: { microphonePermission: 'denied', cameraPermission: 'undetermined' },
    });
    await openTab(phone, 'Profil');
    await captureScreen(phone, 'profile--manager');
    await pressButton(phone, 'Upraviť meno');
    await captureScreen(phone, 'profile--name');
    await pressButton(phone, 'Zavrieť');
    await pressButton(phone, 'Vzhľad');
    await captureScreen(phone, 'profile--appearance');
    await pressButton(phone, 'Zavrieť');
    await pressButton(phone, 'Odhlásiť sa');
    await captureScreen(phone, 'profile--sign-out');
    await phone.keyboard.press('Escape');
    await captureScreen(phone, 'profile--scrolled', getControl(phone, 'Odhlásiť sa'));
    await pressButton(phone, 'Povolenia');
    await captureScreen(phone, 'profile-permissions--missing', phone.getByText(/^(Zakázané|Nenastavené)$/).first());
    await pressButton(phone, 'Späť');
    await pressButton(phone, 'Zmeniť heslo');
    await fillField(phone, 'Súčasné heslo', 'nespravne-heslo');
    await fillField(phone, 'Nové heslo', 'tajne-heslo-123');
    await pressButton(phone, 'Uložiť nové heslo');
    await waitForText(phone, 'Heslo nesedí');
    await captureScreen(phone, 'profile-password--error');
    await fillField(phone, 'Súčasné heslo', 'stare-heslo-123');
    await phone.getByText('Heslo nesedí').waitFor({ state: 'detached' });
    await phone.updateSettings({ isAirplaneMode: true });
    await waitForText(phone, 'Na toto treba pripojenie');
    await captureScreen(phone, 'profile-password--offline');
    await pressButton(phone, 'Zavrieť');
    await pressButton(phone, 'Zdroje');
    await captureScreen(phone, 'profile-licences--filled');
    await pressButton(phone, 'Späť');
    await pressButton(phone, 'Vymazať účet');
    await captureScreen(phone, 'profile-deletion--offline');
    await phone.updateSettings({ isAirplaneMode: false });
    await phone.getByText('Na toto treba pripojenie').waitFor({ state: 'detached' });
    await captureScreen(phone, 'profile-deletion--empty');
  },

  async 'profile-deletion-page'(demo, captureScreen) {
    const phone = await demo.openPhone('manager');
    const fontScale = await phone.evaluate(() => window.fakeServices?.getSettings().fontScale ?? 1);
    // The page takes its theme and font size from the browser and its language from the URL.
    phone.updateSettings = async ({ colorScheme, language }) => {
      await phone.emulateMedia({ colorScheme });
      if (language) await phone.goto(`${demo.apiUrl}/account-deletion?language=${language}`);
      await phone.addStyleTag({ content: `html { font-size: ${fontScale * 100}% }` });
    };
    await phone.updateSettings({ language: 'sk' });
    await captureScreen(phone, 'profile-deletion--web');
  },
};
