import { checkIn } from '../../browser/attendance-steps';
import { getControl, openTab, pressButton, waitForText } from '../../browser/phone-steps';
import { closeProject } from '../../browser/project-steps';
import { disconnectAfterPrefetch, rejectRequests, signInWithStalledRequests } from '../network-faults';
import type { Scene } from '../scene';
import { updateDemoDatabase } from '../update-demo-database';

export const syncScenes: Record<string, Scene> = {
  async 'sync-outbox'(demo, captureScreen) {
    const phone = await demo.openPhone('worker');
    await getControl(phone, 'Zapísať príchod').waitFor();
    await openTab(phone, 'Profil');
    await disconnectAfterPrefetch(phone);
    await openTab(phone, 'Domov');
    await checkIn(phone);
    await getControl(phone, 'Zapísať odchod').waitFor();
    await captureScreen(phone, 'home--offline');
    await openTab(phone, 'Profil');
    await captureScreen(phone, 'profile--pending');
    await pressButton(phone, 'Synchronizácia');
    await captureScreen(phone, 'sync--pending');

    await closeProject(await demo.openPhone('owner'));
    await rejectRequests(phone, '**/shifts/**', 'project_closed');
    await phone.updateSettings({ isAirplaneMode: false });
    await waitForText(phone, 'Požiadajte vedúceho');
    await captureScreen(phone, 'sync--rejected', getControl(phone, 'Zahodiť'));
    await pressButton(phone, 'Zahodiť');
    await captureScreen(phone, 'sync--discard');
    await pressButton(phone, 'Ponechať');
    await phone.unrouteAll();
    await pressButton(phone, 'Skúsiť znova');
    await waitForText(phone, 'Všetko je odoslané');
    await captureScreen(phone, 'sync--empty');
  },

  async 'sync-first-download'(demo, captureScreen) {
    const phone = await signInWithStalledRequests(demo, '**/api/sync*');
    await waitForText(phone, 'Načítavame firmu');
    await captureScreen(phone, 'first-sync--loading');
    await phone.updateSettings({ isAirplaneMode: true });
    await waitForText(phone, /sa (ne)?načíta/);
    await captureScreen(phone, 'first-sync--error');
    await pressButton(phone, 'Odhlásiť sa');
    await captureScreen(phone, 'first-sync--sign-out');
  },

  async 'sync-partial-download'(demo, captureScreen) {
    const phone = await signInWithStalledRequests(demo, '**/api/sync/{project,attendance}-*');
    await phone.getByRole('tablist').waitFor();
    await captureScreen(phone, 'home--loading');
    await openTab(phone, 'Dochádzka');
    await waitForText(phone, 'Všetky zákazky');
    await captureScreen(phone, 'attendance--loading');
    await phone.updateSettings({ isAirplaneMode: true });
    await waitForText(phone, /sa (ne)?načíta/);
    await captureScreen(phone, 'attendance--error');
    await openTab(phone, 'Domov');
    await captureScreen(phone, 'home--error', getControl(phone, 'Skúsiť znova'));
  },

  async 'sync-no-project'(demo, captureScreen) {
    await updateDemoDatabase(demo, (database) => [database.deleteFrom('projectMembers')]);
    const phone = await signInWithStalledRequests(demo, '**/api/sync/attendance-*', 'worker');
    await openTab(phone, 'Zákazky');
    await captureScreen(phone, 'project-list--loading');
    await phone.updateSettings({ isAirplaneMode: true });
    await waitForText(phone, /sa (ne)?načíta/);
    await captureScreen(phone, 'project-list--error');
  },
};
