import { readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import type { PageFrame } from '../../src/features/reports/pdf/page-frame';
import {
  createDateTimeColumn,
  createDayColumn,
  createDurationColumn,
  createNumberColumn,
  createSummedColumn,
  createTextColumn,
  createWrappedTextColumn,
  type SheetColumn,
} from '../../src/features/reports/xlsx/columns';
import { createSheet, type ReportSheet } from '../../src/features/reports/xlsx/create-sheet';
import { renderWorkbook } from '../../src/features/reports/xlsx/render-workbook';
import { createTestImage } from '../support/create-test-image';
import { readSheetRows, readWorkbookParts } from '../support/read-workbook';

const FRAME: PageFrame = {
  companyName: 'Stavby Kováč s.r.o.',
  companyDetails: 'Zhotoviteľ',
  logo: undefined,
  title: 'Výkaz',
  period: '8. januára 2027',
  facts: [],
  createdAt: '2027-01-08T19:00:00.000Z',
};
const SHEET_PATH = 'xl/worksheets/sheet1.xml';
const DURATION_SHEET = createSheet('List', [540, 540], [createDurationColumn<number>('Value', Number)]);

async function renderToBuffer(frame: PageFrame, sheets: ReportSheet[]) {
  const outputPath = path.join(tmpdir(), `logbook-${crypto.randomUUID()}.xlsx`);
  onTestFinished(() => rm(outputPath));
  await renderWorkbook(frame, sheets, outputPath);
  return readFile(outputPath);
}

async function roundTripColumn<Row>(rows: Row[], column: SheetColumn<Row>) {
  const workbook = await renderToBuffer(FRAME, [createSheet('List', rows, [column])]);
  return (await readSheetRows(workbook, 'List')).map((row) => row.Value);
}

test.for(['=1+1', '- bez prestávky', '<b> & "Олексій"', '007'])('stores %s as exactly that text', async (text) => {
  expect(await roundTripColumn([text], createTextColumn<string>('Value', 20, String))).toEqual([text]);
});

test('stores a negative number as a number', async () => {
  expect(await roundTripColumn([-2], createNumberColumn<number>('Value', Number))).toEqual([-2]);
});

test('sums a count column', async () => {
  expect(await roundTripColumn([2, 3], createSummedColumn<number>('Value', Number))).toEqual([2, 3, 5]);
});

test('stores a day as a date', async () => {
  expect(await roundTripColumn(['2027-01-08'], createDayColumn<string>('Value', String))).toEqual([
    new Date('2027-01-08'),
  ]);
});

test('stores an instant as its Bratislava time without seconds', async () => {
  const cells = await roundTripColumn(['2027-06-30T22:30:50.000Z'], createDateTimeColumn<string>('Value', String));

  expect(cells).toEqual([new Date('2027-07-01T00:30:00Z')]);
});

test('sums durations with a formula over the data rows', async () => {
  const parts = readWorkbookParts(await renderToBuffer(FRAME, [DURATION_SHEET]));

  expect(parts[SHEET_PATH]).toContain('<f>SUBTOTAL(9,A5:A6)</f><v>0.75</v>');
});

test('formats durations so that the hours can exceed 24', async () => {
  const parts = readWorkbookParts(await renderToBuffer(FRAME, [DURATION_SHEET]));

  expect(parts['xl/styles.xml']).toContain('formatCode="[h]:mm"');
});

test('freezes the rows down to the header', async () => {
  const parts = readWorkbookParts(await renderToBuffer(FRAME, [DURATION_SHEET]));

  expect(parts[SHEET_PATH]).toMatch(/<pane ySplit="4"[^>]* state="frozen"/);
});

test.for([
  { name: 'text that wraps twice', text: 'x'.repeat(25), heightPt: 42 },
  { name: 'two paragraphs', text: 'a\nb', heightPt: 28 },
  { name: "text over Excel's limit", text: 'x'.repeat(1000), heightPt: 409 },
])('makes a row with $name $heightPt points high', async ({ text, heightPt }) => {
  const sheet = createSheet('List', [text], [createWrappedTextColumn<string>('Value', 10, String)]);

  const parts = readWorkbookParts(await renderToBuffer(FRAME, [sheet]));

  expect(parts[SHEET_PATH]).toContain(`<row r="5" ht="${heightPt}"`);
});

test('embeds the logo', async () => {
  const logo = await createTestImage(300, 100).png().toBuffer();

  const parts = readWorkbookParts(await renderToBuffer({ ...FRAME, logo }, [DURATION_SHEET]));

  expect(Object.keys(parts)).toContainEqual(expect.stringMatching(/^xl\/media\/.*\.png$/));
});
