import { DEMO_ACCOUNTS, DEMO_PASSWORD } from '../../../apps/server/dev/demo-accounts';
import { checkIn } from '../../browser/attendance-steps';
import type { Phone } from '../../browser/open-phone';
import { fillField, getControl, openTab, pressButton, waitForText } from '../../browser/phone-steps';
import type { Demo } from '../../browser/start-demo';
import type { Scene } from '../scene';

/** Signs in as the manager on a phone whose requests that match `urlPattern` never get a response. */
async function signInWithStalledRequests(demo: Demo, urlPattern: string): Promise<Phone> {
  const phone = await demo.openPhone(null);
  await phone.route(urlPattern, () => undefined);
  await fillField(phone, 'E-mail', DEMO_ACCOUNTS.manager);
  await fillField(phone, 'Heslo', DEMO_PASSWORD);
  await pressButton(phone, 'Prihlásiť sa');
  return phone;
}

/** A skeleton is transparent for its first 200 ms, and then pulses between the opacities 0.5 and 1. */
async function waitForSkeleton(phone: Phone): Promise<void> {
  const skeleton = await phone.getByRole('progressbar', { name: 'Načítava sa' }).last().elementHandle();
  await phone.waitForFunction(
    (element) => !element.isConnected || Number(getComputedStyle(element).opacity) >= 0.5,
    skeleton,
  );
}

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
    await pressButton(phone, 'Zahodiť');
    await captureScreen(phone, 'sync--discard');
    await pressButton(phone, 'Ponechať');
    await pressButton(phone, 'Skúsiť znova');
    await waitForText(phone, 'Všetko je odoslané');
    await captureScreen(phone, 'sync--empty');
  },

  async 'sync-first-download'(demo, captureScreen) {
    const phone = await signInWithStalledRequests(demo, '**/api/sync*');
    await waitForText(phone, 'Načítavame firmu');
    await waitForSkeleton(phone);
    await captureScreen(phone, 'first-sync--loading');
    await phone.updateSettings({ isAirplaneMode: true });
    await waitForText(phone, 'Nepodarilo sa načítať');
    await captureScreen(phone, 'first-sync--error');
    await pressButton(phone, 'Odhlásiť sa');
    await captureScreen(phone, 'first-sync--sign-out');
  },

  async 'sync-partial-download'(demo, captureScreen) {
    const phone = await signInWithStalledRequests(demo, '**/api/sync/{project,attendance}-*');
    await phone.getByRole('tablist').waitFor();
    await waitForSkeleton(phone);
    await captureScreen(phone, 'home--loading');
    await openTab(phone, 'Dochádzka');
    await waitForText(phone, 'Všetky zákazky');
    await waitForSkeleton(phone);
    await captureScreen(phone, 'attendance--loading');
    await openTab(phone, 'Zákazky');
    await waitForSkeleton(phone);
    await captureScreen(phone, 'project-list--loading');
    await phone.updateSettings({ isAirplaneMode: true });
    await waitForText(phone, 'Nepodarilo sa načítať');
    await captureScreen(phone, 'project-list--error');
    await openTab(phone, 'Dochádzka');
    await captureScreen(phone, 'attendance--error');
    await openTab(phone, 'Domov');
    await captureScreen(phone, 'home--error');
  },
};
