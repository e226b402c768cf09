import { type AddressMatch, matchesQuery, type ReverseGeocodingResult } from '@logbook/domain';
import type { Geocoder } from '../../src/adapters/geocoder';

export class FakeGeocoder implements Geocoder {
  isFailing = false;
  result: ReverseGeocodingResult = { address: 'Hlavná 1, 917 01 Trnava', town: 'Trnava' };
  addresses: AddressMatch[] = [{ address: 'Hlavná 1, 917 01 Trnava', district: 'Trnava', lat: 48.3777, lng: 17.586 }];

  findAddress(): Promise<ReverseGeocodingResult> {
    return this.respond(this.result);
  }

  searchAddresses(query: string): Promise<AddressMatch[]> {
    return this.respond(this.addresses.filter(({ address }) => matchesQuery(query, [address])));
  }

  private respond<Result>(result: Result): Promise<Result> {
    return this.isFailing ? Promise.reject(new Error('isFailing is set')) : Promise.resolve(result);
  }
}
