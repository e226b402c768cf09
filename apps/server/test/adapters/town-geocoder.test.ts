import { expect, test } from 'vitest';
import { extractSlovakTowns } from '../../src/adapters/extract-slovak-towns';
import { createTownGeocoder } from '../../src/adapters/town-geocoder';

const geocoder = createTownGeocoder(await extractSlovakTowns());

test.for([
  { name: 'the centre of Trnava', lat: 48.3774, lng: 17.5872, expected: 'Trnava' },
  { name: 'a position 2 km from it', lat: 48.3954, lng: 17.5872, expected: 'Trnava – okolie' },
  { name: 'Prague', lat: 50.08, lng: 14.42, expected: null },
])('resolves $name to $expected', async ({ lat, lng, expected }) => {
  expect(await geocoder.findAddress({ lat, lng })).toEqual({ address: expected, town: expected });
});

test.for([
  { query: 'ZILINA', address: 'Žilina', district: 'Žilina' },
  { query: 'namest', address: 'Námestovo', district: 'Námestovo' },
  { query: 'bratislava', address: 'Bratislava', district: 'Bratislava' },
  { query: 'Lipová 14, 917 01 Trnava', address: 'Trnava', district: 'Trnava' },
  { query: 'bystrica ban', address: 'Banská Bystrica', district: 'Banská Bystrica' },
])('finds $address first for $query', async ({ query, address, district }) => {
  const [firstMatch] = await geocoder.searchAddresses(query);

  expect(firstMatch).toMatchObject({ address, district });
});

test.for([
  { query: 'a', matchCount: 10 },
  { query: 'xyzzy', matchCount: 0 },
  { query: '.*', matchCount: 0 },
])('returns $matchCount matches for $query', async ({ query, matchCount }) => {
  expect(await geocoder.searchAddresses(query)).toHaveLength(matchCount);
});
