import { type Day, DAY_MS, getWallClockDate, type Instant, MINUTE_MS, sumBy } from '@logbook/domain';
import type { Cell } from 'write-excel-file/node';
import { COLORS } from '../pdf/theme';

export interface SheetColumn<Row> {
  header: string;
  /** In characters. */
  width: number;
  align: 'left' | 'right';
  createCell: (row: Row) => Cell;
  /** Present in a column that the sheet's total row sums. */
  calculateTotal?: (rows: Row[]) => { value: number; format?: string };
}

/** Returning `null` leaves the cell empty. */
type ValueGetter<Row, Value> = (row: Row) => Value | null;

/** A spreadsheet stores a duration as a fraction of a day. The brackets let the hours exceed 24. */
const DURATION_FORMAT = '[h]:mm';
const MINUTES_PER_DAY = DAY_MS / MINUTE_MS;
const LINE_HEIGHT_PT = 14;
/** Excel's limit. */
const MAX_ROW_HEIGHT_PT = 409;

function createNumericColumn<Row, Value>(
  layout: { header: string; width: number },
  getValue: ValueGetter<Row, Value>,
  convertToCell: (value: Value) => Cell,
): SheetColumn<Row> {
  return {
    ...layout,
    align: 'right',
    createCell(row) {
      const value = getValue(row);
      return value === null ? null : convertToCell(value);
    },
  };
}

function sumValues<Row>(rows: Row[], getValue: ValueGetter<Row, number>): number {
  return sumBy(rows, (row) => getValue(row) ?? 0);
}

/** The cells are typed as strings, so that text such as `=1+1` is never evaluated. */
export function createTextColumn<Row>(
  header: string,
  width: number,
  getText: ValueGetter<Row, string>,
): SheetColumn<Row> {
  return { header, width, align: 'left', createCell: getText };
}

/** LibreOffice leaves these rows one line high unless the file states their height. */
function calculateRowHeightPt(text: string, columnWidth: number): number {
  const lineCount = sumBy(text.split('\n'), (line) => Math.max(1, Math.ceil(line.length / columnWidth)));
  return Math.min(lineCount * LINE_HEIGHT_PT, MAX_ROW_HEIGHT_PT);
}

/** Like `createTextColumn`, for text that needs several lines. */
export function createWrappedTextColumn<Row>(
  header: string,
  width: number,
  getText: (row: Row) => string,
): SheetColumn<Row> {
  return {
    header,
    width,
    align: 'left',
    createCell(row) {
      const text = getText(row);
      return { value: text, type: String, wrap: true, height: calculateRowHeightPt(text, width) };
    },
  };
}

/** The link becomes part of a formula, so it must be a constant and never a user's text. */
export function createLinkColumn<Row>(
  header: string,
  width: number,
  getLink: ValueGetter<Row, { text: string; url: string }>,
): SheetColumn<Row> {
  return {
    header,
    width,
    align: 'left',
    createCell(row) {
      const link = getLink(row);
      return link && { value: link.text, formula: `HYPERLINK("${link.url}","${link.text}")`, textColor: COLORS.info };
    },
  };
}

export function createNumberColumn<Row>(header: string, getNumber: ValueGetter<Row, number>): SheetColumn<Row> {
  return { header, width: 14, align: 'right', createCell: getNumber };
}

/** A number column with a total. */
export function createSummedColumn<Row>(header: string, getNumber: ValueGetter<Row, number>): SheetColumn<Row> {
  return {
    ...createNumberColumn(header, getNumber),
    calculateTotal: (rows) => ({ value: sumValues(rows, getNumber) }),
  };
}

export function createDayColumn<Row>(header: string, getDay: ValueGetter<Row, Day>): SheetColumn<Row> {
  return createNumericColumn({ header, width: 12 }, getDay, (day) => ({ value: new Date(day), format: 'd.m.yyyy' }));
}

/** A spreadsheet has no time zones, so the cell holds the Europe/Bratislava time, truncated to the minute. */
export function createDateTimeColumn<Row>(header: string, getInstant: ValueGetter<Row, Instant>): SheetColumn<Row> {
  return createNumericColumn({ header, width: 17 }, getInstant, (instant) => {
    const value = getWallClockDate(instant);
    value.setUTCSeconds(0, 0);
    return { value, format: 'd.m.yyyy h:mm' };
  });
}

export function createDurationColumn<Row>(header: string, getMinutes: ValueGetter<Row, number>): SheetColumn<Row> {
  const convertToCell = (durationMin: number): { value: number; format: string } => ({
    value: durationMin / MINUTES_PER_DAY,
    format: DURATION_FORMAT,
  });
  return {
    ...createNumericColumn({ header, width: 14 }, getMinutes, convertToCell),
    calculateTotal: (rows) => convertToCell(sumValues(rows, getMinutes)),
  };
}
