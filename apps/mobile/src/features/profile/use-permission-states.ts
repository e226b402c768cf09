import { useNavigation } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { PermissionName, PermissionStatus } from '../../platform/permissions';
import { usePlatform } from '../../platform/platform-context';
import { useHasRole } from '../members/current-member';

export interface PermissionState {
  name: PermissionName;
  status: PermissionStatus;
}

/** Returns the permissions that the member's role uses, and checks them again on return from the system settings. */
export function usePermissionStates(): UseQueryResult<PermissionState[]> {
  const { permissions, lifecycle } = usePlatform();
  const navigation = useNavigation();
  const names: PermissionName[] = useHasRole('manager') ? ['location', 'microphone', 'camera'] : ['location', 'camera'];
  const query = useQuery({
    queryKey: ['permissionStates', names],
    queryFn: () => Promise.all(names.map(async (name) => ({ name, status: await permissions.checkPermission(name) }))),
    staleTime: 0,
  });

  const { refetch } = query;
  useEffect(() => lifecycle.subscribeToForeground(() => void refetch()), [lifecycle, refetch]);
  useEffect(() => navigation.addListener('focus', () => void refetch()), [navigation, refetch]);
  return query;
}
