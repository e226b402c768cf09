import {
  CHECK_OUT_LABEL_PATTERN,
  checkIn,
  pickCurrentProject,
  pickTime,
  runManagerShift,
} from '../../browser/attendance-steps';
import { getControl, openTab, pressButton, waitForText, waitUntilToastCloses } from '../../browser/phone-steps';
import type { Demo } from '../../browser/start-demo';
import type { Scene } from '../scene';
import { updateDemoDatabase } from '../update-demo-database';

/** Sets the time to 6:58, and resets the demo's later task completions and message times. */
async function rewindToMorning(demo: Demo): Promise<void> {
  const now = '2027-01-08T05:58:00Z';
  await demo.setTime(now);
  await updateDemoDatabase(demo, (database) => [
    database.updateTable('tasks').set({ status: 'open', doneAt: null, doneBy: null }).where('doneAt', '>', now),
    database.updateTable('messages').set({ sentAt: now }).where('sentAt', '>', now),
  ]);
}

export const homeScenes: Record<string, Scene> = {
  async 'home-worker'(demo, captureScreen) {
    await rewindToMorning(demo);
    const phone = await demo.openPhone('worker', { settings: { locationPermission: 'denied' } });
    await getControl(phone, 'Zapísať príchod').waitFor();
    await captureScreen(phone, 'home--worker');
    await pressButton(phone, 'Zapísať príchod');
    await waitForText(phone, 'Beriem na vedomie');
    await captureScreen(phone, 'home--location-notice');
    await pressButton(phone, 'Beriem na vedomie');
    await waitForText(phone, 'treba povoliť polohu');
    await captureScreen(phone, 'home--permission-denied');
    await pressButton(phone, 'Teraz nie');
    await phone.updateSettings({ locationPermission: 'granted', position: 'services_off' });
    await pressButton(phone, 'Zapísať príchod');
    await getControl(phone, 'Zapísať bez polohy').waitFor();
    await captureScreen(phone, 'home--location-off');
    await phone.updateSettings({ position: 'no_fix' });
    await pressButton(phone, 'Skúsiť znova');
    await waitForText(phone, 'Polohu sa nepodarilo zistiť');
    await captureScreen(phone, 'home--no-fix');
    await phone.updateSettings({ position: 'on_site' });
    await pressButton(phone, 'Skúsiť znova');
    await getControl(phone, 'Zapísať odchod').waitFor();
    await demo.setTime('2027-01-08T11:24:00Z');
    await phone.getByRole('timer', { name: /^5/ }).waitFor();
    await waitForText(phone, 'Dobrý deň');
    await captureScreen(phone, 'home--during-shift');
    await pressButton(phone, 'Iná stavba');
    await captureScreen(phone, 'home--switch-site');
    await pressButton(phone, 'Zavrieť');
    await pressButton(phone, 'Zapísať odchod');
    await waitForText(phone, ', odpracované');
    await captureScreen(phone, 'home--finished-day');
  },

  async 'home-forgotten-check-out'(demo, captureScreen) {
    await rewindToMorning(demo);
    const phone = await demo.openPhone('worker');
    await pressButton(phone, 'Zmeniť');
    await pickCurrentProject(phone, 'Rodinný dom Modranka');
    await checkIn(phone);
    await waitForText(phone, 'Ste na inej stavbe');
    await captureScreen(phone, 'home--other-site');
    await pressButton(phone, 'Bytový dom Lipová');
    await getControl(phone, 'Zapísať odchod').waitFor();
    await demo.setTime('2027-01-09T05:55:00Z');
    await waitForText(phone, 'Kedy ste odišli?');
    await pickTime(phone, /^Odchod/, '16:30');
    await captureScreen(phone, 'home--forgotten-check-out');
    await pressButton(phone, 'Teraz nie');
    await captureScreen(phone, 'home--forgotten-check-out-postponed');
  },

  async 'home-off-site'(demo, captureScreen) {
    const phone = await demo.openPhone('worker', { settings: { position: 'far' } });
    await checkIn(phone);
    await waitForText(phone, 'ale ste mimo stavby');
    await captureScreen(phone, 'home--off-site');
  },

  async 'home-locating'(demo, captureScreen) {
    const phone = await demo.openPhone('worker', { settings: { position: 'no_fix' } });
    await pressButton(phone, 'Zapísať príchod');
    await pressButton(phone, 'Beriem na vedomie');
    await waitForText(phone, 'Zisťujeme');
    await captureScreen(phone, 'home--busy');
  },

  async 'home-no-project'(demo, captureScreen) {
    await updateDemoDatabase(demo, (database) => [database.deleteFrom('projectMembers')]);
    const phone = await demo.openPhone('worker');
    await waitForText(phone, 'Zatiaľ žiadne zákazky');
    await captureScreen(phone, 'home--no-project');
    await openTab(phone, 'Zákazky');
    await captureScreen(phone, 'project-list--no-project');
    await openTab(phone, 'Dochádzka');
    await waitForText(phone, 'Z toho nadčas');
    await captureScreen(phone, 'attendance--no-project');
  },

  async 'home-no-active-project'(demo, captureScreen) {
    await updateDemoDatabase(demo, (database) => [
      database.updateTable('projects').set({ status: 'closed', closedAt: '2027-01-08T11:00:00.000Z' }),
      database.deleteFrom('shifts').where('outAt', 'is', null),
    ]);
    const phone = await demo.openPhone('manager');
    await waitForText(phone, 'Žiadna aktívna zákazka');
    await captureScreen(phone, 'home--no-active-project');
  },

  async 'home-crew-not-checked-out'(demo, captureScreen) {
    await updateDemoDatabase(demo, (database) => {
      const managerUid = database.selectFrom('members').select('uid').where('displayName', '=', 'Peter Hudák');
      return [
        database.updateTable('shifts').set({ inEnteredBy: managerUid, inOnSite: false }).where('outAt', 'is', null),
      ];
    });
    const phone = await demo.openPhone('manager');
    await runManagerShift(demo, phone);
    await pressButton(phone, CHECK_OUT_LABEL_PATTERN);
    await waitForText(phone, 'Odchod je zapísaný');
    await waitUntilToastCloses(phone);
    await captureScreen(phone, 'home--crew-not-checked-out', phone.getByText('Partia nemá zapísaný odchod'));
  },

  async 'home-manager'(demo, captureScreen) {
    const phone = await demo.openPhone('manager');
    await waitForText(phone, 'Milan');
    await captureScreen(phone, 'home--manager');
    await runManagerShift(demo, phone);
    await captureScreen(phone, 'home--manager-during-shift');
    await demo.setTime('2027-01-08T22:38:00Z');
    await phone.getByLabel(/^(Moja zmena, )?10\sh/).waitFor();
    await waitForText(phone, 'Dobrý večer');
    await captureScreen(phone, 'home--manager-long-shift');
  },
};
