import { listDays } from '@logbook/domain';
import { rm, truncate } from 'node:fs/promises';
import path from 'node:path';
import { extractImages } from 'unpdf';
import { expect } from 'vitest';
import { formatPageNumber } from '../../src/features/reports/report-texts';
import { createTestCompany } from '../support/create-test-company';
import { downloadLogPages, downloadLogPdf } from '../support/download-report';
import { test } from '../support/server-test';
import { createLogMaterial } from '../support/test-inputs';
import { createTestLogEntry, createTestProject } from '../support/test-records';
import { uploadTestLogo } from '../support/upload-test-logo';

test('has one numbered section for each day of the range', async ({ manager, projectId }) => {
  const days = listDays({ from: '2027-01-03', to: '2027-01-08' });
  await Promise.all(days.map((day) => createTestLogEntry(manager, projectId, { day })));

  expect(await downloadLogPages(manager, projectId)).toEqual([
    expect.stringMatching(/Pondelok 4\. januára 2027.*Strana 1 z 5/),
    expect.stringMatching(/Utorok 5\. januára 2027.*Strana 2 z 5/),
    expect.stringMatching(/Streda 6\. januára 2027.*Strana 3 z 5/),
    expect.stringMatching(/Štvrtok 7\. januára 2027.*Strana 4 z 5/),
    expect.stringMatching(/Piatok 8\. januára 2027.*Strana 5 z 5/),
  ]);
});

test.for([1, 2])('draws the logo on page %i', async (pageNumber, { owner, projectId }) => {
  await uploadTestLogo(owner);
  await createTestLogEntry(owner, projectId, { formalText: 'Betonáž.\n'.repeat(50) });

  const images = await extractImages(await downloadLogPdf(owner, projectId), pageNumber);

  expect(images).toMatchObject([{ width: 300, height: 100 }]);
});

test.for([
  { name: 'missing', damageFile: (filePath: string) => rm(filePath) },
  { name: 'corrupt', damageFile: (filePath: string) => truncate(filePath, 120) },
])('omits a logo whose file is $name', async ({ damageFile }, { server, owner, projectId }) => {
  const { url } = await uploadTestLogo(owner);
  await damageFile(path.join(server.mediaDirectory, url));
  await createTestLogEntry(owner, projectId);

  expect(await extractImages(await downloadLogPdf(owner, projectId), 1)).toEqual([]);
});

test('prints the emoji of an entry', async ({ manager, projectId }) => {
  await createTestLogEntry(manager, projectId, { formalText: 'Debnenie 🚧 je hotové ✅' });

  const [page] = await downloadLogPages(manager, projectId);

  expect(page).toContain('Debnenie 🚧 je hotové ✅');
});

test('keeps Slovak and Cyrillic text in the bold header, the facts and the body', async ({ server }) => {
  const text = 'ľščťžýáíéúäôňďĺŕ ĽŠČŤŽ 3 m³ Олексій (a) \\ =1+1';
  const { manager } = await createTestCompany(server, text);
  const projectId = await createTestProject(manager, { name: text });
  await createTestLogEntry(manager, projectId, { formalText: text });

  const [page] = await downloadLogPages(manager, projectId);

  expect(page).toContain(`${text} Zhotoviteľ Zákazka ${text}`);
  expect(page).toContain(`12:42 ${text}`);
  expect(page).toContain('Vytvorené 8. 1. 2027 o 20:00 v aplikácii Stavebný denník');
});

test('continues a long entry on further pages without losing a word', async ({ manager, projectId }) => {
  const words = Array.from({ length: 2500 }, (_, index) => `slovo${index}`);
  await createTestLogEntry(manager, projectId, { formalText: words.join(' ') });

  const pages = await downloadLogPages(manager, projectId);

  expect(pages.join(' ').match(/slovo\d+/g)).toEqual(words);
  expect(pages.at(-1)).toMatch(/Stavby Kováč s\.r\.o\..*Piatok 8\. januára 2027 · pokračovanie/);
});

test('splits an entry that has no spaces', async ({ manager, projectId }) => {
  await createTestLogEntry(manager, projectId, { formalText: 'Q'.repeat(30_000) });

  const pages = await downloadLogPages(manager, projectId);

  expect(pages.join('').match(/Q/g)).toHaveLength(30_000);
});

test('repeats the header of a table on the next page', async ({ manager, projectId }) => {
  const materials = Array.from({ length: 25 }, (_, index) => createLogMaterial({ name: `Položka ${index}` }));
  await createTestLogEntry(manager, projectId, { materials });

  const pages = await downloadLogPages(manager, projectId);

  expect(pages[1]).toContain('Materiál Názov Dodané Spotrebované Zostatok Položka');
});

test("prints the company's IČO and address in the header", async ({ owner, projectId }) => {
  await owner.updateCompany({ companyId: owner.companyId, ico: '12345678', address: 'Hlavná 1, Trnava' });
  await createTestLogEntry(owner, projectId);

  expect(await downloadLogPages(owner, projectId)).toEqual([
    expect.stringContaining('Zhotoviteľ · IČO 12 345 678 · Hlavná 1, Trnava'),
  ]);
});

test('starts with a title page when the project has details', async ({ manager, projectId }) => {
  await createTestLogEntry(manager, projectId);
  await manager.updateProjectDetails({ companyId: manager.companyId, id: projectId, parcels: '5671/12' });

  const [page] = await downloadLogPages(manager, projectId);

  expect(page).toMatch(/Titulný list.*Stavebník Rezidencia Lipová.*Parcely 5671\/12.*Strana 1 z 2/);
});

test.for([
  { pageCount: 7, expected: 'Strana 1 zo 7' },
  { pageCount: 12, expected: 'Strana 1 z 12' },
  { pageCount: 16, expected: 'Strana 1 zo 16' },
  { pageCount: 120, expected: 'Strana 1 zo 120' },
  { pageCount: 250, expected: 'Strana 1 z 250' },
])('formats the page number $expected', ({ pageCount, expected }) => {
  expect(formatPageNumber(1, pageCount)).toBe(expected);
});
