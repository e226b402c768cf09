import { runManagerShift } from '../../browser/attendance-steps';
import {
  fillField,
  getControl,
  getField,
  openTab,
  pressButton,
  submitProjectForm,
  submitRegistrationForm,
  waitForText,
  waitUntilToastCloses,
} from '../../browser/phone-steps';
import type { Scene } from '../scene';

export const onboardingScenes: Record<string, Scene> = {
  async 'onboarding-sign-in'(demo, captureScreen) {
    const phone = await demo.openPhone(null);
    await pressButton(phone, 'Prihlásiť sa');
    await captureScreen(phone, 'sign-in--invalid');
    await fillField(phone, 'E-mail', 'martin.kovac@example.com');
    await fillField(phone, 'Heslo', 'nespravne-heslo');
    await captureScreen(phone, 'sign-in--filled');
    await pressButton(phone, 'Prihlásiť sa');
    await waitForText(phone, 'E-mail alebo heslo nesedí');
    await captureScreen(phone, 'sign-in--error');
    await pressButton(phone, 'Zabudli ste heslo?');
    await fillField(phone, 'Nové heslo', 'tajne-heslo-123');
    await captureScreen(phone, 'password-reset--filled', getField(phone, 'Nové heslo'));
    await phone.updateSettings({ isAirplaneMode: true });
    await pressButton(phone, 'Poslať kód');
    await captureScreen(phone, 'password-reset--offline');
    await phone.updateSettings({ isAirplaneMode: false });
    await pressButton(phone, 'Poslať kód');
    await fillField(phone, 'Overovací kód', '000000');
    await phone.getByRole('alert').waitFor();
    await captureScreen(phone, 'verification-code--error');
  },

  async 'onboarding-new-company'(demo, captureScreen) {
    const phone = await demo.openPhone(null);
    await pressButton(phone, 'Vytvoriť účet');
    await pressButton(phone, 'Poslať kód');
    await captureScreen(phone, 'registration--error');
    await submitRegistrationForm(phone);
    await fillField(phone, 'Overovací kód', '4827');
    await captureScreen(phone, 'verification-code--filled');
    await fillField(phone, 'Overovací kód', await demo.fetchLatestCode());
    await getControl(phone, 'Pridať sa k firme', 'radio').click();
    await fillField(phone, 'Pozývací kód', 'K7MP4XR2');
    await pressButton(phone, 'Pridať sa k firme');
    await phone.getByRole('alert').waitFor();
    await captureScreen(phone, 'company-setup--error');
    await getControl(phone, 'Založiť firmu', 'radio').click();
    await fillField(phone, 'Názov firmy', 'Stavby Kováč s.r.o.');
    await pressButton(phone, 'Vybrať');
    await getControl(phone, 'Zmeniť').waitFor();
    await captureScreen(phone, 'company-setup--filled', phone.getByText('Ako chcete začať?'));
    await pressButton(phone, 'Založiť firmu');
    await waitForText(phone, 'Prvé kroky');
    await captureScreen(phone, 'home--empty');
    await pressButton(phone, 'Pozvite partiu');
    await captureScreen(phone, 'home--invite');
    await pressButton(phone, 'Pracujem bez partie');
    await openTab(phone, 'Profil');
    await pressButton(phone, 'Export výkazu');
    await captureScreen(phone, 'export--empty');
    await pressButton(phone, 'Zavrieť');
    await openTab(phone, 'Zákazky');
    await captureScreen(phone, 'project-list--empty');
    await pressButton(phone, 'Vytvoriť prvú zákazku');
    await submitProjectForm(phone, 'Rodinný dom Cífer');
    await captureScreen(phone, 'log-day--empty');
    await pressButton(phone, 'Späť');
    await openTab(phone, 'Domov');
    await captureScreen(phone, 'home--sole-trader');
    await runManagerShift(demo, phone);
    await waitUntilToastCloses(phone);
    await captureScreen(phone, 'home--sole-trader-during-shift');
  },
};
