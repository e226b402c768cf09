import { expect } from 'vitest';
import { getControl, openTab, pressButton } from '../../dev/browser/phone-steps';
import { test } from './support/acceptance-test';
import { getScreenText } from './support/get-screen-text';

test("check 8: a manager's handover in four taps changes the holder and adds a history row", async ({ demo }) => {
  const [managerPhone, workerPhone] = await Promise.all([demo.openPhone('manager'), demo.openPhone('worker')]);
  await openTab(workerPhone, 'Náradie');
  await pressButton(workerPhone, /^Búracie kladivo, Jozef Baláž/);

  await openTab(managerPhone, 'Náradie');
  await pressButton(managerPhone, 'Odovzdať: Búracie kladivo');
  await getControl(managerPhone, 'Ľuboš Kráľ', 'radio').click();
  await pressButton(managerPhone, 'Odovzdať náradie');

  await expect
    .poll(() => getScreenText(workerPhone))
    .toMatch(/Má pri sebe Ľuboš Kráľ.*História.*Jozef Baláž Ľuboš Kráľ Odovzdané dnes o 12:5\d Zápis: Peter Hudák/);
});
