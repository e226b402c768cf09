import { expect } from 'vitest';
import { getDayLog } from '../../apps/mobile/src/features/log/log-queries';
import { signDay } from '../../apps/mobile/src/features/log/signing/sign-day';
import { TODAY } from '../../apps/server/test/support/test-inputs';
import { STROKES } from '../../apps/server/test/support/test-log';
import { createTestLogEntry } from '../../apps/server/test/support/test-records';
import { checkInAt, writeLogEntries } from './support/phone-actions';
import { test } from './support/sync-test';
import type { TestPhone } from './support/test-phone';

function getTodayLog({ runtime }: TestPhone, projectId: string) {
  return getDayLog(runtime.store.database, runtime.companyId, { projectId, day: TODAY });
}

async function signOffline(phone: TestPhone, projectId: string): Promise<void> {
  phone.setAirplaneMode(true);
  await signDay(phone.runtime, await getTodayLog(phone, projectId), { strokes: STROKES, supervisorName: null });
}

test('syncs a day that was worked, written and signed offline without an addendum', async ({
  openPhone,
  manager,
  projectId,
}) => {
  const phone = await openPhone(manager);
  phone.setAirplaneMode(true);
  await checkInAt(phone, projectId, '7:00');
  await writeLogEntries(phone, projectId, ['Betonáž.']);
  await signOffline(phone, projectId);

  await phone.reconnectAndSync();

  expect(await getTodayLog(phone, projectId)).toMatchObject({
    entries: [{ formalText: 'Betonáž.' }],
    signatures: [{ isPending: false }],
    addenda: { entries: [], attendance: null },
  });
});

test('keeps both signatures of two offline phones, and the entry that only the second saw', async ({
  openPhone,
  manager,
  owner,
  projectId,
}) => {
  await createTestLogEntry(manager, projectId, { formalText: 'Spoločný.' });
  const [firstPhone, secondPhone] = [await openPhone(manager), await openPhone(owner)];
  await signOffline(firstPhone, projectId);
  await writeLogEntries(secondPhone, projectId, ['Navyše.']);
  await signOffline(secondPhone, projectId);

  await firstPhone.reconnectAndSync();
  await secondPhone.reconnectAndSync();

  expect(await getTodayLog(secondPhone, projectId)).toMatchObject({
    signatures: [{ createdBy: manager.uid }, { createdBy: owner.uid }],
    entries: [{ formalText: 'Spoločný.' }],
    addenda: { entries: [{ formalText: 'Navyše.' }] },
  });
});
