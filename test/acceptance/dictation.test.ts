import { expect } from 'vitest';
import type { Phone } from '../../dev/browser/open-phone';
import {
  dictateSentence,
  getControl,
  getField,
  openProject,
  openTab,
  pressButton,
} from '../../dev/browser/phone-steps';
import { test } from './support/acceptance-test';
import { getScreenText } from './support/get-screen-text';

async function readRemainingConcrete(phone: Phone) {
  await openTab(phone, 'Materiál');
  const label = await getControl(phone, /^Betón, Zostatok/).getAttribute('aria-label');
  return Number(label?.replace(/^Betón, Zostatok (.+)\sm³$/, '$1').replace(',', '.'));
}

test('check 5: a dictation becomes a formal draft, and confirming it lowers the stock by 3', async ({ demo }) => {
  const phone = await demo.openPhone('manager', {
    settings: { sentence: 'ráno sme liali betón, 3 kubíky, bager tu bol do obeda' },
  });
  await openProject(phone);
  const initialQty = await readRemainingConcrete(phone);
  await openTab(phone, 'Denník');

  await dictateSentence(phone);

  expect(await getField(phone, 'Text záznamu').inputValue()).toMatch(
    /^Ráno sa .*3.m³.*Rýpadlo bolo na stavbe do (obeda|poludnia)\.$/,
  );
  expect(await getField(phone, 'Množstvo: Betón').inputValue()).toBe('3');
  await expect
    .poll(() => getScreenText(phone))
    .toMatch(/Jednotka, m³.*Stroje, Rýpadlo.*Počasie, 3 °C, dlhodobý priemer.*Lipová 14, Trnava/);

  await pressButton(phone, 'Potvrdiť záznam');

  await expect.poll(async () => initialQty - (await readRemainingConcrete(phone))).toBe(3);
});

test('check 6: a dictation in airplane mode is queued, and processed automatically after reconnecting', async ({
  demo,
}) => {
  const phone = await demo.openPhone('manager');
  await phone.updateSettings({ isAirplaneMode: true });
  await openProject(phone);
  await dictateSentence(phone);
  await pressButton(phone, 'Späť do denníka');
  await phone.restartApp();
  await openProject(phone);
  await expect.poll(() => getScreenText(phone)).toContain('Čaká na signál');

  await phone.updateSettings({ isAirplaneMode: false });

  await expect.poll(() => getScreenText(phone)).toMatch(/Čaká na potvrdenie, Ráno sa .*Rýpadlo bolo na stavbe/);
});
