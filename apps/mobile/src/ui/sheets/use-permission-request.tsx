import { type ReactNode, useState } from 'react';
import type { PermissionName } from '../../platform/permissions';
import { usePlatform } from '../../platform/platform-context';
import { type MissingPermission, type PermissionExplanation, PermissionSheet } from './PermissionSheet';

interface PermissionRequest {
  /** Returns whether the permission is granted. A denial opens `permissionSheet`. */
  requestPermission: () => Promise<boolean>;
  permissionSheet: ReactNode;
}

export function usePermissionRequest(name: PermissionName, explanation: PermissionExplanation): PermissionRequest {
  const { permissions } = usePlatform();
  const [missingPermission, setMissingPermission] = useState<MissingPermission | null>(null);

  async function requestPermission(): Promise<boolean> {
    const status = await permissions.requestPermission(name);
    if (status !== 'granted') setMissingPermission(status === 'approximate' ? 'preciseLocation' : name);
    return status === 'granted';
  }

  return {
    requestPermission,
    permissionSheet: missingPermission && (
      <PermissionSheet {...explanation} permission={missingPermission} onClose={() => setMissingPermission(null)} />
    ),
  };
}
