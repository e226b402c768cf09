import type { Weather } from '@logbook/domain';
import { extractLinks } from 'unpdf';
import { expect } from 'vitest';
import { downloadLogPages, downloadLogPdf } from '../support/download-report';
import { test } from '../support/server-test';
import { createLogMaterial, getInstant, OFF_SITE_FIX } from '../support/test-inputs';
import { createEditInput, createRevisionKey, createVisitorEntryInput } from '../support/test-log';
import { createTestLogEntry, createTestShift } from '../support/test-records';

const CLIMATE: Weather = { tempC: 1.4, precipMm: 0.05, windKmh: 13.7, code: null, source: 'climate' };
const OBSERVED: Weather = { tempC: -2, precipMm: null, windKmh: null, code: 2, source: 'observed' };
const PROVIDED: Weather = { tempC: 6, precipMm: 0, windKmh: 12, code: 2, source: 'provider' };

test.for([
  { name: 'a climate value', readings: [CLIMATE], text: 'Nezaznamenané Teplota (dlhodobý priemer) 1 °C' },
  {
    name: 'an observation beside a climate value',
    readings: [CLIMATE, OBSERVED],
    text: 'Polooblačno Teplota −2 °C Vietor – Zrážky –',
  },
  {
    name: 'two actual readings',
    readings: [OBSERVED, PROVIDED],
    text: 'Polooblačno Teplota −2 až 6 °C Vietor 12 km/h Zrážky 0 mm',
  },
  { name: 'no reading', readings: [null], text: 'Nedostupné' },
])('summarises the weather of $name', async ({ readings, text }, { server, manager, projectId }) => {
  server.weatherSource.result = null;
  await Promise.all(readings.map((weather) => createTestLogEntry(manager, projectId, { weather })));

  const [page] = await downloadLogPages(manager, projectId);

  expect(page).toContain(`Počasie ${text} Pracovný čas`);
});

test('lists the crew with the working time and hours', async ({ manager, worker, projectId }) => {
  await createTestShift(worker, projectId, getInstant('7:00'), getInstant('15:30'));
  await createTestShift(manager, projectId, getInstant('6:45'), getInstant('15:45'));
  await createTestLogEntry(manager, projectId);

  const [page] = await downloadLogPages(manager, projectId);

  expect(page).toContain('Pracovný čas 6:45 – 15:45');
  expect(page).toContain('Pracovníci · 2 osoby, spolu 16 h 30 min Peter Hudák, vedúci 8 h 30 min Jozef Baláž 8 h');
});

test('marks open and unresolved shifts, and leaves them out of the total', async ({ manager, worker, projectId }) => {
  await createTestShift(manager, projectId, getInstant('7:00'));
  await createTestShift(worker, projectId, getInstant('7:00'), getInstant('6:00'));
  await createTestLogEntry(manager, projectId);

  const [page] = await downloadLogPages(manager, projectId);

  expect(page).toContain('spolu 0 min Peter Hudák, vedúci bez odchodu Jozef Baláž na overenie');
});

test('counts the remaining stock from the start of the project to the end of each day', async ({
  manager,
  projectId,
}) => {
  await createTestLogEntry(manager, projectId, {
    day: '2026-12-01',
    materials: [createLogMaterial({ qty: 16, direction: 'in' })],
  });
  await createTestLogEntry(manager, projectId, { day: '2027-01-07', materials: [createLogMaterial({ qty: 3.5 })] });
  await createTestLogEntry(manager, projectId, { materials: [createLogMaterial({ name: 'betón', qty: 14 })] });

  expect(await downloadLogPages(manager, projectId)).toEqual([
    expect.stringContaining('Betón – 3,5 m³ 12,5 m³'),
    expect.stringContaining('Betón – 14 m³ −1,5 m³'),
  ]);
});

test('lists a material that has no quantity', async ({ manager, projectId }) => {
  await createTestLogEntry(manager, projectId, {
    materials: [createLogMaterial({ name: 'Piesok', qty: null, unit: null })],
  });

  expect(await downloadLogPages(manager, projectId)).toEqual([expect.stringContaining('Piesok – bez množstva –')]);
});

test('lists a machine once with the times of its entries', async ({ manager, projectId }) => {
  await createTestLogEntry(manager, projectId, { machines: ['Rýpadlo'] });
  await createTestLogEntry(manager, projectId, { machines: ['rýpadlo'], createdAt: getInstant('7:45') });

  expect(await downloadLogPages(manager, projectId)).toEqual([
    expect.stringContaining('Záznam Rýpadlo 7:45, 12:42 Za'),
  ]);
});

test('notes when and where a backdated off-site entry was written', async ({ manager, projectId }) => {
  await createTestLogEntry(manager, projectId, {
    day: '2027-01-05',
    createdAt: getInstant('18:10'),
    fix: OFF_SITE_FIX,
  });

  const [page] = await downloadLogPages(manager, projectId);

  expect(page).toContain('Zapísané dodatočne 8. 1. 2027 o 18:10 · zapísané mimo stavby (Trnava)');
});

test('prints an edited entry with its earlier text', async ({ manager, projectId }) => {
  await manager.updateLogEntry(
    createEditInput(await createTestLogEntry(manager, projectId, { formalText: 'Prvý text.' })),
  );

  const [page] = await downloadLogPages(manager, projectId);

  expect(page).toContain(
    'Opravený text. Upravené 8. 1. 2027 o 20:00 (Peter Hudák). Predchádzajúce znenie: „Prvý text.“',
  );
});

test('prints a deleted entry as deleted, with its text', async ({ manager, projectId }) => {
  await manager.deleteLogEntry(
    createRevisionKey(await createTestLogEntry(manager, projectId, { formalText: 'Omyl.' })),
  );

  expect(await downloadLogPages(manager, projectId)).toEqual([
    expect.stringMatching(/Záznam bol vymazaný\..*„Omyl\.“/),
  ]);
});

test("prints a visitor's name and role", async ({ manager, projectId }) => {
  await manager.createVisitorEntry(createVisitorEntryInput(projectId));

  const [page] = await downloadLogPages(manager, projectId);

  expect(page).toContain('Betonáž povoľujem. Zápis návštevy: stavebný dozor, Dozor s.r.o. Jana Malá');
});

test.for([
  { source: 'provider', expected: ['https://open-meteo.com/'] },
  { source: 'observed', expected: [] },
] as const)('links $expected for $source weather', async ({ source, expected }, { manager, projectId }) => {
  await createTestLogEntry(manager, projectId, { weather: { tempC: 6, precipMm: 0, windKmh: 12, code: 2, source } });

  const { links } = await extractLinks(await downloadLogPdf(manager, projectId));

  expect(links).toEqual(expected);
});
