import { expect } from 'vitest';
import { openTab, pressButton, registerOwner, submitProjectForm } from '../../dev/browser/phone-steps';
import { test } from './support/acceptance-test';
import { getScreenText } from './support/get-screen-text';

test('check 1: the first project of an empty company appears in the list and on Home', async ({ demo }) => {
  const phone = await demo.openPhone(null);
  await registerOwner(demo, phone);
  await pressButton(phone, 'Vytvoriť prvú zákazku');
  await expect.poll(() => getScreenText(phone)).toContain('200 m');

  await submitProjectForm(phone, 'Rodinný dom Cífer');
  await pressButton(phone, 'Späť');

  await expect.poll(() => getScreenText(phone)).toMatch(/Dobrý deň, Martin.*Rodinný dom Cífer.*Zapísať príchod/);

  await openTab(phone, 'Zákazky');

  await expect.poll(() => getScreenText(phone)).toMatch(/Aktívne · 1.*Rodinný dom Cífer, Trnava/);
});
