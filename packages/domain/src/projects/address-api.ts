import Joi from 'joi';
import { defineEndpoint } from '../api/endpoint';
import { createTextSchema } from '../api/field-schemas';
import { type Coordinates, coordinateSchemas } from './geofence';
import { MAX_ADDRESS_LENGTH } from './project-api';

export interface ReverseGeocodingResult {
  /** The most precise address known. */
  address: string | null;
  /** The town alone, which is all that an off-site log entry may name. */
  town: string | null;
}

export interface AddressMatch extends Coordinates {
  address: string;
  /** Distinguishes municipalities that share a name. */
  district: string;
}

export const addressEndpoints = {
  findAddress: defineEndpoint<Coordinates, ReverseGeocodingResult>({
    method: 'GET',
    path: '/addresses/reverse',
    summary: 'Find the address of a position.',
    access: 'worker',
    inputSchema: Joi.object<Coordinates, true>(coordinateSchemas),
  }),

  searchAddresses: defineEndpoint<{ query: string }, { matches: AddressMatch[] }>({
    method: 'GET',
    path: '/addresses',
    summary: 'Search addresses, ignoring case and diacritics.',
    access: 'worker',
    inputSchema: Joi.object({ query: createTextSchema(MAX_ADDRESS_LENGTH) }),
  }),
};
