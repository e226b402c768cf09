import type { AddressMatch } from '@logbook/domain';
import { RegisterFileError } from './register-file-error';

export const REQUIRED_COLUMNS = [
  'OKRES',
  'OBEC',
  'CAST_OBCE',
  'ULICA',
  'SUPISNE_CISLO',
  'ORIENTACNE_CISLO_CELE',
  'PSC',
  'ADRBOD_X',
  'ADRBOD_Y',
] as const;

type ColumnName = (typeof REQUIRED_COLUMNS)[number];

export type RegisterRow = Record<ColumnName, string>;

export interface RegisterAddress extends AddressMatch {
  town: string;
}

const COORDINATE_RANGES = {
  ADRBOD_X: { name: 'longitude', minimum: 16.8, maximum: 22.6 },
  ADRBOD_Y: { name: 'latitude', minimum: 47.7, maximum: 49.7 },
};

/** Returns `undefined` for a row without coordinates, of which the register has about two per cent. */
export function parseRegisterRow(row: RegisterRow, lineNumber: number): RegisterAddress | undefined {
  function rejectValue(column: ColumnName, expected: string): never {
    throw new RegisterFileError(`line ${lineNumber}, column ${column}: expected ${expected}, found "${row[column]}"`);
  }

  function parseCoordinate(column: keyof typeof COORDINATE_RANGES): number {
    const { name, minimum, maximum } = COORDINATE_RANGES[column];
    const value = Number(row[column].replace(',', '.'));
    return value >= minimum && value <= maximum
      ? value
      : rejectValue(column, `a ${name} from ${minimum} to ${maximum}`);
  }

  function parsePostalCode(): string {
    const digits = row.PSC.replace(/\s/g, '');
    if (!/^(\d{4,5})?$/.test(digits)) rejectValue('PSC', 'five digits');
    // A spreadsheet drops the leading zero.
    return digits === '' ? '' : digits.padStart(5, '0').replace(/\d\d$/, ' $&');
  }

  const undecodableColumn = REQUIRED_COLUMNS.find((column) => /[\0\ufffd]/.test(row[column]));
  if (undecodableColumn) rejectValue(undecodableColumn, 'UTF-8 text');
  if (row.ADRBOD_X === '' && row.ADRBOD_Y === '') return undefined;
  if (row.OBEC === '') rejectValue('OBEC', 'a municipality');

  const entranceNumber = row.ORIENTACNE_CISLO_CELE === '0' ? '' : row.ORIENTACNE_CISLO_CELE;
  const houseNumber = [row.SUPISNE_CISLO, entranceNumber].filter(Boolean).join('/');
  const addressLines = [`${row.ULICA || row.CAST_OBCE || row.OBEC} ${houseNumber}`, `${parsePostalCode()} ${row.OBEC}`];
  return {
    address: addressLines.map((line) => line.trim()).join(', '),
    town: row.OBEC,
    district: row.OKRES,
    lng: parseCoordinate('ADRBOD_X'),
    lat: parseCoordinate('ADRBOD_Y'),
  };
}
