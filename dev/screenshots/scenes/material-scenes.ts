import {
  fillField,
  getControl,
  openProject,
  openTab,
  pressButton,
  submitProjectForm,
  waitForText,
} from '../../browser/phone-steps';
import { closeProject } from '../../browser/project-steps';
import { rejectRequests } from '../network-faults';
import type { Scene } from '../scene';

export const materialScenes: Record<string, Scene> = {
  async 'materials-stock'(demo, captureScreen) {
    const phone = await demo.openPhone('manager');
    await openProject(phone);
    await openTab(phone, 'Materiál');
    await waitForText(phone, 'Materiál na stavbe');
    await captureScreen(phone, 'materials--filled');
    await pressButton(phone, /^Betón, /);
    await waitForText(phone, 'História');
    await captureScreen(phone, 'material--filled');
    await pressButton(phone, 'Späť');
    await pressButton(phone, /^Spotreba$/);
    await pressButton(phone, 'Zapísať spotrebu');
    await captureScreen(phone, 'material-editor--error');
    await pressButton(phone, 'Jednotka');
    await captureScreen(phone, 'material-editor--unit');
    await pressButton(phone, 'Zavrieť');
    await getControl(phone, 'Cement', 'radio').click();
    await fillField(phone, 'Množstvo', '2');
    await captureScreen(phone, 'material-editor--filled');
    await phone.updateSettings({ isAirplaneMode: true });
    await pressButton(phone, 'Zapísať spotrebu');
    await pressButton(phone, /^Cement, /);
    await waitForText(phone, 'Čaká na odoslanie');
    await captureScreen(phone, 'material--pending', phone.getByText('Čaká na odoslanie').last());
    await pressButton(phone, 'Čaká na odoslanie');
    await pressButton(phone, /^Vymazať /);
    await captureScreen(phone, 'material-editor--delete');
    await pressButton(phone, 'Ponechať');
    await pressButton(phone, 'Zavrieť');
    await pressButton(phone, 'Späť');
    await captureScreen(phone, 'materials--offline', phone.getByText('Čaká na odoslanie').visible().last());
    await closeProject(await demo.openPhone('owner'));
    await rejectRequests(phone, '**/materials/**', 'project_closed');
    await phone.updateSettings({ isAirplaneMode: false });
    await pressButton(phone, '1 položka sa neodoslala');
    await getControl(phone, 'Znova otvoriť').waitFor();
    await captureScreen(phone, 'sync--rejected-material', getControl(phone, 'Zahodiť'));
    await phone.updateSettings({ isAirplaneMode: true });
    await pressButton(phone, 'Znova otvoriť');
    await captureScreen(phone, 'sync--reopening', phone.getByText('Zákazka čaká na otvorenie'));
  },

  async 'materials-empty'(demo, captureScreen) {
    const phone = await demo.openPhone('manager');
    await openTab(phone, 'Zákazky');
    await pressButton(phone, 'Nová zákazka');
    await submitProjectForm(phone, 'Prístavba škôlky');
    await openTab(phone, 'Materiál');
    await captureScreen(phone, 'materials--empty');
    await openTab(phone, 'Úlohy');
    await captureScreen(phone, 'tasks--empty');
  },
};
