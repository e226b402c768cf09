import { extractLinks } from 'unpdf';
import { expect } from 'vitest';
import { downloadLogPages, downloadLogPdf } from '../support/download-report';
import { test } from '../support/server-test';
import { createLogMaterial, getInstant } from '../support/test-inputs';
import {
  createEditInput,
  createRevisionKey,
  createVisitorEntryInput,
  prepareSignature,
  signToday,
} from '../support/test-log';
import { closeTestShift, createTestLogEntry, createTestShift } from '../support/test-records';

test('marks an unsigned day', async ({ manager, projectId }) => {
  await createTestLogEntry(manager, projectId);

  expect(await downloadLogPages(manager, projectId)).toEqual([expect.stringContaining('Nepodpísané')]);
});

test('prints the signature and the countersignature', async ({ manager, projectId }) => {
  await createTestLogEntry(manager, projectId);
  await signToday(manager, projectId);
  await signToday(manager, projectId, { supervisorName: 'Олексій Ľubovňan' });

  const [page] = await downloadLogPages(manager, projectId);

  expect(page).toContain(
    'Za zhotoviteľa: Peter Hudák Podpísané 8. 1. 2027 o 20:00 Stavebný dozor: Олексій Ľubovňan Podpísané 8. 1. 2027 o 20:00 Vytvorené',
  );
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

test('prints the signed revision above the signature and an overtaking edit below it', async ({
  manager,
  owner,
  projectId,
}) => {
  const entry = await createTestLogEntry(manager, projectId, {
    formalText: 'Prvý text.',
    materials: [createLogMaterial({ qty: 3 })],
  });
  const signature = await prepareSignature(manager, projectId);
  await owner.updateLogEntry(createEditInput(entry, { materials: [createLogMaterial({ qty: 5 })] }));
  await manager.signDay(signature);

  const [page] = await downloadLogPages(manager, projectId);

  expect(page).toMatch(
    /Prvý text\..*Betón – 3 m³.*Za zhotoviteľa.*Dodatky.*Opravený text\. Úprava podpísaného záznamu z 12:42 Materiál: Betón 5 m³/,
  );
});

test('prints an overtaking deletion as an addendum', async ({ manager, owner, projectId }) => {
  const entry = await createTestLogEntry(manager, projectId, { formalText: 'Prvý text.' });
  const signature = await prepareSignature(manager, projectId);
  await owner.deleteLogEntry(createRevisionKey(entry));
  await manager.signDay(signature);

  const [page] = await downloadLogPages(manager, projectId);

  expect(page).toMatch(/12:42 Prvý text\..*Za zhotoviteľa.*Vymazanie podpísaného záznamu z 12:42/);
});

test('prints the signed crew, and a later check-out below the signature', async ({ manager, worker, projectId }) => {
  const shift = await createTestShift(worker, projectId, getInstant('7:00'));
  await createTestLogEntry(manager, projectId);
  await signToday(manager, projectId);
  await closeTestShift(worker, shift, getInstant('15:30'));

  const [page] = await downloadLogPages(manager, projectId);

  expect(page).toMatch(/Jozef Baláž bez odchodu.*Za zhotoviteľa.*Dochádzka po podpise, 7:00 – 15:30.*Jozef Baláž 8 h/);
});

test('states the scope of two signatures that saw different entries', async ({ manager, owner, projectId }) => {
  await createTestLogEntry(manager, projectId);
  await signToday(manager, projectId);
  await createTestLogEntry(owner, projectId, { createdAt: getInstant('16:10') });
  await signToday(owner, projectId);

  const pages = await downloadLogPages(manager, projectId);

  expect(pages.join(' ')).toMatch(/Rozsah podpisov.*Záznamy: z 12:42 ·.*Záznamy: z 12:42, z 16:10 ·/);
});

test('starts with a title page when the project has details', async ({ manager, projectId }) => {
  await createTestLogEntry(manager, projectId);
  await manager.updateProjectDetails({ companyId: manager.companyId, id: projectId, parcels: '5671/12' });

  const [page] = await downloadLogPages(manager, projectId);

  expect(page).toMatch(/Titulný list.*Stavebník Rezidencia Lipová.*Parcely 5671\/12.*Strana 1 z 2/);
});

test.for([
  { source: 'provider', expected: ['https://open-meteo.com/'] },
  { source: 'observed', expected: [] },
] as const)('links $expected for $source weather', async ({ source, expected }, { manager, projectId }) => {
  await createTestLogEntry(manager, projectId, { weather: { tempC: 6, precipMm: 0, windKmh: 12, code: 2, source } });

  const { links } = await extractLinks(await downloadLogPdf(manager, projectId));

  expect(links).toEqual(expected);
});
