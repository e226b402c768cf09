import type { Permissions } from './permissions';

/** Requests the location permission unless the user has already decided. Returns whether it made the request. */
export async function requestLocationOnce(permissions: Permissions): Promise<boolean> {
  if ((await permissions.checkPermission('location')) !== 'undetermined') return false;
  await permissions.requestPermission('location');
  return true;
}
