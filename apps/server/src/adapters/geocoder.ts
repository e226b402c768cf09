import type { AddressMatch, Coordinates, ReverseGeocodingResult } from '@logbook/domain';

export interface Geocoder {
  findAddress(position: Coordinates): Promise<ReverseGeocodingResult>;
  /** Returns the best matches first. */
  searchAddresses(query: string): Promise<AddressMatch[]>;
}
