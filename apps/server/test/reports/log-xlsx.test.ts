import type { Weather } from '@logbook/domain';
import { expect } from 'vitest';
import { downloadLogWorkbook } from '../support/download-report';
import { readSheetRows, readWorkbookParts } from '../support/read-workbook';
import { test } from '../support/server-test';
import { createLogMaterial, getInstant, TODAY } from '../support/test-inputs';
import { createEditInput, signToday } from '../support/test-log';
import { createTestLogEntry } from '../support/test-records';
import { uploadTestLogo } from '../support/upload-test-logo';

const FROST: Weather = { tempC: -2, precipMm: 0, windKmh: 12, code: 2, source: 'provider' };

test.for(['=1+1', '- bez prestávky'])(
  'stores %s as text and a temperature of −2 as a number',
  async (formalText, { manager, projectId }) => {
    await createTestLogEntry(manager, projectId, { formalText, weather: FROST });

    const rows = await readSheetRows(await downloadLogWorkbook(manager, projectId), 'Záznamy');

    expect(rows).toMatchObject([{ Deň: new Date(TODAY), Text: formalText, 'Teplota (°C)': -2 }]);
  },
);

test('links the weather provider', async ({ manager, projectId }) => {
  await createTestLogEntry(manager, projectId, { weather: FROST });

  const workbook = await downloadLogWorkbook(manager, projectId);

  expect(await readSheetRows(workbook, 'Záznamy')).toMatchObject([{ Poskytovateľ: 'Weather data by Open-Meteo.com' }]);
  expect(readWorkbookParts(workbook)['xl/worksheets/sheet1.xml']).toMatch(/HYPERLINK\(.{1,6}https:\/\/open-meteo\.com/);
});

test('distinguishes a signed entry from an addendum', async ({ manager, projectId }) => {
  await createTestLogEntry(manager, projectId);
  await signToday(manager, projectId);
  await createTestLogEntry(manager, projectId, { createdAt: getInstant('7:00') });

  const rows = await readSheetRows(await downloadLogWorkbook(manager, projectId), 'Záznamy');

  expect(rows).toMatchObject([
    { Stav: 'Podpísané', Podpísali: 'Peter Hudák' },
    { Stav: 'Dodatok', Podpísali: null },
  ]);
});

test('lists a replaced revision on its own sheet', async ({ manager, projectId }) => {
  await manager.updateLogEntry(
    createEditInput(await createTestLogEntry(manager, projectId, { formalText: 'Prvý text.' })),
  );

  const rows = await readSheetRows(await downloadLogWorkbook(manager, projectId), 'Staršie znenia');

  expect(rows).toMatchObject([{ Text: 'Prvý text.' }]);
});

test("lists the range's moves, and the stock from the start of the project", async ({ manager, projectId }) => {
  await createTestLogEntry(manager, projectId, {
    day: '2026-12-01',
    materials: [createLogMaterial({ qty: 10, direction: 'in' })],
  });
  await createTestLogEntry(manager, projectId, { materials: [createLogMaterial({ qty: 2.5 })] });

  const workbook = await downloadLogWorkbook(manager, projectId);

  expect(await readSheetRows(workbook, 'Pohyby materiálu')).toMatchObject([{ Pohyb: 'Spotreba', Množstvo: 2.5 }]);
  expect(await readSheetRows(workbook, 'Zásoby')).toMatchObject([{ Materiál: 'Betón', Zostatok: 7.5, Jednotka: 'm³' }]);
});

test('contains the logo', async ({ owner, projectId }) => {
  await uploadTestLogo(owner);
  await createTestLogEntry(owner, projectId);

  const parts = readWorkbookParts(await downloadLogWorkbook(owner, projectId));

  expect(Object.keys(parts)).toContainEqual(expect.stringMatching(/^xl\/media\/.*\.png$/));
});

test('sets every cell style in one named font', async ({ manager, projectId }) => {
  await createTestLogEntry(manager, projectId);

  const parts = readWorkbookParts(await downloadLogWorkbook(manager, projectId));

  expect(new Set(parts['xl/styles.xml']?.match(/<font><[^>]+>/g))).toEqual(new Set(['<font><name val="Arial"/>']));
});

test('refuses a range over three years', async ({ manager, projectId }) => {
  const response = await manager.downloadLogReport({ projectId, from: '2024-01-01', to: TODAY, format: 'xlsx' });

  expect(response).toMatchObject({ status: 400, body: { code: 'invalid_input' } });
});
