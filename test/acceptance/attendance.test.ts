import { expect } from 'vitest';
import type { ApiClient } from '../../apps/server/test/support/api-client';
import { pullEntities } from '../../apps/server/test/support/pull-records';
import { checkIn } from '../../dev/browser/attendance-steps';
import { getControl, openTab, pressButton } from '../../dev/browser/phone-steps';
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

test("check 3: a check-in 2 km away is saved and flagged in the manager's grid", async ({ demo }) => {
  const managerPhone = await demo.openPhone('manager');
  await openTab(managerPhone, 'Dochádzka');
  const workerPhone = await demo.openPhone('worker', { settings: { position: 'far' } });

  await checkIn(workerPhone);

  await expect.poll(() => getScreenText(managerPhone)).toContain('Jozef Baláž, Mimo · 2 km');
});

test('check 4: 7:00 to 16:30 gives break 30, worked 540 and overtime 60', async ({ demo, ownerApi }) => {
  const phone = await demo.openPhone('worker');
  await demo.setTime('2027-01-08T06:00:00Z');
  await checkIn(phone);
  await getControl(phone, 'Zapísať odchod').waitFor();
  await demo.setTime('2027-01-08T15:30:00Z');

  await pressButton(phone, 'Zapísať odchod');
  await openTab(phone, 'Dochádzka');

  await expect.poll(() => getScreenText(phone)).toMatch(/9 h .*Príchod 7:00 Odchod 16:30 Prestávka 30 min Nadčas 1 h/);
  await expect
    .poll(() => listWorkerShiftsOfToday(ownerApi))
    .toMatchObject([{ breakMin: 30, workedMin: 540, overtimeMin: 60 }]);
});

test('check 12: a check-in with location denied creates no shift and offers the settings', async ({
  demo,
  ownerApi,
}) => {
  const phone = await demo.openPhone('worker', { settings: { locationPermission: 'denied' } });

  await checkIn(phone);

  await expect.poll(() => getScreenText(phone)).toMatch(/treba povoliť polohu.*Otvoriť nastavenia/);

  // An empty outbox shows that no check-in is still pending.
  await pressButton(phone, 'Teraz nie');
  await openTab(phone, 'Profil');

  await expect.poll(() => getScreenText(phone)).toContain('Všetko je odoslané');
  expect(await listWorkerShiftsOfToday(ownerApi)).toEqual([]);
});
