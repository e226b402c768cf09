import { checkIn, pickCurrentProject } from '../../browser/attendance-steps';
import { getControl, openProject, openTab, pressButton, waitForText } from '../../browser/phone-steps';
import { lengthenDemoTexts } from '../lengthen-demo-texts';
import type { Scene } from '../scene';

export const longTextScenes: Record<string, Scene> = {
  async 'long-texts-worker'(demo, captureScreen) {
    await lengthenDemoTexts(demo);
    const phone = await demo.openPhone('worker');
    await getControl(phone, 'Zapísať príchod').waitFor();
    await captureScreen(phone, 'home--long-texts');
    await pressButton(phone, 'Zmeniť');
    await captureScreen(phone, 'project-picker--long-texts');
    await pickCurrentProject(phone, 'Rodinný dom Modranka');
    await checkIn(phone);
    await waitForText(phone, 'Ste na inej stavbe');
    await captureScreen(phone, 'home--other-site-long-texts');
    await pressButton(phone, 'Bytový dom Lipová');
    await getControl(phone, 'Zapísať odchod').waitFor();
    await captureScreen(phone, 'home--during-shift-long-texts');
    await pressButton(phone, 'Iná stavba');
    await captureScreen(phone, 'home--switch-site-long-texts');
    await pressButton(phone, 'Zavrieť');
    await openTab(phone, 'Dochádzka');
    await waitForText(phone, 'Z toho nadčas');
    await captureScreen(phone, 'attendance--month-long-texts', phone.getByText('druhá etapa').visible().last());
  },

  async 'long-texts-manager'(demo, captureScreen) {
    await lengthenDemoTexts(demo);
    const phone = await demo.openPhone('manager');
    await waitForText(phone, 'Milan');
    await captureScreen(phone, 'home--manager-long-texts', phone.getByText(/^Ondrej Žiak/).first());
    await openTab(phone, 'Dochádzka');
    await pressButton(phone, 'Odchod partie');
    await captureScreen(
      phone,
      'attendance--crew-long-texts',
      phone.getByRole('checkbox', { name: 'Hviezdoslav' }).first(),
    );
    await pressButton(phone, 'Zavrieť');
    await pressButton(phone, 'Predchádzajúci deň');
    await waitForText(phone, 'chýba');
    await captureScreen(phone, 'attendance--grid-long-texts');
    await pressButton(phone, 'Ondrej Žiak');
    await captureScreen(phone, 'attendance--correction-long-texts');
    await pressButton(phone, 'Zavrieť');
    await openTab(phone, 'Zákazky');
    await waitForText(phone, /\d na stavbe/);
    await captureScreen(phone, 'project-list--long-texts');
    await openProject(phone);
    await waitForText(phone, 'Samostatné fotky');
    await captureScreen(
      phone,
      'log-day--long-texts',
      phone
        .getByText(/^Peter Hudák/)
        .visible()
        .first(),
    );
    await pressButton(phone, /^Podpísať$/);
    await captureScreen(phone, 'log-sign-off--long-texts');
    await pressButton(phone, 'Zavrieť');
    await pressButton(phone, /^\d+:\d\d, Bolo dodaných/);
    await captureScreen(phone, 'log-entry--long-texts');
    await captureScreen(
      phone,
      'log-entry--tags-long-texts',
      phone
        .getByText(/^Žeriav s.výložníkom/)
        .visible()
        .last(),
    );
    await pressButton(phone, 'Späť');
    await pressButton(phone, 'Ďalšie možnosti');
    await captureScreen(phone, 'project--menu-long-texts');
    await pressButton(phone, 'Upraviť zákazku');
    await captureScreen(phone, 'project-editor--long-texts');
    await pressButton(phone, 'Zavrieť');
    await pressButton(phone, 'Ďalšie možnosti');
    await pressButton(phone, 'Export výkazu');
    await captureScreen(phone, 'export--long-texts');
  },
};
