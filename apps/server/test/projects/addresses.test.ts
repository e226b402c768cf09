import { expect } from 'vitest';
import { test } from '../support/server-test';

test("returns the geocoder's address of a position", async ({ worker }) => {
  const response = await worker.findAddress({ lat: 48.3777, lng: 17.586 });

  expect(response.body).toEqual({ address: 'Hlavná 1, 917 01 Trnava', town: 'Trnava' });
});

test("returns the geocoder's matches of a query", async ({ worker }) => {
  const response = await worker.searchAddresses({ query: 'hlavná 1' });

  expect(response.body.matches).toMatchObject([{ address: 'Hlavná 1, 917 01 Trnava' }]);
});
