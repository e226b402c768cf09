import { randomUUID } from 'node:crypto';
import { rm, truncate } from 'node:fs/promises';
import path from 'node:path';
import { listDays } from '@logbook/domain';
import { extractImages } from 'unpdf';
import { expect } from 'vitest';
import { getBody } from '../support/api-client';
import { createTestCompany, type TestMember } from '../support/create-test-company';
import { createTestImage } from '../support/create-test-image';
import { downloadLogPages, downloadLogPdf, THIS_WEEK } from '../support/download-report';
import { test } from '../support/server-test';
import { createLogMaterial } from '../support/test-inputs';
import { createTestLogEntry, createTestProject } from '../support/test-records';

async function uploadLogo(owner: TestMember) {
  const file = await createTestImage(300, 100).png().toBuffer();
  return getBody(owner.uploadLogo({ companyId: owner.companyId, logoId: randomUUID() }, { file }));
}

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
  await uploadLogo(owner);
  await createTestLogEntry(owner, projectId, { formalText: 'Betonáž.\n'.repeat(50) });

  const images = await extractImages(await downloadLogPdf(owner, projectId), pageNumber);

  expect(images).toMatchObject([{ width: 300, height: 100 }]);
});

test.for([
  { name: 'missing', damageFile: (filePath: string) => rm(filePath) },
  { name: 'corrupt', damageFile: (filePath: string) => truncate(filePath, 120) },
])('omits a logo whose file is $name', async ({ damageFile }, { server, owner, projectId }) => {
  const { url } = await uploadLogo(owner);
  await damageFile(path.join(server.mediaDirectory, url));
  await createTestLogEntry(owner, projectId);

  expect(await extractImages(await downloadLogPdf(owner, projectId), 1)).toEqual([]);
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

test('repeats the head of a table on the next page', async ({ manager, projectId }) => {
  const materials = Array.from({ length: 25 }, (_, index) => createLogMaterial({ name: `Položka ${index}` }));
  await createTestLogEntry(manager, projectId, { materials });

  const pages = await downloadLogPages(manager, projectId);

  expect(pages[1]).toContain('Materiál Názov Dodané Spotrebované Zostatok Položka');
});

test('names the file in ASCII', async ({ manager }) => {
  const projectId = await createTestProject(manager, { name: 'Dom "Ľubica"\r\n/č. 2' });
  await createTestLogEntry(manager, projectId);

  const response = await manager.downloadLogReport({ projectId, ...THIS_WEEK });

  expect(response.headers.get('content-disposition')).toBe(
    'attachment; filename="stavebny-dennik-dom-lubica-c.-2-2027-01-04-2027-01-08.pdf"',
  );
});

test("prints the company's IČO and address in the header", async ({ owner, projectId }) => {
  await owner.updateCompany({ companyId: owner.companyId, ico: '12345678', address: 'Hlavná 1, Trnava' });
  await createTestLogEntry(owner, projectId);

  expect(await downloadLogPages(owner, projectId)).toEqual([
    expect.stringContaining('Zhotoviteľ · IČO 12 345 678 · Hlavná 1, Trnava'),
  ]);
});

test('answers nothing_to_export for a range without entries', async ({ manager, projectId }) => {
  const response = await manager.downloadLogReport({ projectId, ...THIS_WEEK });

  expect(response).toMatchObject({ status: 404, body: { code: 'nothing_to_export' } });
});

test("refuses another company's project", async ({ manager, projectId, otherCompany }) => {
  await createTestLogEntry(manager, projectId);

  const response = await otherCompany.owner.downloadLogReport({ projectId, ...THIS_WEEK });

  expect(response).toMatchObject({ status: 404, body: { code: 'not_found' } });
});
