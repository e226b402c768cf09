import { expect } from 'vitest';
import type { ApiClient } from '../../apps/server/test/support/api-client';
import { pullEntities } from '../../apps/server/test/support/pull-records';
import { checkIn } from '../../dev/browser/attendance-steps';
import { openTab, pressButton } from '../../dev/browser/phone-steps';
import { test } from './support/acceptance-test';
import { getScreenText } from './support/get-screen-text';

async function listWorkerShiftsOfToday(ownerApi: ApiClient) {
  const worker = (await pullEntities(ownerApi, 'member')).find((member) => member.displayName === 'Jozef Baláž');
  const shifts = await pullEntities(ownerApi, 'shift');
  return shifts.filter((shift) => shift.uid === worker?.uid && shift.day === '2027-01-08');
}

test('check 2: a check-in 50 m from the pin opens an on-site shift', async ({ demo, ownerApi }) => {
  const phone = await demo.openPhone('worker', { settings: { position: 'on_site' } });

  await checkIn(phone);

  await expect.poll(() => getScreenText(phone)).toMatch(/Bytový dom Lipová, Na stavbe.*Zapísať odchod/);
  await expect
    .poll(() => listWorkerShiftsOfToday(ownerApi))
    .toMatchObject([{ status: 'open', inOnSite: true, inDistanceM: 50 }]);
});

test('check 12: a check-in with location denied creates no shift and offers the settings', async ({
  demo,
  ownerApi,
}) => {
  const phone = await demo.openPhone('worker', { settings: { locationPermission: 'denied' } });

  await checkIn(phone);

  await expect.poll(() => getScreenText(phone)).toMatch(/treba povoliť polohu.*Otvoriť nastavenia/);
  await pressButton(phone, 'Teraz nie');
  await openTab(phone, 'Profil');
  await expect.poll(() => getScreenText(phone)).toContain('Všetko je odoslané');
  expect(await listWorkerShiftsOfToday(ownerApi)).toEqual([]);
});
