import { calculateDistanceM, type Geofence, isOnSite, type LocationFix } from '../projects/geofence';

/** Returns the nearest of `sites` that contains `fix`, unless `chosenSite` contains it. */
export function findOtherSite<Site extends Geofence>(
  chosenSite: Geofence,
  sites: Site[],
  fix: LocationFix,
): Site | undefined {
  if (isOnSite(chosenSite, fix)) return undefined;
  const containingSites = sites.filter((site) => isOnSite(site, fix));
  return containingSites.sort((left, right) => calculateDistanceM(left, fix) - calculateDistanceM(right, fix))[0];
}
