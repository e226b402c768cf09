import type { Day } from '../time/day';
import type { Instant } from '../time/local-time';
import type { Geofence } from './geofence';

/** The fields of the project editor, without the members. */
export interface ProjectFields extends Geofence {
  name: string;
  client: string | null;
  /** Empty when no address is known; the app then shows the coordinates. */
  address: string;
  startDate: Day;
}

export interface Project extends ProjectFields {
  id: string;
  companyId: string;
  status: 'active' | 'closed';
  closedAt: Instant | null;
  memberUids: string[];
}

/** Returns `site.address`, or the coordinates when the address is empty. */
export function formatSiteAddress(site: Pick<Project, 'address' | 'lat' | 'lng'>): string {
  return site.address || `${site.lat.toFixed(5)}, ${site.lng.toFixed(5)}`;
}

export function removePostalCode(address: string): string {
  return address.replace(/, \d{3} ?\d{2} /, ', ');
}

/** Like `formatSiteAddress`, without the postal code, for a single line of a list. */
export function formatShortSiteAddress(site: Pick<Project, 'address' | 'lat' | 'lng'>): string {
  return removePostalCode(formatSiteAddress(site));
}
