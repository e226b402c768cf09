import { type AddressMatch, compareText, type Coordinates, matchesQuery } from '@logbook/domain';
import { sql } from 'kysely';
import type { Database } from '../../database/tables';
import { listAddressWords } from '../address-words';
import { findNearest } from '../find-nearest';
import type { Geocoder } from '../geocoder';
import { MAX_MATCH_COUNT, TOWN_RADIUS_M } from '../town-geocoder';
import type { RegisterAddress } from './parse-register-row';

/** Farther from any building, a position gets only its town. */
const ADDRESS_RADIUS_M = 100;

/** The index orders by degrees, not metres, so the true nearest address is chosen among several. */
const NEIGHBOUR_COUNT = 10;
const MAX_CANDIDATE_COUNT = 200;

function listNeighbours(database: Database, { lat, lng }: Coordinates): Promise<RegisterAddress[]> {
  return database
    .selectFrom('addresses')
    .select(['address', 'town', 'district', 'lat', 'lng'])
    .orderBy(sql`point(lng, lat) <-> point(${lng}, ${lat})`)
    .limit(NEIGHBOUR_COUNT)
    .execute();
}

/** Numbers must match whole. A last word of letters may be unfinished. */
async function listRegisterMatches(database: Database, query: string): Promise<AddressMatch[]> {
  const textQuery = listAddressWords(query)
    .join(' & ')
    .replace(/[a-z]{3}$/, '$&:*');
  if (textQuery === '') return [];

  const matches = await database
    .selectFrom('addresses')
    .select(['address', 'district', 'lat', 'lng'])
    .where(sql<boolean>`words @@ ${textQuery}::tsquery`)
    .limit(MAX_CANDIDATE_COUNT)
    .execute();
  return matches.sort((left, right) => compareText(left.address, right.address));
}

/** Creates a geocoder over the imported register. `townGeocoder` answers where the register has nothing. */
export function createRegisterGeocoder(database: Database, townGeocoder: Geocoder): Geocoder {
  return {
    async findAddress(position) {
      const neighbours = await listNeighbours(database, position);
      const town = findNearest(neighbours, position, TOWN_RADIUS_M)?.town;
      if (town === undefined) return townGeocoder.findAddress(position);
      return { address: findNearest(neighbours, position, ADDRESS_RADIUS_M)?.address ?? town, town };
    },

    async searchAddresses(query) {
      const towns = await townGeocoder.searchAddresses(query);
      const townsMatchingWholeQuery = towns.filter((town) => matchesQuery(query, [town.address]));
      const matches = new Set([...townsMatchingWholeQuery, ...(await listRegisterMatches(database, query)), ...towns]);
      return [...matches].slice(0, MAX_MATCH_COUNT);
    },
  };
}
