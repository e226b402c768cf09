import { compareText, type Coordinates } from '@logbook/domain';
import { listAddressWords } from './address-words';
import { findNearest } from './find-nearest';
import type { Geocoder } from './geocoder';

export interface Town extends Coordinates {
  name: string;
  district: string;
}

/** Beyond this distance the nearest listed town is often another municipality. */
export const TOWN_RADIUS_M = 1500;
const VICINITY_RADIUS_M = 20_000;
export const MAX_MATCH_COUNT = 10;

/** Ordered from the best kind of match. The third finds the town in a full address, such as `Lipová 14, Trnava`. */
const MATCHERS: ((name: string, query: string) => boolean)[] = [
  (name, query) => name === query,
  (name, query) => name.startsWith(query),
  (name, query) => ` ${query} `.includes(` ${name} `),
  (name, query) => query.split(' ').every((word) => name.includes(word)),
];

function normalizeWords(text: string): string {
  return listAddressWords(text).join(' ');
}

/** Creates a geocoder that knows the centres of `towns`, and no streets. */
export function createTownGeocoder(towns: readonly Town[]): Geocoder {
  const indexedTowns = towns
    .map((town) => ({ ...town, searchName: normalizeWords(town.name) }))
    .sort((left, right) => compareText(left.name, right.name));

  function findTownName(position: Coordinates): string | null {
    const town = findNearest(towns, position, TOWN_RADIUS_M);
    if (town) return town.name;
    const nearbyTown = findNearest(towns, position, VICINITY_RADIUS_M);
    return nearbyTown ? `${nearbyTown.name} – okolie` : null;
  }

  function listMatchingTowns(query: string): Town[] {
    if (query === '') return [];
    const matches = MATCHERS.flatMap((isMatch) => indexedTowns.filter((town) => isMatch(town.searchName, query)));
    return [...new Set(matches)].slice(0, MAX_MATCH_COUNT);
  }

  return {
    findAddress(position) {
      const town = findTownName(position);
      return Promise.resolve({ address: town, town });
    },
    searchAddresses(query) {
      const matches = listMatchingTowns(normalizeWords(query));
      return Promise.resolve(matches.map(({ name, district, lat, lng }) => ({ address: name, district, lat, lng })));
    },
  };
}
