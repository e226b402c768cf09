import { isWorkday, listDays } from '@logbook/domain';
import { extractText } from 'unpdf';
import { expect } from 'vitest';
import { getBody } from '../support/api-client';
import { type TestMember, updateMemberRow } from '../support/create-test-company';
import { test } from '../support/server-test';
import { createAbsenceInput } from '../support/test-absences';
import { getInstant } from '../support/test-inputs';
import { createTestShift } from '../support/test-records';

async function downloadPages(manager: TestMember): Promise<string[]> {
  const pdf = await getBody(manager.downloadAttendanceReport({ from: '2026-12-01', to: '2027-01-31', format: 'pdf' }));
  const { text: pages } = await extractText(new Uint8Array(pdf));
  return pages.map((page) => page.replace(/\s+/g, ' '));
}

test('fits a full month with its weekly and monthly totals on one page', async ({ manager, worker, projectId }) => {
  const workdays = listDays({ from: '2026-12-01', to: '2026-12-31' }).filter(isWorkday);
  await Promise.all(
    workdays.map((day) => createTestShift(worker, projectId, getInstant('7:00', day), getInstant('16:30', day))),
  );

  expect(await downloadPages(manager)).toEqual([
    expect.stringMatching(/Ne 13\. 12\. 45 h .*Spolu 10 h 30 min 189 h 21 h/),
  ]);
});

test('has one section for each person and month', async ({ manager, worker, projectId }) => {
  await createTestShift(worker, projectId, getInstant('7:00', '2026-12-08'), getInstant('8:00', '2026-12-08'));
  await createTestShift(worker, projectId, getInstant('5:00'), getInstant('8:00'));
  await getBody(manager.createAbsence(createAbsenceInput(manager.uid)));

  expect(await downloadPages(manager)).toEqual([
    expect.stringMatching(/December 2026.*Pracovník: Jozef Baláž/),
    expect.stringMatching(/Január 2027.*v noci 1 h.*Pracovník: Jozef Baláž/),
    expect.stringMatching(/Dni neprítomnosti: Dovolenka 4.*Pracovník: Peter Hudák/),
  ]);
});

test('lists a shift of 17 hours as awaiting confirmation', async ({ manager, worker, projectId }) => {
  await createTestShift(worker, projectId, getInstant('5:00', '2027-01-07'), getInstant('22:00', '2027-01-07'));

  expect(await downloadPages(manager)).toEqual([expect.stringMatching(/5:00 22:00 .*Na potvrdenie/)]);
});

test('lists a forgotten check-out as unresolved', async ({ manager, worker, projectId }) => {
  await createTestShift(worker, projectId, getInstant('7:00', '2027-01-07'));

  expect(await downloadPages(manager)).toEqual([
    expect.stringMatching(/7:00 chýba – nevyriešená .*Vyše 16 h.*nie sú v súčtoch: 1/),
  ]);
});

test('prints Slovak and Cyrillic text in the title and in the footnote of a correction', async ({
  server,
  manager,
  worker,
  projectId,
}) => {
  const reason = 'ľščťžýáíéúäôňďĺŕ ĽŠČŤŽ 3 m³';
  await updateMemberRow(server, worker.uid, { displayName: 'Олексій' });
  const key = await createTestShift(worker, projectId, getInstant('7:00'));
  await getBody(
    manager.correctShift({ ...key, uid: worker.uid, inAt: getInstant('7:00'), outAt: getInstant('16:30'), reason }),
  );

  const [page] = await downloadPages(manager);

  expect(page).toContain('Олексій');
  expect(page).toContain(
    `¹ Oprava: Peter Hudák, 8. 1. 2027 o 20:00. Pôvodne 7:00 – bez odchodu, po oprave 7:00 – 16:30. Dôvod: ${reason}`,
  );
});

test('keeps the total on the signed page when the footnotes overflow', async ({ manager, worker, projectId }) => {
  const reason = 'Pracovník zabudol zapísať odchod, čas potvrdil majster. '.repeat(5);
  for (const day of listDays({ from: '2026-12-07', to: '2026-12-10' })) {
    const inAt = getInstant('7:00', day);
    const key = await createTestShift(worker, projectId, inAt, getInstant('8:00', day));
    await getBody(manager.correctShift({ ...key, uid: worker.uid, inAt, outAt: getInstant('9:00', day), reason }));
  }

  expect(await downloadPages(manager)).toEqual([
    expect.not.stringContaining('Spolu'),
    expect.stringMatching(/31\. 12\..*Spolu.*¹ Oprava.*Pracovník: Jozef Baláž/),
  ]);
});
