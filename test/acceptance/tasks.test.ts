import { expect } from 'vitest';
import { fillField, getControl, openProject, openTab, pressButton } from '../../dev/browser/phone-steps';
import { test } from './support/acceptance-test';
import { getScreenText } from './support/get-screen-text';

test("check 9: a task that its worker marks done appears in the manager's Done filter with its time", async ({
  demo,
}) => {
  const [managerPhone, workerPhone] = await Promise.all([demo.openPhone('manager'), demo.openPhone('worker')]);
  await openProject(managerPhone);
  await openTab(managerPhone, 'Úlohy');
  await pressButton(managerPhone, 'Nová úloha');
  await fillField(managerPhone, 'Čo treba urobiť', 'Umyť miešačku');
  await getControl(managerPhone, 'Jozef Baláž', 'radio').click();
  await pressButton(managerPhone, 'Prideliť úlohu');

  await getControl(workerPhone, 'Umyť miešačku', 'checkbox').click();
  await getControl(managerPhone, 'Hotové', 'radio').click();

  await expect.poll(() => getScreenText(managerPhone)).toMatch(/Umyť miešačku, Jozef Baláž · hotová o\s12:5\d/);
});
