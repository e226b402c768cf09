import { EARTH_RADIUS_M, type LocationFix, type Project } from '../src';

export const PROJECT: Project = {
  id: 'project-1',
  companyId: 'company-1',
  name: 'Bytový dom Lipová',
  client: null,
  address: 'Lipová 14, 917 01 Trnava',
  lat: 48.3774,
  lng: 17.5872,
  radiusM: 200,
  startDate: '2026-09-07',
  status: 'active',
  closedAt: null,
  memberUids: ['member-1'],
};

/** Creates a fix `distanceM` north of the pin of `PROJECT`. */
export function createFix(distanceM: number, accuracyM = 10): LocationFix {
  return { lat: PROJECT.lat + (distanceM / EARTH_RADIUS_M) * (180 / Math.PI), lng: PROJECT.lng, accuracyM };
}
