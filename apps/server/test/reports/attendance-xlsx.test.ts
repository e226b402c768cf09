import { listDays, type ReportQuery } from '@logbook/domain';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { getBody } from '../support/api-client';
import type { TestMember } from '../support/create-test-company';
import { readSheetRows, readWorkbookParts } from '../support/read-workbook';
import { test } from '../support/server-test';
import { createAbsenceInput } from '../support/test-absences';
import { createCheckInInput, getInstant, OFF_SITE_FIX } from '../support/test-inputs';
import { closeAndDeleteProject, closeTestShift, createTestProject, createTestShift } from '../support/test-records';

const JANUARY = { from: '2027-01-01', to: '2027-01-31' };

async function downloadRows(manager: TestMember, sheetName: string, query: ReportQuery = JANUARY) {
  return readSheetRows(await getBody(manager.downloadAttendanceReport({ ...query, format: 'xlsx' })), sheetName);
}

function createDayShift(member: TestMember, projectId: string, day?: string) {
  return createTestShift(member, projectId, getInstant('7:00', day), getInstant('16:30', day));
}

test('totals five shifts of 540 minutes as 45:00', async ({ manager, worker, projectId }) => {
  await Promise.all(
    listDays({ from: '2027-01-04', to: '2027-01-08' }).map((day) => createDayShift(worker, projectId, day)),
  );

  const rows = await downloadRows(manager, 'Zmeny');

  expect(rows.map((row) => row.Odpracované)).toEqual(
    [540, 540, 540, 540, 540, 2700].map((durationMin) => ({ durationMin })),
  );
});

test('reports a night shift of 31 January wholly in January', async ({ server, manager, worker, projectId }) => {
  server.clock.setNow('2027-02-01T12:00Z');
  await createTestShift(worker, projectId, getInstant('22:00', '2027-01-31'), getInstant('6:30', '2027-02-01'));

  const [row] = await downloadRows(manager, 'Zmeny');

  expect(row).toMatchObject({
    Príchod: new Date('2027-01-31T22:00Z'),
    Odchod: new Date('2027-02-01T06:30Z'),
    Odpracované: { durationMin: 480 },
    Noc: { durationMin: 450 },
    Nedeľa: { durationMin: 120 },
  });
});

test('states when the server received each end of a shift', async ({ server, manager, worker, projectId }) => {
  const key = await createTestShift(worker, projectId, getInstant('7:00', '2027-01-04'));
  server.clock.advanceMinutes(5);
  await closeTestShift(worker, key, getInstant('16:30', '2027-01-04'));

  const [row] = await downloadRows(manager, 'Zmeny');

  expect(row).toMatchObject({
    'Príchod prijatý': new Date('2027-01-08T20:00Z'),
    'Odchod prijatý': new Date('2027-01-08T20:05Z'),
  });
});

test('summarises hours, premiums and absences per person', async ({ manager, worker, projectId }) => {
  await createDayShift(worker, projectId, '2027-01-02');
  await createDayShift(worker, projectId, '2027-01-06');
  await getBody(manager.createAbsence(createAbsenceInput(manager.uid)));

  expect(await downloadRows(manager, 'Súhrn')).toMatchObject([
    {
      Pracovník: 'Jozef Baláž',
      Nadčas: { durationMin: 120 },
      Sobota: { durationMin: 540 },
      Sviatok: { durationMin: 540 },
    },
    { Pracovník: 'Peter Hudák', 'Dovolenka (dni)': 4 },
    { Pracovník: 'Spolu', 'Odpracované dni': 2 },
  ]);
});

test('totals the decimal hours', async ({ manager, worker, projectId }) => {
  await createDayShift(worker, projectId);
  await createDayShift(manager, projectId);

  const rows = await downloadRows(manager, 'Súhrn');

  expect(rows.map((row) => row['Odpracované v hodinách'])).toEqual([9, 9, 18]);
});

test('totals each week within the range', async ({ manager, worker, projectId }) => {
  await Promise.all(['2027-01-02', '2027-01-04', '2027-01-05'].map((day) => createDayShift(worker, projectId, day)));

  expect(await downloadRows(manager, 'Týždne')).toMatchObject([
    { Od: new Date('2027-01-01'), Do: new Date('2027-01-03'), Odpracované: { durationMin: 540 } },
    { Od: new Date('2027-01-04'), Do: new Date('2027-01-10'), Odpracované: { durationMin: 1080 } },
    { Pracovník: 'Spolu' },
  ]);
});

test('lists an unresolved shift and leaves it out of the total', async ({ manager, worker, projectId }) => {
  await createDayShift(worker, projectId);
  await createDayShift(worker, projectId);

  expect(await downloadRows(manager, 'Zmeny')).toMatchObject([
    { Stav: 'Započítaná' },
    { Stav: 'Nevyriešená', Odpracované: null },
    { Odpracované: { durationMin: 540 } },
  ]);
});

test.for(['=1+1', '- bez prestávky'])('keeps the reason %s as text', async (reason, { manager, worker, projectId }) => {
  const times = { inAt: getInstant('7:00'), outAt: getInstant('8:00') };
  await getBody(manager.addShift({ ...times, projectId, id: randomUUID(), uid: worker.uid, reason }));

  expect((await downloadRows(manager, 'Zmeny'))[0]).toMatchObject({ 'Dôvod opravy': reason });
});

test('gives the distance of an off-site check-in but no coordinates', async ({ manager, projectId }) => {
  await getBody(manager.checkIn(createCheckInInput(projectId, { fix: OFF_SITE_FIX })));

  const content = JSON.stringify(readWorkbookParts(await getBody(manager.downloadAttendanceReport(JANUARY))));

  expect(content).toMatch(/Mimo stavby \(2\skm\)/);
  expect(content).not.toMatch(/48[.,]39|17[.,]58/);
});

test("leaves other projects out of a project's report", async ({ manager, worker, projectId }) => {
  await createDayShift(worker, projectId);
  await createDayShift(manager, await createTestProject(manager));

  const rows = await downloadRows(manager, 'Súhrn', { ...JANUARY, projectId });

  expect(rows.map((row) => row.Pracovník)).toEqual(['Jozef Baláž', 'Spolu']);
});

test("keeps the shifts of a deleted project in the company's report", async ({ manager, worker, projectId }) => {
  await createDayShift(worker, projectId);
  await closeAndDeleteProject(manager, projectId);

  expect((await downloadRows(manager, 'Zmeny'))[0]).toMatchObject({ Zákazka: 'Bytový dom Lipová' });
});

test("exports nothing of another company's attendance", async ({ worker, projectId, otherCompany }) => {
  await createDayShift(worker, projectId);

  const response = await otherCompany.owner.downloadAttendanceReport(JANUARY);

  expect(response).toMatchObject({ status: 404, body: { code: 'nothing_to_export' } });
});

test('forbids a worker to export attendance', async ({ worker }) => {
  expect(await worker.downloadAttendanceReport(JANUARY)).toMatchObject({ status: 403 });
});
