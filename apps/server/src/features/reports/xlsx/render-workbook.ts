import sharp from 'sharp';
import writeExcelFile, { type Image, type Row } from 'write-excel-file/node';
import type { PageFrame } from '../pdf/page-frame';
import { COLORS } from '../pdf/theme';
import { formatDateTime, formatSingleLine } from '../report-texts';
import type { ReportSheet } from './create-sheet';

/** Fits the three title rows and a first column of 12 characters. */
const LOGO_BOX_PX = { width: 80, height: 64 };
const LOGO_OFFSET_PX = 4;
const SCREEN_DPI = 96;

/** Without it the workbook names no font, and LibreOffice shows bold cells in a serif one. */
const DEFAULT_FONT = { fontFamily: 'Arial', fontSize: 10 };

async function createLogoImage(logo: Buffer): Promise<Image> {
  const { width, height } = await sharp(logo).metadata();
  const scale = Math.min(LOGO_BOX_PX.width / width, LOGO_BOX_PX.height / height);
  return {
    content: logo,
    contentType: 'image/png',
    width: Math.ceil(width * scale),
    height: Math.ceil(height * scale),
    dpi: SCREEN_DPI,
    anchor: { row: 1, column: 1 },
    offsetX: LOGO_OFFSET_PX,
    offsetY: LOGO_OFFSET_PX,
  };
}

/** With a logo, the text starts in the second column. */
function createTitleRows(frame: PageFrame): Row[] {
  const facts = [...frame.facts, { label: 'Vytvorené', value: formatDateTime(frame.createdAt) }];
  const factsText = facts.map(({ label, value }) => `${label}: ${value}`).join(' · ');
  const cells: Row = [
    { value: formatSingleLine(frame.companyName), fontWeight: 'bold', fontSize: 15, height: 22 },
    { value: `${frame.title}, ${frame.period}`, fontWeight: 'bold', height: 16 },
    { value: formatSingleLine(factsText), textColor: COLORS.textSecondary, alignVertical: 'top', height: 20 },
  ];
  return cells.map((cell) => (frame.logo ? [null, cell] : [cell]));
}

/** Writes an XLSX file with the logo and the texts of `frame` above the table of each sheet. */
export async function renderWorkbook(frame: PageFrame, sheets: ReportSheet[], outputPath: string): Promise<void> {
  const images = frame.logo && [await createLogoImage(frame.logo)];
  const titleRows = createTitleRows(frame);
  await writeExcelFile(
    sheets.map(({ tableRows, ...options }) => ({ ...options, images, data: [...titleRows, ...tableRows] })),
    DEFAULT_FONT,
  ).toFile(outputPath);
}
