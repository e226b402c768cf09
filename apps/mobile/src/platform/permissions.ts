/** `location` means precise foreground location. On iOS, `microphone` includes speech recognition. */
export type PermissionName = 'location' | 'microphone' | 'camera';

/**
 * - `undetermined`: a request may show the system prompt.
 * - `approximate`: only for `location`; the user allowed a position too coarse for a geofence.
 */
export type PermissionStatus = 'granted' | 'undetermined' | 'approximate' | 'denied';

export interface Permissions {
  /** Never shows a prompt. */
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  /** Shows the system prompt unless the user has already decided. */
  requestPermission(name: PermissionName): Promise<Exclude<PermissionStatus, 'undetermined'>>;
  openSettings(): Promise<void>;
}
