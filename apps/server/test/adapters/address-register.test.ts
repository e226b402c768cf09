import { Readable } from 'node:stream';
import { afterAll, beforeEach, expect, inject, test } from 'vitest';
import { importAddressRegister } from '../../src/adapters/address-register/import-address-register';
import { createRegisterGeocoder } from '../../src/adapters/address-register/register-geocoder';
import { createTownGeocoder } from '../../src/adapters/town-geocoder';
import { connectDatabase } from '../../src/database/connection';

const HEADER =
  'IDENTIFIKATOR;KRAJ;OKRES;OBEC;CAST_OBCE;ULICA;SUPISNE_CISLO;ORIENTACNE_CISLO_CELE;PSC;ADRBOD_X;ADRBOD_Y';
const REGISTER = `${HEADER}
1;Trnavský;Trnava;Trnava;;Lipová;812;14A;91701;17,5872;48,3774
2;Trnavský;Trnava;Trnava;;Lipová;815;16;91701;17,5878;48,3774
3;Prešovský;Snina;Horná Ves;;;161;0;06752;22,1;49,0
4;Trnavský;Trnava;Trnava;Modranka;;77;;;17,61;48,35
5;Trnavský;Trnava;Trnava;;Hlavná;1;1;91701;;
`;
const ADDRESSES = [
  'Lipová 812/14A, 917 01 Trnava',
  'Lipová 815/16, 917 01 Trnava',
  'Modranka 77, Trnava',
  'Horná Ves 161, 067 52 Horná Ves',
];

const database = await connectDatabase(inject('databaseUrl'), 1);
const geocoder = createRegisterGeocoder(
  database,
  createTownGeocoder([
    { name: 'Trnava', district: 'Trnava', lat: 48.377, lng: 17.587 },
    { name: 'Nitra', district: 'Nitra', lat: 48.31, lng: 18.09 },
  ]),
);

function importContent(content: string | Buffer) {
  return importAddressRegister(database, Readable.from([Buffer.from(content)]));
}

async function listStoredAddresses() {
  const rows = await database.selectFrom('addresses').select('address').orderBy('lng').execute();
  return rows.map((row) => row.address);
}

beforeEach(() => importContent(REGISTER));
afterAll(() => database.destroy());

test.for([
  { name: 'LF line endings', content: REGISTER },
  { name: 'CRLF line endings', content: REGISTER.replaceAll('\n', '\r\n') },
  { name: 'a byte order mark', content: `\ufeff${REGISTER}` },
  { name: 'quoted fields', content: REGISTER.replace(/[^;\n]+/g, '"$&"') },
  { name: 'decimal points', content: REGISTER.replaceAll(',', '.') },
  { name: 'a postal code without its leading zero', content: REGISTER.replace('06752', '6752') },
  { name: 'empty rows', content: `${REGISTER}\n;;;;;;;;;;\n` },
])('imports the rows that have coordinates from a file with $name', async ({ content }) => {
  await importContent(content);

  expect(await listStoredAddresses()).toEqual(ADDRESSES);
});

test('replaces the previous import', async () => {
  await importContent(`${HEADER}\n9;Nitriansky;Nitra;Nitra;;Farská;5;2;94901;18,09;48,31`);

  expect(await listStoredAddresses()).toEqual(['Farská 5/2, 949 01 Nitra']);
});

test.for([
  { name: 'a missing column', content: REGISTER.replace('PSC', 'ZIP'), message: 'no column PSC' },
  {
    name: 'swapped coordinates',
    content: REGISTER.replace('22,1;49,0', '49,0;22,1'),
    message: 'line 4, column ADRBOD_X',
  },
  { name: 'a truncated line', content: `${REGISTER}6;Trnavský`, message: 'line 7' },
  {
    name: 'another encoding',
    content: Buffer.from(REGISTER, 'latin1'),
    message: 'line 2, column ULICA: expected UTF-8',
  },
  { name: 'no rows', content: HEADER, message: 'no line has coordinates' },
])('refuses a file with $name and keeps the previous import', async ({ content, message }) => {
  await expect(importContent(content)).rejects.toThrow(message);

  expect(await listStoredAddresses()).toEqual(ADDRESSES);
});

test.for([
  { name: 'beside a building', lat: 48.3775, lng: 17.5877, address: 'Lipová 815/16, 917 01 Trnava', town: 'Trnava' },
  { name: '500 m from a building', lat: 49.0045, lng: 22.1, address: 'Horná Ves', town: 'Horná Ves' },
  { name: 'that the register does not cover', lat: 48.31, lng: 18.09, address: 'Nitra', town: 'Nitra' },
])('resolves a position $name to $address', async ({ lat, lng, address, town }) => {
  expect(await geocoder.findAddress({ lat, lng })).toEqual({ address, town });
});

test.for([
  { query: 'LIPOVA 16, trna', expected: 'Lipová 815/16, 917 01 Trnava' },
  { query: 'horna ves', expected: 'Horná Ves 161, 067 52 Horná Ves' },
  { query: 'trnava', expected: 'Trnava' },
  { query: 'Neznáma 3, Trnava', expected: 'Trnava' },
  { query: "!&|:*'", expected: undefined },
])('finds $expected first for $query', async ({ query, expected }) => {
  const [firstMatch] = await geocoder.searchAddresses(query);

  expect(firstMatch?.address).toBe(expected);
});
