import {
  fillField,
  getControl,
  openProject,
  openTab,
  pressButton,
  submitProjectForm,
  waitForText,
} from '../../browser/phone-steps';
import type { Scene } from '../scene';

export const materialScenes: Record<string, Scene> = {
  async 'materials-stock'(demo, captureScreen) {
    const phone = await demo.openPhone('manager');
    await openProject(phone);
    await openTab(phone, 'Materiál');
    await waitForText(phone, 'Materiál na stavbe');
    await captureScreen(phone, 'materials--filled');
    await pressButton(phone, /^Spotreba$/);
    await pressButton(phone, 'Zapísať spotrebu');
    await captureScreen(phone, 'material-editor--error');
    await getControl(phone, 'Cement', 'radio').click();
    await fillField(phone, 'Množstvo', '2');
    await captureScreen(phone, 'material-editor--filled');
    await phone.updateSettings({ isAirplaneMode: true });
    await pressButton(phone, 'Zapísať spotrebu');
    await pressButton(phone, /^Cement, /);
    await captureScreen(phone, 'material--pending');
    await pressButton(phone, 'Späť');
    await pressButton(phone, /^Betón, /);
    await captureScreen(phone, 'material--filled');
  },

  async 'materials-empty'(demo, captureScreen) {
    const phone = await demo.openPhone('manager', { viewport: { width: 360, height: 640 } });
    await openTab(phone, 'Zákazky');
    await pressButton(phone, 'Nová zákazka');
    await submitProjectForm(phone, 'Prístavba škôlky');
    await openTab(phone, 'Materiál');
    await captureScreen(phone, 'materials--empty');
  },
};
