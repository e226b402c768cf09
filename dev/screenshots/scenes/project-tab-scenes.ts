import { openTab, pressButton, submitProjectForm, waitForText } from '../../browser/phone-steps';
import { signInWithStalledRequests } from '../network-faults';
import type { Scene } from '../scene';
import { updateDemoDatabase } from '../update-demo-database';

const TAB_LABEL_BY_SCREEN = {
  'log-day': 'Denník',
  tasks: 'Úlohy',
  photos: 'Fotky',
  materials: 'Materiál',
  chat: 'Chat',
};
/** Stalling one kind of scope keeps the first sync incomplete, so that an empty list is still loading. */
const ATTENDANCE_SYNC_PATTERN = '**/api/sync/attendance-*';

export const projectTabScenes: Record<string, Scene> = {
  async 'tabs-first-download'(demo, captureScreen) {
    await updateDemoDatabase(demo, (database) => [database.deleteFrom('toolMoves'), database.deleteFrom('tools')]);
    const phone = await signInWithStalledRequests(demo, ATTENDANCE_SYNC_PATTERN);
    await openTab(phone, 'Náradie');
    await phone.getByRole('heading', { name: 'Náradie' }).waitFor();
    await captureScreen(phone, 'tool-list--loading');
    await openTab(phone, 'Zákazky');
    await pressButton(phone, 'Nová zákazka');
    await submitProjectForm(phone, 'Prístavba škôlky');
    for (const [screenName, label] of Object.entries(TAB_LABEL_BY_SCREEN)) {
      await openTab(phone, label);
      await phone.getByRole('tab', { name: label, selected: true }).waitFor();
      await captureScreen(phone, `${screenName}--loading`);
    }

    await phone.updateSettings({ isAirplaneMode: true });
    await waitForText(phone, /sa (ne)?načíta/);
    for (const [screenName, label] of Object.entries(TAB_LABEL_BY_SCREEN)) {
      await openTab(phone, label);
      await captureScreen(phone, `${screenName}--error`);
    }
    await pressButton(phone, 'Späť');
    await openTab(phone, 'Náradie');
    await captureScreen(phone, 'tool-list--error');
  },
};
