import { expect } from 'vitest';
import { DEMO_PASSWORD } from '../../apps/server/dev/demo-accounts';
import { openMember } from '../../dev/browser/company-steps';
import { fillField, openTab, pressButton, waitForText } from '../../dev/browser/phone-steps';
import { test } from './support/acceptance-test';
import { getScreenText } from './support/get-screen-text';

test("a deactivated worker's open app loses the company at once", async ({ demo }) => {
  const [workerPhone, ownerPhone] = await Promise.all([demo.openPhone('worker'), demo.openPhone('owner')]);
  await openMember(ownerPhone, 'Jozef Baláž');
  await pressButton(ownerPhone, 'Ukončiť prístup');
  await waitForText(ownerPhone, 'Telefón sa synchronizoval');

  await pressButton(ownerPhone, 'Ukončiť prístup');

  await expect.poll(() => getScreenText(workerPhone)).toContain('Už nie ste členom tejto firmy');
});

test('the last owner closes the company and then deletes their account', async ({ demo, ownerApi }) => {
  const phone = await demo.openPhone('owner');
  await openTab(phone, 'Profil');
  await pressButton(phone, 'Vymazať účet');
  await pressButton(phone, /^Uzavrieť firmu/);
  await fillField(phone, 'Potvrďte svojím heslom', DEMO_PASSWORD);
  await pressButton(phone, 'Natrvalo uzavrieť firmu');
  await waitForText(phone, 'Nemáte prístup');

  await pressButton(phone, 'Vymazať účet');
  await fillField(phone, 'Potvrďte svojím heslom', DEMO_PASSWORD);
  await pressButton(phone, 'Natrvalo vymazať účet');

  await expect.poll(() => getScreenText(phone)).toContain('Účet je vymazaný');
  expect(await ownerApi.getIdentity({})).toMatchObject({ status: 401 });
});
